import type { Instant } from "@bus-console/domain/calendar";
import { and, eq, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { stepOfferSwitches } from "../offers/switches";
import { bookings } from "./tables";
import { countBookings } from "./totals";

/** Cancels the confirmed bookings among `which`, all of one operator. Their trips must be locked. */
export const cancelBookings = async (db: Db, which: SQL, now: Instant): Promise<void> => {
	const cancelled = await db
		.update(bookings)
		.set({ status: "cancelled", cancelledAt: now, ...touched(bookings, now) })
		.where(and(which, eq(bookings.status, "confirmed")))
		.returning();
	if (!cancelled[0]) return;
	await countBookings(db, cancelled, -1, now);
	await stepOfferSwitches(
		db,
		cancelled[0],
		cancelled.map(({ tripId }) => tripId),
		"cancellation",
		now,
	);
};
