import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { CHENNAI_ROUTE, faredRoute } from "./testing/fared-route";

const server = await startTestServer();
const [KOYAMBEDU, PORUR, VELLORE, HOSUR, MADIWALA, MAJESTIC] = [0, 1, 2, 3, 4, 5];
const fare = (from: string, to: string, fare: number | null) => ({ from, to, fare });

test("a ride costs its stops' fare, or else its cities', or else the whole way, and says which", async () => {
	const { admin, id, setCities, setPair, addRule, tripOn, quote } = await faredRoute(server, CHENNAI_ROUTE);
	const unpriced = async () => (await admin.call(fareEndpoints.read, { id })).wholeFareRideCount;
	expect(await unpriced()).toBe(7);
	const saved = await setCities(fare("vellore", "Bangalore", 600), fare("Madras", "Vellore", 355));
	expect(saved.fares).toEqual([fare("Chennai", "Vellore", 355), fare("Vellore", "Bengaluru", 600)]);
	await setPair(PORUR, VELLORE, 300);
	expect(await unpriced()).toBe(3);

	await addRule();
	const friday = await tripOn(2);
	expect((await quote(friday, KOYAMBEDU, VELLORE)).steps.at(-1)).toEqual({
		kind: "city",
		label: "Fare between these cities (₹355 of the standard ₹1,000, in proportion)",
		fare: 426,
	});
	const rides = [
		[PORUR, VELLORE],
		[VELLORE, MADIWALA],
		[VELLORE, HOSUR],
		[PORUR, MADIWALA],
	];
	const quotes = await Promise.all(rides.map(([from, to]) => quote(friday, from, to)));
	expect(quotes.map(({ fare }) => fare)).toEqual([360, 720, 1200, 1200]);

	await setPair(PORUR, VELLORE, null);
	const [latest] = (await admin.call(fareEndpoints.history)).items;
	expect(latest!.summary).toBe("Porur to Vellore ₹300 → ₹355");
	expect((await setCities(fare("Chennai", "Vellore", null))).fares).toHaveLength(1);
});

test("a wrong city fare is refused at its field, and none of the others is saved", async () => {
	const { admin, id } = await faredRoute(server, CHENNAI_ROUTE);
	const fares = [
		fare("Chennai", "Vellore", 300),
		fare("Chennai", "Bengaluru", 900),
		fare("Hosur", "Vellore", 300),
		fare("Salem", "Hosur", 300),
		fare("Chennai", "Hosur", 1001),
	];
	expect((await admin.attempt(fareEndpoints.updateCities, { id, body: { fares } })).body.fields).toEqual({
		"fares.1.to": "Chennai to Bengaluru is the whole way, which has the standard fare",
		"fares.2.to": "This route has no pickup in Hosur with a later drop in Vellore",
		"fares.3.from": "No stop of this route is in Salem",
		"fares.4.fare": "At most the standard fare, ₹1,000",
	});
	expect((await admin.call(fareEndpoints.readCities, { id })).fares).toEqual([]);
});

test("a new route is saved with its city fares in one call, or not at all", async () => {
	const { admin } = await server.newCompany();
	const create = (rupees: number) =>
		admin.attempt(routeEndpoints.create, {
			body: { ...CHENNAI_ROUTE, cityFares: [fare("Chennai", "Hosur", rupees)] },
		});
	expect(Object.keys((await create(2000)).body.fields)).toEqual(["cityFares.0.fare"]);
	expect((await admin.call(routeEndpoints.list)).items).toEqual([]);
	const { id } = (await create(800)).body;
	expect((await admin.call(fareEndpoints.readCities, { id })).fares).toEqual([fare("Chennai", "Hosur", 800)]);
});

