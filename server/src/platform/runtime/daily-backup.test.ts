import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { DAY } from "@bus-console/domain/calendar";
import { afterAll, expect, test } from "vitest";

import { temporaryFolder } from "../../testing/server-process";
import { startTestServer } from "../../testing/test-server";
import { writeBackup } from "../backup/write-backup";
import { dailyBackup } from "./daily-backup";

const { services, clock, newCompany } = await startTestServer({ LOG_LEVEL: "silent" });
const root = temporaryFolder();
afterAll(() => rmSync(root, { recursive: true }));

const backupsIn = (name: string) => {
	const folder = join(root, name);
	mkdirSync(folder);
	const written: string[] = [];
	const write = (file: string) => (written.push(file), writeBackup(services.database, file));
	return {
		folder,
		written,
		run: (writer = write) => dailyBackup(folder, writer).run(services),
		days: () =>
			readdirSync(folder)
				.map((file) => file.replace(/^bus-console-2027-|\.backup$/g, ""))
				.sort(),
	};
};

test("each day with data gets one backup, seven are kept, and other files are left alone", async () => {
	const { folder, written, run, days } = backupsIn("week");
	await run();
	expect(days()).toEqual([]);
	await newCompany();
	writeFileSync(join(folder, "mine.backup"), "");
	mkdirSync(join(folder, "bus-console-2027-03-09.backup.partial-abcdef"));
	for (let day = 0; day < 9; day++, clock.now += DAY) await run().then(() => run());
	expect(written).toHaveLength(9);
	expect(days()).toEqual(["03-12", "03-13", "03-14", "03-15", "03-16", "03-17", "03-18", "mine"]);
});

test("a clock that ran ahead costs one old backup, and its own goes first", async () => {
	await newCompany();
	const { run, days } = backupsIn("clock");
	for (let day = 0; day < 7; day++, clock.now += DAY) await run();
	clock.now += 70 * DAY;
	await run();
	clock.now -= 70 * DAY;
	await run();
	expect(days()).toEqual(["03-11", "03-12", "03-13", "03-14", "03-15", "03-16", "03-17"]);
});

test("a failure removes nothing, and admins are warned until a backup works", async () => {
	await newCompany();
	const { run, days } = backupsIn("failure");
	for (let day = 0; day < 7; day++, clock.now += DAY) await run();
	await run(() => Promise.reject(new Error("No space left")));
	expect([days()[0], services.storage.warnings()]).toEqual([
		"03-10",
		[expect.stringContaining("backup failed")],
	]);
	await run();
	expect([days()[0], services.storage.warnings()]).toEqual(["03-11", []]);
});
