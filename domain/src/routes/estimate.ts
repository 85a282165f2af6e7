import type { Estimate } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";

/** The median ratio of road distance to great-circle distance between Indian cities. */
const ROAD_FACTOR = 1.21;

/** Timetabled speeds with halts, by the length of the route. Lengths between these are interpolated. */
const SHORT = { km: 400, kmh: 44 };
const MEDIUM = { km: 650, kmh: 50 };
const LONG = { km: 900, kmh: 52 };

export interface RoadLeg {
	km: number;
	/** A routing service's time, which is for a car. */
	carMinutes?: number;
}

const busSpeedKmh = (routeKm: number): number => {
	const [from, to] = routeKm < MEDIUM.km ? [SHORT, MEDIUM] : [MEDIUM, LONG];
	const share = Math.min(1, Math.max(0, (routeKm - from.km) / (to.km - from.km)));
	return from.kmh + share * (to.kmh - from.kmh);
};

export const straightLegs = (stops: readonly LatLng[]): RoadLeg[] =>
	stops.slice(1).map((stop, index) => ({ km: greatCircleKm(stops[index] ?? stop, stop) * ROAD_FACTOR }));

/** Times each leg for a bus, which is never faster than a car. The legs add up to the totals. */
export const timeLegs = (road: readonly RoadLeg[]): Pick<Estimate, "distanceKm" | "durationMin" | "legs"> => {
	const speed = busSpeedKmh(road.reduce((sum, leg) => sum + leg.km, 0));
	let [tenths, minutes] = [0, 0];
	// Rounding the running totals keeps 200 short legs from drifting.
	const legs = road.map(({ km, carMinutes = 0 }) => {
		const [tenthsBefore, minutesBefore] = [Math.round(tenths), Math.round(minutes)];
		tenths += km * 10;
		minutes += Math.max(carMinutes, (km / speed) * 60);
		return {
			distanceKm: (Math.round(tenths) - tenthsBefore) / 10,
			durationMin: Math.round(minutes) - minutesBefore,
		};
	});
	return {
		distanceKm: Math.max(1, Math.round(tenths)) / 10,
		durationMin: Math.max(1, Math.round(minutes)),
		legs,
	};
};

/**
 * An offset for every stop. Those in `fixed` stay; the stops between two of them share that time in
 * proportion to their legs, and the stops after the last follow at the legs' own pace.
 */
export const proposeOffsets = (
	fixed: readonly (number | null)[],
	legMinutes: readonly number[],
): number[] => {
	let total = 0;
	const elapsed = [0, ...legMinutes.map((minutes) => (total += minutes))];
	const anchors = fixed.flatMap((offset, index) =>
		offset === null && index > 0 ? [] : [{ index, offset: offset ?? 0, elapsed: elapsed[index] ?? 0 }],
	);
	let next = 0;
	return fixed.map((_, index) => {
		if (anchors[next]?.index === index) return anchors[next++]?.offset ?? 0;
		const [from = { offset: 0, elapsed: 0 }, to] = [anchors[next - 1], anchors[next]];
		const pace = to ? (to.offset - from.offset) / (to.elapsed - from.elapsed || 1) : 1;
		return from.offset + Math.round(((elapsed[index] ?? 0) - from.elapsed) * pace);
	});
};
