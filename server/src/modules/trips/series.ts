import { toIso } from "@bus-console/domain/calendar";
import type { ApplyTo, Following } from "@bus-console/domain/contract/trips";
import { and, eq, gt, or, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { found } from "../../platform/http/errors";
import { lockTrips, readTrip } from "./queries";
import { isOpenTrip, type TripRow, trips } from "./tables";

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

/** The trip, and every trip that a change to it reaches, earliest first. The operator must be locked. */
export const lockReach = async (
	db: Db,
	id: string,
	applyTo: ApplyTo,
): Promise<{ trip: TripRow; reached: TripRow[] }> => {
	const rows = await lockTrips(
		db,
		applyTo === "this" ? eq(trips.id, id) : thisAndFollowing(await readTrip(db, id)),
	);
	return {
		trip: found(rows.filter((row) => row.id === id)),
		reached: rows.toSorted((a, b) => a.departAt - b.departAt),
	};
};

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
