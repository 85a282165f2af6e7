import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";

import { createStyles, useStyles } from "../theme";
import { type MapSheetProps, PANEL_WINDOW } from "./map-sheet-props";

/** Sideways drags are left to the sliders and chips inside. */
const DRAG_SLOP: [number, number] = [-8, 8];

export const MapSheet = <Item,>({
	heights,
	index,
	onIndexChange,
	list,
}: MapSheetProps<Item>): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<BottomSheet
			index={index}
			snapPoints={heights}
			enableDynamicSizing={false}
			animateOnMount={false}
			activeOffsetY={DRAG_SLOP}
			failOffsetX={DRAG_SLOP}
			// Otherwise a screen reader takes the whole sheet as one control.
			accessible={false}
			onChange={onIndexChange}
			backgroundStyle={styles.sheet}
			handleIndicatorStyle={styles.grip}
		>
			<BottomSheetFlatList {...PANEL_WINDOW} {...list} />
		</BottomSheet>
	);
};

const themedStyles = createStyles({
	sheet: { borderWidth: 1, borderColor: "border-basic-color-3", backgroundColor: "background-basic-color-2" },
	grip: { width: 40, backgroundColor: "border-control" },
});
