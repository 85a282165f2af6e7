import type { Instant } from "@bus-console/domain/calendar";
import { automaticChange } from "@bus-console/domain/tracking/automatic";
import { Mutex } from "async-mutex";
import { and, eq, exists, not, type SQL, sql } from "drizzle-orm";

import { type Database, oncePer } from "../../platform/database/database";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn } from "../../platform/slices";
import { isOpenAlert, tripAlerts } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";
import { updateAlerts } from "./alerts";
import { checkEndedTrips } from "./ended-trips";
import { takeFixes } from "./intake";
import { isOutdated } from "./queries";
import { eachWatchedSlice, isWatched, watchTrips } from "./watch";

const checkSlice = async (database: Database, which: SQL, now: Instant): Promise<void> => {
	let watched = await watchTrips(database.db, which, now);
	const due = watched.filter(
		(row) => isOutdated(row) || automaticChange(row.trip, row.tracked.course, row.tracked.track, now),
	);
	await eachInTurn(due, ({ trip }) => takeFixes(database, { tripId: trip.id, now }));
	if (due.length > 0) watched = await watchTrips(database.db, which, now);
	await updateAlerts(database, watched, now);
};

const checkAll = async (services: Services): Promise<void> => {
	const { database, clock } = services;
	const { db } = database;
	await eachWatchedSlice(db, undefined, clock(), (which) => checkSlice(database, which, clock()));
	await checkEndedTrips(services);
	const stillWatched = db
		.select({ one: sql`1` })
		.from(trips)
		.where(and(eq(trips.id, tripAlerts.tripId), isWatched(clock())));
	await db
		.update(tripAlerts)
		.set({ until: clock() })
		.where(and(isOpenAlert, not(exists(stillWatched))));
};

/** Other jobs run this check first, and at start-up they all begin together. */
const mutexOf = oncePer((_: Services) => new Mutex());

/** Starts and completes the trips that are due, and raises alerts on the rest and on those that have just ended. */
export const checkTrips: Job = {
	name: "check-trips",
	cron: "* * * * *",
	run: (services) => mutexOf(services).runExclusive(() => checkAll(services)),
};
