import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon.component";
import { Text } from "./text.component";
import { createStyles, textColor, tintColor, type Tone, TOUCH_SIZE, useColors, useStyles } from "./theme";
import { Touchable } from "./touchable.component";

/** A small outlined label for a state or a property. */
export const Tag = ({
	label,
	tone = "basic",
	icon,
}: {
	label: string;
	tone?: Tone;
	icon?: IconName;
}): ReactElement => {
	const styles = useStyles(themedStyles);
	const color = useColors();
	return (
		<View
			style={[
				styles.tag,
				tone !== "basic" && { borderColor: color(textColor(tone)), backgroundColor: color(tintColor(tone)) },
			]}
		>
			{icon && <Icon name={icon} tone={tone} size={14} />}
			<Text variant="label" tone={tone} style={styles.label}>
				{label}
			</Text>
		</View>
	);
};

export const Badge = ({ count = 0 }: { count?: number }): ReactElement | null => {
	const styles = useStyles(themedStyles);
	return count === 0 ? null : (
		<Text variant="label" tone="control" style={styles.badge}>
			{count > 99 ? "99+" : count}
		</Text>
	);
};

interface ChipProps {
	label: string;
	icon?: IconName;
	isSelected?: boolean;
	role?: "radio" | "checkbox" | "button";
	accessibilityLabel?: string;
	onPress(): void;
}

export const Chip = ({
	label,
	icon,
	isSelected = false,
	role = "button",
	accessibilityLabel = label,
	onPress,
}: ChipProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const tone = isSelected ? "control" : "basic";
	return (
		<Touchable
			accessibilityRole={role}
			accessibilityLabel={accessibilityLabel}
			aria-checked={role === "button" ? undefined : isSelected}
			onPress={onPress}
			style={styles.target}
		>
			<View style={[styles.chip, isSelected && styles.selected]}>
				{icon && <Icon name={icon} tone={tone} size={16} />}
				<Text variant="label" tone={tone} style={styles.label}>
					{label}
				</Text>
			</View>
		</Touchable>
	);
};

const themedStyles = createStyles({
	tag: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		maxWidth: "100%",
		paddingHorizontal: 8,
		paddingVertical: 1,
		borderRadius: 6,
		borderWidth: 1,
		borderColor: "border-control",
	},
	badge: {
		minWidth: 19,
		paddingHorizontal: 5,
		borderRadius: 10,
		overflow: "hidden",
		textAlign: "center",
		fontSize: 11,
		backgroundColor: "color-danger-500",
	},
	label: { flexShrink: 1 },
	target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		minHeight: 36,
		paddingHorizontal: 13,
		borderRadius: 18,
		borderWidth: 1,
		borderColor: "border-control",
		backgroundColor: "background-basic-color-1",
	},
	selected: { borderColor: "color-primary-500", backgroundColor: "color-primary-500" },
});
