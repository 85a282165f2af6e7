import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/services/language.service";

import { type Action, Button, IconButton } from "./button.component";
import type { IconName } from "./icon.component";
import { Layout } from "./kitten";
import { Row } from "./stack.component";
import { Text } from "./text.component";
import { BAR_HEIGHT, createStyles, TOUCH_SIZE, useIsWide, useStyles } from "./theme";

interface TopBarProps {
	title: string;
	actions: (Action & { icon: IconName })[];
	onBackPress?(): void;
}

export const TopBar = ({ title, actions, onBackPress }: TopBarProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const { top } = useSafeAreaInsets();
	const isWide = useIsWide();
	const side = isWide ? styles.wideSide : { width: TOUCH_SIZE * Math.max(1, actions.length) };
	return (
		<Layout style={[styles.bar, { paddingTop: top, minHeight: BAR_HEIGHT + top }]}>
			<View style={isWide ? styles.wideBack : side}>
				{onBackPress && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBackPress} />}
			</View>
			<Text
				accessibilityRole="header"
				variant="title"
				numberOfLines={2}
				style={[styles.title, !isWide && styles.fill]}
			>
				{title}
			</Text>
			<Row gap={0} style={[side, styles.actions]}>
				{actions.map((action) =>
					isWide ? (
						<Button key={action.label} appearance="ghost" size="small" {...action} />
					) : (
						<IconButton key={action.label} {...action} />
					),
				)}
			</Row>
		</Layout>
	);
};

const themedStyles = createStyles({
	fill: { flex: 1 },
	bar: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: 6,
		borderBottomWidth: 1,
		borderColor: "border-basic-color-3",
	},
	title: { flexShrink: 1, textAlign: "center" },
	wideBack: { flex: 1, minWidth: TOUCH_SIZE },
	wideSide: { flex: 1, minWidth: 280 },
	actions: { justifyContent: "flex-end" },
});
