import { addDays, type Day, dayOf, type Instant, startOfDay, weekdayOf } from "@bus-console/domain/calendar";
import { curveOf, type Sale } from "@bus-console/domain/pace/curve";
import {
	type FinishedTrip,
	type PastTrip,
	RECENT_DAYS,
	RECENT_FESTIVAL_DAYS,
	withDemand,
} from "@bus-console/domain/pace/history";
import { and, eq, gte, or, type SQL, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { type Db, readIds } from "../../platform/database/database";
import { eachInTurn, eachSlice } from "../../platform/slices";
import { hasIdAmong, isOnRoutes } from "../../1-records/queries/trips";
import { trips } from "../../1-records/tables/trips";

const TRIPS_PER_READ = 200;

export const isFinished = eq(trips.state, "completed");

export const leftSince = (today: Day, days: number): SQL =>
	gte(trips.departAt, startOfDay(addDays(today, -days)));

/** A trip's bookings. One JSON value for each trip is several times cheaper than a row for each booking. */
export const salesColumn = sql<Sale[]>`(
	select coalesce(json_agg(json_build_array(
		round(date_part('epoch', booked_at) * 1000), round(date_part('epoch', cancelled_at) * 1000), bookings.seats)), '[]')
	from bookings where trip_id = trips.id)`;

export type FinishedTripWithId = FinishedTrip & { id: string };

export const readCurves = async (db: Db, ids: readonly string[]): Promise<FinishedTripWithId[]> => {
	const read: FinishedTripWithId[] = [];
	await eachSlice(ids, TRIPS_PER_READ, async (slice) => {
		const { id, departAt, travelDate, isFestival, seats } = trips;
		const rows = await db
			.select({ id, departAt, travelDate, isFestival, seats, sales: salesColumn })
			.from(trips)
			.where(hasIdAmong(slice));
		for (const { travelDate, sales, ...trip } of rows)
			read.push({ ...trip, weekday: weekdayOf(travelDate), curve: curveOf(trip.departAt, sales) });
	});
	return read;
};

/** Counted in trips. About 50 MB. */
const kept = new LRUCache<string, { version: string; history: PastTrip[] }>({
	maxSize: 60_000,
	sizeCalculation: ({ history }) => 1 + history.length,
});

/**
 * Each route's recent finished trips. They take over a thousand bookings to work out and change about once a day, so
 * a process keeps them, and checks them on every use against totals that the route's index holds.
 */
export const loadHistories = async (
	db: Db,
	routeIds: string[],
	now: Instant,
): Promise<Map<string, PastTrip[]>> => {
	const today = dayOf(now);
	const isRecent = leftSince(today, RECENT_DAYS);
	const totals = await db
		.select({
			routeId: trips.routeId,
			totals: sql<string>`concat_ws(' ', count(*), sum(seats), sum(seats_sold), sum(revenue), max(depart_at))`,
		})
		.from(trips)
		.where(and(isOnRoutes(routeIds), isFinished, isRecent))
		.groupBy(trips.routeId);

	const histories = new Map<string, PastTrip[]>();
	const stale = routeIds.flatMap((routeId) => {
		const version = `${today} ${totals.find((row) => row.routeId === routeId)?.totals}`;
		const copy = kept.get(routeId);
		if (copy?.version !== version) return { routeId, version };
		histories.set(routeId, copy.history);
		return [];
	});
	await eachInTurn(stale, async ({ routeId, version }) => {
		const which = and(
			eq(trips.routeId, routeId),
			isFinished,
			leftSince(today, RECENT_FESTIVAL_DAYS),
			or(isRecent, trips.isFestival.getSQL()),
		);
		const history = withDemand(await readCurves(db, await readIds(db, trips.id, which)));
		kept.set(routeId, { version, history });
		histories.set(routeId, history);
	});
	return histories;
};
