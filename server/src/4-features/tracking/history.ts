import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import { type Run, runOf, RUNS_REMEMBERED } from "@bus-console/domain/tracking/runs";
import { and, desc, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import type { Db } from "../../platform/database/database";
import { tracks } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import { type TrackedTrip, trackOf } from "./queries";

/** The route's latest finished trips, laid on the stops of one of its plans. */
export const readRuns = async (
	db: Db,
	{ routeId, planId }: { routeId: string; planId: string },
): Promise<Run[]> => {
	const course = await readCourse(db, planId);
	const finished = await db
		.select({ planId: tracks.planId, departAt: tracks.departAt, state: tracks.state, visits: tracks.visits })
		.from(tracks)
		.innerJoin(trips, eq(trips.id, tracks.tripId))
		.where(and(eq(tracks.routeId, routeId), eq(trips.state, "completed")))
		.orderBy(desc(tracks.departAt))
		.limit(RUNS_REMEMBERED);
	const runs: Run[] = [];
	for (const past of finished) {
		const journey = { course: await readCourse(db, past.planId), departAt: past.departAt };
		const run = runOf(course, journey, trackOf(past).progress);
		if (run) runs.push(run);
	}
	return runs;
};

const KEPT_FOR = 30 * MINUTE;

/** Counted in stop times. About 60 MB. */
const histories = new LRUCache<string, { runs: Run[]; readAt: Instant }>({
	maxSize: 300_000,
	sizeCalculation: ({ runs }) => 1 + runs.length * (runs[0]?.stops.length ?? 0),
});

/** What a trip learns from. It holds every trip that had finished when this one sent its first position. */
export const historyFor = async (db: Db, { trip, stored }: TrackedTrip, now: Instant): Promise<Run[]> => {
	const kept = histories.get(trip.planId);
	const isRecent = kept && Math.abs(now - kept.readAt) < KEPT_FOR && kept.readAt > (stored?.createdAt ?? 0);
	if (isRecent) return kept.runs;
	const runs = await readRuns(db, trip);
	histories.set(trip.planId, { runs, readAt: now });
	return runs;
};
