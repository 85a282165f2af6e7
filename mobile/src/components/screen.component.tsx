import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/services/language.service";
import type { Loadable } from "@/services/loadable";

import type { Action } from "./button.component";
import { Icon, type IconName } from "./icon.component";
import { AboveKeyboard, FormScrollView } from "./keyboard.component";
import { Layout } from "./kitten";
import { OfflineContext, UnsettledContext } from "./offline.context";
import { ModuleContext, RailContext } from "./rail.context";
import { Row } from "./stack.component";
import { canShow, Loaded } from "./states.component";
import { Text } from "./text.component";
import { CONTENT_WIDTH, createStyles, GUTTER, useStyles } from "./theme";
import { TopBar } from "./top-bar.component";

export type BarAction = (Action & { icon: IconName }) | false | undefined;

interface ScreenProps {
	title: string;
	/** At most two: icons on a phone, labelled in a wide window. */
	actions?: BarAction[];
	/** Stays in view at the foot, above the keyboard: the screen's main button. */
	footer?: ReactNode;
	/** "scroll" is a padded column of readable width, and "table" a wider one. "fill" gives the whole area to a list or map. */
	body?: "scroll" | "table" | "fill";
	/** Takes the place of going back, for a step inside one screen. */
	onBackPress?(): void;
	/** For a screen that still works offline. */
	offlineMessage?: string;
	children?: ReactNode;
}

const ConnectionBanner = ({ offlineMessage }: Pick<ScreenProps, "offlineMessage">): ReactElement | null => {
	const styles = useStyles(themedStyles);
	const sentences = [
		useContext(OfflineContext) &&
			t("connection.offline", { message: offlineMessage ?? t("connection.readOnly") }),
		useContext(UnsettledContext) && t("connection.checking"),
	].filter(Boolean);
	if (sentences.length === 0) return null;
	return (
		<Row accessibilityRole="alert" style={styles.offline}>
			<Icon name="cloud-offline-outline" tone="warning" size={18} />
			<Text variant="label" tone="warning" style={styles.offlineWords}>
				{sentences.join(". ")}
			</Text>
		</Row>
	);
};

export const Screen = ({
	title,
	actions = [],
	footer,
	body = "scroll",
	onBackPress,
	offlineMessage,
	children,
}: ScreenProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const isModule = useContext(ModuleContext);
	const isOnRail = useContext(RailContext) > 0 && isModule;
	const navigation = useContext(NavigationContext);
	const isTab = navigation?.getState().type === "tab";
	const goBack =
		onBackPress ?? (!isTab && !isOnRail && navigation?.canGoBack() ? navigation.goBack : undefined);
	useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

	return (
		<Layout level="2" style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
			<TopBar title={title} actions={actions.filter((action) => !!action)} onBackPress={goBack} />
			<ConnectionBanner offlineMessage={offlineMessage} />
			{body === "fill" ? (
				<View style={styles.fill}>{children}</View>
			) : (
				<FormScrollView
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[styles.column, body === "table" && styles.tableColumn]}
				>
					{children}
				</FormScrollView>
			)}
			{footer ? (
				<AboveKeyboard>
					<Layout style={[styles.footer, { paddingBottom: isTab ? 0 : insets.bottom }]}>
						<View style={[styles.column, styles.footerColumn]}>{footer}</View>
					</Layout>
				</AboveKeyboard>
			) : (
				!isTab && <View style={{ height: insets.bottom }} />
			)}
		</Layout>
	);
};

/** For a screen whose title, actions or form depend on a record: `children` draws the whole `Screen`. */
export const LoadedScreen = <Data,>({
	title,
	query,
	children,
}: {
	title: string;
	query: Loadable<Data>;
	children(data: Data): ReactElement;
}): ReactElement =>
	canShow(query.data, query.failure) ? (
		children(query.data)
	) : (
		<Screen title={title}>
			<Loaded query={query}>{() => null}</Loaded>
		</Screen>
	);

export const contentColumn = {
	width: "100%",
	maxWidth: CONTENT_WIDTH,
	alignSelf: "center",
	padding: GUTTER,
} as const;

export const wideColumn = { ...contentColumn, maxWidth: 2 * CONTENT_WIDTH } as const;

const themedStyles = createStyles({
	fill: { flex: 1 },
	offline: { justifyContent: "center", padding: 8, backgroundColor: "tint-warning" },
	offlineWords: { flexShrink: 1 },
	column: { ...contentColumn, gap: 12 },
	tableColumn: wideColumn,
	footer: { borderTopWidth: 1, borderColor: "border-basic-color-3" },
	footerColumn: { gap: 8, paddingVertical: 10 },
});
