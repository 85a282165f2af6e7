import { Component, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { ModuleContext } from "@/components/rail.context";

import { Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";
import { MODULES } from "@/scenes/shared/modules";

import { ScreenCover } from "./screen-cover.component";

/** A fault in one screen leaves the rest of the app usable. */
class FaultBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
	override state = { hasFailed: false };

	static getDerivedStateFromError = (): { hasFailed: boolean } => ({ hasFailed: true });

	// On the web the usual cause is a part of the app that an upgrade has replaced.
	onRetryPress = (): void =>
		Platform.OS === "web" ? window.location.reload() : this.setState({ hasFailed: false });

	override render(): ReactNode {
		if (!this.state.hasFailed) return this.props.children;
		return (
			<Screen title="Something went wrong">
				<EmptyState
					icon="alert-circle-outline"
					title="This screen could not be shown"
					action={{ label: "Retry", onPress: this.onRetryPress }}
				/>
			</Screen>
		);
	}
}

export const screenLayout = ({
	route,
	children,
}: {
	route: { name: string };
	children: ReactNode;
}): ReactElement => (
	<ScreenCover>
		<ModuleContext value={MODULES.some(({ name }) => name === route.name)}>
			<FaultBoundary>{children}</FaultBoundary>
		</ModuleContext>
	</ScreenCover>
);
