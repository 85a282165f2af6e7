import { DAY, dayOf, startOfDay } from "@bus-console/domain/calendar";
import { type Dashboard, dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { toRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { and, eq, gte, lt, ne, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { ownedBy } from "../../platform/access/tenancy";
import { type Db, only } from "../../platform/database/database";
import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { dailySales } from "../bookings/tables";
import { buses } from "../buses/tables";
import { routes } from "../routes/tables";
import { trips } from "../trips/tables";

const nextStepOf = async (db: Db, actor: MemberActor): Promise<Dashboard["nextStep"]> => {
	for (const [step, table] of [
		["bus", buses],
		["route", routes],
		["trip", trips],
	] as const) {
		if ((await db.select({ id: table.id }).from(table).where(ownedBy(table, actor)).limit(1)).length === 0)
			return step;
	}
	return null;
};

const read = route(dashboardEndpoints.read, async ({ db, actor, now }) => {
	const today = dayOf(now);
	const [sales] = await db
		.select()
		.from(dailySales)
		.where(and(ownedBy(dailySales, actor), eq(dailySales.day, today)));
	const load = await db
		.select({
			seats: sql<number>`coalesce(sum(${trips.seats}), 0)::int`,
			seatsSold: sql<number>`coalesce(sum(${trips.seatsSold}), 0)::int`,
		})
		.from(trips)
		.where(
			and(
				ownedBy(trips, actor),
				gte(trips.departAt, startOfDay(today)),
				lt(trips.departAt, startOfDay(today) + DAY),
				ne(trips.state, "cancelled"),
			),
		);
	return {
		revenueToday: toRupees(sales?.revenue ?? 0),
		seatsSoldToday: sales?.seats ?? 0,
		avgOccupancyPct: occupancyPct(only(load)),
		activeTrips: await db.$count(trips, and(ownedBy(trips, actor), eq(trips.state, "in_progress"))),
		unreadReviews: 0,
		runningOffers: 0,
		nextStep: await nextStepOf(db, actor),
	};
});

export const dashboardModule: Module = { routes: [read] };
