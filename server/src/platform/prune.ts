import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import { type Db, rowsOf } from "./database/database";
import { inSlices } from "./slices";

const ROWS_PER_SLICE = 2000;

/** Deletes any number of rows without holding up requests. `db` must be the pool. */
export const prune = (db: Db, table: PgTable, which: SQL): Promise<void> =>
	inSlices(async () => {
		const slice = sql`array(select ctid from ${table} where ${which} limit ${ROWS_PER_SLICE})`;
		const removed = await rowsOf(db, sql`delete from ${table} where ctid = any(${slice}) returning 1`);
		return removed.length === ROWS_PER_SLICE;
	});
