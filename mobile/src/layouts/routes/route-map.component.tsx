import type { LatLng, RoadLine } from "@bus-console/domain/geo";
import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";
import { wayOf } from "@bus-console/domain/routes/stops";
import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { FormScrollView } from "@/components/keyboard.component";
import { MapView } from "@/components/map/map.component";
import type { MapLine, MapMarker } from "@/components/map/map-props";
import { contentColumn } from "@/components/screen.component";
import { RADIUS, useIsWide } from "@/components/theme";

export const stopMarkers = (stops: readonly DraftStop[]): MapMarker[] =>
	stops.flatMap((stop, index): MapMarker[] => {
		if (!isPlaced(stop)) return [];
		const endTone = index === 0 ? "success" : "danger";
		const tone = index === 0 || index === stops.length - 1 ? endTone : "primary";
		return [{ id: stop.id, lat: stop.lat, lng: stop.lng, label: stop.name, kind: "stop", tone }];
	});

export const wayLine = (stops: readonly LatLng[], roadLine?: RoadLine | null): MapLine[] => [
	roadLine
		? { id: "road", kind: "route", points: roadLine.map(([lng, lat]) => ({ lat, lng })) }
		: { id: "direct", kind: "direct", points: stops },
];

interface RouteMapProps {
	stops: readonly DraftStop[];
	roadLine: RoadLine | null;
	onStopPress?(id: string): void;
}

export const RouteMap = memo(function RouteMap({
	stops,
	roadLine,
	onStopPress,
}: RouteMapProps): ReactElement {
	const isWide = useIsWide();
	const markers = useMemo(() => stopMarkers(stops), [stops]);
	const lines = useMemo(() => wayLine(markers, roadLine), [markers, roadLine]);
	return (
		<MapView
			markers={markers}
			lines={lines}
			fitKey={wayOf(markers)}
			fillsScreen={isWide}
			onMarkerPress={onStopPress}
			style={isWide ? styles.fill : styles.inCard}
		/>
	);
});

/** Cards beside the map in a wide window. On a phone the map is given to the cards, to go above the stops. */
export const CardsWithMap = ({
	map,
	children,
}: {
	map: ReactNode;
	children(mapInCard: ReactNode): ReactNode;
}): ReactElement => {
	const isWide = useIsWide();
	return (
		<View style={styles.sideBySide}>
			<View style={isWide ? styles.side : styles.fill}>
				<FormScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
					{children(!isWide && map)}
				</FormScrollView>
			</View>
			{isWide && map}
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	inCard: { height: 220, borderRadius: RADIUS },
	sideBySide: { flex: 1, flexDirection: "row" },
	side: { width: "50%", minWidth: 400, maxWidth: 600 },
	cards: { ...contentColumn, gap: 12 },
});
