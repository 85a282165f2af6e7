import type { Instant } from "@bus-console/domain/calendar";
import { soldStopRefusals } from "@bus-console/domain/routes/sold-stops";
import {
	CANCELLED,
	canReopen,
	isMissed,
	isOpen,
	reopened,
	UNDO_START,
} from "@bus-console/domain/trips/lifecycle";
import { and, eq, type SQL } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { lockOperator } from "../../platform/database/tenancy";
import { type ApiError, conflict } from "../../platform/errors";
import { mayDrive } from "../../1-records/queries/members";
import { readPlan, readRoute } from "../../1-records/queries/routes";
import { busOnTrip, planOnTrip, readTickets } from "../../1-records/queries/trips";
import { buses, type BusRow } from "../../1-records/tables/buses";
import { members } from "../../1-records/tables/members";
import type { TripRow } from "../../1-records/tables/trips";
import { changeTrip, changeTrips, toEach, type TripFields } from "../../3-trip-changes/change-trips";
import type { LockedTrip } from "../../3-trip-changes/locked-trips";
import { discardTrack } from "../tracking/discard";
import { refuseOverlaps } from "./clashes";

const busOf = async (db: Db, trip: TripRow): Promise<BusRow> =>
	only(await db.select().from(buses).where(eq(buses.id, trip.busId)));

/**
 * A trip that is scheduled again takes the edits that its route, bus and driver had while it was not.
 * It keeps its old cities and stops if the new ones would strand a passenger.
 */
export const latestEdits = async (db: Db, trip: LockedTrip): Promise<TripFields> => {
	const [own, { plan: latest }] = [await readPlan(db, trip.planId), await readRoute(db, trip.routeId)];
	const sold = await readTickets(db, trip.id);
	const strands =
		(sold.length > 0 && own.routeKey !== latest.routeKey) ||
		soldStopRefusals(own.stops, latest.stops, sold).length > 0;
	const hasDriver =
		trip.driverMemberId && (await db.$count(members, and(eq(members.id, trip.driverMemberId), mayDrive)));
	return {
		...planOnTrip(strands ? own : latest, trip.departAt),
		...busOnTrip(await busOf(db, trip)),
		driverMemberId: hasDriver ? trip.driverMemberId : null,
	};
};

export const undoStart = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	await lockOperator(db, actor);
	await changeTrip(db, id, { now, cause: "bus_change", by: actor.memberId }, async (trip) => {
		if (!isOpen(trip.state))
			throw conflict("trip_closed", `This trip is ${trip.state}, so its Start cannot be undone.`);
		if (trip.state === "scheduled") return undefined;
		await discardTrack(db, id);
		return { set: { ...UNDO_START, ...(await latestEdits(db, trip)) } };
	});
};

const restoreFirst = (noun: "bus" | "route"): ApiError =>
	conflict("cannot_reopen", `This trip's ${noun} is archived. Restore it first.`);

/** The fields that take back a trip's End. */
export const reopening = async (db: Db, trip: LockedTrip): Promise<TripFields> => {
	if (!(await busOf(db, trip)).active) throw restoreFirst("bus");
	if ((await readRoute(db, trip.routeId)).route.archived) throw restoreFirst("route");
	return { ...reopened(trip), ...(trip.startedAt === null && (await latestEdits(db, trip))) };
};

export const reopen = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	await lockOperator(db, actor);
	await changeTrip(db, id, { now, cause: "bus_change", by: actor.memberId }, async (trip) => {
		if (isOpen(trip.state)) return undefined;
		if (!canReopen(trip, now)) {
			throw conflict(
				"cannot_reopen",
				trip.state === "cancelled"
					? "A cancelled trip cannot be reopened. Schedule another."
					: "This trip is past the time when it would have ended by itself, so it cannot be reopened." +
							(isMissed(trip, now) ? " Give it a new departure, or cancel it." : ""),
			);
		}
		const set = await reopening(db, trip);
		await refuseOverlaps(db, [trip]);
		return { set: { ...set, endsOnlyByHand: trip.endsOnlyByHand || trip.endedAutomatically } };
	});
};

/** Cancels one operator's trips, with their bookings. */
export const cancelTrips = async (db: Db, which: SQL | undefined, now: Instant): Promise<void> => {
	await changeTrips(db, which, { now, cause: "cancellation", isEdit: true }, (locked) => {
		if (locked.some((trip) => trip.state === "completed" && !isMissed(trip, now)))
			throw conflict("trip_closed", "A completed trip cannot be cancelled.");
		return toEach({ set: CANCELLED, cancel: "all" })(locked.filter((trip) => trip.state !== "cancelled"));
	});
};
