import { DAY } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { dayAfter, faredRoute } from "./testing/fared-route";

const server = await startTestServer();
const SLEEPER_FARE = { type: "sleeper", ac: true, fare: 1500 } as const;
const dated = (from: number, to: number) => ({ kind: "dated", from: dayAfter(from), to: dayAfter(to) });

test("a quote explains each step from the standard fare to the pair's, on a trip made after the changes", async () => {
	const { admin, id, addRule, addBulk, setPair, tripOn, quote } = await faredRoute(server);
	await admin.call(fareEndpoints.update, { id, body: { classFares: [SLEEPER_FARE] } });
	await addRule();
	await addBulk();
	await setPair(0, 2, 655);
	const trip = await tripOn(2);
	expect(trip.baseFare).toBe(1850);
	expect((await quote(trip, 0, 2)).steps).toEqual([
		{ kind: "standard", label: "Standard fare", fare: 1000 },
		{ kind: "class", label: "AC sleeper fare", fare: 1500 },
		{ kind: "rule", label: "Weekend (+20%)", fare: 1800 },
		{ kind: "bulk", label: "Diesel (+₹50)", fare: 1850 },
		{
			kind: "pair",
			label: "Fare between these stops (₹655 of the standard ₹1,000, in proportion)",
			fare: 1212,
		},
	]);
	expect((await quote(trip, 1, 2)).fare).toBe(1850);
});

test("a preview counts trips and sold seats, leaves out hand-set fares, names cheaper days and saves nothing", async () => {
	const { admin, id, addRule, ruleBody, tripOn, fareOf } = await faredRoute(server);
	await addRule();
	const [friday] = [await tripOn(2), await tripOn(3), await tripOn(3, { baseFare: 777 }), await tripOn(6)];
	await admin.call(bookingEndpoints.sell, { id: friday.id, body: { seats: 3 } });

	const preview = await admin.call(fareRuleEndpoints.previewCreate, {
		body: ruleBody({ ...dated(2, 3), value: 10 }),
	});
	expect(preview).toMatchObject({ tripCount: 2, seatsSold: 3, handSetTripCount: 1 });
	expect(preview.days).toMatchObject([
		{ from: dayAfter(2), to: dayAfter(2), before: 1200, after: 1100 },
		{ from: dayAfter(3), to: dayAfter(3), before: 1000, after: 1100 },
	]);
	expect(await fareOf(friday)).toBe(1200);
	expect((await admin.call(fareEndpoints.read, { id })).rules).toHaveLength(1);
});

test("a hand-set fare is final until it is cleared, and pairs follow it", async () => {
	const { admin, addBulk, setPair, tripOn, fareOf, quote } = await faredRoute(server);
	const trip = await tripOn(1);
	await setPair(1, 2, 300);
	await admin.call(tripEndpoints.update, { id: trip.id, body: { baseFare: 2000 } });
	await addBulk();
	expect((await quote(trip, 1, 2)).steps.map(({ kind, fare }) => [kind, fare])).toEqual([
		["standard", 1000],
		["hand_set", 2000],
		["pair", 600],
	]);
	expect((await admin.call(fareEndpoints.explainTrip, { id: trip.id })).routeFare).toBe(1050);
	await admin.call(tripEndpoints.update, { id: trip.id, body: { baseFare: null } });
	expect(await fareOf(trip)).toBe(1050);
});

test("a started trip goes on selling and explaining the fares that it left with, until its Start is undone", async () => {
	const { admin, id, addRule, addBus, setPair, tripOn, quote } = await faredRoute(server);
	await admin.call(fareEndpoints.update, { id, body: { classFares: [SLEEPER_FARE] } });
	const rule = await addRule({ weekdays: [3] });
	await setPair(0, 1, 400);
	const trip = await tripOn(0);
	await admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	const quotes = async () => [await quote(trip, 0, 1), await quote(trip, 1, 2)];
	const atStart = await quotes();
	expect(atStart.map(({ fare }) => fare)).toEqual([720, 1800]);

	await setPair(0, 1, 500);
	await setPair(1, 2, 200);
	await admin.call(fareRuleEndpoints.remove, { id: rule.id });
	await admin.call(fareEndpoints.update, { id, body: { fare: 2000, classFares: [] } });
	await admin.call(tripEndpoints.update, {
		id: trip.id,
		body: { busId: (await addBus({ type: "seater" })).id },
	});
	expect(await quotes()).toEqual(atStart);

	await admin.call(tripEndpoints.undoStart, { id: trip.id });
	await admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	expect((await quotes()).map(({ fare }) => fare)).toEqual([1000, 400]);
});

