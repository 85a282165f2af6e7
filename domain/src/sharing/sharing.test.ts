import fc from "fast-check";
import { expect, test } from "vitest";

import { HOUR, MINUTE, SECOND, toIso } from "../calendar";
import type { TripDetail } from "../contract/trips";
import { afterList, afterPress, afterReadings, newShift, sharedTrip } from "./shift";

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
const running = afterPress(shiftOf(tripOf("one")), start("one"));
const readingAt = (at: number, lat = 13) => ({ at, lat, lng: 77, speed: null, accuracyM: 10 });

test("a list that has not heard of a press does not undo it, and a press does not undo a cancellation", () => {
	expect(sharedTrip(afterList(running, [tripOf("one")], [start("one")], T0), T0)?.id).toBe("one");
	const cancelled = afterList(running, [tripOf("one", { state: "cancelled" })], [start("one")], T0);
	expect([sharedTrip(cancelled, T0), cancelled.withdrawn?.id]).toEqual([undefined, "one"]);
});

test("of two running trips, the one started last is shared", () => {
	const both = [start("two"), start("one", T0 + MINUTE)].reduce(
		afterPress,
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
