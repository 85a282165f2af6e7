import { type Instant, MINUTE } from "../calendar";
import { leavesAt } from "../routes/stops";
import { finalVisits } from "./arriving";
import type { Course, PlannedTrip } from "./course";
import { episodesOf, haltsOnLeg } from "./episodes";
import type { Track } from "./track";
import { lengthOf, type Span, timeOfVisit } from "./visits";

/** The number of a route's latest finished trips that its arrival times learn from. */
export const TRIPS_REMEMBERED = 40;
/** Halts this near each other are at the same place. */
export const SAME_PLACE_KM = 2;

/** A finished trip's times at one stop, in minutes after its planned departure. */
export interface PastStop {
	reached: number;
	left: number;
	/** When it would have passed evenly spaced places on the leg to this stop, had it made no halt on it. */
	marks: number[];
	halts: { share: number; minutes: number }[];
	/** False where the times are filled in from the stops around it. */
	wasSeen: boolean;
}

/** A finished trip, laid on the stops that the route has now. */
export interface PastTrip {
	departAt: Instant;
	stops: PastStop[];
}

const assumed = (reached: number, left = reached): PastStop => ({
	...{ reached, left },
	...{ marks: [], halts: [], wasSeen: false },
});

export const timetableTrip = ({ course, departAt }: PlannedTrip): PastTrip => ({
	departAt,
	stops: course.stops.map((stop) => assumed(stop.offsetMin, leavesAt(stop))),
});

const stoodBefore = (halts: Span[], at: Instant): number =>
	halts.reduce((sum, { from, to }) => sum + Math.max(0, Math.min(to, at) - from), 0);

/** Stops are matched by id, so what was learned outlives an edit of the route. Null if under two stops match. */
export const pastTripOf = (course: Course, past: PlannedTrip, { progress, log }: Track): PastTrip | null => {
	const minutes = (at: Instant): number => (at - past.departAt) / MINUTE;
	const visits = finalVisits(past.course, progress);
	const episodes = episodesOf(log);
	const pastIndexes = new Map(past.course.stops.map((stop, index) => [stop.id, index]));

	let lastLeft = -Infinity;
	const seen = course.stops.map((stop, index): PastStop | undefined => {
		const pastIndex = pastIndexes.get(stop.id) ?? -1;
		const [before, visit] = [visits[pastIndex - 1], visits[pastIndex]];
		if (!visit || visit.isUnseen || minutes(visit.at) < lastLeft) return undefined;
		lastLeft = minutes(visit.leftAt);
		const times = { ...assumed(minutes(timeOfVisit(visit, index)), lastLeft), wasSeen: true };
		const isSameLeg = past.course.stops[pastIndex - 1]?.id === course.stops[index - 1]?.id;
		if (!isSameLeg || !before || before.isUnseen) return times;
		const halts = haltsOnLeg(episodes, { from: before.leftAt, to: visit.at });
		return {
			...times,
			marks: visit.marks.map((mark) => minutes(Math.max(mark, before.leftAt) - stoodBefore(halts, mark))),
			halts: halts.map((halt) => ({ share: halt.share, minutes: lengthOf(halt) / MINUTE })),
		};
	});
	if (seen.filter(Boolean).length < 2) return null;

	const offsetOf = (index: number): number => course.stops[index]!.offsetMin;
	const fillIn = (index: number): number => {
		const before = seen.findLastIndex((stop, other) => stop && other < index);
		const after = seen.findIndex((stop, other) => stop && other > index);
		const [from, to] = [seen[before], seen[after]];
		if (!from) return to!.reached - (offsetOf(after) - offsetOf(index));
		const planned = offsetOf(index) - offsetOf(before);
		if (!to) return from.left + planned;
		return from.left + (to.reached - from.left) * (planned / (offsetOf(after) - offsetOf(before)) || 0);
	};
	return { departAt: past.departAt, stops: seen.map((stop, index) => stop ?? assumed(fillIn(index))) };
};

export const totalMinutes = (halts: { minutes: number }[]): number =>
	halts.reduce((sum, { minutes }) => sum + minutes, 0);

/** The minutes that the trip was on the move from `share` of the way to stop `index`. */
export const drivingLeft = ({ stops }: PastTrip, index: number, share: number): number => {
	const { marks, reached, halts } = stops[index]!;
	const end = reached - totalMinutes(halts);
	const place = share * (marks.length + 1);
	const part = Math.min(marks.length, Math.floor(place));
	const from = marks[part - 1] ?? stops[index - 1]!.left;
	return Math.max(0, end - (from + ((marks[part] ?? end) - from) * (place - part)));
};
