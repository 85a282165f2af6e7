import Papa from "papaparse";

import { foldName } from "../../words";

/** The headers that each column goes by, best first. They are compared without case, spaces or punctuation. */
const HEADERS = {
	name: "stop name, name, stop, bus stop, boarding point, boarding point name, pickup point, dropping point, point, station, station name, stop names, stops, stoppage, halt, place, location, town, city, नाम, स्टॉप, स्थान, பெயர், நிறுத்தம்",
	lat: "lat, latitude, stop lat, अक्षांश",
	lng: "lng, lon, long, longitude, stop lon, stop lng, देशांतर",
	place:
		"coordinates, coords, lat lng, lat long, lat lon, gps, map link, map, google maps link, link, location",
	kind: "kind, stop type, point type, pickup drop, type",
	offset:
		"offset min, offset, offset minutes, offset mins, time offset, minutes, mins, min, duration, duration from start, from start, after departure",
	time: "time, departure time, departure, dep, departs, dep time, timing, timings, clock time, pickup time, boarding time, समय, நேரம்",
	arrival: "arrival time, arrival, arr, arrives, arr time",
	landmark: "landmark, address",
	order: "order, stop order, stop sequence, sequence, seq, stop no, s no, sr no, sl no, no",
	route:
		"route, route id, route no, route number, route code, service, service id, service no, trip id, route name",
	routeName: "route name, service name, operator",
};

export type Column = keyof typeof HEADERS;

export interface TableRow {
	/** Its row in the spreadsheet, from 1. */
	row: number;
	cells: Partial<Record<Column, string>>;
}

export interface Table {
	columns: Column[];
	rows: TableRow[];
}

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_TITLE_ROWS = 30;
const FOLDED_HEADERS = Object.entries(HEADERS).map(
	([column, names]) => [column as Column, names.split(",").map(foldName)] as const,
);

const findColumns = (cells: string[]): Map<Column, number> => {
	// A note in brackets is a unit or a hint: "Time (24 h)".
	const headers = cells.map((cell) => foldName(cell.slice(0, 80).replace(/\([^()]*\)/g, "")));
	const found = new Map<Column, number>();
	for (const [column, names] of FOLDED_HEADERS) {
		const index = names.map((name) => headers.indexOf(name)).find((at) => at >= 0);
		if (index === undefined) continue;
		found.set(column, index);
		headers[index] = "";
	}
	return found;
};

/** Undoes the apostrophe with which an export keeps text from running as a formula. */
const cleaned = (cell = ""): string =>
	cell
		.replace(/[\u200b\ufeff]/g, "")
		.replace(/\s+/g, " ")
		.trim()
		.replace(/^'(?=[=+\-@])/, "")
		.normalize("NFC");

/** The rows under the header, which may follow a title and use any usual separator. */
export const readTable = (text: string): Table | { row: number | null; problem: string } => {
	const lines = text.replace(/\r\n?/g, "\n");
	const [header] = SEPARATORS.flatMap((delimiter) =>
		Papa.parse<string[]>(lines, { delimiter, preview: MAX_TITLE_ROWS }).data.map((cells, at) => ({
			delimiter,
			at,
			found: findColumns(cells),
		})),
	)
		.filter(({ found }) => found.has("name"))
		.sort((a, b) => b.found.size - a.found.size);
	if (!header) {
		const problem =
			'No column is headed "name" or "stop". Put a row of headers above the stops, such as: name, lat, lng, time.';
		return { row: null, problem };
	}

	const { data, errors } = Papa.parse<string[]>(lines, { delimiter: header.delimiter });
	const unclosed = errors.find((error) => error.type === "Quotes");
	if (unclosed) {
		return {
			row: (unclosed.row ?? 0) + 1,
			problem: 'A quotation mark (") is not closed where its cell ends.',
		};
	}
	const rows = data.slice(header.at).map((cells, index) => ({
		row: header.at + index + 1,
		cells: Object.fromEntries([...header.found].map(([column, at]) => [column, cleaned(cells[at])])),
	}));
	// A header comes again where two lists were pasted together.
	const headerText = JSON.stringify(rows[0]?.cells);
	return {
		columns: [...header.found.keys()],
		rows: rows.filter(
			({ cells }) => Object.values(cells).some(Boolean) && JSON.stringify(cells) !== headerText,
		),
	};
};
