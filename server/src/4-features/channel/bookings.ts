import type { Instant } from "@bus-console/domain/calendar";
import type { Booking, TicketRequest } from "@bus-console/domain/contract/bookings";
import { channelEndpoints, type ChannelSale } from "@bus-console/domain/contract/channel";
import { allowsPickup } from "@bus-console/domain/routes/stops";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, inArray, type SQL } from "drizzle-orm";

import { databaseErrorOf, type Db } from "../../platform/database/database";
import { ApiError, conflict, found, invalid } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { bookingView, type NamedBooking, selectBookings } from "../../1-records/queries/bookings";
import { isOpenTo, type Marketplace } from "../../1-records/queries/marketplaces";
import { bookings } from "../../1-records/tables/bookings";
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

/** The marketplace's booking that already has the sale's `externalRef`, if it is the same sale. */
const findRepeated = async (
	db: Db,
	seller: Marketplace,
	{ trip, referenceHolders }: SaleContext,
	sale: ChannelSale,
): Promise<NamedBooking | undefined> => {
	if (referenceHolders.length === 0) return undefined;
	const [first] = await selectBookings(db).where(
		and(inArray(bookings.id, referenceHolders), isSoldBy(seller)),
	);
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
		const context = await readSaleContext(db, actor, { tripId: params.id }, now);
		refuseClosedSales(context);
		await refuseClosedPickup(db, context, query, now);
		return quoteView(await priceWith(db, context, query, now));
	},
	{ ownTenancyCheck: true },
);

const isReferenceTaken = (error: unknown): boolean =>
	databaseErrorOf(error).constraint === "bookings_operator_id_external_ref_marketplace_index";

const bookSeats = route(
	channelEndpoints.book,
	async ({ actor, body: sale, now, address, transact }) => {
		const { externalRef, tripId } = sale;
		const { marketplace, marketplaceName } = actor;
		const seller = { channel: "marketplace", externalRef, marketplace, marketplaceName } as const;
		const book = async (db: Db): Promise<Booking> =>
			bookingView(
				await recordSale(db, actor, { tripId, sale, seller, now }, async (context) => {
					const repeated = await findRepeated(db, actor, context, sale);
					if (!repeated) await refuseClosedPickup(db, context, sale, now);
					return repeated;
				}),
				address,
			);
		try {
			return await transact(book);
		} catch (error) {
			if (error instanceof ApiError && error.statusCode === 404)
				throw invalid({ tripId: "This is not one of this operator's trips" });
			// One reference raced for two trips. The second try finds the winner, and says so.
			if (isReferenceTaken(error)) return transact(book);
			throw error;
		}
	},
	{ ownTransaction: true },
);

const cancel = route(channelEndpoints.cancel, async ({ db, actor, params, now, address }) => {
	const isBooking = and(eq(bookings.id, params.id), isSoldBy(actor));
	const booking = found(await db.select().from(bookings).where(isBooking));
	return bookingView(await cancelBooking(db, booking, now), address);
});

export const bookingRoutes: Route[] = [list, quote, bookSeats, cancel];
