import { HOUR, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { arrivedAfter, hasArrived, hasCutShort } from "./arriving";
import { type Course, type Leg, OFF_ROAD_KM, placeOnLeg, type PlannedTrip, scheduledAt } from "./course";
import { isFresh, type Moment } from "./fix";
import { creditHalt, DRIFT_KM, haltAfter, visitOf } from "./halts";
import {
	approachAfter,
	type Approach,
	hasReached,
	hasServed,
	type Hop,
	hopBetween,
	isAt,
	type Passing,
	passingOf,
	reachOf,
	TOP_KMH,
} from "./passing";
import { type Halt, isEarly, type Progress, type Visit } from "./visits";

/** Nearer than this to the first stop, a bus first seen on the route may be coming from its depot. */
const DEPOT_KM = 30;
/** It is believed to be on its way there too, if that puts it this near its timetable. */
const NEAR_TIMETABLE = 15 * MINUTE;
/** A town's stops lie no further than this from its pin. */
const TOWN_KM = 20;
const PULL_OUT_KMH = 25;
const MINUTES_PER_MARK = 10;
const MOST_MARKS = 30;

const markCountOf = (leg: Leg): number => Math.min(MOST_MARKS, Math.floor(leg.minutes / MINUTES_PER_MARK));

/** It was missed or left early, or it lay on an errand before the departure. */
const mayComeBack = (planned: PlannedTrip, visits: Visit[], index: number): boolean => {
	const { isSkipped, isUnseen, leftAt } = visits[index]!;
	if (isSkipped || isUnseen || isEarly(planned, 0, leftAt)) return true;
	return index === visits.length - 1 && isEarly(planned, index, leftAt);
};

/** Takes back a stop that the bus has come to after all. */
const reopenStop = (planned: PlannedTrip, progress: Progress, here: Moment): Progress => {
	const { visits } = progress;
	const { stops, legs } = planned.course;
	if (isAt(stops[visits.length]!, here) || progress.arrivedAt !== null) return progress;
	for (let index = visits.length - 1; index >= 0 && mayComeBack(planned, visits, index); index--) {
		if (!isAt(stops[index]!, here) || legs[index]!.isBlind) continue;
		const doneKm = index === 0 ? 0 : progress.doneKm;
		const { marks } = visits[index]!;
		return { ...progress, visits: visits.slice(0, index), approach: null, stood: null, marks, doneKm };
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
	if (leg.road && !leg.isBlind)
		return progress.offRoadSince === null && (1 - progress.share) * leg.km > 2 + reachOf(hop);
	const sinceLeaving = hop.to.at - progress.visits.at(-1)!.leftAt;
	return (leg.isBlind || course.lengthKm <= leg.to.radiusKm) && sinceLeaving < (leg.minutes * MINUTE) / 2;
};

const noteApproach = (course: Course, progress: Progress, hop: Hop): Approach | null => {
	const index = progress.visits.length;
	const [stop, leg] = [course.stops[index]!, course.legs[index - 1]];
	// Once it has arrived and driven off, coming back to the terminus changes nothing.
	if (index === course.legs.length && hasReached(stop, progress.approach) && !isAt(stop, hop.from))
		return progress.approach;
	const approach = approachAfter(progress.approach, stop, hop);
	if (leg && hasReached(stop, approach) && isOnlyPassingBy(course, leg, progress, hop))
		return progress.approach;
	const hadStood = progress.anchor !== null && progress.anchor.at < hop.from.at;
	if (!hadStood || !isAt(stop, hop.from)) return approach;
	const pulledOutAt = Math.round(hop.to.at - (hop.km / PULL_OUT_KMH) * HOUR);
	return { ...approach, leftAt: Math.max(approach.leftAt, hop.from.at, hop.isGap ? 0 : pulledOutAt) };
};

const leaveStop = (course: Course, before: Progress, hop: Hop, visit: Omit<Visit, "marks">): Progress => {
	const leg = course.legs[before.visits.length - 1];
	const at = Math.max(visit.at, before.visits.at(-1)?.leftAt ?? 0);
	const toStop = { ...hop, to: { ...hop.to, at: Math.max(at, hop.from.at) } };
	const { marks, doneKm } = leg ? followLeg(leg, before, toStop, 1) : before;
	const leftAt = Math.max(at, visit.leftAt);
	return {
		...before,
		visits: [...before.visits, { ...visit, at, leftAt, marks: marks.map((mark) => Math.min(mark, at)) }],
		approach: null,
		stood: null,
		share: 0,
		marks: [],
		doneKm,
		rangeKm: visit.isSkipped || visit.isUnseen ? before.rangeKm : reachOf(hop),
	};
};

/** The end of a blind leg is passed when its time has run, or when the bus has left the town. */
const passingByTime = ({ minutes, to }: Leg, { visits }: Progress, here: Moment): Passing | null => {
	const dueAt = visits.at(-1)!.leftAt + minutes * MINUTE;
	if (here.at < dueAt && greatCircleKm(to, here) < TOWN_KM) return null;
	const at = Math.min(dueAt, here.at);
	return { at, leftAt: at, isSkipped: false, isEstimated: true };
};

const settleOnLeg = (course: Course, progress: Progress, hop: Hop): Progress => {
	const leg = course.legs[progress.visits.length - 1];
	if (!leg) return progress;
	if (hasArrived(course, progress)) return { ...followLeg(leg, progress, hop, 1), offRoadSince: null };
	if (leg.isBlind) return progress;
	const expectedKm = progress.share * leg.km + hop.km;
	const { share, strayKm } = placeOnLeg(leg, hop.to, expectedKm);
	const isAway = leg.road !== null && strayKm > OFF_ROAD_KM;
	// Far from a winding road, its nearest place may be a long way on.
	const moved = followLeg(leg, progress, hop, isAway ? Math.min(share, expectedKm / leg.km) : share);
	return { ...moved, offRoadSince: isAway ? (progress.offRoadSince ?? hop.to.at) : null };
};

/** Only if the positions leave no room for a call at about its time. */
const withFirstStopSkipped = (
	planned: PlannedTrip,
	progress: Progress,
	turnedAway: NonNullable<Visit["turnedAway"]>,
): Progress => {
	const [first, ...others] = progress.visits;
	// Passengers may have boarded anywhere in the town whose pin it has.
	if (planned.course.stops[0]!.approximate && turnedAway.nearestKm < TOWN_KM) return progress;
	if (!first || !isEarly(planned, 0, progress.mayHaveCalledAt ?? Infinity)) return progress;
	return { ...progress, visits: [{ ...first, isSkipped: true, turnedAway }, ...others] };
};

/** Passes every stop that the hop leaves behind, then places the bus on the leg that it has come to. */
const drive = (planned: PlannedTrip, before: Progress, whole: Hop, isUnseen = false): Progress => {
	const { course, departAt } = planned;
	let hop = whole;
	let progress = { ...before, rangeKm: before.rangeKm + Math.max(DRIFT_KM, reachOf(whole)) };
	for (;;) {
		const index = progress.visits.length;
		const leg = course.legs[index - 1];
		const approach = noteApproach(course, progress, hop);
		progress = { ...progress, approach };
		if (index === course.legs.length) break;
		// Tracking may have begun after the bus had left its first stop.
		const headStartKm = index === 0 ? (TOP_KMH * Math.max(0, hop.to.at - departAt)) / HOUR : 0;
		const rangeKm = Math.max(progress.rangeKm, headStartKm);
		const passing = leg?.isBlind
			? passingByTime(leg, progress, hop.to)
			: approach && passingOf(course, index, { approach, hop, rangeKm });
		if (!passing) break;
		const visit = visitOf(course, progress, passing, isUnseen);
		if (index === 0 && visit.isSkipped && !isUnseen) {
			const earlier = joinLate(planned, { ...before, rangeKm }, hop.from);
			const joined =
				earlier.visits.length > 0
					? drive(planned, earlier, hop)
					: joinLate(planned, { ...before, rangeKm }, hop.to);
			return withFirstStopSkipped(planned, joined, { at: hop.to.at, nearestKm: approach!.nearestKm });
		}
		progress = leaveStop(course, progress, hop, visit);
		const { leftAt } = progress.visits[index]!;
		if (!visit.isSkipped && !visit.isOffPin && leftAt >= hop.from.at) {
			const { lat, lng } = course.stops[index]!;
			hop = { ...hopBetween({ lat, lng, at: leftAt }, hop.to), isGap: hop.isGap };
		}
	}
	return settleOnLeg(course, progress, hop);
};

/** For a bus that is found on its way, never having been at its first stop: as if its signal had been lost there. */
const joinLate = (planned: PlannedTrip, progress: Progress, here: Moment): Progress => {
	const { lat, lng } = planned.course.stops[0]!;
	const quickest = (1.5 * greatCircleKm({ lat, lng }, here) * HOUR) / TOP_KMH;
	const start = { lat, lng, at: Math.round(Math.min(planned.departAt, here.at - quickest)) };
	return drive(planned, { ...progress, approach: null }, { ...hopBetween(start, here), isGap: true }, true);
};

const isOnItsWay = (planned: PlannedTrip, here: Moment): boolean => {
	const { course, departAt } = planned;
	const outKm = greatCircleKm(course.stops[0]!, here);
	if (outKm <= course.stops[0]!.haltKm || outKm > (TOP_KMH * (here.at - departAt)) / HOUR) return false;
	return course.legs.some((leg, index) => {
		const { share, strayKm } = placeOnLeg(leg, here);
		const dueAt = scheduledAt(planned, index + 1) - (1 - share) * leg.minutes * MINUTE;
		const isOnTime = share * leg.km + leg.startKm > outKm / 2 && Math.abs(here.at - dueAt) <= NEAR_TIMETABLE;
		return strayKm < outKm / 10 && (outKm > DEPOT_KM || isOnTime);
	});
};

const noteUnseenTime = ({ stops: [first] }: Course, progress: Progress, here: Moment): Progress => {
	const { seen, visits } = progress;
	if (visits.length > 0 || (seen && isFresh(seen.at, here.at))) return progress;
	return {
		...progress,
		mayHaveCalledAt: Math.round(here.at - (greatCircleKm(first!, here) * HOUR) / TOP_KMH),
	};
};

const moveTo = (planned: PlannedTrip, before: Progress, here: Moment): Progress => {
	const progress = noteUnseenTime(planned.course, before, here);
	const { anchor, seen } = progress;
	if (!anchor || !seen) {
		const first = isOnItsWay(planned, here)
			? joinLate(planned, progress, here)
			: drive(planned, progress, hopBetween(here, here));
		return { ...first, anchor: here, seen: here };
	}
	const hop = hopBetween(seen, here);
	const movedKm = greatCircleKm(anchor, here);
	if (movedKm < DRIFT_KM)
		return { ...progress, approach: noteApproach(planned.course, progress, hop), seen: here };
	const moved = drive(planned, reopenStop(planned, progress, here), hop);
	return { ...moved, anchor: here, seen: here, drivenKm: progress.drivenKm + movedKm };
};

/** Leaves behind every stop but the last. Only the next one has been watched for, so only it can be known to be skipped. */
const passToTheEnd = (course: Course, before: Progress, halt: Halt): Progress => {
	const { approach, visits } = before;
	const end = { lat: halt.lat, lng: halt.lng, at: halt.from };
	const hop = hopBetween(end, end);
	const guess = { at: halt.from, leftAt: halt.from, isSkipped: false, isEstimated: true };
	const passing = approach && {
		...{ at: approach.at, leftAt: approach.leftAt, isEstimated: approach.inGap },
		isSkipped: !approach.inGap && !hasServed(course.stops[visits.length]!, approach),
	};
	let progress = leaveStop(course, before, hop, visitOf(course, before, passing ?? guess, !passing));
	while (progress.visits.length < course.legs.length)
		progress = leaveStop(course, progress, hop, { ...guess, isUnseen: true });
	return settleOnLeg(course, { ...progress, approach: approachAfter(null, course.stops.at(-1)!, hop) }, hop);
};

/** The trip's progress after its next fix in time order. */
export const advance = (planned: PlannedTrip, before: Progress, fix: Moment): Progress => {
	const here = { lat: fix.lat, lng: fix.lng, at: fix.at };
	const halt = haltAfter(before, here);
	if (!halt || halt === before.halt) return moveTo(planned, before, here);
	// A halt that is only now found is over, and came before this move.
	if (halt.to < here.at) return moveTo(planned, creditHalt(planned, { ...before, halt }, halt), here);
	const { course } = planned;
	const credited = creditHalt(planned, { ...moveTo(planned, before, here), halt }, halt);
	const standing = hasCutShort(course, credited, halt) ? passToTheEnd(course, credited, halt) : credited;
	return { ...standing, arrivedAt: arrivedAfter(course, standing, halt) };
};
