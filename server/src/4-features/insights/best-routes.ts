import type { Day } from "@bus-console/domain/calendar";
import type { BestRoute, ComputedPageQuery, Ranking } from "@bus-console/domain/contract/insights";
import type { Page } from "@bus-console/domain/contract/paging";
import { BEST_ROUTE_DAYS, MIN_BEST_ROUTE_TRIPS, pricingHint } from "@bus-console/domain/insights/best-routes";
import { lastDays } from "@bus-console/domain/insights/periods";
import { and, eq, inArray, sql } from "drizzle-orm";
import { z } from "zod";

import type { Db } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { eachSlice } from "../../platform/slices";
import {
	figuresView,
	isCompleted,
	sumTrips,
	TAKINGS,
	type TripSums,
	type TripTakings,
} from "../../1-records/queries/trip-sums";
import { routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";

const ROUTES_PER_SLICE = 25;

type Order = (a: BestRoute, b: BestRoute) => number;

const fullerFirst: Order = (a, b) => b.seatsSold * a.seats - a.seatsSold * b.seats;
const richerFirst: Order = (a, b) => (b.revenuePerSeat ?? 0) - (a.revenuePerSeat ?? 0);

const ORDERS: Record<Ranking, Order> = {
	occupancy: (a, b) => fullerFirst(a, b) || richerFirst(a, b),
	revenue_per_seat: (a, b) => richerFirst(a, b) || fullerFirst(a, b),
};

export const listBestRoutes = async (
	db: Db,
	tenant: Tenant,
	{ by, cursor, limit }: ComputedPageQuery & { by: Ranking },
	today: Day,
): Promise<Page<BestRoute>> => {
	const start = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
	const inUse = await db
		.select({ routeId: routes.id, origin: routes.origin, destination: routes.destination })
		.from(routes)
		.where(and(ownedBy(routes, tenant), eq(routes.archived, false)));
	const names = new Map(inUse.map((route) => [route.routeId, route]));
	// A few routes at a time. Slices by date alone would each return nearly every pair of a large fleet.
	const pairs: TripSums<keyof TripTakings>[] = [];
	await eachSlice([...names.keys()], ROUTES_PER_SLICE, async (routeIds) => {
		const sums = await sumTrips(db, {
			scope: inArray(trips.routeId, routeIds),
			dates: { from: lastDays(BEST_ROUTE_DAYS, today).from },
			counted: isCompleted,
			by: [trips.routeId, sql`date_part('dow', ${trips.travelDate})`],
			measures: TAKINGS,
		});
		pairs.push(...sums);
	});

	const ranked = pairs
		.flatMap(({ keys, ...takings }): BestRoute[] => {
			const [route, weekday] = [names.get(keys[0] ?? ""), Number(keys[1])];
			if (!route || takings.trips < MIN_BEST_ROUTE_TRIPS) return [];
			return [
				{
					id: keys.join(":"),
					...route,
					weekday,
					...figuresView(takings),
					hint: pricingHint(takings, weekday),
				},
			];
		})
		.sort((a, b) => ORDERS[by](a, b) || a.id.localeCompare(b.id));
	const end = start + limit;
	return { items: ranked.slice(start, end), nextCursor: end < ranked.length ? encodeCursor(end) : null };
};
