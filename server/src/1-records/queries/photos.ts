import { and, inArray } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { photos } from "../tables/photos";

/** Counts instead of reading, since each row holds a picture. `ids` must be distinct. */
export const requireOwnPhotos = async (
	db: Db,
	tenant: Tenant,
	ids: string[],
	field: string,
): Promise<void> => {
	if (
		ids.length > 0 &&
		(await db.$count(photos, and(ownedBy(photos, tenant), inArray(photos.id, ids)))) < ids.length
	) {
		throw invalid({ [field]: "A picture is missing. Add it again." });
	}
};
