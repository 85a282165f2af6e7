import { expect, test } from "vitest";

import { blankStop, withStops } from "./draft";
import { withEstimate, withLearnedOffsets, withSavedProposals } from "./draft-figures";
import { withImportedStops } from "./draft-import";
import { editStop } from "./stop-edit";
import { importStops } from "./table/import";
import { tripsToMove } from "./trip-move";
import { clockAfter, minutesBetweenClocks, offsetAtClock } from "./typed-time";

const stopsAt = (...offsets) =>
	offsets.map((offsetMin, at) => ({ ...blankStop(`s${at}`, at), name: `Stop ${at}`, offsetMin }));
const draftOf = (stops, fields = {}) => ({
	origin: "",
	destination: "",
	usualDeparture: "21:00",
	stops,
	distanceKm: null,
	durationMin: stops.at(-1).offsetMin,
	...fields,
});
const clocksOf = ({ usualDeparture, stops }) =>
	stops.map(({ offsetMin }) => clockAfter(usualDeparture, offsetMin)).join(", ");

const typeClock = (draft, index, clock, stop = draft.stops[index]) => {
	const earliest = draft.stops[index - 1]?.offsetMin;
	const offsetMin =
		index === 0
			? minutesBetweenClocks("21:00", clock)
			: offsetAtClock("21:00", clock, earliest, stop.offsetMin);
	const edit = editStop(
		draft.stops,
		{ stop: { ...stop, offsetMin }, index },
		{ opened: { stop, index }, departure: "21:00" },
	);
	return { ...edit, draft: withStops(draft, edit.stops) };
};

test.each([
	["20:30", "20:30, 22:00, 07:20 +1", 650],
	["21:30", "21:30, 22:00, 07:20 +1", 590],
	["22:30", "22:30, 23:30, 08:50 +1", 620],
])("the first stop typed as %s is the departure", (clock, clocks, durationMin) => {
	const { draft } = typeClock(draftOf(stopsAt(0, 60, 620)), 0, clock);
	expect([clocksOf(draft), draft.stops[0].offsetMin, draft.durationMin]).toEqual([clocks, 0, durationMin]);
});

test("an earlier first stop, or deleting the first, moves the departure and no other clock time", () => {
	const draft = draftOf(stopsAt(0, 60, 620));
	expect(clocksOf(typeClock(draft, 0, "20:15", blankStop("new", 0)).draft)).toBe(
		"20:15, 21:00, 22:00, 07:20 +1",
	);
	expect(clocksOf(withStops(draft, draft.stops.slice(1)))).toBe("22:00, 07:20 +1");
});

test("a time just before the stop above is a slip, and a stop on the third day stays on it", () => {
	const { slip, shiftMin } = typeClock(draftOf(stopsAt(0, 60, 620)), 1, "20:55");
	expect([slip?.message, shiftMin]).toEqual(["20:55 is before the bus leaves Stop 0 at 21:00", 0]);
	expect(clocksOf(typeClock(draftOf(stopsAt(0, 2100)), 1, "08:30").draft)).toBe("21:00, 08:30 +2");
	expect(clocksOf(typeClock(draftOf(stopsAt(0, null)), 1, "13:00").draft)).toBe("21:00, 13:00 +1");
});

const estimateOf = (distanceKm, ...minutes) => ({
	distanceKm,
	durationMin: minutes.reduce((a, b) => a + b),
	legs: minutes.map((durationMin) => ({ durationMin })),
});

test("an estimate is renewed, while a typed distance and typed times stay", () => {
	const [before, after] = [estimateOf(626, 100, 300, 400), estimateOf(346, 420)];
	const recalculated = (saved, distanceKm) => {
		const draft = draftOf([saved[0], saved[2]], { distanceKm });
		const next = withEstimate(withSavedProposals(draft, saved, before), after, before);
		return [next.distanceKm, next.durationMin];
	};
	expect(recalculated(stopsAt(0, 100, 400, 800), 626)).toEqual([346, 420]);
	expect(recalculated(stopsAt(0, 90, 360, 700), 626)).toEqual([346, 360]);
	expect(recalculated(stopsAt(0, 90, 360, 700), 600)).toEqual([600, 360]);
});

test("a proposed time allows for the halt before it, and a new stop keeps its share between learned times", () => {
	const stops = stopsAt(0, null, null).map((stop, at) => ({ ...stop, haltMin: at === 1 ? 20 : 0 }));
	expect(withEstimate(draftOf(stops), estimateOf(90, 60, 60)).durationMin).toBe(140);
	const learned = withLearnedOffsets(stopsAt(0, 50, 100), [{ stopId: "s2", learnedOffsetMin: 120 }]);
	expect(learned.map((stop) => stop.offsetMin)).toEqual([0, 60, 120]);
});

test("a new timetable keeps each stop's id, kind, place and halt, unless it gives its own", () => {
	let count = 0;
	const read = (current, text) => withImportedStops(current, importStops(text).stops, () => `id${count++}`);
	const current = read(
		[],
		"name,kind,lat,lng,halt\nA,pickup,13,77,\nB,pickup,14,77,10\nC,drop,15,77,\nD,drop,16,77,",
	);
	const facts = (text) =>
		read(current, text).map(({ id, kind, lat, haltMin }) => `${id} ${kind} ${lat} ${haltMin}`)[1];
	expect(facts("A 21:00\nB 21:30\nC 05:00\nD 06:00")).toBe("id1 pickup 14 10");
	expect(facts("name,kind,lat,lng,halt\nA,pickup\nB,both,14.5,77,\nC,drop\nD,drop")).toBe("id1 both 14.5 0");
});

test.each([
	[
		"the whole timetable",
		"20:00",
		[0, 600],
		["21:00", "21:00", "09:00"],
		{ trips: 2, shiftMin: -60, from: "21:00", staying: 1 },
	],
	[
		"only the first stop",
		"20:00",
		[0, 660],
		["21:00", "10:00"],
		{ trips: 2, shiftMin: -60, from: null, staying: 0 },
	],
	["past midnight", "00:15", [0, 600], ["23:30"], { trips: 1, shiftMin: 45, from: "23:30", staying: 0 }],
	["to where the trips are", "22:00", [0, 600], ["22:00", "09:00"], undefined],
	["into the past", "07:00", [0, 600], ["09:00"], undefined],
])("trips follow a departure that moves %s", (_, usualDeparture, offsets, clocks, move) => {
	const at = (clock) => Date.parse(`2027-03-01T${clock}:00+05:30`);
	const before = { usualDeparture: "21:00", stops: stopsAt(0, 600) };
	const trips = clocks.map((clock) => ({ departAt: at(clock) }));
	expect(
		tripsToMove(before, { usualDeparture, stops: stopsAt(...offsets) }, trips, at("08:00"))?.move,
	).toEqual(move);
});
