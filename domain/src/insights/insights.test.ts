import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays, eachDay, weekdayOf } from "../calendar";
import { axisTicks, formatCompact } from "./axis";
import { pricingHint } from "./best-routes";
import { marketMedians } from "./market";
import { chartRange, financialYearOf, PERIOD_UNITS, periodOf, periodsIn } from "./periods";

const SEEDED = { seed: 6, numRuns: 100 };
const anyDay = fc.integer({ min: 0, max: 1500 }).map((days) => addDays("2026-01-01", days));
const anyUnit = fc.constantFrom(...PERIOD_UNITS);

describe("periods", () => {
	test("cover a range once, in order", () => {
		fc.assert(
			fc.property(anyDay, fc.nat(100), anyUnit, (from, length, unit) => {
				const range = { from, to: addDays(from, length) };
				const days = [...periodsIn(range, unit)].flatMap((period) => eachDay(period.from, period.to));
				expect(days).toEqual(eachDay(range.from, range.to));
			}),
			SEEDED,
		);
	});

	test("a week runs from Monday to Sunday, and a financial year from April", () => {
		expect(weekdayOf("2027-03-14")).toBe(0);
		expect(periodOf("2027-03-14", "week")).toEqual({ from: "2027-03-08", to: "2027-03-14" });
		expect(financialYearOf("2027-03-31")).toEqual({ from: "2026-04-01", to: "2027-03-31" });
		expect(financialYearOf("2027-04-01").from).toBe("2027-04-01");
	});

	test("a chart holds whole periods, ends with today's, and its arrows neither skip nor repeat a day", () => {
		fc.assert(
			fc.property(anyDay, anyUnit, fc.integer({ min: -3, max: 3 }), (today, unit, step) => {
				expect(chartRange(unit, today, 0).to).toBe(periodOf(today, unit).to);
				for (const period of periodsIn(chartRange(unit, today, step), unit))
					expect(period).toEqual(periodOf(period.from, unit));
				expect(chartRange(unit, today, step + 1).from).toBe(addDays(chartRange(unit, today, step).to, 1));
			}),
			SEEDED,
		);
	});
});

describe("market medians", () => {
	const operator = (seatsSold: number, rupees: number, seats = 100) => ({
		seats,
		seatsSold,
		revenue: seatsSold * rupees * 100,
	});

	test("need three operators", () => {
		expect(marketMedians([])).toBeNull();
		expect(marketMedians([operator(50, 900), operator(70, 1000)])).toBeNull();
	});

	test("are rounded to 10 points and ₹100, and a large operator counts once", () => {
		expect(marketMedians([operator(9000, 2000, 10_000), operator(63, 1044), operator(20, 500)])).toEqual({
			medianOccPct: 60,
			medianFare: 1000_00,
			operatorCount: 3,
		});
	});

	test("lie between the middle two of an even number", () => {
		const medians = marketMedians([
			operator(10, 100),
			operator(40, 800),
			operator(60, 1010),
			operator(99, 5000),
		]);
		expect(medians).toMatchObject({ medianOccPct: 50, medianFare: 900_00 });
	});

	test.each([
		[324, 300],
		[326, 350],
		[474, 450],
		[499, 500],
		[549, 500],
		[550, 600],
	])("give a fare of ₹%i as ₹%i", (fare, shown) => {
		const medians = marketMedians([operator(10, 100), operator(10, fare), operator(10, 5000)]);
		expect(medians?.medianFare).toBe(shown * 100);
	});

	test("cannot tell two rivals that round alike apart, whatever the other operators report", () => {
		const others = fc.array(fc.tuple(fc.nat(100), fc.integer({ min: 1, max: 2000 })), { maxLength: 5 });
		fc.assert(
			fc.property(others, (figures) => {
				const rest = figures.map(([sold, fare]) => operator(sold, fare));
				expect(marketMedians([operator(55, 950), ...rest])).toEqual(
					marketMedians([operator(64, 1049), ...rest]),
				);
			}),
			SEEDED,
		);
	});

	test("give no fare when only two operators sold a seat", () => {
		expect(marketMedians([operator(0, 0), operator(40, 800), operator(60, 1000)])).toMatchObject({
			medianOccPct: 40,
			medianFare: null,
		});
	});
});

test.each([
	[900, "Nearly full: try 10% more on Fridays"],
	[899, "Selling well: try 5% more on Fridays"],
	[600, "Steady: keep the fare on Fridays"],
	[599, "About half full: try 5% less on Fridays"],
	[0, "Mostly empty: try 10% less on Fridays"],
])("the hint at %i seats of 1,000", (seatsSold, text) => {
	expect(pricingHint({ seats: 1000, seatsSold }, 5).text).toBe(text);
});

test("an axis has whole marks that reach the highest bar, written the Indian way", () => {
	fc.assert(
		fc.property(fc.double({ min: 0, max: 1e11, noNaN: true }), (highest) => {
			const ticks = axisTicks(highest);
			expect(ticks.every(Number.isInteger)).toBe(true);
			expect(ticks.at(-1)).toBeGreaterThanOrEqual(highest);
		}),
		SEEDED,
	);
	expect(axisTicks(100)).toEqual([0, 25, 50, 75, 100]);
	expect([750, 7500, 2_50_000, 1_20_00_000].map(formatCompact)).toEqual(["750", "7.5k", "2.5L", "1.2Cr"]);
});
