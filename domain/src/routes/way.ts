import type { Place } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";
import { foldName } from "../words";
import { type DraftStop, isPlaced } from "./draft";
import { MIN_DETOUR_KM } from "./place-warnings";

type Spot = Pick<DraftStop, "lat" | "lng">;

const MIN_WORD = 4;
const MOST_WORDS = 4;

/** The gap between two placed stops that a point lengthens least. Undefined until two are placed. */
export const nearestGap = (
	stops: readonly Spot[],
	point: LatLng,
): { index: number; extraKm: number; legKm: number } | undefined => {
	const placed = stops.filter(isPlaced);
	return placed
		.slice(1)
		.map((to, at) => {
			const from = placed[at] ?? to;
			const legKm = greatCircleKm(from, to);
			const extraKm = greatCircleKm(from, point) + greatCircleKm(point, to) - legKm;
			return { index: stops.indexOf(to), extraKm, legKm };
		})
		.sort((a, b) => a.extraKm - b.extraKm)[0];
};

export const isOnTheWay = (stops: readonly Spot[], point: LatLng): boolean => {
	const gap = nearestGap(stops, point);
	return !gap || gap.extraKm <= Math.max(MIN_DETOUR_KM, gap.legKm / 2);
};

/** The very name first, then the places on the route's way, and otherwise in the order given. */
export const rankPlaces = (places: readonly Place[], typed: string, stops: readonly DraftStop[]): Place[] => {
	const score = (place: Place): number =>
		2 * Number(foldName(place.name) === foldName(typed)) + Number(isOnTheWay(stops, place));
	return [...places].sort((a, b) => score(b) - score(a));
};

/** The words of a name such as "Gooty Toll Plaza" that could be a town. */
export const wordsToSearch = (typed: string): string[] => {
	const words = typed.split(/[\s,()/-]+/).filter(Boolean);
	return words.length < 2 ? [] : words.filter((word) => word.length >= MIN_WORD).slice(0, MOST_WORDS);
};

/** Of the places that those words found, the ones on the way whose whole name is in the typed one. */
export const placesNamedIn = (
	places: readonly Place[],
	typed: string,
	stops: readonly DraftStop[],
): Place[] =>
	[...new Map(places.map((place) => [`${place.name} ${place.lat}`, place])).values()].filter(
		(place) => foldName(typed).includes(foldName(place.name)) && isOnTheWay(stops, place),
	);

/** A place for each stop that has none: the likeliest of its name, unless only a namesake lies between its neighbours. */
export const suggestPlaces = (
	stops: readonly (Spot & { name: string })[],
	likeliestFirst: (name: string) => Place[],
): (Place | undefined)[] => {
	const choices = stops.map((stop) => (isPlaced(stop) ? [] : likeliestFirst(stop.name)));
	const spots = stops.map((stop, index): Spot => choices[index]?.[0] ?? stop);
	return choices.map((places, index) => {
		const neighbours = [spots.slice(0, index).findLast(isPlaced), spots.slice(index + 1).find(isPlaced)];
		const place =
			places.find((one) =>
				isOnTheWay(
					neighbours.filter((spot) => spot !== undefined),
					one,
				),
			) ?? places[0];
		if (place) spots[index] = place;
		return place;
	});
};
