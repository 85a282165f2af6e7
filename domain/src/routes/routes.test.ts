import fc from "fast-check";
import { expect, test } from "vitest";

import { routeInput, STOP_KINDS } from "../contract/routes";
import { toCsv } from "../csv";
import { withImportedStops, withLearnedOffsets } from "./draft";
import { proposeOffsets } from "./estimate";
import { returnOf } from "./mirror";
import { placeWarnings } from "./place-warnings";
import { stopRows } from "./table/export";
import { importStops } from "./table/import";
import { parsePlace } from "./typed-place";
import { parseDuration } from "./typed-time";
import { nearestGap, placesNamedIn, rankPlaces, wordsToSearch } from "./way";

const SEEDED = { seed: 7, numRuns: 200 };
const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const names = fc.constantFrom("Majestic", "कुर्नूल", "கோயம்பேடு", "=1+1", 'Gate "A", East', "-1 Level", "A;B|C");
const anyStop = fc.record({
	name: names,
	lat: degrees(8, 30),
	lng: degrees(70, 90),
	kind: fc.constantFrom(...STOP_KINDS),
	offsetMin: fc.nat(3000),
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
			stops: stops.map((stop, index) => ({ ...stop, offsetMin: offsets[index] })),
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

test("an export imports unchanged", () => {
	fc.assert(
		fc.property(
			anyRoute,
			({ stops }) =>
				void expect(importStops(toCsv(stopRows(stops))).stops).toMatchObject(
					stops.map(({ name, kind, offsetMin, lat, lng, landmark }) => ({
						name,
						kind,
						offsetMin,
						lat,
						lng,
						landmark,
					})),
				),
		),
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

test("proposed times fit between typed ones, and so does a new stop between learned ones", () => {
	expect(proposeOffsets([null, null, 60, null], [10, 20, 15])).toEqual([0, 20, 60, 75]);
	const stops = [0, 50, 100].map((offsetMin, index) => ({ id: `s${index}`, offsetMin }));
	const learned = withLearnedOffsets(stops, [{ stopId: "s2", learnedOffsetMin: 120 }]);
	expect(learned.map((stop) => stop.offsetMin)).toEqual([0, 60, 120]);
});

test("places on a route's way come first, and a point joins the leg that it lies on", () => {
	const stops = [13, 15, 17].map((lat) => ({ lat, lng: 77.6 }));
	const [north, near] = [
		{ name: "Anantnag", lat: 33.7, lng: 75.1 },
		{ name: "Anantapur", lat: 14.7, lng: 77.6 },
	];
	expect(rankPlaces([north, near], "anant", stops)).toEqual([near, north]);
	expect(rankPlaces([near, north], "Anantnag", stops)).toEqual([north, near]);
	expect(wordsToSearch("Old Bypass, Anantapur")).toEqual(["Bypass", "Anantapur"]);
	expect(placesNamedIn([north, near, near], "Anantnag Dhaba, Anantapur", stops)).toEqual([near]);
	expect([14, 16].map((lat) => nearestGap(stops, { lat, lng: 77.7 }).index)).toEqual([1, 2]);
});

test("a new timetable keeps the stops' kinds, unless it gives its own or is told not to", () => {
	const current = importStops("name,kind\nA,pickup\nB,pickup\nC,drop\nD,drop").stops;
	const kinds = (text, keepsKinds) =>
		withImportedStops(current, importStops(text).stops, { newId: () => "new", keepsKinds })
			.map((stop) => stop.kind)
			.join();
	expect(kinds("A 21:00\nB 21:30\nC 05:00\nD 06:00", true)).toBe("pickup,pickup,drop,drop");
	expect(kinds("A 21:00\nB 21:30\nC 05:00\nD 06:00", false)).toBe("pickup,both,both,drop");
	expect(kinds("name,kind\nA,pickup\nB,both\nC,drop\nD,drop", true)).toBe("pickup,both,drop,drop");
});
