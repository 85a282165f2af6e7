import type { LatLng } from "@bus-console/domain/geo";
import { divIcon, type Map as LeafletMap, type Marker, marker as leafletMarker } from "leaflet";

import { MARKER_FILLS, type MarkerSymbol, rankOf, symbolOf } from "../map-look";
import type { MapMarker } from "../map-props";
import { type Box, NameSpace } from "./name-space";

const MAX_NAME_WIDTH = 150;
/** More markers than this cannot all glide through a zoom without dropping frames. */
const MOST_GLIDING = 100;

interface Drawn {
	marker: MapMarker;
	layer: Marker;
	body: HTMLElement;
	dot: HTMLElement;
	name: HTMLElement;
}

export interface MarkerEvents {
	onPress(id: string): void;
	onDrop(id: string, point: LatLng): void;
}

type GlyphOf = (name: MarkerSymbol["name"]) => string;

const element = (className: string): HTMLElement =>
	Object.assign(document.createElement("span"), { className });

const lookOf = (marker: MapMarker): string =>
	JSON.stringify([marker.kind, marker.label, marker.tone, marker.isSelected, symbolOf(marker)]);

const paint = ({ marker, layer, body, dot, name }: Drawn, glyphOf: GlyphOf): void => {
	const symbol = symbolOf(marker);
	body.className = `map-marker map-${marker.kind}${marker.isSelected ? " map-selected" : ""}`;
	body.style.setProperty("--fill", MARKER_FILLS[marker.tone ?? "primary"]);
	body.setAttribute("aria-label", marker.label);
	dot.textContent = symbol && glyphOf(symbol.name);
	dot.style.rotate = symbol ? `${symbol.degrees}deg` : "";
	name.textContent = marker.label;
	// Leaflet adds this to the marker's distance from the top of the map.
	layer.setZIndexOffset(rankOf(marker) * 10_000);
};

/** Keeps Leaflet's markers in step with a list, touching only those that changed. */
export class MarkerLayer {
	private readonly drawn = new Map<string, Drawn>();
	private draggedId: string | undefined;

	constructor(
		private readonly map: LeafletMap,
		private readonly events: MarkerEvents,
		private readonly glyphOf: GlyphOf,
	) {
		map.on("moveend", () => this.thinNames());
	}

	show(markers: readonly MapMarker[], canDrag: boolean): void {
		this.map.getContainer().classList.toggle("map-crowded", markers.length > MOST_GLIDING);
		const ids = new Set(markers.map(({ id }) => id));
		for (const [id, { layer }] of this.drawn) {
			if (ids.has(id)) continue;
			layer.remove();
			this.drawn.delete(id);
		}
		for (const marker of markers) {
			const drawn = this.drawn.get(marker.id) ?? this.add(marker);
			const hasNewLook = lookOf(drawn.marker) !== lookOf(marker);
			drawn.marker = marker;
			if (hasNewLook) paint(drawn, this.glyphOf);
			if (marker.id !== this.draggedId && !drawn.layer.getLatLng().equals(marker))
				drawn.layer.setLatLng([marker.lat, marker.lng]);
			drawn.layer.dragging?.[canDrag && marker.kind === "pin" ? "enable" : "disable"]();
		}
		this.thinNames();
	}

	private add(marker: MapMarker): Drawn {
		const [body, dot, name] = [element(""), element("map-dot"), element("map-name")];
		body.setAttribute("role", "img");
		body.append(dot, name);
		// The list beside a map is its keyboard's way in: hundreds of tab stops would trap it.
		const layer = leafletMarker([marker.lat, marker.lng], {
			icon: divIcon({ html: body, className: "map-anchor", iconSize: [0, 0] }),
			keyboard: false,
			autoPan: true,
		})
			.on("click", () => this.events.onPress(marker.id))
			.on("dragstart", () => (this.draggedId = marker.id))
			.on("dragend", () => {
				this.draggedId = undefined;
				const { lat, lng } = layer.getLatLng().wrap();
				this.events.onDrop(marker.id, { lat, lng });
			})
			.addTo(this.map);
		const drawn = { marker, layer, body, dot, name };
		paint(drawn, this.glyphOf);
		this.drawn.set(marker.id, drawn);
		return drawn;
	}

	/** Names go to the highest ranks first, right or left of the dot. One with no room shows on hover. */
	private thinNames(): void {
		const space = new NameSpace();
		const placed = [...this.drawn.values()]
			.sort((a, b) => rankOf(b.marker) - rankOf(a.marker))
			.map(({ marker, name }) => ({ marker, name, at: this.map.project([marker.lat, marker.lng]) }));
		const [buses, stops] = [new NameSpace(), new NameSpace()];
		for (const { marker, at } of placed) {
			const radius = marker.kind === "bus" ? 12 : 6;
			const dot = { x: at.x - radius, y: at.y - radius, width: 2 * radius, height: 2 * radius };
			(marker.kind === "bus" ? buses : stops).take(dot);
		}
		const view = this.map.getPixelBounds();
		const isInView = ({ x, width }: Box): boolean =>
			x >= view.getTopLeft().x && x + width <= view.getTopRight().x;

		for (const { marker, name, at } of placed) {
			const width = Math.min(MAX_NAME_WIDTH, marker.label.length * 7.5 + 12);
			const right = { x: at.x + 14, y: at.y - 11, width, height: 22 };
			const left = { ...right, x: at.x - 14 - width };
			const box =
				[right, left].find(
					(side) =>
						isInView(side) &&
						space.isFree(side) &&
						buses.isFree(side) &&
						(marker.kind !== "stop" || stops.isFree(side)),
				) ?? (marker.isSelected || marker.kind === "pin" ? right : undefined);
			if (box && marker.label) space.take(box);
			const side = !box || !marker.label ? "none" : box === right ? "right" : "left";
			if (name.dataset.side !== side) name.dataset.side = side;
		}
	}
}
