import type { Instant } from "@bus-console/domain/calendar";
import type { Clash } from "@bus-console/domain/contract/trips";
import { countOf } from "@bus-console/domain/words";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { conflict } from "../../platform/http/errors";
import type { BusRow } from "../buses/tables";
import { repriceTrips } from "../fares/trip-fares";
import { stepOfferSwitches } from "../offers/switches";
import type { PlanRow } from "../routes/tables";
import { clashesWithDuration } from "./clashes";
import { lockTrips, idsOf, isAmong } from "./queries";
import { isOpenTrip, type TripRow, trips } from "./tables";

export const hasTrips = async (db: Db, which: SQL): Promise<boolean> =>
	(await db.select({ id: trips.id }).from(trips).where(which).limit(1)).length > 0;

export const refuseIfTripsAhead = async (db: Db, which: SQL, noun: "bus" | "route"): Promise<void> => {
	const count = await db.$count(trips, and(which, isOpenTrip));
	if (count > 0)
		throw conflict(
			"has_future_trips",
			`This ${noun} has ${countOf(count, "scheduled or running trip")}. Cancel or move ${count === 1 ? "it" : "them"} first.`,
		);
};

/** Asks for a confirmation if `bus` cannot seat what is sold on one of `resized`. */
export const refuseFewerSeats = (resized: Pick<TripRow, "seatsSold">[], bus: Pick<BusRow, "seats">): void => {
	const oversold = resized.filter((trip) => trip.seatsSold > bus.seats);
	if (oversold.length === 0) return;
	throw conflict(
		"fewer_seats_than_sold",
		`The bus has ${countOf(bus.seats, "seat")}, and more are sold on ${countOf(oversold.length, "trip")}. Those bookings stay, and sales close.`,
	);
};

/** Locks the running ones too, in the same pass, since repricing goes on to lock them. */
export const lockScheduledTrips = async (db: Db, which: SQL): Promise<TripRow[]> =>
	(await lockTrips(db, and(which, isOpenTrip))).filter((trip) => trip.state === "scheduled");

/** Brings a bus's scheduled trips in line with its seats and class. They and the operator must be locked. */
export const applyBusToTrips = async (
	db: Db,
	bus: BusRow,
	scheduled: TripRow[],
	{ confirmFewerSeats, now }: { confirmFewerSeats: boolean; now: Instant },
): Promise<void> => {
	const resized = scheduled.filter((trip) => trip.seats !== bus.seats);
	if (!confirmFewerSeats) refuseFewerSeats(resized, bus);
	await stepOfferSwitches(db, bus, idsOf(resized), "clock", now);
	await db
		.update(trips)
		.set({ seats: bus.seats, ...touched(trips, now) })
		.where(isAmong(scheduled));
	await repriceTrips(db, bus, eq(trips.busId, bus.id), now);
	await stepOfferSwitches(db, bus, idsOf(resized), "bus_change", now);
};

/** Gives a route's scheduled trips its new plan, and says which of them now clash. The operator must be locked. */
export const applyPlanToTrips = async (
	db: Db,
	plan: Pick<PlanRow, "id" | "routeId" | "durationMin">,
	now: Instant,
): Promise<Clash[]> => {
	const scheduled = await lockScheduledTrips(db, eq(trips.routeId, plan.routeId));
	const clashes = await clashesWithDuration(db, plan.routeId, plan.durationMin);
	await db
		.update(trips)
		.set({
			planId: plan.id,
			arriveAt: sql`${trips.departAt} + make_interval(mins => ${plan.durationMin})`,
			...touched(trips, now),
		})
		.where(isAmong(scheduled));
	return clashes;
};

/** Takes a member off the trips that have not started. The operator must be locked. */
export const unassignDriver = async (db: Db, member: { id: string }, now: Instant): Promise<void> => {
	const scheduled = await lockScheduledTrips(db, eq(trips.driverMemberId, member.id));
	await db
		.update(trips)
		.set({ driverMemberId: null, ...touched(trips, now) })
		.where(isAmong(scheduled));
};
