import { toIso } from "@bus-console/domain/calendar";
import type { ApplyTo, Following } from "@bus-console/domain/contract/trips";
import { and, eq, gt, or, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { readTrip } from "../../1-records/queries/trips";
import { isOpenTrip, type TripRow, trips } from "../../1-records/tables/trips";

const thisAndFollowing = ({ id, seriesId, departAt }: TripRow): SQL | undefined =>
	or(
		eq(trips.id, id),
		seriesId
			? and(
					eq(trips.seriesId, seriesId),
					isOpenTrip,
					eq(trips.state, "scheduled"),
					gt(trips.departAt, departAt),
				)
			: undefined,
	);

/** Finds the trip, and every trip that a change to it reaches. */
export const isReachedFrom = async (db: Db, id: string, applyTo: ApplyTo): Promise<SQL | undefined> =>
	applyTo === "this" ? eq(trips.id, id) : thisAndFollowing(await readTrip(db, id));

export const countFollowing = async (db: Db, id: string): Promise<Following> => {
	const rows = await db
		.select({ seatsSold: trips.seatsSold, departAt: trips.departAt })
		.from(trips)
		.where(thisAndFollowing(await readTrip(db, id)));
	return {
		trips: rows.length,
		seatsSold: rows.reduce((sum, row) => sum + row.seatsSold, 0),
		lastDepartAt: toIso(Math.max(...rows.map((row) => row.departAt))),
	};
};
