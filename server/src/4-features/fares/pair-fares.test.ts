import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { isPartRide, tabulatePairs } from "@bus-console/domain/fares/pairs";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { faredRoute } from "./testing/fared-route";

const server = await startTestServer();

test("a pair must be a part ride, in whole rupees, and no dearer than the standard fare", async () => {
	const { admin, id, pairsBody } = await faredRoute(server);
	const problem = async (from: number, to: number, fare: number) =>
		(await admin.attempt(fareEndpoints.updatePairs, { id, body: pairsBody(from, to, fare) })).body.message;
	expect(await problem(0, 1, 1001)).toBe("At most the standard fare, ₹1,000");
	expect(await problem(0, 1, 400.5)).toBe("Enter whole rupees, from ₹1");
	expect(await problem(0, 1, 0)).toBe("Must be at least ₹1");
	for (const [from, to] of [
		[2, 1],
		[1, 1],
		[0, 3],
	] as const)
		expect(await problem(from, to, 400)).toContain("Choose a pickup and a later drop");
});

test("a preview of pairs lists the cheaper ones first, and null gives a pair the whole way's fare again", async () => {
	const { admin, id, stopId, setPair, tripOn, quote } = await faredRoute(server);
	const trip = await tripOn(1);
	await setPair(0, 1, 400);
	const body = { fares: { [stopId(0)]: { [stopId(1)]: null }, [stopId(2)]: { [stopId(3)]: 350 } } };
	expect(await admin.call(fareEndpoints.previewPairs, { id, body })).toMatchObject({
		tripCount: 1,
		cheaperPairCount: 1,
		pairs: [
			{ from: "Kurnool", to: "MGBS", before: 1000, after: 350 },
			{ from: "Majestic", to: "Anantapur", before: 400, after: 1000 },
		],
	});
	expect((await admin.call(fareEndpoints.updatePairs, { id, body })).pairCount).toBe(1);
	expect([(await quote(trip, 0, 1)).fare, (await quote(trip, 2, 3)).fare]).toEqual([1000, 350]);
});

test("pairs follow the standard fare from either editor, and a mistyped one that is put back loses nothing", async () => {
	const { admin, id, stopId, setPair, tripOn, quote } = await faredRoute(server);
	const trip = await tripOn(1);
	await setPair(0, 1, 455);
	const pair = async () => (await admin.call(fareEndpoints.readPairs, { id })).fares[stopId(0)]![stopId(1)];
	await admin.call(routeEndpoints.update, { id, body: { fare: 100 } });
	expect([await pair(), (await quote(trip, 0, 1)).fare, (await quote(trip)).fare]).toEqual([46, 46, 100]);
	await admin.call(fareEndpoints.update, { id, body: { fare: 1000 } });
	expect(await pair()).toBe(455);
});

test("the route editor cannot set a standard fare that a rule would take under ₹1", async () => {
	const { admin, id, addRule } = await faredRoute(server);
	await addRule({ adjustment: "less_rupees", value: 500 });
	const { body } = await admin.attempt(routeEndpoints.update, { id, body: { fare: 500 } });
	expect(body.fields).toEqual({ fare: expect.stringContaining("less than ₹1") });
	expect((await admin.call(routeEndpoints.read, { id })).fare).toBe(1000);
});

test("removing a stop drops its pairs, while a running trip keeps them with its old standard fare", async () => {
	const { admin, id, route, stopId, setPair, tripOn, quote } = await faredRoute(server);
	await setPair(0, 1, 400);
	await setPair(0, 2, 700);
	const trip = await tripOn(0);
	await admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	const atStart = await quote(trip, 0, 1);
	await admin.call(routeEndpoints.update, { id, body: { fare: 2000, stops: route.stops.toSpliced(1, 1) } });
	expect((await admin.call(fareEndpoints.readPairs, { id })).fares).toEqual({
		[stopId(0)]: { [stopId(2)]: 1400 },
	});
	expect(await quote(trip, 0, 1)).toEqual(atStart);
});

test("a return starts with mirrored pairs, the class fares and the rules, and then has fares of its own", async () => {
	const { admin, id, addRule, addBulk, setPair } = await faredRoute(server);
	const classFares = [{ type: "seater", ac: false, fare: 700 } as const];
	await admin.call(fareEndpoints.update, { id, body: { classFares } });
	await setPair(0, 1, 400);
	const [rule] = [await addRule(), await addBulk()];
	const back = await admin.call(routeEndpoints.makeReturn, { id });
	await admin.call(fareRuleEndpoints.remove, { id: rule.id });
	await setPair(0, 1, 450);

	const [anantapur, majestic] = back.stops.slice(2);
	expect((await admin.call(fareEndpoints.readPairs, { id: back.id })).fares).toEqual({
		[anantapur!.id]: { [majestic!.id]: 400 },
	});
	expect(await admin.call(fareEndpoints.read, { id: back.id })).toMatchObject({
		classFares,
		rules: [{ name: "Weekend" }],
		bulkChanges: [],
	});
});

test("a deleted route leaves its bulk changes, which can still be undone on the others", async () => {
	const { admin, id, addRoute, addRule, addBulk, setPair } = await faredRoute(server);
	const other = await addRoute();
	await setPair(0, 1, 400);
	await addRule();
	const [shared] = [await addBulk({ routeIds: [id, other.id] }), await addBulk()];
	await admin.call(routeEndpoints.remove, { id });
	expect((await admin.call(bulkChangeEndpoints.list)).items).toMatchObject([
		{ id: shared.id, routeIds: [other.id] },
	]);
	await admin.call(bulkChangeEndpoints.undo, { id: shared.id });
	expect((await admin.call(bulkChangeEndpoints.list)).items).toEqual([]);
});

test("every pair of a 200-stop route is saved in one call and read back", async () => {
	const { admin, addRoute } = await server.newCompany();
	const stops = Array.from({ length: 200 }, (_, index) => ({
		name: `Stop ${index}`,
		lat: 13 + index / 50,
		lng: 77.6,
		kind: "both",
		offsetMin: index,
	}));
	const { id, stops: saved } = await addRoute({ stops });
	const fares = tabulatePairs(
		saved.flatMap((from) =>
			saved
				.filter((to) => isPartRide(saved, from.order, to.order))
				.map((to) => ({ fromStopId: from.id, toStopId: to.id, fare: 5 * (to.order - from.order) })),
		),
	);
	expect((await admin.call(fareEndpoints.updatePairs, { id, body: { fares } })).pairCount).toBe(19_899);
	expect((await admin.call(fareEndpoints.readPairs, { id })).fares).toEqual(fares);
});
