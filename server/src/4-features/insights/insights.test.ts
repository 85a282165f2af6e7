import { DAY, toIso } from "@bus-console/domain/calendar";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { ownedBy } from "../../platform/database/tenancy";
import { isNotCancelled, sumTrips, TAKINGS } from "../../1-records/queries/trip-sums";
import { trips } from "../../1-records/tables/trips";
import { everyPage } from "../../testing/every-page";
import { START, startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const server = await startTestServer();

test("trends go by the travel date in IST, and keep empty periods", async () => {
	const company = await server.newCompany();
	await company.sell(await company.addTrip({ departAt: "2027-03-14T23:59:00+05:30" }), 10);
	await company.sell(await company.addTrip({ departAt: "2027-03-15T00:00:00+05:30" }), 30);

	const query = { from: "2027-03-10", to: "2027-03-24", by: "week" as const };
	expect(await company.admin.call(insightEndpoints.trends, { query })).toMatchObject({
		totals: { trips: 2, revenue: 40_000, occupancyPct: 50 },
		items: [
			{ from: "2027-03-10", to: "2027-03-14", seatsSold: 10, occupancyPct: 25, revenuePerSeat: 250 },
			{ from: "2027-03-15", to: "2027-03-21", seatsSold: 30, averageFare: 1000 },
			{ from: "2027-03-22", to: "2027-03-24", trips: 0, revenue: 0, averageFare: null },
		],
	});
});

test.each([
	["2027-03-09", "The end cannot be before the start"],
	["2031-01-01", "Choose at most 1,100 days"],
])("trends up to %s are refused", async (to, message) => {
	const { admin } = await server.newCompany();
	const { status, body } = await admin.attempt(insightEndpoints.trends, {
		query: { from: "2027-03-10", to },
	});
	expect([status, body.fields]).toEqual([422, { to: message }]);
});

test("slices of any size count each trip once, even among trips that leave together", async () => {
	const company = await server.newCompany();
	const routeId = (await company.addRoute()).id;
	for (const [index, later] of [1, 1, 1, 2, 3, 3, DAY, DAY].entries()) {
		const trip = await company.addTrip({ routeId, departAt: toIso(START + 60_000 + later) });
		await company.sell(trip, index + 1);
		if (index === 3) await company.admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });
	}
	for (const sliceTrips of [1, 2, 3, 8, 100]) {
		const days = await sumTrips(server.db, {
			scope: ownedBy(trips, { operatorId: company.operator.id }),
			dates: { from: "2027-03-10" },
			counted: isNotCancelled,
			by: [trips.travelDate],
			measures: TAKINGS,
			sliceTrips,
		});
		expect(Object.fromEntries(days.map((day) => [day.keys[0], [day.trips, day.seatsSold]]))).toEqual({
			"2027-03-10": [5, 17],
			"2027-03-11": [2, 15],
		});
	}
});

test("best routes need five completed trips on a weekday, and rank by occupancy or by revenue per seat", async () => {
	const trader = await createTrader(server);
	const full = await trader.addRoute({ destination: "Chennai" });
	const dear = await trader.addRoute({ destination: "Mumbai" });
	const ranking = (query = {}) =>
		everyPage((cursor) =>
			trader.admin.call(insightEndpoints.bestRoutes, { query: { ...query, cursor, limit: 1 } }),
		);
	const runWeek = async (week: number) => {
		server.clock.now = START + week * 7 * DAY;
		await trader.runTrip(full.id, 38, 500);
		await trader.runTrip(dear.id, 16, 2000);
	};

	for (const week of [0, 1, 2, 3]) await runWeek(week);
	await trader.book(await trader.addTrip({ routeId: dear.id }), 40);
	server.clock.now += DAY;
	await trader.runTrip(full.id, 40, 500);
	expect(await ranking()).toEqual([]);

	await runWeek(4);
	expect(await ranking()).toMatchObject([
		{
			routeId: full.id,
			weekday: 3,
			trips: 5,
			occupancyPct: 95,
			revenuePerSeat: 475,
			hint: { changePct: 10 },
		},
		{ routeId: dear.id, occupancyPct: 40, revenuePerSeat: 800, hint: { changePct: -10 } },
	]);
	expect((await ranking({ by: "revenue_per_seat" })).map((pair) => pair.routeId)).toEqual([dear.id, full.id]);
});
