import type { LatLng } from "@bus-console/domain/geo";
import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";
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
	stop: { id, lat, lng },
	others,
	index,
	fitKey,
	onPin,
}: PinMapProps): ReactElement => {
	const view = useMemo(() => {
		const markers = stopMarkers(others);
		const pins =
			lat === null || lng === null ? [] : [{ id, lat, lng, label: "This stop", kind: "pin" as const }];
		const neighbours = [others.slice(0, index).filter(isPlaced).at(-1), others.slice(index).find(isPlaced)];
		const fitTo = pins.length > 0 ? pins : neighbours.filter((stop) => stop !== undefined);
		return { markers: [...markers, ...pins], lines: [wayLine(markers)], fitTo };
	}, [id, lat, lng, others, index]);
	return (
		<Stack gap={4}>
			<MapView
				{...view}
				fitKey={fitKey}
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
