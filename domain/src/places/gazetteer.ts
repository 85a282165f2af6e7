import type { Place } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";
import type { Town, TownIndex } from "../towns";
import { isMetro } from "./city-of";
import { BOARDING_POINTS, LOCALITIES, TOWN_NICKNAMES } from "./everyday-names";
import { type NameIndex, type NameMatch, newNameIndex, SURE_COST } from "./name-index";
import { readPlusCode } from "./plus-code";

export interface CityStop extends LatLng {
	name: string;
}

/** A place that can be found by name. */
export interface Known extends CityStop {
	source: Place["source"];
	/** Added to a match's cost. The better known a place is, the lower. */
	obscurity: number;
	town?: Town;
	/** For a company's own stop. */
	own?: Pick<Place, "landmark" | "detail" | "city">;
}

export type Candidate = NameMatch<Known>;

/** Everything that is known about places before a company has any stops. */
export interface Gazetteer {
	towns: TownIndex;
	/** Best match first. */
	searchTowns(typed: string, limit: number): Town[];
	/** The town that is surely meant, in any spelling that sounds the same. */
	townMeant(typed: string): Town | undefined;
	match(typed: string, isUnfinished?: boolean): Candidate[];
	plusCode(text: string): LatLng | undefined;
}

const OWN_STOP = -1.5;
const BOARDING_POINT = -0.6;
/** Other cities have an Esplanade too, so a locality is believed only where the times allow it. */
const LOCALITY = 0;
/** Boarding lists name the Madivala in the city far more often than the villages of that name around it. */
const EACH_KM_FROM_CENTRE = 0.012;

const townObscurity = ({ population }: Town): number =>
	-0.45 * Math.log10(Math.max(population ?? 0, 5000) / 40_000);

export const priceOf = ({ cost, item }: Candidate): number => cost + item.obscurity;

export const indexOwnStops = (stops: readonly (CityStop & NonNullable<Known["own"]>)[]): NameIndex<Known> => {
	const index = newNameIndex<Known>();
	for (const { name, lat, lng, ...own } of stops)
		index.add({ name, lat, lng, own, source: "stop", obscurity: OWN_STOP }, [name]);
	return index;
};

const NAMES_A_STEP = 200;

/** Indexing every name takes most of a second, so it pauses often and the caller decides when it goes on. */
export function* buildGazetteer(
	towns: TownIndex,
	cityStops: readonly CityStop[],
): Generator<void, Gazetteer> {
	const [townNames, stopNames] = [newNameIndex<Known>(), newNameIndex<Known>()];
	for (const [index, town] of towns.all.entries()) {
		const { name, lat, lng, state, aliases } = town;
		const names = [name, ...aliases, ...(TOWN_NICKNAMES[`${name}|${state}`] ?? [])];
		townNames.add({ name, lat, lng, town, source: "town", obscurity: townObscurity(town) }, names);
		for (const locality of LOCALITIES[`${name}|${state}`]?.split(", ") ?? [])
			stopNames.add({ name: locality, lat, lng, town, source: "town", obscurity: LOCALITY }, [locality]);
		if (index % NAMES_A_STEP === 0) yield;
	}
	for (const { aliases, ...point } of BOARDING_POINTS)
		stopNames.add({ ...point, source: "city_stop", obscurity: BOARDING_POINT }, [point.name, ...aliases]);
	const metros = towns.all.filter(isMetro);
	for (const [index, { name, lat, lng }] of cityStops.entries()) {
		const km = Math.min(...metros.map((metro) => greatCircleKm(metro, { lat, lng })));
		stopNames.add({ name, lat, lng, source: "city_stop", obscurity: km * EACH_KM_FROM_CENTRE }, [name]);
		if (index % NAMES_A_STEP === 0) yield;
	}

	const townsLike = (typed: string): Candidate[] =>
		townNames.match(typed).sort((a, b) => priceOf(a) - priceOf(b));
	const townMeant: Gazetteer["townMeant"] = (typed) => {
		const [best] = towns.find(typed) ? [] : townsLike(typed);
		// A place that the list lacks often sounds like some village in it, so only a sizeable town is taken.
		return best && best.cost < SURE_COST && best.item.obscurity < 0 && !typed.includes(",")
			? best.item.town
			: towns.find(typed);
	};
	return {
		towns,
		townMeant,
		plusCode: (text) => readPlusCode(text, (name) => (name.trim() ? townMeant(name) : undefined)),
		match: (typed, isUnfinished) => [
			...stopNames.match(typed, isUnfinished),
			...townNames.match(typed, isUnfinished),
		],
		searchTowns: (typed, limit) => {
			const spelt = towns.search(typed, limit);
			if (towns.find(typed) || spelt.length === limit) return spelt;
			const alike = townsLike(typed);
			const same = alike.filter(({ cost }) => cost < SURE_COST);
			const [first, last] = [same, alike].map((some) => some.flatMap(({ item }) => item.town ?? []));
			// While a large town's name is being typed, it stays above a village that sounds like its beginning.
			const likeliest = [...first!, ...spelt].sort((a, b) => b.population - a.population);
			return [...new Set([...likeliest, ...last!])].slice(0, limit);
		},
	};
}
