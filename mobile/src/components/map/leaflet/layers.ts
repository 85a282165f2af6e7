import { type Layer, polyline, tileLayer } from "leaflet";

import { LINE_LOOKS, type MapPalette } from "../map-look";
import type { MapLine } from "../map-props";

export const MAX_FIT_ZOOM = 13;

/** The installer's tiles lie over the built-in map, which shows wherever one fails to load. */
export const tilesFrom = (url: string, credit: string): Layer =>
	tileLayer(url, {
		className: "map-tiles",
		referrerPolicy: "origin",
		noWrap: true,
		// Leaflet takes the credit as HTML.
		attribution: new Option(credit).innerHTML,
	});

export const drawnLine = ({ kind, points }: MapLine, palette: MapPalette): Layer =>
	polyline(
		points.map(({ lat, lng }) => [lat, lng]),
		{
			className: `map-line-${kind}`,
			color: palette[kind],
			weight: LINE_LOOKS[kind].width,
			dashArray: LINE_LOOKS[kind].dashes,
			interactive: false,
		},
	);

/** What map.css reads. */
export const variablesOf = (
	palette: MapPalette,
	fontFamily: string,
	coveredHeight: number,
): Record<string, string> => ({
	...Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, String(colour)])),
	"--font": fontFamily,
	"--covered": `${coveredHeight}px`,
	"--tile-filter": palette.isDark ? "invert(0.9) hue-rotate(180deg) saturate(0.6)" : "none",
});
