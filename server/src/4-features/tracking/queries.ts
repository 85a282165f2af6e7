import { NEW_TRACK, type Track } from "@bus-console/domain/tracking/track";
import { eq, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { type Db, oncePer } from "../../platform/database/database";
import { tracks } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";

/** For a select from trips that left-joins their tracks. */
export const trackedColumns = {
	trip: {
		id: trips.id,
		operatorId: trips.operatorId,
		routeId: trips.routeId,
		planId: trips.planId,
		driverMemberId: trips.driverMemberId,
		earlierDriverIds: trips.earlierDriverIds,
		state: trips.state,
		departAt: trips.departAt,
		arriveAt: trips.arriveAt,
		startedAt: trips.startedAt,
		startedAutomatically: trips.startedAutomatically,
		endedAt: trips.endedAt,
	},
	stored: {
		version: tracks.version,
		planId: tracks.planId,
		departAt: tracks.departAt,
		startedAt: tracks.startedAt,
		startedByHand: tracks.startedByHand,
		discardedUpTo: tracks.discardedUpTo,
		state: tracks.state,
		visits: tracks.visits,
		trail: tracks.trail,
		createdAt: tracks.createdAt,
	},
};

export const selectTracked = (db: Db) =>
	db.select(trackedColumns).from(trips).leftJoin(tracks, eq(tracks.tripId, trips.id));
export type TrackedTrip = Awaited<ReturnType<typeof selectTracked>>[number];
export type StoredTrack = NonNullable<TrackedTrip["stored"]>;

/** Calls that arrive together share one query. `db` must be the pool. */
export const trackedReader = oncePer((db: Db) => {
	const byIds = selectTracked(db)
		.where(sql`${trips.id} = any(${sql.placeholder("ids")})`)
		.prepare("tracked_trips");
	return batched(async (ids: string[]) => {
		const rows = new Map((await byIds.execute({ ids })).map((row) => [row.trip.id, row]));
		return ids.map((id): TrackedTrip | undefined => rows.get(id));
	});
});

export const trackOf = (stored: Pick<StoredTrack, "state" | "visits"> | null): Track =>
	stored
		? { ...stored.state, progress: { ...stored.state.progress, visits: stored.visits ?? [] } }
		: NEW_TRACK;

/** A Start by hand keeps its time for good, so any other time means that it was undone and pressed again. */
export const wasStartUndone = ({ trip, stored }: TrackedTrip): boolean =>
	stored?.startedAt != null &&
	(trip.startedAt === null || (stored.startedByHand && trip.startedAt !== stored.startedAt));

export const wasReplanned = ({ trip, stored }: TrackedTrip): boolean =>
	stored !== null && (stored.planId !== trip.planId || stored.departAt !== trip.departAt);

/** The trip has changed since its track was worked out. */
export const isOutdated = (tracked: TrackedTrip): boolean =>
	tracked.stored !== null &&
	tracked.stored.trail !== "removed" &&
	(tracked.stored.startedAt !== tracked.trip.startedAt || wasReplanned(tracked));
