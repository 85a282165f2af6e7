import { TIME_ZONE } from "@bus-console/domain/calendar";
import { Cron } from "croner";
import { eq, sql } from "drizzle-orm";

import { jobRuns } from "../database/tables";
import type { Services } from "./services";

/** Idempotent work that catches up by itself after downtime. */
export interface Job {
	name: string;
	/** In IST. */
	cron: string;
	run(services: Services): Promise<void>;
}

/** Runs the job unless another process is running it, or has already run this turn of it. */
export const runJobIfDue = (services: Services, job: Job, { evenIfEarly = false } = {}): Promise<void> =>
	services.database.unlessRunningElsewhere(`job:${job.name}`, async () => {
		const { db } = services.database;
		const now = services.clock();
		const [last] = await db.select().from(jobRuns).where(eq(jobRuns.name, job.name));
		if (last && last.nextRunAt > now && !evenIfEarly) return;
		await job.run(services);
		const nextRunAt = new Cron(job.cron, { timezone: TIME_ZONE }).nextRun(new Date(now))?.getTime() ?? now;
		await db
			.insert(jobRuns)
			.values({ name: job.name, nextRunAt, runs: 1 })
			.onConflictDoUpdate({ target: jobRuns.name, set: { nextRunAt, runs: sql`${jobRuns.runs} + 1` } });
	});

/** Runs every job now, then looks each minute for those that are due, so a failed one is soon tried again. */
export const scheduleJobs = (services: Services, jobs: Job[]): { stop(): Promise<void> } => {
	const running = new Map<Job, Promise<void>>();
	const runAll = (evenIfEarly: boolean): void => {
		for (const job of jobs.filter((candidate) => !running.has(candidate))) {
			const run = runJobIfDue(services, job, { evenIfEarly })
				.catch((err: unknown) => services.log.error({ err, job: job.name }, "job failed"))
				.finally(() => running.delete(job));
			running.set(job, run);
		}
	};
	runAll(true);
	const ticker = new Cron("1 * * * * *", () => runAll(false));
	return {
		stop: async () => {
			ticker.stop();
			await Promise.all(running.values());
		},
	};
};
