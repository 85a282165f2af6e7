import type { Instant } from "@bus-console/domain/calendar";
import type { Sale } from "@bus-console/domain/contract/bookings";
import { formatPaise, toPaise } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";

import { type Db, only } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { conflict } from "../../platform/http/errors";
import { storeSwitches } from "../offers/switches";
import type { TripRow } from "../trips/tables";
import type { NamedBooking } from "./queries";
import { priceWith, quoteView } from "./quote";
import { readSaleContext } from "./sale-context";
import { bookings } from "./tables";
import { countBookings } from "./totals";

export type Seller = { channel: "counter" } | { channel: "marketplace"; externalRef: string };

/** `trip` must be locked. Gives what `bookingView` needs, which saves reading the booking back. */
export const recordSale = async (
	db: Db,
	trip: TripRow,
	sale: Sale,
	seller: Seller,
	now: Instant,
): Promise<NamedBooking> => {
	if (!isOpen(trip.state))
		throw conflict("sales_closed", `This trip is ${trip.state}, so its sales are closed.`);
	const context = await readSaleContext(db, trip, now);
	if (context.deletionRequestedAt)
		throw conflict("sales_closed", "Sales are stopped while the company's deletion is pending.");
	const left = seatsLeft(trip);
	if (sale.seats > left)
		throw conflict(
			"not_enough_seats",
			left === 0 ? "This trip is full." : `Only ${countOf(left, "seat")} left.`,
			{ seatsLeft: left },
		);

	const ticket = await priceWith(db, context, sale, now);
	if (sale.expectedTotal !== undefined && toPaise(sale.expectedTotal) !== ticket.total) {
		throw conflict("price_changed", `The price is now ${formatPaise(ticket.total)}. Nothing was sold.`, {
			quote: quoteView(ticket),
		});
	}
	const booking = only(
		await db
			.insert(bookings)
			.values({
				...seller,
				...created(now),
				operatorId: trip.operatorId,
				tripId: trip.id,
				seats: sale.seats,
				segment: sale.segment,
				fromStopId: ticket.from.id,
				fromStopName: ticket.from.name,
				toStopId: ticket.to.id,
				toStopName: ticket.to.name,
				farePaid: sale.farePaid === undefined ? ticket.total : toPaise(sale.farePaid),
				quotedTotal: ticket.total,
				offerId: ticket.offerId,
				discount: ticket.discount,
				steps: ticket.steps,
				bookedAt: now,
			})
			.returning(),
	);

	const { book, origin, destination } = context;
	// Stepped before the seats count too, since a window may have opened since the job last ran.
	const caughtUp = await storeSwitches(db, trip, { book, offered: [context.trip], cause: "clock", now });
	const sold = caughtUp.map((offered) => ({ ...offered, seatsSold: trip.seatsSold + sale.seats }));
	await storeSwitches(db, trip, { book, offered: sold, cause: "booking", now });
	// Last, because every sale of this operator waits for the day's total.
	await countBookings(db, [booking], 1, now);
	return { booking, origin, destination, departAt: trip.departAt };
};
