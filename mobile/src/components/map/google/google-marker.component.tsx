import type { LatLng } from "@bus-console/domain/geo";
import Ionicons from "@expo/vector-icons/Ionicons";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { type LatLng as Coordinate, Marker } from "react-native-maps";

import { Text } from "@/components/text.component";
import { createStyles, useColors, useStyles } from "@/components/theme";
import { MARKER_FILLS, rankOf, symbolOf } from "../map-look";
import type { MapMarker, MapViewProps } from "../map-props";

const DRAWING_MS = 600;
const NAME_HEIGHT = 22;

export const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });
export const fromCoordinate = ({ latitude, longitude }: Coordinate): LatLng => ({
	lat: latitude,
	lng: longitude,
});

/** A marker is a picture of its view. Retaking it on every frame would stall a map of many buses. */
const useIsDrawing = (look: string): boolean => {
	const [drawnLook, setDrawnLook] = useState<string>();
	useEffect(() => {
		const timer = setTimeout(() => setDrawnLook(look), DRAWING_MS);
		return () => clearTimeout(timer);
	}, [look]);
	return drawnLook !== look;
};

interface GoogleMarkerProps {
	marker: MapMarker;
	isNamed: boolean;
	onPress: MapViewProps["onMarkerPress"];
	onDrop: MapViewProps["onMarkerDrag"];
}

export const GoogleMarker = ({ marker, isNamed, onPress, onDrop }: GoogleMarkerProps): ReactElement => {
	const { id, kind, label, tone = "primary", isSelected } = marker;
	const styles = useStyles(themedStyles);
	const color = useColors();
	const symbol = symbolOf(marker);
	const isDrawing = useIsDrawing(
		JSON.stringify([kind, label, tone, isSelected, isNamed, symbol, color("text-basic-color")]),
	);
	const shared = {
		coordinate: toCoordinate(marker),
		zIndex: rankOf(marker),
		accessibilityLabel: label,
		onPress: () => onPress?.(id),
	};
	if (kind === "pin")
		return (
			<Marker
				{...shared}
				key="pin"
				draggable={Boolean(onDrop)}
				onDragEnd={({ nativeEvent }) => onDrop?.(id, fromCoordinate(nativeEvent.coordinate))}
			/>
		);

	const size = (kind === "bus" ? 28 : 16) + (isSelected ? 8 : 0);
	return (
		<Marker
			{...shared}
			anchor={{ x: 0.5, y: size / 2 / (size + (isNamed ? NAME_HEIGHT : 0)) }}
			tracksViewChanges={isDrawing}
		>
			<View collapsable={false} style={styles.marker}>
				<View
					style={[
						styles.dot,
						kind === "event" && styles.square,
						{ width: size, height: size, backgroundColor: MARKER_FILLS[tone] },
					]}
				>
					{symbol && (
						<Ionicons
							name={symbol.name}
							size={15}
							color={color("text-control-color")}
							style={{ transform: [{ rotate: `${symbol.degrees}deg` }] }}
						/>
					)}
				</View>
				{isNamed && (
					<Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.name}>
						{label}
					</Text>
				)}
			</View>
		</Marker>
	);
};

const themedStyles = createStyles({
	marker: { alignItems: "center" },
	dot: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 20,
		borderWidth: 2,
		borderColor: "text-control-color",
	},
	square: { borderRadius: 3 },
	name: {
		maxWidth: 140,
		height: NAME_HEIGHT - 2,
		marginTop: 2,
		paddingHorizontal: 5,
		borderRadius: 5,
		backgroundColor: "background-basic-color-1",
	},
});
