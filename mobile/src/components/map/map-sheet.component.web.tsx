import { type PointerEvent, type ReactElement, useRef, useState } from "react";
import { FlatList, View } from "react-native";

import { createStyles, TOUCH_SIZE, useStyles } from "../theme";
import { type MapSheetProps, PANEL_WINDOW } from "./map-sheet-props";

const DRAG_SLOP = 8;

/** The phone's sheet needs Reanimated, which is too heavy for the web's first load. */
export const MapSheet = <Item,>({
	heights,
	index,
	onIndexChange,
	list,
}: MapSheetProps<Item>): ReactElement => {
	const styles = useStyles(themedStyles);
	const [rise, setRise] = useState<number | null>(null);
	const grabbedAt = useRef(0);
	const isHighest = index === heights.length - 1;
	const height = Math.max(
		Math.min(...heights),
		Math.min(Math.max(...heights), (heights[index] ?? 0) + (rise ?? 0)),
	);

	const toggle = (): void => onIndexChange(isHighest ? index - 1 : index + 1);
	const onPointerDown = (event: PointerEvent): void => {
		event.currentTarget.setPointerCapture(event.pointerId);
		grabbedAt.current = event.clientY;
		setRise(0);
	};
	const onPointerUp = (): void => {
		if (rise === null) return;
		if (Math.abs(rise) < DRAG_SLOP) toggle();
		else if (rise > 0) onIndexChange(heights.findIndex((rest) => rest >= height));
		else onIndexChange(heights.findLastIndex((rest) => rest <= height));
	};

	return (
		<View style={[styles.sheet, { height }]}>
			<button
				type="button"
				aria-label={isHighest ? "Show more of the map" : "Show more of the list"}
				onPointerDown={onPointerDown}
				onPointerMove={(event) => rise !== null && setRise(grabbedAt.current - event.clientY)}
				onPointerUp={onPointerUp}
				onLostPointerCapture={() => setRise(null)}
				// A click with no pointer behind it is the keyboard's.
				onClick={(event) => event.detail === 0 && toggle()}
				style={HANDLE}
			>
				<View style={styles.grip} />
			</button>
			<FlatList {...PANEL_WINDOW} {...list} tabIndex={0} />
		</View>
	);
};

/** Its upper half lies over the map, so that it is a full target and takes little of the sheet. */
const HANDLE = {
	flex: "none",
	height: TOUCH_SIZE,
	marginTop: -TOUCH_SIZE / 2,
	paddingTop: TOUCH_SIZE / 2,
	border: 0,
	background: "none",
	cursor: "grab",
	touchAction: "none",
} as const;

const themedStyles = createStyles({
	sheet: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		borderTopLeftRadius: 15,
		borderTopRightRadius: 15,
		borderTopWidth: 1,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-2",
	},
	grip: {
		width: 40,
		height: 4,
		marginHorizontal: "auto",
		borderRadius: 2,
		backgroundColor: "border-control",
	},
});
