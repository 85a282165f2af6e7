import { toIso } from "@bus-console/domain/calendar";
import type { Review } from "@bus-console/domain/contract/reviews";
import { eq, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/errors";
import { reviews } from "../tables/reviews";
import { routePlans } from "../tables/routes";
import { trips } from "../tables/trips";

export const selectReviews = (db: Db) =>
	db
		.select({
			review: reviews,
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			departAt: trips.departAt,
		})
		.from(reviews)
		.innerJoin(trips, eq(trips.id, reviews.tripId))
		.innerJoin(routePlans, eq(routePlans.id, trips.planId));
export type NamedReview = Awaited<ReturnType<typeof selectReviews>>[number];

export const reviewView = ({
	review: { editedAt, changeId, marketplace, ...row },
	departAt,
	...names
}: NamedReview): Review => ({
	...row,
	...recordView(row),
	...names,
	departAt: toIso(departAt),
});

export const readReview = async (db: Db, which: SQL | undefined): Promise<Review> =>
	reviewView(found(await selectReviews(db).where(which)));
