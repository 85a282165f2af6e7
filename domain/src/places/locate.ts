import type { Located, Unlocated } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";
import { roundedPlace } from "../routes/typed-place";
import type { Town } from "../towns";
import { candidatesFor, placeOf, type Sources } from "./candidates";
import { type Choice, choosePlaces, namesItsTown, type Open, type Waypoint } from "./choose";
import { namesOutskirts } from "./name-index";
import { cityNameAt, NEAR_CITY_KM } from "./stored-stops";

/** Stops that follow each other within this many minutes are taken to be in one city. */
const SAME_CITY_MIN = 60;

export interface Ends {
	origin?: Town;
	destination?: Town;
}

type Anchor = Waypoint & { city: string; index: number };
type Settled = Omit<Located, "isGuess">;

/** The longest wait between two of a list's stops, from one index to another. */
const longestGap = (stops: readonly Unlocated[], one: number, other: number): number => {
	const times = stops
		.slice(Math.min(one, other), Math.max(one, other) + 1)
		.flatMap(({ offsetMin }) => offsetMin ?? []);
	return Math.max(0, ...times.slice(1).map((time, at) => time - times[at]!));
};

/** Where a stop of no known place probably is: in the city of the stops that it runs on from, or else along its leg. */
const guessBetween = (
	stops: readonly Unlocated[],
	index: number,
	[before, after]: (Anchor | undefined)[],
): (LatLng & { city?: string }) | undefined => {
	const { offsetMin, kind } = stops[index]!;
	const gapTo = (anchor: Anchor): number =>
		anchor.offsetMin === null && offsetMin != null ? Infinity : longestGap(stops, index, anchor.index);
	const [beside] = (kind === "drop" ? [after, before] : [before, after])
		.filter((anchor) => anchor !== undefined)
		.sort((a, b) => gapTo(a) - gapTo(b) || 0);
	if (!beside) return undefined;
	const isInItsCity = gapTo(beside) <= SAME_CITY_MIN || before?.city === after?.city;
	// A bus crosses a city far more slowly than it covers a long leg, so a share of that leg would overshoot.
	if (
		offsetMin == null ||
		before?.offsetMin == null ||
		after?.offsetMin == null ||
		(isInItsCity && before.city !== after.city)
	)
		return { lat: beside.lat, lng: beside.lng, city: isInItsCity ? beside.city : "" };
	const share = Math.min(
		1,
		Math.max(0, (offsetMin - before.offsetMin) / (after.offsetMin - before.offsetMin || 1)),
	);
	const point = {
		lat: before.lat + (after.lat - before.lat) * share,
		lng: before.lng + (after.lng - before.lng) * share,
	};
	return { ...roundedPlace(point), city: isInItsCity ? beside.city : undefined };
};

/**
 * A place and a city for every stop of a list. A sure match is taken. Any other stop is approximate, and
 * is offered the likeliest place of its name. `fallback` is for a list in which nothing at all is known.
 */
export const locateStops = (
	sources: Sources,
	stops: readonly Unlocated[],
	ends: Ends,
	fallback: LatLng,
): Located[] => {
	const { gazetteer } = sources;
	const endTowns = [ends.origin, ends.destination].filter((town) => town !== undefined);
	const last = stops.length - 1;
	const givenPlace = ({ lat, lng }: Unlocated): LatLng | undefined =>
		lat == null || lng == null ? undefined : { lat, lng };
	const endOf = (index: number): Town | undefined =>
		index === 0 ? ends.origin : index === last ? ends.destination : undefined;
	const namedCity = ({ city }: Unlocated): Town | undefined => (city ? gazetteer.townMeant(city) : undefined);

	const open = stops.map((stop, index): Open => {
		const [fixed, city] = [givenPlace(stop), namedCity(stop) ?? endOf(index)];
		const candidates = (fixed ? [] : candidatesFor(sources, stop.name)).filter(
			({ item, cost }) =>
				!city ||
				greatCircleKm(city, item) < NEAR_CITY_KM ||
				(item.town && item.obscurity < 0 && cost < 1 && greatCircleKm(city, item) < 3 * NEAR_CITY_KM),
		);
		return { offsetMin: stop.offsetMin ?? null, fixed, candidates };
	});
	const endAsStop = (town: Town | undefined): Open => ({ offsetMin: null, fixed: town, candidates: [] });
	const choices = choosePlaces([endAsStop(ends.origin), ...open, endAsStop(ends.destination)]).slice(1, -1);

	const settle = (stop: Unlocated, choice: Choice | undefined): Settled | undefined => {
		const given = givenPlace(stop);
		if (given)
			return {
				...given,
				city: cityNameAt(gazetteer.towns, { ...given, name: stop.name, city: stop.city }, endTowns),
				approximate: stop.approximate ?? false,
			};
		const suggestion = choice && placeOf(gazetteer, choice.candidate.item, endTowns);
		if (suggestion && choice.isSure) {
			const approximate = suggestion.source === "town" || namesOutskirts(stop.name, suggestion.name);
			const city = stop.city
				? cityNameAt(gazetteer.towns, { ...suggestion, city: stop.city }, endTowns)
				: suggestion.city;
			return { lat: suggestion.lat, lng: suggestion.lng, city, approximate, suggestion };
		}
		return undefined;
	};
	const settled = stops.map((stop, index) => settle(stop, choices[index]));

	// An unknown stop is still somewhere in the city that it names, or in the one that the route begins or ends in.
	const anchors = stops.map((stop, index): Anchor | undefined => {
		const around = [settled.slice(0, index).findLast(Boolean), settled.slice(index + 1).find(Boolean)];
		if (!settled[index] && around.every((other) => other && other.city === stop.city)) return undefined;
		const candidate = choices[index]?.candidate;
		const town =
			namedCity(stop) ??
			endOf(index) ??
			(candidate && namesItsTown(candidate) ? candidate.item.town : undefined);
		const place =
			settled[index] ??
			(town && { ...town, city: gazetteer.towns.cityOf(town, endTowns)?.name ?? town.name });
		return (
			place && { lat: place.lat, lng: place.lng, city: place.city, index, offsetMin: stop.offsetMin ?? null }
		);
	});
	return stops.map((stop, index) => {
		const known = settled[index];
		if (known) return { ...known, isGuess: false };
		const guess =
			anchors[index] ??
			guessBetween(stops, index, [
				anchors.slice(0, index).findLast(Boolean),
				anchors.slice(index + 1).find(Boolean),
			]);
		const { lat, lng } = guess ?? fallback;
		const city =
			stop.city || (guess ? (guess.city ?? cityNameAt(gazetteer.towns, { lat, lng }, endTowns)) : "");
		const choice = choices[index];
		const suggestion = choice && placeOf(gazetteer, choice.candidate.item, endTowns);
		return { lat, lng, city, approximate: true, isGuess: true, suggestion };
	});
};
