import { DAY } from "@bus-console/domain/calendar";
import { and, lt, sql } from "drizzle-orm";

import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { photos } from "../../1-records/tables/photos";

/** Long enough for any form that is still open to be saved. */
const GRACE = 7 * DAY;

/** A picture that was taken off its bus or banner, or never saved with one, stops being served. */
export const forgetUnusedPhotos: Job = {
	name: "forget-unused-photos",
	cron: "50 3 * * *",
	run: async (services) => {
		const isUnused = sql`not exists (
			select from (select unnest(photo_ids) as id from buses union all select image_id from campaigns) used
			where used.id = photos.id)`;
		await services.database.db
			.delete(photos)
			.where(and(lt(photos.createdAt, (await trustedTime(services)) - GRACE), isUnused));
	},
};
