import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { divIcon, layerGroup, type Map as Leaflet, marker } from "leaflet";
import { useEffect } from "react";

import { callApi } from "@/services/api-client.service";

import { NameSpace } from "./name-space";

const FIRST_ZOOM = 12;
const CREDIT = "Stops: BMTC (ODbL), MTC, PMPML. Contains data provided by TGSRTC";

/** Zoomed in, names the city bus stops in view, which are all that a pin can be set by without tiles. */
export const useCityStopNames = (map: Leaflet | undefined): void =>
	useEffect(() => {
		if (!map) return;
		const [names, credited] = [layerGroup().addTo(map), layerGroup([], { attribution: CREDIT })];
		let asked = 0;
		const draw = async (): Promise<void> => {
			const turn = ++asked;
			const view = map.getBounds();
			const [south, north] = [view.getSouth(), view.getNorth()];
			const query = { south, north, west: view.getWest(), east: view.getEast() };
			const stops = map.getZoom() < FIRST_ZOOM ? [] : (await callApi(stopEndpoints.inView, { query })).items;
			if (turn !== asked) return;
			names.clearLayers();
			if (stops.length > 0) credited.addTo(map);
			else credited.remove();
			const space = new NameSpace();
			for (const stop of stops) {
				const { x, y } = map.latLngToContainerPoint(stop);
				const box = { x: x - 6, y: y - 11, width: stop.name.length * 6 + 22, height: 22 };
				if (!space.isFree(box)) continue;
				space.take(box);
				const html = Object.assign(document.createElement("span"), { textContent: stop.name });
				const icon = divIcon({ className: "map-city-stop", html, iconSize: [6, 6] });
				marker(stop, { icon, interactive: false, keyboard: false, pane: "shadowPane" }).addTo(names);
			}
		};
		// The map works without the names, so a failure needs no message.
		const onMoved = (): void => void draw().catch(() => {});
		map.on("moveend", onMoved);
		onMoved();
		return () => {
			asked++;
			map.off("moveend", onMoved);
			names.remove();
			credited.remove();
		};
	}, [map]);
