import { NEW_TRACK } from "@bus-console/domain/tracking/track";
import { eq, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { tracks } from "../../1-records/tables/tracking";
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
