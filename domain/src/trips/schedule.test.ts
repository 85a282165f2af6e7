import fc from "fast-check";
import { expect, test } from "vitest";

import { dayOf, formatInstant, instantOn } from "../calendar";
import { departureProblem, movedWith, repeatDays, repeatProblem, sameTimeOn, timesMeantBy } from "./schedule";

test("a repeat takes its weekdays between both ends, less the skipped days", () => {
	expect(
		repeatDays("2027-03-10", { repeatUntil: "2027-03-21", repeatWeekdays: [0, 5], skipDays: ["2027-03-14"] }),
	).toEqual(["2027-03-12", "2027-03-19", "2027-03-21"]);
	expect(repeatDays("2027-03-10", {})).toEqual(["2027-03-10"]);
});

test("a repeat covers 90 days and no more, and must hold a trip", () => {
	expect(repeatProblem("2027-03-10", { repeatUntil: "2027-06-07" })).toBeUndefined();
	expect(repeatDays("2027-03-10", { repeatUntil: "2027-06-07" })).toHaveLength(90);
	expect(repeatProblem("2027-03-10", { repeatUntil: "2027-06-08" })?.message).toContain("Mon 7 Jun 2027");
	expect(repeatProblem("2027-03-10", { repeatUntil: "2027-03-09" })?.path).toEqual(["repeatUntil"]);
	expect(repeatProblem("2027-03-10", { repeatWeekdays: [1] })?.path).toEqual(["repeatUntil"]);
	expect(repeatProblem("2027-03-10", { repeatUntil: "2027-03-11", repeatWeekdays: [1] })?.path).toEqual([
		"repeatWeekdays",
	]);
});

test("today ends at midnight in India", () => {
	const now = instantOn("2027-03-10", "23:59");
	expect(departureProblem(instantOn("2027-03-10", "00:00"), now)).toBeUndefined();
	expect(departureProblem(instantOn("2027-03-09", "23:59"), now)).toContain("today or later");
});

test("a later trip follows a move across midnight, whatever its own time was", () => {
	const move = { from: instantOn("2027-03-10", "23:30"), to: instantOn("2027-03-11", "00:15") };
	expect(formatInstant(movedWith(instantOn("2027-03-14", "21:00"), move))).toBe("Mon 15 Mar, 00:15");
});

test("the moved trip itself lands exactly where it was sent", () => {
	const instant = fc.integer({ min: 1.7e12, max: 1.9e12 });
	fc.assert(
		fc.property(instant, instant, (from, to) => {
			expect(movedWith(from, { from, to })).toBe(to);
			expect(dayOf(sameTimeOn(dayOf(to), from))).toBe(dayOf(to));
		}),
		{ seed: 1 },
	);
});

test("a time that has passed may mean tomorrow, or pm for am while that is still ahead", () => {
	const ist = (time: string) => Date.parse(`2027-03-${time}:00+05:30`);
	expect(timesMeantBy(ist("10T09:45"), ist("10T18:40"))).toEqual([ist("11T09:45"), ist("10T21:45")]);
	expect(timesMeantBy(ist("10T00:15"), ist("10T22:00"))).toEqual([ist("11T00:15")]);
	expect(timesMeantBy(ist("10T14:00"), ist("10T18:40"))).toEqual([ist("11T14:00")]);
});
