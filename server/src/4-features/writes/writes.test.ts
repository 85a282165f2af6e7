import { randomUUID } from "node:crypto";

import { DAY, MINUTE, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { removalEndpoints } from "@bus-console/domain/contract/removals";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { writeEndpoints } from "@bus-console/domain/contract/writes";
import { describe, expect, test } from "vitest";

import { newEmail } from "../../testing/company";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const company = await server.newCompany();
const { admin } = company;
const settle = (key, client = admin) => client.call(writeEndpoints.settle, { body: { key } });

describe("settling a key", () => {
	test("gives the reply of a POST, a PATCH and a DELETE that took effect, only to their sender", async () => {
		const [{ id }, bus] = [await company.addTrip(), await company.addBus()];
		const sale = await admin.call(
			bookingEndpoints.sell,
			{ id, body: { seats: 1 } },
			{ "idempotency-key": "sale" },
		);
		const edit = { id: bus.id, body: { name: "Renamed", updatedAt: bus.updatedAt } };
		const renamed = await admin.call(busEndpoints.update, edit, { "write-key": "edit" });
		expect(await admin.call(busEndpoints.update, edit, { "write-key": "edit" })).toEqual(renamed);
		await admin.call(busEndpoints.remove, { id: bus.id }, { "write-key": "delete" });

		expect(await settle("sale", await company.addMember("admin"))).toEqual({ isDone: false });
		expect(await settle("sale")).toEqual({ isDone: true, reply: sale });
		expect(await settle("edit")).toEqual({ isDone: true, reply: renamed });
		expect(await settle("delete")).toEqual({ isDone: true });
	});

	test("whichever of a sale and its settling comes first, the answer stays true", async () => {
		const { id } = await company.addTrip();
		const sell = (key) =>
			admin.attempt(bookingEndpoints.sell, { id, body: { seats: 1 } }, { "idempotency-key": key });
		expect(await settle("late")).toEqual({ isDone: false });
		expect(await sell("late")).toMatchObject({ status: 409, body: { code: "given_up" } });
		expect(await settle("late")).toEqual({ isDone: false });

		const races = await Promise.all(
			Array.from({ length: 20 }, (_, index) =>
				Promise.all([
					sell(`race ${index}`),
					new Promise((go) => setTimeout(go, index * 5)).then(() => settle(`race ${index}`)),
				]),
			),
		);
		for (const [sale, { isDone }] of races) expect(sale.status).toBe(isDone ? 201 : 409);
		expect((await admin.call(tripEndpoints.read, { id })).seatsSold).toBe(
			races.filter(([, { isDone }]) => isDone).length,
		);
	});

	test("a refused write did not take effect", async () => {
		const { id } = await company.addTrip();
		await admin.attempt(bookingEndpoints.sell, { id, body: { seats: 41 } }, { "idempotency-key": "refused" });
		expect(await settle("refused")).toEqual({ isDone: false });
	});

	test("a marketplace key is never shown again, but its id is, so that it can be revoked", async () => {
		const { id } = await admin.call(
			channelKeyEndpoints.create,
			{ body: { name: "Lost" } },
			{ "idempotency-key": "key" },
		);
		expect(await settle("key")).toEqual({ isDone: true, withheld: { id } });
	});

	test("an Idempotency-Key on a PATCH still means nothing", async () => {
		const { id } = await company.addBus();
		for (const name of ["One", "Two"])
			expect(
				await admin.call(busEndpoints.update, { id, body: { name } }, { "idempotency-key": "same" }),
			).toMatchObject({ name });
	});
});

test("a stale edit, and its preview, name those who edited since it was opened", async () => {
	const [asha, ravi, earlier] = [
		await company.addMember("admin"),
		await company.addMember("admin"),
		await company.addMember("admin"),
	];
	await admin.call(memberEndpoints.update, { id: asha.member.id, body: { name: "Asha" } });
	const { id } = await company.addRoute();
	const { updatedAt } = await earlier.call(routeEndpoints.update, { id, body: { nickname: "Night" } });
	server.clock.now += MINUTE;
	await asha.call(routeEndpoints.update, { id, body: { nickname: "Day" } });
	server.clock.now += MINUTE;
	await ravi.call(fareEndpoints.update, { id, body: { fare: 1200 } });

	for (const endpoint of [routeEndpoints.update, routeEndpoints.preview])
		expect((await admin.attempt(endpoint, { id, body: { fare: 1100, updatedAt } })).body).toMatchObject({
			code: "stale_edit",
			editedBy: `Asha and ${ravi.member.email}`,
		});
});

test("a stale edit of a trip names whoever changed it with its repeat", async () => {
	const other = await company.addMember("admin");
	const first = await company.addTrip({ repeatUntil: "2027-03-11" });
	const [, second] = (await admin.call(tripEndpoints.list, { query: { routeId: first.routeId } })).items;
	server.clock.now += MINUTE;
	const busId = (await company.addBus()).id;
	await other.call(tripEndpoints.update, { id: first.id, body: { busId, applyTo: "following" } });

	for (const { id, updatedAt } of [first, second!])
		expect(
			(await admin.attempt(tripEndpoints.update, { id, body: { busId: first.busId, updatedAt } })).body,
		).toMatchObject({ code: "stale_edit", editedBy: other.member.email });
});

test("a used sign-in code works again only for the client that used it, and only for its ten minutes", async () => {
	const email = newEmail();
	await server.nobody.call(authEndpoints.requestCode, { body: { email } });
	const code = server.lastCode(email);
	const verify = (key, typed = code) =>
		server.nobody.attempt(
			authEndpoints.verify,
			{ body: { email, code: typed } },
			key && { "write-key": key },
		);
	const key = randomUUID();
	await verify(key);
	const { token } = (await verify(key)).body;
	expect(await server.clientWith(token).call(authEndpoints.account)).toMatchObject({ email });

	for (const other of [undefined, randomUUID()]) expect((await verify(other)).status).toBe(422);
	expect((await verify(key, code === "000000" ? "111111" : "000000")).status).toBe(422);
	server.clock.now += 10 * MINUTE;
	expect((await verify(key)).status).toBe(422);
});

test.each([
	["bus", busEndpoints, () => company.addBus()],
	["route", routeEndpoints, () => company.addRoute()],
])("the removal of a %s says what its DELETE then does", async (noun, endpoints, add) => {
	const [unused, used] = [await add(), await add()];
	const removal = async ({ id }) => (await admin.attempt(removalEndpoints[noun], { id })).body;
	const trip = await company.addTrip({ [`${noun}Id`]: used.id, departAt: toIso(START + DAY) });
	expect(await removal(used)).toMatchObject({ code: "has_future_trips" });
	await admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });

	expect([await removal(unused), await removal(used)]).toEqual([
		{ outcome: "deleted" },
		{ outcome: "archived" },
	]);
	for (const { id } of [unused, used]) await admin.call(endpoints.remove, { id });
	expect([await removal(unused), await removal(used)]).toMatchObject([
		{ code: "not_found" },
		{ outcome: "archived" },
	]);
});
