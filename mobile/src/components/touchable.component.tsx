import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

/** Anything that can be pressed: a button by default, dimmed while pressed or disabled. */
export const Touchable = ({
	style,
	...props
}: Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }): ReactElement => (
	<Pressable
		accessibilityRole="button"
		{...props}
		style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
	/>
);

const styles = StyleSheet.create({
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
});
