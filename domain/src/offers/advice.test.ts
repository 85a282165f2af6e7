import { describe, expect, test } from "vitest";

import { seededRandom } from "../../../server/src/stand-in/sample/drive";
import { DAY, HOUR } from "../calendar";
import { curveOf } from "../pace/curve";
import { tryOffer } from "../pace/testing/offer-trial";
import { MARKETS } from "../pace/testing/simulated-route";
import { compareRoute, comparisonOf } from "./comparison";
import { suggestThresholds } from "./suggestion";

/** It sold `early` seats four days ahead, and `late` more eighteen hours ahead. */
const trip = (day: number, early: number, late: number) => ({
	departAt: day * DAY,
	weekday: day % 7,
	isFestival: false,
	seats: 40,
	curve: curveOf(day * DAY, [
		[(day - 4) * DAY, null, early],
		[day * DAY - 18 * HOUR, null, late],
	]),
});
const days = (from: number, count: number, make: (day: number) => ReturnType<typeof trip>) =>
	Array.from({ length: count }, (_, index) => make(from + index));
const mixed = days(0, 84, (day) => (day % 2 === 0 ? trip(day, 14, 6) : trip(day, 24, 12)));

describe("suggested thresholds", () => {
	test("part the buses that stay empty from those that fill, and say why", () => {
		expect(suggestThresholds("last_minute", mixed)).toEqual({
			thresholds: { windowHours: 24, startOccPct: 35, stopOccPct: 70 },
			reason: "Buses at or below 35% a day before leaving finished 50% full; above that, 90%.",
			basedOnTrips: 84,
		});
	});

	test("are not given on too little history, or for buses that fill anyway", () => {
		expect(suggestThresholds("last_minute", mixed.slice(0, 19))).toMatchObject({
			thresholds: null,
			reason: expect.stringContaining("Too little history"),
		});
		expect(
			suggestThresholds(
				"advance_booking",
				days(0, 30, (day) => trip(day, 20, 18)),
			),
		).toMatchObject({
			thresholds: null,
			reason: expect.stringContaining("95% full without help"),
		});
	});
});

describe("the comparison", () => {
	const compare = (count: number, late: number, without = mixed) =>
		comparisonOf([
			compareRoute(
				days(84, count, (day) => trip(day, 14, late)).map((each) => ({
					...each,
					offerOnAt: each.departAt - DAY,
				})),
				without,
			),
		]);

	test("sets empty buses beside empty buses", () => {
		expect(compare(10, 6)).toMatchObject({ verdict: "cannot_tell", seats: { sold: 60, soldWithout: 60 } });
		expect(compare(10, 9)).toMatchObject({ verdict: "sold_more", seats: { sold: 90, soldWithout: 60 } });
		expect(compare(10, 4).verdict).toBe("sold_fewer");
	});

	test("gives no range for four trips, or when no bus was ever as empty", () => {
		expect(compare(4, 9)).toMatchObject({ verdict: "too_few_trips", seats: null });
		expect(
			compare(
				10,
				9,
				days(0, 84, (day) => trip(day, 30, 2)),
			),
		).toMatchObject({ tripsWithOffer: 10, tripsCompared: 0 });
	});

	test("seldom claims a gain for an offer with no effect, and finds a real one", () => {
		const gainsIn = (runs: number, lift: number) =>
			Array.from({ length: runs }, (_, seed) =>
				tryOffer(seededRandom(seed), MARKETS.Ordinary!, { routes: 6, days: 28, lift }),
			).filter(({ verdict }) => verdict === "sold_more").length;
		expect(gainsIn(30, 0)).toBeLessThanOrEqual(3);
		expect(gainsIn(10, 0.8)).toBeGreaterThanOrEqual(9);
	});
});
