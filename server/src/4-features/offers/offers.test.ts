import { DAY, HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { ADVANCE_BOOKING, LAST_MINUTE, offerCalls } from "../../testing/offers";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const setUp = async () => {
	const company = await server.newCompany();
	return { ...company, ...offerCalls(company.admin, START) };
};

test("each mistake gets a plain sentence at its field, and nothing is saved", async () => {
	const { admin, offerBody } = await setUp();
	const foreignRoute = await (await server.newCompany()).addRoute();
	const WHOLE = "Enter a whole number from 0 to 100";
	for (const [change, fields] of [
		[{ startOccPct: 80, stopOccPct: 50 }, { startOccPct: "Start must be below stop" }],
		[{ startOccPct: 70 }, { startOccPct: "Start must be below stop" }],
		[{ type: "advance_booking", startOccPct: 70 }, { startOccPct: "Start must be below stop" }],
		[{ startOccPct: 40.5 }, { startOccPct: WHOLE }],
		[{ startOccPct: -1 }, { startOccPct: WHOLE }],
		[{ stopOccPct: 101 }, { stopOccPct: WHOLE }],
		[{ stopOccPct: "70" }, { stopOccPct: WHOLE }],
		[{ startOccPct: null }, { startOccPct: "Enter the occupancy at which the offer starts" }],
		[{ stopOccPct: undefined }, { stopOccPct: "Enter the occupancy at which the offer stops" }],
		[{ windowHours: undefined }, { windowHours: "Enter the hours before departure" }],
		[{ value: 100.01 }, { value: "A percentage cannot be above 100" }],
		[{ value: 0 }, { value: "The discount must be more than 0" }],
		[{ valueKind: "flat", value: 1e300 }, { value: "Must be at most ₹1,00,000" }],
		[{ validTo: "2027-03-09" }, { validTo: "The season cannot end before it starts" }],
		[{ validTo: "2027-04-31" }, { validTo: "Enter a date, such as 2027-03-21" }],
		[{ routeIds: [foreignRoute.id] }, { routeIds: "Choose only your own routes" }],
	] as const) {
		const body = offerBody({ ...LAST_MINUTE, ...(change as object) });
		for (const endpoint of [offerEndpoints.create, offerEndpoints.preview, offerEndpoints.replay]) {
			const reply = await admin.attempt(endpoint, { body });
			expect([reply.status, reply.body.fields]).toEqual([422, fields]);
		}
	}
	expect((await admin.call(offerEndpoints.list)).items).toEqual([]);
});

test("a PATCH is checked as the whole offer, drops what a new type has no use for, and notices another's edit", async () => {
	const { admin, addOffer, addTrip, changeOffer, sell } = await setUp();
	const trip = await addTrip();
	const offer = await addOffer({ ...LAST_MINUTE, maxDiscount: 150 });
	const { id, updatedAt } = offer;
	expect((await admin.attempt(offerEndpoints.update, { id, body: { stopOccPct: 30 } })).body.fields).toEqual({
		startOccPct: "Start must be below stop",
	});

	server.clock.now += 1000;
	await sell(trip, 30);
	expect(await changeOffer(offer, { type: "flat", value: 250, updatedAt })).toMatchObject({
		valueKind: "flat",
		maxDiscount: null,
		windowHours: null,
		stopOccPct: null,
		status: "active",
	});
	expect((await admin.attempt(offerEndpoints.update, { id, body: { value: 1, updatedAt } })).body.code).toBe(
		"stale_edit",
	);
});

test("draft, run, pause, archive and restore each reach the next quote", async () => {
	const { admin, addOffer, addTrip, changeOffer, readOffer, fareOf } = await setUp();
	const trip = await addTrip();
	const offer = await addOffer({ status: "draft" });
	const seen = async () => [(await readOffer(offer)).status, await fareOf(trip)];
	expect(await seen()).toEqual(["draft", 1000]);
	for (const [status, fare] of [
		["active", 900],
		["paused", 1000],
		["active", 900],
	]) {
		await changeOffer(offer, { status });
		expect(await seen()).toEqual([status, fare]);
	}

	await admin.call(offerEndpoints.archive, { id: offer.id });
	expect(await seen()).toEqual(["paused", 1000]);
	expect((await admin.call(offerEndpoints.list)).items).toEqual([]);
	expect((await admin.call(offerEndpoints.list, { query: { archived: true } })).items).toHaveLength(1);
	expect(
		(await admin.attempt(offerEndpoints.update, { id: offer.id, body: { status: "active" } })).status,
	).toBe(422);
	await changeOffer(offer, { archived: false });
	expect(await seen()).toEqual(["paused", 1000]);
});

test("a booking records its offer and keeps its price, and results follow sales and cancellations", async () => {
	const { admin, addOffer, addTrip, changeOffer, readOffer, sell, cancel } = await setUp();
	const trip = await addTrip();
	const offer = await addOffer({ name: "Seniors", value: 25, maxDiscount: 200, segment: "senior" });
	const sold = await sell(trip, 3, { segment: "senior", farePaid: 2350 });
	expect(sold).toMatchObject({ offerId: offer.id, quotedTotal: 2400, discount: 600 });
	expect(sold.steps.at(-1)).toEqual({ kind: "offer", label: "Seniors: 25% off, up to ₹200", fare: 800 });
	await sell(trip, 1);
	await cancel(await sell(trip, 2, { segment: "senior" }));

	await changeOffer(offer, { name: "Renamed", value: 5 });
	expect(await admin.call(bookingEndpoints.read, { id: sold.id })).toEqual(sold);
	expect((await readOffer(offer)).results).toEqual({ seats: 3, revenue: 2350, discount: 600 });
	expect((await admin.call(bookingEndpoints.list, { query: { offerId: offer.id } })).items).toHaveLength(2);
	await admin.call(tripEndpoints.cancel, { id: trip.id, body: {} as never });
	expect((await readOffer(offer)).results).toEqual({ seats: 0, revenue: 0, discount: 0 });
});

test("the list filters by status, type and route, and pages", async () => {
	const { admin, addOffer, addTrip, addRoute, sell } = await setUp();
	const [trip, otherRoute] = [await addTrip(), await addRoute()];
	await addOffer({ name: "everywhere" });
	await addOffer({ name: "elsewhere", type: "flat", routeIds: [otherRoute.id], status: "paused" });
	await addOffer({ name: "over", validFrom: "2027-03-01", validTo: "2027-03-09", status: "draft" });
	await addOffer({ ...LAST_MINUTE, name: "stopped", routeIds: [trip.routeId] });
	await sell(trip, 28);

	const names = async (query: object) =>
		(await admin.call(offerEndpoints.list, { query })).items.map(({ name }) => name);
	expect(await names({ status: "active" })).toEqual(["everywhere"]);
	expect(await names({ status: "paused_auto" })).toEqual(["stopped"]);
	expect(await names({ status: "paused" })).toEqual(["elsewhere"]);
	expect(await names({ status: "expired" })).toEqual(["over"]);
	expect(await names({ status: "draft" })).toEqual([]);
	expect(await names({ type: "flat" })).toEqual(["elsewhere"]);
	expect(await names({ routeId: trip.routeId })).toEqual(["stopped", "over", "everywhere"]);
	const { nextCursor } = await admin.call(offerEndpoints.list, { query: { limit: 3 } });
	expect(await names({ cursor: nextCursor })).toEqual(["everywhere"]);
});

test("the board gives each trip its reason, and a trip lists its offers with those in force first", async () => {
	const { admin, addOffer, addTrip, addMember, sell } = await setUp();
	const leaving = (hours: number) => addTrip({ departAt: toIso(START + hours * HOUR) });
	const [on, waiting, paused, later] = [
		await leaving(2),
		await leaving(3),
		await leaving(4),
		await leaving(18),
	];
	await sell(waiting, 22);
	const { id } = await addOffer(LAST_MINUTE);
	await sell(on, 25);
	await admin.call(offerEndpoints.pauseForTrip, { id, body: { tripId: paused.id, paused: true } });
	await addOffer({ name: "Better", value: 30, routeIds: [later.routeId] });

	const staff = await addMember("staff");
	const first = await staff.call(offerEndpoints.trips, { id, query: { limit: 3 } });
	const rest = await staff.call(offerEndpoints.trips, { id, query: { cursor: first.nextCursor! } });
	expect([...first.items, ...rest.items].map(({ reason, beatenBy }) => [reason, beatenBy?.name])).toEqual([
		["On: stops in 3 seats", undefined],
		["Off: too full at 55% sold; it needs 40% or less", undefined],
		["Paused for this trip", undefined],
		["Window opens in 6 h", "Better"],
	]);
	expect((await staff.call(offerEndpoints.ofTrip, { id: later.id })).items).toMatchObject([
		{ name: "Better", state: "on", offerFare: 700 },
		{ name: "Empty seats", state: "not_open" },
	]);

	const foreignTrip = await (await server.newCompany()).addTrip();
	expect(
		(await admin.attempt(offerEndpoints.pauseForTrip, { id, body: { tripId: foreignTrip.id, paused: true } }))
			.status,
	).toBe(422);
});

test("the preview counts real trips, names a better offer, warns, and equals the later charge", async () => {
	const { admin, addOffer, addTrip, offerBody, fareOf } = await setUp();
	const leaving = (days: number, baseFare: number) =>
		addTrip({ departAt: toIso(START + days * DAY), baseFare });
	const [, cheap, dear] = [await leaving(1, 900), await leaving(3, 400), await leaving(4, 1999)];
	await addOffer({ name: "Flat 100", type: "flat", value: 100 });
	const preview = (fields: object) => admin.call(offerEndpoints.preview, { body: offerBody(fields) });

	const terms = { ...ADVANCE_BOOKING, value: 12.5 };
	const result = await preview(terms);
	expect(result).toMatchObject({ tripsReached: 2, tripsOn: 1, tripsBeaten: 1, usualSeats: 40, warnings: [] });
	expect(result.trips).toMatchObject([
		{ tripId: cheap.id, baseFare: 400, offerFare: 350, beatenBy: { name: "Flat 100", fare: 300 } },
		{ tripId: dear.id, baseFare: 1999, offerFare: 1749.13, beatenBy: null },
	]);
	expect((await preview({ type: "flat", value: 100 })).warnings).toEqual([
		expect.stringContaining("as good or better"),
	]);
	expect((await preview({ type: "flat", value: 400 })).warnings).toEqual([
		"It takes the fare down to the ₹1 floor on 1 trip.",
	]);
	expect((await preview({ ...terms, stopOccPct: 0 })).warnings[0]).toMatch("can never apply");

	const saved = await addOffer(terms);
	expect([await fareOf(cheap), await fareOf(dear)]).toEqual([300, 1749.13]);
	expect(await preview({ ...terms, offerId: saved.id })).toEqual(result);
});

test("the replay of a draft equals what the same offer gives when it runs", async () => {
	const outcomes = [];
	for (const isRunning of [false, true]) {
		server.clock.now = START;
		const { admin, addOffer, addTrip, offerBody, readOffer, sell, cancel } = await setUp();
		const trip = await addTrip({ departAt: toIso(START + 20 * HOUR) });
		const offer = await addOffer({ ...LAST_MINUTE, status: isRunning ? "active" : "draft" });
		const group = await sell(trip, 20);
		for (const step of [3, "cancel", 10, 14, 5, 1]) {
			server.clock.now = Math.max(server.clock.now + HOUR, START + 9 * HOUR);
			await (typeof step === "number" ? sell(trip, step) : cancel(group));
		}
		const replay = () =>
			admin.call(offerEndpoints.replay, { body: { ...offerBody(LAST_MINUTE), offerId: offer.id } });
		outcomes.push(await replay());
		if (!isRunning) continue;
		expect((await readOffer(offer)).results).toMatchObject({ seats: 29, discount: 5800 });
		server.clock.now += 29 * DAY;
		expect((await replay()).seatsSold).toBe(33);
	}
	const expected = { seatsSold: 33, seatsDiscounted: 29, discountGiven: 5800, extraSeatsToBreakEven: 8 };
	expect(outcomes).toMatchObject([expected, expected]);
});
