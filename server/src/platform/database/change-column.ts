import { sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

const transactionId = customType<{ data: string }>({ dataType: () => "xid8" });

/**
 * The transaction that last wrote the row, which the channel's feed compares with snapshots. A trigger sets it on
 * every update: give a new table one in its migration.
 */
export const changeColumn = () =>
	transactionId()
		.notNull()
		.default(sql`pg_current_xact_id()`);
