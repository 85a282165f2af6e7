import { addDays, DAY, dayOf, HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { tablesInOrder } from "../platform/database/catalogue";
import { rowsOf } from "../platform/database/database";
import { companyWithChannel, mirrorOf } from "../testing/marketplace";
import { LAST_MINUTE, offerCalls } from "../testing/offers";
import { START, startTestServer } from "../testing/test-server";
import { jobs } from "../server";

const server = await startTestServer();
const DEPARTS = START + DAY;
const [from, to] = [dayOf(DEPARTS), addDays(dayOf(DEPARTS), 1)];

const setUp = async () => {
	const company = await companyWithChannel(server);
	const driver = await company.addMember("driver");
	const route = await company.addRoute();
	const trip = await company.addTrip({
		routeId: route.id,
		departAt: toIso(DEPARTS),
		driverMemberId: driver.member.id,
	});
	const feed = mirrorOf(company.channel, "trips");
	/** Makes a change, and gives the trip as the feed then sends it. */
	const seen = async (change: () => Promise<unknown>) => {
		await feed.sync();
		await change();
		return (await feed.sync()).find(({ id }) => id === trip.id);
	};
	const { call } = company.admin;
	return { ...company, ...offerCalls(company.admin, START), call, driver, route, trip, id: trip.id, seen };
};

const runJobsAt = async (now: number) => {
	server.clock.now = now;
	for (const job of jobs.filter(({ cron }) => /^\*(\/5)? /.test(cron))) await job.run(server.services);
};

test("sales and cancellations reach the feed", async () => {
	const { call, channel, book, sell, trip, seen } = await setUp();
	const sold = { counter: "", marketplace: "" };
	expect(await seen(async () => (sold.counter = (await sell(trip, 2)).id))).toMatchObject({ seatsSold: 2 });
	expect(await seen(async () => (sold.marketplace = (await book(trip.id)).body.id))).toMatchObject({
		seatsSold: 3,
	});
	expect(await seen(() => call(bookingEndpoints.cancel, { id: sold.counter }))).toMatchObject({
		seatsSold: 1,
	});
	expect(await seen(() => channel.call(channelEndpoints.cancel, { id: sold.marketplace }))).toMatchObject({
		seatsSold: 0,
	});
});

test("a trip's own edits, its start, its end and its cancellation reach the feed", async () => {
	const { call, addBus, id, seen } = await setUp();
	const edit = (body: object) => seen(() => call(tripEndpoints.update, { id, body }));
	const departAt = toIso(DEPARTS + HOUR);
	expect(await edit({ departAt })).toMatchObject({ departAt });
	expect(await edit({ baseFare: 700 })).toMatchObject({ baseFare: 700 });
	expect(await edit({ busId: (await addBus({ seats: 30 })).id })).toMatchObject({ seats: 30 });
	for (const [endpoint, state] of [
		[tripEndpoints.start, "in_progress"],
		[tripEndpoints.end, "completed"],
		[tripEndpoints.reopen, "in_progress"],
		[tripEndpoints.undoStart, "scheduled"],
		[tripEndpoints.cancel, "cancelled"],
	] as const)
		expect(await seen(() => call(endpoint, { id, body: {} }))).toMatchObject({ state });
});

test("edits of its bus, route, driver and company reach the feed", async () => {
	const { call, route, driver, trip, seen } = await setUp();
	const bus = (body: object) => seen(() => call(busEndpoints.update, { id: trip.busId, body }));
	const way = (body: object) => seen(() => call(routeEndpoints.update, { id: route.id, body }));
	expect(await bus({ name: "Dawn", seats: 36 })).toMatchObject({ busName: "Dawn", seats: 36 });
	expect(await bus({ amenities: ["Blanket"] })).toMatchObject({ amenities: ["Blanket"] });
	expect(await way({ durationMin: 660 })).toMatchObject({ arriveAt: toIso(DEPARTS + 11 * HOUR) });
	expect(await way({ destination: "Secunderabad" })).toMatchObject({ destination: "Secunderabad" });
	expect(await way({ fare: 1100 })).toMatchObject({ baseFare: 1100 });
	expect(await seen(() => call(memberEndpoints.remove, { id: driver.member.id }))).toBeDefined();
	expect(await seen(() => call(deletionEndpoints.request, { body: {} } as never))).toMatchObject({
		onSale: false,
	});
	expect(await seen(() => call(deletionEndpoints.withdraw))).toMatchObject({ onSale: true });
});

test("fares reach the feed", async () => {
	const { call, route, seen } = await setUp();
	const change = {
		routeIds: [route.id],
		name: "Fair",
		from,
		to,
		adjustment: "add_percent",
		value: 10,
	} as const;
	const fares = { [route.stops[0]!.id]: { [route.stops[1]!.id]: 400 } };
	expect(await seen(() => call(fareEndpoints.update, { id: route.id, body: { fare: 2000 } }))).toMatchObject({
		baseFare: 2000,
	});
	expect(
		await seen(() => call(fareRuleEndpoints.create, { body: { ...change, kind: "dated" } })),
	).toMatchObject({ baseFare: 2200 });
	expect(await seen(() => call(bulkChangeEndpoints.create, { body: change }))).toMatchObject({
		baseFare: 2420,
	});
	expect(await seen(() => call(fareEndpoints.updatePairs, { id: route.id, body: { fares } }))).toBeDefined();
});

test("offers, the clock and positions reach the feed", async () => {
	const { call, addOffer, driver, route, id, seen } = await setUp();
	const late = await addOffer(LAST_MINUTE);
	let offerId = "";
	expect((await seen(async () => (offerId = (await addOffer()).id)))?.offers).toMatchObject([
		{ id: offerId },
	]);
	const pause = () => call(offerEndpoints.pauseForTrip, { id: offerId, body: { tripId: id, paused: true } });
	expect(await seen(pause)).toMatchObject({ offers: [] });
	expect(await seen(() => runJobsAt(DEPARTS - HOUR))).toMatchObject({ offers: [{ id: late.id }] });

	server.clock.now = DEPARTS + HOUR / 2;
	const { lat, lng } = route.stops[0]!;
	const positions = [{ lat, lng, speedKmh: 0, recordedAt: toIso(server.clock.now) }];
	expect(await seen(() => driver.call(trackingEndpoints.report, { id, body: { positions } }))).toMatchObject({
		state: "in_progress",
	});
	expect(await seen(() => runJobsAt(DEPARTS + DAY))).toMatchObject({ state: "completed" });
});

test("so does SQL that knows nothing of the feed, on every table that has one", async () => {
	const { id, seen } = await setUp();
	expect(
		await seen(() => server.db.execute(sql`update trips set seats = 12 where id = ${id}`)),
	).toMatchObject({ seats: 12 });

	const followed = (await tablesInOrder(server.db)).filter(({ columns }) =>
		columns.some(({ name }) => name === "change_id"),
	);
	const triggered = await rowsOf<{ name: string }>(
		server.db,
		sql`select tgrelid::regclass::text as name from pg_trigger where tgname = 'set_change_id'`,
	);
	expect(triggered.map(({ name }) => name).sort()).toEqual(followed.map(({ name }) => name).sort());
});
