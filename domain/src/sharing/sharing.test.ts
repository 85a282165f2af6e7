import fc from "fast-check";
import { expect, test } from "vitest";

import { HOUR, MINUTE, SECOND, toIso } from "../calendar";
import type { TripDetail } from "../contract/trips";
import { afterClockCheck, onServerClock, UNCHECKED_CLOCK } from "./clock";
import { driverProgress } from "./driver-progress";
import { afterReadings } from "./following";
import { afterList, afterStartOrEnd, afterStopOrder, newShift, sharedTrip, withDueTrip } from "./shift";

const T0 = Date.parse("2027-03-10T23:30:00+05:30");

const tripOf = (id: string, fields = {}) =>
	({
		id,
		state: "scheduled",
		departAt: toIso(T0),
		arriveAt: toIso(T0 + 10 * HOUR),
		startedAt: null,
		stops: [
			{ id: "a", name: "A", lat: 13, lng: 77, kind: "pickup", offsetMin: 0 },
			{ id: "b", name: "B", lat: 17, lng: 77, kind: "drop", offsetMin: 600 },
		],
		...fields,
	}) as TripDetail;

const shiftOf = (...trips: TripDetail[]) => afterList(newShift("driver"), trips, [], T0);
const start = (tripId: string, at = T0) => ({ kind: "start", tripId, at }) as const;
const running = afterStartOrEnd(shiftOf(tripOf("one")), start("one"));
const readingAt = (at: number, lat = 13) => ({ at, lat, lng: 77, speed: null, accuracyM: 10 });

test("a list that has not heard of a Start does not undo it, and a Start does not undo a cancellation", () => {
	expect(sharedTrip(afterList(running, [tripOf("one")], [start("one")], T0), T0)?.id).toBe("one");
	const cancelled = afterList(running, [tripOf("one", { state: "cancelled" })], [start("one")], T0);
	expect([sharedTrip(cancelled, T0), cancelled.withdrawal?.reason]).toEqual([undefined, "cancelled"]);
});

test("of two running trips, the one started last is shared", () => {
	const both = [start("two"), start("one", T0 + MINUTE)].reduce(
		afterStartOrEnd,
		shiftOf(tripOf("one"), tripOf("two")),
	);
	expect(sharedTrip(both, T0 + HOUR)?.id).toBe("one");
});

test("one reading with a wrong date does not silence the phone", () => {
	const { shift } = afterReadings(running, [readingAt(T0 + 5 * HOUR)], T0)!;
	expect(afterReadings(shift, [readingAt(T0 + MINUTE)], T0 + MINUTE)?.fixes).toHaveLength(1);
});

test("however readings are spaced and grouped, positions are about 30 seconds to 2 minutes apart", () => {
	const step = fc.record({ seconds: fc.integer({ min: 1, max: 10 }), metres: fc.nat(200) });
	fc.assert(
		fc.property(fc.array(fc.array(step, { minLength: 1, maxLength: 30 }), { minLength: 5 }), (groups) => {
			let [shift, at, lat] = [running, T0, 13];
			const times: number[] = [];
			for (const group of groups) {
				const readings = group.map(({ seconds, metres }) =>
					readingAt((at += seconds * SECOND), (lat += metres / 111_000)),
				);
				const taken = afterReadings(shift, readings, at);
				shift = taken?.shift ?? shift;
				times.push(...(taken?.fixes.map((fix) => fix.at) ?? []));
			}
			expect(at - times.at(-1)!).toBeLessThan(2 * MINUTE);
			times.slice(1).forEach((time, index) => {
				expect(time - times[index]!).toBeGreaterThanOrEqual(29 * SECOND);
				expect(time - times[index]!).toBeLessThan(2 * MINUTE + 10 * SECOND);
			});
		}),
		{ seed: 1 },
	);
});

test("without Start, a trip is shared from its departure until it should have arrived, and never over another", () => {
	const sharedAt = (shift, at) => sharedTrip(withDueTrip(shift, at), at)?.id;
	const times = [T0 - 1, T0, T0 + 10 * HOUR - 1, T0 + 10 * HOUR];
	expect(times.map((at) => sharedAt(shiftOf(tripOf("one")), at))).toEqual([
		undefined,
		"one",
		"one",
		undefined,
	]);
	expect(sharedAt(afterStartOrEnd(shiftOf(tripOf("one"), tripOf("two")), start("one")), T0)).toBe("one");
});

