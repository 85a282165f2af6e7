import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { FormScrollView } from "@/components/keyboard.component";
import { contentColumn } from "@/components/screen.component";
import { useIsWide } from "@/components/theme";

/** The preview stays beside the form in a wide window, and follows it on a phone. */
export const FormWithPreview = ({
	preview,
	children,
}: {
	preview: ReactNode;
	children: ReactNode;
}): ReactElement => {
	const isWide = useIsWide();
	return (
		<View style={styles.row}>
			<View style={styles.form}>
				<FormScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
					{children}
					{!isWide && preview}
				</FormScrollView>
			</View>
			{isWide && (
				<View style={styles.preview}>
					<ScrollView tabIndex={0} contentContainerStyle={[styles.cards, styles.beside]}>
						{preview}
					</ScrollView>
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flex: 1, flexDirection: "row", justifyContent: "center" },
	form: { flex: 4, maxWidth: contentColumn.maxWidth },
	preview: { flex: 3, maxWidth: 480 },
	cards: { ...contentColumn, gap: 12 },
	beside: { paddingLeft: 0 },
});
