import type { Instant } from "@bus-console/domain/calendar";
import { and, eq, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { bookings } from "./tables";
import { countBookings } from "./totals";

/** Cancels the confirmed bookings among `which`, all of one operator. Their trips must be locked. */
export const cancelBookings = async (db: Db, which: SQL, now: Instant): Promise<void> => {
	const cancelled = await db
		.update(bookings)
		.set({ status: "cancelled", cancelledAt: now, ...touched(bookings, now) })
		.where(and(which, eq(bookings.status, "confirmed")))
		.returning();
	await countBookings(db, cancelled, -1, now);
};
