import { type Instant, startOfDay } from "@bus-console/domain/calendar";
import type { Page, PageQuery } from "@bus-console/domain/contract/paging";
import type { OfferedTrip } from "@bus-console/domain/offers/switches";
import { departuresInWindow, expiresAt, type Terms } from "@bus-console/domain/offers/terms";
import { and, eq, gte, inArray, lt, lte, sql, type SQL } from "drizzle-orm";

import { type Db, only, rowsOf } from "../platform/database/database";
import { ownedBy, type Tenant } from "../platform/database/tenancy";
import { inSlices } from "../platform/slices";
import { byDeparture, isOnRoutes } from "../1-records/queries/trips";
import { isOpenTrip, isRunningTrip, trips } from "../1-records/tables/trips";

export type TripWithOffers = OfferedTrip & { id: string };

/** In order of departure. They come as one JSON value, which is several times cheaper than a row each. */
const readFrom = async (db: Db, source: SQL, limit?: number): Promise<TripWithOffers[]> => {
	const rows = await rowsOf<{ offered: TripWithOffers[] | null }>(
		db,
		sql`select json_agg(offered) as offered from (
			select id, route_id as "routeId", round(date_part('epoch', depart_at) * 1000) as "departAt", travel_date as "travelDate",
				state, seats, seats_sold as "seatsSold", base_fare as "baseFare", fare_set_by_hand as "fareSetByHand",
				demand_steps as "demandSteps", is_festival as "isFestival", switches, paused_offer_ids as "pausedOfferIds"
			from ${source} order by depart_at, id limit ${limit ?? null}) offered`,
	);
	return only(rows).offered ?? [];
};

export const readOfferedTrips = (db: Db, which: SQL | undefined, limit?: number): Promise<TripWithOffers[]> =>
	readFrom(db, sql`trips where ${which}`, limit);

/**
 * The open trips among `which`, which must not name a state. The index has each state in order of departure, and
 * asking for both at once would sort all the trips that are left for every page.
 */
export const readOfferedPage = async (
	db: Db,
	which: SQL | undefined,
	query: PageQuery,
): Promise<Page<TripWithOffers>> => {
	const limit = query.limit + 1;
	const firstOf = (isInState: SQL): SQL =>
		sql`(select * from trips where ${and(isInState, which, byDeparture.where(query))} order by depart_at, id limit ${limit})`;
	const source = sql`(${firstOf(isRunningTrip)} union all ${firstOf(sql`trips.state = 'scheduled'`)}) trips`;
	return byDeparture.page(await readFrom(db, source, limit), query, (trip) => trip);
};

/** The open trips among `which` that pass `isWanted`, read `perRead` at a time. */
export const findOfferedTrips = async (
	db: Db,
	which: SQL | undefined,
	isWanted: (trip: TripWithOffers) => boolean,
	perRead: number,
): Promise<TripWithOffers[]> => {
	const wanted: TripWithOffers[] = [];
	let cursor: string | undefined;
	await inSlices(async () => {
		const page = await readOfferedPage(db, which, { cursor, limit: perRead });
		wanted.push(...page.items.filter(isWanted));
		cursor = page.nextCursor ?? undefined;
		return cursor !== undefined;
	});
	return wanted;
};

export const isOpenFrom = (tenant: Tenant, from: Instant): SQL | undefined =>
	and(ownedBy(trips, tenant), isOpenTrip, gte(trips.departAt, from));

/** `covers`, as SQL. */
export const isCovered = (terms: Terms): SQL | undefined =>
	and(
		gte(trips.departAt, startOfDay(terms.validFrom)),
		lt(trips.departAt, expiresAt(terms)),
		terms.routeIds.length > 0 ? isOnRoutes(terms.routeIds) : undefined,
		terms.weekdays.length > 0
			? inArray(sql`date_part('dow', ${trips.travelDate})::int`, terms.weekdays)
			: undefined,
		terms.blackoutDates.length > 0
			? sql`${trips.travelDate} <> all(${sql.param(terms.blackoutDates)}::date[])`
			: undefined,
		terms.skipFestivalDays ? eq(trips.isFestival, false) : undefined,
	);

export const hasWindowOpened = (terms: Terms, now: Instant): SQL | undefined => {
	const { last } = departuresInWindow(terms, now);
	return Number.isFinite(last) ? lte(trips.departAt, last) : undefined;
};
