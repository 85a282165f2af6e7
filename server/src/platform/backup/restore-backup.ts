import { sql } from "drizzle-orm";

import { type TableShape, tablesInOrder } from "../database/catalogue";
import { type Database, type Db } from "../database/database";
import { FORMAT_VERSION, migrateTo, refuseNewerFormat, storedFormat } from "../database/migrate";
import { StartError } from "../start-error";
import { holdsData } from "./holds-data";
import { isUnreadable, readBackup } from "./read-backup";

const BATCH_CHARACTERS = 2_000_000;

const clearIfUnused = async (db: Db): Promise<void> => {
	const version = await storedFormat(db);
	if (version === 0) return;
	refuseNewerFormat(version);
	if (await holdsData(db)) {
		throw new StartError(
			"This database already has data. Restore into a new DATA_DIR or an empty database. Nothing was changed.",
		);
	}
	const names = [...(await tablesInOrder(db)).map(({ name }) => name), "format_versions"];
	await db.execute(
		sql`drop table ${sql.join(
			names.map((name) => sql.identifier(name)),
			sql`, `,
		)}`,
	);
};

const insertRows = async (db: Db, { name, columns }: TableShape, rows: string[]): Promise<void> => {
	const table = sql.identifier(name);
	const names = columns.map((column) => sql.identifier(column.name));
	// A transaction id means nothing in another database, so every restored row counts as changed now.
	const values = columns.map((column) =>
		column.type === "xid8" ? sql`pg_current_xact_id()` : sql.identifier(column.name),
	);
	await db.execute(
		sql`insert into ${table} (${sql.join(names, sql`, `)})
			select ${sql.join(values, sql`, `)} from json_populate_recordset(null::${table}, ${`[${rows.join(",")}]`}::text::json)`,
	);
};

const restoreLines = async (db: Db, formatVersion: number, lines: AsyncGenerator<string>): Promise<void> => {
	refuseNewerFormat(formatVersion);
	await clearIfUnused(db);
	// The rows go into the tables of their own release, and are then migrated like any stored data.
	await migrateTo(db, formatVersion);
	const tables = await tablesInOrder(db);

	let table: TableShape | undefined;
	let [rows, size]: [string[], number] = [[], 0];
	const flush = async (): Promise<void> => {
		if (rows.length === 0) return;
		if (!table) throw new SyntaxError("it names a table that its format does not have");
		await insertRows(db, table, rows);
		[rows, size] = [[], 0];
	};
	for await (const line of lines) {
		const isTableName = line.startsWith('"');
		if (isTableName || size > BATCH_CHARACTERS) await flush();
		if (isTableName) table = tables.find(({ name }) => name === JSON.parse(line));
		else rows.push(line);
		size += line.length;
	}
	await flush();
	await migrateTo(db, FORMAT_VERSION);
	await db.execute(sql`analyze`);
};

/** All of the backup or none of it. */
export const restoreBackup = (database: Database, file: string): Promise<void> =>
	database
		.transaction((db) => readBackup(file, (formatVersion, lines) => restoreLines(db, formatVersion, lines)))
		.catch((error: Error) => {
			throw isUnreadable(error)
				? new StartError(`${file} is not a whole Bus Console backup. Nothing was changed.`)
				: error;
		});
