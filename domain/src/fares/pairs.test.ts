import fc from "fast-check";
import { expect, test } from "vitest";

import {
	cheaperFurtherOn,
	editPairs,
	fillByDistance,
	listPairs,
	pairFareOnTrip,
	pairFareProblem,
	rescalePair,
} from "./pairs";

const stop = (id: string, lat: number, kind: "pickup" | "drop" | "both" = "both") => ({
	id,
	lat,
	lng: 77,
	kind,
});
const TERMS = { standard: 1000_00, lowest: 150_00, roundTo: 10_00 };

test("filling by distance prices each pickup to each later drop, but not the whole way", () => {
	const stops = [
		stop("a", 10, "pickup"),
		stop("b", 10.2, "pickup"),
		stop("c", 12.7),
		stop("d", 13.7),
		stop("e", 14, "drop"),
	];
	expect(fillByDistance(stops, { ...TERMS, roundTo: 50_00, standard: 1200_00 })).toEqual({
		a: { c: 800_00, d: 1100_00 },
		b: { c: 750_00, d: 1050_00, e: 1150_00 },
		c: { d: 300_00, e: 400_00 },
		d: { e: 150_00 },
	});
});

test("a loop is measured along its way, and stops at one spot share the way evenly", () => {
	expect(fillByDistance([stop("a", 10), stop("b", 11), stop("c", 10)], TERMS)).toEqual({
		a: { b: 500_00 },
		b: { c: 500_00 },
	});
	expect(fillByDistance([stop("a", 10), stop("b", 10), stop("c", 10)], TERMS)).toEqual({
		a: { b: 500_00 },
		b: { c: 500_00 },
	});
});

test("a 200-stop route gets a fare that can be saved for each of its 19,899 part rides", () => {
	const stops = Array.from({ length: 200 }, (_, index) => stop(`s${index}`, 10 + index / 50));
	const pairs = listPairs(fillByDistance(stops, { ...TERMS, standard: 996_50 }));
	expect(pairs).toHaveLength(19_899);
	expect(pairs.filter(({ fare }) => pairFareProblem(fare, 996_50))).toEqual([]);
});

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
