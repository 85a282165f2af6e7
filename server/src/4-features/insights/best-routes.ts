import { type Day, WEEKDAY_NAMES } from "@bus-console/domain/calendar";
import type { BestRoute, ComputedPageQuery, Ranking } from "@bus-console/domain/contract/insights";
import type { Page } from "@bus-console/domain/contract/paging";
import { BEST_ROUTE_DAYS, MIN_BEST_ROUTE_TRIPS, pricingHint } from "@bus-console/domain/insights/best-routes";
import { lastDays } from "@bus-console/domain/insights/periods";
import { and, eq, inArray, sql } from "drizzle-orm";
import { z } from "zod";

import { type Db, readIds } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { eachSlice } from "../../platform/slices";
import { readRouteVersions, type RouteVersion } from "../../1-records/queries/route-versions";
import {
	addTakings,
	figuresView,
	isCompleted,
	sumTrips,
	TAKINGS,
	type TripSums,
	type TripTakings,
} from "../../1-records/queries/trip-sums";
import { routePlans, routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";

const ROUTES_PER_SLICE = 25;

type Order = (a: BestRoute, b: BestRoute) => number;

const fullerFirst: Order = (a, b) => b.seatsSold * a.seats - a.seatsSold * b.seats;
const richerFirst: Order = (a, b) => (b.revenuePerSeat ?? 0) - (a.revenuePerSeat ?? 0);

const ORDERS: Record<Ranking, Order> = {
	occupancy: (a, b) => fullerFirst(a, b) || richerFirst(a, b),
	revenue_per_seat: (a, b) => richerFirst(a, b) || fullerFirst(a, b),
};

const weekdaysOf = (
	{ key, planIds, routeId, origin, destination, nickname }: RouteVersion,
	byPlanAndWeekday: TripSums<keyof TripTakings>[],
): BestRoute[] => {
	const own = byPlanAndWeekday.filter(({ keys: [planId = ""] }) => planIds.includes(planId));
	return WEEKDAY_NAMES.flatMap((_, weekday) => {
		const takings = addTakings(own.filter(({ keys }) => Number(keys[1]) === weekday));
		if (takings.trips < MIN_BEST_ROUTE_TRIPS) return [];
		const hint = pricingHint(takings, weekday);
		return {
			id: `${key}:${weekday}`,
			routeId,
			origin,
			destination,
			nickname,
			weekday,
			...figuresView(takings),
			hint,
		};
	});
};

export const listBestRoutes = async (
	db: Db,
	tenant: Tenant,
	{ by, cursor, limit }: ComputedPageQuery & { by: Ranking },
	today: Day,
): Promise<Page<BestRoute>> => {
	const start = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
	const inUse = await readIds(db, routes.id, and(ownedBy(routes, tenant), eq(routes.archived, false)));
	const ranked: BestRoute[] = [];
	// A few routes at a time. Slices by date alone would each return nearly every pair of a large fleet.
	await eachSlice(inUse, ROUTES_PER_SLICE, async (routeIds) => {
		const sums = await sumTrips(db, {
			scope: inArray(trips.routeId, routeIds),
			dates: { from: lastDays(BEST_ROUTE_DAYS, today).from },
			counted: isCompleted,
			by: [trips.planId, sql`date_part('dow', ${trips.travelDate})`],
			measures: TAKINGS,
		});
		const versions = await readRouteVersions(db, inArray(routePlans.routeId, routeIds), {
			byNickname: false,
		});
		ranked.push(...versions.flatMap((version) => weekdaysOf(version, sums)));
	});
	ranked.sort((a, b) => ORDERS[by](a, b) || a.id.localeCompare(b.id));
	const end = start + limit;
	return { items: ranked.slice(start, end), nextCursor: end < ranked.length ? encodeCursor(end) : null };
};
