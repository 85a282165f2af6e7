import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { buildServer } from "../../server";
import { createCompany } from "../../testing/company";
import { createPostgresDatabase, postgresUrl } from "../../testing/databases";
import { startFaultyLink } from "../../testing/faulty-link";
import { signIn } from "../../4-features/auth/sessions";
import { readConfig } from "../config";
import { createClient, inProcess } from "../http/client";
import { openDatabase } from "./open";

const UNAVAILABLE = { status: 503, body: { code: "database_unavailable" } };

/** A server whose PostgreSQL is behind a link that can fall silent. */
const startBehindLink = async (onTestFinished) => {
	const postgres = await createPostgresDatabase();
	const link = await startFaultyLink(postgres.url);
	const config = readConfig({ DATABASE_URL: link.url, LOG_LEVEL: "silent" });
	const database = await openDatabase(config);
	const { app } = await buildServer({ config, database });
	onTestFinished(async () => {
		await app.close();
		await database.close();
		await link.refuse();
		await postgres.drop();
	});
	const { admin, addTrip } = await createCompany({
		now: Date.now,
		signIn: async (email) =>
			createClient(inProcess(app), (await database.transaction((db) => signIn(db, email, Date.now()))).token),
	});
	const { id } = await addTrip();
	return {
		link,
		database,
		id,
		health: () => admin.attempt(systemEndpoints.health),
		sell: () => admin.attempt(bookingEndpoints.sell, { id, body: { seats: 1 } }),
		seatsSold: async () => (await admin.call(tripEndpoints.read, { id })).seatsSold,
	};
};

describe.runIf(postgresUrl).concurrent("a silent PostgreSQL", () => {
	test("fails calls and health with 503, and they work again once it answers", async ({ onTestFinished }) => {
		const { link, health, sell, seatsSold } = await startBehindLink(onTestFinished);
		await link.hang();
		link.silenceOpen();
		expect(await Promise.all([sell(), health(), health()])).toMatchObject(Array(3).fill(UNAVAILABLE));
		expect(await health()).toMatchObject(UNAVAILABLE);
		await link.pass();
		expect([(await sell()).status, (await health()).status, await seatsSold()]).toEqual([201, 200, 1]);
	});

	test("costs one call when only the open connections are lost", async ({ onTestFinished }) => {
		const { link, health, sell } = await startBehindLink(onTestFinished);
		await Promise.all([health(), health(), health(), health()]);
		link.silenceOpen();
		expect(await sell()).toMatchObject(UNAVAILABLE);
		expect((await sell()).status).toBe(201);
	});

	test("frees the trip and the job that a lost connection had locked", async ({ expect, onTestFinished }) => {
		const { link, database, id, sell } = await startBehindLink(onTestFinished);
		const lost = database.unlessRunningElsewhere("job", () =>
			database.transaction(async (db) => {
				await db.execute(sql`select from trips where id = ${id} for update`);
				link.silenceOpen();
			}),
		);
		await expect(lost).rejects.toThrow();
		expect((await sell()).status).toBe(201);
		let runs = 0;
		const runJob = () => database.unlessRunningElsewhere("job", async () => void runs++).then(() => runs);
		await expect.poll(runJob, { timeout: 60_000, interval: 500 }).toBe(1);
	});

	test("is told apart from a long query, and a long job keeps its lock", async ({ onTestFinished }) => {
		const { database } = await startBehindLink(onTestFinished);
		const runs: string[] = [];
		await database.unlessRunningElsewhere("job", async () => {
			await database.db.execute(sql`select pg_sleep(22)`);
			await database.unlessRunningElsewhere("job", async () => void runs.push("second"));
			runs.push("first");
		});
		expect(runs).toEqual(["first"]);
	});
});
