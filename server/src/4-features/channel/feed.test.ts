import { setImmediate } from "node:timers/promises";

import { addDays, DAY, dayOf, HOUR, toIso } from "@bus-console/domain/calendar";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { trips } from "../../1-records/tables/trips";
import { postgresUrl } from "../../testing/databases";
import { companyWithChannel, mirrorOf } from "../../testing/marketplace";
import { START, startTestServer } from "../../testing/test-server";

// The clock stands still unless a test moves it, so every change here has the same timestamp as the others.
const server = await startTestServer();
const SEASON = { validFrom: "2027-03-01", validTo: "2027-03-12" };
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

const setUp = async (days: number, query = {}) => {
	const company = await companyWithChannel(server);
	const { routeId } = await company.addTrip({ repeatUntil: `2027-03-${9 + days}` });
	const mirror = mirrorOf(company.channel, "trips", query);
	const ids = idsOf(await mirror.sync());
	expect(ids).toHaveLength(days);
	return { ...company, routeId, mirror, ids };
};

test("a page of trips with very many stops ends early, and the next carries on", async () => {
	const { channel, admin, addRoute, addBus } = await companyWithChannel(server);
	const stops = Array.from({ length: 200 }, (_, order) => ({
		name: `Stop ${order}`,
		lat: 13 + order / 50,
		lng: 77.6,
		kind: "both",
		offsetMin: order,
	}));
	const [routeId, busId] = [(await addRoute({ stops })).id, (await addBus()).id];
	const departAt = START + HOUR;
	await admin.call(tripEndpoints.create, {
		body: { routeId, busId, departAt: toIso(departAt), repeatUntil: addDays(dayOf(departAt), 79) },
	});
	const mirror = mirrorOf(channel, "trips", { limit: 500 });
	const pages = [await mirror.readPage(), await mirror.readPage()];
	expect(pages.map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
		[75, true],
		[5, false],
	]);
	expect(mirror.records.size).toBe(80);
});

test("a copy filtered by city is reset when a route leaves that city, but not when one is added", async () => {
	const { admin, addTrip, routeId, mirror } = await setUp(2, { origin: "Bangalore" });
	await admin.call(routeEndpoints.update, { id: routeId, body: { destination: "Pune" } });
	await addTrip();
	expect(await mirror.sync()).toHaveLength(3);

	await admin.call(routeEndpoints.update, { id: routeId, body: { origin: "Mysuru" } });
	await expect(mirror.sync()).rejects.toThrow("sync_reset");
	mirror.syncCursor = undefined;
	expect(await mirror.sync()).toHaveLength(1);
});

test("sales, repricing and cancellations arrive once each, and then nothing does", async () => {
	const { admin, channel, book, routeId, mirror, ids } = await setUp(5, { limit: 2 });
	const bookings = mirrorOf(channel, "bookings");
	await (await server.newCompany()).addTrip();
	expect(await mirror.sync()).toEqual([]);

	await book(ids[1]!, { seats: 3 });
	expect(await mirror.sync()).toMatchObject([{ id: ids[1], seatsLeft: 37, onSale: true }]);
	expect(await bookings.sync()).toMatchObject([{ status: "confirmed" }]);

	await admin.call(routeEndpoints.update, { id: routeId, body: { fare: 1100 } });
	expect(await mirror.sync()).toMatchObject(ids.map((id) => ({ id, baseFare: 1100 })));

	await admin.call(tripEndpoints.cancel, { id: ids[1]!, body: {} });
	expect(await mirror.sync()).toMatchObject([{ id: ids[1], state: "cancelled", onSale: false }]);
	expect(await bookings.sync()).toMatchObject([{ status: "cancelled" }]);
	expect([...(await mirror.sync()), ...(await bookings.sync())]).toEqual([]);
});

test("a trip that leaves the filter of the first read still shows as a change", async () => {
	const { admin, mirror, ids } = await setUp(2, { state: "scheduled", to: "2027-03-11" });
	await admin.call(tripEndpoints.cancel, { id: ids[0]!, body: {} });
	await admin.call(tripEndpoints.update, { id: ids[1]!, body: { departAt: toIso(START + 9 * DAY) } });
	expect(idsOf(await mirror.sync())).toEqual(ids);
});

