import { DAY, toIso } from "@bus-console/domain/calendar";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { everyPage } from "../../testing/every-page";
import { START, startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const server = await startTestServer();
const computeStats = () => server.runJob("compute-market-stats");

/** Each test has a pair of cities to itself, since the market is the whole server. */
const enterMarket = async (origin: string, destination: string, earlierDays = 5) => {
	const trader = await createTrader(server);
	const route = await trader.addRoute({ origin, destination });
	for (let day = 0; day < earlierDays; day++) {
		server.clock.now = START - (70 - day) * DAY;
		await trader.runTrip(route.id, 0, 0);
	}
	server.clock.now = START;
	return {
		...trader,
		route,
		run: (seats: number, fare: number) => trader.runTrip(route.id, seats, fare),
		stats: (query = {}) =>
			everyPage((cursor) =>
				trader.admin.call(insightEndpoints.marketStats, { query: { from: "2027-03-10", ...query, cursor } }),
			),
		benchmark: async () => (await trader.admin.call(insightEndpoints.benchmark)).items[0]!,
	};
};

const threeOperators = async (origin: string, destination: string) =>
	[
		await enterMarket(origin, destination),
		await enterMarket(origin, destination),
		await enterMarket(origin, destination),
	] as const;

test("two operators make no market, and a third, by another name for the city, does", async () => {
	const us = await enterMarket("Bengaluru", "Chennai");
	const rival = await enterMarket("Bengaluru", "Chennai");
	const otherWay = await enterMarket("Chennai", "Bengaluru");
	const third = await enterMarket("Bangalore", "Madras");
	await us.run(10, 800);
	await us.runTrip((await us.addRoute({ origin: "Bengaluru", destination: "Chennai" })).id, 10, 800);
	await rival.run(25, 1004);
	await otherWay.run(40, 5000);
	await third.book(await third.addTrip({ routeId: third.route.id }), 40);
	await computeStats();

	expect(await us.stats()).toEqual([]);
	expect(await us.benchmark()).toMatchObject({ own: { occupancyPct: 25, averageFare: 800 }, market: null });

	await third.run(36, 1200);
	await computeStats();
	const market = { medianOccPct: 60, medianFare: 1000, operatorCount: 3 };
	expect(await us.stats()).toMatchObject([{ date: "2027-03-10", origin: "Bengaluru", ...market }]);
	expect((await us.benchmark()).market).toEqual(market);
	expect(await otherWay.stats()).toEqual([]);
	expect(await us.stats({ routeId: rival.route.id })).toEqual([]);
});

test("two new companies cannot read a rival's figures: each must complete trips on five days by the server's clock", async () => {
	const rival = await enterMarket("Indore", "Bhopal");
	const [empty, full] = [await enterMarket("Indore", "Bhopal", 4), await enterMarket("Indore", "Bhopal", 0)];
	await rival.run(27, 1234);
	await empty.run(0, 0);
	// Five trips, whose Ends all arrive on one day and name five different days.
	const trips = [];
	for (let day = 0; day < 5; day++)
		trips.push(await full.addTrip({ routeId: full.route.id, departAt: toIso(START + day * DAY + 60_000) }));
	for (const trip of trips) await full.book(trip, 40, 40 * 5000);
	server.clock.now = START + 5 * DAY;
	for (const { id, departAt } of trips)
		await full.admin.call(tripEndpoints.end, { id, body: { at: departAt } });
	await computeStats();
	expect([await full.stats(), (await full.benchmark()).market]).toEqual([[], null]);

	for (const day of [6, 7, 8, 9]) {
		expect((await full.benchmark()).market).toBeNull();
		server.clock.now = START + day * DAY;
		await full.run(40, 5000);
		await computeStats();
	}
	const market = { medianOccPct: 70, medianFare: null, operatorCount: 3 };
	expect((await full.benchmark()).market).toEqual(market);
	expect(await full.stats({ updatedSince: toIso(server.clock.now) })).toMatchObject([market]);
});

test("asking for deletion hides a company at once from stats already computed, and withdrawing brings it back", async () => {
	const [us, leaver, lastLeaver] = await threeOperators("Pune", "Nagpur");
	const fourth = await enterMarket("Pune", "Nagpur");
	await us.run(8, 500);
	await lastLeaver.run(16, 600);
	await fourth.run(24, 700);
	await leaver.run(40, 2000);
	await computeStats();
	const seen = async () => [...(await us.stats()), (await us.benchmark()).market];
	const ofFour = { operatorCount: 4, medianOccPct: 50, medianFare: 700 };
	expect(await seen()).toMatchObject([ofFour, ofFour]);

	await leaver.admin.call(deletionEndpoints.request);
	const ofThree = { operatorCount: 3, medianOccPct: 40, medianFare: 600 };
	expect(await seen()).toMatchObject([ofThree, ofThree]);

	await lastLeaver.admin.call(deletionEndpoints.request);
	expect(await seen()).toEqual([null]);
	await computeStats();
	expect(await seen()).toEqual([null]);

	await leaver.admin.call(deletionEndpoints.withdraw);
	await lastLeaver.admin.call(deletionEndpoints.withdraw);
	expect(await seen()).toMatchObject([ofFour, ofFour]);
});

test("the job catches up after weeks off, no page holds a thin day, and the benchmark has its trend", async () => {
	const operators = await threeOperators("Delhi", "Jaipur");
	const [us] = operators;
	const runOn = async (daysLater: number, count: number, seats: number, fare: number) => {
		server.clock.now = START + daysLater * DAY;
		for (const operator of operators.slice(0, count)) await operator.run(seats, fare);
	};
	await runOn(0, 3, 20, 500);
	await computeStats();
	await runOn(1, 2, 20, 500);
	await runOn(2, 3, 20, 500);
	await runOn(40, 1, 30, 600);
	await runOn(41, 3, 30, 600);
	await computeStats();
	await computeStats();

	const stats = await us.stats({ limit: 1 });
	expect(stats.map(({ date, operatorCount }) => [date, operatorCount])).toEqual([
		["2027-03-10", 3],
		["2027-03-12", 3],
		["2027-04-20", 3],
	]);
	expect(await us.stats({ from: "2027-03-11", to: "2027-04-19" })).toEqual([stats[1]]);
	expect(await us.stats({ updatedSince: "2027-05-01T00:00:00Z" })).toEqual([]);
	expect(await us.stats({ updatedSince: "2027-04-19T00:00:00Z" })).toContainEqual(stats[2]);
	expect(await us.benchmark()).toMatchObject({
		own: { trips: 2, occupancyPct: 75 },
		ownBefore: { trips: 3, occupancyPct: 50 },
		market: { medianOccPct: 80, medianFare: 600 },
		marketBefore: { medianOccPct: 50, medianFare: 500 },
	});
});
