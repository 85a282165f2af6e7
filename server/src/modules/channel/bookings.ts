import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { allowsPickup } from "@bus-console/domain/routes/stops";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq } from "drizzle-orm";

import { ownedBy } from "../../platform/access/tenancy";
import { lockNamed } from "../../platform/database/database";
import { conflict, found, invalid } from "../../platform/http/errors";
import { type Route, route } from "../../platform/http/route";
import { cancelBooking } from "../bookings/cancel";
import { bookingView, selectBookings } from "../bookings/queries";
import { priceTicket, quoteView } from "../bookings/quote";
import { recordSale } from "../bookings/sell";
import { bookings } from "../bookings/tables";
import { readPlan } from "../routes/queries";
import { isPickupClosed } from "../tracking/pickups";
import { lockTrips, readTrip } from "../trips/queries";
import { trips } from "../trips/tables";
import { readFeed } from "./feed";
import { isSameSale } from "./repeated-sale";

const isFromMarketplace = eq(bookings.channel, "marketplace");

const list = route(channelEndpoints.bookings, ({ db, actor, query }) =>
	readFeed(
		{ db, actor, query },
		{
			table: bookings,
			always: and(
				isFromMarketplace,
				query.tripId ? eq(bookings.tripId, query.tripId) : undefined,
				query.externalRef ? eq(bookings.externalRef, query.externalRef) : undefined,
			),
			atFirst: query.status && eq(bookings.status, query.status),
			load: async (which) => (await selectBookings(db).where(which)).map(bookingView),
		},
	),
);

const quote = route(channelEndpoints.quote, async ({ db, params, query, now }) =>
	quoteView(await priceTicket(db, await readTrip(db, params.id), query, now)),
);

const book = route(channelEndpoints.book, async ({ db, actor, body, now }) => {
	const { externalRef, tripId } = body;
	const [trip] = await lockTrips(db, and(ownedBy(trips, actor), eq(trips.id, tripId)));
	if (!trip) throw invalid({ tripId: "This is not one of this operator's trips" });

	// The trip's lock is not enough, since one reference may be racing for two trips.
	await lockNamed(db, `booking:${actor.operatorId}:${externalRef}`);
	const [first] = await selectBookings(db).where(
		and(ownedBy(bookings, actor), eq(bookings.externalRef, externalRef)),
	);
	if (first && (await isSameSale(db, first.booking, body, trip.routeId))) return bookingView(first);
	if (first) {
		throw conflict("external_ref_reused", "This externalRef already belongs to a different booking.", {
			bookingId: first.booking.id,
		});
	}

	const { stops } = await readPlan(db, trip.planId);
	// The sale itself refuses a closed trip and a stop that is no pickup, in its own words.
	const pickup = body.fromStopId ? stops.find((stop) => stop.id === body.fromStopId) : stops[0];
	if (isOpen(trip.state) && pickup && allowsPickup(pickup) && (await isPickupClosed(db, trip, pickup, now)))
		throw conflict("sales_closed", `Sales from ${pickup.name} have closed: the bus has left, or was due to.`);
	return bookingView(await recordSale(db, trip, body, { channel: "marketplace", externalRef }, now));
});

const cancel = route(channelEndpoints.cancel, async ({ db, params, now }) => {
	const isBooking = and(eq(bookings.id, params.id), isFromMarketplace);
	return cancelBooking(db, found(await db.select().from(bookings).where(isBooking)), now);
});

export const bookingRoutes: Route[] = [list, quote, book, cancel];
