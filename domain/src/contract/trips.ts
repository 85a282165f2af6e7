import { z } from "zod";

import { dayOf, formatInstant, type Instant } from "../calendar";
import { RESOURCES } from "../trips/overlaps";
import { MAX_REPEAT_DAYS, repeatProblem } from "../trips/schedule";
import { BUS_TYPES } from "./buses";
import { endpoint, EVERY_ROLE, OFFICE } from "./endpoint";
import { day, editFields, fare, id, instant, queryFlag, recordFields, weekdays } from "./fields";
import { listOf, pageOf, pageQuery } from "./paging";
import { routeLabel, stopSchema } from "./routes";

export const TRIP_STATES = ["scheduled", "in_progress", "completed", "cancelled"] as const;
export type TripState = (typeof TRIP_STATES)[number];

export const TRIP_STATE_LABELS: Record<TripState, string> = {
	scheduled: "Scheduled",
	in_progress: "Running",
	completed: "Completed",
	cancelled: "Cancelled",
};

/** "Bengaluru – Hyderabad, Wed 10 Mar, 21:30" */
export const tripLabel = (trip: {
	origin: string;
	destination: string;
	departAt: Instant | string;
}): string => `${routeLabel(trip)}, ${formatInstant(trip.departAt)}`;

export const tripFields = z.object({
	busId: id,
	routeId: id,
	departAt: instant,
	driverMemberId: id.nullish(),
	baseFare: fare.nullish().describe("Sets the fare by hand. Null or left out, it follows the route's fares"),
});

export const repeatFields = {
	repeatUntil: day.nullish(),
	repeatWeekdays: weekdays.nullish().describe("0 is Sunday. Every day, unless given"),
	skipDays: z.array(day).max(MAX_REPEAT_DAYS).nullish(),
};

export const tripInput = tripFields.extend(repeatFields).superRefine(
	(trip, context) => {
		const problem = repeatProblem(dayOf(Date.parse(trip.departAt)), trip);
		if (problem) context.addIssue({ code: "custom", ...problem });
	},
	{ when: ({ issues }) => issues.length === 0 },
);

const applyTo = z
	.enum(["this", "following"])
	.default("this")
	.describe("`following` also reaches the later scheduled trips of this trip's repeat");
export type ApplyTo = z.infer<typeof applyTo>;

export const tripChange = tripFields
	.partial()
	.extend({ ...editFields, applyTo, confirmFewerSeats: z.boolean().optional() });
export type TripChange = z.infer<typeof tripChange>;

/** Two trips that hold one bus or driver at the same time. */
export const clashSchema = z.object({
	resource: z.enum(RESOURCES),
	tripId: id,
	otherTripId: id,
	message: z.string(),
});
export type Clash = z.infer<typeof clashSchema>;

/** How much a change to "this and following" would touch, this trip included. */
const followingSchema = z.object({ trips: z.number(), seatsSold: z.number(), lastDepartAt: instant });
export type Following = z.infer<typeof followingSchema>;

export const tripSchema = z.object({
	...recordFields,
	operatorId: id,
	routeId: id,
	origin: z.string(),
	destination: z.string(),
	nickname: z.string(),
	busId: id,
	busName: z.string(),
	regNo: z.string(),
	busType: z.enum(BUS_TYPES),
	ac: z.boolean(),
	driverMemberId: id.nullable(),
	driverName: z.string().nullable(),
	needsDriver: z
		.boolean()
		.describe("It is scheduled or running, and has no driver or one who may no longer drive"),
	seriesId: id.nullable(),
	departAt: instant,
	arriveAt: instant,
	state: z.enum(TRIP_STATES),
	startedAt: instant.nullable(),
	endedAt: instant.nullable(),
	endedAutomatically: z.boolean().describe("Nobody pressed End"),
	untracked: z.boolean(),
	seats: z.number(),
	seatsSold: z.number(),
	occupancyPct: z.number(),
	// Drivers are sent none of these three.
	baseFare: z.number().optional(),
	fareOnSale: z
		.number()
		.optional()
		.describe("The whole way now: `baseFare` with its demand step, before offers"),
	fareSetByHand: z.boolean().optional(),
	revenue: z.number().optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripDetailSchema = tripSchema.extend({
	driverPhone: z.string().optional(),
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
	driverMemberId: id.optional(),
	needsDriver: queryFlag.optional().describe("True keeps only the trips that need one"),
	scope: z
		.enum(["ahead", "upcoming", "driver"])
		.optional()
		.describe(
			"`ahead`: unfinished trips, and cancelled ones that were still to leave. `upcoming`: today's trips and later ones, with earlier ones that are unfinished. `driver`: the caller's own trips that are today's, running, overdue or leaving within 12 hours, and those ended or cancelled in that time or the last 12 hours",
		),
	order: z.enum(["earliest", "latest"]).default("earliest"),
});
export type TripFilter = z.infer<typeof tripFilter>;

const startOrEnd = z.object({
	at: instant
		.optional()
		.describe(
			"A time in the future, or over a day before both now and the departure, gives way to the server's",
		),
});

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
	update: endpoint({
		method: "PATCH",
		path: "/trips/:id",
		summary: "Change a trip's bus, driver, departure or fare, alone or with those that follow it",
		access: OFFICE,
		body: tripChange,
		reply: tripDetailSchema,
	}),
	following: endpoint({
		method: "GET",
		path: "/trips/:id/following",
		summary: "Count the trips and sold seats that a change to this and following would touch",
		access: OFFICE,
		reply: followingSchema,
	}),
	undoStart: endpoint({
		method: "POST",
		path: "/trips/:id/undo-start",
		summary: "Put a running trip back to scheduled",
		access: OFFICE,
		reply: tripDetailSchema,
	}),
	reopen: endpoint({
		method: "POST",
		path: "/trips/:id/reopen",
		summary: "Take back an End, before the trip's automatic deadline",
		access: OFFICE,
		reply: tripDetailSchema,
	}),
	start: endpoint({
		method: "POST",
		path: "/trips/:id/start",
		summary: "Start a trip",
		access: EVERY_ROLE,
		body: startOrEnd,
		reply: tripDetailSchema,
	}),
	end: endpoint({
		method: "POST",
		path: "/trips/:id/end",
		summary: "End a trip",
		access: EVERY_ROLE,
		body: startOrEnd,
		reply: tripDetailSchema,
	}),
	cancel: endpoint({
		method: "POST",
		path: "/trips/:id/cancel",
		summary: "Cancel a trip and its bookings",
		access: OFFICE,
		body: z.object({ at: instant.optional(), applyTo }),
		reply: tripDetailSchema,
	}),
};
