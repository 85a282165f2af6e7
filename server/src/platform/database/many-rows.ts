import { type Instant, toIsoOrNull } from "@bus-console/domain/calendar";
import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { holdsInstant } from "./as-json";
import type { Db } from "./database";

export const nameOf = (column: PgColumn): string =>
	column.keyAsName ? toSnakeCase(column.name) : column.name;

/** The rows as `json_populate_recordset` reads them. A field that a row leaves out takes its column's default. */
export const rowsAsJson = (table: PgTable, rows: readonly object[], fields: readonly string[]): string => {
	const columns = getTableColumns(table);
	const writers = fields.map((field) => {
		const column = columns[field] as PgColumn;
		const [name, isInstant] = [nameOf(column), holdsInstant(column)];
		return (row: Record<string, unknown>): [string, unknown] => {
			const value = row[field] === undefined ? (column.defaultFn?.() ?? column.default ?? null) : row[field];
			return [name, isInstant ? toIsoOrNull(value as Instant | null) : value];
		};
	});
	return JSON.stringify(rows.map((row) => Object.fromEntries(writers.map((write) => write(row as never)))));
};

/** Sends the rows as one value. For a thousand, that is several times cheaper than a parameter for each field. */
export const insertMany = async <Table extends PgTable>(
	db: Db,
	table: Table,
	rows: readonly Table["$inferInsert"][],
): Promise<void> => {
	if (rows.length === 0) return;
	const sent = Object.entries<PgColumn>(getTableColumns(table)).filter(
		([field, { defaultFn }]) => defaultFn ?? rows.some((row) => field in row),
	);
	const names = sql.join(
		sent.map(([, column]) => sql.identifier(nameOf(column))),
		sql`, `,
	);
	const json = rowsAsJson(
		table,
		rows,
		sent.map(([field]) => field),
	);
	await db.execute(
		sql`insert into ${table} (${names}) select ${names} from json_populate_recordset(null::${table}, ${json}::text::json)`,
	);
};
