import { type Instant, MINUTE } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import { ARRIVAL_KM, arrivalKmOf, type Course } from "./course";
import { visitOf } from "./halts";
import { hasReached, hasServed, isAt } from "./passing";
import { type Halt, lengthOf, type Progress, type Visit } from "./visits";

export const ARRIVES_AFTER = 5 * MINUTE;
/** Reaching the pin this soon after standing short of it means that the standing was traffic. */
const HELD_UP_FOR = 30 * MINUTE;
/** Where several stops lie round the last one, this much of their time must have run. */
const LEAST_SHARE_OF_TIME = 0.75;

const hasHadTimeToEnd = ({ legs }: Course, { visits }: Progress, at: Instant): boolean => {
	const minutes = legs.slice(visits.length - 1).reduce((sum, leg) => sum + leg.minutes, 0);
	return at - visits.at(-1)!.leftAt >= LEAST_SHARE_OF_TIME * minutes * MINUTE;
};

/** Whether a bus that is still standing there at that time is at the end of its trip. */
export const isAtTheEnd = (course: Course, progress: Progress, place: LatLng, at: Instant): boolean => {
	const { visits } = progress;
	const rangeKm = arrivalKmOf(course);
	const legs = course.legs.slice(visits.length - 1);
	if (visits.length === 0 || legs.some(({ to }) => greatCircleKm(to, place) > Math.max(rangeKm, to.haltKm)))
		return false;
	if (greatCircleKm(course.stops.at(-1)!, place) > rangeKm) return false;
	const { from, to } = legs[0]!;
	if (legs.length === 1 && greatCircleKm(to, place) < greatCircleKm(from, place)) return true;
	return hasHadTimeToEnd(course, progress, at);
};

/** The bus stands at its last stop, and has left out one that lies beside or beyond it, which it will never pass. */
export const hasCutShort = (course: Course, progress: Progress, halt: Halt): boolean => {
	const [last, index] = [course.stops.at(-1)!, progress.visits.length];
	if (index === 0 || index === course.legs.length || progress.arrivedAt !== null) return false;
	const hasPulledIn =
		(!last.approximate && isAt(last, halt)) ||
		(lengthOf(halt) >= ARRIVES_AFTER && greatCircleKm(last, halt) <= ARRIVAL_KM);
	return (
		hasPulledIn &&
		course.stops.slice(index, -1).every((stop) => greatCircleKm(stop, halt) > stop.haltKm) &&
		hasHadTimeToEnd(course, progress, halt.to) &&
		!isAtTheEnd(course, progress, halt, halt.to)
	);
};

export const arrivedAfter = (course: Course, progress: Progress, halt: Halt): Instant | null =>
	progress.arrivedAt ??
	(lengthOf(halt) >= ARRIVES_AFTER && isAtTheEnd(course, progress, halt, halt.to) ? halt.from : null);

/** When the bus reached its last stop's pin, or came to stand near it. */
export const arrivalOf = ({ stops }: Course, { visits, approach, arrivedAt }: Progress): Instant | null => {
	const stop = stops.at(-1)!;
	const pinAt = visits.length === stops.length - 1 && hasReached(stop, approach) ? approach.at : null;
	if (pinAt === null || arrivedAt === null) return pinAt ?? arrivedAt;
	return stop.approximate || pinAt - arrivedAt > HELD_UP_FOR ? arrivedAt : pinAt;
};

export const hasArrived = (course: Course, progress: Progress): boolean =>
	arrivalOf(course, progress) !== null;

/** The visits of a trip that has ended, with the stop at which it ended. */
export const finalVisits = (course: Course, progress: Progress): Visit[] => {
	const { visits, approach, marks, stood } = progress;
	const floor = visits.at(-1)?.leftAt ?? 0;
	const arrivedAt = arrivalOf(course, progress);
	const ending = (at: Instant, leftAt: Instant, isEstimated: boolean): Visit => ({
		...{ at: Math.max(at, floor), leftAt: Math.max(at, leftAt, floor), marks },
		...{ isEstimated, isSkipped: false, isUnseen: false },
	});
	if (arrivedAt !== null) {
		const left = course.stops.length - visits.length;
		const [passedAt, isInGap] = [
			Math.min(arrivedAt, stood?.from ?? approach?.at ?? arrivedAt),
			approach?.inGap,
		];
		const between = Array.from({ length: left - 1 }, () => ending(passedAt, passedAt, true));
		return [...visits, ...between, ending(arrivedAt, arrivedAt, progress.arrivedAt === null && !!isInGap)];
	}
	const isLast = visits.length === course.legs.length;
	if (!approach) return visits;
	const isNear = isLast && approach.missKm <= Math.min(arrivalKmOf(course), course.legs.at(-1)!.km / 4);
	if (!isNear && !hasServed(course.stops[visits.length]!, approach)) return visits;
	const passing = { at: approach.at, leftAt: approach.leftAt, isEstimated: approach.inGap, isSkipped: false };
	const { at, leftAt, isEstimated } = visitOf(course, progress, passing, false);
	return [...visits, ending(at, leftAt, isEstimated)];
};
