import { type ReactElement, useMemo, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import { createStyles, useIsWide, useStyles } from "../theme";
import { MapView, type MapViewProps } from "./map.component";
import { MapSheet } from "./map-sheet.component";
import { PANEL_WINDOW, type PanelList } from "./map-sheet-props";

const SHEET_SHARES = [0.14, 0.48, 0.92];
const MIDDLE = 1;

interface MapWithListProps<Item> {
	map: MapViewProps;
	list: PanelList<Item>;
}

/** Fills a screen with a map. The list is beside it in a wide window, and in a sheet over it on a phone. */
export const MapWithList = <Item,>({ map, list }: MapWithListProps<Item>): ReactElement => {
	const styles = useStyles(themedStyles);
	const isWide = useIsWide();
	// The window's height stands in until the area has been measured.
	const [height, setHeight] = useState(useWindowDimensions().height);
	const [index, setIndex] = useState(MIDDLE);
	const heights = useMemo(() => SHEET_SHARES.map((share) => Math.round(share * height)), [height]);

	if (isWide)
		return (
			<View style={styles.row}>
				<FlatList
					{...PANEL_WINDOW}
					{...list}
					tabIndex={0}
					style={styles.panel}
					contentContainerStyle={styles.beside}
				/>
				<MapView {...map} fillsScreen style={styles.fill} />
			</View>
		);
	return (
		// A covered screen is laid out at no height, and keeps the one that it had.
		<View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height || height)}>
			<MapView
				{...map}
				fillsScreen
				coveredHeight={heights[Math.min(index, MIDDLE)]}
				fitKey={`${map.fitKey} ${height}`}
				style={styles.fill}
			/>
			<MapSheet
				heights={heights}
				index={index}
				onIndexChange={setIndex}
				list={{ ...list, contentContainerStyle: styles.over }}
			/>
		</View>
	);
};

const themedStyles = createStyles({
	fill: { flex: 1 },
	row: { flex: 1, flexDirection: "row" },
	panel: { flexGrow: 0, flexShrink: 0, width: 390, borderRightWidth: 1, borderColor: "border-basic-color-3" },
	beside: { padding: 12 },
	over: { paddingHorizontal: 12, paddingBottom: 12 },
});
