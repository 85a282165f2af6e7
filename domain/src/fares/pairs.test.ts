import fc from "fast-check";
import { expect, test } from "vitest";

import { cheaperFurtherOn, editPairs, pairFareOnTrip, pairFareProblem, rescalePair } from "./pairs";

test("a pair scales with its trip to the whole rupee", () => {
	expect(pairFareOnTrip(455_00, 1000_00, 1300_00)).toBe(592_00);
	expect(rescalePair(455_00, 1000_00, 1100_00)).toBe(501_00);
});

test("however fares move, a pair stays between ₹1 and the whole way", () => {
	const anyFare = fc.integer({ min: 1_00, max: 1_00_000_00 });
	fc.assert(
		fc.property(
			anyFare,
			anyFare,
			anyFare,
			fc.double({ min: 0, max: 1, noNaN: true }),
			(old, standard, baseFare, share) => {
				const pair = rescalePair(Math.max(1, Math.floor((old * share) / 100)) * 100, old, standard);
				expect(pairFareProblem(pair, standard)).toBeUndefined();
				expect(pairFareOnTrip(pair, standard, baseFare)).toBeGreaterThanOrEqual(1_00);
				expect(pairFareOnTrip(pair, standard, baseFare)).toBeLessThanOrEqual(baseFare);
			},
		),
		{ seed: 5, numRuns: 500 },
	);
});

test("edits replace, add and take away, and leave no empty pickup", () => {
	expect(editPairs({ a: { b: 1, c: 2 }, b: { c: 3 } }, { a: { b: 5, d: 6 }, b: { c: null } })).toEqual({
		a: { b: 5, c: 2, d: 6 },
	});
});

test("a drop that costs more than a later one points to the cheapest of those", () => {
	expect(cheaperFurtherOn([100, 1000, 500, 400, 400])).toEqual([undefined, 3, 3, undefined, undefined]);
});
