import { type Day, dayOf } from "@bus-console/domain/calendar";
import { type Dashboard, dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { type Load, occupancyPct } from "@bus-console/domain/occupancy";
import { sql } from "drizzle-orm";

import { type Db, only, rowsOf } from "../../platform/database/database";
import type { Tenant } from "../../platform/database/tenancy";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { departsIn, isNotCancelled } from "../../1-records/queries/trip-sums";
import { isUnread } from "../../1-records/tables/reviews";
import { isRunningTrip } from "../../1-records/tables/trips";
import { offersAtVersion, offersVersionOf } from "../../2-pricing/current-offers";
import { offersWithStatus } from "../offers/queries";
import { readAttention } from "./attention";

interface Today
	extends Load, Pick<Dashboard, "seatsSoldToday" | "activeTrips" | "unreadReviews" | "nextStep"> {
	revenue: Paise;
	offersVersion: string | null;
}

/** One statement, which reads today's totals and trips and nothing older. */
const readToday = async (db: Db, { operatorId }: Tenant, today: Day): Promise<Today> => {
	const isOurs = sql`operator_id = ${operatorId}`;
	const rows = await rowsOf<Today>(
		db,
		sql`select load.*, coalesce(sales.revenue, 0)::float8 as revenue, coalesce(sales.seats, 0)::int as "seatsSoldToday",
				(select count(*)::int from trips where ${isOurs} and ${isRunningTrip}) as "activeTrips",
				(select count(*)::int from reviews where ${isOurs} and ${isUnread}) as "unreadReviews",
				${offersVersionOf(sql.param(operatorId))} as "offersVersion",
				case
					when load.seats > 0 then null
					when not exists (select from buses where ${isOurs}) then 'bus'
					when not exists (select from routes where ${isOurs}) then 'route'
					when (select min(depart_at) from trips where ${isOurs}) is null then 'trip'
				end as "nextStep"
			from (
				select coalesce(sum(seats), 0)::int as seats, coalesce(sum(seats_sold), 0)::int as "seatsSold" from trips
				where ${isOurs} and ${departsIn({ from: today, to: today })} and ${isNotCancelled}
			) load, (
				select sum(seats) as seats, sum(revenue) as revenue from daily_sales where ${isOurs} and day = ${today}
			) sales`,
	);
	return only(rows);
};

const read = route(dashboardEndpoints.read, async ({ db, actor, now }) => {
	const today = await readToday(db, actor, dayOf(now));
	const offers = await offersAtVersion(db, actor, today.offersVersion, now);
	return {
		revenueToday: toRupees(today.revenue),
		seatsSoldToday: today.seatsSoldToday,
		avgOccupancyPct: occupancyPct(today),
		activeTrips: today.activeTrips,
		unreadReviews: today.unreadReviews,
		runningOffers: (await offersWithStatus(db, actor, offers, "active", now)).length,
		nextStep: today.nextStep,
	};
});

export const dashboardModule: Module = { routes: [read, readAttention] };
