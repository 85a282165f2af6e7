import type { Instant } from "@bus-console/domain/calendar";
import { type Situation, type Status, statusOf } from "@bus-console/domain/tracking/status";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, lte, or, type SQL, sql } from "drizzle-orm";

import { type Database, type Db, readIds } from "../../platform/database/database";
import { eachSlice } from "../../platform/slices";
import { memberName } from "../../1-records/queries/members";
import { hasIdAmong } from "../../1-records/queries/trips";
import { members } from "../../1-records/tables/members";
import { routePlans } from "../../1-records/tables/routes";
import { tracks } from "../../1-records/tables/tracking";
import { isOpenTripOfFleet, isRunningTrip, trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import { historyFor } from "./history";
import { takeFixes } from "./intake";
import { isOutdated, trackedColumns, trackOf, wasReplanned } from "./queries";

const TRIPS_PER_SLICE = 200;

/** Running, or due to have left. */
export const isWatched = (now: Instant): SQL | undefined =>
	or(isRunningTrip, and(isOpenTripOfFleet, lte(trips.departAt, now)));

/** Hands `work` the watched trips within `scope` a few at a time, so that positions are taken in between. */
export const eachWatchedSlice = async (
	db: Db,
	scope: SQL | undefined,
	now: Instant,
	work: (which: SQL) => Promise<unknown>,
): Promise<void> =>
	eachSlice(await readIds(db, trips.id, and(scope, isWatched(now))), TRIPS_PER_SLICE, (ids) =>
		work(hasIdAmong(ids)),
	);

const nextDepartAt = sql`(
	select later.depart_at from trips later
	where later.bus_id = trips.bus_id and later.depart_at > trips.depart_at and later.state = 'scheduled'
	order by later.depart_at limit 1)`.mapWith(trips.departAt) as SQL<Instant | null>;

const selectNamed = (db: Db, which: SQL | undefined) =>
	db
		.select({
			...trackedColumns,
			nextDepartAt,
			busId: trips.busId,
			busName: trips.busName,
			regNo: trips.regNo,
			origin: routePlans.origin,
			destination: routePlans.destination,
			driverName: memberName,
		})
		.from(trips)
		.leftJoin(tracks, eq(tracks.tripId, trips.id))
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))

		.leftJoin(members, eq(members.id, trips.driverMemberId))
		.where(which);

export type WatchedTrip = Awaited<ReturnType<typeof selectNamed>>[number] & {
	situation: Situation;
	status: Status;
};

/** Trips with how they are doing, from one row each. A track that its trip has outdated is worked out again first. */
export const watchTrips = async (
	database: Database,
	which: SQL | undefined,
	now: Instant,
): Promise<WatchedTrip[]> => {
	const { db } = database;
	let rows = await selectNamed(db, which);
	const outdated = rows.filter(isOutdated);
	if (outdated.length > 0) {
		await Promise.all(outdated.map(({ trip }) => takeFixes(database, { tripId: trip.id, now })));
		rows = await selectNamed(db, which);
	}

	const watched: WatchedTrip[] = [];
	for (const row of rows) {
		const situation = {
			trip: row.trip,
			// The plan that the track was measured on, in case the trip has changed again since.
			course: await readCourse(db, row.stored?.planId ?? row.trip.planId),
			track: trackOf(row.stored),
			history: isOpen(row.trip.state) && !wasReplanned(row) ? await historyFor(db, row, now) : [],
			nextDepartAt: row.nextDepartAt,
			now,
		};
		watched.push({ ...row, situation, status: statusOf(situation) });
	}
	return watched;
};
