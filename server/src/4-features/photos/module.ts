import { DAY } from "@bus-console/domain/calendar";
import { photoEndpoints } from "@bus-console/domain/contract/photos";
import { and, eq, gt } from "drizzle-orm";

import { only } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { found, invalid, tooManyRequests } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { photos } from "../../1-records/tables/photos";
import { toCleanJpeg } from "./clean-jpeg";
import { forgetUnusedPhotos } from "./forget-unused";

const PHOTOS_PER_DAY = 5000;

const upload = route(
	photoEndpoints.upload,
	async ({ db, actor, now, request, transact }) => {
		if (
			(await db.$count(photos, and(ownedBy(photos, actor), gt(photos.createdAt, now - DAY)))) >=
			PHOTOS_PER_DAY
		) {
			throw tooManyRequests(`A company can upload ${PHOTOS_PER_DAY} pictures a day.`);
		}
		const content = await request
			.file()
			.then((part) => part?.toBuffer())
			.catch((error: { statusCode?: number }) => {
				if (error.statusCode === 413) throw error;
			});
		if (!content) throw invalid({ file: "Send the picture as multipart form data, in the field file" });
		const jpeg = await toCleanJpeg(content);
		return transact(async (tx) =>
			only(
				await tx
					.insert(photos)
					.values({ operatorId: actor.operatorId, jpeg, createdAt: now })
					.returning({ photoId: photos.id }),
			),
		);
	},
	{ ownTransaction: true },
);

const read = route(photoEndpoints.read, async ({ db, params, reply }) => {
	const { jpeg } = found(
		await db.select({ jpeg: photos.jpeg }).from(photos).where(eq(photos.id, params.photoId)),
	);
	reply
		.type("image/jpeg")
		.headers({ "cache-control": "public, max-age=86400", "cross-origin-resource-policy": "cross-origin" });
	return jpeg;
});

export const photosModule: Module = { routes: [upload, read], jobs: [forgetUnusedPhotos] };
