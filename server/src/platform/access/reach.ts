import { and, sql, type SQL } from "drizzle-orm";

import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { Tenant } from "../database/tenancy";
import { notFound } from "../errors";

/** The table that a path's `:id` belongs to: /fare-rules/:id is in fare_rules. */
export const tableOfPath = (path: string): string | undefined =>
	/\/([\w-]+)\/:id\b/.exec(path)?.[1]?.replaceAll("-", "_");

interface Target {
	table: string;
	id: string;
	limit?: SQL;
}

const selectOwned = (db: Db, table: string, limit?: SQL) =>
	db
		.select({ one: sql`1` })
		.from(sql`${sql.identifier(table)}`)
		.where(and(sql`id = ${sql.placeholder("id")} and operator_id = ${sql.placeholder("operatorId")}`, limit));

const ownedStatement = prepared(selectOwned);

/** Another operator's record, or one outside the actor's `limit`, answers as if it did not exist. */
export const requireReachable = async (
	db: Db,
	{ table, id, limit }: Target,
	{ operatorId }: Tenant,
): Promise<void> => {
	const statement = limit ? selectOwned(db, table, limit) : ownedStatement(db, table);
	if ((await statement.execute({ id, operatorId })).length === 0) throw notFound();
};
