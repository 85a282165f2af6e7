import { z } from "zod";

import { endpoint, EVERY_ROLE } from "./endpoint";
import { id, instant } from "./fields";

export const MAX_TICKS_PER_CALL = 200;

const boardingEntrySchema = z.object({
	bookingId: id,
	ticketNo: z.string(),
	passengerName: z.string().nullable(),
	passengerPhone: z.string().nullable(),
	seatNumbers: z.array(z.string()),
	seats: z.number(),
	toStopName: z.string(),
	boarded: z.boolean(),
	paysOnBoarding: z.boolean(),
	toPay: z.number().optional().describe("What is to be paid on boarding. Drivers are not sent it"),
});
export type BoardingEntry = z.infer<typeof boardingEntrySchema>;

const boardingSchema = z.object({
	stops: z.array(
		z.object({ stopId: id, name: z.string(), at: instant, bookings: z.array(boardingEntrySchema) }),
	),
});
export type Boarding = z.infer<typeof boardingSchema>;

const tickSchema = z.object({
	ticketNo: z.string().regex(/^\d{1,20}$/, "Enter a ticket number"),
	boarded: z.boolean(),
	at: instant.optional().describe("When it was ticked. Of two ticks for one ticket, the later stands"),
});
export type Tick = z.infer<typeof tickSchema>;

export const boardingEndpoints = {
	read: endpoint({
		method: "GET",
		path: "/trips/:id/boarding",
		summary: "List a trip's passengers by pickup; a driver may from 12 hours before departure until the end",
		access: EVERY_ROLE,
		reply: boardingSchema,
	}),
	tick: endpoint({
		method: "POST",
		path: "/trips/:id/boarding",
		summary: "Record who has boarded. A ticket that is not this trip's is passed over",
		access: EVERY_ROLE,
		body: z.object({ ticks: z.array(tickSchema).max(MAX_TICKS_PER_CALL) }),
	}),
};
