import { instantOn, toIso } from "@bus-console/domain/calendar";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { afterEach, expect, test, vi } from "vitest";

import { everyPage } from "../../testing/every-page";
import { mirrorOf } from "../../testing/marketplace";
import { startTestServer } from "../../testing/test-server";
import { dayAfter, faredRoute } from "./testing/fared-route";

const server = await startTestServer();
const { database } = server.services;
const transaction = database.transaction;
afterEach(() => void vi.restoreAllMocks());

const DAYS = 80;
/** Two routes to a slice: two transactions check, one saves and two reprice. */
const [SAVING, LAST_REPRICING] = [3, 5];

const threeRoutes = async () => {
	const company = await faredRoute(server);
	const { admin, addRoute, addTrip } = company;
	const routeIds = [
		company.id,
		(await addRoute({ nickname: "B" })).id,
		(await addRoute({ nickname: "C" })).id,
	];
	const departAt = toIso(instantOn(dayAfter(1), "21:30"));
	for (const routeId of routeIds) await addTrip({ routeId, departAt, repeatUntil: dayAfter(DAYS) });
	const faresByRoute = async () => {
		const trips = await everyPage((cursor) =>
			admin.call(tripEndpoints.list, { query: { limit: 500, cursor } }),
		);
		return routeIds.map((id) => [
			...new Set(trips.filter(({ routeId }) => routeId === id).map(({ baseFare }) => baseFare)),
		]);
	};
	const bulk = (terms = {}) => ({ body: company.bulkBody({ routeIds, to: dayAfter(DAYS), ...terms }) });
	return { ...company, routeIds, bulk, faresByRoute };
};

/** Runs `meanwhile` just before the nth transaction from now. */
const beforeTransaction = (nth: number, meanwhile: () => Promise<unknown>) => {
	let begun = 0;
	vi.spyOn(database, "transaction").mockImplementation(async (work) => {
		if (++begun === nth) await meanwhile();
		return transaction(work);
	});
};

test("a change to many routes has reached every trip and the channel when it answers", async () => {
	const { admin, channel, bulk, faresByRoute } = await threeRoutes();
	const mirror = mirrorOf(channel, "trips", { limit: 500 });
	await mirror.sync();
	const { id } = await admin.call(bulkChangeEndpoints.create, bulk());
	expect(await faresByRoute()).toEqual([[1050], [1050], [1050]]);
	expect((await mirror.sync()).map(({ baseFare }) => baseFare)).toEqual(Array(3 * DAYS).fill(1050));
	const { items } = await admin.call(fareEndpoints.history, { query: { limit: 3 } });
	expect(items.map(({ tripCount }) => tripCount)).toEqual([DAYS, DAYS, DAYS]);

	await admin.call(bulkChangeEndpoints.undo, { id });
	expect(await faresByRoute()).toEqual([[1000], [1000], [1000]]);
});

test("the job finishes a change whose repricing was cut short", async () => {
	const { admin, bulk, faresByRoute } = await threeRoutes();
	beforeTransaction(LAST_REPRICING, () => Promise.reject(new Error("The database went away")));
	await admin.call(bulkChangeEndpoints.create, bulk());
	expect(await faresByRoute()).toEqual([[1050], [1050], [1000]]);
	await server.runJob("reprice-trips");
	expect(await faresByRoute()).toEqual([[1050], [1050], [1050]]);
});

test("a change that the last route cannot take reaches none", async () => {
	const { admin, routeIds, bulk, faresByRoute } = await threeRoutes();
	await admin.call(fareEndpoints.update, { id: routeIds[2]!, body: { fare: 300 } });
	const { status, body } = await admin.attempt(
		bulkChangeEndpoints.create,
		bulk({ adjustment: "less_rupees", value: 400 }),
	);
	expect([status, body.fields.value]).toEqual([422, expect.stringContaining("less than ₹1")]);
	expect(await faresByRoute()).toEqual([[1000], [1000], [300]]);
	expect((await admin.call(bulkChangeEndpoints.list)).items).toEqual([]);
});

test("a fare or rule that someone saves after the check is checked too", async () => {
	const { admin, id, routeIds, bulk, addRule, ruleBody, faresByRoute } = await threeRoutes();
	beforeTransaction(SAVING, () => admin.call(fareEndpoints.update, { id, body: { fare: 300 } }));
	expect(
		(await admin.attempt(bulkChangeEndpoints.create, bulk({ adjustment: "less_rupees", value: 400 }))).status,
	).toBe(422);
	expect(await faresByRoute()).toEqual([[300], [1000], [1000]]);

	beforeTransaction(SAVING, () => addRule());
	const { body } = await admin.attempt(fareRuleEndpoints.create, { body: ruleBody({ routeIds }) });
	expect(body.fields.weekdays).toContain("already has the rule");
});

test("a trip that is scheduled after the check takes the change, and one that starts keeps its fare and its reasons", async () => {
	const { admin, bulk, tripOn, fareOf, quote } = await threeRoutes();
	const leaving = await tripOn(0, { departAt: toIso(server.clock.now + 60_000) });
	let added = leaving;
	beforeTransaction(SAVING, async () => {
		added = await tripOn(2);
		await admin.call(tripEndpoints.start, { id: leaving.id, body: {} });
	});
	await admin.call(bulkChangeEndpoints.create, bulk());
	expect(await fareOf(added)).toBe(1050);
	expect((await quote(leaving)).steps).toEqual([{ kind: "standard", label: "Standard fare", fare: 1000 }]);
});

test("a route that is deleted during the check is named as the cause", async () => {
	const { admin, routeIds, addRoute, bulk, faresByRoute } = await threeRoutes();
	const { id } = await addRoute({ nickname: "D" });
	beforeTransaction(1, () => admin.call(routeEndpoints.remove, { id }));
	const { body } = await admin.attempt(bulkChangeEndpoints.create, bulk({ routeIds: [...routeIds, id] }));
	expect(body.fields).toEqual({ routeIds: "Choose from your own routes" });
	expect(await faresByRoute()).toEqual([[1000], [1000], [1000]]);
});

test("a repeat of a new rule gets its first reply, though the rule could not be added again", async () => {
	const { admin, routeIds, ruleBody } = await threeRoutes();
	const add = () =>
		admin.call(fareRuleEndpoints.create, { body: ruleBody({ routeIds }) }, { "idempotency-key": "weekend" });
	const first = await add();
	expect(await add()).toEqual(first);
});
