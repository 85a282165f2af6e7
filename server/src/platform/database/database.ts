import { type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** A handle for queries: the pool, or one transaction. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, "transaction">;

export interface Database {
	kind: "embedded" | "postgres";
	/** Where the embedded database keeps its files, unless it is in memory. */
	folder?: string;
	/** Never use this inside a transaction: the embedded database would wait for itself. */
	db: Db;
	transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
	/** Skips `work` if any process on this database is running work of the same name. */
	unlessRunningElsewhere(name: string, work: () => Promise<void>): Promise<void>;
	close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Rows of hand-written SQL. Cast counts and sums to `::int` or `::float8`, since the two drivers differ on bigint. */
export const rowsOf = async <Row>(db: Db, query: SQL): Promise<Row[]> =>
	((await db.execute(query)) as { rows: Row[] }).rows;

/** The row of a statement that cannot return none. */
export const only = <Row>(rows: Row[]): Row => {
	if (rows[0] === undefined) throw new Error("The statement returned no row");
	return rows[0];
};

/** As one JSON value, which for thousands of ids is several times cheaper than a row each. */
export const readIds = async (db: Db, column: PgColumn, which: SQL | undefined): Promise<string[]> =>
	only(
		await db
			.select({ ids: sql<string[]>`coalesce(json_agg(${column}), '[]')` })
			.from(column.table)
			.where(which),
	).ids;

/** Builds something once per handle, such as a prepared statement. */
export const oncePer = <Owner extends object, Made>(
	make: (owner: Owner) => Made,
): ((owner: Owner) => Made) => {
	const made = new WeakMap<Owner, Made>();
	return (owner) => {
		if (!made.has(owner)) made.set(owner, make(owner));
		return made.get(owner) as Made;
	};
};

const lockStatement = oncePer((db: Db) =>
	db
		.select({ one: sql`1` })
		.from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder("name")}, 0))`)
		.prepare("lock_named"),
);

/** Holds a named lock until the transaction ends. */
export const lockNamed = async (db: Db, name: string): Promise<void> => {
	await lockStatement(db).execute({ name });
};

/** Any number of ids as one parameter, for `column = any(...)`. */
export const uuidArray = (ids: readonly string[]): SQL => sql`${sql.param([...ids])}::uuid[]`;

/** A LIKE pattern that finds the typed text anywhere, with its own % and _ kept as text. */
export const containing = (typed: string): string => `%${typed.replace(/[\\%_]/g, "\\$&")}%`;

/** The driver's error, which Drizzle wraps. */
export const databaseErrorOf = (error: unknown): { code?: string; constraint?: string; message?: string } =>
	error instanceof Error ? ((error.cause ?? error) as object) : {};
