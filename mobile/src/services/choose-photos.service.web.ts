import { getDocumentAsync } from "expo-document-picker";
import { Image } from "react-native";

import type { ChosenPhoto } from "./choose-photos.service";

/** A file that is no picture has no size, and is refused when its turn to be uploaded comes. */
const sizeOf = (uri: string): Promise<Pick<ChosenPhoto, "width" | "height">> =>
	new Promise((resolve) =>
		Image.getSize(
			uri,
			(width, height) => resolve({ width, height }),
			() => resolve({ width: 0, height: 0 }),
		),
	);

/** In a browser the image picker refuses every chosen file if one of them is no picture. */
export const choosePhotos = async (most: number): Promise<ChosenPhoto[]> => {
	const { assets } = await getDocumentAsync({ type: "image/*", multiple: most > 1, base64: false });
	return Promise.all(
		(assets ?? []).map(async ({ uri, name }) => ({ uri, fileName: name, ...(await sizeOf(uri)) })),
	);
};
