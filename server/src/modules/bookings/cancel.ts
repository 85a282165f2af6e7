import type { Instant } from "@bus-console/domain/calendar";
import type { Booking } from "@bus-console/domain/contract/bookings";
import { and, eq, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { conflict } from "../../platform/http/errors";
import { loadOfferBook } from "../offers/book";
import { readOfferedTrips } from "../offers/offered-trips";
import { storeSwitches } from "../offers/switches";
import { lockTrip, hasIdAmong } from "../trips/queries";
import { readBooking } from "./queries";
import { bookings } from "./tables";
import { countBookings } from "./totals";

/** Cancels the confirmed bookings among `which`, all of one operator. Their trips must be locked. */
export const cancelBookings = async (db: Db, which: SQL, now: Instant): Promise<void> => {
	const cancelled = await db
		.update(bookings)
		.set({ status: "cancelled", cancelledAt: now, ...touched(bookings, now) })
		.where(and(which, eq(bookings.status, "confirmed")))
		.returning();
	const [tenant] = cancelled;
	if (!tenant) return;

	const freed = new Map<string, number>();
	for (const { tripId, seats } of cancelled) freed.set(tripId, (freed.get(tripId) ?? 0) + seats);
	const offered = (await readOfferedTrips(db, hasIdAmong([...freed.keys()]))).map((trip) => ({
		...trip,
		seatsSold: trip.seatsSold - (freed.get(trip.id) ?? 0),
	}));
	const book = await loadOfferBook(db, tenant, now);
	await storeSwitches(db, tenant, { book, offered, cause: "cancellation", now });
	// After the offers, as in a sale, or the two could each hold what the other waits for.
	await countBookings(db, cancelled, -1, now);
};

/** For the counter and the channel alike. Cancelling again changes nothing. */
export const cancelBooking = async (
	db: Db,
	{ id, tripId, status }: Pick<Booking, "id" | "tripId" | "status">,
	now: Instant,
): Promise<Booking> => {
	const trip = await lockTrip(db, tripId);
	if (trip.state === "completed" && status === "confirmed")
		throw conflict("trip_completed", "This trip is completed, so its bookings stay.");
	await cancelBookings(db, eq(bookings.id, id), now);
	return readBooking(db, id);
};
