import type { ReactElement, ReactNode } from "react";
import { Children } from "react";
import { type DimensionValue, StyleSheet, View, type ViewProps } from "react-native";

import { useIsWide } from "./theme";

interface StackProps extends ViewProps {
	gap?: number;
	/** Takes the room that its siblings leave. */
	grow?: boolean;
}

export const Stack = ({ gap = 12, grow, style, ...props }: StackProps): ReactElement => (
	<View {...props} style={[{ gap }, grow && styles.grow, style]} />
);

export const Row = ({
	gap = 8,
	wrap,
	spread,
	style,
	...props
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement => (
	<Stack {...props} gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
);

/** Equal columns that wrap when one would be narrower than `minWidth`. */
export const Columns = ({
	minWidth = 140,
	gap = 12,
	children,
}: StackProps & { minWidth?: DimensionValue }): ReactElement => (
	<View style={[styles.columns, { gap }]}>
		{Children.map(
			children,
			(child) => child && <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>,
		)}
	</View>
);

/** Its two children side by side in a wide window, and one above the other on a phone. */
export const SideBySide = ({ children }: { children: [ReactNode, ReactNode] }): ReactElement => {
	const isWide = useIsWide();
	return (
		<Stack style={isWide && styles.sideBySide}>
			<Stack grow={isWide}>{children[0]}</Stack>
			<Stack grow={isWide}>{children[1]}</Stack>
		</Stack>
	);
};

const styles = StyleSheet.create({
	sideBySide: { flexDirection: "row", alignItems: "flex-start" },
	grow: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
	columns: { flexDirection: "row", flexWrap: "wrap" },
	column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
