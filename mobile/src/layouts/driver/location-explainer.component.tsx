import type { LocationAccess } from "@bus-console/domain/sharing/status";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";

interface LocationExplainerProps {
	access: Exclude<LocationAccess, "granted" | "switched_off">;
	isBrowser: boolean;
	onAskPress(): unknown;
	onSettingsPress?(): unknown;
}

/** Each system's own name for the choice. */
const ALWAYS = Platform.OS === "ios" ? '"Always"' : '"Allow all the time"';

export const whyLocation = (isBrowser: boolean): { title: string; message: string } => ({
	title: "Share the bus's location",
	message: isBrowser
		? "During a trip, this page sends your location to your office so that they can follow the bus. Your browser will ask next: choose Allow."
		: `During a trip, Bus Console sends your location to your office so that they can follow the bus, also when the app is closed or not in use. When your phone asks, allow precise location, then choose ${ALWAYS}.`,
});

const remedyFor = ({ access, isBrowser }: LocationExplainerProps): string => {
	if (isBrowser) return "Open the site settings beside the address bar, and set Location to Allow.";
	return access === "approximate"
		? "In Settings, open Location and switch on precise location."
		: `In Settings, open Location and choose ${ALWAYS}.`;
};

export const BatteryAdvice = ({ onSettingsPress }: { onSettingsPress?(): unknown }): ReactElement => (
	<Notice
		tone="warning"
		message={
			'This phone may stop sharing while it is locked, to save its battery. In Settings, open Battery and choose "Unrestricted".'
		}
		action={onSettingsPress && { label: "Settings", onPress: onSettingsPress }}
	/>
);

export const LocationExplainer = (props: LocationExplainerProps): ReactElement => {
	const { access, isBrowser, onAskPress, onSettingsPress } = props;
	if (access === "while_open") {
		return (
			<Notice
				tone="warning"
				message={`Positions are lost if the phone closes this app. To prevent that, set Location to ${ALWAYS}.`}
				action={onSettingsPress && { label: "Settings", onPress: onSettingsPress }}
			/>
		);
	}
	if (access === "unasked") {
		const { title, message } = whyLocation(isBrowser);
		return (
			<Card title={title}>
				<Text>{message}</Text>
				<Button label="Allow location" icon="location" onPress={onAskPress} />
			</Card>
		);
	}
	return (
		<Card title={access === "approximate" ? "Precise location is needed" : "Location permission is needed"}>
			<Text>
				Without it the office cannot see the bus, and you cannot start a trip. You can still end one.
			</Text>
			<Text>{remedyFor(props)}</Text>
			{onSettingsPress && <Button label="Open Settings" icon="settings-outline" onPress={onSettingsPress} />}
			<Button label="Check again" appearance="outline" onPress={onAskPress} />
		</Card>
	);
};
