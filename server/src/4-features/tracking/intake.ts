import type { Instant } from "@bus-console/domain/calendar";
import { automaticChange } from "@bus-console/domain/tracking/automatic";
import type { Fix } from "@bus-console/domain/tracking/fix";
import type { Track } from "@bus-console/domain/tracking/track";
import { eq } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import type { Database } from "../../platform/database/database";
import { notFound, unavailable } from "../../platform/errors";
import { trips } from "../../1-records/tables/trips";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { readCourse } from "./courses";
import { fixesOfDriver } from "./handovers";
import { saveLearned } from "./learned";
import { selectTracked, trackedReader, type TrackRow, trackOf, wasStartUndone } from "./queries";
import { trackSaver } from "./save";
import { type Outcome, runStages } from "./stages";
import { forgetAlerts } from "./stored-alerts";
import { turnsByKey } from "./turns";

type Trip = TrackRow["trip"];

/** Each failed attempt means that another process has succeeded. */
const ATTEMPTS = 20;

/** One trip's calls take turns in this process, so that only other processes can make one start again. */
const inTurn = turnsByKey();

/** Starts or completes the trip if that is due, judged again under its lock. */
const applyAutomaticChange = async (
	database: Database,
	trip: Trip,
	track: Track,
	now: Instant,
): Promise<Trip> => {
	if (!automaticChange(trip, await readCourse(database.db, trip.planId), track, now)) return trip;
	return database.transaction(async (db) => {
		let latest = trip;
		await changeTrip(db, trip.id, { now }, async (locked) => {
			const [row] = await selectTracked(db).where(eq(trips.id, trip.id));
			const course = await readCourse(db, row?.stored?.planId ?? locked.planId);
			const set = row && !wasStartUndone(row) && automaticChange(locked, course, trackOf(row.stored), now);
			latest = { ...locked, ...set };
			return set ? { set } : undefined;
		});
		return latest;
	});
};

const mayReport = ({ role, operatorId, memberId }: MemberActor, trip: Trip): boolean =>
	trip.operatorId === operatorId &&
	(role !== "driver" || trip.driverMemberId === memberId || trip.earlierDriverIds.includes(memberId));

interface Delivery {
	tripId: string;
	fixes?: Fix[];
	now: Instant;
	sender?: MemberActor;
	/** For a box's fixes: from when its bus may be on its next trip. */
	nextDueAt?: Instant;
}

/**
 * Stores a trip's fixes with their effect on its track and its state. With no fixes, it brings those up to date.
 * A sender who may not report for the trip gets 404. Not to be called inside a transaction.
 */
export const takeFixes = (
	database: Database,
	{ tripId, fixes = [], now, sender, nextDueAt }: Delivery,
): Promise<{ trip: Trip; outcome: Outcome }> =>
	inTurn(tripId, async () => {
		const { db } = database;
		for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
			const row = await trackedReader(db)(tripId);
			if (!row || (sender && !mayReport(sender, row.trip))) throw notFound();
			// A trip is judged by every trip that had finished when it sent its first position.
			if (!row.stored && fixes.length > 0) row.learnedDigest = await saveLearned(db, row);
			if (wasStartUndone(row)) await forgetAlerts(db, tripId);
			const own = sender ? await fixesOfDriver(db, row.trip, sender.memberId, fixes) : fixes;
			const outcome = await runStages(db, row, own, now, nextDueAt);
			if (outcome.write && !(await trackSaver(db)(outcome.write))) continue;
			return { trip: await applyAutomaticChange(database, row.trip, outcome.track, now), outcome };
		}
		throw unavailable("trip_busy", "Too many positions are arriving for this trip at once. Try again.");
	});
