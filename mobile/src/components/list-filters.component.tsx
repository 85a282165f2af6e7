import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row, Stack } from "./stack.component";
import { useIsRoomy } from "./theme";

/** A list's search and filters: sharing a line where there is room, and otherwise one above the other. */
export const ListFilters = ({ gap = 8, children }: { gap?: number; children: ReactNode }): ReactElement =>
	useIsRoomy() ? (
		<Row gap={24}>{Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}</Row>
	) : (
		<Stack gap={gap}>{children}</Stack>
	);

const styles = StyleSheet.create({ part: { flex: 1, minWidth: 0 } });
