import { type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Text } from "./text.component";
import { createStyles, RADIUS, useStyles } from "./theme";

export interface TableColumn {
	label: string;
	/** Figures line up on the right. */
	isNumeric?: boolean;
}

interface TableProps {
	label: string;
	columns: TableColumn[];
	rows: string[][];
}

// Rows are laid out one by one, so a column's width is judged from its longest text.
const LETTER_WIDTH = 8;
const MOST_LETTERS = 30;
const CELL_PADDING = 8;

/** Read-only text in columns. It scrolls sideways when they do not fit. */
export const Table = ({ label, columns, rows }: TableProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const { fontScale } = useWindowDimensions();
	const cellStyles = columns.map((column, index) => {
		const letters = Math.max(column.label.length, ...rows.map((cells) => cells[index]?.length ?? 0));
		return {
			width: Math.min(letters, MOST_LETTERS) * LETTER_WIDTH * fontScale + 2 * CELL_PADDING + 4,
			alignItems: column.isNumeric ? "flex-end" : "flex-start",
		} as const;
	});
	const [room, setRoom] = useState(Infinity);
	const overflows = cellStyles.reduce((sum, { width }) => sum + width, 0) > room;
	return (
		<View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
			{overflows && (
				<Text variant="caption" tone="hint" style={styles.hint}>
					{`Scroll sideways for all ${columns.length} columns`}
				</Text>
			)}
			<ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.grow}>
				<View role="table" accessibilityLabel={label} style={styles.grow}>
					<View role="row" style={[styles.row, styles.header]}>
						{columns.map((column, index) => (
							<View key={index} role="columnheader" style={[styles.cell, cellStyles[index]]}>
								<Text variant="label">{column.label}</Text>
							</View>
						))}
					</View>
					{rows.map((cells, rowIndex) => (
						<View key={rowIndex} role="row" style={[styles.row, styles.ruled]}>
							{cells.map((cell, index) => (
								<View key={index} role="cell" style={[styles.cell, cellStyles[index]]}>
									<Text variant="caption">{cell}</Text>
								</View>
							))}
						</View>
					))}
				</View>
			</ScrollView>
		</View>
	);
};

const themedStyles = createStyles({
	frame: {
		overflow: "hidden",
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-1",
	},
	hint: { paddingHorizontal: 12, paddingVertical: 6 },
	grow: { flexGrow: 1 },
	row: { flexDirection: "row", paddingHorizontal: 4 },
	header: { backgroundColor: "tint-basic" },
	ruled: { borderTopWidth: 1, borderColor: "border-basic-color-3" },
	cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: 9 },
});
