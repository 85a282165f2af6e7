import { z } from "zod";

import { daysBetween } from "../calendar";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { day, id } from "./fields";

export const MAX_RESULT_DAYS = 366;

const suggestionSchema = z.object({
	/** Null when the history supports none. */
	thresholds: z
		.object({ windowHours: z.number(), startOccPct: z.number().nullable(), stopOccPct: z.number() })
		.nullable(),
	reason: z.string(),
	basedOnTrips: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const comparisonSchema = z.object({
	/** Finished trips that the offer was on for, and those of them that have enough comparable trips. */
	tripsWithOffer: z.number(),
	tripsCompared: z.number(),
	/** The trips without it that they were set beside. */
	tripsWithout: z.number(),
	verdict: z.enum(["sold_more", "sold_fewer", "cannot_tell", "too_few_trips"]),
	/** From the moment that it came on until departure. Low to high is the range of `sold` less `soldWithout`. */
	seats: z
		.object({ sold: z.number(), soldWithout: z.number(), extraLow: z.number(), extraHigh: z.number() })
		.nullable(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** Days of travel, both included. */
export const resultDays = z.object({ from: day, to: day }).superRefine(({ from, to }, context) => {
	const refuse = (message: string): void => context.addIssue({ code: "custom", path: ["to"], message });
	if (to < from) refuse("The last day cannot be before the first");
	else if (daysBetween(from, to) >= MAX_RESULT_DAYS) refuse(`Choose at most ${MAX_RESULT_DAYS} days`);
});

const offerResultsSchema = z.object({
	/** Of its confirmed bookings on finished trips. */
	seatsDiscounted: z.number(),
	discountGiven: z.number(),
	/** Less what the next best offer would have given, which is what the extra seats must earn back. */
	discountBeyondOthers: z.number(),
	extraSeatsToBreakEven: z.number(),
	comparison: comparisonSchema,
});
export type OfferResults = z.infer<typeof offerResultsSchema>;

export const offerAdviceEndpoints = {
	suggest: endpoint({
		method: "POST",
		path: "/offers/suggestion",
		summary: "Suggest a window and thresholds from the routes' recent trips; saves nothing",
		access: ADMIN,
		body: z.object({
			type: z.enum(["last_minute", "advance_booking"]),
			/** Empty means every route. */
			routeIds: z.array(id).max(2000).default([]),
		}),
		reply: suggestionSchema,
	}),
	results: endpoint({
		method: "GET",
		path: "/offers/:id/results",
		summary: "Compare the finished trips that had an offer with like trips that did not",
		access: OFFICE,
		query: resultDays,
		reply: offerResultsSchema,
	}),
};
