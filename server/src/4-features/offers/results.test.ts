import { addDays, DAY, dayOf } from "@bus-console/domain/calendar";
import { offerAdviceEndpoints } from "@bus-console/domain/contract/offer-advice";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { expect, test } from "vitest";

import { ADVANCE_BOOKING, LAST_MINUTE, offerCalls } from "../../testing/offers";
import { routeWithPast } from "../../testing/past-trips";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const setUp = async () => {
	const company = await server.newCompany();
	const resultsOf = ({ id }: { id: string }, from = dayOf(START), to = addDays(dayOf(START), 80)) =>
		company.admin.call(offerAdviceEndpoints.results, { id, query: { from, to } });
	return {
		...company,
		...offerCalls(company.admin, START),
		...(await routeWithPast(server, company)),
		resultsOf,
	};
};

test("an offer is tried, replayed, run and compared, and pruning its history changes no result", async () => {
	const { admin, run, offerBody, addOffer, historyOf, resultsOf } = await setUp();
	const suggest = () => admin.call(offerAdviceEndpoints.suggest, { body: { type: "last_minute" } });
	for (let pair = 0; pair < 10; pair++) {
		expect((await suggest()).thresholds).toBeNull();
		await run(14, 6);
		await run(24, 12);
	}
	expect(await suggest()).toMatchObject({
		thresholds: { windowHours: 6, startOccPct: 35, stopOccPct: 70 },
		basedOnTrips: 20,
	});
	expect(await admin.call(offerEndpoints.replay, { body: offerBody(LAST_MINUTE) })).toMatchObject({
		tripsReached: 7,
		finishedOccPct: 50,
	});

	const offer = await addOffer(LAST_MINUTE);
	for (let count = 0; count < 4; count++) await run(14, 14);
	expect((await resultsOf(offer)).comparison).toMatchObject({ tripsWithOffer: 4, verdict: "too_few_trips" });
	await run(24, 12);
	await run(14, 14);
	const results = await resultsOf(offer);
	expect(results).toMatchObject({
		seatsDiscounted: 70,
		discountGiven: 14_000,
		// 70 seats at ₹800 earn as much as 56 at ₹1,000.
		extraSeatsToBreakEven: 14,
		comparison: { tripsWithOffer: 5, verdict: "sold_more", seats: { sold: 70, soldWithout: 30 } },
	});
	expect(await resultsOf(offer, dayOf(START), addDays(dayOf(START), 41))).toMatchObject({
		seatsDiscounted: 14,
	});

	await server.runJob("prune-offer-history");
	expect(await historyOf(offer)).toHaveLength(10);
	const now = server.clock.now;
	server.clock.now += 91 * DAY;
	await server.runJob("prune-offer-history");
	server.clock.now = now;
	expect((await historyOf(offer)).map(({ isOn }) => isOn)).toEqual([true, true, true, true, true]);
	expect(await resultsOf(offer)).toEqual(results);
});

test("an empty bus counts as having had Last Minute even if neither the job nor a sale wrote its switch", async () => {
	const { run, addOffer, resultsOf } = await setUp();
	for (const late of [0, 8, 0, 8, 0, 8]) await run(10, late);
	const offer = await addOffer(LAST_MINUTE);
	for (const late of [0, 8, 0, 8, 0, 8]) await run(10, late);
	expect((await resultsOf(offer)).comparison).toMatchObject({
		tripsWithOffer: 6,
		seats: { sold: 24, soldWithout: 24 },
	});
});

test("trips that left during a pause count as trips without the offer", async () => {
	const { run, addOffer, changeOffer, resultsOf } = await setUp();
	const offer = await addOffer({ status: "draft" });
	await run(10, 5);
	await changeOffer(offer, { status: "active" });
	for (let count = 0; count < 5; count++) await run(10, 5);
	await changeOffer(offer, { status: "paused" });
	server.clock.now += 1;
	for (let count = 0; count < 4; count++) await run(10, 5);
	expect((await resultsOf(offer)).comparison).toMatchObject({
		tripsWithOffer: 5,
		tripsWithout: 5,
		verdict: "cannot_tell",
	});
});

test.each([
	["next season", {}, { validFrom: "2027-12-01", validTo: "2027-12-31" }],
	["another type", {}, LAST_MINUTE],
	["a longer window and a higher start", LAST_MINUTE, { windowHours: 48, startOccPct: 65 }],
])("editing an offer for %s changes no result of earlier days", async (_, terms, edit) => {
	const { run, addOffer, changeOffer, resultsOf } = await setUp();
	for (const late of [3, 4, 5, 6, 7]) await run(10, late);
	const offer = await addOffer(terms);
	for (const early of [10, 10, 10, 10, 10, 24]) await run(early, 9);
	const results = await resultsOf(offer);
	expect(results.comparison.seats).not.toBeNull();

	await changeOffer(offer, edit);
	expect(await resultsOf(offer)).toEqual(results);
});

test("a saved offer's replay and results count what it gave beyond the next best", async () => {
	const { admin, schedule, sell, run, offerBody, addOffer, resultsOf } = await setUp();
	const terms = { ...ADVANCE_BOOKING, value: 12, windowHours: 24 };
	await addOffer({ type: "flat", value: 100 });
	const offer = await addOffer(terms);
	expect((await sell(await schedule(START + 9 * DAY), 12)).farePaid).toBe(12 * 880);
	const body = { ...offerBody(terms), offerId: offer.id };
	expect(await admin.call(offerEndpoints.replay, { body })).toMatchObject({
		seatsDiscounted: 12,
		discountGiven: 240,
	});
	await run(12, 0);
	expect(await resultsOf(offer)).toMatchObject({
		discountGiven: 1440,
		discountBeyondOthers: 240,
		extraSeatsToBreakEven: 1,
	});
});
