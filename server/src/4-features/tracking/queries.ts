import type { Instant } from "@bus-console/domain/calendar";
import { NEW_TRACK, type Track, withAllFields } from "@bus-console/domain/tracking/track";
import { eq, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { asJson } from "../../platform/database/as-json";
import { type Db, oncePer } from "../../platform/database/database";
import { operators } from "../../1-records/tables/operators";
import { learnedRoads, tracks } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";

const storedTrack = asJson({
	version: tracks.version,
	planId: tracks.planId,
	departAt: tracks.departAt,
	startedAt: tracks.startedAt,
	startedByHand: tracks.startedByHand,
	discardedUpTo: tracks.discardedUpTo,
	state: tracks.state,
	visits: tracks.visits,
	episodes: tracks.episodes,
	trail: tracks.trail,
	isPacked: sql<boolean>`${tracks.packed} is not null`,
});
export type StoredTrack = typeof storedTrack._.type;

/** For a select from trips that joins their operators, and left-joins their tracks and learned roads. */
export const trackedColumns = {
	trip: asJson({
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
		endedAutomatically: trips.endedAutomatically,
		endsOnlyByHand: trips.endsOnlyByHand,
	}),
	stored: sql<StoredTrack | null>`case when ${tracks.tripId} is not null then ${storedTrack} end`,
	speedLimitKmh: operators.speedLimitKmh,
	learnedDigest: learnedRoads.digest,
};

export const selectTracked = (db: Db) =>
	db
		.select(trackedColumns)
		.from(trips)
		.innerJoin(operators, eq(operators.id, trips.operatorId))
		.leftJoin(tracks, eq(tracks.tripId, trips.id))
		.leftJoin(learnedRoads, eq(learnedRoads.planId, trips.planId));
export type TrackRow = Awaited<ReturnType<typeof selectTracked>>[number];

/** Calls that arrive together share one query. `db` must be the pool. */
export const trackedReader = oncePer((db: Db) => {
	const byIds = selectTracked(db)
		.where(sql`${trips.id} = any(${sql.placeholder("ids")})`)
		.prepare("tracked_trips");
	return batched(async (ids: string[]) => {
		const rows = new Map((await byIds.execute({ ids })).map((row) => [row.trip.id, row]));
		return ids.map((id): TrackRow | undefined => rows.get(id));
	});
});

export const trackOf = (stored: Pick<StoredTrack, "state" | "visits" | "episodes"> | null): Track => {
	if (!stored) return NEW_TRACK;
	const { state, visits, episodes } = stored;
	const log = state.log && { ...state.log, ended: episodes ?? [] };
	return withAllFields({ ...state, progress: { ...state.progress, visits: visits ?? [] }, log });
};

/** The columns that `trackOf` reads. */
export const columnsOf = ({
	progress,
	log,
	...track
}: Track): Pick<StoredTrack, "state" | "visits" | "episodes"> => {
	const [{ visits, ...rest }, { ended, ...open }] = [progress, log];
	return { state: { ...track, progress: rest, log: open }, visits, episodes: ended };
};

/** A Start by hand keeps its time for good, so any other time means that it was undone and pressed again. */
export const wasStartUndone = ({ trip, stored }: TrackRow): boolean =>
	stored?.startedAt != null &&
	(trip.startedAt === null || (stored.startedByHand && trip.startedAt !== stored.startedAt));

/** Positions up to this time belong to a Start that was undone. */
export const discardedUpToOf = (row: TrackRow): Instant | null => {
	const { stored } = row;
	if (!stored || !wasStartUndone(row)) return stored?.discardedUpTo ?? null;
	return Math.max(stored.state.lastFixAt, stored.discardedUpTo ?? 0);
};

export const wasReplanned = ({ trip, stored }: TrackRow): boolean =>
	stored !== null && (stored.planId !== trip.planId || stored.departAt !== trip.departAt);

/** The trip has changed since its track was worked out, or the track has no log yet. */
export const isOutdated = (row: TrackRow): boolean =>
	row.stored !== null &&
	row.stored.trail !== "removed" &&
	(row.stored.startedAt !== row.trip.startedAt || wasReplanned(row) || !row.stored.state.log);
