import { Image } from "expo-image";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";

import { photoUrl } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { choosePhotos } from "@/services/choose-photos.service";

import { Button, IconButton } from "../button.component";
import { Row } from "../stack.component";
import { createStyles, RADIUS, useStyles } from "../theme";
import { asField, FieldFrame, type InputProps } from "./field.component";
import { UploadRow } from "./upload-row.component";
import { useUploads } from "./use-uploads";

/** The value is a list of photo ids. Each picture is uploaded as it is chosen. */
export const PhotosBox = ({
	value,
	onChange,
	most,
	...frame
}: InputProps<string[]> & { most: number }): ReactElement => {
	const styles = useStyles(themedStyles);
	const [problem, setProblem] = useState<string>();
	const photoIds = value ?? [];
	// Uploads finish one by one, after this render.
	const latest = useRef(photoIds);
	latest.current = photoIds;
	const change = (ids: string[]): void => onChange((latest.current = ids));

	const { uploads, start, drop } = useUploads((photoId) => change([...latest.current, photoId]));
	const room = most - photoIds.length - uploads.length;

	const onAddPress = async (): Promise<void> => {
		try {
			const photos = await choosePhotos(room);
			setProblem(photos.length > room ? `There is room for ${most}, so the rest were left out.` : undefined);
			photos.slice(0, room).forEach(start);
		} catch (error) {
			setProblem(asFailure(error).message);
		}
	};

	return (
		<FieldFrame {...frame} error={problem ?? frame.error}>
			<Row wrap>
				{photoIds.map((photoId, index) => (
					<View key={photoId}>
						<Image
							source={photoUrl(photoId)}
							accessibilityLabel={`Photo ${index + 1}`}
							style={styles.photo}
						/>
						<View style={styles.remove}>
							<IconButton
								icon="trash-outline"
								tone="danger"
								label={`Remove photo ${index + 1}`}
								onPress={() => change(photoIds.filter((id) => id !== photoId))}
							/>
						</View>
					</View>
				))}
			</Row>
			{uploads.map((upload) => (
				<UploadRow
					key={upload.photo.uri}
					upload={upload}
					onRetryPress={() => start(upload.photo)}
					onRemovePress={() => drop(upload.photo)}
				/>
			))}
			{room > 0 && (
				<Button
					appearance="outline"
					icon="image-outline"
					label={most > 1 ? "Add photos" : "Choose a picture"}
					edits
					onPress={onAddPress}
				/>
			)}
		</FieldFrame>
	);
};

export const PhotosField = asField(PhotosBox);

const themedStyles = createStyles({
	photo: { width: 156, height: 110, borderRadius: RADIUS },
	remove: {
		position: "absolute",
		top: 4,
		right: 4,
		borderRadius: 22,
		backgroundColor: "background-basic-color-1",
	},
});
