import { type TownMatch, townSchema } from "../contract/cities";
import type { Located, StopTable, Unlocated } from "../contract/stops";
import { type PlaceWarning, placeWarnings } from "../routes/place-warnings";
import { kindInCity } from "../routes/stops";
import type { Sources } from "./candidates";
import { type Ends, locateStops } from "./locate";
import { townNamed } from "./stored-stops";

const LARGE_CITY = 400_000;
const NOWHERE = { lat: 0, lng: 0 };

/** The first or last stop is known, but not in the city given for it, as when the list of another route is pasted. */
const strayEnds = (
	sources: Sources,
	rows: readonly Unlocated[],
	located: readonly Located[],
	{ origin, destination }: Ends,
): Omit<PlaceWarning, "kind">[] => {
	const unfound = [
		{ index: 0, town: origin, verb: "starts" },
		{ index: rows.length - 1, town: destination, verb: "ends" },
	].filter(({ index, town }) => town && located[index]?.isGuess);
	const unaided = unfound.length > 0 ? locateStops(sources, rows, {}, NOWHERE) : [];
	return unfound.flatMap(({ index, town, verb }) => {
		const { isGuess, city } = unaided[index]!;
		const message = `This list seems to be of a route that ${verb} in ${city}, not ${town?.name}. Check From and To`;
		return isGuess || city === town?.name ? [] : { index, message };
	});
};

/** An imported table with each row's city, the places that are sure, and an offer for each of the rest. */
export const withPlaces = (sources: Sources, table: StopTable, ends: Ends): StopTable => {
	const rows = table.stops.map((row) => ({ ...row, name: row.name.slice(0, 100) }));
	// A guess is left to the editor, which makes it again once the cities and times are final.
	const located = locateStops(sources, rows, ends, NOWHERE);
	const cities = located.map(({ city }) => city);
	const townOf = (stop: Located | undefined): TownMatch | null => {
		const town = stop && townNamed(sources.gazetteer.towns, stop);
		if (!town) return null;
		// An unknown stop beside a small town is as likely to be in the city before it, unless it is named after the town.
		const isSure = !stop.isGuess || town.population >= LARGE_CITY || stop.suggestion?.name === town.name;
		return isSure ? townSchema.parse(town) : null;
	};
	const slowLegs = placeWarnings(rows.map((row, index) => ({ ...row, ...located[index]! }))).filter(
		({ kind }) => kind === "too_slow",
	);
	const doubts = [...strayEnds(sources, rows, located, ends), ...slowLegs]
		.map(({ index, message }) => ({ row: rows[index]!.row, field: "place" as const, message }))
		.filter((doubt) => !table.problems.some(({ row }) => row === doubt.row));
	return {
		...table,
		problems: [...table.problems, ...doubts].sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
		origin: townOf(located[0]),
		destination: townOf(located.at(-1)),
		stops: table.stops.map((row, index) => {
			const { isGuess, isUnknown: _isUnknown, ...place } = located[index]!;
			return {
				...row,
				...place,
				...(isGuess && { lat: null, lng: null }),
				kind: row.leftOut.includes("kind") ? kindInCity(cities, index) : row.kind,
			};
		}),
	};
};
