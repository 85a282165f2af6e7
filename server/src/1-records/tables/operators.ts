import { DEFAULT_SPEED_LIMIT_KMH } from "@bus-console/domain/tracking/episodes";
import { DEFAULT_LONG_HALT_MIN } from "@bus-console/domain/tracking/incidents";
import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, recordColumns } from "../../platform/database/columns";

export const operators = pgTable("operators", {
	...recordColumns(),
	name: text().notNull(),
	baseCity: text().notNull(),
	taxId: text(),
	phone: text(),
	speedLimitKmh: integer().notNull().default(DEFAULT_SPEED_LIMIT_KMH),
	longHaltMin: integer().notNull().default(DEFAULT_LONG_HALT_MIN),
	deletionRequestedAt: instant(),
	/** When its people and keys were shut out, ahead of the purge. */
	closedAt: instant(),
});
export type OperatorRow = typeof operators.$inferSelect;

/** The column of every tenant table. It has no foreign key, which would cost each insert a lock on one hot row. */
export const operatorId = () => uuid().notNull();

export const tenantColumns = () => ({ ...recordColumns(), operatorId: operatorId() });
