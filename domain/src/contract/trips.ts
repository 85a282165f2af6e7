import { z } from "zod";

import { BUS_TYPES } from "./buses";
import { endpoint, EVERY_ROLE, OFFICE } from "./endpoint";
import { day, fare, id, instant, recordFields } from "./fields";
import { listOf, pageOf, pageQuery } from "./paging";
import { stopSchema } from "./routes";

export const TRIP_STATES = ["scheduled", "in_progress", "completed", "cancelled"] as const;
export type TripState = (typeof TRIP_STATES)[number];

export const tripInput = z.object({
	busId: id,
	routeId: id,
	departAt: instant,
	driverMemberId: id.nullish(),
	baseFare: fare.nullish(),
	repeatUntil: day.nullish(),
});

export const tripSchema = z.object({
	...recordFields,
	operatorId: id,
	routeId: id,
	origin: z.string(),
	destination: z.string(),
	busId: id,
	busName: z.string(),
	regNo: z.string(),
	busType: z.enum(BUS_TYPES),
	ac: z.boolean(),
	driverMemberId: id.nullable(),
	driverName: z.string().nullable(),
	seriesId: id.nullable(),
	departAt: instant,
	arriveAt: instant,
	state: z.enum(TRIP_STATES),
	startedAt: instant.nullable(),
	endedAt: instant.nullable(),
	untracked: z.boolean(),
	seats: z.number(),
	seatsSold: z.number(),
	occupancyPct: z.number(),
	// Drivers are sent none of these three.
	baseFare: z.number().optional(),
	fareSetByHand: z.boolean().optional(),
	revenue: z.number().optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripDetailSchema = tripSchema.extend({
	stops: z.array(stopSchema.extend({ seatsBoarding: z.number(), seatsLeaving: z.number() })),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

const tripFilter = pageQuery.extend({
	date: day.optional(),
	from: day.optional(),
	to: day.optional(),
	state: z.enum(TRIP_STATES).optional(),
	routeId: id.optional(),
	busId: id.optional(),
});

const moment = z.object({ at: instant.optional() });

export const tripEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/trips",
		summary: "List trips by departure; a driver gets only their own",
		access: EVERY_ROLE,
		query: tripFilter,
		reply: pageOf(tripSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/trips",
		summary: "Schedule a trip, or a repeat of trips",
		access: OFFICE,
		body: tripInput,
		reply: listOf(tripSchema),
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/trips/:id",
		summary: "Read a trip with its stops",
		access: EVERY_ROLE,
		reply: tripDetailSchema,
	}),
	start: endpoint({
		method: "POST",
		path: "/trips/:id/start",
		summary: "Start a trip",
		access: EVERY_ROLE,
		body: moment,
		reply: tripDetailSchema,
	}),
	end: endpoint({
		method: "POST",
		path: "/trips/:id/end",
		summary: "End a trip",
		access: EVERY_ROLE,
		body: moment,
		reply: tripDetailSchema,
	}),
	cancel: endpoint({
		method: "POST",
		path: "/trips/:id/cancel",
		summary: "Cancel a trip and its bookings",
		access: OFFICE,
		body: moment,
		reply: tripDetailSchema,
	}),
};
