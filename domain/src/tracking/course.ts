import { type Instant, MINUTE } from "../calendar";
import type { Stop } from "../contract/routes";
import { greatCircleKm, type LatLng, type RoadLine } from "../geo";
import { leavesAt } from "../routes/stops";
import { type Corner, cutAtStops, matchToRoad, measureRoad } from "./road";
import { clamp } from "./statistics";

export type PlannedStop = Pick<Stop, "id" | "name" | "lat" | "lng" | "kind" | "offsetMin"> &
	Partial<Pick<Stop, "haltMin" | "approximate" | "landmark">>;

export interface Plan {
	distanceKm: number;
	stops: PlannedStop[];
	roadLine: RoadLine | null;
}

export interface CourseStop extends PlannedStop {
	/** A bus this near is at the stop. */
	radiusKm: number;
	/** A bus that goes by this near has called, since a pin is seldom exactly where the bus halts. */
	passKm: number;
	/** So has one that stands this near. */
	haltKm: number;
}

export interface Leg {
	from: CourseStop;
	to: CourseStop;
	/** Along the road where that is known, and otherwise straight. */
	km: number;
	/** The length of the legs before this one. */
	startKm: number;
	road: Corner[] | null;
	/** From leaving one stop to reaching the next, by the timetable. */
	minutes: number;
	/** Both ends share a town's pin, so only time tells where on it the bus is. */
	isBlind: boolean;
}

/** A route's plan, measured once so that following a bus along it is cheap. */
export interface Course extends Plan {
	stops: CourseStop[];
	/** Leg n runs from stop n to stop n + 1. */
	legs: Leg[];
	lengthKm: number;
}

/** A course, and when one trip sets out on it. */
export interface PlannedTrip {
	course: Course;
	departAt: Instant;
}

export const OFF_ROAD_KM = 1;
const APPROXIMATE_KM = 5;
const MISPLACED_KM = 3;
export const ARRIVAL_KM = 2;

/** Small among city stops, and wide enough for a bus station where stops are far apart. */
const withRanges = (stop: PlannedStop, neighbours: (LatLng | undefined)[]): CourseStop => {
	const nearestKm = Math.min(...neighbours.map((other) => (other ? greatCircleKm(stop, other) : Infinity)));
	const radiusKm = clamp(nearestKm / 20, 0.15, 0.5);
	if (stop.approximate) return { ...stop, radiusKm, passKm: APPROXIMATE_KM, haltKm: APPROXIMATE_KM };
	return {
		...stop,
		radiusKm,
		passKm: 2 * radiusKm,
		haltKm: clamp(nearestKm / 3, 2 * radiusKm, MISPLACED_KM),
	};
};

/** The first stop's time is a departure, and any other's an arrival. */
export const scheduledAt = ({ course, departAt }: PlannedTrip, index: number): Instant =>
	departAt + course.stops[index]!.offsetMin * MINUTE;

/** A bus that stands this near its last stop has arrived. */
export const arrivalKmOf = ({ stops }: Course): number => Math.max(ARRIVAL_KM, stops.at(-1)!.passKm);

export const buildCourse = ({ distanceKm, roadLine, stops: planned }: Plan): Course => {
	const stops = planned.map((stop, index) => withRanges(stop, [planned[index - 1], planned[index + 1]]));
	const road = measureRoad((roadLine ?? []).map(([lng, lat]) => ({ lat, lng })));
	const roads = road.length > 1 ? cutAtStops(road, stops) : [];
	let lengthKm = 0;
	const legs = stops.slice(1).map((to, index): Leg => {
		const from = stops[index]!;
		const km = roads[index]?.at(-1)?.km ?? greatCircleKm(from, to);
		const startKm = lengthKm;
		lengthKm += km;
		const minutes = Math.max(0, to.offsetMin - leavesAt(from));
		const isBlind = to.approximate === true && greatCircleKm(from, to) < 1;
		return { from, to, km, startKm, road: roads[index] ?? null, minutes, isBlind };
	});
	return { distanceKm, roadLine, stops, legs, lengthKm };
};

export interface PlaceOnLeg {
	/** 0 at the leg's start and 1 at its end. */
	share: number;
	/** How badly the point fits the leg. */
	strayKm: number;
}

/**
 * With no road, the share compares the distances to the two ends. Unlike a projection on the straight line,
 * that keeps growing round a wide bend, and reaches 1 only at the stop.
 */
export const placeOnLeg = (leg: Leg, point: LatLng, expectedKm?: number): PlaceOnLeg => {
	if (leg.road) {
		const { alongKm, awayKm } = matchToRoad(leg.road, point, expectedKm);
		return { share: alongKm / leg.km || 0, strayKm: awayKm };
	}
	const [behindKm, aheadKm] = [greatCircleKm(leg.from, point), greatCircleKm(point, leg.to)];
	return { share: behindKm / (behindKm + aheadKm) || 0, strayKm: (behindKm + aheadKm - leg.km) / 2 };
};

/** Where the point falls on the straight line through a leg's ends: below 0 before it, and above 1 beyond it. */
export const straightShare = ({ from, to }: Leg, point: LatLng): number => {
	const km = greatCircleKm(from, to);
	return km === 0
		? 0
		: (greatCircleKm(from, point) ** 2 + km ** 2 - greatCircleKm(point, to) ** 2) / (2 * km ** 2);
};
