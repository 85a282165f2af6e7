import towns from "@bus-console/domain/data/india-towns.json";
import { todaysName } from "@bus-console/domain/places/renamed-towns";
import type { Town } from "@bus-console/domain/towns";
import { type Coords, CRS, GridLayer, latLng, type Point } from "leaflet";

import coastline from "@/assets/coastline.json";

import { font } from "@/components/text.component";
import type { MapPalette } from "../map-look";
import { type Box, NameSpace } from "./name-space";

const TILE = 256;
/** The coastline is good to a kilometre or two. Any closer, it would put seaside stops in the water. */
const LAST_COAST_ZOOM = 11;
const FIRST_BUILT_UP_ZOOM = 8;
const PEOPLE_PER_KM2 = 14_000;
const KM_ROUND_THE_EARTH = 40_075;
const CITY_POPULATION = 900_000;
/** By zoom. Beyond the end of this list, every town that has room is named. */
const SMALLEST_NAMED = [Infinity, Infinity, Infinity, Infinity, 3e6, 9e5, 25e4, 8e4, 3e4, 1e4];

/** Pixels at zoom 0, where the world is one tile. */
const project = (lat: number, lng: number): Point => CRS.EPSG3857.latLngToPoint(latLng(lat, lng), 0);

const [west = 0, south = 0, east = 0, north = 0] = coastline.bounds;
const [REGION_FROM, REGION_TO] = [project(north, west), project(south, east)];

const LAND = new Path2D();
for (const ring of coastline.rings) {
	for (let index = 0; index < ring.length; index += 2) {
		const { x, y } = project(ring[index + 1] ?? 0, ring[index] ?? 0);
		LAND[index === 0 ? "moveTo" : "lineTo"](x, y);
	}
	LAND.closePath();
}

const TOWNS = (towns as Town[])
	.map(({ name, state, population, lat, lng }) => ({
		name: todaysName({ name, state }),
		population,
		at: project(lat, lng),
		radius:
			(Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI) * TILE) /
			(KM_ROUND_THE_EARTH * Math.cos((lat * Math.PI) / 180)),
	}))
	.sort((a, b) => b.population - a.population);

type NamedTown = Box & { town: (typeof TOWNS)[number] };
const namedByZoom = new Map<number, NameSpace<NamedTown>>();

/** Larger towns take their room first. It is settled for a whole zoom level, so names never jump while panning. */
const namedTownsAt = (zoom: number): NameSpace<NamedTown> => {
	const known = namedByZoom.get(zoom);
	if (known) return known;
	const space = new NameSpace<NamedTown>();
	for (const town of TOWNS) {
		if (town.population < (SMALLEST_NAMED[zoom] ?? 0)) break;
		const { x, y } = town.at.multiplyBy(2 ** zoom);
		const width = town.name.length * 8 + 28;
		const box = { x: x - width / 2, y: y - 30, width, height: 44, town };
		if (space.isFree(box)) space.take(box);
	}
	namedByZoom.set(zoom, space);
	return space;
};

type Painter = (pen: CanvasRenderingContext2D, tile: Box, zoom: number, palette: MapPalette) => void;

const paintDisc = (pen: CanvasRenderingContext2D, x: number, y: number, radius: number): void => {
	pen.beginPath();
	pen.arc(x, y, radius, 0, 2 * Math.PI);
	pen.fill();
};

const paintCoast: Painter = (pen, tile, zoom, palette) => {
	const scale = 2 ** zoom;
	const region = new Path2D();
	region.rect(REGION_FROM.x, REGION_FROM.y, REGION_TO.x - REGION_FROM.x, REGION_TO.y - REGION_FROM.y);
	pen.save();
	pen.translate(-tile.x, -tile.y);
	pen.scale(scale, scale);
	pen.clip(region);
	pen.fillStyle = palette.sea;
	pen.fill(region);
	pen.strokeStyle = palette.coast;
	pen.lineWidth = 2 / scale;
	pen.stroke(LAND);
	pen.fillStyle = palette.land;
	pen.fill(LAND, "evenodd");
	pen.restore();
};

/** With no streets to see, a grid shows that the map is moving. */
const paintGrid: Painter = (pen, _tile, _zoom, palette) => {
	pen.fillStyle = palette.grid;
	for (let offset = 0; offset < TILE; offset += TILE / 4) {
		pen.fillRect(offset, 0, 1, TILE);
		pen.fillRect(0, offset, TILE, 1);
	}
};

const paintBuiltUpAreas: Painter = (pen, tile, zoom, palette) => {
	const scale = 2 ** zoom;
	pen.fillStyle = palette.builtUp;
	for (const town of TOWNS) {
		const [x, y, radius] = [town.at.x * scale - tile.x, town.at.y * scale - tile.y, town.radius * scale];
		if (radius < 3) break;
		if (Math.min(x, y) > -radius && Math.max(x, y) < TILE + radius) paintDisc(pen, x, y, radius);
	}
};

const paintTownNames: Painter = (pen, tile, zoom, palette) => {
	pen.textAlign = "center";
	pen.strokeStyle = palette.land;
	pen.lineWidth = 3;
	for (const { town } of namedTownsAt(zoom).within(tile)) {
		const isCity = town.population >= CITY_POPULATION;
		const [x, y] = [town.at.x * 2 ** zoom - tile.x, town.at.y * 2 ** zoom - tile.y];
		pen.font = isCity ? `12px ${font("medium").fontFamily}` : `11px ${font("regular").fontFamily}`;
		pen.fillStyle = isCity ? palette.city : palette.town;
		// Above the dot, and clear of a stop's marker on the same spot.
		pen.strokeText(town.name, x, y - 10);
		pen.fillText(town.name, x, y - 10);
		paintDisc(pen, x, y, isCity ? 2.5 : 1.75);
	}
};

/** The map that needs no tile server: land, sea and towns, painted from bundled data. It draws no borders. */
export class BaseLayer extends GridLayer {
	constructor(private readonly palette: MapPalette) {
		super({ attribution: "Natural Earth, GeoNames", noWrap: true, updateWhenZooming: false, zIndex: 0 });
	}

	protected override createTile({ x, y, z: zoom }: Coords): HTMLElement {
		const canvas = document.createElement("canvas");
		canvas.width = canvas.height = Math.round(TILE * window.devicePixelRatio);
		const pen = canvas.getContext("2d");
		if (!pen) return canvas;
		pen.scale(canvas.width / TILE, canvas.width / TILE);
		pen.lineJoin = "round";
		pen.fillStyle = this.palette.land;
		pen.fillRect(0, 0, TILE, TILE);
		const tile = { x: x * TILE, y: y * TILE, width: TILE, height: TILE };
		if (zoom <= LAST_COAST_ZOOM) paintCoast(pen, tile, zoom, this.palette);
		if (zoom >= FIRST_BUILT_UP_ZOOM) paintBuiltUpAreas(pen, tile, zoom, this.palette);
		if (zoom > LAST_COAST_ZOOM) paintGrid(pen, tile, zoom, this.palette);
		paintTownNames(pen, tile, zoom, this.palette);
		return canvas;
	}
}
