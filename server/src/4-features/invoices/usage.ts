import { addMonths, monthRange, startOfDay } from "@bus-console/domain/calendar";
import type { Paise } from "@bus-console/domain/money";
import { and, gte, lt, lte, sql, sum } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { isCompleted, sumTrips } from "../../1-records/queries/trip-sums";
import { campaignTxns } from "../../1-records/tables/campaigns";
import { invoices } from "../../1-records/tables/invoices";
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

/** The spend up to the end of `lastPeriod`, or all of it, that no invoice has billed. So an early invoice loses none. */
export const unbilledCampaignSpend = async (db: Db, tenant: Tenant, lastPeriod?: string): Promise<Paise> => {
	const spent = await db
		.select({ total: sum(campaignTxns.amount).mapWith(Number) })
		.from(campaignTxns)
		.where(
			and(
				ownedBy(campaignTxns, tenant),
				lastPeriod ? lte(campaignTxns.date, monthRange(lastPeriod).to) : undefined,
			),
		);
	const billed = await db
		.select({ total: sum(invoices.campaignSpend).mapWith(Number) })
		.from(invoices)
		.where(ownedBy(invoices, tenant));
	return (only(spent).total ?? 0) - (only(billed).total ?? 0);
};
