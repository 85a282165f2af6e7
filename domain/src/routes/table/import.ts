import { MAX_STOPS, type StopKind, stopInput } from "../../contract/routes";
import type { Column, ImportedStop, StopTable, TableProblem } from "../../contract/stops";
import type { LatLng } from "../../geo";
import { formatCount } from "../../money";
import { foldName } from "../../words";
import { placeWarnings } from "../place-warnings";
import { stopOrderProblems, usualKind } from "../stops";
import { isOnEarth, parseDegrees, parsePlace, PLUS_CODE } from "../typed-place";
import { parseClock } from "../typed-time";
import { readKind, type TableRow } from "./cells";
import { readRows } from "./rows";
import { readTimes } from "./times";

const MAX_ROWS = 20_000;
const MAX_ROUTES = 500;
const MAX_MESSAGE = 200;
const TOTAL = /^(grand |sub ?)?total( (km|distance|time|stops))?\W*$/i;
const NOTE = /^(note|remark)s? ?[:-]/i;

export interface ImportOptions {
	/** Chooses among several routes. */
	route?: string;
	/** What each column holds, in order. An empty one is passed over. */
	columns?: (Column | "")[];
	readPlusCode?(text: string): LatLng | undefined;
}

type Report = (row: TableRow, field: TableProblem["field"], message: string) => void;

const refusal = (
	message: string,
	row: number | null = null,
	routes: StopTable["routes"] = [],
): StopTable => ({
	stops: [],
	problems: [{ row, field: "table", message }],
	routes,
	departure: null,
	origin: null,
	destination: null,
	columns: [],
	passedOver: [],
});

const orderOf = ({ cells }: TableRow): number => (cells.order ? Number(cells.order) : NaN);

/** By the route column, whose empty cells continue the route above. Numbering from 1 again starts another run. */
const splitRoutes = (rows: readonly TableRow[]): Map<string, TableRow[]> => {
	const routes = new Map<string, TableRow[]>();
	const runs = new Map<string, { count: number; restarts: boolean }>();
	let route = rows.find(({ cells }) => cells.route)?.cells.route?.slice(0, 100) ?? "";
	for (const row of rows) {
		route = row.cells.route?.slice(0, 100) || route;
		const run = runs.get(route) ?? { count: 0, restarts: orderOf(row) === 1 };
		if (run.count === 0 || (run.restarts && orderOf(row) === 1)) run.count++;
		runs.set(route, run);
		const key = route ? `${route}${run.count > 1 ? ` (${run.count})` : ""}` : String(run.count);
		if (!routes.has(key)) routes.set(key, []);
		routes.get(key)?.push(row);
	}
	return routes;
};

const inOrder = (rows: TableRow[]): TableRow[] => {
	const numbers = rows.map(orderOf);
	const isNumbered = !numbers.some(Number.isNaN) && new Set(numbers).size === rows.length;
	return isNumbered ? [...rows].sort((a, b) => orderOf(a) - orderOf(b)) : rows;
};

/** A "Location" such as "Near the temple" is a landmark. */
const isInWords = (place: string): boolean =>
	!PLUS_CODE.test(place) && !/\d[.°]|:\/\/|goo\.gl/.test(place) && "problem" in parsePlace(place);

/** Undefined if the row gives no place. */
const readPlace = (
	{ cells }: TableRow,
	{ readPlusCode }: ImportOptions = {},
): LatLng | { problem: string } | undefined => {
	const { lat = "", lng = "", place = "" } = cells;
	if (!lat && !lng) {
		if (!place || isInWords(place)) return undefined;
		const read = parsePlace(place);
		if (!("problem" in read) || !PLUS_CODE.test(place)) return read;
		return (
			readPlusCode?.(place) ?? {
				problem: "A short plus code needs its town after it, as in WJF8+2X Bengaluru",
			}
		);
	}
	const point = { lat: parseDegrees(lat), lng: parseDegrees(lng) };
	return isOnEarth(point) ? point : { problem: `"${lat}" and "${lng}" are not a latitude and a longitude` };
};

/** Tells stops from rows of units, rules, totals and notes. */
const isStop = (row: TableRow): boolean => {
	const { name = "", time = "", kind } = row.cells;
	const hasPlace = (): boolean => "lat" in (readPlace(row) ?? {});
	if (TOTAL.test(name) || NOTE.test(name)) return Boolean(kind) && hasPlace();
	return foldName(name) !== "" || Boolean(parseClock(time)) || hasPlace();
};