test("a trip shared without Start stops when it is put off, and begins again at its new time", () => {
	const later = tripOf("one", { departAt: toIso(T0 + HOUR) });
	const moved = afterList(withDueTrip(shiftOf(tripOf("one")), T0), [later], [], T0);
	expect([sharedTrip(withDueTrip(moved, T0), T0), moved.withdrawal?.reason]).toEqual([undefined, "moved"]);
	expect(sharedTrip(withDueTrip(moved, T0 + HOUR), T0 + HOUR)?.id).toBe("one");
});

test.each([
	["seen in the list", running],
	["told by the server", afterStopOrder(withDueTrip(shiftOf(tripOf("one")), T0), "one", T0)],
])("after an undone Start, %s, only another Start shares the trip", (_how, before) => {
	const undone = withDueTrip(afterList(before, [tripOf("one")], [], T0), T0);
	expect([sharedTrip(undone, T0), undone.withdrawal?.reason]).toEqual([undefined, "start_undone"]);
	expect(sharedTrip(afterStartOrEnd(undone, start("one")), T0)?.id).toBe("one");
});

test("a clock is corrected only by more than a slow call can explain", () => {
	const offsetAfter = (error, took, before = UNCHECKED_CLOCK) =>
		afterClockCheck(before, { askedAt: T0 + error, serverAt: T0, answeredAt: T0 + error + took }).offset;
	expect([offsetAfter(3 * MINUTE, 0), offsetAfter(-6 * MINUTE, 0)]).toEqual([-3 * MINUTE, 6 * MINUTE]);
	expect([offsetAfter(5 * SECOND, 0), offsetAfter(0, 10 * MINUTE)]).toEqual([0, 0]);
	const fast = { offset: -3 * MINUTE, checkedAt: T0 };
	expect([offsetAfter(3 * MINUTE + SECOND, 0, fast), offsetAfter(0, 0, fast)]).toEqual([-3 * MINUTE, 0]);
});

test.each([3 * MINUTE, -6 * MINUTE])(
	"with the clock off by %i, readings get the server's time whoever dated them",
	(error) => {
		const corrected = (at) =>
			onServerClock([readingAt(at)], { offset: -error, checkedAt: 0 }, T0 + error + SECOND)[0]!.at;
		expect([corrected(T0 + error), corrected(T0)]).toEqual([T0, T0]);
	},
);

test("a speed of 0 is unknown once the bus has moved", () => {
	const readings = [13, 13.005, 13.005].map((lat, step) => ({
		...readingAt(T0 + step * 2 * MINUTE, lat),
		speed: 0,
		accuracyM: 0,
	}));
	expect(afterReadings(running, readings, T0)?.fixes.map(({ speedKmh }) => speedKmh)).toEqual([0, null, 0]);
});

test("with no server, the phone tells of a delay, a skipped stop with its seats, and the arrival", () => {
	const stop = (id, lat, lng, offsetMin, seatsBoarding = 0) => ({
		id,
		name: id,
		lat,
		lng,
		kind: "both",
		offsetMin,
		seatsBoarding,
		seatsLeaving: 0,
	});
	const trip = tripOf("one", {
		stops: [stop("A", 13, 77, 0), stop("B", 13.5, 77.13, 60, 5), stop("C", 14, 77, 120)],
	});
	let shift = afterStartOrEnd(shiftOf(trip), start("one"));
	// It stands for 30 minutes, and then drives straight to C in two hours.
	const seenAfter = (from, to) => {
		const minutes = Array.from({ length: to - from }, (_, step) => from + step);
		const readings = minutes.map((minute) =>
			readingAt(T0 + minute * MINUTE, 13 + Math.min(1, Math.max(0, minute - 30) / 120)),
		);
		shift = afterReadings(shift, readings, T0 + from * MINUTE)!.shift;
		return driverProgress(shift, shift.trips![0]!, undefined, T0 + to * MINUTE);
	};
	expect(seenAfter(0, 29)).toMatchObject({ motion: "stopped", delayMin: 28 });
	expect(seenAfter(29, 130)).toMatchObject({
		stops: [{ state: "passed" }, { state: "skipped" }, { state: "next" }],
		missedStops: [{ problem: "skipped_stop", name: "B", seats: 5 }],
	});
	expect(seenAfter(130, 160).motion).toBe("arrived");
});
