import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type Action, IconButton } from "./button.component";
import { Row } from "./stack.component";
import { Text } from "./text.component";

/** Names what is in view, between arrows to what comes before and after. */
export const Stepper = ({
	label,
	back,
	forward,
}: {
	label: string;
	back: Action;
	forward: Action;
}): ReactElement => (
	<Row>
		<IconButton {...back} icon="chevron-back" />
		<Text variant="strong" aria-live="polite" style={styles.label}>
			{label}
		</Text>
		<IconButton {...forward} icon="chevron-forward" />
	</Row>
);

const styles = StyleSheet.create({ label: { flex: 1, textAlign: "center" } });
