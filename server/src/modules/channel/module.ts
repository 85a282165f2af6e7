import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { and, eq } from "drizzle-orm";

import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { reviewView, selectReviews } from "../reviews/queries";
import { reviews } from "../reviews/tables";
import { bookingRoutes } from "./bookings";
import { readFeed } from "./feed";
import { keyRoutes } from "./keys";
import { listOffers } from "./offers";
import { listTrips } from "./trips";

const listReviews = route(channelEndpoints.reviews, ({ db, actor, query }) =>
	readFeed(
		{ db, actor, query },
		{
			table: reviews,
			always: and(
				query.tripId ? eq(reviews.tripId, query.tripId) : undefined,
				query.externalRef ? eq(reviews.externalRef, query.externalRef) : undefined,
			),
			load: async (which) => (await selectReviews(db).where(which)).map(reviewView),
		},
	),
);

export const channelModule: Module = {
	routes: [...keyRoutes, listTrips, listOffers, listReviews, ...bookingRoutes],
};
