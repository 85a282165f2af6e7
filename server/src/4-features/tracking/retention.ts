import { DAY, HOUR } from "@bus-console/domain/calendar";
import { NEW_FILTER } from "@bus-console/domain/tracking/jump-filter";
import { and, eq, inArray, lt, not, sql } from "drizzle-orm";

import type { Database } from "../../platform/database/database";
import type { Job } from "../../platform/runtime/jobs";
import { eachInTurn, inSlices } from "../../platform/slices";
import { hasLooseTrail, hasPackedTrail, positions, tracks } from "../../1-records/tables/tracking";
import { isOpenTrip, trips } from "../../1-records/tables/trips";
import { packTrail } from "./packing";
import { readFixes } from "./trails";

/** Long enough for the phone to send what it had queued. A later backlog is still taken, and unpacks the trail. */
const QUIET_BEFORE_PACKING = HOUR;
const SLICE = 200;

/** Raising the version first locks the track, and makes any write that was under way start again. */
const pack = (database: Database, tripId: string): Promise<void> =>
	database.transaction(async (db) => {
		const isThisTrack = eq(tracks.tripId, tripId);
		const [track] = await db
			.update(tracks)
			.set({ version: sql`${tracks.version} + 1` })
			.where(and(isThisTrack, hasLooseTrail))
			.returning({ discardedUpTo: tracks.discardedUpTo });
		if (!track) return;
		const fixes = await readFixes(db, tripId, { after: track.discardedUpTo ?? 0, withJumps: true });
		await db
			.update(tracks)
			.set({ trail: "packed", packed: packTrail(fixes) })
			.where(isThisTrack);
		await db.delete(positions).where(eq(positions.tripId, tripId));
	});

/** The state remembers the last few fixes, which are part of the trail too. */
const withoutPlaces = sql`(${tracks.state}::jsonb || jsonb_build_object(
	'filter', ${JSON.stringify(NEW_FILTER)}::text::jsonb,
	'progress', (${tracks.state} -> 'progress')::jsonb || '{"anchor": null, "seen": null}'))::json`;

export const tidyTrails: Job = {
	name: "tidy-trails",
	cron: "7,37 * * * *",
	run: async ({ database, clock, config }) => {
		const { db } = database;
		const now = clock();
		const ended = await db
			.select({ tripId: tracks.tripId })
			.from(tracks)
			.innerJoin(trips, eq(trips.id, tracks.tripId))
			.where(and(hasLooseTrail, not(isOpenTrip), lt(tracks.updatedAt, now - QUIET_BEFORE_PACKING)));
		await eachInTurn(ended, ({ tripId }) => pack(database, tripId));

		const isExpired = and(hasPackedTrail, lt(tracks.departAt, now - config.TRAIL_DAYS * DAY));
		await inSlices(async () => {
			const slice = db.select({ tripId: tracks.tripId }).from(tracks).where(isExpired).limit(SLICE);
			const removed = await db
				.update(tracks)
				.set({
					trail: "removed",
					packed: null,
					state: withoutPlaces,
					version: sql`${tracks.version} + 1`,
				})
				.where(and(isExpired, inArray(tracks.tripId, slice)))
				.returning({ tripId: tracks.tripId });
			return removed.length === SLICE;
		});
	},
};
