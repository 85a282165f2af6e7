import { toIso } from "@bus-console/domain/calendar";
import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { HYDERABAD_ROUTE } from "../../testing/company";
import { START, startTestServer } from "../../testing/test-server";
import { faredRoute } from "./testing/fared-route";

const server = await startTestServer();

test("staff get 403 on every way of changing a fare, and can still read fares", async () => {
	const { admin, id, addMember, addBus, addRule, addBulk, ruleBody, bulkBody, pairsBody, tripOn, fareOf } =
		await faredRoute(server);
	const [rule, bulk] = [await addRule(), await addBulk()];
	const [trip, handSet] = [await tripOn(2), await tripOn(3, { baseFare: 777 })];
	const staff = await addMember("staff");
	const before = await admin.call(fareEndpoints.history);

	const ways: [Endpoint[], object][] = [
		[[fareEndpoints.update, fareEndpoints.previewUpdate, routeEndpoints.update], { id, body: { fare: 900 } }],
		[[fareEndpoints.updatePairs, fareEndpoints.previewPairs], { id, body: pairsBody(0, 1, 400) }],
		[
			[fareEndpoints.updateCities, fareEndpoints.previewCities],
			{ id, body: { fares: [{ from: "Bengaluru", to: "Kurnool", fare: 600 }] } },
		],
		[[fareRuleEndpoints.create, fareRuleEndpoints.previewCreate], { body: ruleBody({ weekdays: [1] }) }],
		[[fareRuleEndpoints.update, fareRuleEndpoints.previewUpdate], { id: rule.id, body: { value: 5 } }],
		[[fareRuleEndpoints.remove, fareRuleEndpoints.previewRemove], { id: rule.id }],
		[[bulkChangeEndpoints.create, bulkChangeEndpoints.previewCreate], { body: bulkBody({}) }],
		[[bulkChangeEndpoints.undo, bulkChangeEndpoints.previewUndo], { id: bulk.id }],
		[[routeEndpoints.create], { body: HYDERABAD_ROUTE }],
		[
			[tripEndpoints.create],
			{ body: { routeId: id, busId: (await addBus()).id, departAt: toIso(START + 1e7), baseFare: 5 } },
		],
		[[tripEndpoints.update], { id: trip.id, body: { baseFare: 5 } }],
		[[tripEndpoints.update], { id: trip.id, body: { baseFare: 5, applyTo: "following" } }],
		[[tripEndpoints.update], { id: handSet.id, body: { baseFare: null } }],
	];
	for (const [endpoints, request] of ways)
		for (const endpoint of endpoints)
			expect(
				(await staff.attempt(endpoint, request as never)).status,
				`${endpoint.method} ${endpoint.path}`,
			).toBe(403);

	const writes = [fareEndpoints, fareRuleEndpoints, bulkChangeEndpoints]
		.flatMap((group) => Object.values<Endpoint>(group))
		.filter(({ method }) => method !== "GET");
	expect(ways.flatMap(([endpoints]) => endpoints)).toEqual(expect.arrayContaining(writes));
	expect([await fareOf(trip), await fareOf(handSet)]).toEqual([1250, 777]);
	expect(await staff.call(fareEndpoints.history)).toEqual(before);
});

test("a driver reads no fares, and another company's do not exist", async () => {
	const { id, addMember, addRule, addBulk, tripOn } = await faredRoute(server);
	const driver = await addMember("driver");
	const trip = await tripOn(1, { driverMemberId: driver.member.id });
	expect((await driver.attempt(fareEndpoints.explainTrip, { id: trip.id })).status).toBe(403);

	const { admin } = await server.newCompany();
	expect((await admin.attempt(fareEndpoints.read, { id })).status).toBe(404);
	expect((await admin.attempt(fareRuleEndpoints.remove, { id: (await addRule()).id })).status).toBe(404);
	expect((await admin.attempt(bulkChangeEndpoints.undo, { id: (await addBulk()).id })).status).toBe(404);
});
