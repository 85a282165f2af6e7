import { greatCircleKm, type LatLng } from "../geo";
import type { Course, Leg } from "./course";
import { type Corner, matchToRoad } from "./road";

/** One way from a stop to the next, as a finished trip drove it. */
export interface LearnedWay {
	corners: Corner[];
	/** Stretches where that trip sent nothing, so the real road may bend anywhere near. */
	gaps: [LatLng, LatLng][];
}

/** For each leg, its usual ways with the commonest first. None while too few trips have agreed. */
export type LearnedRoads = LearnedWay[][];

export const OFF_ROUTE_KM = 2;
/** A road between two places is seldom longer than this, against the straight line. */
const WINDING = 1.4;

const isOnRoad = (corners: Corner[], point: LatLng): boolean =>
	matchToRoad(corners, point).awayKm <= OFF_ROUTE_KM;

const isOnWay = ({ corners, gaps }: LearnedWay, point: LatLng): boolean =>
	isOnRoad(corners, point) ||
	gaps.some(
		([from, to]) =>
			greatCircleKm(from, point) + greatCircleKm(point, to) <=
			WINDING * greatCircleKm(from, to) + OFF_ROUTE_KM,
	);

/** A routing server's line turns off to an approximate pin, and the bus does not. */
const isOnLeg = ({ road, from, to }: Leg, ways: LearnedWay[], point: LatLng): boolean =>
	(road !== null && isOnRoad(road, point)) ||
	ways.some((way) => isOnWay(way, point)) ||
	[from, to].some((stop) => stop.approximate && greatCircleKm(stop, point) <= stop.passKm + OFF_ROUTE_KM);

/**
 * Whether a bus heading for stop `index` is far from every road that the route is known to use. Never while its
 * leg or the next is unknown, since the real road may bend anywhere.
 */
export const isOffRoute = (
	{ legs }: Course,
	learned: LearnedRoads,
	index: number,
	point: LatLng,
): boolean => {
	const isKnown = (leg: number): boolean => !legs[leg] || legs[leg].road !== null || !!learned[leg]?.length;
	const own = legs[index - 1];
	if (!own || !isKnown(index - 1) || !isKnown(index) || isOnLeg(own, learned[index - 1] ?? [], point))
		return false;
	return !legs.some((leg, other) => leg !== own && isOnLeg(leg, learned[other] ?? [], point));
};

/** What is left of a leg along its learned ways; null if the point is on none of them. */
export const kmLeftOnWays = (ways: LearnedWay[], point: LatLng, share: number): number | null => {
	let best = { awayKm: OFF_ROUTE_KM, kmLeft: null as number | null };
	for (const { corners } of ways) {
		const km = corners.at(-1)!.km;
		const { awayKm, alongKm } = matchToRoad(corners, point, share * km);
		// Where ways share a road, the commoner one counts.
		if (awayKm < best.awayKm) best = { awayKm: awayKm - 0.5, kmLeft: km - alongKm };
	}
	return best.kmLeft;
};
