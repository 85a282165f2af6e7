import { HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import type { Course, CourseStop, PlannedTrip } from "./course";
import { isFresh, type Moment } from "./fix";
import { hasReached, isAt, type Passing } from "./passing";
import { type Halt, isEarly, lengthOf, presentHalt, type Progress, type Span, type Visit } from "./visits";

/** A parked phone wanders less than this. A crawl adds up until it is more. */
export const DRIFT_KM = 0.1;
const SHORTEST_HALT = MINUTE;
/** Moving about a yard does not end a halt, and nor does a stray fix or two. */
const YARD_KM = 0.25;
const STRAYS_FOR = 5 * MINUTE;
const MOVING_OFF_KM = 0.5;
const MOVING_OFF_KMH = 40;

/** The latest halt once the bus has been seen `here`. */
export const haltAfter = ({ halt, anchor, seen }: Progress, here: Moment): Halt | null => {
	if (
		halt &&
		(halt.to === seen?.at || here.at - halt.to <= STRAYS_FOR) &&
		greatCircleKm(halt, here) <= YARD_KM
	)
		return { ...halt, to: here.at };
	if (!anchor || !seen || halt?.to === seen.at) return halt;
	const km = greatCircleKm(anchor, here);
	// A standing phone reports seldom, so a short halt may show only as a hop that took too long.
	const to = km < DRIFT_KM ? here.at : Math.round(here.at - (km / MOVING_OFF_KMH) * HOUR);
	const isHalt =
		to - anchor.at >= SHORTEST_HALT && (km < DRIFT_KM || (km <= MOVING_OFF_KM && isFresh(seen.at, here.at)));
	return isHalt ? { lat: anchor.lat, lng: anchor.lng, from: anchor.at, to } : halt;
};

const isOffPin = (stop: CourseStop, { approach }: Progress): boolean =>
	stop.approximate === true || !hasReached(stop, approach);

const hasDrivenThrough = ({ at, leftAt }: Pick<Passing, "at" | "leftAt">): boolean =>
	leftAt - at < SHORTEST_HALT;

/** A good part of a stop's planned halt, made near it, is the call even if the bus also crosses the pin. */
const isPlannedHalt = ({ haltMin = 0 }: CourseStop, halt: Span | null): boolean =>
	halt !== null && haltMin > 0 && lengthOf(halt) >= (haltMin * MINUTE) / 3;

/** Where the pin cannot tell, the bus called at its next stop when it stood near it. */
export const visitOf = (
	{ stops }: Course,
	progress: Progress,
	passing: Passing,
	isUnseen: boolean,
): Omit<Visit, "marks"> => {
	const { stood, visits } = progress;
	const stop = stops[visits.length]!;
	if (!isOffPin(stop, progress) && !(hasDrivenThrough(passing) && isPlannedHalt(stop, stood)))
		// It may have crossed the pin on its way to the place where it waited.
		return { ...passing, leftAt: Math.max(passing.leftAt, stood?.to ?? 0), isUnseen };
	const call = stood && { at: stood.from, leftAt: stood.to, isSkipped: false, isEstimated: false };
	return { ...(call ?? passing), isUnseen: isUnseen && !stood, isOffPin: true };
};

/** A bus that came early has stood near the stop until its time. */
const hasWaited = (planned: PlannedTrip, index: number, leftAt: Instant, halt: Span): boolean =>
	isEarly(planned, index, leftAt) && !isEarly(planned, index, halt.to);

const isLikelierCall = (planned: PlannedTrip, index: number, call: Span | null, halt: Span): boolean =>
	!call || lengthOf(halt) >= lengthOf(call) || hasWaited(planned, index, call.to, halt);

const withHalt = (planned: PlannedTrip, { visits }: Progress, halt: Halt): Visit | null => {
	const index = visits.length - 1;
	const visit = visits[index]!;
	if (visit.isOffPin && isLikelierCall(planned, index, { from: visit.at, to: visit.leftAt }, halt)) {
		const at = Math.max(halt.from, visits[index - 1]?.leftAt ?? 0);
		return { ...visit, at, leftAt: halt.to, isSkipped: false, isEstimated: false, isUnseen: false };
	}
	const stop = planned.course.stops[index]!;
	const isStillWaiting = visit.leftAt > halt.from && !isAt(stop, halt);
	return isStillWaiting ||
		(hasDrivenThrough(visit) && isPlannedHalt(stop, halt)) ||
		hasWaited(planned, index, visit.leftAt, halt)
		? { ...visit, leftAt: halt.to }
		: null;
};

/** Counts a halt as the call at the next stop, or at the one just passed, if it is near enough and fits best. */
export const creditHalt = (planned: PlannedTrip, progress: Progress, halt: Halt): Progress => {
	const index = progress.visits.length;
	const [last, next] = [planned.course.stops[index - 1], planned.course.stops[index]!];
	const [behindKm, aheadKm] = [last ? greatCircleKm(last, halt) : Infinity, greatCircleKm(next, halt)];
	if (aheadKm <= next.haltKm && aheadKm <= behindKm) {
		const isNew = halt.from >= (progress.visits.at(-1)?.leftAt ?? 0);
		if (!isNew || !isLikelierCall(planned, index, progress.stood, halt)) return progress;
		return { ...progress, stood: { from: halt.from, to: halt.to } };
	}
	const visit = last && behindKm <= last.haltKm && !progress.stood && withHalt(planned, progress, halt);
	if (!visit || hasReached(next, progress.approach)) return progress;
	return { ...progress, visits: [...progress.visits.slice(0, -1), visit] };
};

/** When the bus came to its next stop, if it has. */
export const cameToNextAt = ({ stops }: Course, progress: Progress): Instant | null => {
	const { approach, stood, visits } = progress;
	const stop = stops[visits.length]!;
	// Short of an exact pin, a halt that is over was only traffic, or else passing the stop will show it.
	if (stood && isOffPin(stop, progress) && (stop.approximate || stood.to === progress.seen?.at))
		return stood.from;
	if (stood && isPlannedHalt(stop, stood))
		return Math.min(stood.from, hasReached(stop, approach) ? approach.at : Infinity);
	return hasReached(stop, approach) ? approach.at : null;
};

/** The bus is at its next stop's pin, or stands near enough to be calling there. */
export const isAtNextStop = ({ stops }: Course, progress: Progress): boolean => {
	const stop = stops[progress.visits.length]!;
	const halt = presentHalt(progress);
	if (
		halt &&
		greatCircleKm(stop, halt) <= stop.haltKm &&
		(isOffPin(stop, progress) || isAt(stop, halt) || isPlannedHalt(stop, halt))
	)
		return true;
	return progress.seen !== null && hasReached(stop, progress.approach) && isAt(stop, progress.seen);
};
