import { expect, test } from "vitest";

import { DAY, HOUR, MINUTE } from "./calendar";
import { trustedReading, judgeReading, withReading } from "./clock-runs";

const NOW = Date.parse("2027-03-10T10:00:00+05:30");
const aYear = { from: NOW - 365 * DAY, to: NOW };
const run = (startsIn: number, lasts = 0) => ({ from: NOW + startsIn, to: NOW + startsIn + lasts });

test("a clock that has advanced steadily is trusted at once, as is a new server's", () => {
	expect(trustedReading([aYear], NOW + MINUTE)).toBe(NOW + MINUTE);
	expect(trustedReading([], NOW)).toBe(NOW);
});

test("after a gap it is trusted only a day later", () => {
	expect(trustedReading([aYear], NOW + 70 * DAY)).toBe(NOW);
	expect(trustedReading([aYear, run(70 * DAY, 23 * HOUR)], NOW + 70 * DAY + 23 * HOUR)).toBe(NOW);
	expect(trustedReading([aYear, run(70 * DAY, DAY)], NOW + 71 * DAY)).toBe(NOW + 71 * DAY);
});

test("a computer that is off each night trusts yesterday evening", () => {
	const days = [0, 1, 2].map((day) => run(day * DAY, 8 * HOUR));
	expect(trustedReading(days, NOW + 3 * DAY + HOUR)).toBe(NOW + 2 * DAY + 8 * HOUR);
});

test.each([
	["moving on", [aYear], 70 * DAY, "steady"],
	["a few minutes back", [aYear], -5 * MINUTE, "steady"],
	["back from 70 days ahead", [aYear, run(70 * DAY, HOUR)], HOUR, "corrected"],
	["back from the wrong time zone", [aYear, run(5.5 * HOUR, DAY)], DAY, "corrected"],
	["back after three days at 2 days ahead", [aYear, run(2 * DAY, 3 * DAY)], 3 * DAY, "corrected"],
	["back from two wrong starts", [aYear, run(2 * DAY), run(70 * DAY)], MINUTE, "corrected"],
	["back from a wrong first start", [run(70 * DAY, HOUR)], HOUR, "corrected"],
	["a day back with no gap", [aYear], -DAY, "behind"],
	["further back than a short stop explains", [aYear, run(HOUR, 3 * DAY)], 2 * DAY, "behind"],
	["back to 1970", [run(0, HOUR), run(2 * HOUR, HOUR)], -NOW, "behind"],
])("a reading %s", (_, runs, offset, verdict) => {
	expect(judgeReading(runs, NOW + offset)).toBe(verdict);
});

test("a correction forgets the wrong readings", () => {
	expect(withReading([aYear, run(70 * DAY)], NOW + MINUTE)).toEqual([{ ...aYear, to: NOW + MINUTE }]);
});
