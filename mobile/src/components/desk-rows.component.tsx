import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Text } from "./text.component";
import { createStyles, GUTTER, RADIUS, TOUCH_SIZE, useStyles } from "./theme";
import { Touchable } from "./touchable.component";

export interface DeskColumn<Item> {
	label: string;
	/** Its share of the row's width. */
	share: number;
	isNumeric?: boolean;
	/** Text is kept to one line. */
	cell(item: Item): ReactNode;
}

/** How a list is shown in a wide window: one line for each item. */
export interface DeskRows<Item> {
	columns: DeskColumn<Item>[];
	onPress(item: Item): void;
}

const cellStyle = ({ share, isNumeric }: DeskColumn<never>): ViewStyle => ({
	flex: share,
	minWidth: 0,
	alignItems: isNumeric ? "flex-end" : "flex-start",
});

export const DeskHeader = ({ columns }: { columns: DeskColumn<never>[] }): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<View style={[styles.row, styles.header]}>
			{columns.map((column) => (
				<View key={column.label} style={cellStyle(column)}>
					<Text variant="label" numberOfLines={1}>
						{column.label}
					</Text>
				</View>
			))}
		</View>
	);
};

export const DeskRow = <Item,>({ columns, onPress, item }: DeskRows<Item> & { item: Item }): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<Touchable style={styles.row} hoverStyle={styles.hovered} onPress={() => onPress(item)}>
			{columns.map((column, index) => {
				const cell = column.cell(item);
				return (
					<View key={column.label} style={cellStyle(column)}>
						{typeof cell === "string" ? (
							<Text variant={index === 0 ? "label" : "caption"} numberOfLines={1} style={styles.words}>
								{cell}
							</Text>
						) : (
							cell
						)}
					</View>
				);
			})}
		</Touchable>
	);
};

const themedStyles = createStyles({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: TOUCH_SIZE,
		paddingHorizontal: GUTTER,
		paddingVertical: 2,
		borderWidth: 1,
		borderTopWidth: 0,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-1",
	},
	header: {
		minHeight: 32,
		borderTopWidth: 1,
		borderTopLeftRadius: RADIUS,
		borderTopRightRadius: RADIUS,
		backgroundColor: "tint-basic",
	},
	hovered: { backgroundColor: "background-basic-color-2" },
	words: { maxWidth: "100%" },
});
