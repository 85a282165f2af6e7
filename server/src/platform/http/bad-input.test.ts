import { busEndpoints } from "@bus-console/domain/contract/buses";
import { type Endpoint, fillPath } from "@bus-console/domain/contract/endpoint";
import fc from "fast-check";
import { expect, test } from "vitest";

import { routes } from "../../server";
import { seedSample } from "../../stand-in/sample/seed";
import { plausibleRequests } from "../../testing/plausible-requests";
import { channelClientFor, trackerClientFor } from "../../testing/sample-callers";
import { START, startTestServer } from "../../testing/test-server";
import { encodeCursor } from "../database/keyset";

const server = await startTestServer();
const { fleet } = await seedSample(server, 10);

const NASTY = [
	null,
	true,
	[],
	{},
	[[]],
	[null],
	{ length: 1e9 },
	"",
	" ",
	0,
	-1,
	0.001,
	2 ** 31,
	2 ** 53,
	1e308,
	-1e308,
	5e-324,
	"1e999",
	"NaN",
	"\0",
	"a\0b",
	"\ud800",
	"\u202e😀\u200d",
	"constructor",
	"__proto__",
	"'; drop table trips; --",
	"%_\\",
	"x".repeat(5000),
	"0000-00-00",
	"0001-01-01",
	"1970-01-01",
	"2199-12-31",
	"9999-12-31",
	"2027-02-30",
	"0000-01",
	"9999-12",
	"1970-01-01T00:00:00+23:59",
	"2199-12-31T23:59:59-23:59",
	"9999-12-31T23:59:59Z",
	"2027-03-10T25:00:00Z",
	"00000000-0000-0000-0000-000000000000",
];
const NASTY_CURSORS = [
	null,
	[],
	[0],
	["\0"],
	[8e15, "x"],
	[-8e15, "x"],
	[1.5, "x"],
	["x", "y"],
	["x", "y", "z"],
	{ since: "x" },
].map(encodeCursor);

const pathsIn = (value: unknown): string[][] =>
	typeof value === "object" && value !== null
		? Object.entries(value).flatMap(([key, inner]) => [
				[key],
				...pathsIn(inner).map((path) => [key, ...path]),
			])
		: [];

const withValueAt = (value, [key, ...rest]: string[], replacement: unknown) =>
	key === undefined
		? replacement
		: Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
				[key]: withValueAt(value[key], rest, replacement),
			});

// Calls that end the caller's own access are given someone who can be spared, and deletion goes last.
const endpoints = routes
	.map(({ endpoint }) => endpoint)
	.sort(
		(a, b) =>
			Number(a.method === "DELETE" || /deletion/.test(a.path)) -
			Number(b.method === "DELETE" || /deletion/.test(b.path)),
	);
let admins = 1;
const callerFor = async ({ access, path }: Endpoint) => {
	if (access === "channel") return channelClientFor(server, fleet.operatorId);
	if (access === "tracker") return trackerClientFor(server, fleet.operatorId);
	const isRisky = /^\/(me|auth|members)\b/.test(path);
	return isRisky ? (await server.newCompany(`Spare ${admins++}`)).admin : fleet.admin;
};

test.each(endpoints.filter(({ path }) => !path.includes(":photoId")))(
	"$method $path never fails on odd values",
	async (endpoint) => {
		const caller = server.clientWith((await callerFor(endpoint)).token);
		const requests = await plausibleRequests(server.db, fleet.operatorId, endpoint, START);
		const spoiled = fc.tuple(requests, fc.nat(), fc.constantFrom(...NASTY)).map(([request, pick, value]) => {
			const paths = pathsIn({ query: request.query, body: request.body }).filter((path) => path.length > 1);
			return paths.length === 0 ? request : withValueAt(request, paths[pick % paths.length]!, value);
		});
		const cursors = fc.tuple(requests, fc.constantFrom(...NASTY_CURSORS)).map(([request, cursor]) => ({
			...request,
			query: { ...(request.query as object), cursor, syncCursor: cursor },
		}));
		const hasInput = Boolean(endpoint.query ?? endpoint.body);

		await fc.assert(
			fc.asyncProperty(
				fc.oneof(
					{ weight: 6, arbitrary: spoiled },
					{ weight: 2, arbitrary: requests },
					{ weight: 1, arbitrary: cursors },
				),
				async (request) => {
					const body = endpoint.consumes && request.body !== undefined ? String(request.body) : request.body;
					const answer = await caller.attempt(endpoint, { ...request, body });
					expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(500);
				},
			),
			{
				seed: Number(process.env.SEED ?? 1),
				numRuns: hasInput ? Number(process.env.RUNS ?? 60) : 5,
				endOnFailure: true,
			},
		);
	},
);

const MALFORMED = {
	"cut short": ['{"name":', "application/json"],
	"a bare value": ["7", "application/json"],
	"a poisoned prototype": ['{"__proto__":{"admin":true}}', "application/json"],
	"nested 200,000 deep": ["[".repeat(200_000) + "]".repeat(200_000), "application/json"],
	"over the size limit": [JSON.stringify({ name: "x".repeat(3_000_000) }), "application/json"],
	"of another type": ["<bus/>", "application/xml"],
	"a broken form": ["--x\r\nbroken", "multipart/form-data; boundary=x"],
};

test.each(Object.entries(MALFORMED))(
	"a body that is %s is refused with a message, on every route",
	async (_name, [payload, type]) => {
		for (const endpoint of endpoints.filter(({ body, consumes }) => body ?? consumes)) {
			const [request] = fc.sample(await plausibleRequests(server.db, fleet.operatorId, endpoint, START), {
				seed: 1,
				numRuns: 1,
			});
			const token = ["channel", "tracker"].includes(String(endpoint.access))
				? (await callerFor(endpoint)).token
				: fleet.admin.token;
			const response = await server.app.inject({
				method: endpoint.method,
				url: `/api${fillPath(endpoint.path, request!)}`,
				headers: { authorization: `Bearer ${token}`, "content-type": type, "idempotency-key": endpoint.path },
				payload,
			});
			expect(String(response.statusCode), `${endpoint.path} ${response.body}`).toMatch(/^4/);
			expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
		}
	},
);

test("a POST repeated with its Idempotency-Key takes effect once, and the key fits no other request", async () => {
	const { admin } = await server.newCompany();
	const body = { regNo: "MZU 8954", name: "Once", type: "seater", ac: false, seats: 30 } as const;
	const key = { "idempotency-key": "one" };
	const replies = await Promise.all([1, 2, 3].map(() => admin.call(busEndpoints.create, { body }, key)));
	expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
	expect(
		(await admin.attempt(busEndpoints.create, { body: { ...body, name: "Other" } }, key)).body.code,
	).toBe("idempotency_key_reused");
	expect((await admin.call(busEndpoints.list)).items).toHaveLength(1);
});

test("a page's content policy allows no outside host and no inline script, and the API's allows nothing", async () => {
	const [page, api] = [await server.app.inject("/"), await server.app.inject("/api/health")];
	expect(page.headers["content-security-policy"]).toMatch(/^default-src 'self';/);
	expect(page.headers["content-security-policy"]).not.toMatch(/https?:|script-src|unsafe-eval/);
	expect(api.headers["content-security-policy"]).toBe("default-src 'none';frame-ancestors 'none'");
	for (const { headers } of [page, api]) expect(headers["x-content-type-options"]).toBe("nosniff");
});
