import type { Stop } from "../contract/routes";
import { greatCircleKm, type LatLng, type RoadLine } from "../geo";
import { type Corner, cutAtStops, matchToRoad, measureRoad } from "./road";

export type PlannedStop = Pick<Stop, "id" | "name" | "lat" | "lng" | "kind" | "offsetMin">;

export interface Plan {
	distanceKm: number;
	stops: PlannedStop[];
	roadLine: RoadLine | null;
}

export interface CourseStop extends PlannedStop {
	/** A bus this near is at the stop. */
	radiusKm: number;
}

export interface Leg {
	from: CourseStop;
	to: CourseStop;
	/** Along the road where that is known, and otherwise straight. */
	km: number;
	/** The length of the legs before this one. */
	startKm: number;
	road: Corner[] | null;
}

/** A route's plan, measured once so that following a bus along it is cheap. */
export interface Course extends Plan {
	stops: CourseStop[];
	/** Leg n runs from stop n to stop n + 1. */
	legs: Leg[];
	lengthKm: number;
}

export const OFF_ROAD_KM = 1;

/** Small among city stops, and wide enough for a bus station where stops are far apart. */
const radiusOf = (stop: LatLng, neighbours: (LatLng | undefined)[]): number => {
	const nearestKm = Math.min(...neighbours.map((other) => (other ? greatCircleKm(stop, other) : Infinity)));
	return Math.max(0.15, Math.min(0.5, nearestKm / 20));
};

export const buildCourse = ({ distanceKm, roadLine, stops: planned }: Plan): Course => {
	const stops = planned.map((stop, index) => ({
		...stop,
		radiusKm: radiusOf(stop, [planned[index - 1], planned[index + 1]]),
	}));
	const road = measureRoad((roadLine ?? []).map(([lng, lat]) => ({ lat, lng })));
	const roads = road.length > 1 ? cutAtStops(road, stops) : [];
	let lengthKm = 0;
	const legs = stops.slice(1).map((to, index): Leg => {
		const from = stops[index]!;
		const km = roads[index]?.at(-1)?.km ?? greatCircleKm(from, to);
		const startKm = lengthKm;
		lengthKm += km;
		return { from, to, km, startKm, road: roads[index] ?? null };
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

/** Never true without a road line, since the real road may bend anywhere. */
export const isOffRoad = ({ legs }: Course, point: LatLng): boolean =>
	legs.every(({ road }) => road !== null && matchToRoad(road, point).awayKm > OFF_ROAD_KM);
