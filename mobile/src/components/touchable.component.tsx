import type { KeyboardEvent, ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
	/** Under a mouse. */
	hoverStyle?: StyleProp<ViewStyle>;
}

const TOGGLED_BY_SPACE: unknown[] = ["checkbox", "radio", "switch", "tab"];

/** react-native-web answers the space bar only on buttons. */
const SPACE_CLICKS = {
	onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
		if (event.key !== " ") return;
		event.preventDefault();
		if (!event.repeat) event.currentTarget.click();
	},
};

/** Anything that can be pressed: a button by default, dimmed while pressed or disabled. */
export const Touchable = ({ style, hoverStyle, ...props }: TouchableProps): ReactElement => (
	<Pressable
		accessibilityRole="button"
		{...(TOGGLED_BY_SPACE.includes(props.accessibilityRole) && SPACE_CLICKS)}
		{...props}
		style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
			style,
			hovered && hoverStyle,
			pressed && styles.pressed,
			props.disabled && styles.disabled,
		]}
	/>
);

const styles = StyleSheet.create({
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
});
