import { openAsBlob } from "node:fs";

import { authEndpoints } from "@bus-console/domain/contract/auth";
import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import { afterAll, beforeEach, expect, inject } from "vitest";

import { readConfig } from "../platform/config";
import { openInMemory } from "../platform/database/embedded";
import { openDatabase } from "../platform/database/open";
import { createClient, inProcess } from "../platform/http/client";
import type { Mail } from "../platform/mail";
import { buildServer, jobs, type ServerParts } from "../server";
import { createCompany } from "./company";
import { createPostgresDatabase, postgresUrl } from "./databases";

/** A Wednesday, 10:00 IST. Every test begins here. */
export const START = Date.parse("2027-03-10T10:00:00+05:30");

// Parsing strips what the contract does not name, so equality also proves that nothing extra leaks.
const expectContract = (endpoint: Endpoint, body: unknown) =>
	expect(body).toEqual(endpoint.reply?.parse(body));

/** The real server on a database of its own, with a clock that the test moves. Await it once, at the top of a file. */
export const startTestServer = async (
	settings: Record<string, string> = {},
	parts: Partial<ServerParts> = {},
) => {
	const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
	const config = readConfig({
		LOG_LEVEL: "error",
		SIGN_INS_PER_MINUTE: "100000",
		REQUESTS_PER_MINUTE: "10000000",
		DATABASE_URL: postgres?.url,
		...settings,
	});
	const database = postgres
		? await openDatabase(config)
		: await openInMemory({ loadDataDir: await openAsBlob(inject("template")) });
	const clock = { now: START };
	const mails: Mail[] = [];
	const { app, services } = await buildServer({
		config,
		database,
		clock: () => clock.now,
		sendMail: async (mail) => void mails.push(mail),
		...parts,
	});

	beforeEach(() => void (clock.now = START));
	afterAll(async () => {
		await app.close();
		await database.close();
		await postgres?.drop();
	});

	const clientWith = (token?: string) => createClient(inProcess(app), token, expectContract);
	const nobody = clientWith();
	const lastCode = (email: string) => /\d{6}/.exec(mails.findLast((mail) => mail.to === email)!.text)![0];
	const signIn = async (email: string) => {
		await nobody.call(authEndpoints.requestCode, { body: { email } });
		return clientWith(
			(await nobody.call(authEndpoints.verify, { body: { email, code: lastCode(email) } })).token,
		);
	};

	return {
		app,
		services,
		db: database.db,
		clock,
		mails,
		nobody,
		clientWith,
		lastCode,
		signIn,
		newCompany: (name?: string) => createCompany({ signIn, now: () => clock.now }, name),
		runJob: (name: string) => jobs.find((job) => job.name === name)!.run(services),
	};
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
