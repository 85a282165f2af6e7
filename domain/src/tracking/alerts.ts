import { type Instant, MINUTE } from "../calendar";
import type { TripProblem } from "../contract/tracking";
import {
	episodeText,
	LASTING_PROBLEMS,
	type LastingProblem,
	lastingText,
	missedStopText,
} from "./alert-texts";
import { scheduledAt } from "./course";
import { plainDelay } from "./delay";
import { RESUMES_WITHIN } from "./episodes";
import { LATE_AFTER_MIN, plannedOf, type Status, toMinutes, type TrackedTrip } from "./status";
import type { Span } from "./visits";

/** One problem of one trip, from when it began until it was over. */
export interface Alert {
	problem: TripProblem;
	/** Tells it from the trip's other alerts of that problem: its stop's id, or else when it began. */
	key: string;
	since: Instant;
	/** Null while a lasting problem lasts. For the others it is `since`. */
	until: Instant | null;
	lat: number | null;
	lng: number | null;
	text: string;
	/** False for a loss of signal that kept within a usual dead zone, which is noted only to learn from. */
	isRaised: boolean;
}

/** A delay that hovers round its limit is one event, so it must fall this far below the limit to be over. */
const CLEAR_BY_MIN = 5;

const isOver = ({ problem }: Alert, tracked: TrackedTrip, status: Status): boolean => {
	if (!status.ahead) return true;
	if (problem === "signal_lost") return !status.signalLost;
	if (status.problems.includes(problem)) return false;
	if (problem === "late") {
		// The delay gives the bus the benefit of every doubt, so the timetable and the forecast must both agree.
		const { nextAt, nextIndex } = status.ahead;
		const planned = plannedOf(tracked);
		const expectedMin = toMinutes(nextAt - scheduledAt(planned, nextIndex));
		const plainMin = Math.round(plainDelay(planned, tracked.track.progress, tracked.history));
		return Math.max(status.delayMin, expectedMin, plainMin) <= LATE_AFTER_MIN - CLEAR_BY_MIN;
	}
	return problem !== "next_trip_at_risk" || status.overrun <= -CLEAR_BY_MIN * MINUTE;
};

const lastingChanges = (
	problem: LastingProblem,
	tracked: TrackedTrip,
	status: Status,
	known: Alert[],
): Alert[] => {
	const { track, now } = tracked;
	const { latest } = track.filter;
	const open = known.find((alert) => alert.problem === problem && alert.until === null);
	if (open && isOver(open, tracked, status)) return [{ ...open, until: now }];
	const isRaised = status.problems.includes(problem);
	if (open) return isRaised && !open.isRaised ? [{ ...open, isRaised }] : [];
	if (!isRaised && !(problem === "signal_lost" && status.inUsualDeadZone && status.ahead)) return [];
	const since = problem === "signal_lost" && latest ? latest.at : now;
	const text = lastingText(problem, tracked, status);
	return [
		{
			problem,
			key: String(now),
			since,
			until: null,
			lat: latest?.lat ?? null,
			lng: latest?.lng ?? null,
			text,
			isRaised,
		},
	];
};

/** Whether the alert was raised for this episode. A late fix may have moved its ends a little since. */
export const isAlertFor = (alert: Alert, problem: TripProblem, { from, to }: Span): boolean =>
	alert.problem === problem && alert.since >= from - RESUMES_WITHIN && alert.since <= to;

/**
 * The alerts that have begun or ended since `known` were stored. Each is raised once, and again only after it is
 * over. What a backlog shows is raised too, although it is over by then.
 */
export const alertChanges = (tracked: TrackedTrip, status: Status, known: Alert[]): Alert[] => {
	const happened = (
		problem: TripProblem,
		key: string,
		since: Instant,
		place: Partial<Pick<Alert, "lat" | "lng">> | null,
		text: string,
	): Alert => ({
		...{ problem, key, since, until: since, text },
		...{ lat: place?.lat ?? null, lng: place?.lng ?? null, isRaised: true },
	});
	const incidents = status.incidents
		.filter((incident) => !known.some((alert) => isAlertFor(alert, incident.problem, incident)))
		.map((incident) =>
			happened(
				incident.problem,
				String(incident.from),
				incident.from,
				incident.place,
				episodeText(tracked, incident),
			),
		);
	const missedStops = status.missedStops.flatMap((missed) => {
		const stop = tracked.course.stops[missed.index]!;
		if (known.some(({ problem, key }) => problem === missed.problem && key === stop.id)) return [];
		return happened(missed.problem, stop.id, missed.at, stop, missedStopText(tracked, missed));
	});
	const lasting = LASTING_PROBLEMS.flatMap((problem) => lastingChanges(problem, tracked, status, known));
	const endedReports = known
		.filter(
			({ problem, key }) => problem === "driver_report" && key === tracked.report?.key && !status.reported,
		)
		.map((alert) => ({ ...alert, until: tracked.now }));
	return [...incidents, ...missedStops, ...lasting, ...endedReports];
};

/** Of the changes, those that the office must now be told of. A driver's report is told as it comes in. */
export const isNews = ({ problem, isRaised, until }: Alert): boolean =>
	isRaised &&
	problem !== "driver_report" &&
	(until === null || !LASTING_PROBLEMS.some((lasting) => lasting === problem));
