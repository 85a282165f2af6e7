import { sql } from "drizzle-orm";

import { type Db, rowsOf } from "../database/database";

/** False for a database that a server has only started on. */
export const holdsData = async (db: Db): Promise<boolean> => {
	const anything = sql`select 1 from users union all select 1 from operators union all select 1 from invoices limit 1`;
	return (await rowsOf(db, anything)).length > 0;
};
