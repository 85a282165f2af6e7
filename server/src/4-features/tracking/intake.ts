import type { Instant } from "@bus-console/domain/calendar";
import { automaticChange } from "@bus-console/domain/tracking/automatic";
import type { Fix } from "@bus-console/domain/tracking/fix";
import type { Track } from "@bus-console/domain/tracking/track";
import { eq } from "drizzle-orm";

import type { Database } from "../../platform/database/database";
import { notFound, unavailable } from "../../platform/errors";
import { trips } from "../../1-records/tables/trips";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { selectTracked, trackedReader, type TrackedTrip, trackOf, wasStartUndone } from "./queries";
import { trackSaver } from "./save";
import { type Outcome, runStages } from "./stages";

type Trip = TrackedTrip["trip"];

/** Each failed attempt means that another process has succeeded. */
const ATTEMPTS = 20;

const turns = new Map<string, Promise<unknown>>();

/** One trip's calls take turns in this process, so that only other processes can make one start again. */
const inTurn = <T>(tripId: string, work: () => Promise<T>): Promise<T> => {
	const turn = turns.get(tripId)?.then(work, work) ?? work();
	const leave = (): void => void (turns.get(tripId) === turn && turns.delete(tripId));
	turns.set(tripId, turn);
	turn.then(leave, leave);
	return turn;
};

/** Starts or completes the trip if that is due, judged again under its lock. */
const applyAutomaticChange = async (
	database: Database,
	trip: Trip,
	track: Track,
	now: Instant,
): Promise<Trip> => {
	if (!automaticChange(trip, track, now)) return trip;
	return database.transaction(async (db) => {
		let latest = trip;
		await changeTrip(db, trip.id, { now }, async (locked) => {
			const [tracked] = await selectTracked(db).where(eq(trips.id, trip.id));
			const set =
				tracked && !wasStartUndone(tracked) && automaticChange(locked, trackOf(tracked.stored), now);
			latest = { ...locked, ...set };
			return set ? { set } : undefined;
		});
		return latest;
	});
};

/**
 * Stores a trip's fixes with their effect on its track and its state. With no fixes, it brings those up to date.
 * A trip that fails `mayReach` answers 404. Not to be called inside a transaction.
 */
export const takeFixes = (
	database: Database,
	{
		tripId,
		fixes = [],
		now,
		mayReach,
	}: { tripId: string; fixes?: Fix[]; now: Instant; mayReach?: (trip: Trip) => boolean },
): Promise<{ trip: Trip; outcome: Outcome }> =>
	inTurn(tripId, async () => {
		const { db } = database;
		for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
			const tracked = await trackedReader(db)(tripId);
			if (!tracked || mayReach?.(tracked.trip) === false) throw notFound();
			const outcome = await runStages(db, tracked, fixes, now);
			if (outcome.write && !(await trackSaver(db)(outcome.write))) continue;
			return { trip: await applyAutomaticChange(database, tracked.trip, outcome.track, now), outcome };
		}
		throw unavailable("trip_busy", "Too many positions are arriving for this trip at once. Try again.");
	});
