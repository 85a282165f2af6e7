import { type ReactElement, type ReactNode, useContext } from "react";
import { ScrollView, View } from "react-native";
import RawSheet from "react-native-raw-bottom-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/services/language.service";

import { IconButton } from "../button.component";
import { useKeyboardHeight } from "../keyboard.component";
import { RailContext } from "../rail.context";
import { Row, Stack } from "../stack.component";
import { Text } from "../text.component";
import { createStyles, GUTTER, useIsWide, useStyles } from "../theme";

export interface SheetProps {
	title: string;
	onClose(): void;
	/** Stays in view below the scrolling content. */
	footer?: ReactNode;
	children?: ReactNode;
}

/** Rises from the foot of a phone. In a wide window it is a dialog over the content. */
export const SheetFrame = ({ title, onClose, footer, children }: SheetProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const { bottom } = useSafeAreaInsets();
	const marginLeft = useContext(RailContext);
	const keyboardHeight = useKeyboardHeight();
	const place = useIsWide()
		? [styles.dialog, { marginLeft }]
		: { paddingBottom: keyboardHeight ? 0 : bottom };
	return (
		<RawSheet
			closeDuration={0}
			onClose={onClose}
			customModalProps={{
				visible: true,
				onRequestClose: onClose,
				accessibilityLabel: title,
				statusBarTranslucent: true,
				// Unless told, an iPhone turns a modal upright.
				supportedOrientations: ["portrait", "landscape"],
			}}
			customAvoidingViewProps={{ behavior: undefined }}
			customStyles={{
				wrapper: [styles.backdrop, { marginBottom: keyboardHeight }],
				container: [styles.sheet, place],
			}}
		>
			<Row style={styles.header}>
				<Stack grow style={styles.title}>
					<Text accessibilityRole="header" variant="title">
						{title}
					</Text>
				</Stack>
				<IconButton icon="close" label={t("common.close")} onPress={onClose} />
			</Row>
			<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				{children}
			</ScrollView>
			{footer ? <View style={styles.content}>{footer}</View> : null}
		</RawSheet>
	);
};

const themedStyles = createStyles({
	backdrop: { backgroundColor: "backdrop" },
	sheet: {
		height: "auto",
		maxHeight: "90%",
		maxWidth: 560,
		alignSelf: "center",
		borderTopLeftRadius: 20,
		borderTopRightRadius: 20,
		backgroundColor: "background-basic-color-1",
	},
	// Held by its top, so that it stays still while its content grows.
	dialog: { position: "absolute", top: "10%", maxHeight: "84%", borderRadius: 20 },
	header: { paddingTop: 8, paddingLeft: GUTTER, paddingRight: 6 },
	title: { paddingVertical: 8 },
	content: { gap: 12, paddingTop: 4, padding: GUTTER },
});
