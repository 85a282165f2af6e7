import { formatClock, type Instant, MINUTE } from "../calendar";
import type { Route, TripMove } from "../contract/routes";
import { EXAMPLE_DEPARTURE, minutesBetweenClocks } from "./typed-time";

type Timetable = Pick<Route, "stops" | "usualDeparture">;

/** Some stop kept its clock time while the departure moved, as when an earlier first stop is added. */
const keepsClockTimes = (before: Timetable, after: Timetable, shiftMin: number): boolean =>
	after.stops.some(
		({ id, offsetMin }) => before.stops.find((stop) => stop.id === id)?.offsetMin === offsetMin + shiftMin,
	);

const commonest = (clocks: readonly string[]): string | undefined => {
	const counts = new Map<string, number>();
	for (const clock of clocks) counts.set(clock, (counts.get(clock) ?? 0) + 1);
	return [...counts].sort((a, b) => b[1] - a[1] || a[0].localeCompare(b[0]))[0]?.[0];
};

/**
 * The scheduled trips that should follow a new usual departure. If only the start of the route moved, all of them do,
 * by as much. Otherwise those at the old usual time do, or else those at the commonest time. None moves into the past.
 */
export const tripsToMove = <Trip extends { departAt: Instant }>(
	before: Timetable,
	after: Timetable,
	scheduled: readonly Trip[],
	now: Instant,
): { trips: Trip[]; move: TripMove } | undefined => {
	const [was, wanted] = [before.usualDeparture ?? EXAMPLE_DEPARTURE, after.usualDeparture];
	if (!wanted || wanted === before.usualDeparture) return undefined;
	const clockOf = (trip: Trip): string => formatClock(trip.departAt);
	const clocks = scheduled.map(clockOf);
	const isForAll = wanted !== was && keepsClockTimes(before, after, minutesBetweenClocks(was, wanted));
	if (!isForAll && !clocks.includes(was) && clocks.includes(wanted)) return undefined;
	const from = isForAll || clocks.includes(was) ? was : commonest(clocks);
	const shiftMin = minutesBetweenClocks(from ?? wanted, wanted);
	const trips = scheduled.filter(
		(trip) => (isForAll || clockOf(trip) === from) && Math.min(0, shiftMin) * MINUTE + trip.departAt > now,
	);
	if (shiftMin === 0 || trips.length === 0) return undefined;
	const [only, ...more] = new Set(trips.map(clockOf));
	return {
		trips,
		move: {
			trips: trips.length,
			shiftMin,
			from: more.length > 0 ? null : (only ?? null),
			staying: scheduled.length - trips.length,
		},
	};
};
