import { type Instant, SECOND, toIso } from "../calendar";
import type { TripDetail } from "../contract/trips";
import { buildCourse } from "../tracking/course";
import type { Fix } from "../tracking/fix";
import { follow, NEW_TRACK, type Track } from "../tracking/track";
import { automaticDeadline, isOpen, timesOf } from "../trips/lifecycle";
import { fixOf, isAccurate, isDue, type Reading } from "./readings";

/** A press of Start or End, with its own time. */
export interface Press {
	kind: "start" | "end";
	tripId: string;
	at: Instant;
}

/** What a driver's phone knows, with or without a connection. */
export interface Shift {
	memberId: string;
	/** The server's last list, with the presses that it has not had yet. Null until the first list. */
	trips: TripDetail[] | null;
	/** A trip that the server has said not to share, until the next list. */
	stoppedTripId: string | null;
	/** The trip that the office last took off this phone, until the driver has seen it. */
	withdrawn: TripDetail | null;
	run: { key: string; last: Fix; track: Track } | null;
}

// A receiver's first answer can be the place that it remembers from hours ago.
const OLDEST_FIRST_READING = 10 * SECOND;

export const newShift = (memberId: string): Shift => ({
	memberId,
	trips: null,
	stoppedTripId: null,
	withdrawn: null,
	run: null,
});

/** The latest to have started comes first. */
export const runningTrips = ({ trips }: Shift): TripDetail[] =>
	(trips ?? [])
		.filter(({ state }) => state === "in_progress")
		.sort((a, b) => (timesOf(b).startedAt ?? 0) - (timesOf(a).startedAt ?? 0));

/** The one trip whose position is shared at this time, if any. */
export const sharedTrip = (shift: Shift, at: Instant): TripDetail | undefined =>
	runningTrips(shift).find(
		(trip) => trip.id !== shift.stoppedTripId && at <= automaticDeadline(timesOf(trip)),
	);

const pressed = (trip: TripDetail, { kind, tripId, at }: Press): TripDetail => {
	if (trip.id !== tripId || !isOpen(trip.state)) return trip;
	return kind === "start"
		? { ...trip, state: "in_progress", startedAt: trip.startedAt ?? toIso(at) }
		: { ...trip, state: "completed", endedAt: toIso(at) };
};

export const afterPress = (shift: Shift, press: Press): Shift => ({
	...shift,
	trips: shift.trips?.map((trip) => pressed(trip, press)) ?? null,
	withdrawn: null,
	run: press.kind === "start" ? null : shift.run,
});

export const afterStopOrder = (shift: Shift, tripId: string, now: Instant): Shift => {
	const trip = sharedTrip(shift, now);
	return trip?.id === tripId ? { ...shift, stoppedTripId: tripId, withdrawn: trip } : shift;
};

/** The server's list replaces the phone's, except for the presses still on their way. */
export const afterList = (shift: Shift, listed: TripDetail[], unsent: Press[], now: Instant): Shift => {
	const next = { ...shift, stoppedTripId: null, trips: listed.map((trip) => unsent.reduce(pressed, trip)) };
	const before = sharedTrip(shift, now);
	if (before && !runningTrips(next).some(({ id }) => id === before.id)) return { ...next, withdrawn: before };
	return !before && sharedTrip(next, now) ? { ...next, withdrawn: null } : next;
};

/** Progress belongs to one trip and one list of stops. */
const runKeyOf = ({ id, stops }: TripDetail): string => [id, ...stops.map((stop) => stop.id)].join();

const runOf = ({ run }: Shift, trip: TripDetail): Shift["run"] => (run?.key === runKeyOf(trip) ? run : null);

/**
 * Picks the readings that are to be sent, and follows the bus along its stops as the server will, so the next
 * stop stays right in a dead zone. `evenIfEarly` is for the last reading before End.
 */
export const afterReadings = (
	shift: Shift,
	readings: Reading[],
	now: Instant,
	{ evenIfEarly = false } = {},
): { shift: Shift; tripId: string; fixes: Fix[] } | undefined => {
	const candidates = readings
		.filter(isAccurate)
		.map(fixOf)
		.sort((a, b) => a.at - b.at);
	const trip = sharedTrip(shift, candidates[0]?.at ?? now);
	if (!trip) return undefined;

	const times = timesOf(trip);
	const from = Math.min(times.startedAt ?? now, now - OLDEST_FIRST_READING);
	const run = runOf(shift, trip);
	const fixes: Fix[] = [];
	for (const fix of candidates.filter(({ at }) => at >= from && at <= automaticDeadline(times))) {
		const last = fixes.at(-1) ?? run?.last;
		if (isDue(last, fix) || (evenIfEarly && fix.at > (last?.at ?? 0))) fixes.push(fix);
	}
	const last = fixes.at(-1);
	if (!last) return undefined;

	const before = run && run.track.lastFixAt < fixes[0]!.at ? run.track : NEW_TRACK;
	const course = buildCourse({ stops: trip.stops, roadLine: null, distanceKm: 0 });
	const { track } = follow({ course, departAt: times.departAt }, before, fixes);
	return { shift: { ...shift, run: { key: runKeyOf(trip), last, track } }, tripId: trip.id, fixes };
};

/** The index of the stop that the bus is at or heading for. */
export const nextStopIndex = (shift: Shift, trip: TripDetail): number =>
	runOf(shift, trip)?.track.progress.visits.length ?? 0;

/** When the phone last took a position for this trip. */
export const lastFixAt = (shift: Shift, trip: TripDetail): Instant | null =>
	runOf(shift, trip)?.last.at ?? null;
