import { existsSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";

import { countRowsIn } from "../platform/backup/read-backup";
import { restoreBackup } from "../platform/backup/restore-backup";
import { writeBackupOfFolder } from "../platform/backup/write-backup";
import { readConfig } from "../platform/config";
import { rowsOf } from "../platform/database/database";
import { openInMemory } from "../platform/database/embedded";
import { openDatabase } from "../platform/database/open";
import { postgresUrl } from "../testing/databases";
import { spawnCommand, startServerProcess, temporaryFolder } from "../testing/server-process";

const newFolder = () => {
	const folder = temporaryFolder();
	onTestFinished(() => rmSync(folder, { recursive: true }));
	return folder;
};

const queryBackup = async (file: string, query) => {
	const restored = await openInMemory();
	await restoreBackup(restored, file);
	return rowsOf(restored.db, query).finally(() => restored.close());
};

test.skipIf(postgresUrl)(
	"a running server is backed up whole while it sells, and backs itself up",
	async () => {
		const DATA_DIR = newFolder();
		const file = join(newFolder(), "live.backup");
		let server = await startServerProcess({ DATA_DIR });
		onTestFinished(async () => void (await server.stop("SIGKILL")));
		const company = await server.newCompany();
		let [sold, isSelling] = [0, true];
		const selling = (async () => {
			for (let trip; isSelling; sold++, await setTimeout(20)) {
				if (sold % 40 === 0) trip = await company.addTrip();
				await company.sell(trip, 1);
			}
		})();
		while (sold < 10) await setTimeout(10);
		const soldBefore = sold;
		expect(await spawnCommand(["backup", file], { DATA_DIR }).exited).toEqual({
			code: 0,
			output: `Backed up to ${file}\n`,
		});
		isSelling = false;
		await selling;
		expect(sold).toBeGreaterThan(soldBefore + 10);
		expect(readdirSync(join(file, ".."))).toEqual(["live.backup"]);
		const [{ bookings, seatsSold }] = await queryBackup(
			file,
			sql`select (select count(*)::int from bookings) as bookings, sum(seats_sold)::int as "seatsSold" from trips`,
		);
		expect(bookings).toBeGreaterThanOrEqual(soldBefore);
		expect(seatsSold).toBe(bookings);

		await server.stop();
		const BACKUP_DIR = newFolder();
		server = await startServerProcess({ DATA_DIR, BACKUP_DIR });
		await expect
			.poll(() => readdirSync(BACKUP_DIR), { timeout: 200_000 })
			.toEqual([expect.stringMatching(/\.backup$/)]);
		expect((await countRowsIn(join(BACKUP_DIR, readdirSync(BACKUP_DIR)[0]!))).bookings).toBe(sold);
	},
);

test.skipIf(postgresUrl)("a checkpoint that drops the log during the copy spoils nothing", async () => {
	const DATA_DIR = newFolder();
	const file = join(DATA_DIR, "copy.backup");
	const database = await openDatabase(readConfig({ DATA_DIR }));
	onTestFinished(() => database.close());
	await database.db.execute(
		sql`insert into job_runs select n, '2027-01-01', 0 from generate_series(1, 5000) n`,
	);
	const backingUp = writeBackupOfFolder(DATA_DIR, file);
	const hasCopiedControlFile = () =>
		readdirSync(DATA_DIR).some((name) => existsSync(join(DATA_DIR, name, "database/global/pg_control")));
	await vi.waitUntil(hasCopiedControlFile, { timeout: 100_000, interval: 1 });
	for (const statement of ["update job_runs set runs = 1", "select pg_switch_wal()", "checkpoint"])
		await database.db.execute(sql.raw(statement));
	await backingUp;
	expect(await queryBackup(file, sql`select runs, count(*)::int as rows from job_runs group by 1`)).toEqual([
		{ runs: 1, rows: 5000 },
	]);
});
