import { monthOf } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { mirrorOf } from "../../testing/marketplace";
import { startTestServer } from "../../testing/test-server";
import { dayAfter, faredRoute } from "./testing/fared-route";

const server = await startTestServer();

test("a booking is priced before its own seats count, and a cancellation takes the step back", async () => {
	const { admin, setSteps, setPair, tripOn, sell, quote, fareOf } = await faredRoute(server);
	await setSteps([80, 25], [50, 10]);
	await setPair(0, 1, 455);
	const trip = await tripOn(1);
	expect((await sell(trip, 19)).farePaid).toBe(19_000);
	const crossing = await sell(trip, 13);
	expect(crossing.farePaid).toBe(13_000);
	expect((await quote(trip, 0, 1)).steps.slice(1)).toEqual([
		{ kind: "pair", label: "Fare between these stops", fare: 455 },
		{ kind: "demand", label: "Demand step (+25% from 80% sold)", fare: 569 },
	]);
	expect(await fareOf(trip)).toBe(1000);

	await admin.call(bookingEndpoints.cancel, { id: crossing.id });
	expect((await quote(trip)).fare).toBe(1000);
	await sell(trip, 1);
	expect((await quote(trip)).fare).toBe(1100);
});

test("an offer comes off the stepped fare, and a flat one stays as large as it is", async () => {
	const { admin, setSteps, setPair, tripOn, sell, quote } = await faredRoute(server);
	await setSteps([50, 20]);
	await setPair(0, 1, 500);
	const trip = await tripOn(1);
	await sell(trip, 20);
	await admin.call(offerEndpoints.create, {
		body: { name: "Hundred off", type: "flat", value: 100, validFrom: dayAfter(0), validTo: dayAfter(9) },
	});
	expect((await quote(trip)).steps.map(({ fare }) => fare)).toEqual([1000, 1200, 1100]);
	expect((await quote(trip, 0, 1)).fare).toBe(550);
});

test("steps are previewed on real trips, and then show in the channel, the calendar and the history", async () => {
	const { admin, channel, id, tripOn, sell, setSteps } = await faredRoute(server);
	const [full, empty, byHand] = [await tripOn(1), await tripOn(2), await tripOn(3, { baseFare: 900 })];
	await Promise.all([sell(full, 30), sell(byHand, 30)]);
	const mirror = mirrorOf(channel, "trips");
	await mirror.sync();

	const demandSteps = [{ fromOccPct: 75, addPercent: 12.5 }];
	expect(await admin.call(fareEndpoints.previewUpdate, { id, body: { demandSteps } })).toMatchObject({
		tripCount: 1,
		handSetTripCount: 1,
		trips: [{ id: full.id, seatsSold: 30, before: 1000, after: 1125 }],
		demandSteps: { before: [], after: demandSteps },
	});
	await setSteps([75, 12.5]);
	await mirror.sync();
	expect([full, empty, byHand].map((trip) => mirror.records.get(trip.id))).toMatchObject([
		{ baseFare: 1000, fareOnSale: 1125 },
		{ fareOnSale: 1000 },
		{ fareOnSale: 900 },
	]);
	const { days } = await admin.call(fareEndpoints.calendar, { id, query: { month: monthOf(dayAfter(1)) } });
	expect(days.filter(({ trips }) => trips.length > 0).map(({ fare }) => fare)).toEqual([1125, 1000, 900]);
	expect((await admin.call(fareEndpoints.history)).items[0]).toMatchObject({
		kind: "demand",
		summary: "Demand steps: none → +12.5% from 75% sold",
		tripCount: 1,
	});

	expect((await admin.call(fareEndpoints.explainTrip, { id: byHand.id })).routeFare).toBe(1125);
	await admin.call(tripEndpoints.update, { id: byHand.id, body: { baseFare: null } });
	expect((await admin.call(tripEndpoints.read, { id: byHand.id })).fareOnSale).toBe(1125);
});

test("steps that are too many, start together or lead past the highest fare are refused", async () => {
	const { admin, id, ruleBody, setSteps } = await faredRoute(server);
	const refusalOf = async (starts: number[], fare = 1000) => {
		const demandSteps = starts.map((fromOccPct) => ({ fromOccPct, addPercent: 50 }));
		return (await admin.attempt(fareEndpoints.update, { id, body: { demandSteps, fare } })).body.fields;
	};
	expect(await refusalOf([10, 20, 30, 40, 50, 60])).toEqual({
		demandSteps: "A route has at most 5 demand steps",
	});
	expect(await refusalOf([10, 10])).toEqual({ "demandSteps.1.fromOccPct": "Another step starts at 10%" });
	expect((await refusalOf([10], 70_000)).fare).toContain("₹1,05,000 after the step of +50% from 10% sold");
	await setSteps([10, 50]);
	const body = ruleBody({ adjustment: "set", value: 70_000 });
	expect((await admin.attempt(fareRuleEndpoints.create, { body })).status).toBe(422);
});

test("the office is told once when a bus is nearly full", async () => {
	const { admin, tripOn, sell, setSteps } = await faredRoute(server);
	await setSteps([80, 20]);
	const trip = await tripOn(1);
	const notices = async () => (await admin.call(noticeEndpoints.list)).items;
	await sell(trip, 35);
	expect(await notices()).toEqual([]);
	await admin.call(bookingEndpoints.cancel, { id: (await sell(trip, 1)).id });
	await sell(trip, 2);
	expect(await notices()).toMatchObject([
		{
			kind: "nearly_full",
			tripId: trip.id,
			message:
				"Bengaluru – Hyderabad, Thu 11 Mar, 21:30 is nearly full: 4 seats left, at ₹1,200 before offers.",
		},
	]);
});
