import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row, Stack } from "./stack.component";
import { useIsWide } from "./theme";

/** A list's search and filters: one above the other on a phone, and sharing a line in a wide window. */
export const ListFilters = ({ gap = 8, children }: { gap?: number; children: ReactNode }): ReactElement =>
	useIsWide() ? (
		<Row gap={24}>{Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}</Row>
	) : (
		<Stack gap={gap}>{children}</Stack>
	);

const styles = StyleSheet.create({ part: { flex: 1, minWidth: 0 } });
