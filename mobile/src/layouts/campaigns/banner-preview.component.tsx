import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/icon.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { createStyles, RADIUS, useStyles } from "@/components/theme";
import { photoUrl } from "@/services/api-client.service";

/** The banner much as a passenger's search results will show it. */
export const BannerPreview = ({
	imageId,
	headline,
}: {
	imageId?: string;
	headline: string;
}): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<View style={styles.banner}>
			{imageId ? (
				<Image source={photoUrl(imageId)} accessibilityLabel="The banner's picture" style={styles.picture} />
			) : (
				<View style={styles.picture}>
					<Icon name="image-outline" tone="primary" size={32} />
				</View>
			)}
			<Stack gap={0} style={styles.words}>
				<Text variant="caption" tone="hint">
					Sponsored
				</Text>
				<Text variant="strong" tone={headline ? "basic" : "hint"}>
					{headline || "Your headline goes here"}
				</Text>
			</Stack>
		</View>
	);
};

const themedStyles = createStyles({
	banner: { overflow: "hidden", borderRadius: RADIUS, borderWidth: 1, borderColor: "border-basic-color-3" },
	picture: {
		width: "100%",
		aspectRatio: 3,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: "tint-primary",
	},
	words: { paddingVertical: 8, paddingHorizontal: 12 },
});
