import { randomUUID } from "node:crypto";

import { DAY, startOfDay } from "@bus-console/domain/calendar";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { bannerEvents } from "../../1-records/tables/campaigns";
import { photos } from "../../1-records/tables/photos";
import { channelClientFor } from "../../testing/sample-callers";
import { START, startTestServer } from "../../testing/test-server";

// 71 clicks at this price leave exactly ₹3 of ₹500.
const server = await startTestServer({ COST_PER_CLICK: "7", PUBLIC_URL: "https://console.example.com" });

const setUp = async (fields = {}) => {
	const { admin, operator } = await server.newCompany();
	const channel = await channelClientFor(server, operator.id);
	const imageId = randomUUID();
	await server.db
		.insert(photos)
		.values({ id: imageId, operatorId: operator.id, jpeg: Buffer.from("x"), createdAt: START });
	const input = {
		imageId,
		headline: "Sleep to Hyderabad",
		origin: "Bangalore",
		destination: "Hyderabad",
		from: "2027-03-10",
		to: "2027-03-12",
		dailyBudget: 500,
		...fields,
	};
	const { id } = await admin.call(campaignEndpoints.create, { body: input });
	return {
		admin,
		operator,
		channel,
		input,
		id,
		read: () => admin.call(campaignEndpoints.read, { id }),
		change: (body: object) => admin.attempt(campaignEndpoints.update, { id, body }),
		banners: async (origin = "Bengaluru", destination = "Hyderabad") =>
			(await channel.call(campaignEndpoints.banners, { query: { origin, destination } })).items,
		report: (kind: "click" | "impression", eventId: string = randomUUID()) =>
			channel.call(campaignEndpoints.bannerEvent, { body: { eventId, campaignId: id, kind } }),
	};
};

test("with ₹497 of ₹500 spent, 20 clicks at once leave exactly 500, and the banner is gone until midnight IST", async () => {
	const { admin, id, read, banners, report } = await setUp();
	for (let click = 0; click < 71; click++) await report("click");
	expect((await read()).spend).toBe(497);
	expect(await banners()).toHaveLength(1);

	await Promise.all(Array.from({ length: 20 }, () => report("click")));
	expect(await read()).toMatchObject({ spend: 500, spendToday: 500, clicks: 91, status: "live" });
	expect((await admin.call(noticeEndpoints.list)).items).toMatchObject([
		{ kind: "budget_spent", campaignId: id },
	]);

	server.clock.now = startOfDay("2027-03-11") - 1;
	expect(await banners()).toEqual([]);
	server.clock.now += 1;
	expect(await banners()).toHaveLength(1);
	await report("click");
	expect(await read()).toMatchObject({ spend: 507, spendToday: 7 });
	expect((await admin.call(campaignEndpoints.transactions, { id })).items).toMatchObject([
		{ date: "2027-03-11", clicks: 1, amount: 7 },
		{ date: "2027-03-10", clicks: 91, amount: 500 },
	]);
});

test("an event counts once however often it is sent, and impressions are free", async () => {
	const { read, report } = await setUp();
	await Promise.all([1, 2, 3].flatMap(() => [report("click", "c1"), report("impression", "i1")]));
	expect(await read()).toMatchObject({ impressions: 1, clicks: 1, spend: 7 });
});

test("a banner is served for its own direction under any spelling, and only to its own operator", async () => {
	const [{ id, input, banners }, other] = [await setUp(), await setUp({ destination: "Chennai" })];
	expect(await banners("bangalore", "Hyderabad, Telangana")).toEqual([
		{
			campaignId: id,
			headline: input.headline,
			imageUrl: `https://console.example.com/api/photos/${input.imageId}`,
		},
	]);
	expect(await banners("Hyderabad", "Bengaluru")).toEqual([]);
	expect(await other.banners()).toEqual([]);
	const body = { eventId: "e", campaignId: id, kind: "click" } as const;
	expect((await other.channel.attempt(campaignEndpoints.bannerEvent, { body })).status).toBe(422);
});

