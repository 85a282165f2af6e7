import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { and, eq } from "drizzle-orm";

import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { isOpenTo } from "../../1-records/queries/marketplaces";
import { reviewView, selectReviews } from "../../1-records/queries/reviews";
import { reviews } from "../../1-records/tables/reviews";
import { bookingRoutes } from "./bookings";
import { readFeed } from "./feed";
import { keyRoutes } from "./keys";
import { listOffers } from "./offers";
import { search } from "./search";
import { listTrips } from "./trips";

const listReviews = route(channelEndpoints.reviews, ({ db, actor, query }) =>
	readFeed(
		{ db, actor, query },
		{
			table: reviews,
			isPerMarketplace: true,
			always: and(
				isOpenTo(reviews, actor),
				query.tripId ? eq(reviews.tripId, query.tripId) : undefined,
				query.externalRef ? eq(reviews.externalRef, query.externalRef) : undefined,
			),
			load: async (which) => (await selectReviews(db).where(which)).map(reviewView),
		},
	),
);

export const channelModule: Module = {
	routes: [...keyRoutes, search, listTrips, listOffers, listReviews, ...bookingRoutes],
};
