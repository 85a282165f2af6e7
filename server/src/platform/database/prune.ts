import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { inSlices } from "../slices";
import { type Db, rowsOf } from "./database";

const ROWS_PER_SLICE = 1000;

/** Deletes any number of rows without holding up requests. `db` must be the pool. */
export const prune = (db: Db, table: SQLWrapper, which: SQL): Promise<void> =>
	inSlices(async () => {
		const slice = sql`array(select ctid from ${table} where ${which} limit ${ROWS_PER_SLICE})`;
		const removed = await rowsOf(db, sql`delete from ${table} where ctid = any(${slice}) returning 1`);
		return removed.length === ROWS_PER_SLICE;
	});
