import { randomUUID } from "node:crypto";

import { MINUTE } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { formatJoinCode, joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { WRITE_KEY_HEADER } from "@bus-console/domain/contract/writes";
import { beforeEach, expect, test } from "vitest";

import { dumpTables } from "../../testing/table-dump";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

let client = 0;
beforeEach(() => void client++);

const join = (code: string, headers = {}, remoteAddress = `127.0.1.${client}`) =>
	server.app.inject({ method: "POST", url: "/api/auth/join", payload: { code }, headers, remoteAddress });
const statusOf = async (...call: Parameters<typeof join>) => (await join(...call)).statusCode;
const isSignedIn = async (phone) => (await phone.attempt(authEndpoints.account)).status === 200;

const newDriver = async (name = "Ravi", given?) => {
	const company = given ?? (await server.newCompany());
	const { admin } = company;
	const { id } = await admin.call(joinCodeEndpoints.addDriver, { body: { name, phone: "98765 43210" } });
	const newCode = async () => (await admin.call(joinCodeEndpoints.issue, { id })).code;
	const signIn = async () => server.clientWith((await join(await newCode())).json().token);
	return { company, admin, id, newCode, signIn };
};

test("a driver joins with the code as it is shown, and finds the trip that was waiting", async () => {
	const { company, admin, id, newCode } = await newDriver();
	const trip = await company.addTrip({ driverMemberId: id });
	const code = await newCode();
	expect(JSON.stringify(await dumpTables(server.db))).not.toContain(code);

	const { token, member } = (await join(formatJoinCode(code))).json();
	expect(member).toMatchObject({ id, role: "driver", status: "active", email: "", name: "Ravi" });
	expect((await server.clientWith(token).call(tripEndpoints.list)).items).toMatchObject([{ id: trip.id }]);
	expect(await admin.call(tripEndpoints.read, trip)).toMatchObject({ driverPhone: "+919876543210" });
});

test("a code works once, even for two phones at a time, and again only for the phone that lost its reply", async () => {
	const code = await (await newDriver()).newCode();
	const phones = [0, 1].map(() => ({ [WRITE_KEY_HEADER]: randomUUID() }));
	const first = await Promise.all(phones.map((headers) => statusOf(code, headers)));
	expect(first.toSorted()).toEqual([200, 422]);
	expect(await Promise.all(phones.map((headers) => statusOf(code, headers)))).toEqual(first);
	expect(await statusOf(code)).toBe(422);
});

test("a code ends after 15 minutes, with the next code, and with its driver's removal", async () => {
	const { admin, id, newCode } = await newDriver();
	const [replaced, expired] = [await newCode(), await newCode()];
	expect(await statusOf(replaced)).toBe(422);
	server.clock.now += 15 * MINUTE;
	expect(await statusOf(expired)).toBe(422);
	const last = await newCode();
	await admin.call(memberEndpoints.remove, { id });
	expect(await statusOf(last)).toBe(422);
	expect((await admin.attempt(joinCodeEndpoints.issue, { id })).status).toBe(409);
});

test("ten wrong codes shut out their sender alone, and right ones do not count", async () => {
	const { newCode } = await newDriver();
	for (let count = 0; count < 12; count++) expect(await statusOf(await newCode())).toBe(200);
	const guesses = await Promise.all(Array.from({ length: 12 }, () => statusOf("000000000000")));
	expect(guesses.toSorted()).toEqual([...Array(10).fill(422), 429, 429]);
	const code = await newCode();
	expect(await statusOf(code)).toBe(429);
	expect(await statusOf(code, {}, "127.0.2.1")).toBe(200);
});

test("a code makes only a driver, and never opens an account that has an email", async () => {
	const { company, admin, id, signIn } = await newDriver();
	for (const role of ["admin", "staff", "driver"])
		expect(
			(await admin.attempt(joinCodeEndpoints.issue, (await company.addMember(role)).member)).status,
		).toBe(409);
	for (const body of [{ role: "admin" }, { role: "staff" }, { name: "" }])
		expect((await admin.attempt(memberEndpoints.update, { id, body })).status).toBe(422);

	const phone = await signIn();
	const found = () => phone.attempt(operatorEndpoints.create, { body: { name: "Mine", baseCity: "Pune" } });
	expect((await found()).status).toBe(409);
	await phone.call(memberEndpoints.leave);
	expect((await found()).status).toBe(401);
});

test("a new phone signs the old one out, once its code is used", async () => {
	const { newCode, signIn } = await newDriver();
	const old = await signIn();
	await newCode();
	expect(await isSignedIn(old)).toBe(true);
	expect(await isSignedIn(await signIn())).toBe(true);
	expect(await isSignedIn(old)).toBe(false);
});

test("erasing one such driver leaves no name or phone, and leaves the others alone", async () => {
	const { company, admin, id, signIn } = await newDriver();
	const other = await newDriver("Salim", company);
	const othersPhone = await other.signIn();
	await (await signIn()).call(deletionEndpoints.eraseAccount);
	expect(await admin.call(memberEndpoints.read, { id })).toMatchObject({
		name: "Former member",
		phone: "",
		status: "removed",
	});
	expect((await othersPhone.call(authEndpoints.account)).member).toMatchObject({ name: "Salim" });
});

test("namesakes without an email are each listed once, page by page", async () => {
	const { company, admin } = await newDriver();
	await newDriver("Ravi", company);
	const ids: string[] = [];
	for (let cursor; cursor !== null;) {
		const page = await admin.call(memberEndpoints.list, { query: { limit: 1, ...(cursor && { cursor }) } });
		ids.push(page.items[0].id);
		cursor = page.nextCursor;
	}
	expect([ids.length, new Set(ids).size]).toEqual([3, 3]);
});
