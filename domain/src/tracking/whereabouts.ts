import { greatCircleKm, type LatLng, type RoadLine } from "../geo";
import { type Course, placeOnLeg, straightShare } from "./course";
import { kmLeftOnWays, type LearnedRoads } from "./known-roads";
import type { Progress } from "./visits";

/** A place on a trip: the stop that the bus was heading for, and its share of the way there. */
export interface Whereabouts {
	place: LatLng | null;
	nextIndex: number;
	share: number;
}

/** For a place that is known apart from any trip: on the leg that it fits best. */
export const whereaboutsOf = ({ legs }: Course, place: LatLng): Whereabouts => {
	const fits = legs.map((leg, index) => ({ ...placeOnLeg(leg, place), nextIndex: index + 1 }));
	const { nextIndex, share } = fits.reduce((best, fit) => (fit.strayKm < best.strayKm ? fit : best));
	return { place, nextIndex, share };
};

/** As learned, or else the leg's part of the route's stated distance. */
const legKm = ({ legs, distanceKm, lengthKm }: Course, roads: LearnedRoads, index: number): number =>
	roads[index]?.[0]?.corners.at(-1)!.km ?? (legs[index]!.km * (distanceKm / lengthKm) || 0);

const kmToNext = (course: Course, roads: LearnedRoads, { place, nextIndex, share }: Whereabouts): number =>
	(place && kmLeftOnWays(roads[nextIndex - 1] ?? [], place, share)) ??
	(1 - share) * legKm(course, roads, nextIndex - 1);

/** The route's length and what is left of it: by the learned road where there is one. */
export const distancesOf = (
	course: Course,
	roads: LearnedRoads,
	{ visits, share, seen, doneKm }: Progress,
): { totalKm: number; kmLeft: number } => {
	if (!roads.some((ways) => ways.length > 0))
		return { totalKm: course.distanceKm, kmLeft: (1 - (doneKm / course.lengthKm || 0)) * course.distanceKm };
	const kmFrom = (first: number): number =>
		course.legs.reduce((sum, _, index) => sum + (index < first ? 0 : legKm(course, roads, index)), 0);
	const nextIndex = visits.length;
	const toNext = nextIndex === 0 ? 0 : kmToNext(course, roads, { place: seen, nextIndex, share });
	return { totalKm: kmFrom(0), kmLeft: toNext + kmFrom(nextIndex) };
};

const inWords = (km: number): string =>
	km < 0.95 ? `${Math.max(1, Math.round(km * 10)) * 100} m` : `${Math.round(km)} km`;

/** "12 km before Hosur", "at Hosur" */
export const describePlace = (course: Course, roads: LearnedRoads, where: Whereabouts): string => {
	const { place, nextIndex } = where;
	const [legIn, next] = [course.legs[nextIndex - 1], course.stops[nextIndex]!];
	if (legIn?.isBlind) return `between ${legIn.from.name} and ${next.name}`;
	if (!place)
		return legIn ? `${inWords(kmToNext(course, roads, where))} before ${next.name}` : `near ${next.name}`;
	for (const stop of legIn ? [next, legIn.from] : [next]) {
		if (greatCircleKm(stop, place) <= (stop.approximate ? stop.passKm : stop.radiusKm))
			return `${stop.approximate ? "near" : "at"} ${stop.name}`;
	}
	const straightKm = greatCircleKm(next, place);
	if (!legIn || straightShare(legIn, place) > 1) return `${inWords(straightKm)} from ${next.name}`;
	return `${inWords(Math.max(straightKm, kmToNext(course, roads, where)))} before ${next.name}`;
};

const lineOf = (points: LatLng[]): RoadLine => points.map(({ lat, lng }) => [lng, lat]);

/** The commonest ways joined up, once every leg has one, and the other usual ways. */
export const drawRoads = (roads: LearnedRoads): { roadLine: RoadLine | null; otherRoads: RoadLine[] } => {
	const isWhole = roads.length > 0 && roads.every((ways) => ways.length > 0);
	return {
		roadLine: isWhole ? lineOf(roads.flatMap(([main]) => main!.corners)) : null,
		otherRoads: roads.flatMap((ways) => ways.slice(isWhole ? 1 : 0).map(({ corners }) => lineOf(corners))),
	};
};
