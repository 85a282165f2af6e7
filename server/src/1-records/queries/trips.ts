import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import type { Role } from "@bus-console/domain/contract/endpoint";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import type { SoldPair } from "@bus-console/domain/routes/sold-stops";
import { countOf } from "@bus-console/domain/words";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import { asJson } from "../../platform/database/as-json";
import { type Db, only, uuidArray } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { conflict, found } from "../../platform/errors";
import { bookings } from "../tables/bookings";
import type { BusRow } from "../tables/buses";
import { members } from "../tables/members";
import { type PlanRow, routePlans } from "../tables/routes";
import type { TripBus } from "../tables/trip-log";
import { isOpenTrip, type TripRow, trips } from "../tables/trips";
import { mayDrive } from "./members";
import { selectTrips, tripView } from "./trip-view";

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map((row) => row.id);

export const hasIdAmong = (tripIds: readonly string[]): SQL => sql`${trips.id} = any(${uuidArray(tripIds)})`;

export const isAmong = (rows: readonly { id: string }[]): SQL => hasIdAmong(idsOf(rows));

/** Whether the query's trip has ever sent a position. */
export const hasTrack = sql<boolean>`exists (select from tracks where trip_id = trips.id)`;

export const wholeTrip: SQL<TripRow> = asJson(getTableColumns(trips));

export const busOnTrip = (
	bus: Pick<BusRow, "id" | "name" | "regNo" | "type" | "ac" | "seats">,
): TripBus & Pick<TripRow, "seats"> => ({
	busId: bus.id,
	busName: bus.name,
	regNo: bus.regNo,
	busType: bus.type,
	ac: bus.ac,
	seats: bus.seats,
});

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
	const { stops, driverPhone } = only(
		await db
			.select({ stops: routePlans.stops, driverPhone: members.phone })
			.from(trips)
			.leftJoin(members, and(eq(members.id, trips.driverMemberId), mayDrive))
			.innerJoin(routePlans, eq(routePlans.id, trips.planId))
			.where(eq(trips.id, id)),
	);
	const tickets = await readTickets(db, id);
	const seatsAt = (end: "fromStopId" | "toStopId", stopId: string): number =>
		tickets.reduce((sum, ticket) => sum + (ticket[end] === stopId ? ticket.seats : 0), 0);
	return {
		...tripView(named, role),
		driverPhone: driverPhone || undefined,
		stops: stops.map((stop) => ({
			...stop,
			seatsBoarding: seatsAt("fromStopId", stop.id),
			seatsLeaving: seatsAt("toStopId", stop.id),
		})),
	};
};

export const hasTrips = async (db: Db, which: SQL | undefined): Promise<boolean> =>
	(await db.select({ id: trips.id }).from(trips).where(which).limit(1)).length > 0;

export const refuseIfTripsAhead = async (db: Db, which: SQL, noun: "bus" | "route"): Promise<void> => {
	const count = await db.$count(trips, and(which, isOpenTrip));
	if (count > 0)
		throw conflict(
			"has_future_trips",
			`This ${noun} has ${countOf(count, "scheduled or running trip")}. Cancel or move ${count === 1 ? "it" : "them"} first.`,
		);
};

export const isScheduledTrip = sql`${isOpenTrip} and trips.state = 'scheduled'`;

export const byDeparture = keyset<Pick<TripRow, "departAt" | "id">>({
	by: [trips.departAt, trips.id],
	keyOf: (trip) => [trip.departAt, trip.id],
	updatedAt: trips.updatedAt,
});

export const isOnRoutes = (routeIds: string[]): SQL => sql`${trips.routeId} = any(${uuidArray(routeIds)})`;

export const planOnTrip = (plan: PlanRow, departAt: Instant): Pick<TripRow, "planId" | "arriveAt"> => ({
	planId: plan.id,
	arriveAt: departAt + plan.durationMin * MINUTE,
});
