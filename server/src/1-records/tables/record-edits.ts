import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";

/** When each member last edited each record, of any table. Kept for a week, to name who made a stale edit stale. */
export const recordEdits = pgTable(
	"record_edits",
	{
		recordId: uuid().notNull(),
		memberId: uuid().notNull(),
		operatorId: uuid().notNull(),
		editedAt: instant().notNull(),
	},
	(table) => [primaryKey({ columns: [table.recordId, table.memberId] })],
);
