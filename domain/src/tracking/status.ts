import { HOUR, type Instant, MINUTE } from "../calendar";
import type { ReportKind } from "../contract/driver-reports";
import { type Motion, TRIP_PROBLEMS, type TripProblem } from "../contract/tracking";
import { AUTO_START_AFTER, isOpen, type TripLifecycle } from "../trips/lifecycle";
import { arrivalForecast } from "./arrivals";
import { arrivalOf, ARRIVES_AFTER, finalVisits, isAtTheEnd } from "./arriving";
import { type Course, type PlannedTrip, scheduledAt } from "./course";
import { ownDelay } from "./delay";
import { type DriverReport, isReportCurrent, kindOfReport } from "./driver-reports";
import { isFresh } from "./fix";
import {
	DEFAULT_LONG_HALT_MIN,
	type Incident,
	incidentsOf,
	type MissedStop,
	missedStopsOf,
	seatsAffected,
	type SeatsByStop,
} from "./incidents";
import { type Learned, NOTHING_LEARNED, usualSilenceMin } from "./learning";
import type { PastTrip } from "./past-trips";
import type { Track } from "./track";
import { lengthOf, presentHalt, timeOfVisit } from "./visits";
import { distancesOf } from "./whereabouts";

export const LATE_AFTER_MIN = 15;
const STOPPED_AFTER = 2 * MINUTE;
const WALKING_KMH = 5;
/** The time that a bus needs between two trips, unless its timetable allows less. */
const TURNAROUND = 15 * MINUTE;
/** An arrival this much after its time is still on time. */
const ON_TIME_MIN = 5;
const MISSED_STOP_SHOWN_FOR = HOUR;

/** All that is known of a trip at one moment. */
export interface TrackedTrip {
	trip: Pick<TripLifecycle, "state" | "departAt" | "startedAt"> & { startedByOffice?: boolean };
	course: Course;
	track: Track;
	history: PastTrip[];
	learned?: Learned;
	/** Needed only where `missedStopsOf` finds any. */
	seats?: SeatsByStop;
	longHaltMin?: number;
	/** The driver's latest, unless it is known to be over. */
	report?: DriverReport | null;
	/** The departure of the same bus's next trip. */
	nextDepartAt: Instant | null;
	now: Instant;
}

export interface Status {
	motion: Motion;
	stoppedSince: Instant | null;
	signalLost: boolean;
	inUsualDeadZone: boolean;
	problems: TripProblem[];
	reported?: ReportKind;
	/** With those that are over. None from after the arrival. */
	incidents: Incident[];
	missedStops: (MissedStop & { seats: number; isRecent: boolean })[];
	arrivedAt: Instant | null;
	percent: number;
	kmLeft: number;
	delayMin: number;
	/** Null once the bus has arrived or the trip has ended. */
	ahead: { nextIndex: number; nextAt: Instant; lastAt: Instant } | null;
	/** By how much the bus would miss its next trip; negative when it has time in hand. */
	overrun: number;
}

export const plannedOf = ({ trip, course }: Pick<TrackedTrip, "trip" | "course">): PlannedTrip => ({
	course,
	departAt: trip.departAt,
});

/** The moment that arrival times are reckoned from. They stand still with the last fix, and never guess beyond it. */
export const knownAt = ({ trip, track, now }: TrackedTrip): Instant => {
	const { latest } = track.filter;
	// When Start was pressed says nothing of where the bus is.
	if (trip.startedAt !== null) return latest?.at ?? trip.departAt;
	return latest && isFresh(latest.at, now) ? latest.at : now;
};

/** With no speed, it stands if its latest fix has not moved it on. */
const isStanding = ({ filter, progress }: Track): boolean => {
	const hasStayed = presentHalt(progress) !== null || progress.anchor?.at !== progress.seen?.at;
	return (filter.latest?.speedKmh ?? (hasStayed ? 0 : Infinity)) < WALKING_KMH;
};

