import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { seededRandom } from "../../../server/src/stand-in/sample/drive";
import { DAY, HOUR, instantOn } from "../calendar";
import { curveOf, type Sale, soldAt } from "./curve";
import { likenessOf, withDemand } from "./history";
import { curveAgainstUsual, paceOf } from "./pace";
import { backtest, scoreOf } from "./testing/backtest";
import { MARKETS, simulateRoute, simulateSeason } from "./testing/simulated-route";

const FRIDAY = instantOn("2027-03-05", "21:30");
const NOW = FRIDAY - 2 * DAY;

/** It sold `early` seats five days ahead, and `late` more on the day. */
const past = (daysAgo: number, early: number, late: number, changes = {}) => {
	const departAt = FRIDAY - daysAgo * DAY;
	const sales: Sale[] = [
		[departAt - 5 * DAY, null, early],
		[departAt - 5 * HOUR, null, late],
	];
	const weekday = (((5 - Math.round(daysAgo)) % 7) + 7) % 7;
	return { departAt, weekday, isFestival: false, seats: 40, curve: curveOf(departAt, sales), ...changes };
};
const weeks = (count: number, make: (daysAgo: number) => ReturnType<typeof past>) =>
	Array.from({ length: count }, (_, index) => make(7 * (index + 1)));
const coming = (seatsSold: number, changes = {}) => ({
	departAt: FRIDAY,
	weekday: 5,
	isFestival: false,
	seats: 40,
	seatsSold,
	...changes,
});
const pace = (trip: ReturnType<typeof coming>, history: ReturnType<typeof past>[]) =>
	paceOf(trip, withDemand(history), NOW);

test("a cancelled booking counts while it stood", () => {
	const curve = curveOf(FRIDAY, [
		[FRIDAY - 3 * DAY, FRIDAY - DAY, 4],
		[FRIDAY - 2 * DAY, null, 1],
		[FRIDAY + HOUR, null, 2],
	]);
	expect([4, 3, 2, 1, 0, -1].map((days) => soldAt(curve, days * DAY))).toEqual([0, 4, 5, 1, 1, 3]);
});

describe("comparable trips", () => {
	const fridays = weeks(5, (daysAgo) => past(daysAgo, 14, 18));
	const tuesdays = weeks(6, (daysAgo) => past(daysAgo + 3, 4, 6));

	test("four give no forecast, and five do", () => {
		expect(pace(coming(10), fridays.slice(1))).toMatchObject({ forecastSeats: null, basedOnTrips: 4 });
		expect(pace(coming(10), fridays)).toEqual({
			usualSeatsByNow: 14,
			forecastSeats: 28,
			lowSeats: 28,
			highSeats: 28,
			mark: "behind",
			basedOnTrips: 5,
		});
	});

	test("are of the same weekday where there are enough, and otherwise of any", () => {
		expect(pace(coming(14), [...fridays, ...tuesdays])).toMatchObject({ forecastSeats: 32, basedOnTrips: 5 });
		expect(pace(coming(14), [...fridays.slice(1), ...tuesdays]).basedOnTrips).toBe(10);
	});

	test("keep festival days apart, both ways", () => {
		const festivals = weeks(5, (daysAgo) => past(daysAgo + 70, 30, 8, { isFestival: true }));
		expect(pace(coming(14), [...fridays, ...festivals]).usualSeatsByNow).toBe(14);
		expect(pace(coming(14, { isFestival: true }), [...fridays, ...festivals]).usualSeatsByNow).toBe(30);
		expect(pace(coming(14, { isFestival: true }), fridays).basedOnTrips).toBe(0);
	});

	test("keep the morning bus apart from the night bus", () => {
		const mornings = weeks(6, (daysAgo) => past(daysAgo + 0.49, 2, 3));
		expect(pace(coming(18), [...fridays, ...mornings])).toMatchObject({ usualSeatsByNow: 14, mark: "ahead" });
	});
});

test("a bus that sold out early is not taken to mean that nobody books late", () => {
	const history = [
		...weeks(5, (daysAgo) => past(daysAgo, 15, 15)),
		...weeks(5, (daysAgo) => past(daysAgo + 35, 40, 0)),
	];
	expect(pace(coming(15), history).forecastSeats).toBe(30);
	expect(withDemand(history).at(-1)!.demand).toBeGreaterThan(55);
});

test("a route where seats are given back can finish below what it has sold", () => {
	expect(
		pace(
			coming(20),
			weeks(6, (daysAgo) => past(daysAgo, 20, -3)),
		).forecastSeats,
	).toBe(17);
});

test("the curve ends at now with the seats sold, and the band goes on to departure", () => {
	const history = withDemand(weeks(5, (daysAgo) => past(daysAgo, 14, 18)));
	const trip = { ...coming(3), curve: curveOf(FRIDAY, [[NOW - DAY, null, 3]]) };
	const points = curveAgainstUsual(trip, likenessOf(trip, history), NOW);
	expect(points[0]).toMatchObject({ hoursBefore: 168, sold: 0, usual: 0 });
	expect(points.findLast(({ sold }) => sold !== null)).toMatchObject({ hoursBefore: 48, sold: 3, usual: 14 });
	expect(points.at(-1)).toMatchObject({ hoursBefore: 0, sold: null, usual: 32 });
});

test("any history gives whole numbers, in order, that fit the bus", () => {
	const trip = fc.tuple(fc.integer({ min: 3, max: 84 }), fc.nat(40), fc.nat(40));
	const load = fc.integer({ min: 1, max: 60 }).chain((seats) => fc.tuple(fc.constant(seats), fc.nat(seats)));
	fc.assert(
		fc.property(fc.array(trip, { minLength: 5, maxLength: 60 }), load, (trips, [seats, sold]) => {
			const history = trips.map(([daysAgo, early, total]) => past(daysAgo, early, total - early));
			const { lowSeats, forecastSeats, highSeats } = pace(coming(sold, { seats }), history);
			const figures = [0, lowSeats!, forecastSeats!, highSeats!, seats];
			expect(figures.every(Number.isInteger)).toBe(true);
			expect(figures).toEqual(figures.toSorted((a, b) => a - b));
		}),
		{ seed: 1, numRuns: 500 },
	);
});

test.each(["Ordinary", "Often sold out"])(
	"in a backtest on the market %s it beats both baselines",
	(name) => {
		const random = seededRandom(3);
		const market = MARKETS[name]!;
		const routes = Array.from({ length: 20 }, () =>
			simulateRoute(random, market, simulateSeason(random, market, 200)),
		);
		const score = scoreOf(routes.flatMap((trips) => backtest(trips, 3)));
		expect(score.againstWeekday).toBeLessThan(0.75);
		expect(score.againstAdditive).toBeLessThanOrEqual(1);
		expect(Math.abs(score.inRange - 0.8)).toBeLessThan(0.1);
	},
);
