import { expect, test } from "vitest";

import { HOUR } from "../calendar";
import { startQuestions } from "./start-questions";

const trip = {
	id: "this",
	origin: "Bengaluru",
	destination: "Hyderabad",
	departAt: "2027-03-10T21:30:00+05:30",
	state: "scheduled",
	driverMemberId: "driver",
} as const;
const departAt = Date.parse(trip.departAt);

test("Start asks only when it is over an hour early", () => {
	expect(startQuestions(trip, [], departAt - HOUR)).toEqual([]);
	expect(startQuestions(trip, [], departAt - HOUR - 1)).toHaveLength(1);
	expect(startQuestions(trip, [], departAt - 3 * HOUR)).toEqual([{ code: "early", lead: 3 * HOUR }]);
});

test("Start asks when the same driver is on another running trip, and names it", () => {
	const running = { ...trip, id: "other", origin: "Chennai", state: "in_progress" } as const;
	expect(startQuestions(trip, [trip, running], departAt)).toEqual([
		{ code: "other_running", other: running },
	]);
	expect(startQuestions(trip, [{ ...running, driverMemberId: "another" }], departAt)).toEqual([]);
	expect(
		startQuestions({ ...trip, driverMemberId: null }, [{ ...running, driverMemberId: null }], departAt),
	).toEqual([]);
});
