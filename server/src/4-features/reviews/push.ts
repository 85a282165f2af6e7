import type { Instant } from "@bus-console/domain/calendar";
import type { Review, reviewInput } from "@bus-console/domain/contract/reviews";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";

import { type Db, lockNamed, only } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { ownedBy, referencedRows } from "../../platform/database/tenancy";
import { conflict } from "../../platform/errors";
import { isOpenTo, type Marketplace } from "../../1-records/queries/marketplaces";
import { raiseNotices } from "../../1-records/queries/notices";
import { readReview, reviewView, selectReviews } from "../../1-records/queries/reviews";
import { reviews, routeRatings } from "../../1-records/tables/reviews";
import { trips } from "../../1-records/tables/trips";

/** Stores a review once for each of a marketplace's `externalRef`s, however often it is sent. */
export const storeReview = async (
	db: Db,
	sender: Marketplace,
	input: z.output<typeof reviewInput>,
	now: Instant,
): Promise<{ review: Review; isNew: boolean }> => {
	const { operatorId, marketplace } = sender;
	const { routeId, state } = only(
		await referencedRows(db, sender, {
			table: trips,
			ids: [input.tripId],
			field: "tripId",
			message: "This is not one of this operator's trips",
		}),
	);
	await lockNamed(db, `review:${operatorId}:${input.externalRef}`);
	const hasRef = and(
		ownedBy(reviews, sender),
		isOpenTo(reviews, sender),
		eq(reviews.externalRef, input.externalRef),
	);
	const [first] = (await selectReviews(db).where(hasRef)).map(reviewView);
	if (first) {
		const isSame = (["tripId", "rating", "comment"] as const).every((field) => first[field] === input[field]);
		if (!isSame) throw conflict("external_ref_reused", "This externalRef belongs to a different review.");
		return { review: first, isNew: false };
	}
	if (state === "cancelled")
		throw conflict("trip_cancelled", "This trip was cancelled, so it cannot be reviewed.");

	await db.insert(reviews).values({ ...input, operatorId, marketplace, routeId, ...created(now) });
	const review = await readReview(db, hasRef);
	await db
		.insert(routeRatings)
		.values({ operatorId, routeId, reviews: 1, stars: review.rating })
		.onConflictDoUpdate({
			target: [routeRatings.operatorId, routeRatings.routeId],
			set: {
				reviews: sql`${routeRatings.reviews} + 1`,
				stars: sql`${routeRatings.stars} + ${review.rating}`,
			},
		});
	return { review, isNew: true };
};

export const raiseReviewNotice = (db: Db, review: Review): Promise<void> => {
	const { id, operatorId, rating, createdAt } = review;
	const message = `New ${rating}-star review for ${routeLabel(review)}`;
	const notice = { operatorId, kind: "new_review", key: `new_review:${id}`, message, reviewId: id } as const;
	return raiseNotices(db, [notice], Date.parse(createdAt));
};
