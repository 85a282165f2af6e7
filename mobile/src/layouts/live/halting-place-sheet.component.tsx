import type { Stop } from "@bus-console/domain/contract/routes";
import type { LearnedRoadView } from "@bus-console/domain/contract/tracking";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button.component";
import { type MapMarker, MapView } from "@/components/map/map.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";
import { RADIUS } from "@/components/theme";

export type HaltingPlace = LearnedRoadView["stops"][number];

export const haltingWords = ({ tripCount, awayKm }: HaltingPlace): string =>
	`${countOf(tripCount, "trip")} halted ${awayKm < 1 ? `${Math.round(awayKm * 100) * 10} m` : `${awayKm.toFixed(1)} km`} from its pin`;

interface HaltingPlaceSheetProps {
	stop: Stop;
	place: HaltingPlace;
	/** Left out for those who may not edit the route. */
	onMovePress?(): unknown;
	onClose(): void;
}

/** A stop's pin beside the place where buses really halt for it. */
export const HaltingPlaceSheet = ({
	stop,
	place,
	onMovePress,
	onClose,
}: HaltingPlaceSheetProps): ReactElement => {
	const markers: MapMarker[] = [
		{ id: "pin", kind: "stop", lat: stop.lat, lng: stop.lng, label: "Its pin", tone: "basic" },
		{
			id: "real",
			kind: "stop",
			lat: place.lat,
			lng: place.lng,
			label: "Buses halt here",
			tone: "success",
			isSelected: true,
		},
	];
	return (
		<Sheet
			title={stop.name}
			onClose={onClose}
			footer={onMovePress && <Button label="Move the stop there" edits onPress={onMovePress} />}
		>
			<Text>{`${haltingWords(place)}. Moving the stop gives passengers and tracking its true place.`}</Text>
			<MapView markers={markers} style={styles.map} />
		</Sheet>
	);
};

const styles = StyleSheet.create({ map: { height: 240, borderRadius: RADIUS } });
