import { once } from "node:events";
import { Agent, get } from "node:http";
import { setTimeout } from "node:timers/promises";

import { HOUR } from "@bus-console/domain/calendar";
import { expect, test } from "vitest";

import { readConfig } from "../config";
import { createApp } from "./app";

test("closing answers a request that is under way, and does not wait for its connection to be used again", async () => {
	const app = createApp(readConfig({ LOG_LEVEL: "silent" }));
	app.server.keepAliveTimeout = HOUR;
	app.get("/", async () => {
		while (app.server.listening) await setTimeout(10);
		return "done";
	});
	const origin = await app.listen({ host: "127.0.0.1", port: 0 });
	const answer = once(get(origin, { agent: new Agent({ keepAlive: true }) }), "response");
	await once(app.server, "request");
	const closed = app.close();
	expect((await answer)[0].resume().statusCode).toBe(200);
	await closed;
});

test("a certificate that cannot be used is named", () => {
	for (const file of ["missing.pem", import.meta.filename])
		expect(() => createApp(readConfig({ TLS_CERT: file, TLS_KEY: file }))).toThrow(/^TLS_CERT and TLS_KEY: /);
});
