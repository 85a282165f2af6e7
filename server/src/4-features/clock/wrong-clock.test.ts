import { join } from "node:path";

import { DAY, HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { sql } from "drizzle-orm";
import { beforeEach, expect, test, vi } from "vitest";

import { restoreBackup } from "../../platform/backup/restore-backup";
import { tablesInOrder } from "../../platform/database/catalogue";
import { trustedTime } from "../../platform/runtime/clock-runs";
import { runJobIfDue } from "../../platform/runtime/jobs";
import { jobs } from "../../server";
import { newEmail } from "../../testing/company";
import { dumpTables, mentioning } from "../../testing/table-dump";
import { START, startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";
import { recordPayment } from "../invoices/payment";

const server = await startTestServer({ COMMISSION_PCT: "10" });

beforeEach(async () => {
	const tables = (await tablesInOrder(server.db)).map(({ name }) => sql.identifier(name));
	await server.db.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
	return () => vi.restoreAllMocks();
});

/** One turn of the scheduler: only the jobs that are due. */
const runJobsAt = async (offset: number) => {
	server.clock.now = START + offset;
	for (const job of [...jobs.filter((job) => job.goesFirst), ...jobs.filter((job) => !job.goesFirst)])
		await runJobIfDue(server.services, job);
};

const CORRECTED = HOUR;

const setUp = async () => {
	const company = await createTrader(server);
	const trip = await company.addTrip();
	await company.book(trip, 10);
	return {
		...company,
		trip,
		read: ({ id } = trip) => company.admin.call(tripEndpoints.read, { id }),
		invoices: async () => (await company.admin.call(invoiceEndpoints.list)).items.reverse(),
	};
};

test.each([2, 70])(
	"after a start %i days ahead, sold trips are on sale again, jobs resume and every click is billed",
	async (days) => {
		const { admin, channel, trip, read, book, addCampaign, click, invoices } = await setUp();
		const campaign = await addCampaign();
		await click(campaign);
		await runJobsAt(0);
		const before = await read();

		await runJobsAt(days * DAY);
		expect((await read()).state).toBe("completed");
		const { syncCursor } = await channel.call(channelEndpoints.trips);

		await runJobsAt(CORRECTED);
		expect(await read()).toEqual({ ...before, updatedAt: toIso(START + CORRECTED) });
		expect((await channel.call(channelEndpoints.trips, { query: { syncCursor } })).items).toMatchObject([
			{ onSale: true },
		]);
		expect([await invoices(), (await admin.call(noticeEndpoints.list)).items]).toEqual([[], []]);
		await book(trip, 1);
		await click(campaign);

		await runJobsAt(DAY);
		expect((await read()).state).toBe("completed");
		await runJobsAt(23 * DAY);
		expect(await invoices()).toMatchObject([
			{ period: "2027-03", marketplaceSales: 11_000, lines: [{ amount: 10 }, {}, {}] },
		]);
	},
);

test("an early invoice that was paid stays, and the next one bills what it missed", async () => {
	const { addCampaign, click, invoices, book, trip } = await setUp();
	const campaign = await addCampaign();
	await runJobsAt(0);
	await runJobsAt(70 * DAY);
	await recordPayment(server.db, (await invoices())[0]!.number, server.clock.now);
	await runJobsAt(CORRECTED);
	await click(campaign);
	await book(trip, 1);

	await runJobsAt(53 * DAY);
	expect(
		(await invoices()).map((invoice) => [invoice.period, invoice.lines[0]!.amount, invoice.marketplaceSales]),
	).toEqual([
		["2027-03", 0, 10_000],
		["2027-04", 5, 1000],
	]);
});

test("only what the clock alone did to a trip is undone, and a reopened trip takes the edits that it missed", async () => {
	const { admin, addTrip, addMember, read, trip, complete } = await setUp();
	const driver = await addMember("driver");
	const soon = { departAt: toIso(START + 5 * MINUTE) };
	const [running, ended] = [await addTrip(soon), await addTrip(soon)];
	const waiting = await addTrip({ departAt: toIso(START + 55 * MINUTE), driverMemberId: driver.member.id });
	await admin.call(tripEndpoints.start, { id: running.id, body: {} });
	await complete(ended);
	const positions = [{ lat: 12.9767, lng: 77.5713, speedKmh: 0, recordedAt: toIso(START) }];
	await driver.call(trackingEndpoints.report, { id: waiting.id, body: { positions } });
	await runJobsAt(0);

	await runJobsAt(2 * DAY);
	expect((await read(waiting)).startedAt).not.toBeNull();
	await admin.call(routeEndpoints.update, { id: trip.routeId, body: { fare: 1200, durationMin: 660 } });
	await runJobsAt(CORRECTED);
	expect([await read(running), await read(ended), await read(waiting), await read()]).toMatchObject([
		{ state: "in_progress", startedAt: toIso(START), endedAt: null },
		{ state: "completed" },
		{ state: "scheduled", startedAt: null },
		{ state: "scheduled", baseFare: 1200, arriveAt: toIso(START + 17 * HOUR) },
	]);
});

test("an offer that seemed expired comes back, still on where it was between its thresholds", async () => {
	const { admin, channel, trip, book } = await setUp();
	const terms = { type: "last_minute", value: 10, windowHours: 24, startOccPct: 40, stopOccPct: 70 } as const;
	const { id } = await admin.call(offerEndpoints.create, {
		body: { name: "Tonight", ...terms, validFrom: "2027-03-10", validTo: "2027-03-20" },
	});
	await book(trip, 12);
	await runJobsAt(0);
	const fare = async () => (await channel.call(channelEndpoints.quote, { id: trip.id })).fare;
	const discounted = await fare();
	expect(discounted).toBeLessThan(1000);

	await runJobsAt(70 * DAY);
	const { syncCursor } = await channel.call(channelEndpoints.offers);
	await runJobsAt(CORRECTED);
	expect(await fare()).toBe(discounted);
	expect((await channel.call(channelEndpoints.offers, { query: { syncCursor } })).items).toMatchObject([
		{ id, status: "active" },
	]);
	expect((await admin.call(noticeEndpoints.list)).items).toEqual([]);
});

test("what people did under the wrong clock stays, dated at the correction", async () => {
	// Ids are made from the system's time.
	vi.spyOn(Date, "now").mockImplementation(() => server.clock.now);
	const { admin, channel, addTrip, sell, trip } = await setUp();
	const later = await addTrip({ departAt: toIso(START + 80 * DAY) });
	const review = (externalRef: string) =>
		channel.call(reviewEndpoints.push, { body: { externalRef, tripId: trip.id, rating: 5 } });
	await runJobsAt(0);
	await runJobsAt(70 * DAY);
	const sale = await sell(later, 2);
	await review("early");
	await admin.call(noticeEndpoints.markReadUpTo, {
		id: (await admin.call(noticeEndpoints.list)).items[0]!.id,
	});

	await runJobsAt(CORRECTED);
	const { id: reviewId } = await review("after");
	expect((await admin.call(noticeEndpoints.list)).items).toMatchObject([
		{ reviewId, read: false },
		{ kind: "new_review" },
	]);
	expect((await admin.call(dashboardEndpoints.read)).seatsSoldToday).toBe(12);
	await admin.call(bookingEndpoints.cancel, { id: sale.id });
	expect((await admin.call(dashboardEndpoints.read)).seatsSoldToday).toBe(10);
	expect(mentioning(await dumpTables(server.db), toIso(START + 70 * DAY).slice(0, 10))).toEqual({});
});

test("nothing is deleted on the clock's word: sign-ins, notices and a pending company are whole afterwards", async () => {
	const { admin, channel, addTrip, sell, trip, read } = await setUp();
	const afterPurge = await addTrip({ departAt: toIso(START + 40 * DAY) });
	await sell(afterPurge, 2);
	await channel.call(reviewEndpoints.push, { body: { externalRef: "R", tripId: trip.id, rating: 5 } });
	await admin.call(memberEndpoints.invite, { body: { email: newEmail(), role: "staff" } });
	await admin.call(deletionEndpoints.request);
	await runJobsAt(0);
	const seen = async () => [
		await admin.call(memberEndpoints.list),
		(await admin.call(noticeEndpoints.list)).items,
	];
	const before = await seen();

	for (const days of [25, 100]) {
		await runJobsAt(days * DAY);
		if (days > 30) expect((await channel.attempt(channelEndpoints.trips)).status).toBe(401);
		await runJobsAt(CORRECTED);
	}
	expect(await seen()).toEqual(before);
	await admin.call(deletionEndpoints.withdraw);
	expect(await read(afterPurge)).toMatchObject({ state: "scheduled", seatsSold: 2 });
	await channel.call(channelEndpoints.quote, { id: afterPurge.id });
});

test("after real downtime a pending company closes at once and is purged a day later, sparing who has moved on", async () => {
	const { admin, email, operator, addMember } = await setUp();
	const staff = await addMember("staff");
	await admin.call(deletionEndpoints.request);
	await runJobsAt(0);
	await runJobsAt(31 * DAY);
	expect((await admin.attempt(authEndpoints.account)).status).toBe(401);
	const movedOn = await server.signIn(email);
	await movedOn.call(operatorEndpoints.create, { body: { name: "Next", baseCity: "Pune" } });

	await runJobsAt(32 * DAY);
	const tables = await dumpTables(server.db);
	expect([Object.keys(mentioning(tables, operator.id)), mentioning(tables, staff.member.email)]).toEqual([
		["invoices"],
		{},
	]);
	expect((await movedOn.call(authEndpoints.account)).company?.name).toBe("Next");
});

test("a clock that is itself behind undoes nothing", async () => {
	const { read, invoices } = await setUp();
	await runJobsAt(0);
	await runJobsAt(30 * DAY);
	const before = [await read(), await invoices()];
	const logged = vi.spyOn(server.services.log, "error").mockImplementation(() => {});
	await runJobsAt(-300 * DAY);
	expect(logged).toHaveBeenCalledOnce();
	await runJobsAt(30 * DAY + MINUTE);
	expect([await read(), await invoices()]).toEqual(before);
});

test("the first start after an upgrade from 0.2.0 does not trust a clock that is far ahead either", async () => {
	await restoreBackup(
		server.services.database,
		join(import.meta.dirname, "../../platform/backup/releases/format-2.backup"),
	);
	server.clock.now = START + 70 * DAY;
	expect(await trustedTime(server.services)).toBeLessThan(START + DAY);
});
