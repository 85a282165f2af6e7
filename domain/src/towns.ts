import { type CityOf, indexReaches } from "./places/city-of";
import { listedName, todaysName } from "./places/renamed-towns";
import { foldName } from "./words";

export interface Town {
	name: string;
	state: string;
	lat: number;
	lng: number;
	population: number;
	aliases: string[];
}

/** `state` is null for a typed place that the list lacks. */
export interface City {
	name: string;
	state: string | null;
}

export interface TownIndex {
	/** The most populous first, under today's names. */
	all: Town[];
	cityOf: CityOf<Town>;
	/** Best match first. */
	search(typed: string, limit: number): Town[];
	/** The town that a name or alias means. "Name, State" works too; a bare name means the most populous. */
	find(typed: string, state?: string | null): Town | undefined;
	/** Every town of that name or alias, the likeliest first. */
	namesakes(typed: string, state?: string | null): Town[];
	/** The canonical city, or the typed place as it is. */
	resolve(typed: string, state?: string | null): City;
}

export const cityKey = (city: City): string => `${foldName(listedName(city))}|${foldName(city.state ?? "")}`;

/** Equal for two spellings of one direction between the same cities. */
export const cityPairKey = (origin: City, destination: City): string =>
	`${cityKey(origin)}>${cityKey(destination)}`;

/** Two cities as a route or a campaign stores them. */
export interface CityPair {
	origin: string;
	originState: string | null;
	destination: string;
	destinationState: string | null;
	routeKey: string;
}

export const cityPairOf = (origin: City, destination: City): CityPair => ({
	origin: origin.name,
	originState: origin.state,
	destination: destination.name,
	destinationState: destination.state,
	routeKey: cityPairKey(origin, destination),
});

export const indexTowns = (towns: readonly Town[]): TownIndex => {
	const entries = [...towns]
		.sort((a, b) => b.population - a.population)
		.map((listed) => {
			const name = todaysName(listed);
			const town =
				name === listed.name ? listed : { ...listed, name, aliases: [listed.name, ...listed.aliases] };
			return {
				town,
				// The listed name decides among namesakes, so that a stored name keeps its meaning.
				name: foldName(listed.name),
				shownName: foldName(name),
				state: foldName(town.state),
				aliases: [name, ...listed.aliases].map(foldName),
			};
		});
	type Entry = (typeof entries)[number];

	// A town's own name outranks another town's alias, unless that other town is far larger.
	const ALIAS_WEIGHT = 0.1;
	const weight = (entry: Entry, name: string): number =>
		(entry.town.population + 1) * (entry.name === name ? 1 : ALIAS_WEIGHT);

	const byName = new Map<string, Entry[]>();
	for (const entry of entries) {
		for (const name of new Set([entry.name, ...entry.aliases])) {
			byName.set(name, [...(byName.get(name) ?? []), entry]);
		}
	}
	for (const [name, matches] of byName) matches.sort((a, b) => weight(b, name) - weight(a, name));

	const split = (typed: string, state?: string | null): [string, string] => {
		const [name = "", typedState = ""] = typed.split(",");
		return [foldName(name), foldName(state ?? typedState)];
	};

	const namesakes: TownIndex["namesakes"] = (typed, state) => {
		const [name, stateName] = split(typed, state);
		return (byName.get(name) ?? [])
			.filter((entry) => stateName === "" || entry.state === stateName)
			.map((entry) => entry.town);
	};
	const find: TownIndex["find"] = (typed, state) => namesakes(typed, state)[0];

	const all = entries.map((entry) => entry.town);
	return {
		all,
		cityOf: indexReaches(all),
		find,
		namesakes,
		resolve: (typed, state) => {
			const town = find(typed, state);
			return town ? { name: town.name, state: town.state } : { name: typed.trim(), state: state ?? null };
		},
		search: (typed, limit) => {
			const [name, state] = split(typed);
			const score = (entry: Entry): number => {
				if (entry.shownName.startsWith(name) || entry.name.startsWith(name)) return entry.town.population + 1;
				return entry.aliases.some((alias) => alias.startsWith(name))
					? entry.town.population * ALIAS_WEIGHT
					: 0;
			};
			const partial = entries.filter((entry) => score(entry) > 0).sort((a, b) => score(b) - score(a));
			return [...new Set([...(byName.get(name) ?? []), ...partial])]
				.filter((entry) => entry.state.startsWith(state))
				.slice(0, limit)
				.map((entry) => entry.town);
		},
	};
};
