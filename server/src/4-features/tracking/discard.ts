import { NEW_TRACK } from "@bus-console/domain/tracking/track";
import { and, eq, inArray, isNull, notExists, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { positions, tracks } from "../../1-records/tables/tracking";
import { columnsOf } from "./queries";
import { forgetAlerts } from "./stored-alerts";

/** For the transaction that undoes a Start. The positions' rows stay, unread, until the trail is packed. */
export const discardTrack = async (db: Db, tripId: string): Promise<void> => {
	const lastFixAt = sql`to_timestamp((${tracks.state} ->> 'lastFixAt')::float8 / 1000)`;
	await db
		.update(tracks)
		.set({
			...columnsOf(NEW_TRACK),
			...{ startedAt: null, startedByHand: false, hasLog: true },
			...{ departureDelayMin: null, arrivalDelayMin: null, topSpeedKmh: null, halts: 0, haltMin: 0 },
			discardedUpTo: sql`greatest(${lastFixAt}, ${tracks.discardedUpTo})`,
			// A write that is under way starts again.
			version: sql`${tracks.version} + 1`,
		})
		.where(eq(tracks.tripId, tripId));
	await forgetAlerts(db, tripId);
};

/** For trips that change bus before they start. A track from the earlier bus's box alone says nothing of the trip. */
export const forgetBoxTracks = async (db: Db, tripIds: string[]): Promise<void> => {
	if (tripIds.length === 0) return;
	const byPhone = db
		.select({ at: positions.at })
		.from(positions)
		.where(and(eq(positions.tripId, tracks.tripId), eq(positions.fromBox, false)));
	const forgotten = await db
		.delete(tracks)
		.where(and(inArray(tracks.tripId, tripIds), isNull(tracks.discardedUpTo), notExists(byPhone)))
		.returning({ tripId: tracks.tripId });
	for (const { tripId } of forgotten) await db.delete(positions).where(eq(positions.tripId, tripId));
};
