import { HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import { type Course, type CourseStop, placeOnLeg } from "./course";
import { isFresh, type Moment } from "./fix";

/** The way from one place where the bus was seen to the next. */
export interface Hop {
	from: Moment;
	to: Moment;
	km: number;
	/** The signal was lost in between, so the bus may have gone anywhere that time allowed. */
	isGap: boolean;
}

/** How near the bus has come to the stop that it is due at next. */
export interface Approach {
	/** Half the detour that calling at the stop would have added to the best hop. */
	missKm: number;
	/** The least distance of any fix. */
	nearestKm: number;
	/** When it pulled up, or went by. */
	cameAt: Instant;
	/** When it was closest, but no more than a minute after `cameAt`. */
	at: Instant;
	/** When it last stood at the stop, or `at`. */
	leftAt: Instant;
	/** It had time to call at the stop while its signal was lost. */
	inGap: boolean;
}

/** The best average that a bus keeps up over a long stretch. */
export const TOP_KMH = 110;
/** Coming nearer by less than this is drift, and does not move the time of arrival. */
const CLOSER_KM = 0.03;
/** After this long at a stop, moving up to its pin is part of the halt and no longer of the arrival. */
const PULLS_IN_WITHIN = 5 * MINUTE;
const SETTLES_WITHIN = MINUTE;
const BLOCK_KM = 0.5;
/** A bypass or short cut may halve the way. */
const SHORT_CUT = 2;

export const hopBetween = (from: Moment, to: Moment): Hop => ({
	from,
	to,
	km: greatCircleKm(from, to),
	isGap: !isFresh(from.at, to.at),
});

/** The most that the bus can have driven during the hop. */
export const reachOf = ({ from, to, km, isGap }: Hop): number =>
	isGap ? Math.max(km, (TOP_KMH * (to.at - from.at)) / HOUR) : 1.5 * km;

export const isAt = (stop: CourseStop, point: LatLng): boolean => greatCircleKm(stop, point) <= stop.radiusKm;

export const hasReached = (stop: CourseStop, approach: Approach | null): approach is Approach =>
	approach !== null && approach.missKm <= stop.radiusKm;

export const hasServed = (stop: CourseStop, approach: Approach): boolean => approach.missKm <= stop.passKm;

/** Takes the hop's time at the stop if it came clearly nearer than any before it. */
export const approachAfter = (before: Approach | null, stop: CourseStop, hop: Hop): Approach => {
	const [inKm, outKm] = [greatCircleKm(hop.from, stop), greatCircleKm(stop, hop.to)];
	const nearestKm = Math.min(inKm, outKm);
	const missKm = (inKm + outKm - hop.km) / 2;
	const at = Math.round(hop.from.at + (hop.to.at - hop.from.at) * (inKm / (inKm + outKm) || 0));
	const inGap = hop.isGap && nearestKm > stop.radiusKm && inKm + outKm <= reachOf(hop);
	const approach = { missKm, nearestKm, cameAt: at, at, leftAt: at, inGap };
	if (!before) return approach;

	const best = { missKm: Math.min(missKm, before.missKm), nearestKm: Math.min(nearestKm, before.nearestKm) };
	const isCloser =
		missKm < before.missKm - CLOSER_KM || outKm < Math.min(stop.radiusKm, before.nearestKm - CLOSER_KM);
	const hasLongBeenThere = before.nearestKm <= stop.radiusKm && at - before.cameAt > PULLS_IN_WITHIN;
	if (isCloser && !hasLongBeenThere) return { ...approach, ...best };
	if (missKm >= before.missKm && outKm > before.nearestKm) return before;
	const closestAt = Math.min(Math.max(at, before.at), before.cameAt + SETTLES_WITHIN);
	// Once the bus has stood, neither drifting nor pulling out makes its arrival later.
	const arrivedAt = hop.km > CLOSER_KM && before.leftAt === before.at ? closestAt : before.at;
	return { ...before, ...best, at: arrivedAt, leftAt: Math.max(before.leftAt, closestAt) };
};

/** A bus that has not been seen at the stop must be further off, since it may be circling the block to enter it. */
const isClearOf = (stop: CourseStop, { nearestKm }: Approach, point: LatLng): boolean =>
	greatCircleKm(stop, point) >
	stop.radiusKm + (nearestKm <= stop.radiusKm ? 0 : Math.min(nearestKm, BLOCK_KM));

/** The bus was at the stop, and has driven away from it or on to a stop next door. */
const hasLeft = (stop: CourseStop, following: CourseStop, approach: Approach, hop: Hop): boolean => {
	if (!hasReached(stop, approach)) return false;
	const outKm = greatCircleKm(stop, hop.to);
	const isBehind = greatCircleKm(hop.from, stop) ** 2 <= hop.km ** 2 + outKm ** 2;
	return isBehind && (isClearOf(stop, approach, hop.to) || greatCircleKm(following, hop.to) < outKm / 2);
};

/** How far beyond stop `index` the point is, if a leg within `limitKm` of it fits much better than the leg to it. */
const kmBeyond = ({ legs, stops }: Course, index: number, point: LatLng, limitKm: number): number | null => {
	const [stop, legIn] = [stops[index]!, legs[index - 1]];
	const outKm = greatCircleKm(stop, point);
	if (outKm > limitKm || outKm <= stop.radiusKm) return null;
	const strayKm = legIn ? placeOnLeg(legIn, point).strayKm : outKm;
	const stopKm = legs[index]!.startKm;
	for (const leg of legs.slice(index)) {
		if (leg.startKm - stopKm > limitKm) break;
		const place = placeOnLeg(leg, point);
		const km = leg.startKm - stopKm + place.share * leg.km;
		if (km <= limitKm && place.strayKm + CLOSER_KM < strayKm / 2) return km;
	}
	return null;
};

/** The bus keeps getting further from a stop that it never reached, by more than a winding road explains. */
const isReceding = ({ stops }: Course, index: number, approach: Approach, point: LatLng): boolean => {
	const stop = stops[index]!;
	const outKm = greatCircleKm(stop, point);
	if (outKm - approach.nearestKm < Math.max(stop.radiusKm, Math.min(3, approach.nearestKm / 4))) return false;
	return index === 0 || outKm > 2 * approach.nearestKm || greatCircleKm(stops[index + 1]!, point) < outKm;
};

export interface Passing {
	at: Instant;
	leftAt: Instant;
	isSkipped: boolean;
	isEstimated: boolean;
}

/**
 * Whether the hop leaves stop `index` behind, which must not be the last. `rangeKm` is the most that the bus
 * can have driven since it was last at a stop: it cannot be on a leg that lies much further on.
 */
export const passingOf = (
	course: Course,
	index: number,
	{ approach, hop, rangeKm }: { approach: Approach; hop: Hop; rangeKm: number },
): Passing | null => {
	const stop = course.stops[index]!;
	const seen = { at: approach.at, leftAt: approach.leftAt, isEstimated: approach.inGap };
	if (hasLeft(stop, course.stops[index + 1]!, approach, hop)) return { ...seen, isSkipped: false };

	const inKm = greatCircleKm(hop.from, stop);
	const beyondKm = kmBeyond(course, index, hop.to, reachOf(hop) - inKm);
	const wentBy = hop.isGap || inKm <= approach.nearestKm + hop.km / 2;
	const isOnward = greatCircleKm(course.stops[index + 1]!, hop.to) < greatCircleKm(stop, hop.to);
	if (beyondKm !== null && wentBy && (isOnward || isClearOf(stop, approach, hop.to))) {
		if (!hop.isGap && hasServed(stop, approach)) return { ...seen, isSkipped: false };
		const at = Math.round(hop.from.at + ((hop.to.at - hop.from.at) * inKm) / (inKm + beyondKm));
		return { at, leftAt: at, isSkipped: !hop.isGap, isEstimated: hop.isGap };
	}

	if (!isReceding(course, index, approach, hop.to)) return null;
	if (kmBeyond(course, index, hop.to, SHORT_CUT * rangeKm - (course.legs[index - 1]?.km ?? 0)) === null)
		return null;
	return { ...seen, isSkipped: !approach.inGap && !hasServed(stop, approach) };
};
