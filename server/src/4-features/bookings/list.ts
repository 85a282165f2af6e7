import { bookingEndpoints, type BookingFilter } from "@bus-console/domain/contract/bookings";
import { marketplaceOf } from "@bus-console/domain/contract/keys";
import { keysWanted } from "@bus-console/domain/passengers/search";
import { ticketNoOf } from "@bus-console/domain/passengers/ticket";
import type { PgColumn } from "drizzle-orm/pg-core";
import { and, arrayContains, eq, exists, inArray, or, type SQL, sql } from "drizzle-orm";

import { type Db, only, rowsOf, uuidArray } from "../../platform/database/database";
import { type Keyset, keyset } from "../../platform/database/keyset";
import { uncounted } from "../../platform/database/prepared";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { bookingView, type NamedBooking, selectBookings } from "../../1-records/queries/bookings";
import { memberName } from "../../1-records/queries/members";
import { departsIn } from "../../1-records/queries/trip-sums";
import { bookings } from "../../1-records/tables/bookings";
import { channelKeys } from "../../1-records/tables/keys";
import { members } from "../../1-records/tables/members";
import { isBookingsPassenger, passengers } from "../../1-records/tables/passengers";
import { trips } from "../../1-records/tables/trips";

const newestBy = (by: PgColumn[]): Keyset<NamedBooking> =>
	keyset({
		by,
		keyOf: ({ booking }) => [booking.bookedAt, booking.id],
		updatedAt: bookings.updatedAt,
		descending: true,
	});

const newestFirst = newestBy([bookings.bookedAt, bookings.id]);
/** The same order, by columns that let a common name be read from the passengers' own index. */
const newestPassengerFirst = newestBy([passengers.bookedAt, passengers.bookingId]);

/** The trips are found first. Joined, the planner would walk back through every later booking to reach them. */
const isOnTrips = (tenant: Tenant, { routeId, date }: BookingFilter): SQL => {
	const which = and(
		ownedBy(trips, tenant),
		routeId ? eq(trips.routeId, routeId) : undefined,
		date ? departsIn({ from: date, to: date }) : undefined,
	);
	return sql`${bookings.tripId} = any(array(select id from ${trips} where ${which}))`;
};

const filterOf = (tenant: Tenant, query: BookingFilter): SQL | undefined =>
	and(
		ownedBy(bookings, tenant),
		query.tripId ? eq(bookings.tripId, query.tripId) : undefined,
		query.offerId ? eq(bookings.offerId, query.offerId) : undefined,
		query.channel && eq(bookings.channel, query.channel),
		query.status && eq(bookings.status, query.status),
		query.routeId || query.date ? isOnTrips(tenant, query) : undefined,
		query.soldByMemberId ? eq(bookings.soldByMemberId, query.soldByMemberId) : undefined,
		query.marketplace ? eq(bookings.marketplace, marketplaceOf(query.marketplace)) : undefined,
	);

type Match = [SQL | undefined, Keyset<NamedBooking>];

/** With more passengers than this, a page of them is soon met by reading from the newest. */
const FEW_PASSENGERS = 2000;

/** The planner cannot tell a rare name from a common one, and would read every passenger for it. So they are counted. */
const passengersWith = async (db: Db, tenant: Tenant, keys: string[]): Promise<Match> => {
	const hasKeys = and(ownedBy(passengers, tenant), arrayContains(passengers.searchKeys, keys));
	const { ids } = only(
		await rowsOf<{ ids: string[] }>(
			db,
			sql`with found as materialized (select booking_id from ${passengers} where ${hasKeys})
				select to_json(array(select booking_id from found limit ${FEW_PASSENGERS + 1})) as ids`,
		),
	);
	return ids.length > FEW_PASSENGERS
		? [hasKeys, newestPassengerFirst]
		: [sql`${bookings.id} = any(${uncounted(uuidArray(ids))})`, newestFirst];
};

/** Each way to match has an index of its own, so each is a query of its own. */
const matchesOf = async (db: Db, tenant: Tenant, typed: string | undefined): Promise<Match[]> => {
	if (!typed) return [[undefined, newestFirst]];
	const [ticketNo, keys] = [ticketNoOf(typed), keysWanted(typed)];
	const references = [typed, typed.toUpperCase(), typed.toLowerCase()];
	const byNumber = or(
		ticketNo ? eq(bookings.ticketNo, ticketNo) : undefined,
		inArray(bookings.externalRef, references),
	);
	return [[byNumber, newestFirst], ...(keys.length > 0 ? [await passengersWith(db, tenant, keys)] : [])];
};

export const listBookings = route(bookingEndpoints.list, async ({ db, actor, query, address }) => {
	const rows = new Map<string, NamedBooking>();
	for (const [matches, newest] of await matchesOf(db, actor, query.q)) {
		// The page is chosen before its joins, since a trip's or a day's bookings must all be sorted.
		const page = db
			.select({ id: bookings.id })
			.from(bookings)
			.leftJoin(passengers, isBookingsPassenger)
			.where(and(filterOf(actor, query), matches, newest.where(query)))
			.orderBy(...newest.order)
			.limit(query.limit + 1);
		for (const row of await selectBookings(db).where(inArray(bookings.id, page)))
			rows.set(row.booking.id, row);
	}
	const merged = [...rows.values()].sort(
		({ booking: a }, { booking: b }) => b.bookedAt - a.bookedAt || (a.id < b.id ? 1 : -1),
	);
	return newestFirst.page(merged, query, (row) => bookingView(row, address));
});

export const listSellers = route(bookingEndpoints.sellers, async ({ db, actor }) => {
	const hasSold = db.select().from(bookings).where(eq(bookings.soldByMemberId, members.id));
	const people = await db
		.select({ name: sql<string>`${memberName}`, memberId: members.id })
		.from(members)
		.where(and(ownedBy(members, actor), exists(hasSold)))
		.orderBy(memberName);
	const keys = await db
		.select({ name: channelKeys.name })
		.from(channelKeys)
		.where(ownedBy(channelKeys, actor))
		.orderBy(channelKeys.id);
	const marketplaces = new Map(keys.map(({ name }) => [marketplaceOf(name), { name, memberId: null }]));
	return { items: [...people, ...marketplaces.values()] };
});
