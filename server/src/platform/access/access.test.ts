import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { accessRulesOf } from "../../4-features/auth/access-rules";
import { routes } from "../../server";
import { seedSample } from "../../stand-in/sample/seed";
import { plausibleRequests } from "../../testing/plausible-requests";
import { channelClientFor, trackerClientFor } from "../../testing/sample-callers";
import { dumpTables, mentioning } from "../../testing/table-dump";
import { START, startTestServer } from "../../testing/test-server";
import { guardFor } from "./guard";

const server = await startTestServer();
const { fleet } = await seedSample(server, 40);
const { operatorId } = fleet;
const driver = (await fleet.addMember("driver", 99)).client;
const staff = (await fleet.addMember("staff", 99)).client;
const channel = await channelClientFor(server, operatorId);
const tracker = await trackerClientFor(server, operatorId);
const rival = await server.newCompany("Rival Travels");
await rival.addTrip();
const rivalsByAccess = {
	channel: await channelClientFor(server, rival.operator.id),
	tracker: await trackerClientFor(server, rival.operator.id),
	driver: await rival.addMember("driver"),
};

// The rules restated, so that a wrong `access` in the contract fails here.
const OPEN =
	/^(GET \/(health|time|settings|photos\/:photoId|track\/:token(\/map)?)|POST \/auth\/(code|verify|join))$/;
const PERSONAL = /^(\w+ \/me\b.*|POST \/auth\/sign-out|POST \/operator|GET \/cities)$/;
const FOR_DRIVERS =
	/^(GET \/trips(\/:id(\/(progress|positions|trail|boarding))?)?|POST \/trips\/:id\/(start|end|positions|boarding|problems))$/;
const FOR_STAFF = new RegExp(
	[
		String.raw`^GET /(dashboard|operator$|drivers|buses|routes|stops|(bulk-)?fare-|offers|planner|bookings|sellers|rides|positions|trips)`,
		String.raw`^(POST|PATCH) /trips(?!/:id/bookings)`,
		String.raw`^POST /bookings/:id/cancel`,
		String.raw`^DELETE /(trips|bookings)/:id/tracking-link`,
		String.raw`^\w+ /(reviews|notice)`,
	].join("|"),
);

const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;
const endpoints = routes.map(({ endpoint }) => ({ name: nameOf(endpoint), endpoint }));
const guarded = endpoints.filter(({ name }) => !OPEN.test(name));
const samplesFor = async (endpoint: Endpoint, numRuns: number, owner = operatorId) =>
	fc.sample(await plausibleRequests(server.db, owner, endpoint, START), { seed: 7, numRuns }) as never[];

describe.each(guarded)("$name", ({ name, endpoint }) => {
	const isChannel = endpoint.path.startsWith("/channel/");

	test("refuses everyone whom the rules leave out", async () => {
		const [request] = await samplesFor(endpoint, 1);
		const statusFor = async (client) => (await client.attempt(endpoint, request)).status;
		expect(await statusFor(server.nobody)).toBe(401);
		expect(await statusFor(server.clientWith("bcs_forged"))).toBe(401);
		expect(await statusFor(isChannel ? fleet.admin : channel)).toBe(403);
		expect(await statusFor(endpoint.path.startsWith("/trackers/") ? fleet.admin : tracker)).toBe(403);
		if (PERSONAL.test(name)) return;
		if (!FOR_STAFF.test(name)) expect(await statusFor(staff)).toBe(403);
		if (!FOR_DRIVERS.test(name)) expect(await statusFor(driver)).toBe(403);
		// This driver has no trip of their own.
		else if (name.includes(":id")) expect(await statusFor(driver)).toBe(404);
	});
});

test("another operator can neither read, change nor refer to our records, through any route", async () => {
	const before = mentioning(await dumpTables(server.db), operatorId);
	const ourIds = new Set(
		Object.values(before)
			.flat()
			.map((line) => JSON.parse(line).id),
	);
	const oursIn = (text: string) =>
		(text.match(/[\da-f]{8}-[\da-f-]{27}/g) ?? []).filter((id) => ourIds.has(id));

	for (const { name, endpoint } of guarded.filter(
		({ name }) => !PERSONAL.test(name) && !/deletion/.test(name),
	)) {
		const caller = rivalsByAccess[String(endpoint.access)] ?? rival.admin;
		const [own] = (await samplesFor(endpoint, 1, rival.operator.id)) as { id?: string }[];
		const answers = new Set();
		for (const request of await samplesFor(endpoint, 12)) {
			const { status, body } = await caller.attempt(endpoint, request);
			if (status !== 422) answers.add(status);
			if (status < 300) expect(oursIn(JSON.stringify(body ?? "")), name).toEqual([]);
			// Their own record in the path, with our ids in the body.
			if (name.includes(":id") && endpoint.body)
				await caller.attempt(endpoint, { ...(request as object), id: own!.id } as never);
		}
		if (name.includes(":id")) expect([...answers], name).toEqual([404]);
	}

	const after = await dumpTables(server.db);
	expect(mentioning(after, operatorId)).toEqual(before);
	expect(oursIn(JSON.stringify(mentioning(after, rival.operator.id)))).toEqual([]);
});

test("a route without an access rule stops the server from starting", async () => {
	const endpoint = { method: "GET", path: "/anything", summary: "" } as Endpoint;
	expect(() =>
		guardFor({ endpoint, handle: async () => {} }, server.db, accessRulesOf(server.services)),
	).toThrow("declares no access rule");
});

test("the OpenAPI document lists every route", async () => {
	const { paths } = (await server.app.inject("/api/openapi.json")).json();
	const listed = Object.entries(paths).flatMap(([path, methods]) =>
		Object.keys(methods as object).map(
			(method) => `${method.toUpperCase()} ${path.slice(4).replace(/\{(\w+)\}/g, ":$1")}`,
		),
	);
	expect(listed.sort()).toEqual(endpoints.map(({ name }) => name).sort());
});
