import type { LatLng } from "@bus-console/domain/geo";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import { placedAround } from "@bus-console/domain/routes/way";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { MapView } from "@/components/map/map.component";
import { wayLine } from "@/components/map/way-line";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { RADIUS } from "@/components/theme";

import { stopMarkers } from "./route-map.component";

interface PinMapProps {
	stop: DraftStop;
	/** The route's other stops, and where this one goes among them. */
	others: readonly DraftStop[];
	index: number;
	fitKey: number;
	onPin(point: LatLng): void;
}

export const PinMap = ({
	stop: { id, lat, lng, kind },
	others,
	index,
	fitKey,
	onPin,
}: PinMapProps): ReactElement => {
	const view = useMemo(() => {
		const markers = stopMarkers(others);
		const pins =
			lat === null || lng === null ? [] : [{ id, lat, lng, label: "This stop", kind: "pin" as const }];
		// With no place yet, a drop is likeliest in the next stop's city, and any other in that of the one before.
		const neighbours = placedAround(others, index);
		const fitTo = pins.length > 0 ? pins : kind === "drop" ? neighbours.slice(-1) : neighbours.slice(0, 1);
		return { markers: [...markers, ...pins], lines: [wayLine(markers)], fitTo };
	}, [id, lat, lng, kind, others, index]);
	return (
		<Stack gap={4}>
			<MapView
				{...view}
				fitKey={fitKey}
				namesCityStops
				onMapPress={onPin}
				onMarkerDrag={(_id, point) => onPin(point)}
				style={styles.map}
			/>
			<Text variant="caption" tone="hint">
				{lat === null ? "Tap the map to drop the pin." : "Zoom in, then drag the pin or tap the very spot."}
			</Text>
		</Stack>
	);
};

const styles = StyleSheet.create({ map: { height: 260, borderRadius: RADIUS } });
