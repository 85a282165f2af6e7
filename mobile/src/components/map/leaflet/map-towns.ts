import type { Town } from "@bus-console/domain/towns";
import { CRS, latLng, type Point } from "leaflet";

import { type Box, NameSpace } from "./name-space";

export const TILE = 256;
const PEOPLE_PER_KM2 = 14_000;
const KM_ROUND_THE_EARTH = 40_075;
/** By zoom. Beyond the end of this list, every town that has room is named. */
const SMALLEST_NAMED = [Infinity, Infinity, Infinity, Infinity, 3e6, 9e5, 25e4, 8e4, 3e4, 1e4];

/** Pixels at zoom 0, where the world is one tile. */
export const project = (lat: number, lng: number): Point => CRS.EPSG3857.latLngToPoint(latLng(lat, lng), 0);

type DrawnTown = Pick<Town, "name" | "population"> & { at: Point; radius: number };
type NamedTown = Box & { town: DrawnTown };

/** The towns that a map draws, and which of them it names at each zoom. */
export class MapTowns {
	/** The largest first. */
	readonly all: DrawnTown[];
	private readonly namedByZoom = new Map<number, NameSpace<NamedTown>>();

	constructor(towns: readonly Pick<Town, "name" | "population" | "lat" | "lng">[]) {
		this.all = towns
			.map(({ name, population, lat, lng }) => ({
				name,
				population,
				at: project(lat, lng),
				radius:
					(Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI) * TILE) /
					(KM_ROUND_THE_EARTH * Math.cos((lat * Math.PI) / 180)),
			}))
			.sort((a, b) => b.population - a.population);
	}

	/** Larger towns take their room first. It is settled for a whole zoom level, so names never jump while panning. */
	namedAt(zoom: number): NameSpace<NamedTown> {
		const known = this.namedByZoom.get(zoom);
		if (known) return known;
		const space = new NameSpace<NamedTown>();
		for (const town of this.all) {
			if (town.population < (SMALLEST_NAMED[zoom] ?? 0)) break;
			const { x, y } = town.at.multiplyBy(2 ** zoom);
			const width = town.name.length * 8 + 28;
			const box = { x: x - width / 2, y: y - 30, width, height: 44, town };
			if (space.isFree(box)) space.take(box);
		}
		this.namedByZoom.set(zoom, space);
		return space;
	}
}
