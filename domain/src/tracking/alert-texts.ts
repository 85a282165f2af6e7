import { formatClock, formatDuration, MINUTE } from "../calendar";
import type { TripProblem } from "../contract/tracking";
import { countOf } from "../words";
import { scheduledAt } from "./course";
import type { Episode } from "./episodes";
import { plannedOf, type Status, type TrackedTrip } from "./status";
import { lengthOf } from "./visits";
import { describePlace, type Whereabouts } from "./whereabouts";

// Each text follows the name of a bus in a notice, and stands alone in the trip's log.

/** Problems that are a state of the trip, and not an event on its trail. */
export const LASTING_PROBLEMS = [
	"not_started",
	"signal_lost",
	"next_trip_at_risk",
	"late",
] as const satisfies TripProblem[];
export type LastingProblem = (typeof LASTING_PROBLEMS)[number];

const placeOf = ({ course, learned }: TrackedTrip, where: Whereabouts): string =>
	describePlace(course, learned?.roads ?? [], where);

/** "12 km before Hosur"; null with no position. */
export const presentPlace = (tracked: TrackedTrip, { arrivedAt }: Status): string | null => {
	const { seen, visits, share } = tracked.track.progress;
	const nextIndex = arrivedAt === null ? visits.length : tracked.course.legs.length;
	return seen && placeOf(tracked, { place: seen, nextIndex, share });
};

/** The status must have the problem. */
export const lastingText = (problem: LastingProblem, tracked: TrackedTrip, status: Status): string => {
	const { trip, course, track, nextDepartAt, now } = tracked;
	const { nextIndex, nextAt, lastAt } = status.ahead!;
	const { latest } = track.filter;
	switch (problem) {
		case "not_started":
			return `has not started, ${formatDuration((now - trip.departAt) / MINUTE)} after its time.`;
		case "signal_lost":
			return latest
				? `has sent no position since ${formatClock(latest.at)}, when it was ${presentPlace(tracked, status)}.`
				: "has sent no position since it started.";
		case "next_trip_at_risk":
			return `should arrive at ${formatClock(lastAt)}, and this bus's next trip leaves at ${formatClock(nextDepartAt!)}.`;
		case "late": {
			const place = presentPlace(tracked, status)!;
			const isOnItsWay = nextIndex > 0 && nextAt > latest!.at;
			const due = isOnItsWay
				? `, and due at ${course.stops[nextIndex]!.name} at ${formatClock(nextAt)}`
				: `, ${place}`;
			return `is ${formatDuration(status.delayMin)} late${due}.`;
		}
	}
};

export const episodeText = (tracked: TrackedTrip, episode: Episode): string => {
	const isGoingOn = episode.to === tracked.track.progress.seen?.at && tracked.trip.state === "in_progress";
	const when = `for ${formatDuration(lengthOf(episode) / MINUTE)} ${isGoingOn ? "since" : "from"} ${formatClock(episode.from)}`;
	const place = placeOf(tracked, episode);
	switch (episode.kind) {
		case "halt":
			return `${isGoingOn ? "has stood" : "stood"} ${when}, ${place}.`;
		case "speeding":
			return `${isGoingOn ? "has been" : "was"} speeding ${when}, at up to ${episode.topKmh} km/h. It began ${place}.`;
		case "off_route":
			return `${isGoingOn ? "has been" : "was"} off its route ${when}. It left the road ${place}.`;
	}
};

export const missedStopText = (tracked: TrackedTrip, missed: Status["missedStops"][number]): string => {
	const { problem, index, at, seats } = missed;
	const { name } = tracked.course.stops[index]!;
	const hasEnded = tracked.trip.state === "completed";
	const booked = `${hasEnded ? countOf(seats, "seat was", "seats were") : countOf(seats, "seat is", "seats are")} booked`;
	// It may have called there long before its time, and before its first position.
	if (problem === "skipped_stop" && index === 0)
		return `${hasEnded ? "set out" : "is on its way"} without having been at ${name} at its time, and ${booked} to board there.`;
	if (problem === "skipped_stop")
		return `went past ${name} without calling, and ${booked} to board or get off there.`;
	const early = formatDuration((scheduledAt(plannedOf(tracked), index) - at) / MINUTE);
	return `left ${name} at ${formatClock(at)}, ${early} early, and ${booked} to board there.`;
};