test("city fares follow the standard fare and come back exactly, and a copy or a return has its own", async () => {
	const { admin, id, setCities, setPair, setSteps } = await faredRoute(server, CHENNAI_ROUTE);
	const faresOf = async (route: { id: string }) =>
		(await admin.call(fareEndpoints.readCities, { id: route.id })).fares;
	await setCities(fare("Chennai", "Vellore", 355));
	await admin.call(fareEndpoints.update, { id, body: { fare: 100 } });
	expect(await faresOf({ id })).toEqual([fare("Chennai", "Vellore", 36)]);
	await setPair(PORUR, VELLORE, 30);
	await admin.call(fareEndpoints.update, { id, body: { fare: 1000 } });
	await setSteps([50, 10]);

	const [copy, back] = [
		await admin.call(routeEndpoints.duplicate, { id }),
		await admin.call(routeEndpoints.makeReturn, { id }),
	];
	await setCities(fare("Chennai", "Vellore", 400));
	expect(await faresOf(copy)).toEqual([fare("Chennai", "Vellore", 355)]);
	expect(await faresOf(back)).toEqual([fare("Vellore", "Chennai", 355)]);
	for (const route of [copy, back])
		expect((await admin.call(fareEndpoints.read, { id: route.id })).demandSteps).toEqual([
			{ fromOccPct: 50, addPercent: 10 },
		]);
});

test("a started trip keeps its city fares and steps until its Start is undone", async () => {
	const { admin, id, addTrip, sell, setCities, setSteps, quote } = await faredRoute(server, CHENNAI_ROUTE);
	await setCities(fare("Vellore", "Bengaluru", 600));
	await setSteps([50, 10]);
	const trip = await addTrip({ routeId: id });
	await admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	await setCities(fare("Vellore", "Bengaluru", 700), fare("Vellore", "Hosur", 500));
	await setSteps([25, 50]);
	await admin.call(fareEndpoints.update, { id, body: { fare: 2000 } });
	const fares = async () => [
		(await quote(trip, VELLORE, MAJESTIC)).fare,
		(await quote(trip, VELLORE, HOSUR)).fare,
	];
	expect(await fares()).toEqual([600, 1000]);
	await sell(trip, 20);
	expect(await fares()).toEqual([660, 1100]);

	await admin.call(tripEndpoints.undoStart, { id: trip.id });
	expect(await fares()).toEqual([2100, 1500]);
});

test("an edit of the stops names beforehand each fare that it loses or changes, and so does the history", async () => {
	const { admin, id, route, setCities, setPair, tripOn, quote } = await faredRoute(server, CHENNAI_ROUTE);
	await setCities(fare("Chennai", "Hosur", 800), fare("Chennai", "Vellore", 350));
	await setPair(PORUR, HOSUR, 750);
	await setPair(KOYAMBEDU, MADIWALA, 930);
	const trip = await tripOn(1);
	const { stops } = route;
	const swapped = [
		{ ...stops[MAJESTIC]!, offsetMin: 400 },
		{ ...stops[MADIWALA]!, offsetMin: 420 },
	];
	const body = { stops: [...stops.slice(0, HOSUR), ...swapped] };

	expect((await admin.call(routeEndpoints.preview, { id, body })).fareChanges).toEqual([
		{ from: "Chennai", to: "Hosur", before: 800, after: null },
		{ from: "Koyambedu", to: "Madiwala", before: 930, after: 1000 },
		{ from: "Porur", to: "Hosur", before: 750, after: null },
	]);
	await admin.call(routeEndpoints.update, { id, body });
	expect((await quote(trip, KOYAMBEDU, MADIWALA)).fare).toBe(1000);
	expect(await admin.call(fareEndpoints.read, { id })).toMatchObject({ cityCount: 1, pairCount: 0 });
	expect((await admin.call(fareEndpoints.history)).items[0]!.summary).toBe(
		"The stops changed: Chennai to Hosur ₹800 → removed; Koyambedu to Madiwala ₹930 → ₹1,000; Porur to Hosur ₹750 → removed",
	);
});

test("the history keeps every ride of a large change", async () => {
	const { admin, id, stopId } = await faredRoute(server, CHENNAI_ROUTE);
	const drops = Object.fromEntries([VELLORE, HOSUR, MADIWALA].map((drop) => [stopId(drop), 500]));
	await admin.call(fareEndpoints.updatePairs, {
		id,
		body: { fares: { [stopId(KOYAMBEDU)]: drops, [stopId(PORUR)]: drops } },
	});
	const [event] = (await admin.call(fareEndpoints.history)).items;
	expect(event).toMatchObject({ summary: "6 fares changed", moveCount: 6 });
	const { moves } = await admin.call(fareEndpoints.eventMoves, { id: event!.id });
	expect([moves.length, moves.at(-1)]).toEqual([
		6,
		{ from: "Porur", to: "Madiwala", before: 1000, after: 500 },
	]);
});
