import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { rideEndpoints } from "@bus-console/domain/contract/rides";
import { formatPaise } from "@bus-console/domain/money";

import { conflict, forbidden } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { bookingView, readBooking } from "../../1-records/queries/bookings";
import { priceWith, quoteView } from "../../2-pricing/quote";
import { readSaleContext } from "../../2-pricing/sale-context";
import { boardingRoutes } from "./boarding";
import { cancelBooking } from "./cancel";
import { correctSale } from "./correct";
import { erasePassengers } from "./erase-passengers";
import { findRides } from "./find-rides";
import { listBookings, listSellers } from "./list";
import { recordSale } from "./sell";

const read = route(bookingEndpoints.read, async ({ db, params, address }) =>
	bookingView(await readBooking(db, params.id), address),
);

const quote = route(
	bookingEndpoints.quote,
	async ({ db, actor, params, query, now }) =>
		quoteView(await priceWith(db, await readSaleContext(db, actor, { tripId: params.id }, now), query, now)),
	{ ownTenancyCheck: true },
);

const searchRides = route(rideEndpoints.search, async ({ db, actor, query, now }) => ({
	items: await findRides(db, actor, query, now),
}));

const sell = route(bookingEndpoints.sell, async ({ db, actor, params, body, now, address }) => {
	const seller = { channel: "counter", soldByMemberId: actor.memberId, payment: body.payment } as const;
	const sold = await recordSale(db, actor, { tripId: params.id, sale: body, seller, now });
	// The refusal rolls the sale back.
	if (actor.role !== "admin" && sold.booking.farePaid !== sold.booking.quotedTotal)
		throw forbidden(
			`Not allowed: only an admin can sell at another price than ${formatPaise(sold.booking.quotedTotal)}.`,
		);
	return bookingView(sold, address);
});

const cancel = route(bookingEndpoints.cancel, async ({ db, params, now, address }) => {
	const { booking } = await readBooking(db, params.id);
	if (booking.channel !== "counter")
		throw conflict(
			"marketplace_booking",
			"A marketplace booking is cancelled by the marketplace, or with its trip.",
		);
	return bookingView(await cancelBooking(db, booking, now), address);
});

export const bookingsModule: Module = {
	routes: [listBookings, listSellers, read, searchRides, quote, sell, correctSale, cancel, ...boardingRoutes],
	jobs: [erasePassengers],
};
