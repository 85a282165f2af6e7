import { date, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { instant, paise } from "../../platform/database/columns";
import { operatorId } from "./operators";

/**
 * One operator's completed trips between two cities on one day. Medians are taken on reading and never
 * stored, so a company that asks to be deleted drops out of past figures too.
 */
export const marketDays = pgTable(
	"market_days",
	{
		operatorId: operatorId(),
		routeKey: text().notNull(),
		day: date().notNull(),
		seats: integer().notNull(),
		seatsSold: integer().notNull(),
		revenue: paise().notNull(),
		computedAt: instant().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.routeKey, table.day, table.operatorId] }),
		index().on(table.operatorId, table.day),
	],
);

/** The operators that have completed trips between two cities on enough days to count there. */
export const marketOperators = pgTable(
	"market_operators",
	{ operatorId: operatorId(), routeKey: text().notNull(), since: instant().notNull() },
	(table) => [primaryKey({ columns: [table.operatorId, table.routeKey] })],
);