test("a draft, a pause, the dates and a pending deletion each stop both serving and charging", async () => {
	const { admin, read, change, banners, report } = await setUp({ status: "draft" });
	const isServed = async () => {
		const before = (await read()).spend;
		const shown = (await banners()).length > 0;
		await report("click");
		expect((await read()).spend - before).toBe(shown ? 7 : 0);
		return shown;
	};
	expect(await isServed()).toBe(false);
	for (const [body, expected] of [
		[{ status: "live" }, true],
		[{ status: "paused" }, false],
		[{ status: "live", from: "2027-03-11" }, false],
		[{ from: "2027-03-10" }, true],
		[{ dailyBudget: 10 }, false],
		[{ dailyBudget: 100 }, true],
	] as const) {
		await change(body);
		expect(await isServed(), JSON.stringify(body)).toBe(expected);
	}
	await admin.call(deletionEndpoints.request);
	expect(await isServed()).toBe(false);
	await admin.call(deletionEndpoints.withdraw);

	server.clock.now = startOfDay("2027-03-13") - 1;
	expect(await isServed()).toBe(true);
	server.clock.now += 1;
	expect(await isServed()).toBe(false);
	expect((await read()).status).toBe("ended");
	expect((await change({ status: "live" })).body.fields).toEqual({ to: "The last day has already passed" });
});

test("bad fields each get a sentence, on creating and on changing", async () => {
	const [{ admin, input, change }, other] = [await setUp(), await setUp()];
	for (const [bad, fields] of [
		[{ headline: "x".repeat(61) }, { headline: "Use at most 60 characters" }],
		[{ destination: "Bengaluru" }, { destination: "Choose two different cities" }],
		[{ from: "2027-03-13" }, { to: "The last day cannot be before the first" }],
		[{ from: "2027-03-01", to: "2027-03-09" }, { to: "The last day has already passed" }],
		[{ dailyBudget: 0 }, { dailyBudget: "Must be at least ₹1" }],
		[{ imageId: other.input.imageId }, { imageId: "A picture is missing. Add it again." }],
	] as const) {
		expect(
			(await admin.attempt(campaignEndpoints.create, { body: { ...input, ...bad } })).body.fields,
		).toEqual(fields);
		expect((await change(bad)).body.fields).toEqual(fields);
	}
});

test("an unused campaign is erased, and one with transactions is ended", async () => {
	const [unused, used] = [await setUp(), await setUp()];
	await used.report("click");
	for (const { admin, id } of [unused, used]) await admin.call(campaignEndpoints.remove, { id });
	expect((await unused.admin.call(campaignEndpoints.list)).items).toEqual([]);
	expect(await used.read()).toMatchObject({ status: "ended", spend: 7 });
	expect(await used.banners()).toEqual([]);
});

test("event ids are forgotten after 90 days", async () => {
	const { operator, report } = await setUp();
	await report("impression", "old");
	server.clock.now += 2 * DAY;
	await report("impression", "recent");
	server.clock.now += 89 * DAY;
	await server.runJob("forget-banner-events");
	const kept = await server.db.select().from(bannerEvents).where(eq(bannerEvents.operatorId, operator.id));
	expect(kept).toMatchObject([{ eventId: "recent" }]);
});

test("a misspelt town gets a suggestion, and cities that no route joins a warning", async () => {
	const { admin, addRoute } = await server.newCompany();
	await addRoute();
	const check = (origin: string, destination: string) =>
		admin.call(campaignEndpoints.checkTarget, { query: { origin, destination } });
	expect(await check("Bangalore", "Hydrabad")).toEqual({
		originSuggestion: null,
		destinationSuggestion: "Hyderabad, Telangana",
		hasRoute: false,
	});
	expect((await check("Bangalore", "Hyderabad, Telangana")).hasRoute).toBe(true);
	expect((await check("Anantapur", "Kurnool")).hasRoute).toBe(true);
	expect((await check("Hyderabad", "Bengaluru")).hasRoute).toBe(false);
});
