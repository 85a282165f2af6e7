import type { LatLng } from "../geo";
import type { CityStop } from "./gazetteer";

const CELLS_A_SIDE = 20;

type View = Record<"south" | "west" | "north" | "east", number>;

/** The stops in a map's view, at most one in each cell of a grid over it. A short name is likelier to be a locality's. */
export const stopsInView = (stops: readonly CityStop[], { south, west, north, east }: View): CityStop[] => {
	const byCell = new Map<number, CityStop>();
	for (const { name, lat, lng } of stops) {
		if (lat < south || lat >= north || lng < west || lng >= east) continue;
		const row = Math.floor(((lat - south) / (north - south)) * CELLS_A_SIDE);
		const cell = row * CELLS_A_SIDE + Math.floor(((lng - west) / (east - west)) * CELLS_A_SIDE);
		if (name.length < (byCell.get(cell)?.name.length ?? Infinity)) byCell.set(cell, { name, lat, lng });
	}
	return [...byCell.values()].sort((a, b) => a.name.length - b.name.length);
};

const MOST_TOWNS = 600;

/** For a small map of a route: the towns near its stops, and the large ones further out. `towns` is largest first. */
export const townsAround = <Place extends LatLng & { population: number }>(
	towns: readonly Place[],
	stops: readonly LatLng[],
): Place[] => {
	const degreesOut = (axis: keyof LatLng): ((town: LatLng) => number) => {
		const values = stops.map((stop) => stop[axis]);
		const [least, most] = [Math.min(...values), Math.max(...values)];
		return (town) => Math.max(least - town[axis], town[axis] - most);
	};
	const [northOrSouth, eastOrWest] = [degreesOut("lat"), degreesOut("lng")];
	return towns
		.filter(
			(town) => Math.max(northOrSouth(town), eastOrWest(town)) <= (town.population >= 200_000 ? 6 : 0.7),
		)
		.slice(0, MOST_TOWNS);
};
