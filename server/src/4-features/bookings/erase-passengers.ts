import { type Instant, toIso } from "@bus-console/domain/calendar";
import { PASSENGERS_KEPT } from "@bus-console/domain/passengers/ticket";
import { sql, type SQL } from "drizzle-orm";

import { prune } from "../../platform/database/prune";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { passengers } from "../../1-records/tables/passengers";

const isDueAt = (now: Instant): SQL => {
	const before = toIso(now - PASSENGERS_KEPT);
	return sql`(passengers.booked_at <= ${before} and exists (select from bookings join trips on trips.id = bookings.trip_id
		where bookings.id = passengers.booking_id and least(trips.arrive_at, trips.ended_at) <= ${before}))`;
};

/** Erasing cannot be undone, so after a jump of the clock the names are only hidden until the jump has held for a day. */
export const erasePassengers: Job = {
	name: "erase-passengers",
	cron: "47 * * * *",
	run: async (services) => {
		const { db } = services.database;
		await prune(db, passengers, isDueAt(await trustedTime(services)));
		const isDue = isDueAt(services.clock());
		await db
			.update(passengers)
			.set({ isHidden: isDue })
			.where(sql`${passengers.isHidden} <> ${isDue}`);
	},
};
