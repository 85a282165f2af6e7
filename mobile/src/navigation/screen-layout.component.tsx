import { useIsFocused } from "@react-navigation/native";
import { Component, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";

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

/** In a browser, a screen that is only covered could still be reached with the Tab key. */
const HiddenWhenCovered = ({ children }: { children: ReactNode }): ReactElement => (
	<View style={[styles.fill, !useIsFocused() && Platform.OS === "web" && styles.hidden]}>{children}</View>
);

export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
	<HiddenWhenCovered>
		<FaultBoundary>{children}</FaultBoundary>
	</HiddenWhenCovered>
);

const styles = StyleSheet.create({
	fill: { flex: 1 },
	hidden: { visibility: "hidden" } as object,
});
