import { type Instant, toIso, toIsoOrNull } from "../calendar";
import type { StopProgress } from "../contract/tracking";
import { arrivalsAhead } from "./arrivals";
import { finalVisits } from "./arriving";
import { scheduledAt } from "./course";
import { cameToNextAt } from "./halts";
import { knownAt, plannedOf, type Status, toMinutes, type TrackedTrip } from "./status";
import { timeOfVisit } from "./visits";

/** Every stop, with its real or expected time. A stop stays `next` while the bus stands at it. */
export const timelineOf = (tracked: TrackedTrip, { ahead, arrivedAt }: Status): StopProgress[] => {
	const { course, track, history } = tracked;
	const { progress } = track;
	const planned = plannedOf(tracked);
	const visits = ahead
		? progress.visits
		: finalVisits(course, { ...progress, arrivedAt: progress.arrivedAt ?? arrivedAt });
	const arrivals = ahead ? arrivalsAhead(planned, track, history, knownAt(tracked)) : [];

	return course.stops.map((stop, index) => {
		const visit = visits[index];
		const isNext = index === ahead?.nextIndex;
		const etaAt = arrivals[index - visits.length] ?? null;
		const wasSeen = visit && !visit.isUnseen && !visit.isSkipped;
		let actualAt: Instant | null = wasSeen ? timeOfVisit(visit, index) : null;
		if (isNext && index > 0 && cameToNextAt(course, progress) !== null) actualAt = etaAt;
		const shownAt = actualAt ?? etaAt;
		return {
			stopId: stop.id,
			name: stop.name,
			lat: stop.lat,
			lng: stop.lng,
			kind: stop.kind,
			state: visit ? (visit.isSkipped ? "skipped" : "passed") : isNext ? "next" : "ahead",
			scheduledAt: toIso(scheduledAt(planned, index)),
			actualAt: toIsoOrNull(actualAt),
			isEstimated: actualAt !== null && (visit?.isEstimated ?? false),
			leftAt: wasSeen && index < course.legs.length ? toIso(visit.leftAt) : null,
			etaAt: toIsoOrNull(etaAt),
			delayMin: shownAt === null ? null : toMinutes(shownAt - scheduledAt(planned, index)),
		};
	});
};
