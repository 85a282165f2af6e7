import type { Instant } from "@bus-console/domain/calendar";
import type { TripChange as TripEdit } from "@bus-console/domain/contract/trips";
import { type Paise, toPaise } from "@bus-console/domain/money";
import { isMissed, isOpen } from "@bus-console/domain/trips/lifecycle";
import { movedWith, moveProblem } from "@bus-console/domain/trips/schedule";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { refuseStaleEdit } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { conflict, found, invalid } from "../../platform/errors";
import { busOnTrip, readTrip } from "../../1-records/queries/trips";
import type { BusRow } from "../../1-records/tables/buses";
import type { TripRow } from "../../1-records/tables/trips";
import { changeTrips } from "../../3-trip-changes/change-trips";
import type { LockedTrip } from "../../3-trip-changes/locked-trips";
import { recordTripFare } from "../fares/history";
import { forgetBoxTracks } from "../tracking/discard";
import { kmBehind } from "../tracking/km-behind";
import { fareIsTheAdmins, requireOwnDriver, requireSchedulable, usableBus } from "./checks";
import { refuseOverlaps } from "./clashes";
import { refuseFewerSeats } from "./fewer-seats";
import { reopening } from "./run";
import { isReachedFrom } from "./series";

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
	if (bus && bus.id !== trip.busId) Object.assign(next, busOnTrip(bus));
	if (driverMemberId !== undefined && driverMemberId !== trip.driverMemberId) {
		next.driverMemberId = driverMemberId;
		if (trip.driverMemberId)
			next.earlierDriverIds = [...new Set([...trip.earlierDriverIds, trip.driverMemberId])];
	}
	if (move) {
		next.departAt = movedWith(trip.departAt, move);
		next.arriveAt = next.departAt + trip.arriveAt - trip.departAt;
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
	rupees: TripEdit["baseFare"],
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
	change: TripEdit,
	now: Instant,
): Promise<Edit> => {
	const handFare = handFareOf(actor, trip, reached, change.baseFare);
	if (!isOpen(trip.state)) {
		const unless = isMissed(trip, now) ? " without a new departure" : "";
		throw conflict("trip_closed", `This trip is ${trip.state}, so it cannot be changed${unless}.`);
	}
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

/** Changes a trip, and with `applyTo` those that follow it: all of them, or none. */
export const editTrips = async (
	db: Db,
	actor: MemberActor,
	id: string,
	change: TripEdit,
	now: Instant,
): Promise<void> => {
	await lockOperator(db, actor);
	const isMoved =
		change.departAt !== undefined && Date.parse(change.departAt) !== (await readTrip(db, id)).departAt;
	const context = {
		now,
		cause: isMoved ? "time_change" : "bus_change",
		by: actor.memberId,
		isEdit: true,
	} as const;
	const { changed } = await changeTrips(
		db,
		await isReachedFrom(db, id, change.applyTo),
		context,
		async (locked) => {
			const first = found(locked.filter((row) => row.id === id));
			const revived = isMoved && isMissed(first, now) ? { ...first, ...(await reopening(db, first)) } : first;
			const asItWillBe = (trip: LockedTrip): TripRow => (trip === first ? revived : trip);
			locked.sort((a, b) => a.departAt - b.departAt);
			const edit = await checkedEdit(db, actor, { trip: revived, reached: locked }, change, now);
			const changes = locked.map((trip) => ({ trip, set: withEdit(asItWillBe(trip), edit) }));
			const changedIn = (...fields: (keyof TripRow)[]): typeof changes =>
				changes.filter(({ trip, set }) => fields.some((field) => trip[field] !== set[field]));
			const rowsChangedIn = (...fields: (keyof TripRow)[]): TripRow[] =>
				changedIn(...fields).map(({ set }) => set);

			const departures = rowsChangedIn("departAt").map((row) => row.departAt);
			if (departures.length > 0)
				await requireSchedulable(db, actor, departures, {
					problem: moveProblem(only(departures), now),
					laterField: "departAt",
				});
			// Only what moves is checked, so a clash that a route edit caused can be mended one resource at a time.
			await refuseOverlaps(db, rowsChangedIn("busId", "departAt"), ["bus"]);
			await refuseOverlaps(db, rowsChangedIn("driverMemberId", "departAt"), ["driver"]);
			if (edit.bus && !change.confirmFewerSeats) refuseFewerSeats(rowsChangedIn("seats"), edit.bus);
			const doneKm = edit.bus && first.state === "in_progress" ? await kmBehind(db, first, now) : 0;
			return changedIn(...FIELDS).map((tripChange) => ({ ...tripChange, doneKm }));
		},
	);

	const swapped = changed.filter(
		({ trip, after }) => after.state === "scheduled" && trip.busId !== after.busId,
	);
	await forgetBoxTracks(
		db,
		swapped.map(({ trip }) => trip.id),
	);
	for (const { trip, after } of changed) {
		const isByHand = after.fareSetByHand;
		if (trip.fareSetByHand !== isByHand || (isByHand && trip.baseFare !== after.baseFare))
			await recordTripFare(db, actor, after, { before: trip.baseFare, after: after.baseFare, isByHand }, now);
	}
};
