import type { LinkedTrip, LinkMap } from "@bus-console/domain/contract/tracking-links";
import { control, latLngBounds, map as createMap } from "leaflet";

import { BaseLayer } from "@/components/map/leaflet/base-layer";
import { drawnLine, MAX_FIT_ZOOM, tilesFrom, variablesOf } from "@/components/map/leaflet/layers";
import { MapTowns } from "@/components/map/leaflet/map-towns";
import { MarkerLayer } from "@/components/map/leaflet/marker-layer";
import { FIT_PADDING, mapPalette } from "@/components/map/map-look";
import type { MapMarker } from "@/components/map/map-props";
import { wayLine } from "@/components/map/way-line";

const markersOf = ({ stops, position, stale, regNo }: LinkedTrip): MapMarker[] => [
	...stops.map(({ name, lat, lng, state, yours }, index): MapMarker => {
		const isBehind = state === "passed" || state === "skipped";
		const tone = isBehind
			? "basic"
			: index === 0
				? "success"
				: index === stops.length - 1
					? "danger"
					: "primary";
		return {
			id: String(index),
			kind: "stop",
			label: name,
			lat,
			lng,
			tone,
			isSelected: yours !== null && !isBehind,
		};
	}),
	...(position
		? [
				{
					...position,
					id: "bus",
					kind: "bus",
					label: regNo,
					tone: stale ? "basic" : "primary",
					isSelected: true,
				} as const,
			]
		: []),
];

/** The bus and the stop that the passenger waits for, or else the whole way. */
const pointsToShow = (markers: MapMarker[]): MapMarker[] => {
	const [bus, stop] = (["bus", "stop"] as const).map((kind) =>
		markers.find((one) => one.kind === kind && one.isSelected),
	);
	return bus && stop ? [bus, stop] : markers;
};

/** Gives the function that moves the bus. The view follows it until the passenger touches the map. */
export const openMap = (
	area: HTMLElement,
	ground: LinkMap,
	{ stops }: LinkedTrip,
): ((trip: LinkedTrip) => void) => {
	const palette = mapPalette(matchMedia("(prefers-color-scheme: dark)").matches);
	const { fontFamily } = getComputedStyle(area);
	for (const [name, value] of Object.entries(variablesOf(palette, fontFamily, 0)))
		area.style.setProperty(name, value);

	const map = createMap("map", { center: stops[0], zoom: 6, minZoom: 4, maxZoom: 18, fadeAnimation: false });
	map.attributionControl.setPrefix(false);
	control.scale({ imperial: false }).addTo(map);
	const fonts = { city: fontFamily, town: fontFamily };
	new BaseLayer({ palette, towns: new MapTowns(ground.towns), fonts }).addTo(map);
	if (ground.tileUrl) tilesFrom(ground.tileUrl, ground.tileCredit).addTo(map);
	drawnLine(wayLine(stops, ground.roadLine), palette).addTo(map);
	const layer = new MarkerLayer(map, { onPress: () => undefined, onDrop: () => undefined }, () => "");

	let isFollowing = true;
	for (const touch of ["pointerdown", "wheel", "keydown"])
		area.addEventListener(touch, () => (isFollowing = false), true);
	return (trip) => {
		const markers = markersOf(trip);
		const fit = {
			padding: [FIT_PADDING, FIT_PADDING] as [number, number],
			maxZoom: MAX_FIT_ZOOM,
			animate: false,
		};
		if (isFollowing) map.fitBounds(latLngBounds(pointsToShow(markers)), fit);
		layer.show(markers, false);
	};
};
