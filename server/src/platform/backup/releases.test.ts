import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";

import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { afterAll, expect, test } from "vitest";

import { postgresUrl } from "../../testing/databases";
import { temporaryFolder } from "../../testing/server-process";
import { dumpTables } from "../../testing/table-dump";
import { startTestServer } from "../../testing/test-server";
import { readConfig } from "../config";
import { openDatabase } from "../database/open";
import { MIGRATIONS_DIR } from "../paths";
import { countRowsIn } from "./read-backup";
import { restoreBackup } from "./restore-backup";

// For each released format: a backup of the sample fleet, and the DATA_DIR that the release itself made of it
// with `restore`, packed with tar and Brotli. A release that adds a migration adds both, and its hash below.
const FOLDER = join(import.meta.dirname, "releases");
const RELEASED_MIGRATIONS = [
	"dbb78f93d521b41b31aaba79faeeb3570745dea15a2bac74e816671abfb5fe84",
	"86e16f2d52824f5a5f5aeb6055aaa4a96858c636daade100fdce3c52a60b7df4",
	"3c70acf77348fc70aefe5e22b8d5066091c517204a874dc02e54fc1d38ddca6e",
	"5eaf768c50b06da74a95835588128ef04c0fae881b3905d7996b5f1776a41947",
];
const backupOf = (format: number) => join(FOLDER, `format-${format}.backup`);

const openFolder = async (format: number) => {
	const DATA_DIR = temporaryFolder();
	const input = brotliDecompressSync(readFileSync(join(FOLDER, `format-${format}.folder.tar.br`)));
	execFileSync("tar", ["-xf", "-"], { cwd: DATA_DIR, input });
	const database = await openDatabase(readConfig({ DATA_DIR }));
	afterAll(() => database.close().then(() => rmSync(DATA_DIR, { recursive: true })));
	return database;
};

const releases = [];
for (let format = 1; format <= RELEASED_MIGRATIONS.length; format++) {
	releases.push({ format, kind: "backup", server: await startTestServer() });
	if (!postgresUrl)
		releases.push({
			format,
			kind: "folder",
			server: await startTestServer({}, { database: await openFolder(format) }),
		});
}

test("no released migration has been edited, moved or removed", () => {
	const hashes = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ hash }) => hash);
	expect(hashes.slice(0, RELEASED_MIGRATIONS.length)).toEqual(RELEASED_MIGRATIONS);
	expect(readdirSync(FOLDER)).toHaveLength(2 * RELEASED_MIGRATIONS.length);
});

test.each(releases)(
	"a $kind in format $format opens whole, and its company carries on",
	async ({ format, kind, server }) => {
		const { database } = server.services;
		if (kind === "backup") await restoreBackup(database, backupOf(format));
		const opened = Object.entries(await dumpTables(database.db)).map(([table, rows]) => [table, rows.length]);
		// These two tables' rows are now part of the trips'.
		const { trip_offers, trip_announcements, open_alerts, ...counts } = await countRowsIn(backupOf(format));
		expect(Object.fromEntries(opened)).toMatchObject({ trip_alerts: open_alerts, ...counts });

		const admin = await server.signIn("admin1@sample.example");
		const route = (await admin.call(routeEndpoints.list)).items.find(
			({ destination }) => destination === "Hyderabad",
		)!;
		expect(route).toMatchObject({ fare: 1750, distanceKm: 575 });
		expect((await admin.call(trackingEndpoints.latest)).items.length).toBeGreaterThan(0);
		const [trip] = (
			await admin.call(tripEndpoints.list, { query: { routeId: route.id, from: "2027-03-20" } })
		).items;
		await admin.call(bookingEndpoints.sell, { id: trip!.id, body: { seats: 1 } });
		expect((await admin.call(tripEndpoints.read, { id: trip!.id })).seatsSold).toBe(trip!.seatsSold + 1);
	},
);
