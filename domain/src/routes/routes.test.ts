import fc from "fast-check";
import { expect, test } from "vitest";

import { routeInput, STOP_KINDS } from "../contract/routes";
import { toCsv } from "../csv";
import { proposeOffsets } from "./estimate";
import { returnOf } from "./mirror";
import { placeWarnings } from "./place-warnings";
import { stopRows } from "./table/export";
import { importStops } from "./table/import";
import { parsePlace } from "./typed-place";
import { parseDuration } from "./typed-time";
import { nearestGap } from "./way";

const SEEDED = { seed: 7, numRuns: 200 };
const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const names = fc.constantFrom("Majestic", "कुर्नूल", "கோயம்பேடு", "=1+1", 'Gate "A", East', "-1 Level", "A;B|C");
const anyStop = fc.record({
	name: names,
	lat: degrees(8, 30),
	lng: degrees(70, 90),
	kind: fc.constantFrom(...STOP_KINDS),
	offsetMin: fc.nat(3000),
	city: fc.constantFrom("Bengaluru", "Kurnool"),
	approximate: fc.boolean(),
	landmark: fc.oneof(fc.constant(""), names),
});
const anyRoute = fc.array(anyStop, { minLength: 0, maxLength: 30 }).chain((middle) =>
	fc.tuple(anyStop, anyStop).map(([first, last]) => {
		const stops = [{ ...first, kind: "pickup" }, ...middle, { ...last, kind: "both" }];
		const offsets = stops.map((stop) => stop.offsetMin).sort((a, b) => a - b);
		return routeInput.parse({
			origin: "Bengaluru",
			destination: "Hyderabad",
			distanceKm: 570,
			durationMin: 3001,
			fare: 900,
			stops: stops.map((stop, index) => ({
				...stop,
				offsetMin: offsets[index],
				haltMin: index > 0 && offsets[index + 1] > offsets[index] + 20 ? 20 : 0,
			})),
			roadLine: stops.map(({ lat, lng }) => [lng, lat]),
		});
	}),
);

test("a return is a valid route, and its return is the original", () => {
	fc.assert(
		fc.property(anyRoute, (route) => void expect(returnOf(routeInput.parse(returnOf(route)))).toEqual(route)),
		SEEDED,
	);
});

test("an export imports unchanged, with its clock times and halts", () => {
	const departures = fc.constantFrom(null, "00:10", "09:30", "12:00", "21:45");
	fc.assert(
		fc.property(anyRoute, departures, (route, usualDeparture) => {
			const stops = route.stops.map((stop) => ({
				...stop,
				offsetMin: stop.offsetMin - route.stops[0].offsetMin,
			}));
			const table = importStops(toCsv(stopRows({ stops, usualDeparture })));
			expect(table).toMatchObject({ stops, departure: usualDeparture, passedOver: [] });
		}),
		SEEDED,
	);
});

test("durations are read as people type them, and an ambiguous one is refused", () => {
	expect(["90", "1:30", "1h 30m", "1.5 hrs", "1 h 30 min"].map(parseDuration)).toEqual(Array(5).fill(90));
	expect(["1.30", "1 30", "-5", "soon"].map(parseDuration)).toEqual(Array(4).fill(NaN));
});

test.each([
	"12.5, 77.25",
	`12°30'00"N 77°15'00"E`,
	"https://www.google.com/maps/place/X/@1,2,15z/data=!3d12.5!4d77.25",
	"https://www.google.com/maps/dir//12.5,77.25/@15.70,78.20,11z",
	"https://www.google.com/maps/dir/13.1,77.6/12.5,77.25/@15.70,78.20,11z",
	"https://www.google.com/maps/place/x/@15.82,78.03,17z/data=!4m14!1m7!3m6!8m2!3d15.81!4d78.02!3m5!8m2!3d12.5!4d77.25",
	"https://maps.apple.com/?ll=12.5%2C77.25",
	"https://www.openstreetmap.org/#map=15/12.5/77.25",
])("%s is a place", (typed) => expect(parsePlace(typed)).toMatchObject({ lat: 12.5, lng: 77.25 }));

test("a stray stop is pointed out without its neighbours, and a loop is not stray", () => {
	const kinds = (...points) =>
		placeWarnings(points.map(([lat, lng]) => ({ lat, lng, offsetMin: null }))).map(
			(w) => `${w.index} ${w.kind}`,
		);
	expect(kinds([13, 77], [14, 77], [15, 83], [16, 77], [77, 17], [18, 77])).toEqual([
		"2 off_way",
		"4 swapped",
	]);
	expect(kinds([13, 77], [14, 77], [15, 77], [14, 77.1], [13, 77])).toEqual([]);
});

test("proposed times fit between typed ones", () => {
	expect(proposeOffsets([null, null, 60, null], [10, 20, 15])).toEqual([0, 20, 60, 75]);
});

test("a point joins the leg that it lies on", () => {
	const stops = [13, 15, 17].map((lat) => ({ lat, lng: 77.6 }));
	expect([14, 16].map((lat) => nearestGap(stops, { lat, lng: 77.7 }).index)).toEqual([1, 2]);
});
