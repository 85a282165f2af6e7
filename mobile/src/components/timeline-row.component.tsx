import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Stack } from "./stack.component";
import { createStyles, useStyles } from "./theme";

interface TimelineRowProps {
	isFirst: boolean;
	isLast: boolean;
	/** Passed stops are greyed, and the next one is filled. */
	state?: "passed" | "next";
	children: ReactNode;
}

/** One stop on the line that joins them: green at the start, red at the end. Stack the rows with no gap. */
export const TimelineRow = ({ isFirst, isLast, state, children }: TimelineRowProps): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<View style={styles.row}>
			<View aria-hidden style={styles.rail}>
				<View style={[styles.lineAbove, !isFirst && styles.line]} />
				<View style={[styles.dot, isFirst && styles.start, isLast && styles.end, state && styles[state]]} />
				<View style={[styles.lineBelow, !isLast && styles.line]} />
			</View>
			<Stack grow gap={2} style={styles.content}>
				{children}
			</Stack>
		</View>
	);
};

const themedStyles = createStyles({
	row: { flexDirection: "row", gap: 12 },
	rail: { width: 16, alignItems: "center" },
	lineAbove: { height: 11, width: 2 },
	lineBelow: { flex: 1, width: 2 },
	line: { backgroundColor: "border-control" },
	dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 3, borderColor: "text-primary-color" },
	start: { borderColor: "text-success-color", backgroundColor: "text-success-color" },
	end: { borderColor: "text-danger-color", backgroundColor: "text-danger-color" },
	passed: { borderColor: "border-control", backgroundColor: "border-control" },
	next: { backgroundColor: "text-primary-color" },
	content: { paddingVertical: 8 },
});
