import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import { day, id, instant, optionalText, queryNumber } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const PLANNER_DAYS = 14;

export const PACE_MARKS = ["behind", "usual", "ahead"] as const;
export type PaceMark = (typeof PACE_MARKS)[number];

/** All but `basedOnTrips` are null with too little history, and once the trip is over. */
const paceSchema = z.object({
	usualSeatsByNow: z.number().nullable(),
	forecastSeats: z.number().nullable(),
	/** Low to high is meant to hold 80% of outcomes. */
	lowSeats: z.number().nullable(),
	highSeats: z.number().nullable(),
	mark: z.enum(PACE_MARKS).nullable(),
	basedOnTrips: z.number(),
});
export type Pace = z.infer<typeof paceSchema>;

const curvePointSchema = z.object({
	hoursBefore: z.number(),
	/** This trip's seats. Null for a time that is still to come. */
	sold: z.number().nullable(),
	/** The middle of the comparable trips, and the band that holds 80% of them. */
	usual: z.number(),
	usualLow: z.number(),
	usualHigh: z.number(),
});
export type CurvePoint = z.infer<typeof curvePointSchema>;

const tripPaceSchema = paceSchema.extend({
	seats: z.number(),
	seatsSold: z.number(),
	comparedWith: z.enum(["same_weekday", "any_weekday", "festival_days"]),
	/** From the earliest sales to departure, with a point for now. Empty without a forecast. */
	curve: z.array(curvePointSchema),
});
export type TripPace = z.infer<typeof tripPaceSchema>;

const plannedTripSchema = paceSchema.extend({
	id,
	departAt: instant,
	travelDate: day,
	isFestival: z.boolean(),
	seats: z.number(),
	seatsSold: z.number(),
	/** One seat the whole way, for anyone, if it were sold now; and the same before any offer. */
	fare: z.number(),
	fareBeforeOffer: z.number(),
	/** The offer that gives `fare`. */
	offerName: z.string().nullable(),
	/** Better offers that are on for one segment only. */
	segmentOffers: z.array(z.string()),
});
export type PlannedTrip = z.infer<typeof plannedTripSchema>;

const plannerRowSchema = z.object({
	/** The route's. */
	id,
	origin: z.string(),
	destination: z.string(),
	nickname: z.string(),
	/** Those on sale, in order of departure. */
	trips: z.array(plannedTripSchema),
});
export type PlannerRow = z.infer<typeof plannerRowSchema>;

export const paceEndpoints = {
	ofTrip: endpoint({
		method: "GET",
		path: "/trips/:id/pace",
		summary: "Compare a trip's sales with its route's recent trips, and forecast where they will finish",
		access: OFFICE,
		reply: tripPaceSchema,
	}),
	planner: endpoint({
		method: "GET",
		path: "/planner",
		summary: "List routes by name, each with its coming trips' fares, seats, pace and offers",
		access: OFFICE,
		query: pageQuery.pick({ cursor: true }).extend({
			limit: queryNumber(1, 100).default(10),
			/** Part of a city's name or of the route's nickname. */
			q: optionalText(80).optional(),
			/** Today unless given. */
			from: day.optional(),
			days: queryNumber(1, PLANNER_DAYS).default(PLANNER_DAYS),
		}),
		reply: pageOf(plannerRowSchema),
	}),
};
