import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { and, eq } from "drizzle-orm";

import { keyset } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { conflict, found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import {
	bookingView,
	type NamedBooking,
	readBooking,
	selectBookings,
} from "../../1-records/queries/bookings";
import { bookings } from "../../1-records/tables/bookings";
import { trips } from "../../1-records/tables/trips";
import { priceTicket, quoteView } from "../../2-pricing/quote";
import { cancelBooking } from "./cancel";
import { recordSale } from "./sell";

const newestFirst = keyset<NamedBooking>({
	by: [bookings.bookedAt, bookings.id],
	keyOf: ({ booking }) => [booking.bookedAt, booking.id],
	updatedAt: bookings.updatedAt,
	descending: true,
});

const list = route(bookingEndpoints.list, async ({ db, actor, query }) => {
	const rows = await selectBookings(db)
		.where(
			and(
				ownedBy(bookings, actor),
				query.tripId ? eq(bookings.tripId, query.tripId) : undefined,
				query.offerId ? eq(bookings.offerId, query.offerId) : undefined,
				query.channel ? eq(bookings.channel, query.channel) : undefined,
				query.status ? eq(bookings.status, query.status) : undefined,
				newestFirst.where(query),
			),
		)
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, bookingView);
});

const read = route(bookingEndpoints.read, ({ db, params }) => readBooking(db, params.id));

const quote = route(
	bookingEndpoints.quote,
	async ({ db, actor, params, query, now }) => {
		const trip = found(
			await db
				.select()
				.from(trips)
				.where(and(eq(trips.id, params.id), ownedBy(trips, actor))),
		);
		return quoteView(await priceTicket(db, trip, query, now));
	},
	{ ownTenancyCheck: true },
);

const sell = route(bookingEndpoints.sell, async ({ db, actor, params, body, now }) => {
	const seller = { channel: "counter", soldByMemberId: actor.memberId } as const;
	return bookingView(await recordSale(db, { tripId: params.id, sale: body, seller, now }));
});

const cancel = route(bookingEndpoints.cancel, async ({ db, params, now }) => {
	const booking = await readBooking(db, params.id);
	if (booking.channel !== "counter")
		throw conflict(
			"marketplace_booking",
			"A marketplace booking is cancelled by the marketplace, or with its trip.",
		);
	return cancelBooking(db, booking, now);
});

export const bookingsModule: Module = { routes: [list, read, quote, sell, cancel] };
