import type { Instant } from "@bus-console/domain/calendar";
import { TRIP_LOG_KINDS } from "@bus-console/domain/contract/trip-log";
import { eq } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { insertMany } from "../platform/database/many-rows";
import { type LoggedFields, tripLog, type TripLogRow } from "../1-records/tables/trip-log";
import type { TripRow } from "../1-records/tables/trips";
import type { Rewrite } from "./write-trips";

/** The first field of each says whether it has changed. */
const LOGGED: Record<TripLogRow["kind"], [keyof LoggedFields, ...(keyof LoggedFields)[]]> = {
	bus: ["busId", "busName", "regNo", "busType", "ac"],
	driver: ["driverMemberId"],
	time: ["departAt"],
};

const fieldsOf = (trip: TripRow, kind: TripLogRow["kind"]): LoggedFields =>
	Object.fromEntries(LOGGED[kind].map((field) => [field, trip[field]]));

/** What the trip's earlier buses ran is theirs, and the rest of `doneKm` is this one's. */
const kmOfLastBus = async (db: Db, tripId: string, doneKm: number): Promise<number> => {
	const earlier = await db
		.select({ km: tripLog.relievedBusKm })
		.from(tripLog)
		.where(eq(tripLog.tripId, tripId));
	return Math.max(
		0,
		earlier.reduce((left, { km }) => left - (km ?? 0), doneKm),
	);
};

export const writeLog = async (
	db: Db,
	rewrites: (Rewrite & { doneKm?: number })[],
	{ now, by }: { now: Instant; by?: string },
): Promise<void> => {
	const entries: (typeof tripLog.$inferInsert)[] = [];
	for (const { trip, after, doneKm = 0 } of rewrites) {
		const isHandover = trip.state === "in_progress" && after.state === "in_progress";
		for (const kind of TRIP_LOG_KINDS) {
			const [key] = LOGGED[kind];
			if (trip[key] === after[key]) continue;
			entries.push({
				operatorId: trip.operatorId,
				tripId: trip.id,
				at: now,
				memberId: by,
				kind,
				before: fieldsOf(trip, kind),
				after: fieldsOf(after, kind),
				isHandover,
				...(isHandover &&
					kind === "bus" && {
						relievedBusId: trip.busId,
						relievedBusKm: await kmOfLastBus(db, trip.id, doneKm),
					}),
			});
		}
	}
	await insertMany(db, tripLog, entries);
};
