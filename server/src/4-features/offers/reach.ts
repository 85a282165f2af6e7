import type { Instant } from "@bus-console/domain/calendar";
import type { Paise } from "@bus-console/domain/money";
import { MOST_COMPARED, type Reach } from "@bus-console/domain/offers/preview";
import { departuresInWindow, type Terms } from "@bus-console/domain/offers/terms";
import { sumOf } from "@bus-console/domain/pace/statistics";
import { and, eq, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { isCovered, isOpenFrom, readOfferedTrips, type TripWithOffers } from "../../2-pricing/offered-trips";

const readLowestRouteFare = async (
	db: Db,
	tenant: Tenant,
	{ routeIds }: Terms,
): Promise<Paise | undefined> => {
	const isChosen = routeIds.length > 0 ? sql`${routes.id} = any(${uuidArray(routeIds)})` : undefined;
	const [lowest] = await db
		.select({ fare: routes.fare })
		.from(routes)
		.where(and(ownedBy(routes, tenant), eq(routes.archived, false), isChosen))
		.orderBy(routes.fare)
		.limit(1);
	return lowest?.fare;
};

/** Only the nearest trips are read. The rest are counted in the database. */
export const readReach = async (
	db: Db,
	tenant: Tenant,
	terms: Terms,
	now: Instant,
): Promise<Reach<TripWithOffers>> => {
	const which = and(
		isOpenFrom(tenant, Math.max(now, departuresInWindow(terms, now).first)),
		isCovered(terms),
	);
	const [nearest, sizes] = await Promise.all([
		readOfferedTrips(db, which, MOST_COMPARED),
		db
			.select({
				seats: trips.seats,
				count: sql<number>`count(*)::int`,
				lowestFare: sql<Paise>`min(base_fare)::float8`,
			})
			.from(trips)
			.where(which)
			.groupBy(trips.seats),
	]);
	return {
		nearest,
		tripCount: sumOf(sizes, ({ count }) => count),
		usualSeats: sizes.sort((a, b) => b.count - a.count || a.seats - b.seats)[0]?.seats ?? null,
		lowestFare:
			sizes.length > 0
				? Math.min(...sizes.map(({ lowestFare }) => lowestFare))
				: await readLowestRouteFare(db, tenant, terms),
	};
};
