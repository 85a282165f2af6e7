import { DAY, HOUR, MINUTE } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { cityEndpoints } from "@bus-console/domain/contract/cities";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { standInEndpoints } from "@bus-console/domain/contract/stand-in";
import { expect, test } from "vitest";

import { newEmail } from "../../testing/company";
import { dumpTables } from "../../testing/table-dump";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const limited = await startTestServer({ SIGN_INS_PER_MINUTE: "3" });

const ask = (email: string) => server.nobody.attempt(authEndpoints.requestCode, { body: { email } });
const answer = async (email: string, code: string) =>
	(await server.nobody.attempt(authEndpoints.verify, { body: { email, code } })).status;
const freshCode = async () => {
	const email = newEmail();
	await ask(email);
	const code = server.lastCode(email);
	return { email, code, wrong: code === "000000" ? "111111" : "000000" };
};

test("a code works once, however the address and code are typed", async () => {
	const { email, code } = await freshCode();
	expect(await answer(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`)).toBe(200);
	expect(await answer(email, code)).toBe(422);
});

test("a code lasts 10 minutes", async () => {
	const [first, second] = [await freshCode(), await freshCode()];
	server.clock.now += 10 * MINUTE - 1;
	expect(await answer(first.email, first.code)).toBe(200);
	server.clock.now += 1;
	expect(await answer(second.email, second.code)).toBe(422);
});

test.each([
	[4, 200],
	[5, 422],
])("after %i wrong tries at once, the right code gets %i", async (tries, status) => {
	const { email, code, wrong } = await freshCode();
	await Promise.all(Array.from({ length: tries }, () => answer(email, wrong)));
	expect(await answer(email, code)).toBe(status);
});

test("the reply is the same for known and unknown addresses", async () => {
	const { email } = await server.newCompany();
	expect(await ask(email)).toEqual({ status: 204, body: undefined });
	expect(await ask(newEmail())).toEqual({ status: 204, body: undefined });
});

test("an address gets 8 codes an hour, and a caller only so many a minute", async () => {
	const email = newEmail();
	const statuses = await Promise.all(Array.from({ length: 10 }, async () => (await ask(email)).status));
	expect(statuses.filter((status) => status === 204)).toHaveLength(8);
	server.clock.now += HOUR;
	expect((await ask(email)).status).toBe(204);

	const fromOneCaller = [];
	for (let count = 0; count < 4; count++)
		fromOneCaller.push(
			(await limited.nobody.attempt(authEndpoints.requestCode, { body: { email: newEmail() } })).status,
		);
	expect(fromOneCaller).toEqual([204, 204, 204, 429]);
});

test("codes and tokens are stored only as hashes", async () => {
	const { code } = await freshCode();
	const { token } = await server.signIn(newEmail());
	const stored = JSON.stringify(await dumpTables(server.db));
	expect(stored).not.toContain(`"${code}\\"`);
	expect(stored).not.toContain(token!.slice(4));
});

test("a sign-in ends on sign-out, or after 90 days without use", async () => {
	const [leaving, idle, regular] = [
		await server.signIn(newEmail()),
		await server.signIn(newEmail()),
		await server.signIn(newEmail()),
	];
	await leaving.call(authEndpoints.signOut);
	expect((await leaving.attempt(authEndpoints.account)).status).toBe(401);
	server.clock.now += 60 * DAY;
	await regular.call(authEndpoints.account);
	server.clock.now += 31 * DAY;
	expect((await idle.attempt(authEndpoints.account)).status).toBe(401);
	expect((await regular.attempt(authEndpoints.account)).status).toBe(200);
});

test("creating a company makes the same token its admin's, once", async () => {
	const person = await server.signIn(newEmail());
	const create = (taxId: string) =>
		person.attempt(operatorEndpoints.create, {
			body: { name: "Konkan Lines", baseCity: "bangalore", taxId },
		});
	expect((await create("27AAPFU0939F1ZO")).body.fields).toEqual({
		taxId: expect.stringContaining("typing mistake"),
	});
	expect((await create("27aapfu0939f 1zv")).body).toMatchObject({
		baseCity: "Bengaluru",
		taxId: "27AAPFU0939F1ZV",
	});
	expect((await person.call(authEndpoints.account)).member).toMatchObject({ role: "admin" });
	expect((await create("")).status).toBe(409);
});

test.each([
	["Bangalore", "Bengaluru"],
	["belgaum", "Belagavi"],
	["hyd", "Hyderabad"],
	["Bombay", "Mumbai"],
])("the city search reads %s as %s", async (q, name) => {
	const person = await server.signIn(newEmail());
	expect((await person.call(cityEndpoints.search, { query: { q } })).items[0]?.name).toBe(name);
});

test("a normal start has none of the stand-in's routes", async () => {
	expect((await server.nobody.attempt(standInEndpoints.signIn, { body: { role: "admin" } })).status).toBe(
		404,
	);
});
