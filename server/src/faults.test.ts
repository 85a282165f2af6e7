import { rmSync, writeFileSync } from "node:fs";
import { get } from "node:https";
import { createRequire } from "node:module";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { HOUR, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, onTestFinished, test } from "vitest";

import { readConfig } from "./platform/config";
import { openDatabase } from "./platform/database/open";
import { runJobIfDue } from "./platform/jobs";
import { newEmail } from "./testing/company";
import { createPostgresDatabase, postgresUrl } from "./testing/databases";
import { startMailbox } from "./testing/mailbox";
import { postgresBin, startOwnPostgres } from "./testing/own-postgres";
import {
	type ServerProcess,
	spawnCommand,
	startServerProcess,
	temporaryFolder,
} from "./testing/server-process";

const newStorage = async () => {
	const DATA_DIR = temporaryFolder();
	const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
	onTestFinished(async () => {
		await postgres?.drop();
		rmSync(DATA_DIR, { recursive: true });
	});
	return { DATA_DIR, ...(postgres && { DATABASE_URL: postgres.url }) };
};

const start = async (...args: Parameters<typeof startServerProcess>) => {
	const server = await startServerProcess(...args);
	onTestFinished(async () => void (await server.stop("SIGKILL")));
	return server;
};

/** Sells and reports on four buses at once, retrying as the app does, while `disrupt` strikes twice in the middle. */
const expectNothingLostOrDoubled = async (
	first: ServerProcess,
	disrupt: (server: ServerProcess) => Promise<ServerProcess>,
) => {
	const ROUNDS = 40;
	let server = first;
	let acknowledged = 0;
	const company = await server.newCompany();
	const admin = () => server.clientWith(company.admin.token);
	const persistently = async (endpoint, request, headers?) => {
		for (;;) {
			const answer = await admin()
				.attempt(endpoint, request, headers)
				.catch(() => undefined);
			if (answer && answer.status < 300) return answer.body;
			expect(answer?.status ?? 503, JSON.stringify(answer?.body)).toBe(503);
			await setTimeout(50);
		}
	};

	const began = Date.now() - HOUR;
	const trips = await Promise.all([1, 2, 3, 4].map(() => company.addTrip()));
	const load = trips.map(async ({ id }) => {
		await persistently(tripEndpoints.start, { id, body: { at: toIso(began) } });
		const bookingIds = [];
		for (let round = 0; round < ROUNDS; round++) {
			bookingIds.push(
				(
					await persistently(
						bookingEndpoints.sell,
						{ id, body: { seats: 1 } },
						{ "idempotency-key": `${id} ${round}` },
					)
				).id,
			);
			const position = {
				lat: 12.98 + round * 0.004,
				lng: 77.57,
				speedKmh: 50,
				recordedAt: toIso(began + (round + 1) * 30_000),
			};
			await persistently(trackingEndpoints.report, { id, body: { positions: [position] } });
			acknowledged++;
		}
		return { id, bookingIds };
	});
	const disruption = async () => {
		for (const strikeAt of [30, 90]) {
			while (acknowledged < strikeAt) await setTimeout(1);
			server = await disrupt(server);
		}
	};

	const [results] = await Promise.all([Promise.all(load), disruption()]);
	for (const { id, bookingIds } of results) {
		const stored = await persistently(bookingEndpoints.list, { query: { tripId: id } });
		expect(stored.items.map((booking) => booking.id).sort()).toEqual(bookingIds.sort());
		expect(await persistently(tripEndpoints.read, { id })).toMatchObject({
			seatsSold: ROUNDS,
			revenue: ROUNDS * 1000,
		});
		expect((await persistently(trackingEndpoints.positions, { id })).items).toHaveLength(ROUNDS);
	}
};

test(
	"kill -9 under load loses nothing that was acknowledged, and nothing happens twice",
	{ timeout: 300_000 },
	async () => {
		const storage = await newStorage();
		await expectNothingLostOrDoubled(await start(storage), async (server) => {
			await server.stop("SIGKILL");
			return start(storage);
		});
	},
);

test.runIf(postgresBin)(
	"the server rides out a crash of PostgreSQL by itself",
	{ timeout: 300_000 },
	async () => {
		const postgres = await startOwnPostgres();
		onTestFinished(async () => void (await postgres.remove()));
		await expectNothingLostOrDoubled(await start({ DATABASE_URL: postgres.url }), async (server) => {
			await postgres.crash();
			await postgres.start();
			return server;
		});
	},
);

test("sign-in says when mail is down, recovers by itself, logs no secret, and the server stops cleanly", async () => {
	let mailbox = await startMailbox();
	const server = await start(
		{ ...(await newStorage()), SMTP_URL: mailbox.url, LOG_LEVEL: "debug" },
		{ codeFor: (email) => mailbox.codeFor(email) },
	);
	const email = newEmail();
	await mailbox.stop();
	for (let attempt = 0; attempt < 10; attempt++) {
		expect(await server.clientWith().attempt(authEndpoints.requestCode, { body: { email } })).toMatchObject({
			status: 503,
			body: { code: "mail_unavailable" },
		});
	}
	mailbox = await startMailbox(mailbox.port);
	onTestFinished(mailbox.stop);
	const person = await server.signIn(email);
	expect((await person.call(authEndpoints.account)).email).toBe(email);

	const { code, output } = await server.stop();
	expect(code).toBe(0);
	expect(output).not.toContain(person.token);
	expect(output).not.toMatch(new RegExp(`[ "]${await mailbox.codeFor(email)}\\b`));
});

test("plain HTTP is refused off loopback, and a certificate turns on HTTPS", async () => {
	const storage = await newStorage();
	expect(await spawnCommand([], { ...storage, HOST: "0.0.0.0" }).exited).toMatchObject({
		code: 1,
		output: expect.stringContaining("TLS_CERT"),
	});

	// smtp-server ships a self-signed pair for localhost.
	const { key, cert } = createRequire(import.meta.url)("smtp-server/lib/tls-options")();
	const [TLS_KEY, TLS_CERT] = [join(storage.DATA_DIR, "key.pem"), join(storage.DATA_DIR, "cert.pem")];
	writeFileSync(TLS_KEY, key);
	writeFileSync(TLS_CERT, cert);
	const { origin } = await start({ ...storage, TLS_KEY, TLS_CERT });
	const response = await new Promise((resolve, reject) =>
		get(`${origin}/api/health`, { rejectUnauthorized: false }, resolve).on("error", reject),
	);
	expect(response).toMatchObject({
		statusCode: 200,
		headers: { "strict-transport-security": expect.any(String) },
	});
});

test.runIf(postgresUrl)(
	"two processes that start together migrate once, and run each turn of a job once",
	async () => {
		const config = readConfig(await newStorage());
		const databases = await Promise.all([openDatabase(config), openDatabase(config)]);
		onTestFinished(async () => void (await Promise.all(databases.map((database) => database.close()))));
		let [now, runs] = [Date.parse("2027-03-10T10:00:01+05:30"), 0];
		const job = { name: "count", cron: "*/5 * * * *", run: async () => void runs++ };
		const tick = () =>
			Promise.all(databases.map((database) => runJobIfDue({ database, clock: () => now } as never, job)));
		for (let minute = 0; minute < 11; minute++, now += 60_000) await tick();
		expect(runs).toBe(3);
	},
);
