import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type Action, Button } from "./button.component";
import { Icon, type IconName } from "./icon.component";
import { Row, Stack } from "./stack.component";
import { Text } from "./text.component";
import { RADIUS, tintColor, type Tone, useColors } from "./theme";

const ICONS: Record<Tone, IconName> = {
	basic: "information-circle-outline",
	primary: "information-circle-outline",
	success: "checkmark-circle-outline",
	warning: "warning-outline",
	danger: "alert-circle-outline",
};

interface NoticeProps {
	message: string;
	tone?: Tone;
	icon?: IconName;
	action?: Action;
	children?: ReactNode;
}

/** A tinted line that stays on the screen. */
export const Notice = ({
	message,
	tone = "primary",
	icon = ICONS[tone],
	action,
	children,
}: NoticeProps): ReactElement => (
	<Row
		gap={10}
		accessibilityRole={tone === "danger" ? "alert" : undefined}
		style={[styles.notice, { backgroundColor: useColors()(tintColor(tone)) }]}
	>
		<Icon name={icon} tone={tone} size={20} />
		<Stack grow gap={4} style={styles.words}>
			<Text variant="label" tone={tone}>
				{message}
			</Text>
			{children}
		</Stack>
		{action && <Button appearance="ghost" size="small" {...action} />}
	</Row>
);

const styles = StyleSheet.create({
	notice: { paddingHorizontal: 12, borderRadius: RADIUS },
	words: { paddingVertical: 10 },
});
