import { formatClock, formatDuration, MINUTE } from "../calendar";
import type { TripProblem } from "../contract/tracking";
import { LATE_AFTER_MIN, type Situation, type Status } from "./status";

/** A delay that hovers round its limit is one event, so it must fall this far below the limit to be over. */
const CLEAR_BY_MIN = 5;

export const isOver = (problem: TripProblem, status: Status): boolean => {
	if (status.problems.includes(problem)) return false;
	if (problem === "late") return !status.ahead || status.delayMin <= LATE_AFTER_MIN - CLEAR_BY_MIN;
	if (problem === "next_trip_at_risk") return status.overrun <= -CLEAR_BY_MIN * MINUTE;
	return true;
};

/** `subject` names the bus and its trip. The status must have the problem. */
export const alertMessage = (
	problem: TripProblem,
	subject: string,
	situation: Situation,
	status: Status,
): string => {
	const { trip, course, track, nextDepartAt, now } = situation;
	const { nextIndex, nextAt, lastAt } = status.ahead!;
	const nextStop = course.stops[nextIndex]!.name;
	switch (problem) {
		case "not_started":
			return `${subject} has not started, ${formatDuration((now - trip.departAt) / MINUTE)} after its time.`;
		case "signal_lost":
			return track.filter.latest
				? `${subject} has sent no position since ${formatClock(track.filter.latest.at)}. Its next stop was ${nextStop}.`
				: `${subject} has sent no position since it started.`;
		case "off_route":
			return `${subject} has left its route on the way to ${nextStop}.`;
		case "next_trip_at_risk":
			return `${subject} should arrive at ${formatClock(lastAt)}, and this bus's next trip leaves at ${formatClock(nextDepartAt!)}.`;
		case "late":
			return `${subject} is ${formatDuration(status.delayMin)} late, and due at ${nextStop} at ${formatClock(nextAt)}.`;
	}
};
