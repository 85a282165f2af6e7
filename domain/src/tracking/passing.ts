import { HOUR, type Instant } from "../calendar";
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

/** Near enough to count as a call, since a stop's pin is seldom exactly where the bus halts. */
export const hasServed = (stop: CourseStop, approach: Approach): boolean =>
	approach.missKm <= 2 * stop.radiusKm;

export const approachAfter = (before: Approach | null, stop: CourseStop, hop: Hop): Approach => {
	const [inKm, outKm] = [greatCircleKm(hop.from, stop), greatCircleKm(stop, hop.to)];
	const missKm = (inKm + outKm - hop.km) / 2;
	const nearestKm = Math.min(inKm, outKm, before?.nearestKm ?? Infinity);
	if (before && missKm > before.missKm - CLOSER_KM) return { ...before, nearestKm };
	const at = Math.round(hop.from.at + (hop.to.at - hop.from.at) * (inKm / (inKm + outKm) || 0));
	const wasSeenThere = Math.min(inKm, outKm) <= stop.radiusKm;
	return {
		missKm,
		nearestKm,
		at,
		leftAt: at,
		inGap: hop.isGap && !wasSeenThere && inKm + outKm <= reachOf(hop),
	};
};

/** The bus was at the stop, and has driven away from it or on to a stop next door. */
const hasLeft = (stop: CourseStop, following: CourseStop, approach: Approach, hop: Hop): boolean => {
	if (!hasReached(stop, approach)) return false;
	const outKm = greatCircleKm(stop, hop.to);
	const isBehind = greatCircleKm(hop.from, stop) ** 2 <= hop.km ** 2 + outKm ** 2;
	return isBehind && (outKm > stop.radiusKm || greatCircleKm(following, hop.to) < outKm / 2);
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
	if (beyondKm !== null && inKm <= approach.nearestKm + (hop.isGap ? Infinity : hop.km / 2)) {
		const at = Math.round(hop.from.at + ((hop.to.at - hop.from.at) * inKm) / (inKm + beyondKm));
		return { at, leftAt: at, isSkipped: !hop.isGap && !hasServed(stop, approach), isEstimated: hop.isGap };
	}

	if (!isReceding(course, index, approach, hop.to)) return null;
	if (kmBeyond(course, index, hop.to, SHORT_CUT * rangeKm - (course.legs[index - 1]?.km ?? 0)) === null)
		return null;
	return { ...seen, isSkipped: !approach.inGap && !hasServed(stop, approach) };
};
