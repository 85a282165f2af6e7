import type { Role } from "@bus-console/domain/contract/endpoint";
import type { ReactElement } from "react";
import { type GestureResponderEvent, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Badge } from "@/components/chip.component";
import { Icon } from "@/components/icon.component";
import { Logo } from "@/components/logo.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { BAR_HEIGHT, createStyles, RADIUS, RAIL_WIDTH, TOUCH_SIZE, useStyles } from "@/components/theme";
import { Touchable } from "@/components/touchable.component";
import { useUnreadNoticeCount } from "@/scenes/notices/use-unread-notice-count";
import { type ModuleName, MODULES } from "@/scenes/shared/modules";

import { OFFICE_SCREENS } from "./office-screens";

interface SideRailProps {
	role: Role;
	current: string | undefined;
	onModulePress(name: ModuleName): void;
}

export const SideRail = ({ role, current, onModulePress }: SideRailProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const unreadNotices = useUnreadNoticeCount();
	// In a browser these are real links, which Enter follows and which open in a new tab too.
	const linkTo = (name: ModuleName): { href: string; onPress(event: GestureResponderEvent): void } => ({
		href: `/${OFFICE_SCREENS.find((entry) => entry.name === name)?.path}`,
		onPress: (event) => {
			const { ctrlKey, metaKey, shiftKey } = event as unknown as MouseEvent;
			if (ctrlKey || metaKey || shiftKey) return;
			event.preventDefault();
			onModulePress(name);
		},
	});
	return (
		<ScrollView
			role="navigation"
			style={styles.rail}
			contentContainerStyle={[styles.content, { paddingTop: useSafeAreaInsets().top }]}
		>
			<Row gap={10} style={styles.brand}>
				<Logo size={32} />
				<Text variant="strong">Bus Console</Text>
			</Row>
			{MODULES.filter(({ roles }) => roles.includes(role)).map(({ name, icon }) => (
				<Touchable
					key={name}
					accessibilityRole="link"
					accessibilityLabel={name}
					aria-current={name === current ? "page" : undefined}
					{...linkTo(name)}
					hoverStyle={name !== current && styles.hovered}
					style={[styles.item, name === current && styles.current]}
				>
					<Icon name={icon} tone={name === current ? "primary" : "hint"} size={20} />
					<Text variant={name === current ? "strong" : "body"} tone={name === current ? "primary" : "basic"}>
						{name}
					</Text>
					{name === "Notices" && <Badge count={unreadNotices} />}
				</Touchable>
			))}
		</ScrollView>
	);
};

const themedStyles = createStyles({
	rail: {
		flexGrow: 0,
		flexShrink: 0,
		width: RAIL_WIDTH,
		borderRightWidth: 1,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-1",
	},
	content: { gap: 2, padding: 10 },
	brand: { height: BAR_HEIGHT, marginBottom: 8, paddingHorizontal: 6 },
	item: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: TOUCH_SIZE,
		paddingHorizontal: 12,
		borderRadius: RADIUS,
	},
	hovered: { backgroundColor: "tint-basic" },
	current: { backgroundColor: "tint-primary" },
});