/** A driver who parks near the last stop and switches the phone off has arrived too. */
export const arrivalBy = (course: Course, track: Track, now: Instant): Instant | null => {
	const { progress } = track;
	const { anchor, seen } = progress;
	const hasGoneQuiet = anchor && seen && !isFresh(seen.at, now) && isStanding(track);
	return (
		arrivalOf(course, progress) ??
		(hasGoneQuiet && isAtTheEnd(course, progress, seen, now) ? anchor.at : null)
	);
};

const arrivedAtOf = ({ trip, course, track, now }: TrackedTrip): Instant | null =>
	isOpen(trip.state)
		? arrivalBy(course, track, now)
		: (finalVisits(course, track.progress)[course.legs.length]?.at ?? null);

const motionOf = ({ trip, track, now }: TrackedTrip, arrivedAt: Instant | null): Motion => {
	if (!isOpen(trip.state)) return "finished";
	if (trip.state === "scheduled") return "not_started";
	const { latest } = track.filter;
	if (!latest) return "no_position";
	if (arrivedAt !== null && (track.progress.arrivedAt !== null || now - arrivedAt >= ARRIVES_AFTER))
		return "arrived";
	if (!isFresh(latest.at, now)) return "signal_lost";
	const halt = presentHalt(track.progress);
	return halt && lengthOf(halt) >= STOPPED_AFTER && isStanding(track) ? "stopped" : "moving";
};

/** A dead zone is usual for half as long again as it usually lasts, and five minutes more. */
const isInUsualDeadZone = ({ track, learned = NOTHING_LEARNED, now }: TrackedTrip): boolean => {
	const latest = track.filter.latest!;
	return now - latest.at <= (1.5 * usualSilenceMin(learned, latest) + 5) * MINUTE;
};

/** Only a delay that the bus itself has shown can put its next trip at risk. */
const overrunOf = (tracked: TrackedTrip, lastAt: Instant): number => {
	const { course, nextDepartAt, track } = tracked;
	if (nextDepartAt === null || !track.filter.latest) return -Infinity;
	const onTimeUntil = scheduledAt(plannedOf(tracked), course.legs.length) + ON_TIME_MIN * MINUTE;
	return lastAt - Math.max(nextDepartAt - TURNAROUND, onTimeUntil);
};

const problemsOf = ({ trip, track, now }: TrackedTrip, status: Omit<Status, "problems">): TripProblem[] => {
	const missed = status.missedStops.flatMap(({ problem, isRecent }) => (isRecent ? problem : []));
	if (!status.ahead) return TRIP_PROBLEMS.filter((problem) => missed.some((other) => other === problem));
	if (trip.state === "scheduled") return now >= trip.departAt + AUTO_START_AFTER ? ["not_started"] : [];
	const holding = new Set<TripProblem | false>([
		status.signalLost && !status.inUsualDeadZone && "signal_lost",
		status.overrun > 0 && status.delayMin > ON_TIME_MIN && "next_trip_at_risk",
		status.delayMin > LATE_AFTER_MIN && "late",
		...status.incidents.map(({ problem, to }) => to === track.progress.seen?.at && problem),
		...missed,
	]);
	return TRIP_PROBLEMS.filter((problem) => holding.has(problem));
};

/** Rounded, and never the -0 that `Math.round` gives for a few seconds early. */
export const toMinutes = (span: number): number => Math.round(span / MINUTE) + 0;

type Outlook = Pick<Status, "ahead" | "delayMin">;

const outlookOf = (tracked: TrackedTrip): Outlook => {
	const { trip, course, track, history, now } = tracked;
	const planned = plannedOf(tracked);
	const forecast = arrivalForecast(planned, track, history, knownAt(tracked));
	const nextIndex = track.progress.visits.length;
	const nextAt = forecast(nextIndex);
	const ahead = { nextIndex, nextAt, lastAt: Math.max(nextAt, forecast(course.legs.length)) };
	const isOverdue = trip.state === "scheduled" && knownAt(tracked) === now && nextIndex === 0;
	const delay = isOverdue
		? Math.max(0, now - scheduledAt(planned, 0))
		: ownDelay(planned, track, forecast) * MINUTE;
	return { ahead, delayMin: toMinutes(delay) };
};