test("a scheduled trip's fare follows its bus's class", async () => {
	const { admin, id, tripOn, fareOf } = await faredRoute(server);
	const trip = await tripOn(1);
	await admin.call(fareEndpoints.update, { id, body: { classFares: [SLEEPER_FARE] } });
	expect(await fareOf(trip)).toBe(1500);
	await admin.call(busEndpoints.update, { id: trip.busId, body: { ac: false } });
	expect(await fareOf(trip)).toBe(1000);
});

test("less than ₹1 is refused alone, in combination, through a later change, and through a removal or undo", async () => {
	const { admin, id, addRule, addBulk, ruleBody, bulkBody, tripOn, fareOf } = await faredRoute(server);
	const friday = await tripOn(2);
	const less = (value: number) => ({ adjustment: "less_rupees", value });
	const refusal = (status: number) => ({
		status,
		body: { message: expect.stringContaining("less than ₹1") },
	});

	expect(await admin.attempt(fareRuleEndpoints.create, { body: ruleBody(less(999.5)) })).toMatchObject(
		refusal(422),
	);
	const rule = await addRule(less(600));
	for (const endpoint of [bulkChangeEndpoints.previewCreate, bulkChangeEndpoints.create])
		expect(await admin.attempt(endpoint, { body: bulkBody(less(400)) })).toMatchObject(refusal(422));
	for (const body of [{ fare: 600 }, { classFares: [{ ...SLEEPER_FARE, fare: 500 }] }])
		expect(await admin.attempt(fareEndpoints.update, { id, body })).toMatchObject(refusal(422));
	expect(await admin.attempt(fareRuleEndpoints.update, { id: rule.id, body: { value: 1000 } })).toMatchObject(
		refusal(422),
	);

	const oneDay = { from: dayAfter(2), to: dayAfter(2) };
	const shield = await addRule({ ...dated(2, 2), value: 10 });
	const raise = await addBulk({ ...oneDay, value: 500 });
	await addBulk({ ...oneDay, ...less(1599) });
	expect(await admin.attempt(fareRuleEndpoints.remove, { id: shield.id })).toMatchObject(refusal(409));
	expect(await admin.attempt(bulkChangeEndpoints.undo, { id: raise.id })).toMatchObject(refusal(409));
	expect(await fareOf(friday)).toBe(1);
});

test("a rule that has ended blocks nothing and leaves the list", async () => {
	const { admin, id, addRule } = await faredRoute(server);
	await addRule({ ...dated(0, 1), adjustment: "less_rupees", value: 900 });
	server.clock.now += 2 * DAY;
	expect(await admin.call(fareEndpoints.update, { id, body: { fare: 500 } })).toMatchObject({
		fare: 500,
		rules: [],
	});
});

test("bad rules and bulk changes get a sentence at their field", async () => {
	const { admin, addRule, ruleBody, bulkBody } = await faredRoute(server);
	await addRule();
	const theirs = await faredRoute(server);
	const ruleFields = async (terms: object) =>
		(await admin.attempt(fareRuleEndpoints.create, { body: ruleBody(terms) })).body.fields;
	const bulkFields = async (terms: object) =>
		(await admin.attempt(bulkChangeEndpoints.create, { body: bulkBody(terms) })).body.fields;

	expect(await ruleFields({ weekdays: [5, 6] })).toEqual({
		weekdays: expect.stringContaining("Friday already has the rule “Weekend”"),
	});
	expect(await ruleFields({ weekdays: [] })).toEqual({ weekdays: "Choose at least one weekday" });
	expect(await ruleFields({ kind: "dated" })).toEqual({
		from: "Choose the first day",
		to: "Choose the last day",
	});
	expect(await ruleFields(dated(3, 2))).toEqual({ to: "The last day cannot be before the first" });
	expect(await ruleFields(dated(-3, -1))).toEqual({ to: "These days have passed" });
	expect(await bulkFields({ adjustment: "less_percent", value: 100 })).toEqual({
		value: "Take off less than 100%",
	});
	expect(await bulkFields({ value: 99_999 })).toEqual({
		value: expect.stringContaining("more than ₹1,00,000"),
	});
	expect(await bulkFields({ to: dayAfter(1), weekdays: [0] })).toEqual({
		weekdays: "None of these falls within the dates",
	});
	expect(await bulkFields({ to: dayAfter(400) })).toEqual({ to: "Cover at most 366 days" });
	expect(Object.keys((await bulkFields({ from: "2027-02-30", to: "soon" }))!).sort()).toEqual(["from", "to"]);
	expect(await bulkFields({ routeIds: [theirs.id] })).toEqual({ routeIds: "Choose from your own routes" });
});

