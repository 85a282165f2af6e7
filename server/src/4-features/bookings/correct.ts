import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { mayChangePayment } from "@bus-console/domain/passengers/ticket";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { eq } from "drizzle-orm";

import { conflict, invalid } from "../../platform/errors";
import { route } from "../../platform/http/route";
import { bookingView, readBooking } from "../../1-records/queries/bookings";
import { passengers } from "../../1-records/tables/passengers";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { recordPassenger, refuseTakenSeats } from "./passengers";

export const correctSale = route(
	bookingEndpoints.correct,
	async ({ db, params: { id }, body, now, address }) => {
		await changeTrip(db, (await readBooking(db, id)).booking.tripId, { now }, async (trip) => {
			const { booking, ...named } = await readBooking(db, id);
			if (booking.channel !== "counter")
				throw conflict("marketplace_booking", "A marketplace's booking is changed by the marketplace.");
			if (booking.status !== "confirmed")
				throw conflict("booking_cancelled", "This sale has been cancelled.");
			if (!isOpen(trip.state))
				throw conflict("trip_completed", "This trip is over, so its bookings cannot change.");

			const { payment = booking.payment } = body;
			if (payment !== booking.payment && !mayChangePayment(booking.bookedAt, now))
				throw invalid({
					payment: "This can change only on the day of sale, so that past collections stay as they were",
				});
			const seatNumbers = body.seatNumbers === undefined ? booking.seatNumbers : (body.seatNumbers ?? []);
			await refuseTakenSeats(db, trip.id, { ...booking, seatNumbers });
			await db.delete(passengers).where(eq(passengers.bookingId, id));
			await recordPassenger(db, booking, { ...named, ...body });
			return { amend: { id, set: { seatNumbers, payment } } };
		});
		return bookingView(await readBooking(db, id), address);
	},
);
