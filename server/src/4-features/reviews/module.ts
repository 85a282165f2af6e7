import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { and, eq, gte, inArray, not, or, sql } from "drizzle-orm";

import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { edited, refuseStaleEdit, touched } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { type NamedReview, readReview, reviewView, selectReviews } from "../../1-records/queries/reviews";
import { isUnread, isUnreplied, reviews, routeRatings } from "../../1-records/tables/reviews";
import { raiseReviewNotice, storeReview } from "./push";

const newestFirst = keyset<NamedReview>({
	by: [reviews.createdAt, reviews.id],
	keyOf: ({ review }) => [review.createdAt, review.id],
	updatedAt: reviews.updatedAt,
	descending: true,
});

const list = route(reviewEndpoints.list, async ({ db, actor, query }) => {
	const { rating, routeId, unreplied, unread, readSince } = query;
	const isJustRead = readSince ? gte(reviews.updatedAt, Date.parse(readSince)) : undefined;
	const rows = await selectReviews(db)
		.where(
			and(
				ownedBy(reviews, actor),
				rating ? eq(reviews.rating, rating) : undefined,
				routeId ? eq(reviews.routeId, routeId) : undefined,
				unreplied === true ? isUnreplied : undefined,
				unreplied === false ? not(isUnreplied) : undefined,
				unread === true ? or(isUnread, isJustRead) : undefined,
				unread === false ? not(isUnread) : undefined,
				newestFirst.where(query),
			),
		)
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, reviewView);
});

const summary = route(reviewEndpoints.summary, async ({ db, actor, query: { routeId } }) =>
	only(
		await db
			.select({
				count: sql<number>`coalesce(sum(${routeRatings.reviews}), 0)::int`,
				average: sql<
					number | null
				>`round(sum(${routeRatings.stars})::numeric / sum(${routeRatings.reviews}), 1)::float8`,
			})
			.from(routeRatings)
			.where(and(ownedBy(routeRatings, actor), routeId ? eq(routeRatings.routeId, routeId) : undefined)),
	),
);

const read = route(reviewEndpoints.read, ({ db, params }) => readReview(db, eq(reviews.id, params.id)));

const update = route(reviewEndpoints.update, async ({ db, params, body: { updatedAt, ...changes }, now }) => {
	const isReview = eq(reviews.id, params.id);
	refuseStaleEdit(found(await db.select().from(reviews).where(isReview).for("no key update")), updatedAt);
	// Only reading a review must not make a colleague's reply look stale.
	const isEdit = changes.reply !== undefined || changes.flagged !== undefined;
	await db
		.update(reviews)
		.set({ ...(isEdit ? { read: true, ...edited(reviews, now) } : touched(reviews, now)), ...changes })
		.where(isReview);
	return readReview(db, isReview);
});

const markRead = route(reviewEndpoints.markRead, async ({ db, actor, body: { ids }, now }) => {
	const unread = db
		.select({ id: reviews.id })
		.from(reviews)
		.where(and(ownedBy(reviews, actor), isUnread, ids && inArray(reviews.id, ids)))
		.orderBy(reviews.id)
		.for("no key update");
	await db
		.update(reviews)
		.set({ read: true, ...touched(reviews, now) })
		.where(inArray(reviews.id, unread));
});

const push = route(reviewEndpoints.push, async ({ db, actor, body, now }) => {
	const { review, isNew } = await storeReview(db, actor, body, now);
	if (isNew) await raiseReviewNotice(db, review);
	return review;
});

export const reviewsModule: Module = { routes: [list, summary, read, update, markRead, push] };
