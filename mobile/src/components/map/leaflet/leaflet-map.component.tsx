import "leaflet/dist/leaflet.css";
import "./map.css";

import { systemEndpoints } from "@bus-console/domain/contract/system";
import townList from "@bus-console/domain/data/india-towns.json";
import { todaysName } from "@bus-console/domain/places/renamed-towns";
import Ionicons from "@expo/vector-icons/Ionicons";
import {
	control,
	latLngBounds,
	layerGroup,
	type LeafletMouseEvent,
	type Map as Leaflet,
	map as createMap,
} from "leaflet";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import { callApi } from "@/services/api-client.service";

import { font } from "@/components/text.component";
import { useIsWide } from "@/components/theme";
import { MapButtons } from "../map-buttons.component";
import { FIT_PADDING, type MapPalette } from "../map-look";
import type { MapLine, MapViewProps } from "../map-props";
import { useMapPalette } from "../use-map-palette";
import { useView } from "../use-view";
import { BaseLayer } from "./base-layer";
import { useCityStopNames } from "./city-stop-names";
import { drawnLine, MAX_FIT_ZOOM, tilesFrom, variablesOf } from "./layers";
import { type MarkerEvents, MarkerLayer } from "./marker-layer";
import { MapTowns } from "./map-towns";

const FONTS = { city: font("medium").fontFamily!, town: font("regular").fontFamily! };
const TOWNS = new MapTowns(townList.map((town) => ({ ...town, name: todaysName(town) })));
const NO_LINES: readonly MapLine[] = [];

const useTiles = (map: Leaflet | undefined): void => {
	const [{ url, credit }, setTiles] = useState({ url: "", credit: "" });
	useEffect(() => {
		callApi(systemEndpoints.settings).then(
			(settings) => setTiles({ url: settings.mapTileUrl ?? "", credit: settings.mapTileCredit }),
			() => undefined,
		);
	}, []);
	useEffect(() => {
		if (!map || !url) return;
		const tiles = tilesFrom(url, credit).addTo(map);
		return () => void tiles.remove();
	}, [map, url, credit]);
};

const useLines = (map: Leaflet | undefined, lines: readonly MapLine[], palette: MapPalette): void =>
	useEffect(() => {
		if (!map) return;
		const drawn = lines
			.slice()
			.sort((a, b) => Number(a.kind === "trail") - Number(b.kind === "trail"))
			.map((line) => drawnLine(line, palette));
		const group = layerGroup(drawn).addTo(map);
		return () => void group.remove();
	}, [map, lines, palette]);

const LeafletMap = (props: MapViewProps): ReactElement => {
	const { markers, fillsScreen = false, coveredHeight = 0 } = props;
	const container = useRef<HTMLDivElement>(null);
	const palette = useMapPalette();
	const isWide = useIsWide();
	const [{ map, markerLayer }, setParts] = useState<{ map?: Leaflet; markerLayer?: MarkerLayer }>({});
	const [hasSize, setHasSize] = useState(false);
	const [canDrag, canPlace] = [Boolean(props.onMarkerDrag), Boolean(props.onMapPress && props.onMarkerDrag)];

	const onPress = useEffectEvent<MarkerEvents["onPress"]>((id) => props.onMarkerPress?.(id));
	const onDrop = useEffectEvent<MarkerEvents["onDrop"]>((id, point) => props.onMarkerDrag?.(id, point));
	const onClick = useEffectEvent(({ latlng }: LeafletMouseEvent) => {
		const { lat, lng } = latlng.wrap();
		props.onMapPress?.({ lat, lng });
	});

	useEffect(() => {
		const element = container.current as HTMLDivElement;
		const made = createMap(element, {
			center: [21, 79],
			zoom: 4,
			minZoom: 4,
			maxZoom: 18,
			zoomControl: false,
			scrollWheelZoom: fillsScreen,
			fadeAnimation: false,
		}).on("click", (event) => onClick(event));
		// Inside a page, the wheel scrolls the page until the map has been clicked.
		if (!fillsScreen) {
			made.on("focus", () => made.scrollWheelZoom.enable());
			made.on("blur", () => made.scrollWheelZoom.disable());
		}
		made.attributionControl.setPrefix(false);
		control.scale({ imperial: false }).addTo(made);
		const sizes = new ResizeObserver(() => {
			// A covered screen has no size, and must keep its view for when it returns.
			if (element.clientHeight === 0) return;
			made.invalidateSize();
			setHasSize(true);
		});
		sizes.observe(element);
		setParts({
			map: made,
			markerLayer: new MarkerLayer(
				made,
				{
					onPress: (id) => onPress(id),
					onDrop: (id, at) => onDrop(id, at),
				},
				(name) => String.fromCodePoint(Ionicons.glyphMap[name] as number),
			),
		});
		return () => {
			sizes.disconnect();
			made.remove();
		};
	}, [fillsScreen]);

	const { onDrag, ...buttons } = useView(props, hasSize, {
		fit: (points) =>
			map?.fitBounds(latLngBounds(points.map(({ lat, lng }) => [lat, lng])), {
				paddingTopLeft: [FIT_PADDING, FIT_PADDING / 2],
				paddingBottomRight: [FIT_PADDING * 1.5, FIT_PADDING / 2 + coveredHeight],
				maxZoom: MAX_FIT_ZOOM,
				animate: false,
			}),
		centre: ({ lat, lng }) =>
			map?.panTo(map.unproject(map.project([lat, lng]).add([0, coveredHeight / 2])), { animate: false }),
	});
	const onDragStart = useEffectEvent(onDrag);
	useEffect(() => void map?.on("dragstart", () => onDragStart()), [map]);

	useEffect(() => {
		const base =
			map && hasSize ? new BaseLayer({ palette, towns: TOWNS, fonts: FONTS }).addTo(map) : undefined;
		return () => void base?.remove();
	}, [map, hasSize, palette]);
	useTiles(map);
	useCityStopNames(props.namesCityStops && hasSize ? map : undefined);
	useLines(map, props.lines ?? NO_LINES, palette);
	useEffect(() => markerLayer?.show(markers, canDrag), [markerLayer, markers, canDrag]);
	useEffect(() => void container.current?.classList.toggle("map-placing", canPlace), [canPlace]);

	// Zooming about the middle would soon push a pin out of view.
	const onZoomPress = (steps: number): void => {
		const pin = markers.find(({ kind }) => kind === "pin");
		map?.setView(pin && map.getBounds().contains(pin) ? pin : map.getCenter(), map.getZoom() + steps);
	};

	return (
		<div className="map-root" style={variablesOf(palette, FONTS.city, coveredHeight)}>
			<div ref={container} role="group" aria-label="Map" />
			<MapButtons {...buttons} onZoomPress={isWide || canPlace ? onZoomPress : undefined} />
		</div>
	);
};

export default LeafletMap;