const readStop = (
	row: TableRow,
	fallbackKind: StopKind,
	report: Report,
	options: ImportOptions,
): Omit<ImportedStop, "offsetMin" | "haltMin"> => {
	const { name = "", kind = "", city = "", approximate = "", place: location = "" } = row.cells;
	const landmark = row.cells.landmark || (isInWords(location) ? location : "");
	for (const [field, value] of [
		["name", name],
		["landmark", landmark],
		["city", city],
	] as const) {
		const issue = stopInput.shape[field].safeParse(value).error?.issues[0];
		if (issue) report(row, field, value ? `The ${field}: ${issue.message.toLowerCase()}` : "No name");
	}
	const read = readPlace(row, options);
	if (read && "problem" in read) report(row, "place", read.problem);
	const place = read && "lat" in read ? read : undefined;
	const given = { place, city, kind: readKind(kind) };
	if (kind && !readKind(kind)) report(row, "kind", `"${kind}" is not pickup, drop or both`);
	return {
		row: row.row,
		name,
		lat: place?.lat ?? null,
		lng: place?.lng ?? null,
		city: city.slice(0, 100),
		approximate: !place || /^(y|true|1)/i.test(approximate),
		kind: given.kind ?? fallbackKind,
		landmark,
		leftOut: (["place", "city", "kind"] as const).filter((part) => !given[part]),
	};
};

const readRoute = (
	rows: TableRow[],
	options: ImportOptions,
): Pick<StopTable, "stops" | "departure" | "problems"> => {
	const problems: TableProblem[] = [];
	const report: Report = ({ row }, field, message) =>
		void problems.push({ row, field, message: message.slice(0, MAX_MESSAGE) });
	const { offsets, halts, departure } = readTimes(rows, (row, message) => report(row, "time", message));
	const stops = rows.map((row, index): ImportedStop => {
		const stop = readStop(row, usualKind(index, rows.length), report, options);
		if (halts[index] === undefined) stop.leftOut.push("halt");
		return { ...stop, offsetMin: offsets[index] ?? null, haltMin: halts[index] ?? 0 };
	});
	for (const { index, message } of placeWarnings(stops)) report(rows[index]!, "place", message);
	for (const { path, message } of stopOrderProblems({ stops, durationMin: Infinity }))
		report(rows[path[1] as number]!, "kind", message);
	return { stops, departure, problems: problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)) };
};

/** Reads a spreadsheet's stops. A row with a problem is kept and named. */
export const importStops = (text: string, options: ImportOptions = {}): StopTable => {
	if (/[\0\uFFFD]/.test(text))
		return refusal(
			'This is not UTF-8 text. Save the sheet as "CSV UTF-8", or copy its cells and paste them.',
		);
	if (text.trim() === "") return refusal("The table is empty.");
	if (text.split(/\r\n?|\n/, MAX_ROWS + 2).length > MAX_ROWS + 1)
		return refusal(`A table has at most ${formatCount(MAX_ROWS)} rows.`);
	const table = readRows(text, options.columns);
	if ("problem" in table) return refusal(table.problem, table.row);
	const { columns } = table;
	const passedOver = columns.flatMap(({ header, example, readAs }, at) =>
		readAs || !example ? [] : header || `Column ${at + 1}`,
	);
	const refused = (message: string, routes?: StopTable["routes"]): StopTable => ({
		...refusal(message, null, routes),
		columns,
		passedOver,
	});
	if (columns.length > 0 && !columns.some(({ readAs }) => readAs === "name"))
		return refused("No column holds the stops' names. Say which one does.");
	const stopRows = table.rows.filter(isStop);
	if (stopRows.length === 0) return refused("There are no stops under the header.");

	const byKey = splitRoutes(stopRows);
	if (byKey.size > MAX_ROUTES) return refused(`A table holds at most ${MAX_ROUTES} routes.`);
	const routes = [...byKey].map(([key, rows]) => {
		const ordered = inOrder(rows);
		const [first, last] = [ordered[0]?.cells, ordered.at(-1)?.cells];
		const name = rows[0]?.cells.routeName ?? "";
		return { key, name, firstStop: first?.name ?? "", lastStop: last?.name ?? "", stopCount: rows.length };
	});
	const rows = byKey.size === 1 ? stopRows : byKey.get(options.route ?? "");
	if (!rows) return refused(`This table holds ${routes.length} routes. Choose one.`, routes);
	if (rows.length > MAX_STOPS)
		return refused(`A route has at most ${MAX_STOPS} stops, and this one has ${rows.length}.`, routes);
	return {
		...readRoute(inOrder(rows), options),
		routes,
		columns,
		passedOver,
		origin: null,
		destination: null,
	};
};
