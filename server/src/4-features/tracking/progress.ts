import type { Instant } from "@bus-console/domain/calendar";
import type { Role } from "@bus-console/domain/contract/endpoint";
import type { TripProgress } from "@bus-console/domain/contract/tracking";
import { NOTHING_LEARNED } from "@bus-console/domain/tracking/learning";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { found } from "../../platform/errors";
import { trips } from "../../1-records/tables/trips";
import { latestLearned } from "./learned";
import { progressView } from "./views";
import { type WatchedTrip, watchTrips } from "./watch";

export const watchTrip = async (db: Db, tripId: string, now: Instant): Promise<WatchedTrip> =>
	found(await watchTrips(db, eq(trips.id, tripId), now));

export const readProgress = async (
	db: Db,
	tripId: string,
	now: Instant,
	role?: Role,
): Promise<TripProgress> => {
	const watched = await watchTrip(db, tripId, now);
	const { trip, stored, tracked } = watched;
	// A bus on the road is shown the roads that it is being judged by.
	const isJudged = role === "driver" || (stored !== null && trip.state === "in_progress");
	const learned = isJudged ? tracked.learned : (await latestLearned(db, trip))?.learned;
	return progressView(watched, learned ?? NOTHING_LEARNED, role);
};
