import { HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { describe, expect, test } from "vitest";

import { HYDERABAD_ROUTE } from "../../testing/company";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const ROAD = [
	[77.5713, 12.9767],
	[77.7, 15],
	[78.4853, 17.3782],
];

const idsOf = (stops) => stops.map((stop) => stop.id);
const withoutIds = (stops) => stops.map(({ id, ...stop }) => stop);

const setUp = async (fields = {}) => {
	const company = await server.newCompany();
	const route = await company.addRoute(fields);
	const { admin } = company;
	return {
		...company,
		route,
		edit: (body) => admin.attempt(routeEndpoints.update, { id: route.id, body }),
		preview: (body) => admin.attempt(routeEndpoints.preview, { id: route.id, body }),
		reread: () => admin.call(routeEndpoints.read, { id: route.id }),
		/** The route's stops, with some fields of one changed. */
		stopsWith: (index, changes) => route.stops.with(index, { ...route.stops[index], ...changes }),
	};
};

describe("adding", () => {
	test("cities are stored by their present name, and an unknown place as typed", async () => {
		const { route } = await setUp({ origin: "bangalore", destination: "Our Depot" });
		expect(route).toMatchObject({
			origin: "Bengaluru",
			originState: "Karnataka",
			destination: "Our Depot",
			destinationState: null,
		});
	});

	test("each broken rule is named at its field, and nothing is saved", async () => {
		const { admin } = await server.newCompany();
		const [first, second, third, last] = HYDERABAD_ROUTE.stops;
		const stops = [
			{ ...first, kind: "drop" },
			second,
			{ ...third, offsetMin: 10 },
			{ ...last, kind: "pickup" },
		];
		const { status, body } = await admin.attempt(routeEndpoints.create, {
			body: { ...HYDERABAD_ROUTE, durationMin: 599, stops },
		});
		expect(status).toBe(422);
		expect(Object.keys(body.fields).sort()).toEqual([
			"durationMin",
			"stops.0.kind",
			"stops.2.offsetMin",
			"stops.3.kind",
		]);
		expect((await admin.call(routeEndpoints.list)).items).toEqual([]);
	});

	test.each([
		[1, 422],
		[2, 201],
		[200, 201],
		[201, 422],
	])("%i stops answer %i", async (length, status) => {
		const { admin } = await server.newCompany();
		const stops = Array.from({ length }, (_, at) => ({ ...HYDERABAD_ROUTE.stops[1], offsetMin: at * 10 }));
		const body = { ...HYDERABAD_ROUTE, durationMin: 2100, stops };
		expect((await admin.attempt(routeEndpoints.create, { body })).status).toBe(status);
	});

	test("search matches cities, old names, nicknames and stops, in any order", async () => {
		const { admin, addRoute } = await setUp();
		await addRoute({ destination: "Chennai", nickname: "100% express" });
		const search = async (q) =>
			(await admin.call(routeEndpoints.list, { query: { q } })).items.map((route) => route.destination);
		expect(await search("Bangalore to hyd")).toEqual(["Hyderabad"]);
		expect(await search("madras")).toEqual(["Chennai"]);
		expect(await search("%")).toEqual(["Chennai"]);
		expect(await search("kurnool")).toEqual(["Chennai", "Hyderabad"]);
		expect(await search("Pune")).toEqual([]);
	});
});

describe("editing", () => {
	test("a change of one field keeps the others, and is checked against them", async () => {
		const { route, edit } = await setUp({ roadLine: ROAD, usualDeparture: "21:30" });
		const { body } = await edit({ destination: "Secunderabad", origin: "Chennai" });
		expect(body).toMatchObject({ originState: "Tamil Nadu", stops: route.stops, roadLine: ROAD });
		expect(body.usualDeparture).toBe("21:30");
		expect((await edit({ durationMin: 100 })).body.fields).toHaveProperty("durationMin");
	});

	test("stops keep their ids when renamed, and when they come again from a file without ids", async () => {
		const { route, edit, stopsWith } = await setUp();
		expect(idsOf((await edit({ stops: stopsWith(1, { name: "ATP" }) })).body.stops)).toEqual(
			idsOf(route.stops),
		);
		const fromFile = withoutIds(stopsWith(2, { name: "KURNOOL ", lat: 15.83 }));
		const { body } = await edit({
			stops: fromFile.toSpliced(1, 0, { ...fromFile[0], name: "Hebbal", lat: 13 }),
		});
		expect(idsOf(body.stops).toSpliced(1, 1)).toEqual(idsOf(route.stops));
		expect(new Set(idsOf(body.stops)).size).toBe(5);
	});

	test("a loop's two ends stay two stops", async () => {
		const [first, middle] = HYDERABAD_ROUTE.stops;
		const stops = [first, middle, { ...first, kind: "drop", offsetMin: 600 }];
		const { route, edit } = await setUp({ destination: "Bengaluru", stops });
		expect(new Set(idsOf(route.stops)).size).toBe(3);
		expect(idsOf((await edit({ stops })).body.stops)).toEqual(idsOf(route.stops));
	});

	test("another company's stop id is never stored, and one id cannot be used twice", async () => {
		const [{ edit, stopsWith, route }, theirs] = [await setUp(), await setUp()];
		const { body } = await edit({
			stops: stopsWith(1, { id: theirs.route.stops[1].id, name: "New", lat: 14 }),
		});
		expect(idsOf(body.stops)).not.toContain(theirs.route.stops[1].id);
		expect((await edit({ stops: stopsWith(1, { id: route.stops[0].id }) })).status).toBe(422);
	});

	test("the road line survives a change of times, and goes when a stop moves", async () => {
		const { edit, stopsWith } = await setUp({ roadLine: ROAD });
		expect((await edit({ stops: stopsWith(1, { offsetMin: 240 }) })).body.roadLine).toEqual(ROAD);
		expect((await edit({ stops: stopsWith(1, { lat: 14.9 }) })).body.roadLine).toBeNull();
	});

	test("of two admins who edit one version at once, one is refused", async () => {
		const { route, edit, preview, addMember } = await setUp();
		const other = await addMember("admin");
		const { id, updatedAt } = route;
		const replies = await Promise.all([
			edit({ nickname: "Mine", updatedAt }),
			other.attempt(routeEndpoints.update, { id, body: { nickname: "Theirs", updatedAt } }),
		]);
		expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
		expect((await preview({ nickname: "Late", updatedAt })).body.code).toBe("stale_edit");
	});

	test("scheduled trips take the new stops and fare, and a started one keeps its own", async () => {
		const { admin, route, edit, stopsWith, addTrip } = await setUp();
		const [started, scheduled] = [await addTrip({ routeId: route.id }), await addTrip({ routeId: route.id })];
		await admin.call(tripEndpoints.start, { id: started.id, body: {} });
		await edit({ stops: stopsWith(1, { name: "Bypass" }), durationMin: 630, fare: 1200 });
		const [ran, ahead] = await Promise.all(
			[started, scheduled].map(({ id }) => admin.call(tripEndpoints.read, { id })),
		);
		expect([ran.stops[1].name, ran.baseFare]).toEqual(["Anantapur", 1000]);
		expect([ahead.stops[1].name, ahead.baseFare]).toEqual(["Bypass", 1200]);
		expect(Date.parse(ahead.arriveAt) - Date.parse(ahead.departAt)).toBe(630 * MINUTE);
	});

	test("a preview counts trips, seats and clashes and saves nothing; the edit then goes through", async () => {
		const { admin, route, edit, preview, reread, stopsWith, addTrip } = await setUp();
		const first = await addTrip({ routeId: route.id });
		await addTrip({
			routeId: route.id,
			busId: first.busId,
			departAt: toIso(START + 17 * HOUR),
			baseFare: 900,
		});
		await admin.call(bookingEndpoints.sell, { id: first.id, body: { seats: 2 } });
		await admin.call(bookingEndpoints.sell, {
			id: first.id,
			body: { seats: 3, fromStopId: route.stops[1].id },
		});

		const changes = { durationMin: 720, stops: stopsWith(1, { offsetMin: 250 }) };
		const { body: impact } = await preview(changes);
		expect(impact).toMatchObject({ trips: 2, seatsSold: 5, seatsWithChangedPickup: 3, changesFare: false });
		expect(impact.clashes).toHaveLength(1);
		expect((await preview({ fare: 1100 })).body).toMatchObject({ trips: 1, changesFare: true, clashes: [] });
		expect((await preview({ nickname: "Night", stops: route.stops })).body.trips).toBe(0);
		expect(await reread()).toEqual(route);
		expect(await edit(changes)).toMatchObject({ status: 200, body: { clashes: impact.clashes } });
	});
});

describe("stops with sold seats", () => {
	const withTicket = async () => {
		const parts = await setUp();
		const trip = await parts.addTrip({ routeId: parts.route.id });
		const [, from, to] = idsOf(parts.route.stops);
		const sell = () =>
			parts.admin.attempt(bookingEndpoints.sell, {
				id: trip.id,
				body: { seats: 2, fromStopId: from, toStopId: to },
			});
		return { ...parts, sell };
	};

	test.each([
		["Anantapur cannot be removed", (stops) => stops.toSpliced(1, 1)],
		["Kurnool cannot be removed", (stops) => stops.with(2, { ...stops[2], name: "Gooty", lat: 15.1 })],
		["Anantapur must still allow pickup", (stops) => stops.with(1, { ...stops[1], kind: "drop" })],
		["Kurnool must still allow drop", (stops) => stops.with(2, { ...stops[2], kind: "pickup" })],
		["Anantapur must stay before Kurnool", ([a, b, c, d]) => [a, c, { ...b, offsetMin: 400 }, d]],
	])("%s, until the booking is cancelled", async (reason, change) => {
		const { admin, route, edit, reread, sell } = await withTicket();
		const { body: booking } = await sell();
		const { status, body } = await edit({ stops: change(route.stops) });
		expect([status, body.code]).toEqual([409, "stop_in_use"]);
		expect(body.message).toContain(`${reason}, because of 2 seats`);
		expect(await reread()).toEqual(route);

		await admin.call(bookingEndpoints.cancel, { id: booking.id });
		expect((await edit({ stops: change(route.stops) })).status).toBe(200);
	});

	test("changes that leave the ticket usable are allowed", async () => {
		const { route, edit, sell } = await withTicket();
		await sell();
		const [, from, to, last] = route.stops;
		const stops = [{ ...from, kind: "pickup", lat: 14.9 }, { ...to, name: "Kurnool Bypass" }, last];
		expect((await edit({ stops })).status).toBe(200);
	});

	test("a sale racing the removal of its stop: only one of them happens", async () => {
		const { route, edit, sell } = await withTicket();
		const replies = await Promise.all([sell(), edit({ stops: route.stops.toSpliced(1, 1) })]);
		expect(replies.filter((reply) => reply.status < 300)).toHaveLength(1);
	});
});

describe("deleting", () => {
	test("a route that nothing refers to is erased, after edits too", async () => {
		const { admin, route, edit } = await setUp();
		await edit({ durationMin: 700, fare: 900 });
		await admin.call(routeEndpoints.remove, { id: route.id });
		expect((await admin.attempt(routeEndpoints.read, { id: route.id })).status).toBe(404);
	});

	test("a route stays while trips are ahead, is archived once they are history, and can be restored", async () => {
		const { admin, route, edit, addTrip } = await setUp();
		const listed = async (archived) =>
			idsOf((await admin.call(routeEndpoints.list, { query: { archived } })).items);
		const trip = await addTrip({ routeId: route.id });
		expect((await admin.attempt(routeEndpoints.remove, { id: route.id })).status).toBe(409);
		expect((await edit({ archived: true })).status).toBe(409);

		await admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });
		await admin.call(routeEndpoints.remove, { id: route.id });
		expect([await listed(false), await listed(true)]).toEqual([[], [route.id]]);
		await expect(addTrip({ routeId: route.id })).rejects.toThrow("422");

		await edit({ archived: false });
		expect(await listed(false)).toEqual([route.id]);
	});
});

