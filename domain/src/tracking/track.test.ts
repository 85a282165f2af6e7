import fc from "fast-check";
import { expect, test } from "vitest";

import { MINUTE, SECOND } from "../calendar";
import { progressSchema } from "../contract/tracking";
import { buildCourse } from "./course";
import { pastTripOf } from "./past-trips";
import { statusOf } from "./status";
import { timelineOf } from "./timeline";
import { follow, NEW_TRACK } from "./track";

const departAt = Date.parse("2027-03-10T21:30:00+05:30");

// A small grid, so that stops coincide, roads cross themselves and buses come back.
const point = fc
	.record({ north: fc.nat(5), east: fc.nat(5) })
	.map(({ north, east }) => ({ lat: 13 + (north * north) / 500, lng: 77 + (east * east) / 500 }));

const course = fc
	.record({
		stops: fc.array(fc.tuple(point, fc.nat(40), fc.boolean()), { minLength: 2, maxLength: 8 }),
		road: fc.option(fc.array(point, { minLength: 2, maxLength: 12 }), { freq: 2 }),
	})
	.map(({ stops, road }) => {
		let offsetMin = 0;
		return buildCourse({
			distanceKm: 50,
			roadLine: road && road.map(({ lat, lng }) => [lng, lat]),
			stops: stops.map(([place, minutes, approximate], index) => ({
				...place,
				id: `00000000-0000-0000-0000-00000000000${index}`,
				name: "Stop",
				kind: "both",
				approximate,
				offsetMin: (offsetMin += minutes),
			})),
		});
	});

const fixes = fc
	.array(fc.tuple(point, fc.constantFrom(1, 30, 120, 600, 3600)), {
		minLength: 1,
		maxLength: 40,
		size: "max",
	})
	.map((steps) => {
		let at = departAt - 20 * MINUTE;
		return steps.map(([place, seconds]) => ({ ...place, speedKmh: null, at: (at += seconds * SECOND) }));
	});

const RUNS = { seed: 5, numRuns: 1000 };

test("a track that is stored after every fix ends as one that took them all at once", () => {
	fc.assert(
		fc.property(course, fixes, (course, fixes) => {
			const planned = { course, departAt };
			const stored = fixes.reduce(
				(track, fix) => JSON.parse(JSON.stringify(follow(planned, track, [fix]).track)),
				NEW_TRACK,
			);
			expect(stored).toEqual(follow(planned, NEW_TRACK, fixes).track);
		}),
		RUNS,
	);
});

test("any wandering on any route gives a valid timeline, with its times in order", () => {
	fc.assert(
		fc.property(course, fixes, fixes, (course, earlier, fixes) => {
			const planned = { course, departAt };
			const past = pastTripOf(course, planned, follow(planned, NEW_TRACK, earlier).track);
			const { track } = follow(planned, NEW_TRACK, fixes);
			const trip = { state: "in_progress" as const, departAt, startedAt: departAt };
			const tracked = {
				trip,
				course,
				track,
				history: past ? [past] : [],
				nextDepartAt: null,
				now: track.lastFixAt,
			};
			const status = statusOf(tracked);
			expect(status.percent).toBeGreaterThanOrEqual(0);
			expect(status.percent).toBeLessThanOrEqual(100);

			const stops = progressSchema.shape.stops.parse(timelineOf(tracked, status));
			const times = stops.flatMap((stop) => stop.actualAt ?? stop.etaAt ?? []);
			expect(times).toEqual(times.toSorted());
		}),
		RUNS,
	);
});
