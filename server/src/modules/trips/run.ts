import type { Instant } from "@bus-console/domain/calendar";
import { canReopen, isOpen, reopened, type RunChange, UNDO_START } from "@bus-console/domain/trips/lifecycle";
import { eq, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator } from "../../platform/access/tenancy";
import { type Db, uuidArray } from "../../platform/database/database";
import { edited, touched } from "../../platform/database/records";
import { conflict } from "../../platform/http/errors";
import { cancelBookings } from "../bookings/cancel";
import { bookings } from "../bookings/tables";
import { repriceTrips } from "../fares/trip-fares";
import { isAmong } from "./assignments";
import { refuseOverlaps } from "./clashes";
import { lockTrip } from "./queries";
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

export const undoStart = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	await lockOperator(db, actor);
	const trip = await lockTrip(db, id);
	if (!isOpen(trip.state))
		throw conflict("trip_closed", `This trip is ${trip.state}, so its Start cannot be undone.`);
	if (trip.state === "scheduled") return;
	await saveRunChange(db, trip, UNDO_START, now);
	await repriceTrips(db, actor, eq(trips.id, id), now);
};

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
	await refuseOverlaps(db, [trip]);
	await saveRunChange(db, trip, reopened(trip), now);
	await repriceTrips(db, actor, eq(trips.id, id), now);
};

/** Cancels the open ones among one operator's locked trips, with their bookings. */
export const cancelTrips = async (db: Db, locked: TripRow[], now: Instant): Promise<void> => {
	const open = locked.filter((trip) => isOpen(trip.state));
	await db
		.update(trips)
		.set({ state: "cancelled", ...edited(trips, now) })
		.where(isAmong(open));
	await cancelBookings(db, sql`${bookings.tripId} = any(${uuidArray(open.map((trip) => trip.id))})`, now);
};
