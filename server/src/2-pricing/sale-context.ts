import type { Instant } from "@bus-console/domain/calendar";
import type { Stop } from "@bus-console/domain/contract/routes";
import { eq, sql } from "drizzle-orm";

import { type Db, oncePer, only } from "../platform/database/database";
import { offerVersions } from "../1-records/tables/offers";
import { operators } from "../1-records/tables/operators";
import { routePlans } from "../1-records/tables/routes";
import type { TripRow } from "../1-records/tables/trips";
import { type CurrentOffers, offersAtVersion } from "./current-offers";

/** What a quote or a sale needs besides the trip's own row. */
export interface SaleContext {
	trip: TripRow;
	origin: string;
	destination: string;
	nickname: string;
	stops: Stop[];
	current: CurrentOffers;
	deletionRequestedAt: Instant | null;
}

const statementOf = oncePer((db: Db) =>
	db
		.select({
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			stops: routePlans.stops,
			deletionRequestedAt: operators.deletionRequestedAt,
			version: offerVersions.version,
		})
		.from(routePlans)
		.innerJoin(operators, eq(operators.id, routePlans.operatorId))
		.leftJoin(offerVersions, eq(offerVersions.operatorId, routePlans.operatorId))
		.where(eq(routePlans.id, sql.placeholder("planId")))
		.prepare("sale_context"),
);

export const readSaleContext = async (db: Db, trip: TripRow, now: Instant): Promise<SaleContext> => {
	const { version, ...rest } = only(await statementOf(db).execute({ planId: trip.planId }));
	return { ...rest, trip, current: await offersAtVersion(db, trip, version, now) };
};
