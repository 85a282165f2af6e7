import { setTimeout } from "node:timers/promises";

import { DAY, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { type SQL, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { type Db, rowsOf } from "./platform/database/database";
import { newEmail } from "./testing/company";
import { postgresUrl } from "./testing/databases";
import { companyWithChannel } from "./testing/marketplace";
import { LAST_MINUTE, offerCalls } from "./testing/offers";
import { START, startTestServer } from "./testing/test-server";

const server = await startTestServer();

// The embedded database runs one transaction at a time, so it has no races.
describe.runIf(postgresUrl)("on PostgreSQL", () => {
	const waitingCalls = async () =>
		(
			await rowsOf(
				server.db,
				sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
			)
		).length;

	/** Holds a row's lock while the calls queue up in the order given, then lets them all go. */
	const queuedBehind = async (
		row: SQL,
		calls: (() => Promise<unknown>)[],
		meanwhile = async (_db: Db) => {},
	) => {
		const answers: Promise<unknown>[] = [];
		await server.services.database.transaction(async (db) => {
			await db.execute(sql`select from ${row} for no key update`);
			for (const call of calls) {
				answers.push(call());
				while ((await waitingCalls()) < answers.length) await setTimeout(10);
			}
			await meanwhile(db);
		});
		return Promise.all(answers);
	};
	const expectUnlocked = (row: SQL) => async (db: Db) =>
		expect(await rowsOf(db, sql`select from ${row} for no key update skip locked`)).toHaveLength(1);

	test("a cancellation, like a sale, takes the day's total after the offer, so the two cannot deadlock", async () => {
		const { admin, operator, addTrip } = await server.newCompany();
		const { addOffer, sell, cancel, historyOf } = offerCalls(admin, START);
		const offer = await addOffer(LAST_MINUTE);
		const booking = await sell(await addTrip(), 28);
		await queuedBehind(
			sql`offers where id = ${offer.id}`,
			[() => cancel(booking)],
			expectUnlocked(sql`daily_sales where operator_id = ${operator.id}`),
		);
		expect((await historyOf(offer)).at(-1)).toMatchObject({
			isOn: true,
			cause: "cancellation",
			seatsSold: 0,
		});
	});

	test("of two trips' sales that both found a reference free, the second is told whose it is", async () => {
		const { addTrip, book } = await companyWithChannel(server);
		const trips = [await addTrip(), await addTrip()];
		const answers: ReturnType<typeof book>[] = [];
		await server.services.database.transaction(async (db) => {
			await db.execute(sql`lock table daily_sales`);
			for (const { id } of trips) {
				answers.push(book(id, { externalRef: "RACED" }));
				while ((await waitingCalls()) < answers.length) await setTimeout(10);
			}
		});
		const [first, second] = await Promise.all(answers);
		expect(second).toMatchObject({
			status: 409,
			body: { code: "external_ref_reused", bookingId: first!.body.id },
		});
	});

	test("a request that is withdrawn while the purge is busy with another company is not carried out", async () => {
		const [first, second] = [await server.newCompany(), await server.newCompany()];
		await first.admin.call(deletionEndpoints.request);
		server.clock.now += 1000;
		await second.admin.call(deletionEndpoints.request);
		server.clock.now = START + 30 * DAY;
		await queuedBehind(
			sql`members where operator_id = ${first.operator.id}`,
			[() => server.runJob("carry-out-deletions")],
			async () => {
				await second.admin.call(deletionEndpoints.withdraw);
				server.clock.now += 2000;
			},
		);
		expect((await first.admin.attempt(deletionEndpoints.read)).status).toBe(401);
		expect(await second.admin.call(deletionEndpoints.read)).toMatchObject({ requestedAt: null });
	});

	test("someone who has just become the last admin cannot erase their account", async () => {
		const { admin, addMember } = await server.newCompany();
		const staff = await addMember("staff");
		const answers = await queuedBehind(sql`members where id = ${staff.member.id}`, [
			() => admin.attempt(memberEndpoints.update, { id: staff.member.id, body: { role: "admin" } }),
			() => admin.attempt(memberEndpoints.leave),
			() => staff.attempt(deletionEndpoints.eraseAccount),
		]);
		expect(answers).toMatchObject([{ status: 200 }, { status: 204 }, { body: { code: "last_admin" } }]);
	});

	test.each(["bus", "route"])("an edit of a %s locks its trips in order", async (kind) => {
		const { admin, addTrip } = await server.newCompany();
		const { id, busId, routeId } = await addTrip();
		const later = await addTrip({ busId, routeId, departAt: toIso(START + 2 * DAY) });
		// A running trip keeps the bus that it left with, so only a route's edit locks it.
		if (kind === "route") await admin.call(tripEndpoints.start, { id, body: {} });
		const edit = () =>
			kind === "bus"
				? admin.call(busEndpoints.update, { id: busId, body: { seats: 44 } })
				: admin.call(routeEndpoints.update, { id: routeId, body: { fare: 1200 } });
		await queuedBehind(
			sql`trips where id = ${id}`,
			[edit],
			expectUnlocked(sql`trips where id = ${later.id}`),
		);
	});

	test("a new registration number waits for the bus's trips before it locks the bus, which a sale checks", async () => {
		const { admin, addTrip } = await server.newCompany();
		const { id, busId } = await addTrip();
		await queuedBehind(
			sql`trips where id = ${id}`,
			[() => admin.call(busEndpoints.update, { id: busId, body: { regNo: "KA02CD5678" } })],
			expectUnlocked(sql`buses where id = ${busId}`),
		);
	});

	test("renewing an invitation while it is being accepted does not put the new member out", async () => {
		const [{ admin }, email] = [await server.newCompany(), newEmail()];
		const person = await server.signIn(email);
		const invite = () => admin.attempt(memberEndpoints.invite, { body: { email, role: "staff" } });
		const { id } = (await invite()).body;
		await queuedBehind(sql`members where id = ${id}`, [
			() => person.call(memberEndpoints.join, { body: { invitationId: id } }),
			invite,
		]);
		expect((await person.call(authEndpoints.account)).member?.status).toBe("active");
	});

	test("removing an invitation while it is being accepted ends the sign-in", async () => {
		const [{ admin }, email] = [await server.newCompany(), newEmail()];
		const person = await server.signIn(email);
		const { id } = await admin.call(memberEndpoints.invite, { body: { email, role: "staff" } });
		await queuedBehind(sql`members where id = ${id}`, [
			() => person.call(memberEndpoints.join, { body: { invitationId: id } }),
			() => admin.call(memberEndpoints.remove, { id }),
		]);
		expect((await person.attempt(authEndpoints.account)).status).toBe(401);
	});
});
