import { toIso, toIsoOrNull } from "@bus-console/domain/calendar";
import type { Role } from "@bus-console/domain/contract/endpoint";
import type { Trip, TripDetail } from "@bus-console/domain/contract/trips";
import { toRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import type { SoldPair } from "@bus-console/domain/routes/sold-stops";
import { and, eq, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/http/errors";
import { bookings } from "../bookings/tables";
import { buses } from "../buses/tables";
import { members } from "../members/tables";
import { memberName } from "../members/view";
import { readPlan } from "../routes/queries";
import { routes } from "../routes/tables";
import { type TripRow, trips } from "./tables";

/** Locks in id order, so that two callers never wait for each other. */
export const lockTrips = (db: Db, which: SQL | undefined): Promise<TripRow[]> =>
	db.select().from(trips).where(which).orderBy(trips.id).for("no key update");

export const lockTrip = async (db: Db, id: string): Promise<TripRow> =>
	found(await lockTrips(db, eq(trips.id, id)));

export const readTrip = async (db: Db, id: string): Promise<TripRow> =>
	found(await db.select().from(trips).where(eq(trips.id, id)));

export const selectTrips = (db: Db) =>
	db
		.select({
			trip: trips,
			origin: routes.origin,
			destination: routes.destination,
			busName: buses.name,
			regNo: buses.regNo,
			busType: buses.type,
			ac: buses.ac,
			driverName: memberName,
		})
		.from(trips)
		.innerJoin(routes, eq(routes.id, trips.routeId))
		.innerJoin(buses, eq(buses.id, trips.busId))
		.leftJoin(members, eq(members.id, trips.driverMemberId));
export type NamedTrip = Awaited<ReturnType<typeof selectTrips>>[number];

export const tripView = ({ trip, ...names }: NamedTrip, role: Role): Trip => ({
	...recordView(trip),
	...names,
	operatorId: trip.operatorId,
	routeId: trip.routeId,
	busId: trip.busId,
	driverMemberId: trip.driverMemberId,
	seriesId: trip.seriesId,
	departAt: toIso(trip.departAt),
	arriveAt: toIso(trip.arriveAt),
	state: trip.state,
	startedAt: toIsoOrNull(trip.startedAt),
	endedAt: toIsoOrNull(trip.endedAt),
	untracked: trip.untracked,
	seats: trip.seats,
	seatsSold: trip.seatsSold,
	occupancyPct: occupancyPct(trip),
	...(role !== "driver" && {
		baseFare: toRupees(trip.baseFare),
		fareSetByHand: trip.fareSetByHand,
		revenue: toRupees(trip.revenue),
	}),
});

/** The seats and stops of a trip's confirmed bookings. */
export const readTickets = (db: Db, tripId: string): Promise<SoldPair[]> =>
	db
		.select({ seats: bookings.seats, fromStopId: bookings.fromStopId, toStopId: bookings.toStopId })
		.from(bookings)
		.where(and(eq(bookings.tripId, tripId), eq(bookings.status, "confirmed")));

export const readTripDetail = async (db: Db, id: string, role: Role): Promise<TripDetail> => {
	const named = found(await selectTrips(db).where(eq(trips.id, id)));
	const { stops } = await readPlan(db, named.trip.planId);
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
