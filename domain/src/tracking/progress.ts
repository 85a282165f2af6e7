import { HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { type Course, isOffRoad, type Leg, OFF_ROAD_KM, placeOnLeg } from "./course";
import type { Moment } from "./fix";
import {
	type Approach,
	approachAfter,
	hasReached,
	type Hop,
	hopBetween,
	isAt,
	type Passing,
	passingOf,
	reachOf,
	TOP_KMH,
} from "./passing";

/** What happened at a stop that the bus has left behind. */
export interface Visit extends Passing {
	/** The bus was already past it when it was first seen, so the times are guesses. */
	isUnseen: boolean;
	/** When the bus passed evenly spaced places on the leg to this stop. They show where on a long leg time goes. */
	marks: Instant[];
}

export interface Progress {
	/** One for each stop left behind, so its length is the index of the next stop. The last stop is never left. */
	visits: Visit[];
	/** Where the bus last was after a real move, and when it came there. */
	anchor: Moment | null;
	seen: Moment | null;
	approach: Approach | null;
	/** Of the leg to the next stop. It never falls. */
	share: number;
	marks: Instant[];
	/** Along the course. It never falls once the bus has really set out. */
	doneKm: number;
	drivenKm: number;
	/** The most that the bus can have driven since it last called at a stop. */
	rangeKm: number;
	offRoadSince: Instant | null;
}

export const NO_PROGRESS: Progress = {
	visits: [],
	anchor: null,
	seen: null,
	approach: null,
	share: 0,
	marks: [],
	doneKm: 0,
	drivenKm: 0,
	rangeKm: 0,
	offRoadSince: null,
};

export interface Journey {
	course: Course;
	departAt: Instant;
}

/** A parked phone wanders less than this. A crawl adds up until it is more. */
const DRIFT_KM = 0.1;
/** Nearer than this to the first stop, a bus first seen on the route may be coming from its depot. */
const DEPOT_KM = 30;
const PULL_OUT_KMH = 25;
const LEFT_EARLY_BY = 5 * MINUTE;
const MINUTES_PER_MARK = 10;
const MOST_MARKS = 30;

const plannedMinutes = ({ from, to }: Leg): number => to.offsetMin - from.offsetMin;

export const markCountOf = (leg: Leg): number =>
	Math.min(MOST_MARKS, Math.floor(plannedMinutes(leg) / MINUTES_PER_MARK));

export const hasArrived = ({ stops }: Course, { visits, approach }: Progress): boolean =>
	visits.length === stops.length - 1 && hasReached(stops.at(-1)!, approach);

/** Takes back a stop that the bus has come to after all: one counted as missed, or a first stop left early. */
const reopenStop = ({ course, departAt }: Journey, progress: Progress, here: Moment): Progress => {
	const { visits } = progress;
	if (isAt(course.stops[visits.length]!, here)) return progress;
	for (let index = visits.length - 1; index >= 0; index--) {
		const visit = visits[index]!;
		const isDoubtful =
			visit.isSkipped || visit.isUnseen || (index === 0 && visit.leftAt < departAt - LEFT_EARLY_BY);
		if (!isDoubtful) break;
		if (!isAt(course.stops[index]!, here)) continue;
		const doneKm = index === 0 ? 0 : progress.doneKm;
		return { ...progress, visits: visits.slice(0, index), approach: null, marks: visit.marks, doneKm };
	}
	return progress;
};

/** Moves the bus along the leg to its next stop, noting the marks that it crosses. */
const followLeg = (leg: Leg, progress: Progress, hop: Hop, share: number): Progress => {
	if (share <= progress.share) return progress;
	const parts = markCountOf(leg) + 1;
	const marks = [...progress.marks];
	while (marks.length + 1 < parts && (marks.length + 1) / parts <= share) {
		const partOfHop = ((marks.length + 1) / parts - progress.share) / (share - progress.share);
		marks.push(Math.round(hop.from.at + (hop.to.at - hop.from.at) * partOfHop));
	}
	return { ...progress, share, marks, doneKm: Math.max(progress.doneKm, leg.startKm + share * leg.km) };
};

/** A leg may come by its own end before it is done: a road that turns back later, or a round trip with no stops. */
const isOnlyPassingBy = (course: Course, leg: Leg, progress: Progress, hop: Hop): boolean => {
	if (leg.road) return progress.offRoadSince === null && (1 - progress.share) * leg.km > 2 + reachOf(hop);
	const sinceLeaving = hop.to.at - progress.visits.at(-1)!.leftAt;
	return course.lengthKm <= leg.to.radiusKm && sinceLeaving < (plannedMinutes(leg) * MINUTE) / 2;
};

const noteApproach = (course: Course, progress: Progress, hop: Hop): Approach | null => {
	const index = progress.visits.length;
	const [stop, leg] = [course.stops[index]!, course.legs[index - 1]];
	// Once it has arrived and driven off, coming back to the terminus changes nothing.
	if (hasArrived(course, progress) && !isAt(stop, hop.from)) return progress.approach;
	const approach = approachAfter(progress.approach, stop, hop);
	if (leg && hasReached(stop, approach) && isOnlyPassingBy(course, leg, progress, hop))
		return progress.approach;
	const hadStood = progress.anchor !== null && progress.anchor.at < hop.from.at;
	if (!hadStood || !isAt(stop, hop.from)) return approach;
	const pulledOutAt = Math.round(hop.to.at - (hop.km / PULL_OUT_KMH) * HOUR);
	return { ...approach, leftAt: Math.max(approach.leftAt, hop.from.at, hop.isGap ? 0 : pulledOutAt) };
};

const leaveStop = (
	course: Course,
	before: Progress,
	hop: Hop,
	passing: Passing,
	isUnseen: boolean,
): Progress => {
	const leg = course.legs[before.visits.length - 1];
	const at = Math.max(passing.at, before.visits.at(-1)?.leftAt ?? 0);
	const toStop = { ...hop, to: { ...hop.to, at: Math.max(at, hop.from.at) } };
	const { marks, doneKm } = leg ? followLeg(leg, before, toStop, 1) : before;
	const leftAt = Math.max(at, passing.leftAt);
	return {
		...before,
		visits: [
			...before.visits,
			{ ...passing, at, leftAt, isUnseen, marks: marks.map((mark) => Math.min(mark, at)) },
		],
		approach: null,
		share: 0,
		marks: [],
		doneKm,
		rangeKm: passing.isSkipped || isUnseen ? before.rangeKm : reachOf(hop),
	};
};

const settleOnLeg = (course: Course, progress: Progress, hop: Hop): Progress => {
	const leg = course.legs[progress.visits.length - 1];
	if (!leg) return progress;
	if (hasArrived(course, progress)) return { ...followLeg(leg, progress, hop, 1), offRoadSince: null };
	const expectedKm = progress.share * leg.km + hop.km;
	const { share, strayKm } = placeOnLeg(leg, hop.to, expectedKm);
	const isAway = leg.road !== null && strayKm > OFF_ROAD_KM;
	// Far from a winding road, its nearest place may be a long way on.
	const moved = followLeg(leg, progress, hop, isAway ? Math.min(share, expectedKm / leg.km) : share);
	const offRoadSince = isAway && isOffRoad(course, hop.to) ? (progress.offRoadSince ?? hop.to.at) : null;
	return { ...moved, offRoadSince };
};

/** Passes every stop that the hop leaves behind, then places the bus on the leg that it has come to. */
const drive = ({ course, departAt }: Journey, before: Progress, whole: Hop, isUnseen = false): Progress => {
	let hop = whole;
	let progress = { ...before, rangeKm: before.rangeKm + Math.max(DRIFT_KM, reachOf(whole)) };
	for (;;) {
		const index = progress.visits.length;
		const approach = noteApproach(course, progress, hop);
		progress = { ...progress, approach };
		if (!approach || index === course.legs.length) break;
		// Tracking may have begun after the bus had left its first stop.
		const headStartKm = index === 0 ? (TOP_KMH * Math.max(0, hop.to.at - departAt)) / HOUR : 0;
		const rangeKm = Math.max(progress.rangeKm, headStartKm);
		const passing = passingOf(course, index, { approach, hop, rangeKm });
		if (!passing) break;
		const joinsLate = index === 0 && passing.isSkipped;
		if (joinsLate && !isUnseen) {
			const journey = { course, departAt };
			const earlier = joinLate(journey, { ...before, rangeKm }, hop.from);
			return earlier.visits.length > 0
				? drive(journey, earlier, hop)
				: joinLate(journey, { ...before, rangeKm }, hop.to);
		}
		progress = leaveStop(course, progress, hop, passing, isUnseen);
		const { leftAt } = progress.visits[index]!;
		if (!passing.isSkipped && leftAt >= hop.from.at) {
			const { lat, lng } = course.stops[index]!;
			hop = { ...hopBetween({ lat, lng, at: leftAt }, hop.to), isGap: hop.isGap };
		}
	}
	return settleOnLeg(course, progress, hop);
};

/** For a bus that is found on its way, never having been at its first stop: as if its signal had been lost there. */
const joinLate = (journey: Journey, progress: Progress, here: Moment): Progress => {
	const { lat, lng } = journey.course.stops[0]!;
	const quickest = (1.5 * greatCircleKm({ lat, lng }, here) * HOUR) / TOP_KMH;
	const start = { lat, lng, at: Math.round(Math.min(journey.departAt, here.at - quickest)) };
	return drive(journey, { ...progress, approach: null }, { ...hopBetween(start, here), isGap: true }, true);
};

const isWellOnItsWay = ({ course, departAt }: Journey, here: Moment): boolean => {
	const outKm = greatCircleKm(course.stops[0]!, here);
	return (
		outKm > DEPOT_KM &&
		outKm <= (TOP_KMH * (here.at - departAt)) / HOUR &&
		course.legs.some((leg) => placeOnLeg(leg, here).strayKm < outKm / 10)
	);
};

/** The trip's progress after its next fix in time order. */
export const advance = (journey: Journey, progress: Progress, fix: Moment): Progress => {
	const here = { lat: fix.lat, lng: fix.lng, at: fix.at };
	const { anchor, seen } = progress;
	if (!anchor || !seen) {
		const first = isWellOnItsWay(journey, here)
			? joinLate(journey, progress, here)
			: drive(journey, progress, hopBetween(here, here));
		return { ...first, anchor: here, seen: here };
	}
	const hop = hopBetween(seen, here);
	const movedKm = greatCircleKm(anchor, here);
	if (movedKm < DRIFT_KM)
		return { ...progress, approach: noteApproach(journey.course, progress, hop), seen: here };
	const moved = drive(journey, reopenStop(journey, progress, here), hop);
	return { ...moved, anchor: here, seen: here, drivenKm: progress.drivenKm + movedKm };
};
