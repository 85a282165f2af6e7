import { dayOf, type Instant } from "@bus-console/domain/calendar";
import type { TripChange } from "@bus-console/domain/contract/trips";
import { type Paise, toPaise } from "@bus-console/domain/money";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { movedWith } from "@bus-console/domain/trips/schedule";
import { eq } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import { edited, refuseStaleEdit } from "../../platform/database/records";
import { conflict, invalid } from "../../platform/http/errors";
import type { BusRow } from "../buses/tables";
import { recordTripFare } from "../fares/history";
import { repriceTrips } from "../fares/trip-fares";
import { stepOfferSwitches } from "../offers/switches";
import { refuseFewerSeats } from "./assignments";
import { fareIsTheAdmins, requireOwnDriver, requireSchedulable, usableBus } from "./checks";
import { refuseOverlaps } from "./clashes";
import { readTrip, idsOf, isAmong } from "./queries";
import { lockReach } from "./series";
import { type TripRow, trips } from "./tables";

/** A change with its references checked. What is undefined stays as it is. */
interface Edit {
	bus?: BusRow;
	driverMemberId?: string | null;
	move?: { from: Instant; to: Instant };
	/** Null hands the fare back to the route. */
	handFare?: Paise | null;
}

const FIELDS = ["busId", "driverMemberId", "departAt", "baseFare", "fareSetByHand"] as const;

const withEdit = (trip: TripRow, { bus, driverMemberId, move, handFare }: Edit): TripRow => {
	const next = { ...trip };
	if (bus && bus.id !== trip.busId) Object.assign(next, { busId: bus.id, seats: bus.seats });
	if (driverMemberId !== undefined && driverMemberId !== trip.driverMemberId) {
		next.driverMemberId = driverMemberId;
		if (trip.driverMemberId)
			next.earlierDriverIds = [...new Set([...trip.earlierDriverIds, trip.driverMemberId])];
	}
	if (move) {
		next.departAt = movedWith(trip.departAt, move);
		next.arriveAt = next.departAt + trip.arriveAt - trip.departAt;
		next.travelDate = dayOf(next.departAt);
	}
	if (handFare !== undefined) {
		next.fareSetByHand = handFare !== null;
		next.baseFare = handFare ?? trip.baseFare;
	}
	return next;
};

/** Sending back the fare that a trip already has is no change, for staff and on a running trip. */
const handFareOf = (
	actor: MemberActor,
	trip: TripRow,
	reached: TripRow[],
	rupees: TripChange["baseFare"],
): Edit["handFare"] => {
	if (rupees === undefined) return undefined;
	const wanted = rupees === null ? null : toPaise(rupees);
	if (actor.role === "admin" && trip.state === "scheduled") return wanted;
	if (wanted === null ? reached.every((row) => !row.fareSetByHand) : wanted === trip.baseFare)
		return undefined;
	throw actor.role === "admin"
		? invalid({ baseFare: "The fare cannot change once the trip has started" })
		: fareIsTheAdmins();
};

const checkedEdit = async (
	db: Db,
	actor: MemberActor,
	{ trip, reached }: { trip: TripRow; reached: TripRow[] },
	change: TripChange,
): Promise<Edit> => {
	const handFare = handFareOf(actor, trip, reached, change.baseFare);
	if (!isOpen(trip.state))
		throw conflict("trip_closed", `This trip is ${trip.state}, so it cannot be changed.`);
	refuseStaleEdit(trip, change.updatedAt);
	if (change.routeId && change.routeId !== trip.routeId)
		throw invalid({ routeId: "A trip keeps its route. Cancel it and schedule another." });

	const to = change.departAt === undefined ? undefined : Date.parse(change.departAt);
	const isRunning = trip.state === "in_progress";
	if (isRunning && to !== undefined && to !== trip.departAt)
		throw invalid({ departAt: "The departure cannot change once the trip has started" });

	const { busId, driverMemberId } = change;
	if (reached.some((row) => row.driverMemberId !== driverMemberId))
		await requireOwnDriver(db, actor, driverMemberId);
	return {
		handFare,
		driverMemberId,
		bus: busId ? await usableBus(db, actor, busId) : undefined,
		move: to === undefined ? undefined : { from: trip.departAt, to },
	};
};

const recordHandFare = async (
	db: Db,
	actor: MemberActor,
	{ before, after }: { before: TripRow; after: TripRow },
	now: Instant,
): Promise<void> => {
	if (before.fareSetByHand === after.fareSetByHand && before.baseFare === after.baseFare) return;
	// A fare that is handed back to the route is known only once the trip has been repriced.
	const { baseFare, fareSetByHand } = await readTrip(db, after.id);
	await recordTripFare(
		db,
		actor,
		after,
		{ before: before.baseFare, after: baseFare, isByHand: fareSetByHand },
		now,
	);
};

/** Changes a trip, and with `applyTo` those that follow it: all of them, or none. */
export const changeTrips = async (
	db: Db,
	actor: MemberActor,
	id: string,
	change: TripChange,
	now: Instant,
): Promise<void> => {
	await lockOperator(db, actor);
	const reach = await lockReach(db, id, change.applyTo);
	const edit = await checkedEdit(db, actor, reach, change);
	const pairs = reach.reached.map((before) => ({ before, after: withEdit(before, edit) }));
	const changedIn = (...fields: (keyof TripRow)[]): TripRow[] =>
		pairs
			.filter(({ before, after }) => fields.some((field) => before[field] !== after[field]))
			.map(({ after }) => after);

	const departures = changedIn("departAt").map((row) => row.departAt);
	if (departures.length > 0) await requireSchedulable(db, actor, departures, { now, laterField: "departAt" });
	// Only what moves is checked, so a clash that a route edit caused can be mended one resource at a time.
	await refuseOverlaps(db, changedIn("busId", "departAt"), ["bus"]);
	await refuseOverlaps(db, changedIn("driverMemberId", "departAt"), ["driver"]);
	if (edit.bus && !change.confirmFewerSeats) refuseFewerSeats(changedIn("seats"), edit.bus);

	const reshaped = idsOf(changedIn("busId", "departAt"));
	await stepOfferSwitches(db, actor, reshaped, "clock", now);
	for (const { id: tripId, changeId, ...row } of changedIn(...FIELDS)) {
		await db
			.update(trips)
			.set({ ...row, ...edited(trips, now) })
			.where(eq(trips.id, tripId));
	}
	await repriceTrips(db, actor, isAmong(changedIn("busId", "departAt", "fareSetByHand")), now);
	await stepOfferSwitches(db, actor, reshaped, departures.length > 0 ? "time_change" : "bus_change", now);
	for (const pair of pairs) await recordHandFare(db, actor, pair, now);
};
