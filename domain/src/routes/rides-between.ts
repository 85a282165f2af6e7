import type { Stop } from "../contract/routes";
import { foldName } from "../words";
import { allowsDrop, allowsPickup } from "./stops";

interface Way {
	origin: string;
	destination: string;
	stops: Stop[];
}

/**
 * Each pickup in one city that has a later drop in another, with the last such drop. The first stop also counts
 * for the route's origin, and the last for its destination, since either may lie just outside its city.
 */
export const ridesBetween = (
	{ origin, destination, stops }: Way,
	fromCity: string,
	toCity: string,
): { from: Stop; to: Stop }[] => {
	const isIn = (stop: Stop, foldedCity: string): boolean =>
		[stop.city, stop === stops[0] && origin, stop === stops.at(-1) && destination].some(
			(name) => name && foldName(name) === foldedCity,
		);
	const [boardsIn, leavesIn] = [foldName(fromCity), foldName(toCity)];
	const to = stops.filter((stop) => allowsDrop(stop) && isIn(stop, leavesIn)).at(-1);
	if (!to) return [];
	return stops
		.filter((stop) => stop.order < to.order && allowsPickup(stop) && isIn(stop, boardsIn))
		.map((from) => ({ from, to }));
};
