import type { Instant } from "@bus-console/domain/calendar";
import type { Stop } from "@bus-console/domain/contract/routes";
import type { OfferMemory } from "@bus-console/domain/offers/switches";
import { eq, sql } from "drizzle-orm";

import { type Db, oncePer, only } from "../../platform/database/database";
import { bookAtVersion, type OfferBook } from "../offers/book";
import { memoryColumns } from "../offers/offered-trips";
import { offerVersions, tripOffers } from "../offers/tables";
import { operators } from "../operators/tables";
import { routePlans, routes } from "../routes/tables";
import type { TripRow } from "../trips/tables";

/** What a quote or a sale needs besides the trip's own row. */
export interface SaleContext {
	trip: TripRow & OfferMemory;
	origin: string;
	destination: string;
	stops: Stop[];
	book: OfferBook;
	deletionRequestedAt: Instant | null;
}

const statementOf = oncePer((db: Db) =>
	db
		.select({
			origin: routes.origin,
			destination: routes.destination,
			stops: routePlans.stops,
			deletionRequestedAt: operators.deletionRequestedAt,
			version: offerVersions.version,
			...memoryColumns,
		})
		.from(routePlans)
		.innerJoin(routes, eq(routes.id, routePlans.routeId))
		.innerJoin(operators, eq(operators.id, routePlans.operatorId))
		.leftJoin(offerVersions, eq(offerVersions.operatorId, routePlans.operatorId))
		.leftJoin(tripOffers, eq(tripOffers.tripId, sql.placeholder("tripId")))
		.where(eq(routePlans.id, sql.placeholder("planId")))
		.prepare("sale_context"),
);

/** One round trip. A sale calls it after taking the trip's lock, so it sees all that the sale before it wrote. */
export const readSaleContext = async (db: Db, trip: TripRow, now: Instant): Promise<SaleContext> => {
	const { version, switches, pausedOfferIds, ...rest } = only(
		await statementOf(db).execute({ tripId: trip.id, planId: trip.planId }),
	);
	return {
		...rest,
		trip: { ...trip, switches, pausedOfferIds },
		book: await bookAtVersion(db, trip, version, now),
	};
};