test("a bulk change reaches only its routes, dates and weekdays", async () => {
	const { admin, id, addRoute, addBulk, tripOn, fareOf } = await faredRoute(server);
	const [second, third] = [await addRoute({ fare: 500 }), await addRoute()];
	const trips = [
		await tripOn(2),
		await tripOn(3),
		await tripOn(9),
		await tripOn(2, { routeId: second.id }),
		await tripOn(2, { routeId: third.id }),
	];
	await addBulk({
		routeIds: [id, second.id],
		to: dayAfter(8),
		weekdays: [5],
		adjustment: "add_percent",
		value: 12.5,
	});
	expect(await Promise.all(trips.map(fareOf))).toEqual([1125, 1000, 1000, 563, 1000]);
	expect((await admin.call(bulkChangeEndpoints.list)).items).toMatchObject([{ value: 12.5, weekdays: [5] }]);
});

test("the calendar gives each day's fare, reasons and occupancy, and nothing for an empty past day", async () => {
	const { admin, id, addRule, tripOn } = await faredRoute(server);
	const rule = await addRule();
	const [sold, , cancelled] = [
		await tripOn(2),
		await tripOn(2, { baseFare: 1150 }),
		await tripOn(2, { baseFare: 5 }),
	];
	await admin.call(bookingEndpoints.sell, { id: sold.id, body: { seats: 20 } });
	await admin.call(tripEndpoints.cancel, { id: cancelled.id, body: {} });

	const { days } = await admin.call(fareEndpoints.calendar, { id, query: { month: "2027-03" } });
	const on = (offset: number) => days.find(({ day }) => day === dayAfter(offset));
	expect(days).toHaveLength(31);
	expect(on(-1)).toMatchObject({ fare: null, classes: [] });
	expect(on(2)).toMatchObject({ fare: 1150, occupancyPct: 25, ruleId: rule.id, trips: [{}, {}] });
	expect(on(4)).toMatchObject({
		fare: 1200,
		occupancyPct: null,
		classes: [{ steps: [{ fare: 1000 }, { fare: 1200 }] }],
	});
	expect((await admin.attempt(fareEndpoints.calendar, { id, query: { month: "2027-13" } })).status).toBe(422);
});

test("the history says who changed what, newest first", async () => {
	const { admin, email, id, addMember, addRule, addBulk, setPair, tripOn } = await faredRoute(server);
	const partner = await addMember("admin");
	const trip = await tripOn(2);
	await setPair(0, 1, 400);
	await partner.call(fareEndpoints.update, { id, body: { fare: 1100 } });
	await admin.call(fareEndpoints.update, { id, body: { classFares: [SLEEPER_FARE] } });
	await admin.call(fareRuleEndpoints.update, { id: (await addRule()).id, body: { value: 25 } });
	await admin.call(bulkChangeEndpoints.undo, { id: (await addBulk()).id });
	await admin.call(tripEndpoints.update, { id: trip.id, body: { baseFare: 1700 } });

	const { items } = await admin.call(fareEndpoints.history, { query: { routeId: id } });
	expect(items.map(({ summary }) => summary)).toEqual([
		"Trip of Fri 12 Mar, 21:30 set by hand: ₹1,875 → ₹1,700",
		"Undid the bulk change “Diesel” (+₹50; 10 Mar – 9 Apr 2027)",
		"Made the bulk change “Diesel” (+₹50; 10 Mar – 9 Apr 2027)",
		"Changed the rule “Weekend” (+20%; Every Fri, Sun) to “Weekend” (+25%; Every Fri, Sun)",
		"Added the rule “Weekend” (+20%; Every Fri, Sun)",
		"AC sleeper fare: standard → ₹1,500",
		"Standard fare ₹1,000 → ₹1,100, and 1 part ride in proportion",
		"Majestic to Anantapur ₹1,000 → ₹400",
		"Standard fare set to ₹1,000",
	]);
	expect([items[0]!.by, items[6]!.by]).toEqual([email, partner.member.email]);
	const stranger = await server.newCompany();
	expect((await stranger.admin.call(fareEndpoints.history, { query: { routeId: id } })).items).toEqual([]);
});

test("the second of two admins editing fares, pairs or a rule is told", async () => {
	const { admin, id, addRule, pairsBody } = await faredRoute(server);
	const { updatedAt } = await admin.call(fareEndpoints.read, { id });
	const rule = await addRule();
	const edits = [
		() => admin.attempt(fareEndpoints.update, { id, body: { fare: 1100, updatedAt } }),
		() => admin.attempt(fareEndpoints.update, { id, body: { fare: 1200, updatedAt } }),
		() => admin.attempt(fareEndpoints.updatePairs, { id, body: { ...pairsBody(0, 1, 400), updatedAt } }),
		...[30, 40].map(
			(value) => () =>
				admin.attempt(fareRuleEndpoints.update, { id: rule.id, body: { value, updatedAt: rule.updatedAt } }),
		),
	];
	const statuses = [];
	for (const edit of edits) statuses.push((await edit()).status);
	expect(statuses).toEqual([200, 409, 409, 200, 409]);
});
