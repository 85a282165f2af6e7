import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { isTemporary } from "@/services/api-failure";

import { Button, IconButton } from "../button.component";
import { Row, Stack } from "../stack.component";
import { Text } from "../text.component";
import { createStyles, RADIUS, useColors, useStyles } from "../theme";
import type { Upload } from "./use-uploads";

interface UploadRowProps {
	upload: Upload;
	onRetryPress(): void;
	onRemovePress(): void;
}

/** A picture on its way to the server, or why it did not get there. */
export const UploadRow = ({
	upload: { photo, failure },
	onRetryPress,
	onRemovePress,
}: UploadRowProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const color = useColors();
	const name = photo.fileName ?? "Picture";
	return (
		<Row style={styles.row}>
			<Image source={photo.uri} accessibilityLabel="" style={styles.thumbnail} />
			<Stack grow gap={0}>
				<Text variant="label" numberOfLines={1}>
					{name}
				</Text>
				<Text variant="caption" tone={failure ? "danger" : "hint"} accessibilityRole={failure && "alert"}>
					{failure ? `Not uploaded. ${failure.message}` : "Uploading"}
				</Text>
			</Stack>
			{!failure && <ActivityIndicator aria-hidden color={color("text-primary-color")} />}
			{failure && isTemporary(failure) && (
				<Button
					label="Retry"
					accessibilityLabel={`Retry ${name}`}
					appearance="ghost"
					size="small"
					edits
					onPress={onRetryPress}
				/>
			)}
			<IconButton icon="trash-outline" tone="danger" label={`Remove ${name}`} onPress={onRemovePress} />
		</Row>
	);
};

const themedStyles = createStyles({
	row: { paddingVertical: 4 },
	thumbnail: { width: 56, height: 56, borderRadius: RADIUS, backgroundColor: "tint-basic" },
});
