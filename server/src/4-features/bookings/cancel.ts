import type { Instant } from "@bus-console/domain/calendar";
import type { Booking } from "@bus-console/domain/contract/bookings";

import type { Db } from "../../platform/database/database";
import { conflict } from "../../platform/errors";
import { type NamedBooking, readBooking } from "../../1-records/queries/bookings";
import { changeTrip } from "../../3-trip-changes/change-trips";

/** For the counter and the channel alike. Cancelling again changes nothing. */
export const cancelBooking = async (
	db: Db,
	{ id, tripId, status }: Pick<Booking, "id" | "tripId" | "status">,
	now: Instant,
): Promise<NamedBooking> => {
	await changeTrip(db, tripId, { now, cause: "cancellation" }, (trip) => {
		if (status !== "confirmed") return undefined;
		if (trip.state === "completed")
			throw conflict("trip_completed", "This trip is completed, so its bookings stay.");
		return { cancel: { id } };
	});
	return readBooking(db, id);
};
