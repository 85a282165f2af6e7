import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const idempotencyKeys = pgTable("idempotency_keys", {
	/** A hash of the caller and their key. */
	key: text().primaryKey(),
	operatorId: uuid(),
	requestHash: text().notNull(),
	reply: text(),
	createdAt: instant().notNull(),
});

export const jobRuns = pgTable("job_runs", {
	name: text().primaryKey(),
	nextRunAt: instant().notNull(),
	runs: integer().notNull(),
});

/** The latest stretches in which a server watched its clock advance. */
export const clockRuns = pgTable("clock_runs", {
	from: instant("first_reading").primaryKey(),
	to: instant("last_reading").notNull(),
});
