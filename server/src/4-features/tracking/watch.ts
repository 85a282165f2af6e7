import type { Instant } from "@bus-console/domain/calendar";
import { missedStopsOf } from "@bus-console/domain/tracking/incidents";
import { plannedOf, type Status, statusOf, type TrackedTrip } from "@bus-console/domain/tracking/status";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, lte, or, type SQL, sql } from "drizzle-orm";

import { type Db, readIds } from "../../platform/database/database";
import { eachSlice } from "../../platform/slices";
import { memberName } from "../../1-records/queries/members";
import { hasIdAmong } from "../../1-records/queries/trips";
import { members } from "../../1-records/tables/members";
import { operators } from "../../1-records/tables/operators";
import { routePlans } from "../../1-records/tables/routes";
import { isOpenReport, learnedRoads, tracks, tripAlerts } from "../../1-records/tables/tracking";
import { isOpenTripOfFleet, isRunningTrip, trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import { historyFor } from "./history";
import { readLearned } from "./learned";
import { isOutdated, trackedColumns, trackOf, wasReplanned, wasStartUndone } from "./queries";
import { readSeatsByStop } from "./seats";
import { runStages } from "./stages";

export const TRIPS_PER_SLICE = 200;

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
			firstHeardAt: tracks.createdAt,
			startedByOffice: trips.startedByOffice,
			longHaltMin: operators.longHaltMin,
			busId: trips.busId,
			busName: trips.busName,
			regNo: trips.regNo,
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			driverName: memberName,
			report: { key: tripAlerts.key, since: tripAlerts.since, lat: tripAlerts.lat, lng: tripAlerts.lng },
		})
		.from(trips)
		.leftJoin(tracks, eq(tracks.tripId, trips.id))
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.innerJoin(operators, eq(operators.id, trips.operatorId))
		.leftJoin(learnedRoads, eq(learnedRoads.planId, trips.planId))
		.leftJoin(members, eq(members.id, trips.driverMemberId))
		.leftJoin(tripAlerts, and(eq(tripAlerts.tripId, trips.id), isOpenReport))
		.where(which);

type NamedRow = Awaited<ReturnType<typeof selectNamed>>[number];
export type WatchedTrip = NamedRow & { tracked: TrackedTrip; status: Status };

/** A track that its trip has outdated is worked out again here, and stored by the next position or check. */
const trackedOf = async (db: Db, row: NamedRow, now: Instant, readAt: Instant): Promise<TrackedTrip> => {
	const { trip, stored, startedByOffice, longHaltMin, nextDepartAt } = row;
	const isRedone = isOutdated(row) && (wasReplanned(row) || wasStartUndone(row));
	// A track whose trail is gone stays on the plan that it was measured on.
	const planId = !stored || isRedone ? trip.planId : stored.planId;
	const isOnItsPlan = planId === trip.planId;
	return {
		trip: { ...trip, startedByOffice },
		course: await readCourse(db, planId),
		track: isRedone ? (await runStages(db, row, [], now)).track : trackOf(stored),
		history: isOpen(trip.state) && isOnItsPlan ? await historyFor(db, row, readAt) : [],
		learned: isOnItsPlan ? await readLearned(db, row) : undefined,
		longHaltMin,
		report: row.report,
		nextDepartAt,
		now,
	};
};

/** Trips with how they are doing, from one row each. It writes nothing. */
export const watchTrips = async (db: Db, which: SQL | undefined, now: Instant): Promise<WatchedTrip[]> => {
	const rows: (NamedRow & { tracked: TrackedTrip })[] = [];
	const named = await selectNamed(db, which);
	// A long list is read well after its `now`, and each trip that has set out since would read its history again.
	const readAt = named.reduce((latest, { firstHeardAt }) => Math.max(latest, (firstHeardAt ?? 0) + 1), now);
	for (const row of named) rows.push({ ...row, tracked: await trackedOf(db, row, now, readAt) });
	const seats = await readSeatsByStop(
		db,
		rows
			.filter(({ tracked }) => missedStopsOf(plannedOf(tracked), tracked.track).length > 0)
			.map(({ trip }) => trip.id),
	);
	return rows.map((row) => ({ ...row, status: statusOf({ ...row.tracked, seats: seats.get(row.trip.id) }) }));
};
