import type { ReactElement } from "react";
import { Children } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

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
}: StackProps & { minWidth?: number }): ReactElement => (
	<View style={[styles.columns, { gap }]}>
		{Children.map(
			children,
			(child) => child && <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>,
		)}
	</View>
);

const styles = StyleSheet.create({
	grow: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
	columns: { flexDirection: "row", flexWrap: "wrap" },
	column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
