import { type Instant, MINUTE, SECOND, TIME_ZONE } from "@bus-console/domain/calendar";
import { Cron } from "croner";
import { eq, sql } from "drizzle-orm";

import { jobRuns } from "../database/tables";
import type { Services } from "./services";

/** Idempotent work that catches up by itself after downtime. */
export interface Job {
	name: string;
	/** In IST. */
	cron: string;
	/** In each turn, the other jobs wait for this one. */
	goesFirst?: boolean;
	run(services: Services): Promise<void>;
}

const TURN = 30 * SECOND;

const nextRunAfter = ({ cron }: Job, at: Instant): Instant =>
	new Cron(cron, { timezone: TIME_ZONE }).nextRun(new Date(at))?.getTime() ?? at;

/** A time further off than the job's schedule allows was worked out on a clock that ran ahead. */
const isDue = (job: Job, nextRunAt: Instant, now: Instant): boolean =>
	nextRunAt <= now || nextRunAt > nextRunAfter(job, now + MINUTE);

/** Runs the job unless another process is running it, or has already run this turn of it. */
export const runJobIfDue = (services: Services, job: Job, { evenIfEarly = false } = {}): Promise<void> =>
	services.database.unlessRunningElsewhere(`job:${job.name}`, async () => {
		const { db } = services.database;
		const now = services.clock();
		const [last] = await db.select().from(jobRuns).where(eq(jobRuns.name, job.name));
		if (last && !evenIfEarly && !isDue(job, last.nextRunAt, now)) return;
		await job.run(services);
		const nextRunAt = nextRunAfter(job, now);
		await db
			.insert(jobRuns)
			.values({ name: job.name, nextRunAt, runs: 1 })
			.onConflictDoUpdate({ target: jobRuns.name, set: { nextRunAt, runs: sql`${jobRuns.runs} + 1` } });
	});

export interface Scheduler {
	/** The jobs that go first have run. */
	started: Promise<void>;
	stop(): Promise<void>;
}

/** Runs every job now, then looks twice a minute for those that are due, so a failed one is soon tried again. */
export const scheduleJobs = (services: Services, jobs: Job[]): Scheduler => {
	const running = new Map<Job, Promise<void>>();
	let timer: NodeJS.Timeout | undefined;
	let isStopped = false;

	const start = (job: Job, evenIfEarly: boolean): Promise<void> => {
		const run =
			running.get(job) ??
			runJobIfDue(services, job, { evenIfEarly })
				.catch((err: unknown) => services.log.error({ err, job: job.name }, "job failed"))
				.finally(() => running.delete(job));
		running.set(job, run);
		return run;
	};
	const takeTurn = async (evenIfEarly: boolean): Promise<void> => {
		await Promise.all(jobs.filter((job) => job.goesFirst).map((job) => start(job, evenIfEarly)));
		if (isStopped) return;
		for (const job of jobs.filter(({ goesFirst }) => !goesFirst)) void start(job, evenIfEarly);
		// A timer, because Croner waits for a time of day, however far the clock is then set back.
		timer = setTimeout(() => void takeTurn(false), TURN - (services.clock() % TURN) + SECOND);
	};
	return {
		started: takeTurn(true),
		stop: async () => {
			isStopped = true;
			clearTimeout(timer);
			await Promise.all(running.values());
		},
	};
};
