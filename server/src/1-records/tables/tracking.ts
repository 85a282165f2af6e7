import { TRIP_PROBLEMS } from "@bus-console/domain/contract/tracking";
import type { Episode, Log } from "@bus-console/domain/tracking/episodes";
import type { Learned } from "@bus-console/domain/tracking/learning";
import type { Track } from "@bus-console/domain/tracking/track";
import type { Progress, Visit } from "@bus-console/domain/tracking/visits";
import { sql } from "drizzle-orm";
import {
	boolean,
	doublePrecision,
	index,
	integer,
	json,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";

import { bytes, instant } from "../../platform/database/columns";
import { operatorId } from "./operators";
import { routePlans } from "./routes";
import { trips } from "./trips";

/** Written out, not as parameters, so that the planner can use the partial indexes. */
export const hasLooseTrail = sql`tracks.trail = 'loose'`;
export const hasPackedTrail = sql`tracks.trail = 'packed'`;
export const hasNoLog = sql`not tracks.has_log`;
export const isOpenAlert = sql`trip_alerts.until is null`;
export const isOpenReport = sql`trip_alerts.problem = 'driver_report' and ${isOpenAlert}`;

/** A track without the parts that grow with its trip. */
export type TrackState = Omit<Track, "progress" | "log"> & {
	progress: Omit<Progress, "visits">;
	log?: Omit<Log, "ended">;
};

const tripId = () =>
	uuid()
		.notNull()
		.references(() => trips.id, { onDelete: "cascade" });

/** One row for each trip that has sent a position. It stays, with the stop times, when the trail is removed. */
export const tracks = pgTable(
	"tracks",
	{
		tripId: tripId().primaryKey(),
		operatorId: operatorId(),
		routeId: uuid().notNull(),
		/** The trip as it was when the track was worked out. If these four differ from it now, the track is outdated. */
		planId: uuid().notNull(),
		departAt: instant().notNull(),
		startedAt: instant(),
		startedByHand: boolean().notNull(),
		/** Positions up to here belong to a Start that was undone. */
		discardedUpTo: instant(),
		/** Every write names the version that it read, so two processes cannot overwrite each other. */
		version: integer().notNull(),
		state: json().$type<TrackState>().notNull(),
		/** These two are apart from `state`, since they grow with the trip and seldom change. */
		visits: json().$type<Visit[]>(),
		episodes: json().$type<Episode[]>(),
		/** False for a track of release 0.2.0, until its trail has been followed again. Its figures are null till then. */
		hasLog: boolean().notNull().default(false),
		departureDelayMin: integer(),
		arrivalDelayMin: integer(),
		topSpeedKmh: integer(),
		halts: integer(),
		haltMin: integer(),
		/** `loose` while `positions` has rows of the trail. Once there is a `packed`, that is the trail. */
		trail: text({ enum: ["loose", "packed", "removed"] })
			.notNull()
			.default("loose"),
		packed: bytes(),
		createdAt: instant().notNull(),
		updatedAt: instant().notNull(),
	},
	(table) => [
		index().on(table.operatorId),
		index().on(table.routeId, table.departAt),
		index("tracks_loose").on(table.tripId).where(hasLooseTrail),
		index("tracks_packed").on(table.departAt).where(hasPackedTrail),
		index("tracks_without_log").on(table.departAt).where(hasNoLog),
	],
);

/** The fixes of running trips. It has no foreign keys, which would lock the trip's row for every fix. */
export const positions = pgTable(
	"positions",
	{
		tripId: uuid().notNull(),
		at: instant().notNull(),
		operatorId: uuid().notNull(),
		lat: doublePrecision().notNull(),
		lng: doublePrecision().notNull(),
		speedKmh: doublePrecision(),
		fromBox: boolean().notNull().default(false),
		/** Kept out of the trail. A later or missing fix may still prove it right. */
		isJump: boolean().notNull(),
		checkpoint: json().$type<Track>(),
		updatedAt: instant().notNull(),
	},
	(table) => [primaryKey({ columns: [table.tripId, table.at] })],
);

/** Each trip's alerts, with those that are over. */
export const tripAlerts = pgTable(
	"trip_alerts",
	{
		tripId: tripId(),
		problem: text({ enum: TRIP_PROBLEMS }).notNull(),
		key: text().notNull(),
		operatorId: operatorId(),
		since: instant().notNull(),
		until: instant(),
		lat: doublePrecision(),
		lng: doublePrecision(),
		text: text().notNull(),
		isRaised: boolean().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.tripId, table.problem, table.key] }),
		uniqueIndex("trip_alerts_open").on(table.tripId, table.problem).where(isOpenAlert),
	],
);

/** What a route's finished trips have taught, laid on one of its plans. */
export const learnedRoads = pgTable("learned_roads", {
	planId: uuid()
		.primaryKey()
		.references(() => routePlans.id, { onDelete: "cascade" }),
	operatorId: operatorId(),
	/** A digest of the plan and the trails that it was learned from. */
	digest: text().notNull(),
	learned: json().$type<Learned>().notNull(),
});
