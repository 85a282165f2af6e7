import { TRIP_PROBLEMS } from "@bus-console/domain/contract/tracking";
import type { Progress, Visit } from "@bus-console/domain/tracking/progress";
import type { Track } from "@bus-console/domain/tracking/track";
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
	uuid,
} from "drizzle-orm/pg-core";

import { bytes, instant } from "../../platform/database/columns";
import { operatorId } from "./operators";
import { trips } from "./trips";

/** Written out, not as parameters, so that the planner can use the partial indexes. */
export const hasLooseTrail = sql`tracks.trail = 'loose'`;
export const hasPackedTrail = sql`tracks.trail = 'packed'`;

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
		state: json().$type<Omit<Track, "progress"> & { progress: Omit<Progress, "visits"> }>().notNull(),
		/** Apart from `state`, since it grows with the trip and changes only at a stop. */
		visits: json().$type<Visit[]>(),
		/** Where the trail is: in `positions`, in `packed`, or nowhere. */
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
		/** Kept out of the trail. A later or missing fix may still prove it right. */
		isJump: boolean().notNull(),
		checkpoint: json().$type<Track>(),
		updatedAt: instant().notNull(),
	},
	(table) => [primaryKey({ columns: [table.tripId, table.at] })],
);

/** The problems that the office has been told of, and that are not yet over. */
export const openAlerts = pgTable(
	"open_alerts",
	{ tripId: tripId(), problem: text({ enum: TRIP_PROBLEMS }).notNull(), operatorId: operatorId() },
	(table) => [primaryKey({ columns: [table.tripId, table.problem] })],
);
