import { expect, test } from "vitest";

import { cityFareProblems, cityFaresToSave, cityRidesOf, fillCitiesByDistance } from "./cities";
import { pairFareProblem } from "./pairs";
import { movesOfStopEdit, pricedRides, ridesAtWholeFare } from "./rides";

const stop = (name: string, city: string, kind: "pickup" | "drop" | "both", lat: number) => ({
	id: name,
	name,
	city,
	kind,
	lat,
	lng: 77,
});
const STOPS = [
	stop("Koyambedu", "Chennai", "pickup", 10),
	stop("Porur", "chennai", "pickup", 10.2),
	stop("Vellore", "Vellore", "both", 11.1),
	stop("Hosur", "Hosur", "drop", 13.1),
	stop("Madiwala", "Bengaluru", "drop", 14),
	stop("Majestic", "Bengaluru", "drop", 14.2),
];
const FARES = {
	standard: 1000_00,
	pairs: { Porur: { Vellore: 250_00, Majestic: 930_00 } },
	cities: [
		{ from: "Chennai", to: "Vellore", fare: 300_00 },
		{ from: "Chennai", to: "Hosur", fare: 800_00 },
	],
};
const without = (...names: string[]) => STOPS.filter(({ name }) => !names.includes(name));
const movesTo = (stops: typeof STOPS) =>
	movesOfStopEdit({ stops: STOPS, fares: FARES }, { stops, fares: FARES });

test("a city fare is for any ride but the first city to the last, however its stops spell the city", () => {
	expect(cityRidesOf(STOPS).map(({ from, to }) => `${from}>${to}`)).toEqual([
		"Chennai>Vellore",
		"Chennai>Hosur",
		"Vellore>Hosur",
		"Vellore>Bengaluru",
	]);
});

test("a ride costs its own fare, or else its cities', or else the whole way", () => {
	const fromPorur = pricedRides(STOPS, FARES).filter(({ pickup }) => pickup.name === "Porur");
	expect(fromPorur.map(({ source, fare }) => [source, fare])).toEqual([
		["pair", 250_00],
		["city", 800_00],
		["standard", 1000_00],
		["pair", 930_00],
	]);
	expect(ridesAtWholeFare(STOPS, FARES).map(({ drop }) => drop.name)).toEqual([
		"Hosur",
		"Madiwala",
		"Majestic",
	]);
});

test("filling by distance measures from the middle of each city", () => {
	const filled = fillCitiesByDistance(STOPS, { standard: 1000_00, lowest: 300_00, roundTo: 10_00 });
	expect(filled.map(({ fare }) => fare)).toEqual([300_00, 750_00, 500_00, 750_00]);
});

test("a loop is measured along its way, and stops at one spot share the way evenly", () => {
	for (const lat of [11, 10]) {
		const stops = [stop("a", "A", "both", 10), stop("b", "B", "both", lat), stop("c", "A", "both", 10)];
		const filled = fillCitiesByDistance(stops, { standard: 1000_00, lowest: 1_00, roundTo: 10_00 });
		expect(filled.map(({ fare }) => fare)).toEqual([500_00, 500_00]);
	}
});

test("a route through 200 towns gets a fare that can be saved for each of its 19,899 part rides", () => {
	const stops = Array.from({ length: 200 }, (_, index) =>
		stop(`s${index}`, `c${index}`, "both", 10 + index / 50),
	);
	const filled = fillCitiesByDistance(stops, { standard: 996_50, lowest: 150_00, roundTo: 10_00 });
	expect(filled).toHaveLength(19_899);
	expect(filled.filter(({ fare }) => pairFareProblem(fare, 996_50))).toEqual([]);
});

test("typed fares are kept only for rides that the stops have, and a wrong one is named", () => {
	const typed = [
		{ from: "Vellore", to: "Hosur", fare: 1200 },
		{ from: "Chennai", to: "Salem", fare: NaN },
		{ from: "Chennai", to: "Hosur", fare: null },
		{ from: "CHENNAI", to: "Vellore", fare: 300 },
	];
	expect(cityFaresToSave(STOPS, typed)).toEqual([{ from: "Chennai", to: "Vellore", fare: 300 }, typed[0]]);
	expect(cityFareProblems(STOPS, typed, 1000)).toEqual([
		"Vellore – Hosur: At most the standard fare, ₹1,000",
	]);
});

test("an edit of the stops names each fare that is lost, and what its ride then costs", () => {
	expect(movesTo(STOPS)).toEqual([]);
	expect(movesTo(without("Koyambedu"))).toEqual([
		{ from: "Porur", to: "Majestic", before: 930_00, after: 1000_00 },
	]);
	expect(movesTo(without("Vellore"))).toEqual([
		{ from: "Chennai", to: "Vellore", before: 300_00, after: null },
		{ from: "Porur", to: "Vellore", before: 250_00, after: null },
	]);
	expect(movesTo(without("Madiwala", "Majestic"))).toEqual([
		{ from: "Chennai", to: "Hosur", before: 800_00, after: 1000_00 },
		{ from: "Porur", to: "Majestic", before: 930_00, after: null },
	]);
});

test("a stop that moves to another city names each ride that it reprices", () => {
	expect(movesTo(STOPS.map((one) => (one.name === "Madiwala" ? { ...one, city: "Hosur" } : one)))).toEqual([
		{ from: "Koyambedu", to: "Madiwala", before: 1000_00, after: 800_00 },
		{ from: "Porur", to: "Madiwala", before: 1000_00, after: 800_00 },
	]);
});
