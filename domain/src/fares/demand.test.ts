import { expect, test } from "vitest";

import { becomesNearlyFull, demandLines, fareOnSale } from "./demand";

const trip = (seatsSold: number, fields = {}) => ({
	baseFare: 1255_00,
	fareSetByHand: false,
	seats: 36,
	seatsSold,
	demandSteps: [
		{ fromOccPct: 50, addPercent: 10 },
		{ fromOccPct: 80, addPercent: 25 },
	],
	...fields,
});

test("only the highest step reached applies, from the seat that reaches it, to the rupee", () => {
	expect([17, 18, 28, 29].map((sold) => fareOnSale(trip(sold)))).toEqual([
		1255_00, 1381_00, 1381_00, 1569_00,
	]);
});

test("a fare set by hand takes no step", () => {
	expect(fareOnSale(trip(35, { fareSetByHand: true }))).toBe(1255_00);
	expect(demandLines(trip(35, { fareSetByHand: true }), 500_00)).toEqual([]);
});

test("a step never makes a fare cheaper by rounding", () => {
	expect(fareOnSale(trip(1, { baseFare: 10_40, demandSteps: [{ fromOccPct: 0, addPercent: 0.5 }] }))).toBe(
		10_40,
	);
});

test("a part ride takes the step on its own fare", () => {
	expect(demandLines(trip(18), 455_00)).toEqual([
		{ kind: "demand", label: "Demand step (+10% from 50% sold)", fare: 501_00 },
	]);
});

test("a bus becomes nearly full with the sale that crosses 90%", () => {
	const sale = (seatsSold: number, seats: number) => becomesNearlyFull({ seats: 40, seatsSold }, seats);
	expect([sale(34, 1), sale(35, 1), sale(0, 40), sale(36, 1)]).toEqual([false, true, true, false]);
});
