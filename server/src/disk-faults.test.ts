import { randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { authEndpoints } from "@bus-console/domain/contract/auth";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { writeEndpoints } from "@bus-console/domain/contract/writes";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { type Company, HYDERABAD_ROUTE } from "./testing/company";
import { postgresUrl } from "./testing/databases";
import { type ServerProcess, startServerProcess, temporaryFolder } from "./testing/server-process";

// One server's story, since a start takes seconds. Each test leaves it running on a healthy disk.
describe.skipIf(postgresUrl)("the embedded database's disk", () => {
	let folder: string;
	let server: ServerProcess;
	let company: Company;
	let id: string;

	const setFault = (fault: string) => writeFileSync(join(folder, "fault"), fault);
	const start = async () => {
		server = await startServerProcess({
			DATA_DIR: join(folder, "data"),
			FAULT_FILE: join(folder, "fault"),
			NODE_OPTIONS: `--import=${new URL("testing/faulty-disk.mjs", import.meta.url)}`,
		});
	};
	const admin = () => server.clientWith(company.admin.token);
	const sell = () => admin().attempt(bookingEndpoints.sell, { id, body: { seats: 1 } });
	const seatsSold = async () => (await admin().call(tripEndpoints.read, { id })).seatsSold;
	const health = () => server.clientWith().attempt(systemEndpoints.health);
	const warnings = async () => (await admin().call(systemEndpoints.warnings)).warnings;
	const DISK_FULL = {
		status: 503,
		body: { code: "disk_full", message: expect.stringContaining("disk is full") },
	};

	beforeAll(async () => {
		folder = temporaryFolder();
		setFault("windows");
		await start();
		company = await server.newCompany();
		({ id } = await company.addTrip());
	});
	afterAll(async () => {
		await server.stop();
		rmSync(folder, { recursive: true });
	});

	test("may refuse to sync directories, as on Windows", async () => {
		expect((await sell()).status).toBe(201);
		expect(await health()).toEqual({ status: 200, body: { status: "ok" } });
	});

	test("warns while it is low, refuses writes while it is full, and recovers by itself", async () => {
		const before = await seatsSold();
		setFault("low");
		expect(await warnings()).toEqual([expect.stringContaining("has 500 MB left")]);
		expect(await health()).toEqual({ status: 200, body: { status: "ok", warnings: await warnings() } });
		expect((await sell()).status).toBe(201);

		setFault("full");
		expect([await sell(), await health()]).toEqual([DISK_FULL, DISK_FULL]);
		await (await server.signIn(company.email)).call(authEndpoints.account);
		expect(await warnings()).toEqual([DISK_FULL.body.message]);
		const unanswered = { body: { key: randomUUID() } };
		expect(await admin().call(writeEndpoints.settle, unanswered)).toEqual({ isDone: false });

		setFault("");
		expect([(await sell()).status, (await health()).status, await warnings()]).toEqual([201, 200, []]);
		expect(await seatsSold()).toBe(before + 2);
	});

	test("is named when only tables cannot grow", async () => {
		setFault("tables");
		let answer;
		do
			answer = await admin().attempt(routeEndpoints.create, {
				body: { ...HYDERABAD_ROUTE, nickname: String(Math.random()) } as never,
			});
		while (answer.status === 201);
		expect([answer, await health()]).toEqual([DISK_FULL, DISK_FULL]);
		setFault("");
		expect((await sell()).status).toBe(201);
	});

	test.each([
		["log", /cannot go on: could not write to log file .*No space left on device/],
		["fsync", /cannot go on: could not fsync file .*I\/O error/],
	])("ends the process with the cause when the %s fails, and loses nothing", async (fault, cause) => {
		const before = await seatsSold();
		setFault(fault);
		await expect(sell()).rejects.toThrow();
		expect(await server.exited).toEqual({ code: 1, output: expect.stringMatching(cause) });
		setFault("");
		await start();
		// The sale that got no answer may have reached the disk.
		expect([before, before + 1]).toContain(await seatsSold());
		expect((await sell()).status).toBe(201);
	});
});
