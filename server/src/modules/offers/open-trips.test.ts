import { rmSync } from "node:fs";
import { join } from "node:path";

import { DAY, toIso } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { restoreBackup } from "../../platform/backup/restore-backup";
import { writeBackup } from "../../platform/backup/write-backup";
import type { Db } from "../../platform/database/database";
import { postgresUrl } from "../../testing/databases";
import { offerCalls } from "../../testing/offers";
import { temporaryFolder } from "../../testing/server-process";
import { START, startTestServer } from "../../testing/test-server";
import { trips } from "../trips/tables";
import { readOpenTrips } from "./open-trips";

const [server, restored] = [await startTestServer(), await startTestServer()];

const companyWithTwoTrips = async () => {
	const company = await server.newCompany();
	const first = await company.addTrip({ departAt: toIso(START + DAY) });
	const second = await company.addTrip({ departAt: toIso(START + 2 * DAY) });
	const sold = async (db: Db = server.db) => (await readOpenTrips(db, first)).map((trip) => trip.seatsSold);
	expect(await sold()).toEqual([0, 0]);
	return { ...company, ...offerCalls(company.admin, START), first, second, sold };
};

const setSold = (db: Db, { id }: { id: string }, seatsSold: number) =>
	db.update(trips).set({ seatsSold }).where(eq(trips.id, id));

test("the kept trips follow a sale, a move, a new trip and a cancellation", async () => {
	const { admin, addTrip, sell, first, second, sold } = await companyWithTwoTrips();
	await sell(first, 3);
	expect(await sold()).toEqual([3, 0]);
	await admin.call(tripEndpoints.update, { id: first.id, body: { departAt: toIso(START + 4 * DAY) } });
	expect(await sold()).toEqual([0, 3]);
	await sell(await addTrip({ departAt: toIso(START + 3 * DAY) }), 5);
	expect(await sold()).toEqual([0, 5, 3]);
	await admin.call(tripEndpoints.cancel, { id: second.id, body: {} });
	expect(await sold()).toEqual([5, 3]);
});

test("a transaction sees its own change, which is forgotten if it rolls back", async () => {
	const { first, sold } = await companyWithTwoTrips();
	const undone = server.services.database.transaction(async (db) => {
		await setSold(db, first, 7);
		throw new Error(`saw ${await sold(db)}`);
	});
	await expect(undone).rejects.toThrow("saw 7,0");
	expect(await sold()).toEqual([0, 0]);
});

test.runIf(postgresUrl)("a change that commits after a later one is still seen", async () => {
	const { first, second, sold } = await companyWithTwoTrips();
	await server.services.database.transaction(async (db) => {
		await setSold(db, first, 7);
		await setSold(server.db, second, 2);
		expect(await sold()).toEqual([0, 2]);
	});
	expect(await sold()).toEqual([7, 2]);
});

test("nothing kept from before a restore is shown after it", async () => {
	const folder = temporaryFolder();
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const { addTrip, sold } = await companyWithTwoTrips();
	await writeBackup(server.services.database, join(folder, "backup"));
	await addTrip({ departAt: toIso(START + 3 * DAY) });
	expect(await sold()).toEqual([0, 0, 0]);
	await restoreBackup(restored.services.database, join(folder, "backup"));
	expect(await sold(restored.db)).toEqual([0, 0]);
});
