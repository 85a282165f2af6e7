import { HOUR, instantOn, MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { CHENNAI_ROUTE, dayAfter, faredRoute } from "../fares/testing/fared-route";

const server = await startTestServer();

const setUp = async (route?: object) => {
	const company = await faredRoute(server, route);
	const search = async (from: string, to: string, date: string, more = {}) =>
		(await company.channel.call(channelEndpoints.search, { query: { from, to, date, ...more } })).items;
	return { ...company, search };
};

test("a ride between any two cities of a route is found on its day of boarding, under old names too", async () => {
	const { search, tripOn, stopId, setCities, sell } = await setUp();
	await (await setUp()).tripOn(1);
	await setCities({ from: "Bengaluru", to: "Kurnool", fare: 650 });
	const trip = await tripOn(1);
	await sell(trip, 3);
	expect(await search("bangalore", "Kurnool", dayAfter(1))).toMatchObject([
		{
			tripId: trip.id,
			fromStopId: stopId(0),
			toStopId: stopId(2),
			boardsAt: trip.departAt,
			fare: 650,
			seatsLeft: 37,
		},
	]);
	expect(await search("Kurnool", "Hyderabad", dayAfter(1))).toEqual([]);
	expect(await search("Kurnool", "Hyderabad", dayAfter(2))).toMatchObject([
		{ boardsAt: toIso(instantOn(dayAfter(2), "03:50")), fare: 1000 },
	]);
	for (const [from, to] of [
		["Kurnool", "Anantapur"],
		["Bengaluru", "Bengaluru"],
		["Bengaluru", "Nowhere at all"],
	])
		for (const date of [dayAfter(1), dayAfter(2)]) expect(await search(from!, to!, date)).toEqual([]);
});

test("each trip comes once, earliest first, at the fare that its quote gives", async () => {
	const { admin, channel, search, tripOn, stopId, setCities, setPair, setSteps, sell } =
		await setUp(CHENNAI_ROUTE);
	await setCities({ from: "Chennai", to: "Vellore", fare: 400 });
	await setPair(1, 2, 350);
	await setSteps([50, 10]);
	const at = (clock: string) => tripOn(1, { departAt: toIso(instantOn(dayAfter(1), clock)) });
	const [late, early] = [await at("23:45"), await at("06:00")];
	await sell(early, 40);
	const terms = { name: "Seniors", type: "percent", value: 15, segment: "senior" } as const;
	await admin.call(offerEndpoints.create, {
		body: { ...terms, validFrom: dayAfter(0), validTo: dayAfter(9) },
	});

	const found = await search("Chennai", "Vellore", dayAfter(1), { segment: "senior" });
	expect(found).toMatchObject([
		{ tripId: early.id, fareBeforeOffer: 440, fare: 374, seatsLeft: 0 },
		{ tripId: late.id, fromStopId: stopId(0), fare: 340 },
	]);
	for (const { tripId, fromStopId, toStopId, fare } of found) {
		const query = { fromStopId, toStopId, segment: "senior" } as const;
		expect((await channel.call(channelEndpoints.quote, { id: tripId, query })).fare).toBe(fare);
	}
	// The late bus reaches its second Chennai pickup after midnight.
	expect(await search("Chennai", "Vellore", dayAfter(2))).toMatchObject([
		{ tripId: late.id, fromStopId: stopId(1), fare: 350 },
	]);
	expect((await search("Chennai", "Bengaluru", dayAfter(1)))[0]!.toStopId).toBe(stopId(5));
});

test("a village that is in no list of towns is found as the operator wrote it", async () => {
	const stops = CHENNAI_ROUTE.stops.map((stop) =>
		stop.name === "Hosur" ? { ...stop, city: "Zuzu Vadi" } : stop,
	);
	const { search, tripOn } = await setUp({ ...CHENNAI_ROUTE, stops });
	await tripOn(1);
	expect(await search("Chennai", "zuzuvadi", dayAfter(1))).toHaveLength(1);
});

test("a closed pickup or a cancelled trip is neither found nor quoted, though the counter still quotes", async () => {
	const { admin, channel, id, route, search, addTrip, stopId } = await setUp(CHENNAI_ROUTE);
	const date = dayAfter(1);
	const departAt = instantOn(date, "08:00");
	const trip = await addTrip({ routeId: id, departAt: toIso(departAt) });
	const quoteFrom = (position: number) =>
		channel.attempt(channelEndpoints.quote, { id: trip.id, query: { fromStopId: stopId(position) } });
	server.clock.now = departAt + 5 * MINUTE;
	await admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	// The trip keeps the stops that it left with.
	await admin.call(routeEndpoints.update, {
		id,
		body: { stops: route.stops.filter(({ name }) => name !== "Vellore") },
	});

	expect(await search("Chennai", "Vellore", date)).toMatchObject([{ fromStopId: stopId(1) }]);
	expect([(await quoteFrom(0)).body.code, (await quoteFrom(1)).status]).toEqual(["sales_closed", 200]);
	server.clock.now += HOUR;
	expect(await search("Chennai", "Bengaluru", date)).toEqual([]);
	expect(await search("Vellore", "Bengaluru", date)).toHaveLength(1);
	expect((await admin.attempt(bookingEndpoints.quote, { id: trip.id })).status).toBe(200);

	const cancelled = await addTrip({ routeId: id, departAt: toIso(departAt + 6 * HOUR) });
	await admin.call(tripEndpoints.cancel, { id: cancelled.id, body: {} });
	expect(await search("Chennai", "Bengaluru", date)).toEqual([]);
	expect(await channel.attempt(channelEndpoints.quote, { id: cancelled.id })).toMatchObject({
		status: 409,
		body: { code: "sales_closed" },
	});
});
