import { z } from "zod";

import { REPORT_KINDS } from "./driver-reports";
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
/** Finished trips that must agree before a road, a halting place or a dead zone is known. */
export const TRIPS_TO_LEARN_ROAD = 3;

export const positionInput = z.object({
	lat: latitude,
	lng: longitude,
	speedKmh: z.number().nullish(),
	recordedAt: instant,
});

export const positionSchema = positionInput.extend({ speedKmh: z.number().nullable() });
export type Position = z.infer<typeof positionSchema>;

export const STOP_REASONS = ["ended", "cancelled", "handed_over", "start_undone"] as const;
export type StopReason = (typeof STOP_REASONS)[number];

export const receiptSchema = z.object({
	accepted: z.number(),
	rejected: z.number(),
	/** Those that the server already had. The three counts add up to the number sent. */
	repeated: z.number(),
	shouldShare: z.boolean(),
	/** Why `shouldShare` is false. */
	stopReason: z.enum(STOP_REASONS).optional(),
});

/** `not_started` is a scheduled trip, and `no_position` a started one that has sent nothing. */
export const MOTIONS = [
	"not_started",
	"no_position",
	"moving",
	"stopped",
	"signal_lost",
	"arrived",
	"finished",
] as const;
export type Motion = (typeof MOTIONS)[number];

/** The most urgent first. Each is also the kind of the notice that it raises. */
export const TRIP_PROBLEMS = [
	"driver_report",
	"not_started",
	"signal_lost",
	"speeding",
	"off_route",
	"skipped_stop",
	"left_early",
	"long_halt",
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
	/** What is behind `driver_report`. */
	reported: z.enum(REPORT_KINDS).optional(),
	/** The signal is lost where this route's buses usually lose it, so that is not yet a problem. */
	inUsualDeadZone: z.boolean(),
	/** The stops behind `skipped_stop` and `left_early`, with the seats that each affects. */
	missedStops: z.array(
		z.object({
			problem: z.enum(["skipped_stop", "left_early"]),
			stopId: id,
			name: z.string(),
			seats: z.number(),
		}),
	),
	/** "12 km before Hosur", "At Hosur". Null with no position. */
	place: z.string().nullable(),
	/** When the bus really came to its last stop. */
	arrivedAt: instant.nullable(),
	percent: z.number(),
	kmLeft: z.number(),
	/** How far the bus's own positions show it behind its timetable. Negative when early. */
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
	nickname: z.string(),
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
	/** The stops of each listed route, by its id, for searching. */
	stopNames: z.record(z.string(), z.array(z.string())),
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
	/** When the bus reached the stop, or left the first. Null if it was skipped, or passed before the first position. */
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

/** [lng, lat] pairs. */
const line = z.array(z.tuple([z.number(), z.number()]));

export const progressSchema = statusSchema.extend({
	/** The arrival times rest on no fresh position. */
	stale: z.boolean(),
	position: positionSchema.nullable(),
	stops: z.array(stopProgressSchema),
	/** The routing server's road, or else the learned one. Null while neither is known, and for drivers. */
	roadLine: line.nullable(),
	/** Other stretches that the route's buses usually take. */
	otherRoads: z.array(line),
	/** While the road is not known, how many of the three finished trips that it needs have agreed. */
	roadLearnedFrom: z.number().nullable(),
	/** What undoing the Start would discard, with the stops' times. */
	positionCount: z.number(),
	drivenKm: z.number(),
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

const haltingPlace = z.object({ lat: z.number(), lng: z.number(), tripCount: z.number() });

export const learnedRoadSchema = z.object({
	/** The finished trips that agree, counted up to the three that are needed. */
	tripCount: z.number(),
	/** From the first stop to the last. Both are null until every leg is known. */
	roadLine: line.nullable(),
	distanceKm: z.number().nullable(),
	otherRoads: z.array(line),
	/** Where buses really halt, for the stops that are approximate or misplaced. `awayKm` is from the pin. */
	stops: z.array(haltingPlace.extend({ stopId: id, name: z.string(), awayKm: z.number() })),
	/** Usual halts away from the stops, such as for a meal. */
	halts: z.array(haltingPlace.extend({ place: z.string(), minutes: z.number() })),
});
export type LearnedRoadView = z.infer<typeof learnedRoadSchema>;

export const tripFiguresSchema = z.object({
	/** Negative when early, and null when the bus was not seen there. */
	departureDelayMin: z.number().nullable(),
	arrivalDelayMin: z.number().nullable(),
	topSpeedKmh: z.number().nullable(),
	/** Those of 5 minutes or more, between leaving the first stop and arriving. */
	halts: z.number(),
	haltMin: z.number(),
});
export type TripFigures = z.infer<typeof tripFiguresSchema>;

export const logEntrySchema = z.object({
	kind: z.enum(["halt", ...TRIP_PROBLEMS]),
	from: instant,
	/** Null while it lasts, and for what happened in a moment. */
	to: instant.nullable(),
	/** Null when the bus had sent no position, or its trail has been removed. */
	lat: z.number().nullable(),
	lng: z.number().nullable(),
	/** A whole sentence, such as "The bus stood for 32 min from 23:10, 12 km before Hosur." */
	text: z.string(),
	/** It was a problem, and not only a halt or a usual dead zone. */
	isAlert: z.boolean(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const drivingLogSchema = z.object({ figures: tripFiguresSchema, entries: z.array(logEntrySchema) });
export type DrivingLog = z.infer<typeof drivingLogSchema>;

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
	drivingLog: endpoint({
		method: "GET",
		path: "/trips/:id/driving-log",
		summary: "Read a trip's halts, speeding and alerts, oldest first, with its delays and top speed",
		access: OFFICE,
		reply: drivingLogSchema,
	}),
	learnedRoad: endpoint({
		method: "GET",
		path: "/routes/:id/learned-road",
		summary: "Read the roads that a route's finished trips took, and the places where they halted",
		access: OFFICE,
		reply: learnedRoadSchema,
	}),
	learnedOffsets: endpoint({
		method: "GET",
		path: "/routes/:id/learned-offsets",
		summary: "Read a route's stop offsets as its finished trips really ran",
		access: OFFICE,
		reply: learnedOffsetsSchema,
	}),
};
