import { MINUTE } from "../calendar";
import { TRIPS_TO_LEARN_ROAD } from "../contract/tracking";
import { greatCircleKm, type LatLng } from "../geo";
import type { Course, CourseStop } from "./course";
import { median } from "./statistics";
import { type Halt, lengthOf } from "./visits";

/** A place where enough trips have stood, or fallen silent. The figures are medians. */
export interface UsualPlace extends LatLng {
	tripCount: number;
	minutes: number;
	/** When it begins, in minutes after the departure. */
	offsetMin: number;
}

/** Where buses really call for a stop. */
export interface MovedStop extends LatLng {
	stopId: string;
	tripCount: number;
}

/** How far from its pin a stop's real place is looked for. */
const SEARCH_KM = { exact: 5, approximate: 20 };
/** A halt that is further than this from the stop's time is for something else. */
const FITS_WITHIN_MIN = 45;

/** Groups each trip's spells by place, and keeps the places that enough trips share. */
export const usualPlaces = (trips: Halt[][], withinKm: number): UsualPlace[] => {
	const groups: { centre: LatLng; longest: Map<number, Halt> }[] = [];
	trips.forEach((spells, trip) => {
		for (const spell of spells) {
			// The difference of latitude is far cheaper, and rules out nearly every group.
			const isNear = ({ centre }: { centre: LatLng }): boolean =>
				Math.abs(centre.lat - spell.lat) * 110 <= withinKm && greatCircleKm(centre, spell) <= withinKm;
			const { longest } =
				groups.find(isNear) ?? groups[groups.push({ centre: spell, longest: new Map() }) - 1]!;
			const other = longest.get(trip);
			if (!other || lengthOf(spell) > lengthOf(other)) longest.set(trip, spell);
		}
	});
	return groups.flatMap(({ longest }) => {
		if (longest.size < TRIPS_TO_LEARN_ROAD) return [];
		const middle = (of: (spell: Halt) => number): number => median([...longest.values()].map(of));
		return {
			lat: Number(middle(({ lat }) => lat).toFixed(5)),
			lng: Number(middle(({ lng }) => lng).toFixed(5)),
			tripCount: longest.size,
			minutes: Math.round(middle(lengthOf) / MINUTE),
			offsetMin: Math.round(middle(({ from }) => from) / MINUTE),
		};
	});
};

/** Lower is likelier: a place fits a stop by being near it in time and distance, and by being used by many trips. */
const misfitOf = (stop: CourseStop, index: number, place: UsualPlace): number => {
	const km = greatCircleKm(stop, place);
	const apartMin = Math.abs(place.offsetMin + (index === 0 ? place.minutes : 0) - stop.offsetMin);
	const isOut = km > SEARCH_KM[stop.approximate ? "approximate" : "exact"];
	if (isOut || (km > stop.haltKm && apartMin > FITS_WITHIN_MIN)) return Infinity;
	return (5 + km + apartMin) / place.tripCount / Math.sqrt(1 + Math.min(place.minutes, 5));
};

/** The real places of the stops that are approximate, or where no bus halts at the pin. Each place serves one. */
export const realStopsOf = ({ stops }: Course, places: UsualPlace[]): MovedStop[] => {
	const isAtPin = (stop: CourseStop, place: LatLng): boolean =>
		!stop.approximate && greatCircleKm(stop, place) <= Math.min(stop.radiusKm, 0.3);
	const free = new Set(places.filter((place) => !stops.some((stop) => isAtPin(stop, place))));
	const pairs = stops
		.flatMap((stop, index) =>
			places.some((place) => isAtPin(stop, place))
				? []
				: [...free].map((place) => ({ stop, place, misfit: misfitOf(stop, index, place) })),
		)
		.filter(
			({ stop, place, misfit }) =>
				misfit < Infinity && (stop.approximate || greatCircleKm(stop, place) <= 2 * stop.haltKm),
		)
		.sort((a, b) => a.misfit - b.misfit);
	const chosen = new Map<CourseStop, UsualPlace>();
	for (const { stop, place } of pairs) if (!chosen.has(stop) && free.delete(place)) chosen.set(stop, place);
	return stops.flatMap((stop) => {
		const place = chosen.get(stop);
		return place ? { stopId: stop.id, lat: place.lat, lng: place.lng, tripCount: place.tripCount } : [];
	});
};
