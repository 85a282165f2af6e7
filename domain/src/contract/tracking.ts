import { z } from "zod";

import { endpoint, EVERY_ROLE, OFFICE } from "./endpoint";
import { id, instant, latitude, longitude } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { STOP_KINDS } from "./routes";
import { TRIP_STATES } from "./trips";

export const MAX_POSITIONS_PER_CALL = 1000;
/** The drawn trail is thinned to this many points. */
export const MAX_DRAWN_POINTS = 1500;
/** Finished trips that a route needs before its offsets are corrected. */
export const TRIPS_TO_LEARN_OFFSETS = 5;

export const positionInput = z.object({
	lat: latitude,
	lng: longitude,
	speedKmh: z.number().nullish(),
	recordedAt: instant,
});

export const positionSchema = positionInput.extend({ speedKmh: z.number().nullable() });
export type Position = z.infer<typeof positionSchema>;

export const receiptSchema = z.object({
	accepted: z.number(),
	rejected: z.number(),
	/** Those that the server already had. The three counts add up to the number sent. */
	repeated: z.number(),
	shouldShare: z.boolean(),
});

/** `not_started` is a scheduled trip, and `no_position` a started one that has sent nothing. */
export const MOTIONS = [
	"not_started",
	"no_position",
	"moving",
	"stopped",
	"signal_lost",
	"finished",
] as const;
export type Motion = (typeof MOTIONS)[number];

/** The most urgent first. Each is also the kind of the notice that it raises. */
export const TRIP_PROBLEMS = [
	"not_started",
	"signal_lost",
	"off_route",
	"next_trip_at_risk",
	"late",
] as const;
export type TripProblem = (typeof TRIP_PROBLEMS)[number];

const statusSchema = z.object({
	tripId: id,
	state: z.enum(TRIP_STATES),
	motion: z.enum(MOTIONS),
	/** Since when the bus has stood still, while `motion` is `stopped`. */
	stoppedSince: instant.nullable(),
	/** A running trip that has been silent for over 5 minutes. Its delay and arrival times are then stale. */
	signalLost: z.boolean(),
	problems: z.array(z.enum(TRIP_PROBLEMS)),
	percent: z.number(),
	kmLeft: z.number(),
	/** Negative when early. */
	delayMin: z.number(),
	nextStop: z.object({ stopId: id, name: z.string(), etaAt: instant }).nullable(),
	/** When it should reach its last stop. */
	etaAt: instant.nullable(),
});
export type TripStatus = z.infer<typeof statusSchema>;

const liveTripSchema = statusSchema.extend({
	routeId: id,
	origin: z.string(),
	destination: z.string(),
	busId: id,
	busName: z.string(),
	regNo: z.string(),
	driverName: z.string().nullable(),
	departAt: instant,
	arriveAt: instant,
	startedAt: instant.nullable(),
});

export const locatedTripSchema = liveTripSchema.extend(positionSchema.shape);
export type LocatedTrip = z.infer<typeof locatedTripSchema>;
export type UnlocatedTrip = z.infer<typeof liveTripSchema>;

export const latestSchema = z.object({
	/** Running and overdue trips that have a position, problems first. */
	items: z.array(locatedTripSchema),
	/** Those that have sent none. `liveList` in tracking/live-list joins the two. */
	unlocated: z.array(liveTripSchema),
	/** The server's time, to measure freshness by. */
	now: instant,
});
export type Latest = z.infer<typeof latestSchema>;

export const STOP_STATES = ["passed", "skipped", "next", "ahead"] as const;

export const stopProgressSchema = z.object({
	stopId: id,
	name: z.string(),
	lat: z.number(),
	lng: z.number(),
	kind: z.enum(STOP_KINDS),
	state: z.enum(STOP_STATES),
	scheduledAt: instant,
	/** When the bus reached the stop, left the first, or came closest to a skipped one. Null if before its first fix. */
	actualAt: instant.nullable(),
	/** `actualAt` falls in a gap of the trail, so it is an estimate. */
	isEstimated: z.boolean(),
	leftAt: instant.nullable(),
	/** For the stops ahead of a trip that has not ended. */
	etaAt: instant.nullable(),
	/** The real or expected time, less the scheduled one. */
	delayMin: z.number().nullable(),
});
export type StopProgress = z.infer<typeof stopProgressSchema>;

export const progressSchema = statusSchema.extend({
	/** The arrival times rest on no fresh position. */
	stale: z.boolean(),
	position: positionSchema.nullable(),
	stops: z.array(stopProgressSchema),
	/** [lng, lat] pairs. Null when the route has no road line, and for drivers. */
	roadLine: z.array(z.tuple([z.number(), z.number()])).nullable(),
	now: instant,
});
export type TripProgress = z.infer<typeof progressSchema>;

export const trailSchema = z.object({
	/** Oldest first, with the first and the last always kept. */
	points: z.array(positionSchema),
	/** The number of points before thinning. */
	total: z.number(),
	distanceKm: z.number(),
	/** The trail was older than `keptDays`, and has been removed. */
	removed: z.boolean(),
	keptDays: z.number(),
});
export type Trail = z.infer<typeof trailSchema>;

export const learnedOffsetsSchema = z.object({
	/** The recent finished trips with real stop times. */
	tripCount: z.number(),
	/** Every stop of the route in order, or none while `tripCount` is under 5. */
	stops: z.array(
		z.object({
			stopId: id,
			name: z.string(),
			offsetMin: z.number(),
			/** Never less than the stop before. */
			learnedOffsetMin: z.number(),
			/** The trips that were seen at this stop. */
			tripCount: z.number(),
		}),
	),
});
export type LearnedOffsets = z.infer<typeof learnedOffsetsSchema>;

export const trackingEndpoints = {
	report: endpoint({
		method: "POST",
		path: "/trips/:id/positions",
		summary: "Report a trip's positions; a bad point is counted and dropped, and never fails its batch",
		access: EVERY_ROLE,
		body: z.object({ positions: z.array(positionInput.nullable().catch(null)).max(MAX_POSITIONS_PER_CALL) }),
		reply: receiptSchema,
	}),
	positions: endpoint({
		method: "GET",
		path: "/trips/:id/positions",
		summary: "List a trip's positions, oldest first",
		access: EVERY_ROLE,
		query: pageQuery,
		reply: pageOf(positionSchema.extend({ tripId: id, updatedAt: instant })),
	}),
	trail: endpoint({
		method: "GET",
		path: "/trips/:id/trail",
		summary: "Read a trip's whole trail, thinned for drawing",
		access: EVERY_ROLE,
		reply: trailSchema,
	}),
	latest: endpoint({
		method: "GET",
		path: "/positions/latest",
		summary: "List running trips and those that should have started, problems first",
		access: OFFICE,
		reply: latestSchema,
	}),
	progress: endpoint({
		method: "GET",
		path: "/trips/:id/progress",
		summary: "Read a trip's progress, with real and expected times for its stops",
		access: EVERY_ROLE,
		reply: progressSchema,
	}),
	learnedOffsets: endpoint({
		method: "GET",
		path: "/routes/:id/learned-offsets",
		summary: "Read a route's stop offsets as its finished trips really ran",
		access: OFFICE,
		reply: learnedOffsetsSchema,
	}),
};
