import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Text } from "./text.component";
import { createStyles, GUTTER, RADIUS, TOUCH_SIZE, useIsRoomy, useStyles } from "./theme";
import { Touchable } from "./touchable.component";

export interface DeskColumn<Item> {
	label: string;
	/** Its share of the row's width. */
	share: number;
	isNumeric?: boolean;
	/** Left out of a narrow window, so that the other columns stay whole. */
	isExtra?: boolean;
	/** Text may take two lines, which still fit the row. */
	cell(item: Item): ReactNode;
}

/** How a list is shown in a wide window: one row for each item. */
export interface DeskRows<Item> {
	/** Every row is drawn again when this is a new array. */
	columns: DeskColumn<Item>[];
	onPress(item: Item): void;
}

const useFitting = <Item,>(columns: DeskColumn<Item>[]): DeskColumn<Item>[] =>
	useIsRoomy() ? columns : columns.filter(({ isExtra }) => !isExtra);

const cellStyle = ({ share, isNumeric }: DeskColumn<never>): ViewStyle => ({
	flex: share,
	minWidth: 0,
	alignItems: isNumeric ? "flex-end" : "flex-start",
});

export const DeskHeader = ({ columns }: { columns: DeskColumn<never>[] }): ReactElement => {
	const styles = useStyles(themedStyles);
	const fitting = useFitting(columns);
	return (
		<View style={[styles.row, styles.header]}>
			{fitting.map((column) => (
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
	const fitting = useFitting(columns);
	return (
		<Touchable style={styles.row} hoverStyle={styles.hovered} onPress={() => onPress(item)}>
			{fitting.map((column, index) => {
				const cell = column.cell(item);
				return typeof cell === "string" ? (
					<Text
						key={column.label}
						variant={index === 0 ? "label" : "caption"}
						numberOfLines={2}
						style={[{ flex: column.share, minWidth: 0 }, column.isNumeric && styles.figures]}
					>
						{cell}
					</Text>
				) : (
					<View key={column.label} style={cellStyle(column)}>
						{cell}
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
	figures: { textAlign: "right" },
	hovered: { backgroundColor: "background-basic-color-2" },
});
