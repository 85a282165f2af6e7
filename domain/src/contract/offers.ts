import { z } from "zod";

import { termProblems } from "../offers/problems";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { day, editFields, id, instant, queryFlag, recordFields, text } from "./fields";
import { OFFER_TYPES, termFields, type TermsInput, VALUE_KINDS } from "./offer-terms";
import { listOf, pageOf, pageQuery } from "./paging";
import { SEGMENTS } from "./pricing";

export * from "./offer-terms";

export const OFFER_STATUSES = ["active", "paused_auto", "paused", "draft", "expired"] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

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
export const REPLAY_DAYS = 30;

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
	skipFestivalDays: z.boolean(),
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
	/** Those of `routeIds` that have been archived. With no other, the offer covers nothing. */
	archivedRoutes: z.array(z.object({ id, label: z.string() })),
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
	nickname: z.string(),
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
	/** Resuming it for this trip would switch it on. */
	isOnIfResumed: z.boolean(),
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
	/** What an admin did for this trip, if the entry is theirs. */
	action: z.enum(HAND_ACTIONS).nullable(),
	at: instant,
	updatedAt: instant,
});
export type OfferSwitch = z.infer<typeof offerSwitchSchema>;

/** The whole offer was paused or archived, or resumed or first run. */
const offerPauseSchema = offerSwitchSchema.pick({
	id: true,
	isOn: true,
	action: true,
	at: true,
	updatedAt: true,
});
export type OfferPause = z.infer<typeof offerPauseSchema>;

export const offerPreviewSchema = z.object({
	tripsReached: z.number(),
	/** The nearest of the trips reached. The next two are counted among these. */
	tripsCompared: z.number(),
	/** Where a passenger would get it now. */
	tripsOn: z.number(),
	tripsBeaten: z.number(),
	/** The commonest size of bus among the trips reached. */
	usualSeats: z.number().nullable(),
	trips: z.array(offerTripSchema),
	warnings: z.array(z.string()),
	/** What looks like a slip, which the app asks about before the offer runs. */
	cautions: z.array(z.string()),
});
export type OfferPreview = z.infer<typeof offerPreviewSchema>;

export const offerReplaySchema = z.object({
	seatsSold: z.number(),
	seatsDiscounted: z.number(),
	discountGiven: z.number(),
	extraSeatsToBreakEven: z.number(),
	/** The finished trips that it would have been on for, and how full they finished as things were. */
	tripsReached: z.number(),
	finishedOccPct: z.number().nullable(),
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
	history: endpoint({
		method: "GET",
		path: "/offers/:id/history",
		summary: "List an offer's switches with the pauses and resumes of the whole offer, newest first",
		access: OFFICE,
		query: pageQuery,
		reply: pageOf(z.union([offerSwitchSchema, offerPauseSchema])),
	}),
	pauseForTrip: endpoint({
		method: "POST",
		path: "/offers/:id/trip-pause",
		summary:
			"Pause or resume an offer for one trip. Resuming switches Advance Booking on again below its stop",
		access: ADMIN,
		body: z.object({ tripId: id, paused: z.boolean() }),
	}),
	ofTrip: endpoint({
		method: "GET",
		path: "/trips/:id/offers",
		summary: "List the running and paused offers that cover a trip, those in force first",
		access: OFFICE,
		reply: listOf(tripOfferSchema),
	}),
};
