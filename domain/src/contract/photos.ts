import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { id } from "./fields";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_EDGE_PX = 1600;

export const photoEndpoints = {
	upload: endpoint({
		method: "POST",
		path: "/photos",
		summary: "Upload a JPEG, PNG or WebP picture in the field `file`",
		access: ADMIN,
		consumes: "multipart/form-data",
		reply: z.object({ photoId: id }),
		status: 201,
	}),
	// Bus photos and banners are made to be shown to passengers, so the unguessable id is all a reader needs.
	read: endpoint({
		method: "GET",
		path: "/photos/:photoId",
		summary: "Fetch a picture as JPEG",
		access: "public",
		reply: z.unknown(),
	}),
};
