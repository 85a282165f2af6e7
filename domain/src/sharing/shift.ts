import { type Instant, toIso } from "../calendar";
import type { ReportKind } from "../contract/driver-reports";
import type { TripDetail } from "../contract/trips";
import type { Fix } from "../tracking/fix";
import type { Track } from "../tracking/track";
import { automaticDeadline, isOpen, timesOf } from "../trips/lifecycle";
import { type ClockCheck, UNCHECKED_CLOCK } from "./clock";

/** A driver's Start or End, with its own time. */
export interface StartOrEnd {
	kind: "start" | "end";
	tripId: string;
	at: Instant;
}

export interface ProblemReport {
	kind: "report";
	problem: ReportKind;
	tripId: string;
	at: Instant;
}

export type ReportFate = "waiting" | "sent" | "refused";

/** Why a trip is no longer shared. `changed` is all that is known until the next list. */
export type WithdrawalReason =
	"ended" | "ended_by_itself" | "cancelled" | "start_undone" | "moved" | "reassigned" | "changed";

/** What a driver's phone knows, with or without a connection. Its times are by the server's clock. */
export interface Shift {
	memberId: string;
	clock: ClockCheck;
	/** The server's last list, with the Starts and Ends that it has not had yet. Null until the first list. */
	trips: TripDetail[] | null;
	/** The trip that is shared because its time has come, though nobody has pressed Start. */
	dueTripId: string | null;
	/** A trip whose Start the office has undone since its departure. Only another Start shares it again. */
	undoneTripId: string | null;
	/** A trip that the server has said not to share, until the next list. */
	stoppedTripId: string | null;
	/** The trip that the office last took off this phone, until the driver has seen it. */
	withdrawal: { trip: TripDetail; reason: WithdrawalReason } | null;
	/** The driver's latest report, until they have seen what became of it. */
	report?: ProblemReport & { fate: ReportFate };
	/** How many positions the server has refused since it last took one. */
	refusedCount: number;
	/** How far the bus has come, by this phone's own positions. */
	followed: { key: string; last: Fix; track: Track } | null;
}

export const newShift = (memberId: string): Shift => ({
	memberId,
	clock: UNCHECKED_CLOCK,
	trips: null,
	dueTripId: null,
	undoneTripId: null,
	stoppedTripId: null,
	withdrawal: null,
	refusedCount: 0,
	followed: null,
});

export const serverTime = ({ clock }: Shift, deviceNow: Instant): Instant => deviceNow + clock.offset;

/** The trips that the bus is on, as far as the phone knows. The latest to have started comes first. */
export const tripsUnderWay = ({ trips, dueTripId }: Shift): TripDetail[] =>
	(trips ?? [])
		.filter(({ id, state }) => state === "in_progress" || (state === "scheduled" && id === dueTripId))
		.sort((a, b) => (timesOf(b).startedAt ?? 0) - (timesOf(a).startedAt ?? 0));

/** The one trip whose position is shared at this time, if any. */
export const sharedTrip = (shift: Shift, at: Instant): TripDetail | undefined =>
	tripsUnderWay(shift).find(
		(trip) => trip.id !== shift.stoppedTripId && at <= automaticDeadline(timesOf(trip)),
	);

/** For an open Driver screen: shares a trip that should be on the road, since its driver may have forgotten Start. */
export const withDueTrip = (shift: Shift, now: Instant): Shift => {
	if (sharedTrip(shift, now)) return shift;
	const due = shift.trips?.findLast((trip) => {
		const { departAt, arriveAt } = timesOf(trip);
		return trip.state === "scheduled" && departAt <= now && now < arriveAt;
	});
	if (!due || due.id === shift.undoneTripId || due.id === shift.stoppedTripId) return shift;
	return { ...shift, dueTripId: due.id, refusedCount: 0, followed: null };
};

const startedOrEnded = (trip: TripDetail, { kind, tripId, at }: StartOrEnd): TripDetail => {
	if (trip.id !== tripId || !isOpen(trip.state)) return trip;
	return kind === "start"
		? { ...trip, state: "in_progress", startedAt: trip.startedAt ?? toIso(at) }
		: { ...trip, state: "completed", endedAt: toIso(at) };
};

export const afterStartOrEnd = (shift: Shift, action: StartOrEnd): Shift => ({
	...shift,
	trips: shift.trips?.map((trip) => startedOrEnded(trip, action)) ?? null,
	dueTripId: null,
	withdrawal: null,
	report: shift.report?.fate === "sent" ? undefined : shift.report,
	...(action.kind === "start" && action.tripId !== shift.dueTripId && { refusedCount: 0, followed: null }),
});

/** A batch of which the server took nothing leaves the office as blind as one that was never sent. */
export const afterReceipt = (shift: Shift, { taken, refused }: { taken: number; refused: number }): Shift => {
	const refusedCount = taken > 0 ? 0 : shift.refusedCount + refused;
	return refusedCount === shift.refusedCount ? shift : { ...shift, refusedCount };
};

export const afterReportAnswered = (shift: Shift, { at }: ProblemReport, fate: ReportFate): Shift =>
	shift.report?.at === at ? { ...shift, report: { ...shift.report, fate } } : shift;

export const afterStopOrder = (shift: Shift, tripId: string, now: Instant): Shift => {
	const trip = sharedTrip(shift, now);
	if (trip?.id !== tripId) return shift;
	return { ...shift, stoppedTripId: tripId, withdrawal: { trip, reason: "changed" } };
};

/** Undefined if the trip, as the server now lists it, is still to be shared. */
const withdrawalReason = (
	before: TripDetail,
	listed: TripDetail | undefined,
	{ wasStopped, now }: { wasStopped: boolean; now: Instant },
): WithdrawalReason | undefined => {
	if (!listed) return "reassigned";
	if (listed.state === "in_progress") return undefined;
	if (listed.state === "cancelled") return "cancelled";
	if (listed.state === "completed") return listed.endedAutomatically ? "ended_by_itself" : "ended";
	if (before.state === "in_progress" || wasStopped) return "start_undone";
	return listed.departAt !== before.departAt && timesOf(listed).departAt > now ? "moved" : undefined;
};

/** The server's list replaces the phone's, except for the Starts and Ends still on their way. */
export const afterList = (shift: Shift, listed: TripDetail[], unsent: StartOrEnd[], now: Instant): Shift => {
	const trips = listed.map((trip) => unsent.reduce(startedOrEnded, trip));
	const next = { ...shift, stoppedTripId: null, trips };
	const before = sharedTrip({ ...shift, stoppedTripId: null }, now);
	if (!before) return sharedTrip(next, now) ? { ...next, withdrawal: null } : next;

	const wasStopped = before.id === shift.stoppedTripId;
	const reason = withdrawalReason(
		before,
		trips.find(({ id }) => id === before.id),
		{ wasStopped, now },
	);
	if (!reason) return wasStopped ? { ...next, withdrawal: null } : next;
	return {
		...next,
		dueTripId: null,
		withdrawal: { trip: before, reason },
		// A Start that was only too early does not stop the trip from being shared at its time.
		...(reason === "start_undone" && now >= timesOf(before).departAt && { undoneTripId: before.id }),
		followed: null,
	};
};
