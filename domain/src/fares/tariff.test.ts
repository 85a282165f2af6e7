import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, eachDay } from "../calendar";
import { RULE_ADJUSTMENTS } from "./adjustment";
import { ruleForDayFare } from "./day-fare";
import { covers, describeDays } from "./days";
import { withStep } from "./demand";
import { isFestivalDay } from "./festival";
import { classesOf, fareProblem, fareProblemOn, fareShifts } from "./outlook";
import { baseFareOf, baseFareSteps, type Modifier, type Tariff } from "./tariff";

const WEDNESDAY = "2027-03-10";
const FRIDAY = "2027-03-12";
const SLEEPER = { type: "sleeper", ac: true } as const;

const modifier = (name: string, adjustment: Modifier["adjustment"], value: number, days = {}): Modifier => ({
	id: name,
	name,
	adjustment,
	hundredths: Math.round(value * 100),
	from: null,
	to: null,
	weekdays: [],
	...days,
});
const tariff = (parts: Partial<Tariff> = {}): Tariff => ({
	standard: 1000_00,
	classFares: [{ ...SLEEPER, fare: 1500_00 }],
	rules: [],
	bulkChanges: [],
	demandSteps: [],
	...parts,
});
const weekend = modifier("Weekend", "add_percent", 20, { weekdays: [0, 5] });

test("the steps go from the standard fare through class, rule and bulk changes, rounding once at the end", () => {
	const days = { from: WEDNESDAY, to: FRIDAY };
	const bulkChanges = [
		modifier("Diesel", "add_rupees", 33, days),
		modifier("Sale", "less_percent", 7.5, days),
	];
	expect(baseFareSteps(tariff({ rules: [weekend], bulkChanges }), SLEEPER, FRIDAY)).toEqual([
		{ kind: "standard", label: "Standard fare", fare: 1000_00 },
		{ kind: "class", label: "AC sleeper fare", fare: 1500_00 },
		{ kind: "rule", label: "Weekend (+20%)", fare: 1800_00 },
		{ kind: "bulk", label: "Diesel (+₹33)", fare: 1833_00 },
		{ kind: "bulk", label: "Sale (−7.5%, rounded to the rupee)", fare: 1696_00 },
	]);
});

test("paise stay when nothing applies, and a fraction under half a rupee is not rounded up through the paisa", () => {
	expect(baseFareOf(tariff({ standard: 10_50, rules: [weekend] }), null, WEDNESDAY)).toBe(10_50);
	const rules = [modifier("Odd", "add_percent", 4.96, { weekdays: [3] })];
	expect(baseFareOf(tariff({ standard: 10_00, rules }), null, WEDNESDAY)).toBe(10_00);
});

test("one rule applies: the shortest dated one, then the newest, and only then the weekday's", () => {
	const season = modifier("Season", "add_rupees", 100, { from: WEDNESDAY, to: "2027-03-15" });
	const [older, newer] = [300, 400].map((value) =>
		modifier("Eve", "add_rupees", value, { from: FRIDAY, to: FRIDAY }),
	);
	const fareOn = (day: string) => baseFareOf(tariff({ rules: [older!, newer!, season, weekend] }), null, day);
	expect([FRIDAY, "2027-03-14", "2027-03-16", "2027-03-19"].map(fareOn)).toEqual([
		1400_00, 1100_00, 1000_00, 1200_00,
	]);
});

test("a rule that sets the standard fare scales a class fare, and one in rupees adds the same to each", () => {
	const fares = (rule: Modifier) =>
		[null, SLEEPER].map((bus) => baseFareOf(tariff({ rules: [rule] }), bus, FRIDAY));
	expect(fares(modifier("Diwali", "set", 1801))).toEqual([1801_00, 2702_00]);
	expect(fares(modifier("Diwali", "add_rupees", 250))).toEqual([1250_00, 1750_00]);
});

test("a fare under ₹1 is found years ahead, in one class, and where only a combination gives it", () => {
	const cheap = tariff({
		classFares: [{ ...SLEEPER, fare: 300_00 }],
		rules: [modifier("Quiet", "less_rupees", 200, { weekdays: [2] })],
	});
	expect(fareProblem(cheap, WEDNESDAY)).toBeUndefined();
	const sale = modifier("Sale", "less_rupees", 99.01, { from: "2031-01-01", to: "2031-01-31" });
	expect(fareProblem({ ...cheap, bulkChanges: [sale] }, WEDNESDAY)).toBe(
		"The AC sleeper fare on Tue 7 Jan 2031 would be ₹0.99 after “Quiet” and “Sale”. A fare cannot be less than ₹1.",
	);
});

test("a dated rule that is gentler than the weekend's shows as cheaper on the weekend days that it takes over", () => {
	const before = tariff({ classFares: [], rules: [weekend] });
	const festival = modifier("Festival", "add_percent", 10, { from: FRIDAY, to: "2027-03-13" });
	const shifts = fareShifts(before, { ...before, rules: [weekend, festival] }, WEDNESDAY);
	expect(shifts.map((shift) => [describeDays(shift), shift.before, shift.after])).toEqual([
		["Fri 12 Mar 2027", 1200_00, 1100_00],
		["Sat 13 Mar 2027", 1000_00, 1100_00],
	]);
	expect(fareShifts(before, { ...before, rules: [] }, WEDNESDAY).map(describeDays)).toEqual([
		"Every Fri, Sun from 10 Mar 2027",
	]);
});

