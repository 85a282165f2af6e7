import type { Located, Unlocated } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";
import { isOnEarth, roundedPlace } from "../routes/typed-place";
import type { Town } from "../towns";
import { candidatesFor, placeOf, type Sources } from "./candidates";
import { choosePlaces, namesItsTown, type Open, type Waypoint } from "./choose";
import { namesOutskirts } from "./name-index";
import { cityNameAt, NEAR_CITY_KM } from "./stored-stops";

/** Stops that follow each other within this many minutes are taken to be in one city. */
const SAME_CITY_MIN = 60;
/** A cautious pace for a bus, in a straight line. */
const KM_A_MINUTE = 0.5;
/** Two stops nearer than this do not show which way the route runs. */
const HEADING_KM = 40;

export interface Ends {
	origin?: Town;
	destination?: Town;
	/** As typed, for an end that is no known town. */
	names?: { origin?: string; destination?: string };
}

type Anchor = Waypoint & { city: string; index: number };
type Settled = Omit<Located, "isGuess">;
/** `city` is undefined for whichever town is there, and empty for one that the town list lacks. */
type Guess = LatLng & { city?: string; isByTime: boolean };

/** The longest wait between two of a list's stops, from one index to another. */
const longestGap = (stops: readonly Unlocated[], one: number, other: number): number => {
	const times = stops
		.slice(Math.min(one, other), Math.max(one, other) + 1)
		.flatMap(({ offsetMin }) => offsetMin ?? []);
	return Math.max(0, ...times.slice(1).map((time, at) => time - times[at]!));
};

/** The city typed for the first or last stop, if it is no listed town. */
const unlistedEndAt = (stops: readonly Unlocated[], index: number, ends: Ends): string | undefined => {
	const end = index === 0 ? "origin" : index === stops.length - 1 ? "destination" : undefined;
	return end && !ends[end] ? ends.names?.[end] : undefined;
};

const along = (from: LatLng, to: LatLng, share: number): LatLng =>
	roundedPlace({ lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share });

/** A stop before the first known one, or after the last, is put straight on by its time. `inward` begins with that one. */
const guessBeyond = (minutes: number, [edge, ...inward]: Anchor[]): LatLng | undefined => {
	const behind = edge && inward.find((anchor) => greatCircleKm(anchor, edge) > HEADING_KM);
	if (!behind) return undefined;
	const point = along(behind, edge, 1 + (minutes * KM_A_MINUTE) / greatCircleKm(behind, edge));
	return isOnEarth(point) ? point : undefined;
};

/** Where a stop of no known place probably is: in the city of the stops that it runs on from, or else along its leg. */
const guessAmong = (stops: readonly Unlocated[], index: number, anchors: Anchor[]): Guess | undefined => {
	const { offsetMin, kind } = stops[index]!;
	const before = anchors.findLast((anchor) => anchor.index < index);
	const after = anchors.find((anchor) => anchor.index > index);
	const gapTo = (anchor: Anchor): number =>
		anchor.offsetMin === null && offsetMin != null ? Infinity : longestGap(stops, index, anchor.index);
	const [beside] = (kind === "drop" ? [after, before] : [before, after])
		.filter((anchor) => anchor !== undefined)
		.sort((a, b) => gapTo(a) - gapTo(b) || 0);
	if (!beside) return undefined;
	const isInItsCity = gapTo(beside) <= SAME_CITY_MIN || before?.city === after?.city;
	const atBeside = { lat: beside.lat, lng: beside.lng, city: isInItsCity ? beside.city : "" };
	if (offsetMin == null || beside.offsetMin === null) return { ...atBeside, isByTime: false };
	if (!isInItsCity && !(before && after)) {
		const point = guessBeyond(
			Math.abs(offsetMin - beside.offsetMin),
			before ? [...anchors].reverse() : anchors,
		);
		return { ...atBeside, ...point, isByTime: point !== undefined };
	}
	// A bus crosses a city far more slowly than it covers a long leg, so a share of that leg would overshoot.
	if (before?.offsetMin == null || after?.offsetMin == null || (isInItsCity && before.city !== after.city))
		return { ...atBeside, isByTime: isInItsCity };
	const share = (offsetMin - before.offsetMin) / (after.offsetMin - before.offsetMin || 1);
	const point = along(before, after, Math.min(1, Math.max(0, share)));
	return { ...point, city: isInItsCity ? beside.city : undefined, isByTime: true };
};

/** A guessed stop that is in no listed town is in the end of the route that it is near, or is a place of its own. */
const unlistedCity = (stops: readonly Unlocated[], index: number, ends: Ends): string => {
	const end = [0, stops.length - 1].find((at) => longestGap(stops, index, at) <= SAME_CITY_MIN) ?? index;
	return unlistedEndAt(stops, end, ends) || stops[end]!.name;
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

	const settle = (stop: Unlocated, index: number): Settled | undefined => {
		const [given, choice] = [givenPlace(stop), choices[index]];
		if (given)
			return {
				...given,
				city: cityNameAt(
					gazetteer.towns,
					{ ...given, name: stop.name, city: stop.city || unlistedEndAt(stops, index, ends) },
					endTowns,
				),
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
	const settled = stops.map(settle);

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
	const anchored = anchors.filter((anchor) => anchor !== undefined);
	return stops.map((stop, index) => {
		const known = settled[index];
		if (known) return { ...known, isGuess: false };
		const anchor = anchors[index];
		const guess = anchor ? undefined : guessAmong(stops, index, anchored);
		const { lat, lng } = anchor ?? guess ?? fallback;
		const cityThere = (): string => {
			if (!guess) return anchor?.city ?? "";
			if (guess.city === "") return unlistedCity(stops, index, ends);
			return guess.city ?? cityNameAt(gazetteer.towns, { lat, lng }, endTowns);
		};
		const choice = choices[index];
		return {
			lat,
			lng,
			city: stop.city || unlistedEndAt(stops, index, ends) || cityThere(),
			approximate: true,
			isGuess: true,
			isUnknown: !anchor && !guess?.isByTime,
			suggestion: choice && placeOf(gazetteer, choice.candidate.item, endTowns),
		};
	});
};
