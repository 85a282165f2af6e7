import { PHOTO_EDGE_PX, photoEndpoints } from "@bus-console/domain/contract/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { requestFor, send } from "./api-client.service";
import type { ApiFailure } from "./api-failure";
import type { ChosenPhoto } from "./choose-photos.service";
import { uploadPart } from "./upload-part.service";

const UNREADABLE: ApiFailure = {
	status: 422,
	code: "unreadable_photo",
	message: "This is not a picture that can be opened.",
};

const compress = async ({ uri, width, height }: ChosenPhoto): Promise<string> => {
	const context = ImageManipulator.manipulate(uri);
	if (Math.max(width, height) > PHOTO_EDGE_PX)
		context.resize(width > height ? { width: PHOTO_EDGE_PX } : { height: PHOTO_EDGE_PX });
	return (await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.75 })).uri;
};

/** Compresses on the device, uploads, and gives the photo's id. */
export const uploadPhoto = async (photo: ChosenPhoto): Promise<string> => {
	const uri = await compress(photo).catch(() => Promise.reject(UNREADABLE));
	const body = new FormData();
	body.append("file", await uploadPart(uri));
	return ((await send(requestFor(photoEndpoints.upload, { body }))) as { photoId: string }).photoId;
};