test("changes made between two pages are in by the last page", async () => {
	const { book, mirror, ids } = await setUp(3, { limit: 1 });
	for (const id of ids) await book(id);
	await mirror.readPage();
	for (const id of ids) await book(id);
	await mirror.sync();
	expect([...mirror.records.values()].map((trip) => trip.seatsSold)).toEqual([2, 2, 2]);
});

test("a first read goes by departure, and a trip moved behind it meanwhile is not lost", async () => {
	const { admin, addBus, channel, book, ids } = await setUp(3);
	await book(ids[0]!);
	const mirror = mirrorOf(channel, "trips", { limit: 1 });
	expect(idsOf((await mirror.readPage()).items)).toEqual([ids[0]]);
	const busId = (await addBus()).id;
	await admin.call(tripEndpoints.update, { id: ids[2]!, body: { busId, departAt: toIso(START + HOUR) } });
	expect(idsOf([...(await mirror.sync()), ...(await mirror.sync())])).toEqual([ids[1], ids[2]]);
});

test("a switch shows on its trip and its offer; drafts stay private, and removal and expiry show", async () => {
	const { admin, channel, book, mirror, ids } = await setUp(1);
	const offers = mirrorOf(channel, "offers");
	const add = (fields: object) =>
		admin.call(offerEndpoints.create, {
			body: { name: "Offer", type: "flat", value: 50, ...SEASON, ...fields },
		});
	const lastMinute = await add({
		type: "last_minute",
		value: 20,
		windowHours: 12,
		startOccPct: 40,
		stopOccPct: 70,
	});
	await add({ name: "Secret", status: "draft" });
	expect(await offers.sync()).toMatchObject([{ id: lastMinute.id, status: "active" }]);
	expect(await mirror.sync()).toMatchObject([{ offers: [{ id: lastMinute.id, value: 20 }] }]);

	await book(ids[0]!, { seats: 28 });
	expect(await mirror.sync()).toMatchObject([{ offers: [] }]);
	expect(await offers.sync()).toMatchObject([{ status: "paused_auto" }]);

	const flat = await add({});
	expect(idsOf((await mirror.sync())[0]!.offers)).toEqual([flat.id]);
	await admin.call(offerEndpoints.archive, { id: flat.id });
	expect(await mirror.sync()).toMatchObject([{ offers: [] }]);
	expect(await offers.sync()).toEqual([
		{ id: flat.id, removed: true, createdAt: flat.createdAt, updatedAt: expect.any(String) },
	]);

	server.clock.now += 3 * DAY;
	await server.runJob("step-offers");
	await offers.sync();
	expect(offers.records.get(lastMinute.id)).toMatchObject({ status: "expired" });
	expect(JSON.stringify([...offers.records])).not.toContain("Secret");
});

test("a reply to a review shows as a change", async () => {
	const { admin, channel, ids } = await setUp(1);
	server.clock.now += 17 * HOUR;
	await admin.call(tripEndpoints.end, { id: ids[0]!, body: {} });
	const reviews = mirrorOf(channel, "reviews");
	const { id } = await channel.call(reviewEndpoints.push, {
		body: { externalRef: "R", tripId: ids[0]!, rating: 2 },
	});
	expect(await reviews.sync()).toMatchObject([{ id, reply: null }]);
	await admin.call(reviewEndpoints.update, { id, body: { reply: "We are sorry" } });
	expect(await reviews.sync()).toMatchObject([{ id, reply: "We are sorry" }]);
});

test("a marketplace that follows small pages during racing sales ends with the truth", async () => {
	const { channel, book, mirror, ids } = await setUp(6, { limit: 2 });
	const bookings = mirrorOf(channel, "bookings", { limit: 3 });
	let isSelling = true;
	const sales = Promise.all(
		Array.from({ length: 48 }, async (_, index) => {
			const { body } = await book(ids[index % ids.length]!);
			if (index % 5 === 0) await channel.call(channelEndpoints.cancel, { id: body.id });
		}),
	).finally(() => (isSelling = false));
	while (isSelling) await Promise.all([mirror.readPage(), bookings.readPage(), setImmediate()]);
	await sales;

	for (const [followed, name] of [
		[mirror, "trips"],
		[bookings, "bookings"],
	] as const) {
		const fresh = mirrorOf(channel, name);
		await Promise.all([followed.sync(), fresh.sync()]);
		expect(followed.records).toEqual(fresh.records);
	}
	expect(bookings.records.size).toBe(48);
});

