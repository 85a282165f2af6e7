import { sql } from "drizzle-orm";

import { tablesInOrder } from "../platform/database/catalogue";
import { type Db, rowsOf } from "../platform/database/database";

/** Every row of every table as text, without the transaction ids that differ between databases. */
export const dumpTables = async (db: Db) => {
	const dump: Record<string, string[]> = {};
	for (const { name } of await tablesInOrder(db)) {
		const rows = await rowsOf<{ line: string }>(
			db,
			sql`select (to_jsonb(t) - 'change_id')::text as line from ${sql.identifier(name)} t`,
		);
		dump[name] = rows.map(({ line }) => line).sort();
	}
	return dump;
};

/** The part of a dump that mentions `text`, leaving out tables that do not. */
export const mentioning = (dump: Record<string, string[]>, text: string) =>
	Object.fromEntries(
		Object.entries(dump)
			.map(([name, lines]) => [name, lines.filter((line) => line.includes(text))] as const)
			.filter(([, lines]) => lines.length > 0),
	);

export const idsIn = async (db: Db, table: string, operatorId: string) =>
	(
		await rowsOf<{ id: string }>(
			db,
			sql`select id from ${sql.identifier(table)} where operator_id = ${operatorId} order by id desc limit 20`,
		)
	).map(({ id }) => id);
