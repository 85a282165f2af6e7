import { z } from "zod";

import { MAX_SEATS } from "./buses";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { id, instant, queryNumber, recordFields, rupees, wholeNumber } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { priceStepSchema, SEGMENTS } from "./pricing";

export const BOOKING_CHANNELS = ["marketplace", "counter"] as const;
export const BOOKING_STATUSES = ["confirmed", "cancelled"] as const;

const ticketFields = {
	segment: z.enum(SEGMENTS).default("all"),
	fromStopId: id.optional(),
	toStopId: id.optional(),
};

export const quoteQuery = z.object({ ...ticketFields, seats: queryNumber(1, MAX_SEATS).default(1) });
export type TicketRequest = z.infer<typeof quoteQuery>;

export const quoteSchema = z.object({
	fare: z.number(),
	total: z.number(),
	offerId: id.nullable(),
	offerName: z.string().nullable(),
	/** What the offer takes off the total. */
	discount: z.number(),
	steps: z.array(priceStepSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const saleInput = z.object({
	...ticketFields,
	seats: wholeNumber(1, MAX_SEATS),
	farePaid: rupees(0).optional(),
	expectedTotal: rupees(0).optional(),
});
export type Sale = z.infer<typeof saleInput>;

export const bookingSchema = z.object({
	...recordFields,
	tripId: id,
	origin: z.string(),
	destination: z.string(),
	departAt: instant,
	externalRef: z.string().nullable(),
	seats: z.number(),
	segment: z.enum(SEGMENTS),
	channel: z.enum(BOOKING_CHANNELS),
	soldBy: z
		.string()
		.nullable()
		.describe("A member's or marketplace's name. Null if sold before sellers were recorded"),
	soldByMemberId: id.nullable(),
	status: z.enum(BOOKING_STATUSES),
	fromStopId: id,
	fromStopName: z.string(),
	toStopId: id,
	toStopName: z.string(),
	farePaid: z.number(),
	quotedTotal: z.number(),
	offerId: id.nullable(),
	/** What the offer took off the whole booking. */
	discount: z.number(),
	steps: z.array(priceStepSchema),
	bookedAt: instant,
	cancelledAt: instant.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingFilter = pageQuery.extend({
	tripId: id.optional(),
	offerId: id.optional(),
	channel: z.enum(BOOKING_CHANNELS).optional(),
	status: z.enum(BOOKING_STATUSES).optional(),
});

export const bookingEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/bookings",
		summary: "List bookings, newest first",
		access: OFFICE,
		query: bookingFilter,
		reply: pageOf(bookingSchema),
	}),
	read: endpoint({
		method: "GET",
		path: "/bookings/:id",
		summary: "Read a booking",
		access: OFFICE,
		reply: bookingSchema,
	}),
	quote: endpoint({
		method: "GET",
		path: "/trips/:id/quote",
		summary: "Price a ticket",
		access: OFFICE,
		query: quoteQuery,
		reply: quoteSchema,
	}),
	sell: endpoint({
		method: "POST",
		path: "/trips/:id/bookings",
		summary: "Record a counter sale",
		access: ADMIN,
		body: saleInput,
		reply: bookingSchema,
		status: 201,
	}),
	cancel: endpoint({
		method: "POST",
		path: "/bookings/:id/cancel",
		summary: "Cancel a counter sale",
		access: OFFICE,
		reply: bookingSchema,
	}),
};
