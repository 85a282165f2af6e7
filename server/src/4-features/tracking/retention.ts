import { DAY, HOUR } from "@bus-console/domain/calendar";
import { withoutPlaces } from "@bus-console/domain/tracking/track";
import { and, eq, inArray, lt, not, type SQL } from "drizzle-orm";

import type { Database, Db } from "../../platform/database/database";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { eachInTurn, inSlices } from "../../platform/slices";
import {
	hasLooseTrail,
	hasPackedTrail,
	positions,
	tracks,
	tripAlerts,
} from "../../1-records/tables/tracking";
import { isOpenTrip, trips } from "../../1-records/tables/trips";
import { packTrail } from "./packing";
import { columnsOf, trackOf } from "./queries";
import { FIXES_PER_SLICE, readFixes } from "./trails";

/** Long enough for the phone to send what it had queued. A later backlog is still taken. */
const QUIET_BEFORE_PACKING = HOUR;
const SLICE = 40;

const isAsRead = (tripId: string, version: number): SQL | undefined =>
	and(eq(tracks.tripId, tripId), eq(tracks.version, version));

/** Each step is short, and the next run takes up one that was cut off or that a late position overtook. */
const pack = async (db: Db, tripId: string): Promise<void> => {
	const { version, discardedUpTo } = tracks;
	const [track] = await db.select({ version, discardedUpTo }).from(tracks).where(eq(tracks.tripId, tripId));
	if (!track) return;
	const packed = await packTrail(
		await readFixes(db, tripId, { after: track.discardedUpTo ?? 0, withJumps: true }),
	);
	const written = await db
		.update(tracks)
		.set({ packed, version: track.version + 1 })
		.where(isAsRead(tripId, track.version))
		.returning({ version });
	if (written.length === 0) return;

	const isOfTrip = eq(positions.tripId, tripId);
	await inSlices(async () => {
		const slice = db
			.select({ at: positions.at })
			.from(positions)
			.where(isOfTrip)
			.orderBy(positions.at)
			.limit(FIXES_PER_SLICE);
		const deleted = await db
			.delete(positions)
			.where(and(isOfTrip, inArray(positions.at, slice)))
			.returning({ at: positions.at });
		return deleted.length === FIXES_PER_SLICE;
	});
	await db.update(tracks).set({ trail: "packed" }).where(eq(tracks.tripId, tripId));
};

/** The track and the alerts remember some places, which are part of the trail too. */
const removeTrails = (database: Database, which: SQL | undefined): Promise<boolean> =>
	database.transaction(async (db) => {
		const { tripId, version, state, visits, episodes } = tracks;
		const expired = await db
			.select({ tripId, version, state, visits, episodes })
			.from(tracks)
			.where(which)
			.limit(SLICE)
			.for("update");
		for (const stored of expired) {
			await db
				.update(tracks)
				.set({
					...columnsOf(withoutPlaces(trackOf(stored))),
					trail: "removed",
					packed: null,
					version: stored.version + 1,
				})
				.where(eq(tripId, stored.tripId));
		}
		const ids = expired.map((stored) => stored.tripId);
		await db.update(tripAlerts).set({ lat: null, lng: null }).where(inArray(tripAlerts.tripId, ids));
		return expired.length === SLICE;
	});

export const tidyTrails: Job = {
	name: "tidy-trails",
	cron: "7,37 * * * *",
	run: async (services) => {
		const { database, clock, config } = services;
		const { db } = database;
		const now = clock();
		const ended = await db
			.select({ tripId: tracks.tripId })
			.from(tracks)
			.innerJoin(trips, eq(trips.id, tracks.tripId))
			.where(and(hasLooseTrail, not(isOpenTrip), lt(tracks.updatedAt, now - QUIET_BEFORE_PACKING)));
		await eachInTurn(ended, ({ tripId }) => pack(db, tripId));

		const isExpired = and(
			hasPackedTrail,
			lt(tracks.departAt, (await trustedTime(services)) - config.TRAIL_DAYS * DAY),
		);
		await inSlices(() => removeTrails(database, isExpired));
	},
};
