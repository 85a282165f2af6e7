import { type Instant, MINUTE } from "../calendar";
import type { Course } from "./course";
import { hasServed } from "./passing";
import type { Journey, Progress, Visit } from "./progress";

/** The number of a route's latest finished trips that it learns from. */
export const RUNS_REMEMBERED = 40;

/** A finished trip's times at one stop, in minutes after its planned departure. */
export interface RunStop {
	reached: number;
	left: number;
	marks: number[];
	/** False where the times are filled in from the stops around it. */
	wasSeen: boolean;
}

/** A finished trip, laid on the stops that the route has now. */
export interface Run {
	departAt: Instant;
	stops: RunStop[];
}

/** The visits of a trip that has ended, with the stop at which it ended. */
export const finalVisits = ({ stops }: Course, { visits, approach, marks }: Progress): Visit[] => {
	if (!approach || !hasServed(stops[visits.length]!, approach)) return visits;
	const { at, leftAt, inGap } = approach;
	const floor = visits.at(-1)?.leftAt ?? 0;
	const times = { at: Math.max(at, floor), leftAt: Math.max(leftAt, floor) };
	return [...visits, { ...times, marks, isEstimated: inGap, isSkipped: false, isUnseen: false }];
};

/** A timetable gives the departure from the first stop, and the arrival at the others. */
export const timeOfVisit = (visit: Pick<Visit, "at" | "leftAt">, index: number): Instant =>
	index === 0 ? visit.leftAt : visit.at;

export const timetableRun = ({ stops }: Course, departAt: Instant): Run => ({
	departAt,
	stops: stops.map(({ offsetMin }) => ({ reached: offsetMin, left: offsetMin, marks: [], wasSeen: false })),
});

/** Stops are matched by id, so what was learned outlives an edit of the route. Null if under two stops match. */
export const runOf = (course: Course, past: Journey, progress: Progress): Run | null => {
	const minutes = (at: Instant): number => (at - past.departAt) / MINUTE;
	const visits = finalVisits(past.course, progress);
	const pastIndexes = new Map(past.course.stops.map((stop, index) => [stop.id, index]));

	let lastLeft = -Infinity;
	const seen = course.stops.map((stop, index): RunStop | undefined => {
		const pastIndex = pastIndexes.get(stop.id) ?? -1;
		const visit = visits[pastIndex];
		if (!visit || visit.isUnseen || minutes(visit.at) < lastLeft) return undefined;
		lastLeft = minutes(visit.leftAt);
		const isSameLeg = past.course.stops[pastIndex - 1]?.id === course.stops[index - 1]?.id;
		const marks = isSameLeg && !visits[pastIndex - 1]?.isUnseen ? visit.marks.map(minutes) : [];
		return { reached: minutes(timeOfVisit(visit, index)), left: lastLeft, marks, wasSeen: true };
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
	return {
		departAt: past.departAt,
		stops: seen.map(
			(stop, index) => stop ?? { reached: fillIn(index), left: fillIn(index), marks: [], wasSeen: false },
		),
	};
};

/** When the run was `share` of the way to stop `index`. */
export const minutesAt = ({ stops }: Run, index: number, share: number): number => {
	const { marks, reached } = stops[index]!;
	const place = share * (marks.length + 1);
	const part = Math.min(marks.length, Math.floor(place));
	const from = marks[part - 1] ?? stops[index - 1]!.left;
	return from + ((marks[part] ?? reached) - from) * (place - part);
};
