import type { Instant } from "@bus-console/domain/calendar";
import { NEW_TRACK, type Track } from "@bus-console/domain/tracking/track";
import { and, desc, eq, gt, gte, isNotNull, lt, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { giveWay } from "../../platform/slices";
import { positions, tracks } from "../../1-records/tables/tracking";
import { type StoredFix, unpackTrail } from "./packing";

export interface TrailFix extends StoredFix {
	updatedAt: Instant;
	hasCheckpoint: boolean;
}

/** A long trail is read and followed this many fixes at a time, so that other requests get in between. */
export const FIXES_PER_SLICE = 1000;

const readLoose = (db: Db, tripId: string, which: SQL | undefined, limit: number): Promise<TrailFix[]> =>
	db
		.select({
			at: positions.at,
			lat: positions.lat,
			lng: positions.lng,
			speedKmh: positions.speedKmh,
			fromBox: positions.fromBox,
			isJump: positions.isJump,
			updatedAt: positions.updatedAt,
			hasCheckpoint: sql<boolean>`${positions.checkpoint} is not null`,
		})
		.from(positions)
		.where(and(eq(positions.tripId, tripId), which))
		.orderBy(positions.at)
		.limit(limit);

const readPacked = async (db: Db, tripId: string): Promise<TrailFix[] | null> => {
	const [track] = await db
		.select({ packed: tracks.packed, updatedAt: tracks.updatedAt })
		.from(tracks)
		.where(eq(tracks.tripId, tripId));
	if (!track?.packed) return null;
	const added = { updatedAt: track.updatedAt, hasCheckpoint: false };
	return (await unpackTrail(track.packed)).map((fix) => Object.assign(fix, added));
};

export interface TrailFilter {
	after: Instant;
	withJumps?: boolean;
	updatedSince?: Instant;
	limit?: number;
}

/** A trip's fixes in time order, wherever they are kept. */
export const readFixes = async (
	db: Db,
	tripId: string,
	{ after, withJumps = false, updatedSince = 0, limit = Number.MAX_SAFE_INTEGER }: TrailFilter,
): Promise<TrailFix[]> => {
	const which = and(
		gte(positions.updatedAt, updatedSince),
		withJumps ? undefined : eq(positions.isJump, false),
	);
	const loose: TrailFix[] = [];
	for (;;) {
		const wanted = Math.min(FIXES_PER_SLICE, limit - loose.length);
		const slice = await readLoose(
			db,
			tripId,
			and(which, gt(positions.at, loose.at(-1)?.at ?? after)),
			wanted,
		);
		loose.push(...slice);
		if (slice.length < FIXES_PER_SLICE) break;
		await giveWay();
	}
	// Asked last, since the trail may have been packed and its rows deleted meanwhile.
	const packed = await readPacked(db, tripId);
	return (
		packed
			?.filter((fix) => fix.at > after && fix.updatedAt >= updatedSince && (withJumps || !fix.isJump))
			.slice(0, limit) ?? loose
	);
};

/** The last checkpoint between two times, or else the beginning. */
export const readCheckpoint = async (
	db: Db,
	tripId: string,
	after: Instant,
	before: Instant,
): Promise<Track> => {
	const [row] = await db
		.select({ checkpoint: positions.checkpoint })
		.from(positions)
		.where(
			and(
				eq(positions.tripId, tripId),
				gt(positions.at, after),
				lt(positions.at, before),
				isNotNull(positions.checkpoint),
			),
		)
		.orderBy(desc(positions.at))
		.limit(1);
	return row?.checkpoint ?? NEW_TRACK;
};
