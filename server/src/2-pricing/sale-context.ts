import type { Instant } from "@bus-console/domain/calendar";
import type { Stop } from "@bus-console/domain/contract/routes";
import { and, eq, sql } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import type { Tenant } from "../platform/database/tenancy";
import { found } from "../platform/errors";
import { hasTrack } from "../1-records/queries/trips";
import { offerVersions } from "../1-records/tables/offers";
import { operators } from "../1-records/tables/operators";
import { routePlans } from "../1-records/tables/routes";
import { type TripRow, trips } from "../1-records/tables/trips";
import { type CurrentOffers, offersAtVersion } from "./current-offers";

/** What a quote or a sale needs. */
export interface SaleContext {
	trip: TripRow;
	origin: string;
	destination: string;
	nickname: string;
	stops: Stop[];
	hasTrack: boolean;
	current: CurrentOffers;
	deletionRequestedAt: Instant | null;
}

const contextStatement = prepared((db) =>
	db
		.select({
			trip: trips,
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			stops: routePlans.stops,
			hasTrack,
			deletionRequestedAt: operators.deletionRequestedAt,
			version: offerVersions.version,
		})
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.innerJoin(operators, eq(operators.id, trips.operatorId))
		.leftJoin(offerVersions, eq(offerVersions.operatorId, trips.operatorId))
		.where(and(eq(trips.id, sql.placeholder("tripId")), eq(trips.operatorId, sql.placeholder("operatorId")))),
);

/** Another operator's trip is a 404. */
export const readSaleContext = async (
	db: Db,
	{ operatorId }: Tenant,
	tripId: string,
	now: Instant,
): Promise<SaleContext> => {
	const { version, ...rest } = found(await contextStatement(db).execute({ tripId, operatorId }));
	return { ...rest, current: await offersAtVersion(db, rest.trip, version, now) };
};
