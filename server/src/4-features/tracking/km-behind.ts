import type { Instant } from "@bus-console/domain/calendar";
import { kmAtHandover } from "@bus-console/domain/trips/handover";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { type TripRow, trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import { selectTracked, trackOf, wasStartUndone } from "./queries";

/** How much of its route a running trip has covered. */
export const kmBehind = async (db: Db, trip: TripRow, now: Instant): Promise<number> => {
	const [tracked] = await selectTracked(db).where(eq(trips.id, trip.id));
	const { distanceKm, lengthKm } = await readCourse(db, trip.planId);
	const { progress, filter } = trackOf(tracked && !wasStartUndone(tracked) ? tracked.stored : null);
	const trackedShare = filter.latest && lengthKm > 0 ? progress.doneKm / lengthKm : null;
	return kmAtHandover(trip, { distanceKm, trackedShare }, now);
};
