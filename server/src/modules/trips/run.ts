import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import { soldStopRefusals } from "@bus-console/domain/routes/sold-stops";
import { canReopen, isOpen, reopened, type RunChange, UNDO_START } from "@bus-console/domain/trips/lifecycle";
import { and, eq, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator } from "../../platform/access/tenancy";
import { type Db, only, uuidArray } from "../../platform/database/database";
import { edited, touched } from "../../platform/database/records";
import { type ApiError, conflict } from "../../platform/http/errors";
import { cancelBookings } from "../bookings/cancel";
import { bookings } from "../bookings/tables";
import { buses, type BusRow } from "../buses/tables";
import { repriceTrips } from "../fares/trip-fares";
import { members } from "../members/tables";
import { stepOfferSwitches } from "../offers/switches";
import { readPlan, readRoute } from "../routes/queries";
import { mayDrive } from "./checks";
import { refuseOverlaps } from "./clashes";
import { lockTrip, readTickets, idsOf, isAmong } from "./queries";
import { type TripRow, trips } from "./tables";

/** `trip` must be locked. */
export const saveRunChange = async (
	db: Db,
	trip: TripRow,
	change: RunChange,
	now: Instant,
): Promise<void> => {
	if (Object.keys(change).length === 0) return;
	await db
		.update(trips)
		.set({ ...change, ...touched(trips, now) })
		.where(eq(trips.id, trip.id));
};

const busOf = async (db: Db, trip: TripRow): Promise<BusRow> =>
	only(await db.select().from(buses).where(eq(buses.id, trip.busId)));

/**
 * A trip that is scheduled again takes the edits that its route, bus, driver and fares had while it was not.
 * It keeps its old stops if the new ones would strand a passenger.
 */
const catchUp = async (db: Db, trip: TripRow, now: Instant): Promise<void> => {
	const [own, { plan: latest }] = [await readPlan(db, trip.planId), await readRoute(db, trip.routeId)];
	const sold = await readTickets(db, trip.id);
	const plan = soldStopRefusals(own.stops, latest.stops, sold).length === 0 ? latest : own;
	const { seats } = await busOf(db, trip);
	const driverMemberId = sql`(select id from ${members} where ${and(eq(members.id, trips.driverMemberId), mayDrive)})`;
	await db
		.update(trips)
		.set({ planId: plan.id, arriveAt: trip.departAt + plan.durationMin * MINUTE, seats, driverMemberId })
		.where(eq(trips.id, trip.id));
	await repriceTrips(db, trip, eq(trips.id, trip.id), now);
	await stepOfferSwitches(db, trip, [trip.id], seats === trip.seats ? "clock" : "bus_change", now);
};

export const undoStart = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	await lockOperator(db, actor);
	const trip = await lockTrip(db, id);
	if (!isOpen(trip.state))
		throw conflict("trip_closed", `This trip is ${trip.state}, so its Start cannot be undone.`);
	if (trip.state === "scheduled") return;
	await saveRunChange(db, trip, UNDO_START, now);
	await catchUp(db, trip, now);
};

const restoreFirst = (noun: "bus" | "route"): ApiError =>
	conflict("cannot_reopen", `This trip's ${noun} is archived. Restore it first.`);

export const reopen = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	await lockOperator(db, actor);
	const trip = await lockTrip(db, id);
	if (isOpen(trip.state)) return;
	if (!canReopen(trip, now)) {
		throw conflict(
			"cannot_reopen",
			trip.state === "cancelled"
				? "A cancelled trip cannot be reopened. Schedule another."
				: "This trip is past the time when it would have ended by itself, so it cannot be reopened.",
		);
	}
	if (!(await busOf(db, trip)).active) throw restoreFirst("bus");
	if ((await readRoute(db, trip.routeId)).route.archived) throw restoreFirst("route");
	await refuseOverlaps(db, [trip]);
	await saveRunChange(db, trip, reopened(trip), now);
	if (trip.startedAt === null) await catchUp(db, trip, now);
};

/** Cancels the open ones among one operator's locked trips, with their bookings. */
export const cancelTrips = async (db: Db, locked: TripRow[], now: Instant): Promise<void> => {
	const open = locked.filter((trip) => isOpen(trip.state));
	await db
		.update(trips)
		.set({ state: "cancelled", ...edited(trips, now) })
		.where(isAmong(open));
	await cancelBookings(db, sql`${bookings.tripId} = any(${uuidArray(idsOf(open))})`, now);
};
