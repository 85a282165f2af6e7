import type { Instant } from "../calendar";
import { greatCircleKm } from "../geo";
import {
	AUTO_START_AFTER,
	automaticDeadline,
	isOpen,
	type LifecycleChange,
	type TripLifecycle,
} from "../trips/lifecycle";
import { ENDS_AFTER_ARRIVAL, SETS_OUT_WITHIN } from "./box-trips";
import type { Course } from "./course";
import { ERRAND } from "./incidents";
import { arrivalBy } from "./status";
import type { Track } from "./track";
import { presentHalt } from "./visits";

type Trip = Pick<TripLifecycle, "state" | "departAt" | "arriveAt" | "startedAt" | "endedAt"> &
	Partial<Pick<TripLifecycle, "startedAutomatically" | "endedAutomatically">> & { endsOnlyByHand?: boolean };

/** When a bus with a box left its first stop. Before the departure, it must have called there and gone on. */
const setOutAt = ({ departAt }: Trip, course: Course, { box, progress }: Track): Instant => {
	const {
		seen,
		visits: [left],
	} = progress;
	if (!box || !left || !seen) return Infinity;
	if (seen.at >= departAt) return left.leftAt;
	const first = course.stops[0]!;
	const hasGoneOn = !left.isSkipped && !left.isUnseen && greatCircleKm(first, seen) > first.haltKm;
	return hasGoneOn && left.leftAt >= departAt - ERRAND ? left.leftAt : Infinity;
};

/** A box also reports from a bus that nobody has taken out. */
const isParkedElsewhere = ({ stops: [first] }: Course, { filter, progress }: Track): boolean => {
	const halt = filter.latest?.fromBox && progress.visits.length === 0 ? presentHalt(progress) : null;
	return halt !== null && greatCircleKm(first!, halt) > first!.haltKm;
};

/** Any positions start a trip 15 minutes after its departure. */
const overdueStartAt = (trip: Trip, course: Course, track: Track, now: Instant): Instant => {
	const dueAt = trip.departAt + AUTO_START_AFTER;
	const { latest } = track.filter;
	const isDue = now >= dueAt && latest && latest.at >= trip.departAt - SETS_OUT_WITHIN;
	// A box's backlog comes a fix at a time, and may yet show when the bus really left.
	const mayLearnMore = latest?.fromBox && latest.at < dueAt;
	return isDue && !mayLearnMore && !isParkedElsewhere(course, track)
		? Math.max(dueAt, track.firstFixAt)
		: Infinity;
};

/** A backlog also proves that an untracked trip ran, and a box's corrects a start that was judged without it. */
const startByPositions = (trip: Trip, course: Course, track: Track, now: Instant): LifecycleChange => {
	const isSettled = trip.startedAt !== null && !(track.box && trip.startedAutomatically);
	if (isSettled || trip.state === "cancelled") return {};
	const at = Math.min(setOutAt(trip, course, track), overdueStartAt(trip, course, track, now));
	const startedAt = Math.round(Math.min(at, trip.endedAt ?? at));
	const isAsKnown = trip.startedAt !== null && (startedAt === trip.startedAt || startedAt > now);
	if (at === Infinity || isAsKnown) return {};
	return {
		state: trip.state === "scheduled" ? "in_progress" : trip.state,
		startedAt: Math.min(startedAt, now),
		startedAutomatically: true,
		untracked: false,
	};
};

const endByBox = (trip: Trip, course: Course, track: Track, now: Instant): Instant => {
	if (!track.box || trip.startedAt === null || trip.endsOnlyByHand) return Infinity;
	const afterArrival = (arrivalBy(course, track, now) ?? Infinity) + ENDS_AFTER_ARRIVAL;
	return Math.max(trip.startedAt, Math.min(afterArrival, track.box.overAt ?? Infinity));
};

/** A box's backlog also brings an automatic end forward. */
const endByItself = (trip: Trip, course: Course, track: Track, now: Instant): LifecycleChange => {
	const endedAt = Math.min(automaticDeadline(trip), endByBox(trip, course, track, now));
	const isEarlier = track.box && trip.endedAutomatically && endedAt < (trip.endedAt ?? 0);
	if (now < endedAt || !(isOpen(trip.state) || isEarlier)) return {};
	return { state: "completed", endedAt, endedAutomatically: true, untracked: trip.startedAt === null };
};

/** What time and positions do to a trip when nobody presses Start or End; null when nothing is due. */
export const automaticChange = (
	trip: Trip,
	course: Course,
	track: Track,
	now: Instant,
): LifecycleChange | null => {
	const start = startByPositions(trip, course, track, now);
	const change = { ...start, ...endByItself({ ...trip, ...start }, course, track, now) };
	return change.state ? change : null;
};
