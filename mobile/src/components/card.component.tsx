import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Row, Stack } from "./stack.component";
import { Text } from "./text.component";
import { createStyles, GUTTER, RADIUS, useStyles } from "./theme";
import { Touchable } from "./touchable.component";

interface CardProps {
	title?: string;
	/** Beside the title: a tag, a figure, or a button if the card itself is not pressable. */
	accessory?: ReactNode;
	onPress?(): void;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

export const Card = ({ title, accessory, onPress, style, children }: CardProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const Frame = onPress ? Touchable : View;
	return (
		<Frame
			{...(onPress && { onPress, hoverStyle: styles.hovered })}
			style={[styles.card, onPress && styles.compact, style]}
		>
			{title !== undefined && (
				<Row>
					<Stack grow>
						<Text variant="strong">{title}</Text>
					</Stack>
					{accessory}
				</Row>
			)}
			{children}
		</Frame>
	);
};

const themedStyles = createStyles({
	card: {
		gap: 12,
		padding: GUTTER,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-1",
	},
	hovered: { borderColor: "border-control" },
	compact: { gap: 8 },
});
