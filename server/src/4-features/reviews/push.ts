import type { Instant } from "@bus-console/domain/calendar";
import type { Review, reviewInput } from "@bus-console/domain/contract/reviews";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";

import { type Db, only } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { ownedBy, referencedRows, type Tenant } from "../../platform/database/tenancy";
import { conflict } from "../../platform/errors";
import { raiseNotices } from "../../1-records/queries/notices";
import { readReview } from "../../1-records/queries/reviews";
import { reviews, routeRatings } from "../../1-records/tables/reviews";
import { trips } from "../../1-records/tables/trips";

/** Stores a review once for each `externalRef`, however often the channel sends it. */
export const storeReview = async (
	db: Db,
	tenant: Tenant,
	input: z.output<typeof reviewInput>,
	now: Instant,
): Promise<{ review: Review; isNew: boolean }> => {
	const { operatorId } = tenant;
	const { routeId } = only(
		await referencedRows(db, tenant, {
			table: trips,
			ids: [input.tripId],
			field: "tripId",
			message: "This is not one of this operator's trips",
		}),
	);
	const added = await db
		.insert(reviews)
		.values({ ...input, operatorId, routeId, ...created(now) })
		.onConflictDoNothing()
		.returning({ id: reviews.id });
	const review = await readReview(
		db,
		and(ownedBy(reviews, tenant), eq(reviews.externalRef, input.externalRef)),
	);

	if (added.length === 0) {
		const isSame = (["tripId", "rating", "comment"] as const).every(
			(field) => review[field] === input[field],
		);
		if (!isSame) throw conflict("external_ref_reused", "This externalRef belongs to a different review.");
		return { review, isNew: false };
	}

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
