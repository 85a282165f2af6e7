import type { LatLng, RoadLine } from "@bus-console/domain/geo";
import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";

import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { FormScrollView } from "@/components/keyboard.component";
import { MapView } from "@/components/map/map.component";
import type { MapMarker } from "@/components/map/map-props";
import { otherRoadLines, wayLine } from "@/components/map/way-line";
import { contentColumn } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import { createStyles, RADIUS, useIsWide, useStyles } from "@/components/theme";

export const stopMarkers = (stops: readonly DraftStop[]): MapMarker[] =>
	stops.flatMap((stop, index): MapMarker[] => {
		if (!isPlaced(stop)) return [];
		const endTone = index === 0 ? "success" : "danger";
		const tone = index === 0 || index === stops.length - 1 ? endTone : "primary";
		return [{ id: stop.id, lat: stop.lat, lng: stop.lng, label: stop.name, kind: "stop", tone }];
	});

/** A stop that is added among the others leaves the view where the user put it. */
const extentOf = (points: readonly LatLng[]): string =>
	[points.map(({ lat }) => lat), points.map(({ lng }) => lng)]
		.flatMap((values) => [Math.min(...values), Math.max(...values)])
		.join();

interface RouteMapProps {
	stops: readonly DraftStop[];
	roadLine: RoadLine | null;
	otherRoads?: readonly RoadLine[];
	onStopPress?(id: string): void;
	/** Only in a wide window. On a phone the map lies under a scrolling thumb. */
	onPointPress?(point: LatLng): void;
}

export const RouteMap = memo(function RouteMap({
	stops,
	roadLine,
	otherRoads,
	onStopPress,
	onPointPress,
}: RouteMapProps): ReactElement {
	const isWide = useIsWide();
	const markers = useMemo(() => stopMarkers(stops), [stops]);
	const lines = useMemo(
		() => [wayLine(markers, roadLine), ...otherRoadLines(otherRoads ?? [])],
		[markers, roadLine, otherRoads],
	);
	const { tip } = useStyles(themedStyles);
	return (
		<View style={isWide ? styles.fill : styles.inCard}>
			<MapView
				markers={markers}
				lines={lines}
				fitKey={extentOf(markers)}
				fillsScreen={isWide}
				namesCityStops
				onMarkerPress={onStopPress}
				onMapPress={isWide ? onPointPress : undefined}
				style={[styles.fill, !isWide && styles.rounded]}
			/>
			{isWide && onPointPress && (
				<Text variant="label" style={tip}>
					Click the map to add a stop there
				</Text>
			)}
		</View>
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
	inCard: { height: 260 },
	rounded: { borderRadius: RADIUS },
	sideBySide: { flex: 1, flexDirection: "row" },
	side: { width: "50%", minWidth: 400, maxWidth: 600 },
	cards: { ...contentColumn, gap: 12 },
});

const themedStyles = createStyles({
	tip: {
		position: "absolute",
		top: 8,
		left: 8,
		paddingHorizontal: 10,
		paddingVertical: 6,
		borderRadius: RADIUS,
		pointerEvents: "none",
		backgroundColor: "background-basic-color-1",
	},
});
