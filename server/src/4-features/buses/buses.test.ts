import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const BUS = { regNo: "KA01AB1234", name: "Night Rider", type: "sleeper", ac: true, seats: 36 } as const;

test("a registration number is a duplicate whatever its case and spaces, but only within the company", async () => {
	const [ours, theirs] = [await server.newCompany(), await server.newCompany()];
	await ours.addBus(BUS);
	const again = await ours.admin.attempt(busEndpoints.create, { body: { ...BUS, regNo: "ka-01 ab 1234" } });
	expect(again).toMatchObject({
		status: 422,
		body: { fields: { regNo: expect.stringContaining("already") } },
	});
	expect((await ours.admin.call(busEndpoints.list)).items).toHaveLength(1);
	expect((await theirs.addBus(BUS)).regNo).toBe("KA01AB1234");
});

test("bad fields each get a sentence", async () => {
	const { admin } = await server.newCompany();
	const { status, body } = await admin.attempt(busEndpoints.create, {
		body: { ...BUS, name: " ", seats: 61, description: "x".repeat(1001) },
	});
	expect(status).toBe(422);
	expect(body.fields).toEqual({
		name: "This is required",
		seats: "Enter a whole number from 1 to 60",
		description: "Use at most 1,000 characters",
	});
});

test("pages cover every bus once, and search treats % as text", async () => {
	const { admin, addBus } = await server.newCompany();
	for (const name of ["A", "B", "B", "B", "100% Comfort"]) await addBus({ name });
	const names = [];
	let cursor: string | undefined;
	do {
		const page = await admin.call(busEndpoints.list, { query: { limit: 2, cursor } });
		names.push(...page.items.map((bus) => bus.name));
		cursor = page.nextCursor ?? undefined;
	} while (cursor);
	expect(names).toEqual(["100% Comfort", "A", "B", "B", "B"]);
	expect((await admin.call(busEndpoints.list, { query: { q: "%" } })).items).toHaveLength(1);
	expect((await admin.attempt(busEndpoints.list, { query: { cursor: "forged" } })).status).toBe(422);
});

test("the second of two edits of one version is refused, even in the same millisecond", async () => {
	const { admin, addBus } = await server.newCompany();
	const { id, updatedAt } = await addBus({ amenities: ["Blankets"] });
	const first = await admin.call(busEndpoints.update, { id, body: { name: "First", updatedAt } });
	const second = await admin.attempt(busEndpoints.update, { id, body: { name: "Second", updatedAt } });
	expect(first.amenities).toEqual(["Blankets"]);
	expect(second).toMatchObject({ status: 409, body: { code: "stale_edit" } });
});

test("a bus is erased when unused, kept while it has trips ahead, and archived once they are history", async () => {
	const { admin, addBus, addTrip } = await server.newCompany();
	const unused = await addBus();
	await admin.call(busEndpoints.remove, { id: unused.id });
	expect((await admin.attempt(busEndpoints.read, { id: unused.id })).status).toBe(404);

	const trip = await addTrip();
	expect((await admin.attempt(busEndpoints.remove, { id: trip.busId })).status).toBe(409);
	expect((await admin.attempt(busEndpoints.update, { id: trip.busId, body: { active: false } })).status).toBe(
		409,
	);
	await admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });
	await admin.call(busEndpoints.remove, { id: trip.busId });
	expect((await admin.call(busEndpoints.read, { id: trip.busId })).active).toBe(false);
});

test("fewer seats than are sold needs a confirmation, then closes sales", async () => {
	const { admin, addTrip } = await server.newCompany();
	const trip = await addTrip();
	await admin.call(bookingEndpoints.sell, { id: trip.id, body: { seats: 30 } });
	const shrink = (confirmFewerSeats: boolean) =>
		admin.attempt(busEndpoints.update, { id: trip.busId, body: { seats: 20, confirmFewerSeats } });
	expect((await shrink(false)).body.code).toBe("fewer_seats_than_sold");
	expect((await shrink(true)).status).toBe(200);
	expect(await admin.call(tripEndpoints.read, { id: trip.id })).toMatchObject({ seats: 20, seatsSold: 30 });
	expect((await admin.attempt(bookingEndpoints.sell, { id: trip.id, body: { seats: 1 } })).status).toBe(409);
});
