import { and, sql, type SQL } from "drizzle-orm";

import { type Db, rowsOf } from "../database/database";
import type { Tenant } from "../database/tenancy";
import { notFound } from "../errors";

/** The table that a path's `:id` belongs to: /fare-rules/:id is in fare_rules. */
export const tableOfPath = (path: string): string | undefined =>
	/\/([\w-]+)\/:id\b/.exec(path)?.[1]?.replaceAll("-", "_");

/** Another operator's record, or one outside the actor's `limit`, answers as if it did not exist. */
export const requireReachable = async (
	db: Db,
	{ table, id, limit }: { table: string; id: string; limit: SQL | undefined },
	{ operatorId }: Tenant,
): Promise<void> => {
	const which = and(sql`id = ${id} and operator_id = ${operatorId}`, limit);
	if ((await rowsOf(db, sql`select 1 from ${sql.identifier(table)} where ${which}`)).length === 0)
		throw notFound();
};
