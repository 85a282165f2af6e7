import type { Instant } from "@bus-console/domain/calendar";
import type { TicketRequest } from "@bus-console/domain/contract/bookings";
import { channelEndpoints, type ChannelSale } from "@bus-console/domain/contract/channel";
import { allowsPickup } from "@bus-console/domain/routes/stops";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import { isReachable } from "../../platform/access/reach";
import { type Db, lockNamed } from "../../platform/database/database";
import { prepared } from "../../platform/database/prepared";
import { conflict, found, invalid } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { bookingView, type NamedBooking, selectBookings } from "../../1-records/queries/bookings";
import { isOpenTo, type Marketplace } from "../../1-records/queries/marketplaces";
import { idsOf } from "../../1-records/queries/trips";
import { bookings } from "../../1-records/tables/bookings";
import type { TripRow } from "../../1-records/tables/trips";
import { priceWith, quoteView } from "../../2-pricing/quote";
import { readSaleContext, type SaleContext } from "../../2-pricing/sale-context";
import { cancelBooking } from "../bookings/cancel";
import { recordSale, refuseClosedSales } from "../bookings/sell";
import { closedPickupCheck } from "../tracking/pickups";
import { readFeed } from "./feed";
import { isSameSale } from "./repeated-sale";

const isSoldBy = (seller: Marketplace): SQL | undefined =>
	and(eq(bookings.channel, "marketplace"), isOpenTo(bookings, seller));

const list = route(channelEndpoints.bookings, ({ db, actor, query, address }) =>
	readFeed(
		{ db, actor, query },
		{
			table: bookings,
			isPerMarketplace: true,
			always: and(
				isSoldBy(actor),
				query.tripId ? eq(bookings.tripId, query.tripId) : undefined,
				query.externalRef ? eq(bookings.externalRef, query.externalRef) : undefined,
			),
			atFirst: query.status && eq(bookings.status, query.status),
			load: async (which) => (await selectBookings(db).where(which)).map((row) => bookingView(row, address)),
		},
	),
);

const referenceStatement = prepared((db) =>
	db
		.select({ id: bookings.id })
		.from(bookings)
		.where(
			and(
				eq(bookings.operatorId, sql.placeholder("operatorId")),
				eq(bookings.externalRef, sql.placeholder("externalRef")),
			),
		),
);

/** The marketplace's booking that already has the sale's `externalRef`, if it is the same sale. */
const findRepeated = async (
	db: Db,
	seller: Marketplace,
	trip: TripRow,
	sale: ChannelSale,
): Promise<NamedBooking | undefined> => {
	// The trip's lock is not enough, since one reference may be racing for two trips.
	await lockNamed(db, `booking:${trip.operatorId}:${sale.externalRef}`);
	const taken = await referenceStatement(db).execute({
		operatorId: trip.operatorId,
		externalRef: sale.externalRef,
	});
	if (taken.length === 0) return undefined;
	const [first] = await selectBookings(db).where(and(inArray(bookings.id, idsOf(taken)), isSoldBy(seller)));
	if (!first || (await isSameSale(db, first.booking, sale, trip.routeId))) return first;
	throw conflict("external_ref_reused", "This externalRef already belongs to a different booking.", {
		bookingId: first.booking.id,
	});
};

const refuseClosedPickup = async (
	db: Db,
	{ trip, stops, hasTrack }: SaleContext,
	{ fromStopId }: TicketRequest,
	now: Instant,
): Promise<void> => {
	// The sale itself refuses a closed trip and a stop that is no pickup, in its own words.
	const pickup = fromStopId ? stops.find((stop) => stop.id === fromStopId) : stops[0];
	const isClosed = await closedPickupCheck(db, hasTrack ? [trip.id] : [], now);
	if (isOpen(trip.state) && pickup && allowsPickup(pickup) && isClosed(trip, pickup))
		throw conflict("sales_closed", `Sales from ${pickup.name} have closed: the bus has left, or was due to.`);
};

const quote = route(
	channelEndpoints.quote,
	async ({ db, actor, params, query, now }) => {
		const context = await readSaleContext(db, actor, params.id, now);
		refuseClosedSales(context);
		await refuseClosedPickup(db, context, query, now);
		return quoteView(await priceWith(db, context, query, now));
	},
	{ ownTenancyCheck: true },
);

const bookSeats = route(channelEndpoints.book, async ({ db, actor, body: sale, now, address }) => {
	const { externalRef, tripId } = sale;
	if (!(await isReachable(db, { table: "trips", id: tripId }, actor)))
		throw invalid({ tripId: "This is not one of this operator's trips" });
	const seller = {
		channel: "marketplace",
		externalRef,
		marketplace: actor.marketplace,
		marketplaceName: actor.marketplaceName,
	} as const;
	return bookingView(
		await recordSale(db, { tripId, sale, seller, now }, async (context) => {
			const repeated = await findRepeated(db, actor, context.trip, sale);
			if (!repeated) await refuseClosedPickup(db, context, sale, now);
			return repeated;
		}),
		address,
	);
});

const cancel = route(channelEndpoints.cancel, async ({ db, actor, params, now, address }) => {
	const isBooking = and(eq(bookings.id, params.id), isSoldBy(actor));
	const booking = found(await db.select().from(bookings).where(isBooking));
	return bookingView(await cancelBooking(db, booking, now), address);
});

export const bookingRoutes: Route[] = [list, quote, bookSeats, cancel];
