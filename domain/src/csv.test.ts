import Papa from "papaparse";
import { expect, test } from "vitest";

import { toCsv } from "./csv";

const cellsOf = (csv: string) => Papa.parse<string[]>(csv, { delimiter: ",", skipEmptyLines: true }).data;

test("marks the file as UTF-8, and keeps ₹, Indian scripts, commas, quotes and line breaks", () => {
	const row = ["₹1,250", "ಬೆಂಗಳೂರು – சென்னை", 'The "Rajdhani"', "two\nlines"];
	const csv = toCsv([row]);
	expect([...new TextEncoder().encode(csv).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
	expect(cellsOf(csv)).toEqual([row]);
});

test.each(["=1+1", "+91 80", "-2+3", "@SUM(A1)", "\t=1", "  =1+1", "=1+1\nmore"])("%j stays text", (text) => {
	expect(cellsOf(toCsv([[text, "x"]]))).toEqual([[`'${text}`, "x"]]);
});

test("numbers stay numbers, negative ones too, and a missing value is an empty cell", () => {
	expect(toCsv([[-12.5, 0, 124500.75, null, undefined]])).toBe("\uFEFF-12.5,0,124500.75,,\r\n");
});
