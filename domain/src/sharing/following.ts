import { type Instant, SECOND } from "../calendar";
import type { TripDetail } from "../contract/trips";
import { buildCourse, type Course } from "../tracking/course";
import type { Fix } from "../tracking/fix";
import { follow, NEW_TRACK } from "../tracking/track";
import { automaticDeadline, timesOf } from "../trips/lifecycle";
import { fixOf, isAccurate, isDue, type Reading, withCredibleSpeed } from "./readings";
import { sharedTrip, type Shift } from "./shift";

// A receiver's first answer can be the place that it remembers from hours ago.
const OLDEST_FIRST_READING = 10 * SECOND;

/** Progress belongs to one trip and one list of stops. */
const keyOf = ({ id, stops }: TripDetail): string => [id, ...stops.map((stop) => stop.id)].join();

export const followedOn = ({ followed }: Shift, trip: TripDetail): Shift["followed"] =>
	followed?.key === keyOf(trip) ? followed : null;

export const courseOf = ({ stops }: TripDetail): Course =>
	buildCourse({ stops, roadLine: null, distanceKm: 0 });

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
	const from = Math.min(times.startedAt ?? times.departAt, now - OLDEST_FIRST_READING);
	const followed = followedOn(shift, trip);
	const fixes: Fix[] = [];
	for (const fix of candidates.filter(({ at }) => at >= from && at <= automaticDeadline(times))) {
		const last = fixes.at(-1) ?? followed?.last;
		if (isDue(last, fix) || (evenIfEarly && fix.at > (last?.at ?? 0)))
			fixes.push(withCredibleSpeed(last, fix));
	}
	const last = fixes.at(-1);
	if (!last) return undefined;

	const before = followed && followed.track.lastFixAt < fixes[0]!.at ? followed.track : NEW_TRACK;
	const { track } = follow({ course: courseOf(trip), departAt: times.departAt }, before, fixes);
	return { shift: { ...shift, followed: { key: keyOf(trip), last, track } }, tripId: trip.id, fixes };
};

/** When the phone last took a position for this trip. */
export const lastFixAt = (shift: Shift, trip: TripDetail): Instant | null =>
	followedOn(shift, trip)?.last.at ?? null;
