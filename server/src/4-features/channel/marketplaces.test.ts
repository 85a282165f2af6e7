import { join } from "node:path";

import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { expect, test } from "vitest";

import { restoreBackup } from "../../platform/backup/restore-backup";
import type { Client } from "../../platform/http/client";
import { dumpTables } from "../../testing/table-dump";
import { START, startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const [server, upgraded] = [await startTestServer(), await startTestServer()];

const makeKey = async (admin: Client, name: string, on = server) => {
	const { id, key } = await admin.call(channelKeyEndpoints.create, { body: { name } });
	return { ...on.clientWith(key), id };
};

const setUp = async () => {
	const company = await createTrader(server);
	const [a, b] = [await makeKey(company.admin, "Sāgar Tickets"), await makeKey(company.admin, "Other")];
	const trip = await company.addTrip();
	const order = { body: { externalRef: "1001", tripId: trip.id, seats: 1 } };
	return { ...company, a, b, trip, order, a2: () => makeKey(company.admin, "SĀGAR tickets") };
};

const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

test("a marketplace lists, repeats and cancels only its own bookings, with any key of its name", async () => {
	const { admin, a, b, a2, order } = await setUp();
	const [ofA, ofB] = await Promise.all([
		a.call(channelEndpoints.book, order),
		b.call(channelEndpoints.book, order),
	]);
	expect((await admin.call(bookingEndpoints.list)).items.map(({ soldBy }) => soldBy).sort()).toEqual([
		"Other",
		"Sāgar Tickets",
	]);
	expect(idsOf(await b.call(channelEndpoints.bookings, { query: { externalRef: "1001" } }))).toEqual([
		ofB.id,
	]);
	expect((await b.attempt(channelEndpoints.cancel, { id: ofA.id })).status).toBe(404);

	const [{ syncCursor }, ofBsFeed] = [
		await a.call(channelEndpoints.bookings),
		await b.call(channelEndpoints.bookings),
	];
	await admin.call(channelKeyEndpoints.revoke, { id: a.id });
	const renewed = await a2();
	expect((await renewed.call(channelEndpoints.book, order)).id).toBe(ofA.id);
	await renewed.call(channelEndpoints.cancel, { id: ofA.id });
	expect(idsOf(await renewed.call(channelEndpoints.bookings, { query: { syncCursor } }))).toEqual([ofA.id]);
	expect(
		idsOf(await b.call(channelEndpoints.bookings, { query: { syncCursor: ofBsFeed.syncCursor } })),
	).toEqual([]);
	expect((await b.attempt(channelEndpoints.bookings, { query: { syncCursor } })).body.code).toBe(
		"sync_reset",
	);
});

test("reviews, banner events and Idempotency-Keys are each marketplace's own", async () => {
	const { admin, addCampaign, a, b, a2, trip, order } = await setUp();
	const [renewed, campaign] = [await a2(), await addCampaign()];
	const results = [];
	for (const shop of [a, b, renewed]) {
		const review = await shop.call(reviewEndpoints.push, {
			body: { externalRef: "R1", tripId: trip.id, rating: 4 },
		});
		expect(idsOf(await shop.call(channelEndpoints.reviews))).toEqual([review.id]);
		await shop.call(campaignEndpoints.bannerEvent, {
			body: { eventId: "1", campaignId: campaign.id, kind: "click" },
		});
		const body = { ...order.body, externalRef: shop.id };
		results.push((await shop.attempt(channelEndpoints.book, { body }, { "idempotency-key": "k" })).status);
	}
	expect((await admin.call(reviewEndpoints.summary)).count).toBe(2);
	expect((await admin.call(campaignEndpoints.read, { id: campaign.id })).clicks).toBe(2);
	expect(results).toEqual([201, 201, 409]);
});

test("what 0.2.0 stored stays open to the marketplaces that had a key then, and to no newcomer", async () => {
	await restoreBackup(
		upgraded.services.database,
		join(import.meta.dirname, "../../platform/backup/releases/format-2.backup"),
	);
	const admin = await upgraded.signIn("admin1@sample.example");
	const [oldKey] = (await admin.call(channelKeyEndpoints.list)).items;
	expect(oldKey).toMatchObject({ madeBy: null, makerHasLeft: false });
	const [old, newcomer] = [
		await makeKey(admin, oldKey!.name.toUpperCase(), upgraded),
		await makeKey(admin, "New", upgraded),
	];

	const { items } = await old.call(channelEndpoints.bookings, { query: { limit: 500 } });
	const { id, externalRef, tripId, seats, segment } = items.find(
		({ departAt }) => Date.parse(departAt) > START + 60 * MINUTE,
	)!;
	expect((await old.call(channelEndpoints.reviews)).items).not.toEqual([]);
	for (const feed of [channelEndpoints.bookings, channelEndpoints.reviews])
		expect((await newcomer.call(feed)).items).toEqual([]);
	expect((await newcomer.attempt(channelEndpoints.cancel, { id })).status).toBe(404);
	const repeat = { body: { externalRef: externalRef!, tripId, seats, segment } };
	expect((await old.call(channelEndpoints.book, repeat)).id).toBe(id);
	expect((await old.call(channelEndpoints.cancel, { id })).status).toBe("cancelled");
	expect((await newcomer.call(channelEndpoints.book, repeat)).id).not.toBe(id);
});

test("a counter sale and a key name their member, and nothing does once that person is erased", async () => {
	const { admin, addMember, trip } = await setUp();
	const clerk = await addMember("admin");
	await admin.call(memberEndpoints.update, { id: clerk.member.id, body: { name: "Meenakshi" } });
	const sale = await clerk.call(
		bookingEndpoints.sell,
		{ id: trip.id, body: { seats: 1 } },
		{ "idempotency-key": "1" },
	);
	await admin.call(bookingEndpoints.cancel, { id: sale.id }, { "idempotency-key": "2" });
	const { id } = await makeKey(clerk, "Hers");
	expect([sale.soldBy, (await admin.call(channelKeyEndpoints.read, { id })).madeBy]).toEqual([
		"Meenakshi",
		"Meenakshi",
	]);

	await clerk.call(deletionEndpoints.eraseAccount);
	expect((await admin.call(bookingEndpoints.read, { id: sale.id })).soldBy).toBe("Former member");
	expect(JSON.stringify(await dumpTables(server.db))).not.toContain("Meenakshi");
});

test("a key's last use is written once in five minutes", async () => {
	const { admin, a } = await setUp();
	const lastUsedAt = async () => (await admin.call(channelKeyEndpoints.read, { id: a.id })).lastUsedAt;
	expect(await lastUsedAt()).toBeNull();
	for (const [minutes, noted] of [
		[0, 0],
		[4, 0],
		[5, 5],
	] as const) {
		server.clock.now = START + minutes * MINUTE;
		await a.call(channelEndpoints.trips);
		expect(await lastUsedAt()).toBe(toIso(START + noted * MINUTE));
	}
});

test.each([true, false])("removing a member with revokeKeys=%s", async (revokeKeys) => {
	const { admin, addMember, a } = await setUp();
	const maker = await addMember("admin");
	const [{ id }, theirs] = [maker.member, await makeKey(maker, "Theirs")];
	expect((await admin.call(memberEndpoints.duties, { id })).keys).toMatchObject([
		{ id: theirs.id, name: "Theirs" },
	]);
	await admin.call(memberEndpoints.remove, { id, query: { revokeKeys } });

	await a.call(channelEndpoints.trips);
	const { status, body } = await theirs.attempt(channelEndpoints.trips);
	const flagged = (await admin.call(channelKeyEndpoints.list)).items.filter((key) => key.makerHasLeft);
	expect([status, body.message, idsOf({ items: flagged })]).toEqual(
		revokeKeys
			? [401, "This key has been revoked. Ask the operator for a new one.", []]
			: [200, undefined, [theirs.id]],
	);
});
