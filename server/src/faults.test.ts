import { rmSync, writeFileSync } from "node:fs";
import { get } from "node:https";
import { createRequire } from "node:module";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { authEndpoints } from "@bus-console/domain/contract/auth";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { expect, onTestFinished, test } from "vitest";

import { readConfig } from "./platform/config";
import { openDatabase } from "./platform/database/open";
import { runJobIfDue } from "./platform/runtime/jobs";
import { HYDERABAD_ROUTE, newEmail } from "./testing/company";
import { createPostgresDatabase, postgresUrl } from "./testing/databases";
import { startFaultyLink } from "./testing/faulty-link";
import { startMailbox } from "./testing/mailbox";
import { startOsrmMock } from "./testing/osrm-mock";
import { postgresBin, startOwnPostgres } from "./testing/own-postgres";
import {
	type ServerProcess,
	spawnCommand,
	startServerProcess,
	temporaryFolder,
} from "./testing/server-process";
import { startSteadyTrade } from "./testing/steady-trade";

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

/** `disrupt` strikes twice in the middle of the trade. */
const expectNothingLostOrDoubled = async (
	first: ServerProcess,
	disrupt: (server: ServerProcess) => Promise<ServerProcess>,
) => {
	let server = first;
	const trade = await startSteadyTrade(() => server);
	const disruption = async () => {
		for (const strikeAt of [30, 90]) {
			while (trade.counts.acknowledged < strikeAt) await setTimeout(1);
			server = await disrupt(server);
		}
	};
	await Promise.all([trade.run(40), disruption()]);
	await trade.expectEachStoredOnce();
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

test("sales and positions go on while mail and routing refuse or hang, and both recover by themselves", async () => {
	// More than PostgreSQL's pool, so callers that each held a connection could never all be waiting.
	const CALLERS = 20;
	const [mailbox, osrm] = [await startMailbox(), await startOsrmMock()];
	const [mail, routing] = [await startFaultyLink(mailbox.url), await startFaultyLink(osrm.url)];
	const setLinks = (state: "pass" | "hang" | "refuse") => Promise.all([mail[state](), routing[state]()]);
	onTestFinished(async () => void (await Promise.all([setLinks("refuse"), mailbox.stop(), osrm.stop()])));
	const server = await start(
		{
			...(await newStorage()),
			// Mail waits until the test drops it, so any sale that waited for mail would never end.
			SMTP_URL: `${mail.url}?greetingTimeout=900000&socketTimeout=900000`,
			ROUTING_URL: routing.url,
			LOG_LEVEL: "debug",
		},
		{ codeFor: mailbox.codeFor },
	);
	const trade = await startSteadyTrade(() => server);
	const { admin } = trade.company;
	const mailsBefore = mailbox.messages.length;

	const askCode = (email: string) =>
		server.clientWith().attempt(authEndpoints.requestCode, { body: { email } });
	const invite = (email: string) =>
		admin.attempt(memberEndpoints.invite, { body: { email, role: "staff" } }, { "idempotency-key": email });
	const estimate = () => admin.attempt(stopEndpoints.estimate, { body: { stops: HYDERABAD_ROUTE.stops } });
	const outcomesOf = async (emails: string[], call: (email: string) => Promise<{ status: number; body }>) => [
		...new Set(
			(await Promise.all(emails.map(call))).map(
				({ status, body }) =>
					`${status} ${body.code ?? body.status}${body.mailProblem ? ", not mailed" : ""}`,
			),
		),
	];

	const invited: string[] = [];
	for (const fault of ["refuse", "hang"] as const) {
		await setLinks(fault);
		const emails = Array.from({ length: CALLERS }, () => newEmail());
		invited.push(...emails);
		const mailing = [outcomesOf(emails, askCode), outcomesOf(emails, invite)];
		if (fault === "hang") await mail.holds(2 * CALLERS);
		const estimating = outcomesOf(emails, estimate);
		if (fault === "hang") await routing.holds(CALLERS);
		await trade.run(15);
		mail.dropAll();
		expect(await Promise.all([...mailing, estimating])).toEqual([
			["503 mail_unavailable"],
			["201 invited, not mailed"],
			["503 routing_unavailable"],
		]);
	}

	await setLinks("pass");
	// Fetch opens a spare connection for each one that it gives up, and those were accepted during the hang.
	routing.dropAll();
	await expect.poll(async () => (await estimate()).body.source, { timeout: 120_000 }).toBe("osrm");
	expect(await outcomesOf(invited, invite)).toEqual(["201 invited"]);
	const listed = await admin.call(memberEndpoints.list, { query: { status: "invited" } });
	expect(listed.items.map(({ email }) => email).sort()).toEqual(invited.toSorted());
	const email = invited.at(-1)!;
	const person = await server.signIn(email);
	expect((await person.call(authEndpoints.account)).member?.role).toBe("staff");
	expect(mailbox.messages.slice(mailsBefore).map(({ to }) => to)).toEqual([[email]]);
	await trade.expectEachStoredOnce();
	expect(trade.counts.retries).toBe(0);

	const { code, output } = await server.stop();
	expect(code).toBe(0);
	expect(output).toMatch(/ECONNREFUSED.*routes\/estimate/);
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
