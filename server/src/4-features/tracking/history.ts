import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import { type PastTrip, pastTripOf, TRIPS_REMEMBERED } from "@bus-console/domain/tracking/past-trips";
import { and, desc, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import type { Db } from "../../platform/database/database";
import { tracks } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import { trackOf } from "./queries";

/** The route's latest finished trips, laid on the stops of one of its plans. */
export const readHistory = async (
	db: Db,
	{ routeId, planId }: { routeId: string; planId: string },
): Promise<PastTrip[]> => {
	const course = await readCourse(db, planId);
	const finished = await db
		.select({
			planId: tracks.planId,
			departAt: tracks.departAt,
			state: tracks.state,
			visits: tracks.visits,
			episodes: tracks.episodes,
		})
		.from(tracks)
		.innerJoin(trips, eq(trips.id, tracks.tripId))
		.where(and(eq(tracks.routeId, routeId), eq(trips.state, "completed")))
		.orderBy(desc(tracks.departAt))
		.limit(TRIPS_REMEMBERED);
	const history: PastTrip[] = [];
	for (const stored of finished) {
		const planned = { course: await readCourse(db, stored.planId), departAt: stored.departAt };
		const past = pastTripOf(course, planned, trackOf(stored));
		if (past) history.push(past);
	}
	return history;
};

const KEPT_FOR = 30 * MINUTE;

/** Counted in stop times. About 60 MB. */
const histories = new LRUCache<string, { history: PastTrip[]; readAt: Instant }>({
	maxSize: 300_000,
	sizeCalculation: ({ history }) => 1 + history.length * (history[0]?.stops.length ?? 0),
});

/** What a trip learns from. It holds every trip that had finished when this one sent its first position. */
export const historyFor = async (
	db: Db,
	{ trip, firstHeardAt }: { trip: { routeId: string; planId: string }; firstHeardAt: Instant | null },
	asOf: Instant,
): Promise<PastTrip[]> => {
	const kept = histories.get(trip.planId);
	const isRecent = kept && Math.abs(asOf - kept.readAt) < KEPT_FOR && kept.readAt > (firstHeardAt ?? 0);
	if (isRecent) return kept.history;
	const history = await readHistory(db, trip);
	histories.set(trip.planId, { history, readAt: asOf });
	return history;
};