describe("copies", () => {
	test("a return mirrors the stops, the two link to each other, and its return is the original", async () => {
		const { admin, route, reread } = await setUp({ roadLine: ROAD, durationMin: 620 });
		const back = await admin.call(routeEndpoints.makeReturn, { id: route.id });
		expect(back).toMatchObject({ origin: "Hyderabad", destination: "Bengaluru", returnRouteId: route.id });
		expect(back.stops.map(({ name, kind, offsetMin }) => [name, kind, offsetMin])).toEqual([
			["MGBS", "pickup", 0],
			["Kurnool", "both", 220],
			["Anantapur", "both", 370],
			["Majestic", "drop", 600],
		]);
		expect((await reread()).returnRouteId).toBe(back.id);

		const again = await admin.call(routeEndpoints.makeReturn, { id: back.id });
		expect(withoutIds(again.stops)).toEqual(withoutIds(route.stops));
		expect(again).toMatchObject({ origin: "Bengaluru", durationMin: 620, fare: 1000, roadLine: ROAD });
	});

	test("a duplicate has its own name and stops", async () => {
		const { admin, route } = await setUp();
		const copy = await admin.call(routeEndpoints.duplicate, { id: route.id });
		expect(copy.nickname).toBe("copy");
		expect(withoutIds(copy.stops)).toEqual(withoutIds(route.stops));
		expect(new Set(idsOf([...copy.stops, ...route.stops])).size).toBe(8);
	});
});
