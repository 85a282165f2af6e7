import { type ReactElement, useContext } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from "react-native";
import FlashMessage, { hideMessage, showMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { asFailure } from "@/services/api-failure";
import { failureWords } from "@/services/wording.service";
import { RailContext } from "./rail.context";

import { Text } from "./text.component";
import { BAR_HEIGHT, CONTENT_WIDTH, GUTTER, RADIUS, THEMES } from "./theme";
import { Touchable } from "./touchable.component";

type FlashTone = "success" | "danger" | "primary";

/** A message at the top that goes by itself. */
export const flash = (message: string, tone: FlashTone = "success", onPress?: () => void): void => {
	showMessage({
		message,
		onPress,
		backgroundColor: (THEMES.light as Record<string, string>)[`color-${tone}-500`],
		duration: tone === "success" ? 2500 : 6000,
	});
	AccessibilityInfo.announceForAccessibility(message);
};

/** Runs an action that has no form, and flashes how it went. True if it worked. */
export const attempt = async (work: () => Promise<unknown>, doneMessage?: string): Promise<boolean> => {
	try {
		await work();
		if (doneMessage) flash(doneMessage);
		return true;
	} catch (error) {
		flash(failureWords(asFailure(error)), "danger");
		return false;
	}
};

const Banner = ({ message }: { message: Parameters<typeof showMessage>[0] }): ReactElement => (
	<Touchable
		accessibilityRole="alert"
		onPress={() => {
			hideMessage();
			message.onPress?.();
		}}
		style={[
			styles.banner,
			{
				backgroundColor: message.backgroundColor,
				maxWidth: Math.min(useWindowDimensions().width - 2 * GUTTER, CONTENT_WIDTH / 1.5),
			},
		]}
	>
		<Text variant="strong" tone="control">
			{message.message}
		</Text>
	</Touchable>
);

/** Below the top bar, whose buttons stay in reach. */
export const FlashHost = (): ReactElement => (
	<FlashMessage
		// With animation, the library drops a message that arrives while another is fading.
		animated={false}
		position={{ top: useSafeAreaInsets().top + BAR_HEIGHT + 8, left: useContext(RailContext) }}
		MessageComponent={Banner as never}
	/>
);

const styles = StyleSheet.create({
	banner: {
		alignSelf: "center",
		paddingVertical: 11,
		paddingHorizontal: 16,
		borderRadius: RADIUS,
		boxShadow: "0 4px 16px rgba(5, 10, 59, 0.35)",
	},
});
