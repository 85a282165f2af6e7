import { sql } from "drizzle-orm";
import { pgTable, primaryKey, text, uniqueIndex } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { operatorId } from "./operators";

/** Each GPS box that a company's keys have sent anything of, whether or not it is on a bus. No place is kept. */
export const heardTrackers = pgTable(
	"heard_trackers",
	{ operatorId: operatorId(), trackerId: text().notNull(), heardAt: instant().notNull() },
	(table) => [
		primaryKey({ columns: [table.operatorId, table.trackerId] }),
		uniqueIndex("heard_trackers_by_id").on(table.operatorId, sql`lower(${table.trackerId})`),
	],
);
