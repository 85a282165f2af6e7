import { createHash } from "node:crypto";

import { HOUR } from "@bus-console/domain/calendar";
import {
	learn,
	type Learned,
	type Lesson,
	lessonOf,
	NOTHING_LEARNED,
	TRAILS_REMEMBERED,
} from "@bus-console/domain/tracking/learning";
import { silencesOf } from "@bus-console/domain/tracking/silences";
import { and, desc, eq, lte, ne } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { batched } from "../../platform/batch";
import { type Db, oncePer } from "../../platform/database/database";
import type { Job } from "../../platform/runtime/jobs";
import { eachInTurn, giveWay } from "../../platform/slices";
import { learnedRoads, tracks } from "../../1-records/tables/tracking";
import { isOpenTripOfFleet, trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import type { TrackRow } from "./queries";
import { readAlerts } from "./stored-alerts";
import { readFixes } from "./trails";
import { turnsByKey } from "./turns";

interface RoutePlan {
	routeId: string;
	planId: string;
}

/** By digest, so nothing in it is ever stale. Counted in road corners: about 60 MB. */
const kept = new LRUCache<string, Learned>({
	maxSize: 600_000,
	sizeCalculation: ({ roads }) => roads.flat().reduce((sum, { corners }) => sum + corners.length, 20),
});

const readStored = async (
	db: Db,
	planId: string,
): Promise<{ digest: string; learned: Learned } | undefined> => {
	const [row] = await db.select().from(learnedRoads).where(eq(learnedRoads.planId, planId));
	if (row) kept.set(row.digest, row.learned);
	return row;
};

/** What is stored for a trip's plan, which is what its positions are judged by. */
export const readLearned = async (db: Db, { trip, learnedDigest }: TrackRow): Promise<Learned> => {
	if (learnedDigest === null) return NOTHING_LEARNED;
	return kept.get(learnedDigest) ?? (await readStored(db, trip.planId))?.learned ?? NOTHING_LEARNED;
};

const selectFinished = (db: Db, routeId: string) =>
	db
		.select({
			tripId: tracks.tripId,
			departAt: tracks.departAt,
			discardedUpTo: tracks.discardedUpTo,
			updatedAt: tracks.updatedAt,
		})
		.from(tracks)
		.innerJoin(trips, eq(trips.id, tracks.tripId))
		.where(and(eq(tracks.routeId, routeId), eq(trips.state, "completed"), ne(tracks.trail, "removed")))
		.orderBy(desc(tracks.departAt), tracks.tripId)
		.limit(TRAILS_REMEMBERED);

type Finished = Awaited<ReturnType<typeof selectFinished>>;

/** Buses that set out together on one route share a query. `db` must be the pool. */
const finishedReader = oncePer((db: Db) =>
	batched(async (routeIds: string[]) => {
		const byRoute = new Map<string, Finished>();
		for (const routeId of new Set(routeIds)) byRoute.set(routeId, await selectFinished(db, routeId));
		return routeIds.map((routeId) => byRoute.get(routeId)!);
	}),
);

const learnFrom = async (db: Db, planId: string, finished: Finished): Promise<Learned> => {
	const course = await readCourse(db, planId);
	const alerts = await readAlerts(
		db,
		finished.map(({ tripId }) => tripId),
	);
	const lessons: Lesson[] = [];
	await eachInTurn(finished, async ({ tripId, departAt, discardedUpTo }) => {
		const silences = silencesOf(alerts.filter((alert) => alert.tripId === tripId));
		const fixes = await readFixes(db, tripId, { after: discardedUpTo ?? 0 });
		lessons.push(lessonOf(course, { departAt, fixes, silences }));
	});
	await giveWay();
	return learn(course, lessons);
};

const inTurn = turnsByKey();

/** What the route's latest trails teach, worked out again only if they have changed. It writes nothing. */
export const latestLearned = async (
	db: Db,
	{ routeId, planId }: RoutePlan,
): Promise<{ digest: string; learned: Learned } | null> => {
	const finished = await finishedReader(db)(routeId);
	if (finished.length === 0) return null;
	const digest = createHash("sha1")
		.update(JSON.stringify([planId, finished]))
		.digest("base64");
	return inTurn(planId, async () => {
		if (!kept.has(digest)) await readStored(db, planId);
		const learned = kept.get(digest) ?? (await learnFrom(db, planId, finished));
		kept.set(digest, learned);
		return { digest, learned };
	});
};

/** Brings what is stored for the plan up to date, and answers its digest. It is kept when the trails are gone. */
export const saveLearned = async (
	db: Db,
	{ trip, learnedDigest }: { trip: RoutePlan & { operatorId: string }; learnedDigest: string | null },
): Promise<string | null> => {
	const latest = await latestLearned(db, trip);
	if (!latest || latest.digest === learnedDigest) return learnedDigest;
	await db
		.insert(learnedRoads)
		.values({ planId: trip.planId, operatorId: trip.operatorId, ...latest })
		.onConflictDoUpdate({ target: learnedRoads.planId, set: latest });
	return latest.digest;
};

/** Learns ahead for the trips that run or will soon leave, so that a first position seldom has to. */
export const learnRoads: Job = {
	name: "learn-roads",
	cron: "3-59/10 * * * *",
	run: async ({ database: { db }, clock }) => {
		const { routeId, planId, operatorId } = trips;
		const plans = await db
			.selectDistinct({ trip: { routeId, planId, operatorId }, learnedDigest: learnedRoads.digest })
			.from(trips)
			.leftJoin(learnedRoads, eq(learnedRoads.planId, trips.planId))
			.where(and(isOpenTripOfFleet, lte(trips.departAt, clock() + HOUR)));
		await eachInTurn(plans, (plan) => saveLearned(db, plan));
	},
};
