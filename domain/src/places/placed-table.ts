import { type TownMatch, townSchema } from "../contract/cities";
import type { Located, StopTable } from "../contract/stops";
import { kindInCity } from "../routes/stops";
import type { Sources } from "./candidates";
import { type Ends, locateStops } from "./locate";
import { townNamed } from "./stored-stops";

const LARGE_CITY = 400_000;

/** An imported table with each row's city, the places that are sure, and an offer for each of the rest. */
export const withPlaces = (sources: Sources, table: StopTable, ends: Ends): StopTable => {
	const rows = table.stops.map((row) => ({ ...row, name: row.name.slice(0, 100) }));
	// A guess is left to the editor, which makes it again once the cities and times are final.
	const located = locateStops(sources, rows, ends, { lat: 0, lng: 0 });
	const cities = located.map(({ city }) => city);
	const townOf = (stop: Located | undefined): TownMatch | null => {
		const town = stop && townNamed(sources.gazetteer.towns, stop);
		// An unknown stop beside a small town is as likely to be in the city before it.
		return town && (!stop.isGuess || town.population >= LARGE_CITY) ? townSchema.parse(town) : null;
	};
	return {
		...table,
		origin: townOf(located[0]),
		destination: townOf(located.at(-1)),
		stops: table.stops.map((row, index) => {
			const { isGuess, ...place } = located[index]!;
			return {
				...row,
				...place,
				...(isGuess && { lat: null, lng: null }),
				kind: row.leftOut.includes("kind") ? kindInCity(cities, index) : row.kind,
			};
		}),
	};
};
