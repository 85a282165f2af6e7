import type { Column } from "../../contract/stops";
import { foldName } from "../../words";

const PICKUPS =
	"boarding point, boarding points, boarding point name, boarding, boarding place, boarding location, pickup point, pickup points, pickup location, pickup place";
const DROPS =
	"dropping point, dropping points, dropping point name, dropping, drop point, drop points, drop off point, drop location, drop place, alighting point";

/** The headers that each column goes by, best first. They are compared without case, spaces or punctuation. */
const HEADERS: Record<Column, string> = {
	name: `stop name, name, stop, stp nm, stp name, stop nm, bus stop, bus stop name, name of the stop, name of stop, ${PICKUPS}, ${DROPS}, point, point name, station, station name, stop names, stops, bus stops, stoppage, stoppages, stage name, place name, location name, boarding dropping point, pickup drop point, halt, place, location, town, city, stage, नाम, स्टॉप, स्थान, பெயர், நிறுத்தம்`,
	lat: "lat, latitude, stop lat, अक्षांश",
	lng: "lng, lon, long, longitude, stop lon, stop lng, देशांतर",
	place:
		"coordinates, coords, lat lng, lat long, lat lon, gps, map link, map, google maps link, link, location",
	kind: "kind, stop type, point type, pickup drop, boarding dropping, type",
	hours: "hours, hrs, offset hours, offset hrs, offset h, duration hours, duration hrs, duration h",
	offset:
		"offset min, offset, offset minutes, offset mins, time offset, minutes, mins, min, duration, duration from start, time from start, from start, after departure",
	time: "time, departure time, departure, dep, departs, dep time, timing, timings, clock time, pickup time, boarding time, scheduled time, scheduled departure, schedule, stop time, etd, out time, dropping time, drop time, reporting time, समय, நேரம்",
	arrival: "arrival time, arrival, arr, arrives, arr time, scheduled arrival, eta, in time",
	halt: "halt min, halt, halt time, halt mins, halt minutes, stoppage time, dwell, wait",
	day: "day",
	landmark: "landmark, address, लैंडमार्क, पता",
	city: "city, town, शहर",
	approximate: "approximate",
	order: "order, stop order, stop sequence, sequence, seq, seq no, stop no, stage no, s no, sr no, sl no, no",
	route:
		"route, route id, route no, rt no, route number, route code, service, service id, service no, trip id, route name",
	routeName: "route name, service name, direction, operator",
};

/** For headers of the operator's own making, such as "Nearest Landmark" or "Reach Time". */
const KEYWORDS: [Column, RegExp][] = [
	["landmark", /land ?mark|address/i],
	["halt", /halt/i],
	["arrival", /arriv|reach|\barr\b(?!\W*dep)/i],
	["time", /tim(e|ing)|depart|\bdep\b/i],
	["name", /stop|point|name|station|place/i],
];

const folded = (names: string): string[] => names.split(",").map(foldName);

const FOLDED_HEADERS = Object.entries(HEADERS).map(
	([column, names]) => [column as Column, folded(names)] as const,
);
const [PICKUP_HEADINGS, DROP_HEADINGS] = [folded(PICKUPS), folded(DROPS)];

const withoutNote = (cell: string): string => foldName(cell.slice(0, 80).replace(/\([^()]*\)/g, ""));

/** A header with and without its note in brackets, which is a unit or a hint: "Time (24 h)". */
const readingsOf = (cell: string): string[] => [foldName(cell.slice(0, 80)), withoutNote(cell)];

/** The position of each column that a row of headers names. `fits` says whether a column's cells can be that. */
export const findColumns = (
	cells: readonly string[],
	fits: (column: Column, at: number) => boolean = () => true,
): Map<Column, number> => {
	const headers = cells.map(readingsOf);
	const found = new Map<Column, number>();
	for (const [column, names] of FOLDED_HEADERS) {
		const index = names
			.map((name) => headers.findIndex((readings, at) => readings.includes(name) && fits(column, at)))
			.find((at) => at >= 0);
		if (index === undefined) continue;
		found.set(column, index);
		headers[index] = [];
	}
	return found;
};

/** The columns that a header hints at, the likeliest first. */
export const columnsHintedBy = (header: string): Column[] =>
	KEYWORDS.filter(([, words]) => words.test(header.slice(0, 80).replace(/_/g, " "))).map(
		([column]) => column,
	);

/** The kind of stop that a heading such as "Boarding points" announces. */
export const kindHeadedBy = (cell = ""): "pickup" | "drop" | undefined => {
	const heading = withoutNote(cell);
	if (PICKUP_HEADINGS.includes(heading)) return "pickup";
	return DROP_HEADINGS.includes(heading) ? "drop" : undefined;
};
