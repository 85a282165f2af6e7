import type { LocationAccess } from "@bus-console/domain/sharing/status";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";
import { t } from "@/services/language.service";

interface LocationExplainerProps {
	access: Exclude<LocationAccess, "granted" | "switched_off">;
	isBrowser: boolean;
	onAskPress(): unknown;
	onSettingsPress?(): unknown;
}

/** Each system's own name for the choice. */
const always = (): string => t(Platform.OS === "ios" ? "location.alwaysOnIos" : "location.alwaysOnAndroid");

export const whyLocation = (isBrowser: boolean): { title: string; message: string } => ({
	title: t("location.title"),
	message: isBrowser ? t("location.whyInBrowser") : t("location.why", { always: always() }),
});

const remedyFor = ({ access, isBrowser }: LocationExplainerProps): string => {
	if (isBrowser) return t("location.fixInBrowser");
	return access === "approximate" ? t("location.fixPrecise") : t("location.fixAlways", { always: always() });
};

export const BatteryAdvice = ({ onSettingsPress }: { onSettingsPress?(): unknown }): ReactElement => (
	<Notice
		tone="warning"
		message={t("location.battery")}
		action={onSettingsPress && { label: t("common.settings"), onPress: onSettingsPress }}
	/>
);

export const LocationExplainer = (props: LocationExplainerProps): ReactElement => {
	const { access, isBrowser, onAskPress, onSettingsPress } = props;
	if (access === "while_open") {
		return (
			<Notice
				tone="warning"
				message={t("location.whileOpen", { always: always() })}
				action={onSettingsPress && { label: t("common.settings"), onPress: onSettingsPress }}
			/>
		);
	}
	if (access === "unasked") {
		const { title, message } = whyLocation(isBrowser);
		return (
			<Card title={title}>
				<Text>{message}</Text>
				<Button label={t("location.allow")} icon="location" onPress={onAskPress} />
			</Card>
		);
	}
	return (
		<Card title={access === "approximate" ? t("location.preciseNeeded") : t("location.needed")}>
			<Text>{t("location.without")}</Text>
			<Text>{remedyFor(props)}</Text>
			{onSettingsPress && (
				<Button label={t("location.openSettings")} icon="settings-outline" onPress={onSettingsPress} />
			)}
			<Button label={t("location.checkAgain")} appearance="outline" onPress={onAskPress} />
		</Card>
	);
};
