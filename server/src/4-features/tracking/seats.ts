import type { SeatsByStop } from "@bus-console/domain/tracking/incidents";
import { and, eq, inArray } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { bookings } from "../../1-records/tables/bookings";

/** By trip id. */
export const readSeatsByStop = async (db: Db, tripIds: string[]): Promise<Map<string, SeatsByStop>> => {
	const byTrip = new Map<string, SeatsByStop>(tripIds.map((id) => [id, {}]));
	if (tripIds.length === 0) return byTrip;
	const { tripId, fromStopId, toStopId, seats } = bookings;
	const tickets = await db
		.select({ tripId, fromStopId, toStopId, seats })
		.from(bookings)
		.where(and(inArray(tripId, tripIds), eq(bookings.status, "confirmed")));
	for (const ticket of tickets) {
		const stops = byTrip.get(ticket.tripId)!;
		(stops[ticket.fromStopId] ??= { boarding: 0, alighting: 0 }).boarding += ticket.seats;
		(stops[ticket.toStopId] ??= { boarding: 0, alighting: 0 }).alighting += ticket.seats;
	}
	return byTrip;
};
