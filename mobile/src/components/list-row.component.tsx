import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Action, useIsDisabled } from "./button.component";
import { Icon } from "./icon.component";
import { Row, Stack } from "./stack.component";
import { Text } from "./text.component";
import { RADIUS, TOUCH_SIZE, useColors } from "./theme";
import { Touchable } from "./touchable.component";

interface ListRowProps extends Omit<Action, "onPress"> {
	detail?: string;
	/** On the right. A row that can be pressed shows an arrow unless this is given. */
	accessory?: ReactNode;
	onPress?(): unknown;
	/** Below the label, such as tags. */
	children?: ReactNode;
}

export const ListRow = (props: ListRowProps): ReactElement => {
	const {
		label,
		detail,
		icon,
		tone,
		onPress,
		children,
		accessory = onPress && <Icon name="chevron-forward" tone="hint" size={18} />,
	} = props;
	const isDisabled = useIsDisabled(props);
	const hoverStyle = [styles.hovered, { backgroundColor: useColors()("tint-basic") }];
	const Frame = onPress ? Touchable : View;
	return (
		<Frame
			{...(onPress && { onPress: () => onPress(), disabled: isDisabled, hoverStyle })}
			style={styles.row}
		>
			{icon && <Icon name={icon} tone={tone ?? "primary"} />}
			<Stack grow gap={0}>
				<Text tone={tone}>{label}</Text>
				{detail ? (
					<Text variant="caption" tone="hint">
						{detail}
					</Text>
				) : null}
				{children}
			</Stack>
			{accessory}
		</Frame>
	);
};

/** A name on the left and its value on the right. */
export const Fact = ({
	label,
	value,
	isTotal,
}: {
	label: string;
	value: string;
	isTotal?: boolean;
}): ReactElement => (
	<Row spread gap={16} style={styles.fact}>
		<Text variant={isTotal ? "strong" : "body"} tone={isTotal ? "basic" : "hint"} style={styles.factLabel}>
			{label}
		</Text>
		<Text variant={isTotal ? "strong" : "body"} style={styles.factValue}>
			{value}
		</Text>
	</Row>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: TOUCH_SIZE },
	hovered: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: RADIUS },
	fact: { alignItems: "flex-start" },
	factLabel: { flexShrink: 1 },
	factValue: { maxWidth: "65%", textAlign: "right" },
});
