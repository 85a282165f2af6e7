import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import { arrivalOf } from "@bus-console/domain/tracking/arriving";
import type { BoxReport } from "@bus-console/domain/tracking/box-reports";
import { fixesOfDuty, nextTripDueAt } from "@bus-console/domain/tracking/box-trips";
import type { Fix } from "@bus-console/domain/tracking/fix";

import type { Database } from "../../platform/database/database";
import type { Tenant } from "../../platform/database/tenancy";
import { eachSlice } from "../../platform/slices";
import { readCourse } from "../tracking/courses";
import { takeFixes } from "../tracking/intake";
import { turnsByKey } from "../tracking/turns";
import { type Box, boxReader } from "./duties";
import { hasRoomForUnknown, heardWriter } from "./heard";

const BOXES_AT_ONCE = 50;

/** A fix between one trip's arrival and the next one's departure is in both, and counts once. */
type Fates = Map<Fix, "accepted" | "repeated">;

/** Offers the fixes to the bus's trips in order. Each keeps those from before its arrival from the next. */
const giveToTrips = async (
	database: Database,
	box: Box,
	fixes: Fix[],
	now: Instant,
	fates: Fates,
): Promise<void> => {
	const duties = box.duties ?? [];
	let waiting = fixes;
	for (const [index, duty] of duties.entries()) {
		const next = duties[index + 1];
		const give = async (own: Fix[]): ReturnType<typeof takeFixes> => {
			const taken = await takeFixes(database, {
				tripId: duty.tripId,
				fixes: own,
				now,
				nextDueAt: nextTripDueAt(duty, next),
			});
			for (const fix of taken.outcome.repeated) fates.set(fix, fates.get(fix) ?? "repeated");
			for (const fix of taken.outcome.accepted) fates.set(fix, "accepted");
			return taken;
		};
		const { sure, ifStarted } = fixesOfDuty(box.busId!, duty, next, waiting);
		if (sure.length === 0) continue;
		const first = await give(sure);
		if (!next) return;
		const later = first.trip.startedAt === null ? [] : ifStarted;
		const { trip, outcome } = later.length > 0 ? await give(later) : first;

		const arrivedAt = arrivalOf(await readCourse(database.db, trip.planId), outcome.track.progress);
		const freeFrom = arrivedAt ?? outcome.track.box?.overAt ?? Infinity;
		const kept = new Set([...sure, ...later].filter(({ at }) => at < freeFrom));
		waiting = [
			...waiting.filter((fix) => !kept.has(fix)),
			...outcome.givenUp.filter(({ fromBox }) => fromBox),
		];
	}
};

/** Traccar sends a backlog's fixes all at once, and which trip has one depends on those before it. */
const inTurn = turnsByKey();

export const takeBoxReports = async (
	database: Database,
	{ operatorId }: Tenant,
	reports: BoxReport[],
	now: Instant,
): Promise<{ accepted: number; repeated: number }> => {
	const { db } = database;
	const fixesByBox = new Map<string, Fix[]>(reports.map(({ trackerId }) => [trackerId, []]));
	for (const { trackerId, fix } of reports) if (fix) fixesByBox.get(trackerId)!.push(fix);

	const fates: Fates = new Map();
	let hasRoom: Promise<boolean> | undefined;
	const takeFromBox = ([trackerId, fixes]: [string, Fix[]]): Promise<void> =>
		inTurn(`${operatorId} ${trackerId}`, async () => {
			const times = fixes.length > 0 ? fixes.map(({ at }) => at) : [now];
			const box = await boxReader(db)({
				operatorId,
				trackerId,
				from: Math.min(...times),
				to: Math.max(...times),
			});
			const isNoteDue =
				box.heardAt === null
					? box.busId !== null || (await (hasRoom ??= hasRoomForUnknown(db, { operatorId })))
					: Math.abs(now - box.heardAt) >= MINUTE;
			await Promise.all([
				isNoteDue && heardWriter(db)({ operatorId, trackerId, now }),
				giveToTrips(database, box, fixes, now, fates),
			]);
		});
	await eachSlice([...fixesByBox], BOXES_AT_ONCE, (boxes) => Promise.all(boxes.map(takeFromBox)));

	const count = (fate: string): number => reports.filter(({ fix }) => fix && fates.get(fix) === fate).length;
	return { accepted: count("accepted"), repeated: count("repeated") };
};
