import { expect, test } from "vitest";

import { MINUTE, toIso } from "../calendar";
import { headingOf, trailUntil } from "./replay";
import { formatAge, formatDelay, formatMotion } from "./wording";

const at = (minutes) => toIso(minutes * MINUTE);
const point = (minutes, lat, lng = 77) => ({ lat, lng, speedKmh: null, recordedAt: at(minutes) });

test("a replay shows what was known at each moment, and never runs ahead through a gap", () => {
	const trail = [point(10, 13), point(11, 13.01), point(50, 13.4)];
	expect([0, 10, 11, 49, 50, Infinity].map((minutes) => trailUntil(trail, minutes * MINUTE).length)).toEqual([
		1, 1, 2, 2, 3, 3,
	]);
	expect(trailUntil([], 0)).toEqual([]);
});

test("a bus points the way of its last step, unless that was drift", () => {
	expect(headingOf([point(0, 13), point(1, 12.99)])).toBeCloseTo(180);
	expect(headingOf([point(0, 13), point(1, 13, 76.99)])).toBeCloseTo(270);
	expect(headingOf([point(0, 13), point(1, 13.0002)])).toBeNull();
	expect(headingOf([point(0, 13)])).toBeNull();
});

test("ages, delays and halts read as the office says them", () => {
	expect([-1, 0.5, 12.9, 75].map((minutes) => formatAge(at(0), at(minutes)))).toEqual([
		"just now",
		"30 s ago",
		"12 min ago",
		"1 h 15 min ago",
	]);
	expect([-6, -2, 0, 2, 82].map(formatDelay)).toEqual([
		"6 min early",
		"On time",
		"On time",
		"On time",
		"1 h 22 min late",
	]);
	expect(formatMotion({ motion: "stopped", stoppedSince: at(0) }, at(18.5))).toBe("Stopped 18 min");
	expect([61.6, 0, null].map((speedKmh) => formatMotion({ motion: "moving", speedKmh }, at(0)))).toEqual([
		"Moving · 62 km/h",
		"Moving",
		"Moving",
	]);
	expect(formatMotion({ motion: "signal_lost", stoppedSince: null }, at(18))).toBe("Signal lost");
});
