import { z } from "zod";

import { termProblems } from "../offers/problems";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import {
	day,
	editFields,
	fare,
	hasTwoDecimalsAtMost,
	id,
	instant,
	queryFlag,
	recordFields,
	text,
	weekdays,
	wholeNumber,
} from "./fields";
import { listOf, pageOf, pageQuery } from "./paging";
import { SEGMENTS } from "./pricing";

export const OFFER_TYPES = ["flat", "percent", "last_minute", "advance_booking"] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

export const OFFER_STATUSES = ["active", "paused_auto", "paused", "draft", "expired"] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** The part of an offer's status that a person chooses. */
export const OFFER_SETTINGS = ["active", "paused", "draft"] as const;
export type OfferSetting = (typeof OFFER_SETTINGS)[number];

export const VALUE_KINDS = ["percent", "flat"] as const;

export const SWITCH_CAUSES = [
	"booking",
	"cancellation",
	"bus_change",
	"time_change",
	"trip_created",
	"clock",
	"offer_saved",
	"by_hand",
] as const;
export type SwitchCause = (typeof SWITCH_CAUSES)[number];

export const HAND_ACTIONS = ["paused", "resumed"] as const;
export type HandAction = (typeof HAND_ACTIONS)[number];

export const MAX_OPEN_OFFERS = 1000;
export const MAX_WINDOW_HOURS = 365 * 24;
export const MAX_BLACKOUT_DATES = 366;
export const REPLAY_DAYS = 30;

const sortedSet = (values: string[]): string[] => [...new Set(values)].sort();
const threshold = wholeNumber(0, 100).nullish();

const termFields = z.object({
	type: z.enum(OFFER_TYPES),
	value: z
		.number({ error: "Enter the discount as a number" })
		.positive("The discount must be more than 0")
		.refine(hasTwoDecimalsAtMost, "Use at most two decimals"),
	valueKind: z.enum(VALUE_KINDS).nullish(),
	/** The most that a percentage takes off one seat. */
	maxDiscount: fare.nullish(),
	routeIds: z.array(id).max(2000).overwrite(sortedSet).optional(),
	segment: z.enum(SEGMENTS).optional(),
	validFrom: day,
	validTo: day,
	/** Empty means every day. */
	weekdays: weekdays.optional(),
	blackoutDates: z.array(day).max(MAX_BLACKOUT_DATES).overwrite(sortedSet).optional(),
	windowHours: wholeNumber(1, MAX_WINDOW_HOURS).nullish(),
	startOccPct: threshold,
	stopOccPct: threshold,
});
export type TermsInput = z.infer<typeof termFields>;

const checkTerms = (terms: TermsInput, context: z.RefinementCtx): void => {
	for (const [field, message] of Object.entries(termProblems(terms)))
		context.addIssue({ code: "custom", path: [field], message });
};

// Checked even while another field is missing, so that a form shows every mistake at once.
const EVEN_IF_INCOMPLETE = { when: ({ value }: { value: unknown }) => typeof value === "object" && !!value };

const offerFields = termFields.extend({ name: text(80), status: z.enum(OFFER_STATUSES).optional() });

export const offerInput = offerFields.superRefine(checkTerms, EVEN_IF_INCOMPLETE);
export type OfferInput = z.infer<typeof offerInput>;

/** Terms to try out. `offerId` names the saved offer that they would replace. */
export const offerTrialInput = termFields
	.extend({ offerId: id.optional() })
	.superRefine(checkTerms, EVEN_IF_INCOMPLETE);
export type OfferTrial = z.infer<typeof offerTrialInput>;

export const offerSchema = z.object({
	...recordFields,
	operatorId: id,
	name: z.string(),
	type: z.enum(OFFER_TYPES),
	value: z.number(),
	valueKind: z.enum(VALUE_KINDS),
	maxDiscount: z.number().nullable(),
	routeIds: z.array(id),
	segment: z.enum(SEGMENTS),
	validFrom: day,
	validTo: day,
	weekdays: z.array(z.number()),
	blackoutDates: z.array(day),
	windowHours: z.number().nullable(),
	startOccPct: z.number().nullable(),
	stopOccPct: z.number().nullable(),
	status: z.enum(OFFER_STATUSES),
	archived: z.boolean(),
	/** What the offer does, in one sentence. */
	summary: z.string(),
});
export type Offer = z.infer<typeof offerSchema>;

export const offerDetailSchema = offerSchema.extend({
	/** Null unless the offer is running and switches itself. */
	switches: z.object({ tripsInWindow: z.number(), tripsOn: z.number() }).nullable(),
	/** Totals of its confirmed bookings. */
	results: z.object({ seats: z.number(), revenue: z.number(), discount: z.number() }),
});
export type OfferDetail = z.infer<typeof offerDetailSchema>;

