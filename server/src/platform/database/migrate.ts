import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { MIGRATION_STEPS } from "../../migration-steps/all";
import { MIGRATIONS_DIR } from "../paths";
import { StartError } from "../start-error";
import { type Database, type Db, lockNamed, only, rowsOf } from "./database";

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** The format of stored data: the number of migrations applied. */
export const FORMAT_VERSION = migrations.length;

/** Every table that any format has had. The database may hold other people's too, which are never touched. */
export const OUR_TABLES = migrations
	.flatMap((migration) => migration.sql)
	.flatMap((statement) => /^\s*CREATE TABLE "(\w+)"/.exec(statement)?.[1] ?? []);

export const refuseNewerFormat = (version: number): void => {
	if (version <= FORMAT_VERSION) return;
	throw new StartError(
		`This data is in format ${version}, from a newer Bus Console; this one reads up to format ${FORMAT_VERSION}. Upgrade to open it. Nothing was changed.`,
	);
};

/** 0 for an empty database. */
export const storedFormat = async (db: Db): Promise<number> => {
	const { isSetUp } = only(
		await rowsOf<{ isSetUp: boolean }>(
			db,
			sql`select to_regclass('format_versions') is not null as "isSetUp"`,
		),
	);
	return isSetUp
		? only(await rowsOf<{ version: number }>(db, sql`select max(version) as version from format_versions`))
				.version
		: 0;
};

/** Call inside a transaction. Processes that start together take turns. */
export const migrateTo = async (db: Db, target: number): Promise<void> => {
	await lockNamed(db, "migrations");
	const version = await storedFormat(db);
	refuseNewerFormat(version);
	if (version === 0) await db.execute(sql`create table format_versions (version integer primary key)`);
	for (const [index, migration] of migrations.slice(version, target).entries()) {
		for (const statement of migration.sql) {
			const step = /-- code step: (\w+)/.exec(statement)?.[1];
			if (step && version > 0) await MIGRATION_STEPS[step]!((query) => rowsOf(db, query));
			await db.execute(sql.raw(statement));
		}
		await db.execute(sql`insert into format_versions values (${version + index + 1})`);
	}
};

export const migrate = (database: Database): Promise<void> =>
	database.transaction((db) => migrateTo(db, FORMAT_VERSION));
