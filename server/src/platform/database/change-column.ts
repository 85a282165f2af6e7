import { sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

const transactionId = customType<{ data: string }>({ dataType: () => "xid8" });

/** For an update in hand-written SQL: `set change_id = ${THIS_CHANGE}`. */
export const THIS_CHANGE = sql`pg_current_xact_id()`;

/** The transaction that last wrote the row, which the channel's feed compares with snapshots. Drizzle sets it on every update. */
export const changeColumn = () =>
	transactionId()
		.notNull()
		.default(THIS_CHANGE)
		.$onUpdate(() => THIS_CHANGE);
