import type { Fix } from "@bus-console/domain/tracking/fix";
import { and, eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { readTrip } from "../../1-records/queries/trips";
import { tripLog } from "../../1-records/tables/trip-log";
import type { TrackRow } from "./queries";

/** Leaves out what a driver's phone recorded after handing the trip over, and before taking it back. */
export const fixesOfDriver = async (
	db: Db,
	trip: TrackRow["trip"],
	memberId: string,
	fixes: Fix[],
): Promise<Fix[]> => {
	if (!trip.earlierDriverIds.includes(memberId)) return fixes;
	const entries = await db
		.select()
		.from(tripLog)
		.where(and(eq(tripLog.tripId, trip.id), eq(tripLog.kind, "driver")))
		.orderBy(tripLog.at, tripLog.id);
	const changes = entries
		.filter(({ before, after }) => [before.driverMemberId, after.driverMemberId].includes(memberId))
		.map(({ at, after }) => ({ at, isDriving: after.driverMemberId === memberId }));
	// Release 0.2.0 kept no time for a handover. It was no later than the trip's last edit.
	if (changes.length === 0 && trip.driverMemberId !== memberId)
		changes.push({ at: (await readTrip(db, trip.id)).editedAt, isDriving: false });
	return fixes.filter(
		(fix) =>
			changes.findLast(({ at, isDriving }) => (isDriving ? at <= fix.at : at < fix.at))?.isDriving ?? true,
	);
};
