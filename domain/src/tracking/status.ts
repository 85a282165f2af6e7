import { type Instant, MINUTE } from "../calendar";
import { type Motion, TRIP_PROBLEMS, type TripProblem } from "../contract/tracking";
import { AUTO_START_AFTER, isOpen, type TripRun } from "../trips/lifecycle";
import { arrivalForecast } from "./arrivals";
import type { Course } from "./course";
import { isFresh } from "./fix";
import { hasArrived } from "./progress";
import { finalVisits, type Run, timeOfVisit } from "./runs";
import type { Track } from "./track";

export const LATE_AFTER_MIN = 15;
const STOPPED_AFTER = 2 * MINUTE;
const WALKING_KMH = 5;
const OFF_ROUTE_AFTER = 2 * MINUTE;
/** The time that a bus needs between two trips, unless its timetable allows less. */
const TURNAROUND = 15 * MINUTE;
/** An arrival this much after its time is still on time. */
const ON_TIME = 5 * MINUTE;

export interface Situation {
	trip: Pick<TripRun, "state" | "departAt" | "startedAt">;
	course: Course;
	track: Track;
	history: Run[];
	/** The departure of the same bus's next trip. */
	nextDepartAt: Instant | null;
	now: Instant;
}

export interface Status {
	motion: Motion;
	stoppedSince: Instant | null;
	signalLost: boolean;
	problems: TripProblem[];
	percent: number;
	kmLeft: number;
	delayMin: number;
	/** Null once the bus has arrived or the trip has ended. */
	ahead: { nextIndex: number; nextAt: Instant; lastAt: Instant } | null;
	/** By how much the bus would miss its next trip; negative when it has time in hand. */
	overrun: number;
}

export const scheduledAt = ({ trip, course }: Pick<Situation, "trip" | "course">, index: number): Instant =>
	trip.departAt + course.stops[index]!.offsetMin * MINUTE;

/** The moment that arrival times are reckoned from. They stand still with the last fix, and never guess beyond it. */
export const knownAt = ({ trip, track, now }: Situation): Instant => {
	const { latest } = track.filter;
	if (trip.startedAt !== null) return latest?.at ?? trip.startedAt;
	return latest && isFresh(latest.at, now) ? latest.at : now;
};

const motionOf = ({ trip, track, now }: Situation): Motion => {
	if (!isOpen(trip.state)) return "finished";
	if (trip.state === "scheduled") return "not_started";
	const { latest } = track.filter;
	const { anchor } = track.progress;
	if (!latest || !anchor) return "no_position";
	if (!isFresh(latest.at, now)) return "signal_lost";
	return latest.at - anchor.at >= STOPPED_AFTER && (latest.speedKmh ?? 0) < WALKING_KMH
		? "stopped"
		: "moving";
};

const overrunOf = (situation: Situation, lastAt: Instant): number => {
	const { course, nextDepartAt } = situation;
	if (nextDepartAt === null) return -Infinity;
	return lastAt - Math.max(nextDepartAt - TURNAROUND, scheduledAt(situation, course.legs.length) + ON_TIME);
};

const problemsOf = ({ trip, track, now }: Situation, status: Omit<Status, "problems">): TripProblem[] => {
	if (!status.ahead) return [];
	const { offRoadSince, seen } = track.progress;
	const isRunning = trip.state === "in_progress";
	const holds: Record<TripProblem, boolean> = {
		not_started: !isRunning && now >= trip.departAt + AUTO_START_AFTER,
		signal_lost: status.signalLost,
		off_route: isRunning && offRoadSince !== null && seen!.at - offRoadSince >= OFF_ROUTE_AFTER,
		next_trip_at_risk: status.overrun > 0,
		late: isRunning && status.delayMin > LATE_AFTER_MIN,
	};
	return TRIP_PROBLEMS.filter((problem) => holds[problem]);
};

const aheadOf = (situation: Situation): Status["ahead"] => {
	const { trip, course, track, history } = situation;
	if (!isOpen(trip.state) || hasArrived(course, track.progress)) return null;
	const forecast = arrivalForecast(
		{ course, departAt: trip.departAt },
		track.progress,
		history,
		knownAt(situation),
	);
	const nextIndex = track.progress.visits.length;
	const nextAt = forecast(nextIndex);
	return { nextIndex, nextAt, lastAt: Math.max(nextAt, forecast(course.legs.length)) };
};

/** At the next stop while the trip runs, and afterwards at the last stop that it was seen at. */
const delayOf = (situation: Situation, ahead: Status["ahead"]): number => {
	if (ahead) return ahead.nextAt - scheduledAt(situation, ahead.nextIndex);
	const visits = finalVisits(situation.course, situation.track.progress);
	const index = visits.findLastIndex((visit) => !visit.isUnseen);
	return index < 0 ? 0 : timeOfVisit(visits[index]!, index) - scheduledAt(situation, index);
};

/** Rounded, and never the -0 that `Math.round` gives for a few seconds early. */
export const toMinutes = (span: number): number => Math.round(span / MINUTE) + 0;

export const statusOf = (situation: Situation): Status => {
	const { trip, course, track, now } = situation;
	const motion = motionOf(situation);
	const ahead = aheadOf(situation);
	const isThere = isOpen(trip.state)
		? !ahead
		: finalVisits(course, track.progress).length === course.stops.length;
	const done = isThere ? 1 : Math.min(0.999, track.progress.doneKm / course.lengthKm || 0);
	const status = {
		motion,
		stoppedSince: motion === "stopped" ? track.progress.anchor!.at : null,
		signalLost:
			motion === "signal_lost" || (motion === "no_position" && !isFresh(trip.startedAt ?? now, now)),
		percent: Math.round(done * 1000) / 10,
		kmLeft: Math.round((1 - done) * course.distanceKm * 10) / 10,
		delayMin: toMinutes(delayOf(situation, ahead)),
		ahead,
		overrun: ahead ? overrunOf(situation, ahead.lastAt) : -Infinity,
	};
	return { ...status, problems: problemsOf(situation, status) };
};
