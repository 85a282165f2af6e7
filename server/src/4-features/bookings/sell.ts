import type { Instant } from "@bus-console/domain/calendar";
import type { Payment, Sale } from "@bus-console/domain/contract/bookings";
import { formatPaise, toPaise } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";

import { type Db, only } from "../../platform/database/database";
import type { Tenant } from "../../platform/database/tenancy";
import { conflict } from "../../platform/errors";
import type { NamedBooking } from "../../1-records/queries/bookings";
import { readMemberName } from "../../1-records/queries/members";
import { priceWith, quoteView } from "../../2-pricing/quote";
import { readSaleContext, type SaleContext } from "../../2-pricing/sale-context";
import type { NewBooking } from "../../3-trip-changes/bookings";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { recordPassenger, refuseTakenSeats } from "./passengers";

type Seller =
	| { channel: "counter"; soldByMemberId: string; payment?: Payment | null }
	| { channel: "marketplace"; externalRef: string; marketplace: string; marketplaceName: string };

export const refuseClosedSales = ({ trip, deletionRequestedAt }: SaleContext): void => {
	if (!isOpen(trip.state))
		throw conflict("sales_closed", `This trip is ${trip.state}, so its sales are closed.`);
	if (deletionRequestedAt)
		throw conflict("sales_closed", "Sales are stopped while the company's deletion is pending.");
};

const bookingFor = async (
	db: Db,
	context: SaleContext,
	sale: Sale,
	seller: Seller,
	now: Instant,
): Promise<NewBooking> => {
	const { trip } = context;
	refuseClosedSales(context);
	const left = seatsLeft(trip);
	if (sale.seats > left)
		throw conflict(
			"not_enough_seats",
			left === 0 ? "This trip is full." : `Only ${countOf(left, "seat")} left.`,
			{ seatsLeft: left },
		);

	await refuseTakenSeats(db, trip.id, sale);

	const ticket = await priceWith(db, context, sale, now);
	if (sale.expectedTotal !== undefined && toPaise(sale.expectedTotal) !== ticket.total) {
		throw conflict("price_changed", `The price is now ${formatPaise(ticket.total)}. Nothing was sold.`, {
			quote: quoteView(ticket),
		});
	}
	return {
		...seller,
		seats: sale.seats,
		seatNumbers: sale.seatNumbers ?? [],
		segment: sale.segment,
		fromStopId: ticket.from.id,
		fromStopName: ticket.from.name,
		toStopId: ticket.to.id,
		toStopName: ticket.to.name,
		farePaid: sale.farePaid === undefined ? ticket.total : toPaise(sale.farePaid),
		quotedTotal: ticket.total,
		offerId: ticket.offerId,
		discount: ticket.discount,
		nextBestDiscount: ticket.nextBestDiscount,
		steps: ticket.steps,
	};
};

/** `check` runs under the trip's lock. It may refuse, or answer with the booking that this sale repeats. */
export const recordSale = async (
	db: Db,
	{ operatorId }: Tenant,
	{ tripId, sale, seller, now }: { tripId: string; sale: Sale; seller: Seller; now: Instant },
	check?: (context: SaleContext) => Promise<NamedBooking | undefined>,
): Promise<NamedBooking> => {
	let context!: SaleContext;
	let repeated: NamedBooking | undefined;
	const externalRef = seller.channel === "marketplace" ? seller.externalRef : null;
	const { sold } = await changeTrip(
		db,
		{ id: tripId, operatorId },
		{ now, cause: "booking" },
		async (trip) => {
			// A statement of its own, since the one that waited for the lock sees other tables as they were before.
			context = await readSaleContext(db, trip, { tripId, externalRef }, now);
			repeated = await check?.(context);
			if (repeated) return undefined;
			return { sell: await bookingFor(db, context, sale, seller, now), offers: context.current };
		},
	);
	if (repeated) return repeated;
	const { origin, destination, nickname, trip } = context;
	const memberName = seller.channel === "counter" ? await readMemberName(db, seller.soldByMemberId) : null;
	const booking = only(sold);
	return {
		booking,
		...(await recordPassenger(db, booking, sale)),
		origin,
		destination,
		nickname,
		departAt: trip.departAt,
		memberName,
	};
};
