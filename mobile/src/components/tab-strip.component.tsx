import type { ReactElement } from "react";
import { View } from "react-native";

import type { ChoiceProps } from "./form/choice-field.component";
import { Text } from "./text.component";
import { createStyles, TOUCH_SIZE, useStyles } from "./theme";
import { Touchable } from "./touchable.component";

/** The parts of one screen, for where filter chips sit beneath. */
export const TabStrip = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<View role="tablist" accessibilityLabel={label} style={styles.strip}>
			{options.map((option) => {
				const isOpen = option.value === value;
				return (
					<Touchable
						key={option.label}
						accessibilityRole="tab"
						aria-selected={isOpen}
						onPress={() => onChange(option.value)}
						style={[styles.tab, isOpen && styles.open]}
					>
						<Text variant={isOpen ? "strong" : "body"} tone={isOpen ? "primary" : "hint"}>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
};

const themedStyles = createStyles({
	strip: { flexDirection: "row", borderBottomWidth: 1, borderColor: "border-control" },
	tab: {
		flex: 1,
		minHeight: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderBottomWidth: 3,
		borderColor: "transparent",
	},
	open: { borderColor: "text-primary-color" },
});
