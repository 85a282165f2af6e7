import { addDays, dayOf, startOfDay, weekdayOf } from "@bus-console/domain/calendar";
import { paceEndpoints, type PlannerRow } from "@bus-console/domain/contract/pace";
import { curveOf } from "@bus-console/domain/pace/curve";
import { likenessOf } from "@bus-console/domain/pace/history";
import { curveAgainstUsual, paceOf } from "@bus-console/domain/pace/pace";
import { plannedTrip } from "@bus-console/domain/pace/planner";
import { groupBy } from "@bus-console/domain/pace/statistics";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, gte, ilike, lt, or, sql } from "drizzle-orm";

import { containing } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { eachSlice } from "../../platform/slices";
import { idsOf, isOnRoutes, isScheduledTrip } from "../../1-records/queries/trips";
import { routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { readOfferedTrips } from "../../2-pricing/offered-trips";
import { loadHistories, salesColumn } from "./finished-trips";

const ROUTES_PER_SLICE = 50;

const paceOfTrip = route(paceEndpoints.ofTrip, async ({ db, params, now }) => {
	const { routeId, departAt, travelDate, isFestival, state, seats, seatsSold } = trips;
	const row = found(
		await db
			.select({ routeId, departAt, travelDate, isFestival, state, seats, seatsSold, sales: salesColumn })
			.from(trips)
			.where(eq(trips.id, params.id)),
	);
	const trip = { ...row, weekday: weekdayOf(row.travelDate), curve: curveOf(row.departAt, row.sales) };
	const history = isOpen(trip.state) ? (await loadHistories(db, [trip.routeId], now)).get(trip.routeId)! : [];
	const likeness = likenessOf(trip, history);
	const ordinary = likeness.isByWeekday ? ("same_weekday" as const) : ("any_weekday" as const);
	return {
		...paceOf(trip, history, now),
		seats: trip.seats,
		seatsSold: trip.seatsSold,
		comparedWith: trip.isFestival ? ("festival_days" as const) : ordinary,
		curve: curveAgainstUsual(trip, likeness, now),
	};
});

const byCities = keyset<Omit<PlannerRow, "trips">>({
	by: [routes.origin, routes.destination, routes.id],
	keyOf: (row) => [row.origin, row.destination, row.id],
	updatedAt: routes.updatedAt,
});

const planner = route(paceEndpoints.planner, async ({ db, actor, query, now }) => {
	const from = query.from ?? dayOf(now);
	const isOnSale = and(
		isScheduledTrip,
		gte(trips.departAt, startOfDay(from)),
		lt(trips.departAt, startOfDay(addDays(from, query.days))),
	);
	const { id, origin, destination, nickname } = routes;
	const listed = await db
		.select({ id, origin, destination, nickname })
		.from(routes)
		.where(
			and(
				ownedBy(routes, actor),
				query.q
					? or(...[origin, destination, nickname].map((name) => ilike(name, containing(query.q!))))
					: undefined,
				// The offset keeps it a test of each route in turn, and not a join with every trip of the fleet.
				sql`exists (select from trips where trips.route_id = routes.id and ${isOnSale} offset 0)`,
				byCities.where(query),
			),
		)
		.orderBy(...byCities.order)
		.limit(query.limit + 1);
	const page = byCities.page(listed, query, (row) => row);

	const current = await loadCurrentOffers(db, actor, now);
	const items: PlannerRow[] = [];
	await eachSlice(page.items, ROUTES_PER_SLICE, async (slice) => {
		const [onSale, histories] = await Promise.all([
			readOfferedTrips(db, and(isOnRoutes(idsOf(slice)), isOnSale)),
			loadHistories(db, idsOf(slice), now),
		]);
		const byRoute = groupBy(onSale, ({ routeId }) => routeId);
		for (const row of slice) {
			const history = histories.get(row.id)!;
			items.push({
				...row,
				trips: (byRoute.get(row.id) ?? []).map((trip) => plannedTrip(trip, current, history, now)),
			});
		}
	});
	return { ...page, items };
});

export const paceModule: Module = { routes: [paceOfTrip, planner] };
