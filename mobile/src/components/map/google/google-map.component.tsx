import { greatCircleKm, type LatLng } from "@bus-console/domain/geo";
import { type ReactElement, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import NativeMap, { Polyline, PROVIDER_GOOGLE, type Region } from "react-native-maps";

import { MapButtons } from "../map-buttons.component";
import { HOME_VIEW, LINE_LOOKS, rankOf } from "../map-look";
import { useMapPalette } from "../use-map-palette";
import type { MapLine, MapViewProps } from "../map-props";
import { useView } from "../use-view";
import { fromCoordinate, GoogleMarker, toCoordinate } from "./google-marker.component";

const MAX_NAMES = 12;
const MARGIN = 1.35;
/** About 4 km, so that a single point is shown with its surroundings. */
const MIN_SPAN_DEGREES = 0.04;

const regionAround = (points: readonly LatLng[]): Region => {
	const extent = (axis: keyof LatLng): [middle: number, span: number] => {
		const low = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
		const high = points.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
		return [(low + high) / 2, Math.max(MIN_SPAN_DEGREES, (high - low) * MARGIN)];
	};
	const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [extent("lat"), extent("lng")];
	return { latitude, longitude, latitudeDelta, longitudeDelta };
};

const DASHES_PER_LINE = 150;

/** Android measures dashes on the screen. iOS measures them in metres on the ground, and makes an object of each. */
const dashesOf = ({ kind, points }: Omit<MapLine, "id">): number[] | undefined => {
	const { dashes } = LINE_LOOKS[kind];
	if (!dashes || Platform.OS !== "ios") return dashes;
	const metres = points
		.slice(1)
		.reduce((sum, point, index) => sum + 1000 * greatCircleKm(points[index]!, point), 0);
	const scale = Math.max(1, metres / DASHES_PER_LINE / dashes.reduce((sum, part) => sum + part));
	return dashes.map((part) => part * scale);
};

export const GoogleMap = (props: MapViewProps): ReactElement => {
	const { markers, lines = [], coveredHeight = 0, onMapPress, onMarkerPress, onMarkerDrag } = props;
	const map = useRef<NativeMap>(null);
	const palette = useMapPalette();
	const [isReady, setIsReady] = useState(false);
	const { onDrag, ...buttons } = useView(props, isReady, {
		fit: (points) => map.current?.animateToRegion(regionAround(points)),
		centre: (point) => map.current?.animateCamera({ center: toCoordinate(point) }),
	});
	const named = new Set(
		markers
			.slice()
			.sort((a, b) => rankOf(b) - rankOf(a))
			.slice(0, MAX_NAMES),
	);

	return (
		<>
			<NativeMap
				ref={map}
				provider={PROVIDER_GOOGLE}
				initialRegion={regionAround(HOME_VIEW)}
				userInterfaceStyle={palette.isDark ? "dark" : "light"}
				// Keeps Google's logo, which its terms require to be seen, clear of the sheet.
				mapPadding={isReady ? { top: 0, right: 0, left: 0, bottom: coveredHeight } : undefined}
				rotateEnabled={false}
				pitchEnabled={false}
				toolbarEnabled={false}
				moveOnMarkerPress={false}
				onPanDrag={onDrag}
				onMapReady={() => setIsReady(true)}
				onPress={({ nativeEvent: { action, coordinate } }) => {
					if (action !== "marker-press") onMapPress?.(fromCoordinate(coordinate));
				}}
				onPoiClick={({ nativeEvent }) => onMapPress?.(fromCoordinate(nativeEvent.coordinate))}
				style={StyleSheet.absoluteFill}
			>
				{lines.map(
					({ id, kind, points }) =>
						points.length > 1 && (
							<Polyline
								// iOS never takes the dashes off a line, so a line of another kind is a new one.
								key={`${id} ${kind}`}
								coordinates={points.map(toCoordinate)}
								strokeColor={palette[kind]}
								strokeWidth={LINE_LOOKS[kind].width}
								lineDashPattern={dashesOf({ kind, points })}
								zIndex={kind === "trail" ? 1 : 0}
							/>
						),
				)}
				{markers.map((marker) => (
					<GoogleMarker
						key={marker.id}
						marker={marker}
						isNamed={named.has(marker)}
						onPress={onMarkerPress}
						onDrop={onMarkerDrag}
					/>
				))}
			</NativeMap>
			<MapButtons {...buttons} />
		</>
	);
};
