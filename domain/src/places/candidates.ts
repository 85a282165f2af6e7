import type { Place } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";
import type { Town } from "../towns";
import { foldName } from "../words";
import { type Candidate, type Gazetteer, type Known, priceOf } from "./gazetteer";
import { type NameIndex, SURE_COST } from "./name-index";

/** Places closer than this are one boarding point. */
export const SAME_SPOT_KM = 1.5;
/** A stop of a town's name this near its centre is the better place for it. */
const IN_TOWN_KM = 6;

/** Where names are looked up: the company's own stops, and the places that everyone shares. */
export interface Sources {
	gazetteer: Gazetteer;
	own: NameIndex<Known>;
}

export const candidatesFor = (
	{ gazetteer, own }: Sources,
	typed: string,
	isUnfinished = false,
): Candidate[] => {
	const all = [...own.match(typed, isUnfinished), ...gazetteer.match(typed, isUnfinished)];
	const stops = all.filter(({ item, cost }) => !item.town && cost < SURE_COST);
	// "Tambaram" is the stop of that name, but "Pune" is the city and not Pune Station.
	const hasOwnStop = ({ item, cost }: Candidate): boolean =>
		stops.some((stop) => stop.cost <= cost + 0.5 && greatCircleKm(stop.item, item) < IN_TOWN_KM);
	return all.filter((candidate) => !candidate.item.town || !hasOwnStop(candidate));
};

/** `ends` are the route's own cities, which claim the stops within their reach. */
export const placeOf = (gazetteer: Gazetteer, known: Known, ends: readonly Town[] = []): Place => {
	const { name, lat, lng, source, town, own } = known;
	const city = own?.city ?? gazetteer.towns.cityOf(known, ends)?.name ?? name;
	return {
		name,
		lat,
		lng,
		source,
		city,
		landmark: own?.landmark ?? "",
		detail: own?.detail ?? (town?.name === name ? town.state : city),
	};
};

/** How far a point lies from a way through these points, as half the detour to it. */
const kmFromWay = (way: readonly LatLng[], point: LatLng): number => {
	const km = way.map((stop) => greatCircleKm(stop, point));
	const detours = way.slice(1).map((to, at) => (km[at]! + km[at + 1]! - greatCircleKm(way[at]!, to)) / 2);
	return Math.min(...km, ...detours);
};

const CONSIDERED = 150;
/** The score of a loose match far from the way. */
const HOPELESS = 4.6;
/** The farness of a place about 70 km from the way. */
const NEAR = 1.1;

/** Suggestions for a name that is being typed, or for a plus code. Among like names, the nearest to `way` is first. */
export const searchPlaces = (
	sources: Sources,
	typed: string,
	way: readonly LatLng[],
	limit: number,
): Place[] => {
	const { gazetteer } = sources;
	const coded = gazetteer.plusCode(typed);
	if (coded) return [placeOf(gazetteer, { ...coded, name: typed, source: "plus_code", obscurity: 0 })];
	const farness = (point: LatLng): number =>
		way.length === 0 ? 0 : 1.1 * Math.log10(1 + kmFromWay(way, point) / 8);
	const candidates = candidatesFor(sources, typed, true);
	// Once the name itself is found where it is wanted, other names that look like it are noise.
	const isFound = candidates.some(({ item, cost }) => cost < SURE_COST && farness(item) < NEAR);
	const ranked = candidates
		.filter(({ isMisspelt }) => !(isFound && isMisspelt))
		.sort((a, b) => priceOf(a) - priceOf(b))
		.slice(0, CONSIDERED)
		.map((candidate) => ({ ...candidate, score: priceOf(candidate) + farness(candidate.item) }))
		.filter(({ score }) => score < HOPELESS)
		.sort((a, b) => a.score - b.score);
	const chosen: Candidate[] = [];
	for (const candidate of ranked) {
		const { item } = candidate;
		if (
			!chosen.some(
				(other) =>
					foldName(other.item.name) === foldName(item.name) && greatCircleKm(other.item, item) < SAME_SPOT_KM,
			)
		)
			chosen.push(candidate);
		if (chosen.length === limit) break;
	}
	return chosen.map(({ item, cost, isPartOfTyped }) => ({
		...placeOf(gazetteer, item),
		isPartOfTyped,
		isDoubtful: cost > SURE_COST,
	}));
};
