import { Component, type ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/button.component";
import { Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";
import { t } from "@/services/language.service";
import { forgetCachedData, signOut } from "@/store/session";
import { store } from "@/store/store";

/** Takes the place of whatever fails to draw. Round one screen, it leaves the rest of the app usable. */
export class FaultBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
	override state = { hasFailed: false };

	static getDerivedStateFromError = (): { hasFailed: boolean } => ({ hasFailed: true });

	// The usual causes are a cached reply, and on the web a part of the app that an upgrade has replaced.
	onRetryPress = async (): Promise<void> => {
		// Offline, the cache is all that the other screens have.
		if (!store.getState().session.isOffline) await forgetCachedData();
		if (Platform.OS === "web") window.location.reload();
		else this.setState({ hasFailed: false });
	};

	onSignOutPress = async (): Promise<void> => {
		await signOut();
		this.setState({ hasFailed: false });
	};

	override render(): ReactNode {
		if (!this.state.hasFailed) return this.props.children;
		return (
			<Screen
				title={t("failure.wentWrong")}
				footer={<Button appearance="ghost" label={t("account.signOut")} onPress={this.onSignOutPress} />}
			>
				<EmptyState
					icon="alert-circle-outline"
					title={t("failure.notShown")}
					action={{ label: t("common.tryAgain"), onPress: this.onRetryPress }}
				/>
			</Screen>
		);
	}
}
