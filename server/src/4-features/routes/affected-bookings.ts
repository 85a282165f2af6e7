import { toIso } from "@bus-console/domain/calendar";
import type { RouteImpact, Stop } from "@bus-console/domain/contract/routes";
import { describeStopChanges } from "@bus-console/domain/routes/sold-stops";
import { and, eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { isAmong } from "../../1-records/queries/trips";
import { bookings } from "../../1-records/tables/bookings";
import { type TripRow, trips } from "../../1-records/tables/trips";

const MOST_LISTED = 500;

type Affected = Pick<
	RouteImpact,
	"bookings" | "bookingCount" | "seatsWithChangedPickup" | "seatsWithChangedDrop"
>;

/** The confirmed bookings whose pickup or drop gets another time or place, soonest first. `shifts` moves trips, by id. */
export const readAffectedBookings = async (
	db: Db,
	scheduled: TripRow[],
	{ before, after, shifts }: { before: Stop[]; after: Stop[]; shifts: ReadonlyMap<string, number> },
): Promise<Affected> => {
	const { id, tripId, seats, ticketNo, externalRef, fromStopId, toStopId } = bookings;
	const rows = await db
		.select({ id, tripId, seats, ticketNo, externalRef, fromStopId, toStopId, departAt: trips.departAt })
		.from(bookings)
		.innerJoin(trips, eq(trips.id, bookings.tripId))
		.where(and(isAmong(scheduled), eq(bookings.status, "confirmed")))
		.orderBy(trips.departAt, bookings.id);
	const describe = describeStopChanges(before, after);
	const affected = rows.flatMap(({ fromStopId: from, toStopId: to, departAt, ...booking }) => {
		const [pickup = null, drop = null] = [from, to].map((stopId) =>
			describe(stopId, departAt, shifts.get(booking.tripId) ?? 0),
		);
		return pickup || drop ? { ...booking, departAt: toIso(departAt), pickup, drop } : [];
	});
	const seatsWith = (end: "pickup" | "drop"): number =>
		affected.reduce((sum, booking) => sum + (booking[end] ? booking.seats : 0), 0);
	return {
		bookings: affected.slice(0, MOST_LISTED),
		bookingCount: affected.length,
		seatsWithChangedPickup: seatsWith("pickup"),
		seatsWithChangedDrop: seatsWith("drop"),
	};
};