/** The delay is that at the last stop where the bus was seen. */
const afterTheEnd = (tracked: TrackedTrip, arrivedAt: Instant | null): Outlook => {
	const visits = finalVisits(tracked.course, tracked.track.progress);
	const index =
		arrivedAt === null ? visits.findLastIndex((visit) => !visit.isUnseen) : tracked.course.legs.length;
	const delay =
		index < 0
			? 0
			: (arrivedAt ?? timeOfVisit(visits[index]!, index)) - scheduledAt(plannedOf(tracked), index);
	return { ahead: null, delayMin: toMinutes(delay) };
};

/** What has gone wrong on the way. An arrival or an End does not hide it, since a backlog may come with or after them. */
const faultsOf = (
	tracked: TrackedTrip,
	arrivedAt: Instant | null,
): Pick<Status, "incidents" | "missedStops"> => {
	const { trip, track, seats = {}, now } = tracked;
	const isRunning = trip.state === "in_progress";
	if (!isRunning && trip.state !== "completed") return { incidents: [], missedStops: [] };
	const { learned = NOTHING_LEARNED, longHaltMin = DEFAULT_LONG_HALT_MIN } = tracked;
	const planned = plannedOf(tracked);
	return {
		incidents: incidentsOf(planned, track, learned, longHaltMin).filter(
			({ kind, from, to }) => (kind === "halt" ? to : from) < (arrivedAt ?? Infinity),
		),
		missedStops: missedStopsOf(planned, track)
			.map((missed) => ({
				...missed,
				seats: seatsAffected(planned, seats, missed),
				isRecent: isRunning && now - missed.at <= MISSED_STOP_SHOWN_FOR,
			}))
			.filter((missed) => missed.seats > 0),
	};
};

export const statusOf = (tracked: TrackedTrip): Status => {
	const { trip, course, track, learned = NOTHING_LEARNED, now } = tracked;
	const arrivedAt = arrivedAtOf(tracked);
	const motion = motionOf(tracked, arrivedAt);
	const outlook =
		isOpen(trip.state) && arrivedAt === null ? outlookOf(tracked) : afterTheEnd(tracked, arrivedAt);
	const { totalKm, kmLeft } = distancesOf(course, learned.roads, track.progress);
	const done = totalKm > 0 ? 1 - kmLeft / totalKm : track.progress.doneKm / course.lengthKm || 0;
	// The office may start a trip whose bus has nothing to send positions with.
	const neverCame = motion === "no_position" && !trip.startedByOffice && !isFresh(trip.startedAt ?? now, now);
	const status = {
		...outlook,
		...faultsOf(tracked, arrivedAt),
		motion,
		stoppedSince: motion === "stopped" ? track.progress.halt!.from : null,
		signalLost: motion === "signal_lost" || neverCame,
		inUsualDeadZone: motion === "signal_lost" && isInUsualDeadZone(tracked),
		arrivedAt,
		percent: arrivedAt === null ? Math.round(Math.max(0, Math.min(0.999, done)) * 1000) / 10 : 100,
		kmLeft: arrivedAt === null ? Math.max(0, Math.round(kmLeft * 10) / 10) : 0,
		overrun: outlook.ahead ? overrunOf(tracked, outlook.ahead.lastAt) : -Infinity,
	};
	const problems = problemsOf(tracked, status);
	const { report } = tracked;
	return report && status.ahead && isReportCurrent(report, track, now)
		? { ...status, problems: ["driver_report", ...problems], reported: kindOfReport(report) }
		: { ...status, problems };
};
