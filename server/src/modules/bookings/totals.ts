import { dayOf, type Instant } from "@bus-console/domain/calendar";
import { eq, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { trips } from "../trips/tables";
import { type BookingRow, dailySales } from "./tables";

const sumBy = (
	rows: BookingRow[],
	keyOf: (row: BookingRow) => string,
	sign: number,
): [string, { seats: number; revenue: number }][] => {
	const sums = new Map<string, { seats: number; revenue: number }>();
	for (const row of rows) {
		const { seats, revenue } = sums.get(keyOf(row)) ?? { seats: 0, revenue: 0 };
		sums.set(keyOf(row), { seats: seats + sign * row.seats, revenue: revenue + sign * row.farePaid });
	}
	return [...sums].sort(([a], [b]) => a.localeCompare(b));
};

/** Adds one operator's bookings to the totals of their trips and days, or takes them out. The trips must be locked. */
export const countBookings = async (
	db: Db,
	rows: BookingRow[],
	sign: 1 | -1,
	now: Instant,
): Promise<void> => {
	const operatorId = rows[0]?.operatorId;
	if (!operatorId) return;
	for (const [tripId, { seats, revenue }] of sumBy(rows, (row) => row.tripId, sign)) {
		await db
			.update(trips)
			.set({
				seatsSold: sql`${trips.seatsSold} + ${seats}`,
				revenue: sql`${trips.revenue} + ${revenue}`,
				...touched(trips, now),
			})
			.where(eq(trips.id, tripId));
	}
	await db
		.insert(dailySales)
		.values(
			sumBy(rows, (row) => dayOf(row.bookedAt), sign).map(([day, sums]) => ({ operatorId, day, ...sums })),
		)
		.onConflictDoUpdate({
			target: [dailySales.operatorId, dailySales.day],
			set: {
				seats: sql`${dailySales.seats} + excluded.seats`,
				revenue: sql`${dailySales.revenue} + excluded.revenue`,
			},
		});
};
