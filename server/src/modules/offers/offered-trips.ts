import { type Instant, startOfDay, toIso } from "@bus-console/domain/calendar";
import type { OfferTrip } from "@bus-console/domain/contract/offers";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { standingOf } from "@bus-console/domain/offers/standing";
import type { OfferedTrip, OfferMemory } from "@bus-console/domain/offers/switches";
import { expiresAt, type NamedTerms, type Terms } from "@bus-console/domain/offers/terms";
import { and, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { type Db, uuidArray } from "../../platform/database/database";
import { routes } from "../routes/tables";
import { isOpenTrip, trips } from "../trips/tables";
import type { OfferBook } from "./book";
import { tripOffers } from "./tables";

export type TripWithOffers = OfferedTrip & { id: string };

/** For a select that left-joins `tripOffers`. */
export const memoryColumns = {
	switches: sql<OfferMemory["switches"]>`coalesce(${tripOffers.switches}, '{}')`,
	pausedOfferIds: sql<OfferMemory["pausedOfferIds"]>`coalesce(${tripOffers.pausedOfferIds}, '[]')`,
};

/** In order of departure. */
export const readOfferedTrips = (db: Db, which: SQL | undefined) =>
	db
		.select({
			id: trips.id,
			routeId: trips.routeId,
			departAt: trips.departAt,
			travelDate: trips.travelDate,
			state: trips.state,
			seats: trips.seats,
			seatsSold: trips.seatsSold,
			baseFare: trips.baseFare,
			...memoryColumns,
		})
		.from(trips)
		.leftJoin(tripOffers, eq(tripOffers.tripId, trips.id))
		.where(which)
		.orderBy(trips.departAt, trips.id);

export const isOpenFrom = (tenant: Tenant, from: Instant): SQL | undefined =>
	and(ownedBy(trips, tenant), isOpenTrip, gte(trips.departAt, from));

/** Narrows what is read. `covers` has the last word. */
export const isInSeasonOf = (terms: Terms): SQL | undefined =>
	and(gte(trips.departAt, startOfDay(terms.validFrom)), lt(trips.departAt, expiresAt(terms)));

export type RouteNames = Map<string, { origin: string; destination: string }>;

export const readRouteNames = async (db: Db, routeIds: string[]): Promise<RouteNames> => {
	if (routeIds.length === 0) return new Map();
	const rows = await db
		.select({ id: routes.id, origin: routes.origin, destination: routes.destination })
		.from(routes)
		.where(sql`${routes.id} = any(${uuidArray([...new Set(routeIds)])})`);
	return new Map(rows.map(({ id, ...names }) => [id, names]));
};

/** How an offer stands on each of these trips. */
export const offerTripViews = async (
	db: Db,
	offer: NamedTerms,
	book: OfferBook,
	shown: TripWithOffers[],
	now: Instant,
): Promise<OfferTrip[]> => {
	const names = await readRouteNames(
		db,
		shown.map((trip) => trip.routeId),
	);
	return shown.map((trip) => ({
		id: trip.id,
		tripId: trip.id,
		...names.get(trip.routeId)!,
		departAt: toIso(trip.departAt),
		seats: trip.seats,
		seatsSold: trip.seatsSold,
		occupancyPct: occupancyPct(trip),
		...standingOf(offer, book, trip, now),
	}));
};
