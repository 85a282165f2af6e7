import { scale, toRupees } from "@bus-console/domain/money";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import {
	figuresView,
	isCompleted,
	isNotCancelled,
	sumTrips,
	type TripSumming,
	type TripSums,
} from "../../1-records/queries/trip-sums";

/** Fewer than usual, since each trip looks up its distance. */
const SLICE_TRIPS = 2000;

const unlessCancelled = (value: SQL): SQL => sql`case when ${isNotCancelled} then ${value} end`;

const MEASURES = {
	trips: unlessCancelled(sql`1`),
	seats: unlessCancelled(sql`seats`),
	seatsSold: unlessCancelled(sql`seats_sold`),
	revenue: unlessCancelled(sql`revenue`),
	metres: unlessCancelled(sql`(select round(distance_km * 1000) from route_plans where id = trips.plan_id)`),
	completedTrips: sql`(${isCompleted})::int`,
	cancelledTrips: sql`(not ${isNotCancelled})::int`,
};
export type Sums = Record<keyof typeof MEASURES, number>;

export const IDLE: Sums = {
	trips: 0,
	seats: 0,
	seatsSold: 0,
	revenue: 0,
	metres: 0,
	completedTrips: 0,
	cancelledTrips: 0,
};

/** `movedKm` is what handovers add to the distance, or take from it. Revenue per km stays that of whole trips. */
export const sumsRow = (sums: Sums, movedKm = 0): ReportRow => ({
	...figuresView(sums),
	completedTrips: sums.completedTrips,
	cancelledTrips: sums.cancelledTrips,
	distanceKm: Math.round(sums.metres + movedKm * 1000) / 1000,
	revenuePerKm: sums.metres === 0 ? null : toRupees(scale(sums.revenue, 1000, sums.metres)),
});

export const sumFigures = (
	db: Db,
	summing: Omit<TripSumming<keyof Sums>, "measures">,
): Promise<TripSums<keyof Sums>[]> =>
	sumTrips(db, { ...summing, measures: MEASURES, sliceTrips: SLICE_TRIPS });
