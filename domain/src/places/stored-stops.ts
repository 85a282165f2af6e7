import type { Stop, StopInput } from "../contract/routes";
import { greatCircleKm, type LatLng } from "../geo";
import { recogniseStops } from "../routes/identity";
import { CITY_MOVE_KM } from "../routes/stops";
import type { Town, TownIndex } from "../towns";

/** How far from a city's centre a stop that is said to be in it, or to begin a route from it, may lie. */
export const NEAR_CITY_KM = 70;

/** The town that a stop's city names, if the stop is near it. */
export const townNamed = (towns: TownIndex, stop: LatLng & { city?: string }): Town | undefined =>
	towns.namesakes(stop.city ?? "").find((town) => greatCircleKm(town, stop) < NEAR_CITY_KM);

/** A stop's city in the town list's spelling. One that was left empty comes from its place, and the route's `ends` come first. */
export const cityNameAt = (
	towns: TownIndex,
	stop: LatLng & { name?: string; city?: string },
	ends: readonly Town[],
): string => {
	if (!stop.city) return towns.cityOf(stop, ends)?.name ?? "";
	return townNamed(towns, stop)?.name ?? stop.city;
};

interface Context {
	/** The route's stops so far. Only they lend their ids, so an id from anywhere else is never stored. */
	known: readonly Stop[];
	towns: TownIndex;
	ends: readonly Town[];
	newId(): string;
}

/** Stops as they are stored. What a known stop leaves out stays as it was, for as long as it can still be true. */
export const storedStops = (given: readonly StopInput[], { known, towns, ends, newId }: Context): Stop[] => {
	const matches = recogniseStops(known, given);
	return given.map((stop, order) => {
		const before = matches[order];
		const movedKm = before ? greatCircleKm(before, stop) : Infinity;
		// A program that only sends back what it read has not said that a moved stop is still in its city.
		const isCityStale = movedKm > NEAR_CITY_KM && stop.city === before?.city && !townNamed(towns, stop);
		const city = isCityStale ? "" : (stop.city ?? (movedKm > CITY_MOVE_KM ? "" : before?.city));
		const room = (given[order + 1]?.offsetMin ?? Infinity) - stop.offsetMin;
		return {
			...stop,
			id: before?.id ?? newId(),
			landmark: stop.landmark ?? before?.landmark ?? "",
			city: cityNameAt(towns, { ...stop, city }, ends) || stop.name,
			haltMin: stop.haltMin ?? Math.min(before?.haltMin ?? 0, room),
			approximate: stop.approximate ?? (movedKm === 0 && before?.approximate === true),
			order,
		};
	});
};
