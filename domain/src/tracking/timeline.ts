import { type Instant, toIso, toIsoOrNull } from "../calendar";
import type { StopProgress } from "../contract/tracking";
import { arrivalsAhead } from "./arrivals";
import { hasReached } from "./passing";
import { finalVisits, timeOfVisit } from "./runs";
import { knownAt, scheduledAt, type Situation, type Status, toMinutes } from "./status";

/** Every stop, with its real or expected time. A stop stays `next` while the bus stands at it. */
export const timelineOf = (situation: Situation, { ahead }: Status): StopProgress[] => {
	const { trip, course, history } = situation;
	const { progress } = situation.track;
	const visits = ahead ? progress.visits : finalVisits(course, progress);
	const arrivals = ahead
		? arrivalsAhead({ course, departAt: trip.departAt }, progress, history, knownAt(situation))
		: [];

	return course.stops.map((stop, index) => {
		const visit = visits[index];
		const isNext = index === ahead?.nextIndex;
		const etaAt = arrivals[index - visits.length] ?? null;
		let actualAt: Instant | null = null;
		if (visit && !visit.isUnseen) actualAt = timeOfVisit(visit, index);
		if (isNext && index > 0 && hasReached(stop, progress.approach)) actualAt = progress.approach.at;
		const shownAt = actualAt ?? etaAt;
		const wasSeenLeaving = visit && !visit.isUnseen && !visit.isSkipped && index < course.legs.length;
		return {
			stopId: stop.id,
			name: stop.name,
			lat: stop.lat,
			lng: stop.lng,
			kind: stop.kind,
			state: visit ? (visit.isSkipped ? "skipped" : "passed") : isNext ? "next" : "ahead",
			scheduledAt: toIso(scheduledAt(situation, index)),
			actualAt: toIsoOrNull(actualAt),
			isEstimated: actualAt !== null && (visit?.isEstimated ?? false),
			leftAt: wasSeenLeaving ? toIso(visit.leftAt) : null,
			etaAt: toIsoOrNull(etaAt),
			delayMin: shownAt === null ? null : toMinutes(shownAt - scheduledAt(situation, index)),
		};
	});
};
