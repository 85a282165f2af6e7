import type { Day, Instant } from "@bus-console/domain/calendar";
import type { BusClass } from "@bus-console/domain/contract/buses";
import type { Paise } from "@bus-console/domain/money";
import { and, eq, inArray, ne, type SQL, sql } from "drizzle-orm";

import { ownedBy } from "../../platform/access/tenancy";
import { type Db, only } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { routes } from "../routes/tables";
import { trips } from "../trips/tables";

type Tenant = { operatorId: string };

export interface FareBook {
	/** The fare of a trip that has none set by hand. */
	baseFare(trip: { routeId: string; bus: BusClass; travelDate: Day }): Paise;
}

export const loadFareBook = async (db: Db, tenant: Tenant, routeIds: string[]): Promise<FareBook> => {
	const rows = await db
		.select()
		.from(routes)
		.where(and(ownedBy(routes, tenant), inArray(routes.id, routeIds)));
	return { baseFare: ({ routeId }) => only(rows.filter((row) => row.id === routeId)).fare };
};

/** Works out the fare afresh for the scheduled trips among `which` that have none set by hand. The operator must be locked. */
export const repriceTrips = async (db: Db, tenant: Tenant, which: SQL, now: Instant): Promise<void> => {
	await db
		.update(trips)
		.set({ baseFare: sql`${routes.fare}`, ...touched(trips, now) })
		.from(routes)
		.where(
			and(
				ownedBy(trips, tenant),
				which,
				eq(routes.id, trips.routeId),
				eq(trips.state, "scheduled"),
				eq(trips.fareSetByHand, false),
				ne(trips.baseFare, routes.fare),
			),
		);
};
