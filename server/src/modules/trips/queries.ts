import type { Instant } from "@bus-console/domain/calendar";
import type { Role } from "@bus-console/domain/contract/endpoint";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import type { SoldPair } from "@bus-console/domain/routes/sold-stops";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { type Db, only, uuidArray } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { found } from "../../platform/http/errors";
import { bookings } from "../bookings/tables";
import { routePlans } from "../routes/tables";
import { type TripRow, trips } from "./tables";
import { selectTrips, tripView } from "./view";

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map((row) => row.id);

export const hasIdAmong = (tripIds: readonly string[]): SQL => sql`${trips.id} = any(${uuidArray(tripIds)})`;

export const isAmong = (rows: readonly { id: string }[]): SQL => hasIdAmong(idsOf(rows));

/** Locks in id order, so that two callers never wait for each other. */
export const lockTrips = (db: Db, which: SQL | undefined): Promise<TripRow[]> =>
	db.select().from(trips).where(which).orderBy(trips.id).for("no key update");

/** The same lock, without reading what may be thousands of rows. */
export const holdTrips = async (db: Db, tripIds: readonly string[]): Promise<void> => {
	await db.execute(
		sql`select count(*) from (select from trips where ${hasIdAmong(tripIds)} order by id for no key update) held`,
	);
};

/** Shows the trips to the channel as changed. They must be locked. */
export const touchTrips = async (db: Db, changed: { id: string }[], now: Instant): Promise<void> => {
	if (changed.length > 0) await db.update(trips).set(touched(trips, now)).where(isAmong(changed));
};

export const lockTrip = async (db: Db, id: string): Promise<TripRow> =>
	found(await lockTrips(db, eq(trips.id, id)));

export const readTrip = async (db: Db, id: string): Promise<TripRow> =>
	found(await db.select().from(trips).where(eq(trips.id, id)));

/** The seats and stops of a trip's confirmed bookings. */
export const readTickets = (db: Db, tripId: string): Promise<SoldPair[]> =>
	db
		.select({ seats: bookings.seats, fromStopId: bookings.fromStopId, toStopId: bookings.toStopId })
		.from(bookings)
		.where(and(eq(bookings.tripId, tripId), eq(bookings.status, "confirmed")));

export const readTripDetail = async (db: Db, id: string, role: Role): Promise<TripDetail> => {
	const named = found(await selectTrips(db, eq(trips.id, id)));
	const { stops } = only(
		await db
			.select({ stops: routePlans.stops })
			.from(trips)
			.innerJoin(routePlans, eq(routePlans.id, trips.planId))
			.where(eq(trips.id, id)),
	);
	const tickets = await readTickets(db, id);
	const seatsAt = (end: "fromStopId" | "toStopId", stopId: string): number =>
		tickets.reduce((sum, ticket) => sum + (ticket[end] === stopId ? ticket.seats : 0), 0);
	return {
		...tripView(named, role),
		stops: stops.map((stop) => ({
			...stop,
			seatsBoarding: seatsAt("fromStopId", stop.id),
			seatsLeaving: seatsAt("toStopId", stop.id),
		})),
	};
};