const amounts = {
	adjustment: fc.constantFrom(...RULE_ADJUSTMENTS),
	hundredths: fc.integer({ min: 1, max: 90_00 }),
};
const dates = fc
	.tuple(fc.integer({ min: -5, max: 40 }), fc.nat(25))
	.map(([start, length]) => ({ from: addDays(WEDNESDAY, start), to: addDays(WEDNESDAY, start + length) }));
const someWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
const anyModifier = (days: fc.Arbitrary<object>, weekdays: fc.Arbitrary<number[]>) =>
	fc
		.tuple(fc.record({ ...amounts, weekdays }), days)
		.map(([terms, when]) => ({ ...weekend, ...terms, ...when }));
const anyTariff = fc.record({
	demandSteps: fc.constant([]),
	standard: fc.constantFrom(60_00, 100_50, 400_00),
	classFares: fc.subarray([{ ...SLEEPER, fare: 150_00 }]),
	rules: fc.array(fc.oneof(anyModifier(dates, fc.constant([])), anyModifier(fc.constant({}), someWeekdays)), {
		maxLength: 3,
	}),
	bulkChanges: fc.array(anyModifier(dates, someWeekdays), { maxLength: 2 }),
});
const EVERY_DAY = eachDay(WEDNESDAY, addDays(WEDNESDAY, 80));

test("the shifts between any two tariffs name exactly the days whose fare differs, each once", () => {
	fc.assert(
		fc.property(anyTariff, anyTariff, (before, after) => {
			const shifts = fareShifts(before, after, WEDNESDAY);
			for (const bus of classesOf(before, after)) {
				const listed = EVERY_DAY.map((day) =>
					shifts
						.filter((shift) => shift.bus?.type === bus?.type && covers(shift, day))
						.map((shift) => [shift.before, shift.after]),
				);
				const real = EVERY_DAY.map((day) => [baseFareOf(before, bus, day), baseFareOf(after, bus, day)]);
				expect(listed).toEqual(real.map(([old, next]) => (old === next ? [] : [[old, next]])));
			}
		}),
		{ seed: 3, numRuns: 150 },
	);
});

test("looking at one week of each stretch finds the same first bad fare as looking at every day", () => {
	fc.assert(
		fc.property(
			anyTariff,
			(any) => void expect(fareProblem(any, WEDNESDAY)).toBe(fareProblemOn(any, EVERY_DAY)),
		),
		{ seed: 4, numRuns: 200 },
	);
});

test.each([
	["add_percent", 30, true, true],
	["add_percent", 20, true, true],
	["add_percent", 10, true, false],
	["set", 1000, false, false],
	["less_rupees", 50, false, false],
] as const)(
	"a dated rule of %s %d makes a festival day: %s; on a +20%% Friday: %s",
	(kind, value, ...expected) => {
		const rules = [weekend, modifier("Holi", kind, value, { from: WEDNESDAY, to: FRIDAY })];
		expect([WEDNESDAY, FRIDAY].map((day) => isFestivalDay(tariff({ rules }), day))).toEqual(expected);
		expect(isFestivalDay(tariff({ rules }), addDays(FRIDAY, 2))).toBe(false);
	},
);

test("typing 1800 on a ₹1,550 day adds ₹250, and a plain day's fare is simply set", () => {
	const diesel = tariff({
		bulkChanges: [modifier("Diesel", "add_rupees", 50, { from: WEDNESDAY, to: FRIDAY })],
	});
	const sale = { day: FRIDAY, bus: SLEEPER, step: undefined };
	expect(ruleForDayFare(diesel, sale, 1800_00).rule).toEqual({
		adjustment: "add_rupees",
		hundredths: 250_00,
	});
	expect(ruleForDayFare(tariff(), { ...sale, bus: null }, 1800_00).rule).toEqual({
		adjustment: "set",
		hundredths: 1800_00,
	});
});

test("a day's typed fare is what the bus sells at, or a rupee less where its step jumps over it", () => {
	const percent = fc.integer({ min: 1, max: 60 });
	fc.assert(
		fc.property(
			fc.integer({ min: 100, max: 9000 }),
			percent,
			fc.option(percent),
			(rupees, raise, addPercent) => {
				const bulkChanges = [modifier("Diesel", "add_percent", raise, { from: WEDNESDAY, to: FRIDAY })];
				const before = tariff({ rules: [weekend], bulkChanges });
				const step = addPercent ? { fromOccPct: 50, addPercent } : undefined;
				const { rule } = ruleForDayFare(before, { day: FRIDAY, bus: SLEEPER, step }, rupees * 100);
				const fare = withStep(
					baseFareOf(
						{
							...before,
							rules: [weekend, { ...modifier("Day", "set", 1, { from: FRIDAY, to: FRIDAY }), ...rule }],
						},
						SLEEPER,
						FRIDAY,
					),
					step,
				);
				expect(step ? [rupees, rupees - 1] : [rupees]).toContain(fare / 100);
			},
		),
		{ seed: 7, numRuns: 200 },
	);
});
