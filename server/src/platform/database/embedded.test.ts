import fs from "node:fs";

import { sql } from "drizzle-orm";
import { afterAll, describe, expect, test, vi } from "vitest";

import { postgresUrl } from "../../testing/databases";
import { spawnCommand, temporaryFolder } from "../../testing/server-process";
import { readConfig } from "../config";
import { only, rowsOf } from "./database";
import { FORMAT_VERSION } from "./migrate";
import { connect, openDatabase } from "./open";

describe.skipIf(postgresUrl)("the embedded database", () => {
	const config = readConfig({ DATA_DIR: temporaryFolder() });
	afterAll(() => fs.rmSync(config.DATA_DIR, { recursive: true }));

	test("reaches the disk on every commit", async () => {
		const database = await openDatabase(config);
		const fsync = vi.spyOn(fs, "fsyncSync");
		for (let commit = 0; commit < 10; commit++) {
			const before = fsync.mock.calls.length;
			await database.transaction((db) =>
				db.execute(sql`insert into job_runs values (${`job ${commit}`}, '2027-01-01', 0)`),
			);
			expect(fsync.mock.calls.length).toBeGreaterThan(before);
		}
		fsync.mockRestore();
		await database.close();
	});

	test("runs with its full cache, though it was made with a small one", async () => {
		const database = await openDatabase(config);
		expect(await rowsOf(database.db, sql`show shared_buffers`)).toEqual([{ shared_buffers: "128MB" }]);
		await database.close();
	});

	test("is still PostgreSQL 19, the only version that opens the folders of released versions", async () => {
		const database = await openDatabase(config);
		expect(
			only(await rowsOf<{ server_version: string }>(database.db, sql`show server_version`)).server_version,
		).toMatch(/^19\./);
		await database.close();
	});

	test("refuses a second server on its folder", async () => {
		const database = await openDatabase(config);
		expect(await spawnCommand([], { DATA_DIR: config.DATA_DIR }).exited).toMatchObject({
			code: 1,
			output: expect.stringContaining("Another Bus Console is using"),
		});
		await database.close();
	});

	test("leaves data from a newer release untouched", async () => {
		const newer = await openDatabase(config);
		await newer.db.execute(sql`insert into format_versions values (${FORMAT_VERSION + 1})`);
		await newer.close();
		await expect(openDatabase(config)).rejects.toThrow("from a newer Bus Console");
		const database = await connect(config);
		expect(await rowsOf(database.db, sql`select 1 from job_runs`)).toHaveLength(10);
		await database.close();
	});
});
