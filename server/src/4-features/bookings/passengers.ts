import type { Sale } from "@bus-console/domain/contract/bookings";
import { passengerKeys } from "@bus-console/domain/passengers/search";
import { seatLabelsProblem } from "@bus-console/domain/passengers/seats";
import { and, eq, ne } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { conflict, invalid } from "../../platform/errors";
import type { NamedBooking } from "../../1-records/queries/bookings";
import { type BookingRow, bookings } from "../../1-records/tables/bookings";
import { passengers } from "../../1-records/tables/passengers";

/** `id` is that of a booking which is being corrected. */
export const refuseTakenSeats = async (
	db: Db,
	tripId: string,
	{ id, seatNumbers, seats }: Pick<Sale, "seats" | "seatNumbers"> & { id?: string },
): Promise<void> => {
	if (!seatNumbers?.length) return;
	const problem = seatLabelsProblem(seatNumbers, seats);
	if (problem) throw invalid({ seatNumbers: problem });
	const sold = await db
		.select({ labels: bookings.seatNumbers })
		.from(bookings)
		.where(
			and(
				eq(bookings.tripId, tripId),
				eq(bookings.status, "confirmed"),
				id ? ne(bookings.id, id) : undefined,
			),
		);
	const taken = seatNumbers.filter((label) => sold.some(({ labels }) => labels.includes(label)));
	if (taken.length === 0) return;
	const message = `${taken.join(", ")} ${taken.length === 1 ? "is" : "are"} already sold on this trip.`;
	throw conflict("seat_taken", message, { fields: { seatNumbers: message }, seatNumbers: taken });
};

export const recordPassenger = async (
	db: Db,
	booking: BookingRow,
	sale: Pick<Sale, "passengerName" | "passengerPhone">,
): Promise<Pick<NamedBooking, "passengerName" | "passengerPhone">> => {
	const [name, phone] = [sale.passengerName || null, sale.passengerPhone || null];
	const { id: bookingId, operatorId, bookedAt } = booking;
	if (name ?? phone)
		await db
			.insert(passengers)
			.values({ bookingId, operatorId, bookedAt, name, phone, searchKeys: passengerKeys(name, phone) });
	return { passengerName: name, passengerPhone: phone };
};
