import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";

import { buildServer } from "../../server";
import { seedSample } from "../../stand-in/sample/seed";
import { spawnCommand, temporaryFolder } from "../../testing/server-process";
import { dumpTables } from "../../testing/table-dump";
import { START, startTestServer } from "../../testing/test-server";
import { readConfig } from "../config";
import { rowsOf } from "../database/database";
import { openInMemory } from "../database/embedded";
import { FORMAT_VERSION, migrate } from "../database/migrate";
import { openDatabase } from "../database/open";
import { restoreBackup } from "./restore-backup";
import { writeBackup } from "./write-backup";

const folder = temporaryFolder();
const file = join(folder, "sample.backup");
afterAll(() => rmSync(folder, { recursive: true }));

// The source is always embedded, so on PostgreSQL this file also proves the move from one to the other.
const source = await openInMemory();
await migrate(source);
await seedSample(
	await buildServer({
		config: readConfig({ LOG_LEVEL: "error" }),
		database: source,
		clock: () => START,
		sendMail: async () => {},
	}),
	10,
);
await source.db.execute(sql`update buses set description = ${'पुणे "₹" \\ \n\u2028 சென்னை 😀'}`);
await writeBackup(source, file);
const target = await startTestServer();

const inUtc = (database) =>
	database.transaction(async (db) => (await db.execute(sql`set local time zone 'UTC'`), dumpTables(db)));
const original = await inUtc(source);
await source.close();

const fileOf = (name: string, content: Buffer | string) => (
	writeFileSync(join(folder, name), content),
	join(folder, name)
);

test.each([
	["cut short", () => readFileSync(file).subarray(0, -20), "not a whole Bus Console backup"],
	["not a backup", () => "name,seats", "not a whole Bus Console backup"],
	["empty", () => "", "not a whole Bus Console backup"],
	[
		"from a newer release",
		() => gzipSync(`{"product":"bus-console","formatVersion":${FORMAT_VERSION + 1}}\n`),
		"from a newer Bus Console",
	],
])("a file that is %s is refused and changes nothing", async (name, content, message) => {
	await expect(restoreBackup(target.services.database, fileOf(name, content()))).rejects.toThrow(message);
	expect(Object.values(await dumpTables(target.db)).flat()).toEqual([]);
});

test("every row of every table comes back, is never overwritten, and leaves other people's tables alone", async () => {
	const tables = await rowsOf<{ name: string }>(
		target.db,
		sql`select tablename as name from pg_tables where schemaname = 'public'`,
	);
	expect([...Object.keys(original), "format_versions"].sort()).toEqual(tables.map(({ name }) => name).sort());
	await target.db.execute(sql`create table payroll as select 1 as paid`);
	await restoreBackup(target.services.database, file);
	expect(await rowsOf(target.db, sql`select * from payroll`)).toEqual([{ paid: 1 }]);
	expect(await inUtc(target.services.database)).toEqual(original);
	await expect(restoreBackup(target.services.database, file)).rejects.toThrow("already has data");
});

test("the commands move a database into a new folder and back out", async () => {
	const [again, DATA_DIR] = [join(folder, "again.backup"), join(folder, "data")];
	await writeBackup(target.services.database, again);
	expect(await spawnCommand(["restore", join(folder, "missing")], { DATA_DIR }).exited).toMatchObject({
		code: 1,
		output: expect.stringContaining("no such file"),
	});
	expect((await spawnCommand(["restore", again], { DATA_DIR }).exited).code).toBe(0);
	expect((await spawnCommand(["backup", again], { DATA_DIR }).exited).code).toBe(0);
	const restored = await openDatabase(readConfig({ DATA_DIR }));
	expect(await inUtc(restored)).toEqual(original);
	await restored.close();
});
