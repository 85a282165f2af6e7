import { type Coords, GridLayer } from "leaflet";

import coastline from "@/assets/coastline.json";

import type { MapPalette } from "../map-look";
import { type MapTowns, project, TILE } from "./map-towns";
import type { Box } from "./name-space";

/** The coastline is good to a kilometre or two. Any closer, it would put seaside stops in the water. */
const LAST_COAST_ZOOM = 11;
const FIRST_BUILT_UP_ZOOM = 8;
const CITY_POPULATION = 900_000;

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

interface Scenery {
	palette: MapPalette;
	towns: MapTowns;
	/** Font families. */
	fonts: { city: string; town: string };
}

type Painter = (pen: CanvasRenderingContext2D, tile: Box, zoom: number, scenery: Scenery) => void;

const paintDisc = (pen: CanvasRenderingContext2D, x: number, y: number, radius: number): void => {
	pen.beginPath();
	pen.arc(x, y, radius, 0, 2 * Math.PI);
	pen.fill();
};

const paintCoast: Painter = (pen, tile, zoom, { palette }) => {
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
const paintGrid: Painter = (pen, _tile, _zoom, { palette }) => {
	pen.fillStyle = palette.grid;
	for (let offset = 0; offset < TILE; offset += TILE / 4) {
		pen.fillRect(offset, 0, 1, TILE);
		pen.fillRect(0, offset, TILE, 1);
	}
};

const paintBuiltUpAreas: Painter = (pen, tile, zoom, { palette, towns }) => {
	const scale = 2 ** zoom;
	pen.fillStyle = palette.builtUp;
	for (const town of towns.all) {
		const [x, y, radius] = [town.at.x * scale - tile.x, town.at.y * scale - tile.y, town.radius * scale];
		if (radius < 3) break;
		if (Math.min(x, y) > -radius && Math.max(x, y) < TILE + radius) paintDisc(pen, x, y, radius);
	}
};

const paintTownNames: Painter = (pen, tile, zoom, { palette, towns, fonts }) => {
	pen.textAlign = "center";
	pen.strokeStyle = palette.land;
	pen.lineWidth = 3;
	for (const { town } of towns.namedAt(zoom).within(tile)) {
		const isCity = town.population >= CITY_POPULATION;
		const [x, y] = [town.at.x * 2 ** zoom - tile.x, town.at.y * 2 ** zoom - tile.y];
		pen.font = isCity ? `12px ${fonts.city}` : `11px ${fonts.town}`;
		pen.fillStyle = isCity ? palette.city : palette.town;
		// Above the dot, and clear of a stop's marker on the same spot.
		pen.strokeText(town.name, x, y - 10);
		pen.fillText(town.name, x, y - 10);
		paintDisc(pen, x, y, isCity ? 2.5 : 1.75);
	}
};

/** The map that needs no tile server: land, sea and towns, painted from bundled data. It draws no borders. */
export class BaseLayer extends GridLayer {
	constructor(private readonly scenery: Scenery) {
		super({ attribution: "Natural Earth, GeoNames", noWrap: true, updateWhenZooming: false, zIndex: 0 });
	}

	protected override createTile({ x, y, z: zoom }: Coords): HTMLElement {
		const canvas = document.createElement("canvas");
		canvas.width = canvas.height = Math.round(TILE * window.devicePixelRatio);
		const pen = canvas.getContext("2d");
		if (!pen) return canvas;
		pen.scale(canvas.width / TILE, canvas.width / TILE);
		pen.lineJoin = "round";
		pen.fillStyle = this.scenery.palette.land;
		pen.fillRect(0, 0, TILE, TILE);
		const tile = { x: x * TILE, y: y * TILE, width: TILE, height: TILE };
		if (zoom <= LAST_COAST_ZOOM) paintCoast(pen, tile, zoom, this.scenery);
		if (zoom >= FIRST_BUILT_UP_ZOOM) paintBuiltUpAreas(pen, tile, zoom, this.scenery);
		if (zoom > LAST_COAST_ZOOM) paintGrid(pen, tile, zoom, this.scenery);
		paintTownNames(pen, tile, zoom, this.scenery);
		return canvas;
	}
}
