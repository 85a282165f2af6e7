import type { Instant } from "@bus-console/domain/calendar";
import { type ClockRun, trustedReading } from "@bus-console/domain/clock-runs";

import type { Db } from "../database/database";
import { clockRuns } from "../database/tables";
import type { Services } from "./services";

export const readClockRuns = (db: Db): Promise<ClockRun[]> =>
	db.select().from(clockRuns).orderBy(clockRuns.from);

/** In place of the clock, for a job whose work cannot be undone. It lags for a day after the clock has jumped. */
export const trustedTime = async ({ database: { db }, clock }: Services): Promise<Instant> =>
	trustedReading(await readClockRuns(db), clock());
