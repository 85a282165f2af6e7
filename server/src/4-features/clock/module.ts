import { toIso } from "@bus-console/domain/calendar";
import { type ClockRun, judgeReading, withReading } from "@bus-console/domain/clock-runs";
import { gt, lt, or } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { clockRuns, jobRuns } from "../../platform/database/tables";
import type { Module } from "../../platform/http/module";
import { readClockRuns } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { bringStampsBack } from "./stamps";
import { undoJobs } from "./undo-jobs";
import { undoTripChanges } from "./undo-trips";

/** More than the most that a day can hold. */
const RUNS_KEPT = 200;

/** Only the last run can be new or longer, so it is the only one written. */
const saveRuns = async (db: Db, runs: ClockRun[]): Promise<void> => {
	const [oldest, last] = [runs.at(-RUNS_KEPT) ?? runs[0]!, runs.at(-1)!];
	await db.delete(clockRuns).where(or(lt(clockRuns.from, oldest.from), gt(clockRuns.from, last.from)));
	await db.insert(clockRuns).values(last).onConflictDoUpdate({ target: clockRuns.from, set: last });
};

/** Each step can be repeated. The stamps go last, since they tell the others what was done ahead of time. */
const undoWrongClock = async (services: Services): Promise<void> => {
	const { database, clock } = services;
	await undoTripChanges(services);
	await undoJobs(services);
	await database.transaction((db) => bringStampsBack(db, clock()));
	await database.db.delete(jobRuns);
};

const checkClock: Job = {
	name: "check-clock",
	cron: "* * * * *",
	goesFirst: true,
	run: async (services) => {
		const { database, clock, log } = services;
		const runs = await readClockRuns(database.db);
		const now = clock();
		const verdict = judgeReading(runs, now);
		const readings = { now: toIso(now), lastReading: toIso(runs.at(-1)?.to ?? now) };
		if (verdict === "behind")
			return log.error(readings, "the clock is behind a time that has passed; check it");
		if (verdict === "corrected") {
			log.warn(readings, "the clock had run ahead; undoing what was done before its time");
			await undoWrongClock(services);
		}
		await database.transaction((db) => saveRuns(db, withReading(runs, now)));
	},
};

export const clockModule: Module = { routes: [], jobs: [checkClock] };
