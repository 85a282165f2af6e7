import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScrollView } from "@/components/keyboard.component";
import { Layout } from "@/components/kitten";
import { Logo } from "@/components/logo.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

/** The logo over one narrow column, for the screens before a company opens. */
export const WelcomeFrame = ({
	title,
	message,
	children,
}: {
	title: string;
	message: string;
	children: ReactNode;
}): ReactElement => {
	const { top, bottom } = useSafeAreaInsets();
	return (
		<Layout style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
			<FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
				<Stack gap={8} style={styles.heading}>
					<Logo size={84} />
					<Text accessibilityRole="header" variant="figure" style={styles.centred}>
						{title}
					</Text>
					<Text tone="hint" style={styles.centred}>
						{message}
					</Text>
				</Stack>
				{children}
			</FormScrollView>
		</Layout>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	column: {
		flexGrow: 1,
		justifyContent: "center",
		gap: 16,
		width: "100%",
		maxWidth: 440,
		alignSelf: "center",
		padding: 24,
	},
	heading: { alignItems: "center", marginBottom: 8 },
	centred: { textAlign: "center" },
});
