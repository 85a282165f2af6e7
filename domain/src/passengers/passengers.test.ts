import { expect, test } from "vitest";

import { printedPage } from "../printing/page";
import { phoneNumberOf } from "./phone";
import { keysWanted, passengerKeys } from "./search";
import { sortSeatLabels, splitSeatLabels } from "./seats";
import { isFarFromTotal, ticketNoOf } from "./ticket";

test.each([
	"9876543210",
	"98765 43210",
	"098765-43210",
	"+91 98765 43210",
	"+91 (0) 98765.43210",
	"919876543210",
	"0091 9876543210",
	"\u202a+91 98765 43210\u202c",
	"९८७६५४३२१०",
	"௯௮௭௬௫௪௩௨௧௦",
])("%s is one number", (typed) => expect(phoneNumberOf(typed)).toBe("+919876543210"));

test("a foreign number keeps its country, and what is no number is refused", () => {
	expect(["+44 20 7946 0958", "+65 6123 4567", "9123456789"].map(phoneNumberOf)).toEqual([
		"+442079460958",
		"+6561234567",
		"+919123456789",
	]);
	for (const typed of ["98765 4321", "98765 432100", "+91 98765", "call me", "9876543210 / 9876543211"])
		expect(phoneNumberOf(typed)).toBeUndefined();
});

test.each([
	["l4, L 5 and u12", ["L4", "L5", "U12"]],
	["L4 L5", ["L4", "L5"]],
	["17 18/19", ["17", "18", "19"]],
	["4 L, 5 U", ["4L", "5U"]],
	[" ", []],
])("the seats %j are %j", (typed, labels) => expect(splitSeatLabels(typed)).toEqual(labels));

test("a passenger is found by the start of any word, by number, or by its last digits", () => {
	const keys = passengerKeys("K.R. Lakshmi-Narayanan", "+919876543210");
	const finds = (typed: string) => keysWanted(typed).every((key) => keys.includes(key));
	expect(
		["laksh", "NARAYANAN lakshmi", "k r", "098765 43210", "3210", "43210"].filter((typed) => !finds(typed)),
	).toEqual([]);
	expect(["shmi", "lakshmi devi", "98765", "9876543211"].filter(finds)).toEqual([]);
});

test("a ticket number is read as it is said", () => {
	expect(["4821 7350", "#4821-7350", "4821735"].map(ticketNoOf)).toEqual(["48217350", "48217350", undefined]);
});

test("a slip of one seat's fare for three, or of two zeros, is far off, and a discount is not", () => {
	expect([isFarFromTotal(650, 2097), isFarFromTotal(69_900, 699), isFarFromTotal(650, 699)]).toEqual([
		true,
		true,
		false,
	]);
});

test("what users typed stays text on a printed page", () => {
	const typed = `<img src=x onerror="alert(1)">`;
	const html = printedPage(typed, [
		{ heading: typed },
		{ text: typed },
		{ facts: [[typed, typed]] },
		{ columns: [{ label: typed }], rows: [[typed]] },
	]);
	expect(html).not.toContain("<img");
	expect(html.split("&lt;img")).toHaveLength(9);
});

test("seat labels are listed as on a seat chart", () =>
	expect(sortSeatLabels(["U1", "L10", "L2", "17", "3"])).toEqual(["3", "17", "L2", "L10", "U1"]));
