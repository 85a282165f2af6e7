import { formatClock, type Instant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { alertMessage, isOver } from "@bus-console/domain/tracking/alerts";
import { automaticChange } from "@bus-console/domain/tracking/automatic";
import { and, eq, exists, inArray, not, or, type SQL, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { type Database, oncePer } from "../../platform/database/database";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { raiseNotices } from "../../1-records/queries/notices";
import { openAlerts } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";
import { takeFixes } from "./intake";
import { eachWatchedSlice, isWatched, type WatchedTrip, watchTrips } from "./watch";

const subjectOf = (watched: WatchedTrip): string =>
	`${watched.regNo} (${routeLabel(watched)}, ${formatClock(watched.trip.departAt)})`;

/** Tells the office of each problem when it begins, and forgets it when it is over, so that it can begin again. */
const updateAlerts = (database: Database, watched: WatchedTrip[], now: Instant): Promise<void> =>
	database.transaction(async (db) => {
		const byId = new Map(watched.map((row) => [row.trip.id, row]));
		const open = await db
			.select()
			.from(openAlerts)
			.where(inArray(openAlerts.tripId, [...byId.keys()]));
		const over = open
			.filter(({ tripId, problem }) => isOver(problem, byId.get(tripId)!.status))
			.map(({ tripId, problem }) => and(eq(openAlerts.tripId, tripId), eq(openAlerts.problem, problem)));
		if (over.length > 0) await db.delete(openAlerts).where(or(...over));

		const present = watched.flatMap(({ trip, status }) =>
			status.problems.map((problem) => ({ tripId: trip.id, operatorId: trip.operatorId, problem })),
		);
		if (present.length === 0) return;
		const begun = await db.insert(openAlerts).values(present).onConflictDoNothing().returning();
		const notices = begun.map(({ tripId, operatorId, problem }) => {
			const row = byId.get(tripId)!;
			const message = alertMessage(problem, subjectOf(row), row.situation, row.status);
			return { operatorId, tripId, kind: problem, key: `${problem}:${tripId}:${now}`, message };
		});
		await raiseNotices(db, notices, now);
	});

const patrolSlice = async (database: Database, which: SQL, now: Instant): Promise<void> => {
	let watched = await watchTrips(database, which, now);
	const due = watched.filter(({ trip, situation }) => automaticChange(trip, situation.track, now));
	for (const { trip } of due) await takeFixes(database, { tripId: trip.id, now });
	if (due.length > 0) watched = await watchTrips(database, which, now);
	await updateAlerts(database, watched, now);
};

const patrol = async ({ database, clock }: Services): Promise<void> => {
	const { db } = database;
	await eachWatchedSlice(db, undefined, clock(), (which) => patrolSlice(database, which, clock()));
	const stillWatched = db
		.select({ one: sql`1` })
		.from(trips)
		.where(and(eq(trips.id, openAlerts.tripId), isWatched(clock())));
	await db.delete(openAlerts).where(not(exists(stillWatched)));
};

/** Other jobs patrol first too, and at start-up they all begin together. */
const sharedPatrol = oncePer((services: Services) =>
	batched<void, void>(async () => [await patrol(services)]),
);

/** Starts and completes the trips that are due, and raises alerts on the rest. */
export const patrolTrips: Job = {
	name: "patrol-trips",
	cron: "* * * * *",
	run: (services) => sharedPatrol(services)(),
};
