import { DAY, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test, vi } from "vitest";

import { seedSample } from "../../stand-in/sample/seed";
import { dumpTables, mentioning } from "../../testing/table-dump";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const runOnDay = (day: number) => {
	server.clock.now = START + day * DAY;
	return server.runJob("carry-out-deletions");
};

test("a request stops sales at once, and withdrawing it opens them again", async () => {
	const { admin, addTrip } = await server.newCompany();
	const trip = await addTrip({ departAt: toIso(START + 40 * DAY) });
	const sell = async () =>
		(await admin.attempt(bookingEndpoints.sell, { id: trip.id, body: { seats: 1 } })).status;
	await admin.call(deletionEndpoints.request);
	expect(await sell()).toBe(409);
	await runOnDay(22);
	await admin.call(deletionEndpoints.withdraw);
	await runOnDay(31);
	expect(await sell()).toBe(201);
});

test("sold trips are listed, and those after the purge are cancelled a week before it", async () => {
	const { admin, addTrip } = await server.newCompany();
	const trips = [
		await addTrip({ departAt: toIso(START + 29 * DAY) }),
		await addTrip({ departAt: toIso(START + 31 * DAY) }),
	];
	for (const { id } of trips) await admin.call(bookingEndpoints.sell, { id, body: { seats: 2 } });
	const { soldTrips } = await admin.call(deletionEndpoints.request);
	expect(soldTrips.map(({ willBeCancelled }) => willBeCancelled)).toEqual([false, true]);

	const states = () =>
		Promise.all(trips.map(async ({ id }) => (await admin.call(tripEndpoints.read, { id })).state));
	await runOnDay(22.9);
	expect(await states()).toEqual(["scheduled", "scheduled"]);
	await runOnDay(23);
	expect(await states()).toEqual(["scheduled", "cancelled"]);
	expect(
		(await admin.call(bookingEndpoints.list, { query: { tripId: trips[1]!.id } })).items[0]?.status,
	).toBe("cancelled");

	server.clock.now = START + 30 * DAY;
	expect((await admin.attempt(deletionEndpoints.withdraw)).body.code).toBe("too_late");
});

test("the purge leaves nothing of the operator but its invoices, and nobody else is touched", async () => {
	const { fleet } = await seedSample(server, 45);
	const other = await server.newCompany();
	await other.admin.call(bookingEndpoints.sell, { id: (await other.addTrip()).id, body: { seats: 1 } });
	await fleet.admin.call(deletionEndpoints.request);
	const before = await dumpTables(server.db);
	const theirs = mentioning(before, fleet.operatorId);
	expect(Object.keys(theirs).length).toBeGreaterThan(15);

	await runOnDay(30);

	const after = await dumpTables(server.db);
	const { invoices, ...rest } = after;
	const theirIds = new Set(
		Object.values(theirs)
			.flat()
			.map((line) => JSON.parse(line).id),
	);
	expect(
		(JSON.stringify(rest).match(/[\da-f]{8}-[\da-f-]{27}/g) ?? []).filter((id) => theirIds.has(id)),
	).toEqual([]);
	expect(mentioning(rest, "@sample.example")).toEqual({});
	const kept = invoices!.filter((line) => line.includes(fleet.operatorId));
	expect(kept.length).toBeGreaterThan(theirs.invoices?.length ?? 0);
	expect(kept.every((line) => line.includes("Sample Travels"))).toBe(true);
	expect(mentioning(after, other.operator.id)).toEqual(mentioning(before, other.operator.id));
	expect((await fleet.admin.attempt(authEndpoints.account)).status).toBe(401);
});

test("a driver's request erases their account and keeps the company's trips", async () => {
	const { admin, addMember, addTrip } = await server.newCompany();
	const driver = await addMember("driver");
	const { id } = await addTrip({ driverMemberId: driver.member.id });
	const start = () => admin.attempt(tripEndpoints.start, { id, body: {} }, { "idempotency-key": "start" });
	const invitation = { body: { email: driver.member.email, role: "staff" } } as const;
	await start();
	await (
		await server.newCompany()
	).admin.call(memberEndpoints.invite, invitation, { "idempotency-key": "invite" });
	await driver.call(tripEndpoints.end, { id, body: {} });
	await driver.call(deletionEndpoints.eraseAccount);

	expect(mentioning(await dumpTables(server.db), driver.member.email)).toEqual({});
	// Its stored reply named the driver.
	expect((await start()).body.code).toBe("already_done");
	expect(await admin.call(tripEndpoints.read, { id })).toMatchObject({
		state: "completed",
		driverName: "Former member",
	});
	expect((await admin.attempt(deletionEndpoints.eraseAccount)).body.code).toBe("last_admin");
});

test("the admins are mailed the final invoice before their addresses go, also after a mail outage", async () => {
	const { admin, email, operator, addMember } = await server.newCompany("Closing Travels");
	await addMember("staff");
	await admin.call(deletionEndpoints.request);
	const outage = vi.spyOn(server.services, "sendMail").mockRejectedValue(new Error("SMTP is down"));
	const isStored = async () => "operators" in mentioning(await dumpTables(server.db), operator.id);
	await runOnDay(30);
	expect(await isStored()).toBe(true);

	outage.mockRestore();
	await server.runJob("carry-out-deletions");
	expect(await isStored()).toBe(false);
	const mails = server.mails.filter(({ subject }) => subject.startsWith("Closing Travels: final"));
	expect(mails).toMatchObject([
		{ to: email, text: expect.stringMatching(/Invoice INV-202704-\d+\nBilled to: Closing Travels/) },
	]);
});
