import { PHOTO_EDGE_PX, photoEndpoints } from "@bus-console/domain/contract/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";

import { requestFor, send } from "./api-client.service";
import { uploadPart } from "./upload-part.service";

export const choosePhotos = async (most: number): Promise<ImagePickerAsset[]> => {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: "images",
		allowsMultipleSelection: most > 1,
		selectionLimit: most,
	});
	return assets ?? [];
};

const compress = async ({ uri, width, height }: ImagePickerAsset): Promise<string> => {
	const context = ImageManipulator.manipulate(uri);
	if (Math.max(width, height) > PHOTO_EDGE_PX)
		context.resize(width > height ? { width: PHOTO_EDGE_PX } : { height: PHOTO_EDGE_PX });
	return (await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.75 })).uri;
};

/** Compresses on the device, uploads, and gives the photo's id. */
export const uploadPhoto = async (photo: ImagePickerAsset): Promise<string> => {
	const uri = await compress(photo).catch(() => {
		throw new Error(`${photo.fileName ?? "This file"} is not a picture that can be opened.`);
	});
	const body = new FormData();
	body.append("file", await uploadPart(uri));
	return ((await send(requestFor(photoEndpoints.upload, { body }))) as { photoId: string }).photoId;
};