export const STANDING_STATES = ["on", "waiting", "stopped", "not_open", "closed", "paused"] as const;
export type StandingState = (typeof STANDING_STATES)[number];

const tripFields = {
	tripId: id,
	origin: z.string(),
	destination: z.string(),
	departAt: instant,
	seats: z.number(),
	seatsSold: z.number(),
	occupancyPct: z.number(),
};

/** How one offer stands on one trip. Fares are for one seat, the whole way. */
const standingSchema = z.object({
	state: z.enum(STANDING_STATES),
	reason: z.string(),
	isPausedForTrip: z.boolean(),
	baseFare: z.number(),
	offerFare: z.number(),
	beatenBy: z.object({ id, name: z.string(), fare: z.number() }).nullable(),
});
export type StandingView = z.infer<typeof standingSchema>;

export const offerTripSchema = z.object({ id, ...tripFields, ...standingSchema.shape });
export type OfferTrip = z.infer<typeof offerTripSchema>;

export const tripOfferSchema = z.object({
	id,
	name: z.string(),
	segment: z.enum(SEGMENTS),
	...standingSchema.shape,
});

export const offerSwitchSchema = z.object({
	id,
	...tripFields,
	isOn: z.boolean(),
	cause: z.enum(SWITCH_CAUSES),
	at: instant,
	updatedAt: instant,
});
export type OfferSwitch = z.infer<typeof offerSwitchSchema>;

export const offerPreviewSchema = z.object({
	tripsReached: z.number(),
	tripsOn: z.number(),
	/** The nearest of the trips reached, on which other offers were compared. */
	tripsCompared: z.number(),
	tripsBeaten: z.number(),
	/** The commonest size of bus among the trips reached. */
	usualSeats: z.number().nullable(),
	trips: z.array(offerTripSchema),
	warnings: z.array(z.string()),
});
export type OfferPreview = z.infer<typeof offerPreviewSchema>;

export const offerReplaySchema = z.object({
	seatsSold: z.number(),
	seatsDiscounted: z.number(),
	discountGiven: z.number(),
	extraSeatsToBreakEven: z.number(),
});
export type OfferReplay = z.infer<typeof offerReplaySchema>;

const offerFilter = pageQuery.extend({
	status: z.enum(OFFER_STATUSES).optional(),
	type: z.enum(OFFER_TYPES).optional(),
	routeId: id.optional(),
	archived: queryFlag.default(false),
});

export const offerEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/offers",
		summary: "List offers, newest first",
		access: OFFICE,
		query: offerFilter,
		reply: pageOf(offerDetailSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/offers",
		summary: "Add an offer",
		access: ADMIN,
		body: offerInput,
		reply: offerDetailSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/offers/:id",
		summary: "Read an offer with its results",
		access: OFFICE,
		reply: offerDetailSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/offers/:id",
		summary: "Change, pause, resume or restore an offer",
		access: ADMIN,
		body: offerFields.partial().extend({ ...editFields, archived: z.boolean().optional() }),
		reply: offerDetailSchema,
	}),
	archive: endpoint({
		method: "DELETE",
		path: "/offers/:id",
		summary: "Stop an offer and archive it",
		access: ADMIN,
	}),
	preview: endpoint({
		method: "POST",
		path: "/offers/preview",
		summary: "Try terms on the coming trips; saves nothing",
		access: ADMIN,
		body: offerTrialInput,
		reply: offerPreviewSchema,
	}),
	replay: endpoint({
		method: "POST",
		path: "/offers/replay",
		summary: "Work out what terms would have cost over the last 30 days; saves nothing",
		access: ADMIN,
		body: offerTrialInput,
		reply: offerReplaySchema,
	}),
	trips: endpoint({
		method: "GET",
		path: "/offers/:id/trips",
		summary: "List an offer's coming trips, each on or off with the reason",
		access: OFFICE,
		query: pageQuery,
		reply: pageOf(offerTripSchema),
	}),
	switches: endpoint({
		method: "GET",
		path: "/offers/:id/switches",
		summary: "List an offer's switches, newest first",
		access: OFFICE,
		query: pageQuery,
		reply: pageOf(offerSwitchSchema),
	}),
	pauseForTrip: endpoint({
		method: "POST",
		path: "/offers/:id/trip-pause",
		summary: "Pause or resume an offer for one trip",
		access: ADMIN,
		body: z.object({ tripId: id, paused: z.boolean() }),
	}),
	ofTrip: endpoint({
		method: "GET",
		path: "/trips/:id/offers",
		summary: "List the running offers that cover a trip, those in force first",
		access: OFFICE,
		reply: listOf(tripOfferSchema),
	}),
};
