import { addMonths, monthRange, startOfDay } from "@bus-console/domain/calendar";
import type { Paise } from "@bus-console/domain/money";
import { and, between, gte, lt, sql } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { isCompleted, sumTrips } from "../../1-records/queries/trip-sums";
import { campaignTxns } from "../../1-records/tables/campaigns";
import { trips } from "../../1-records/tables/trips";

/** Trips are indexed by departure. One completes by itself within about two weeks of it, so this is ample. */
const DEPARTED_MONTHS_BEFORE = 2;
/** Fewer than usual, since each trip's bookings are read: its totals do not tell the channels apart. */
const SLICE_TRIPS = 300;

const firstInstantOf = (month: string): number => startOfDay(monthRange(month).from);

/** Confirmed marketplace sales on the trips that were completed in `period`. */
export const marketplaceSalesIn = async (db: Db, tenant: Tenant, period: string): Promise<Paise> => {
	const [sums] = await sumTrips(db, {
		scope: ownedBy(trips, tenant),
		dates: { from: monthRange(addMonths(period, -DEPARTED_MONTHS_BEFORE)).from },
		counted: and(
			isCompleted,
			gte(trips.endedAt, firstInstantOf(period)),
			lt(trips.endedAt, firstInstantOf(addMonths(period, 1))),
		),
		measures: {
			sales: sql`(select sum(fare_paid) from bookings
				where trip_id = trips.id and channel = 'marketplace' and status = 'confirmed')`,
		},
		sliceTrips: SLICE_TRIPS,
	});
	return sums?.sales ?? 0;
};

export const campaignSpendIn = async (db: Db, tenant: Tenant, period: string): Promise<Paise> => {
	const { from, to } = monthRange(period);
	const rows = await db
		.select({ spend: sql<number>`coalesce(sum(${campaignTxns.amount}), 0)::float8` })
		.from(campaignTxns)
		.where(and(ownedBy(campaignTxns, tenant), between(campaignTxns.date, from, to)));
	return only(rows).spend;
};