describe("cursors that do not belong", () => {
	const rewritten = (cursor: string, change: object) =>
		Buffer.from(
			JSON.stringify({ ...JSON.parse(Buffer.from(cursor, "base64url").toString()), ...change }),
		).toString("base64url");

	test("one from another list or operator is a bad field", async () => {
		const [ours, theirs] = [await setUp(1), await setUp(1)];
		for (const reply of [
			await ours.channel.attempt(channelEndpoints.bookings, {
				query: { syncCursor: ours.mirror.syncCursor },
			}),
			await ours.channel.attempt(channelEndpoints.trips, { query: { syncCursor: theirs.mirror.syncCursor } }),
			await ours.channel.attempt(channelEndpoints.trips, { query: { syncCursor: "nonsense" } }),
		])
			expect(reply.body.fields).toHaveProperty("syncCursor");
	});

	test("one from another database, or from a future that a restore lost, asks for a fresh start", async () => {
		const { channel, mirror } = await setUp(1);
		for (const change of [{ lineage: "1.1.1.1" }, { since: { next: 2 ** 40, running: [] } }]) {
			const syncCursor = rewritten(mirror.syncCursor!, change);
			expect(await channel.attempt(channelEndpoints.trips, { query: { syncCursor } })).toMatchObject({
				status: 409,
				body: { code: "sync_reset" },
			});
		}
	});

	test("one from halfway through a first read in order of change starts that read again", async () => {
		const { channel, ids } = await setUp(3);
		const mirror = mirrorOf(channel, "trips", { limit: 2 });
		await mirror.readPage();
		mirror.syncCursor = rewritten(mirror.syncCursor!, { after: [5000, ids[1]] });
		expect(idsOf(await mirror.sync())).toEqual(ids);
	});

	test("restored rows with another database's change ids are read, and then followed", async () => {
		const { channel, book, operator, ids } = await setUp(3);
		await server.db
			.update(trips)
			.set({ changeId: sql`'900000000000'::xid8` })
			.where(eq(trips.operatorId, operator.id));
		const mirror = mirrorOf(channel, "trips", { limit: 2 });
		expect(idsOf(await mirror.sync())).toEqual(ids);
		await book(ids[2]!);
		expect(idsOf(await mirror.sync())).toEqual([ids[2]]);
	});
});

// The embedded database runs one transaction at a time, so its commits are always in order.
describe.runIf(postgresUrl)("with transactions open side by side", () => {
	/** Changes a trip and holds the transaction open. Call what this gives to commit. */
	const beginChange = (id: string, seats: number) =>
		new Promise<() => Promise<void>>((began) => {
			const committed: Promise<void> = server.services.database.transaction(async (db) => {
				await db.update(trips).set({ seats }).where(eq(trips.id, id));
				await new Promise<void>((finish) => began(() => (finish(), committed)));
			});
		});

	test("a change is sent as soon as it commits, whatever began before or after it", async () => {
		const { mirror, ids } = await setUp(4, { limit: 1 });
		const commits = [];
		for (const id of ids) commits.push(await beginChange(id, 41));
		expect(await mirror.sync()).toEqual([]);
		for (const index of [2, 0, 3, 1]) {
			await commits[index]!();
			expect(await mirror.sync()).toMatchObject([{ id: ids[index], seats: 41 }]);
		}
		expect(await mirror.sync()).toEqual([]);
	});

	test("an older change that commits behind a half-read round, or a half-read first load, is not lost", async () => {
		const { channel, book, mirror, ids } = await setUp(3, { limit: 1 });
		const commitOldest = await beginChange(ids[0]!, 41);
		await book(ids[1]!);
		await book(ids[2]!);
		const newcomer = mirrorOf(channel, "trips", { limit: 2 });
		expect(idsOf((await mirror.readPage()).items)).toEqual([ids[1]]);
		expect(idsOf((await newcomer.readPage()).items)).toEqual([ids[0], ids[1]]);

		await commitOldest();
		expect(idsOf(await mirror.sync())).toEqual([ids[2], ids[0]]);
		expect(idsOf([...(await newcomer.sync()), ...(await newcomer.sync())])).toEqual([ids[2], ids[0]]);
		expect(newcomer.records).toEqual(mirror.records);
	});
});
