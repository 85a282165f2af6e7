import { DAY, type Instant, MINUTE } from "@bus-console/domain/calendar";
import { and, eq, gte, or } from "drizzle-orm";

import { type Db, oncePer } from "../../platform/database/database";
import type { Services } from "../../platform/runtime/services";
import { eachSlice } from "../../platform/slices";
import { hasIdAmong } from "../../1-records/queries/trips";
import { hasLooseTrail, hasPackedTrail, tracks } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";
import { updateAlerts } from "./alerts";
import { TRIPS_PER_SLICE, watchTrips } from "./watch";

/** A notice gives times and no date, so an older trip's incidents go only into its log. */
const NEWS_FOR = DAY;
/** It only keeps the search of packed trails short. */
const LONGEST_TRIP = 2 * DAY;
/** A write is stamped when its request begins, and may be committed after the next check has looked. */
const COMMITS_WITHIN = MINUTE;

/** A process that has just started looks at the whole day. */
const lastCheckOf = oncePer((_: Services): { at: Instant } => ({ at: 0 }));

const readChangedIds = async (db: Db, since: Instant, now: Instant): Promise<string[]> => {
	const rows = await db
		.select({ id: trips.id })
		.from(tracks)
		.innerJoin(trips, eq(trips.id, tracks.tripId))
		.where(
			and(
				or(hasLooseTrail, and(hasPackedTrail, gte(tracks.departAt, now - NEWS_FOR - LONGEST_TRIP))),
				gte(tracks.updatedAt, since),
				eq(trips.state, "completed"),
				gte(trips.endedAt, now - NEWS_FOR),
			),
		);
	return rows.map(({ id }) => id);
};

/** Raises the incidents of ended trips that have had positions since the last check. */
export const checkEndedTrips = async (services: Services): Promise<void> => {
	const { database, clock } = services;
	const [lastCheck, now] = [lastCheckOf(services), clock()];
	const since = Math.max(0, Math.min(lastCheck.at, now) - COMMITS_WITHIN);
	await eachSlice(await readChangedIds(database.db, since, now), TRIPS_PER_SLICE, async (ids) =>
		updateAlerts(database, await watchTrips(database.db, hasIdAmong(ids), clock()), clock()),
	);
	lastCheck.at = now;
};
