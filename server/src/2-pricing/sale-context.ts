import type { Instant } from "@bus-console/domain/calendar";
import type { Stop } from "@bus-console/domain/contract/routes";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { and, eq, sql } from "drizzle-orm";

import { asJson } from "../platform/database/as-json";
import type { Db } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import type { Tenant } from "../platform/database/tenancy";
import { found } from "../platform/errors";
import { hasTrack, wholeTrip } from "../1-records/queries/trips";
import { operators } from "../1-records/tables/operators";
import { routePlans } from "../1-records/tables/routes";
import { type TripRow, trips } from "../1-records/tables/trips";
import { type CurrentOffers, offersAtVersion, offersVersionOf } from "./current-offers";
import { tariffOfTrip } from "./ticket-fare";

/** What a quote or a sale needs. */
export interface SaleContext {
	trip: TripRow;
	origin: string;
	destination: string;
	nickname: string;
	stops: Stop[];
	hasTrack: boolean;
	tariff: Tariff;
	current: CurrentOffers;
	deletionRequestedAt: Instant | null;
	/** The ids of the bookings that already have the sale's `externalRef`, from any marketplace. */
	referenceHolders: string[];
}

const { origin, destination, nickname, stops } = routePlans;

const contextStatement = prepared((db) =>
	db
		.select({
			context: asJson({
				...{ trip: wholeTrip, origin, destination, nickname, stops, hasTrack, tariff: tariffOfTrip },
				deletionRequestedAt: operators.deletionRequestedAt,
				version: offersVersionOf(trips.operatorId),
				referenceHolders: sql<string[]>`array(select id from bookings
					where operator_id = trips.operator_id and external_ref = ${sql.placeholder("externalRef")})`,
			}),
		})
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.innerJoin(operators, eq(operators.id, trips.operatorId))
		.where(and(eq(trips.id, sql.placeholder("tripId")), eq(trips.operatorId, sql.placeholder("operatorId")))),
);

/** Another operator's trip is a 404. */
export const readSaleContext = async (
	db: Db,
	{ operatorId }: Tenant,
	{ tripId, externalRef = null }: { tripId: string; externalRef?: string | null },
	now: Instant,
): Promise<SaleContext> => {
	const { context } = found(await contextStatement(db).execute({ tripId, operatorId, externalRef }));
	return { ...context, current: await offersAtVersion(db, context.trip, context.version, now) };
};
