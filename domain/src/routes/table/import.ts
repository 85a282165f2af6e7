import { MAX_STOPS, type StopKind, stopInput } from "../../contract/routes";
import type { ImportedStop, StopTable, TableProblem } from "../../contract/stops";
import type { LatLng } from "../../geo";
import { formatCount } from "../../money";
import { foldName } from "../../words";
import { placeWarnings } from "../place-warnings";
import { stopOrderProblems, usualKind } from "../stops";
import { isOnEarth, parseDegrees, parsePlace } from "../typed-place";
import { parseClock } from "../typed-time";
import { readRows, type TableRow } from "./rows";
import { readTimes } from "./times";

const MAX_ROWS = 20_000;
const MAX_ROUTES = 500;
const MAX_MESSAGE = 200;
const TOTAL = /^(grand |sub ?)?total( (km|distance|time|stops))?\W*$/i;
const NOTE = /^(note|remark)s? ?[:-]/i;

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
});

const orderOf = ({ cells }: TableRow): number => (cells.order ? Number(cells.order) : NaN);

/** By the route column, whose empty cells continue the route above. Without one, numbering from 1 again starts a route. */
const splitRoutes = (rows: readonly TableRow[]): Map<string, TableRow[]> => {
	const routes = new Map<string, TableRow[]>();
	const isKeyed = rows.some(({ cells }) => cells.route);
	const restarts = orderOf(rows[0]!) === 1;
	let key = rows.find(({ cells }) => cells.route)?.cells.route?.slice(0, 100) ?? "1";
	for (const row of rows) {
		if (isKeyed) key = row.cells.route?.slice(0, 100) || key;
		else if (restarts && orderOf(row) === 1) key = String(routes.size + 1);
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
	!/\d[.°]|:\/\/|goo\.gl/.test(place) && "problem" in parsePlace(place);

const readPlace = ({ cells }: TableRow): LatLng | { problem: string } => {
	const { lat = "", lng = "", place = "" } = cells;
	if (!lat && !lng)
		return place && !isInWords(place)
			? parsePlace(place)
			: { problem: "No coordinates, so it needs a place" };
	const point = { lat: parseDegrees(lat), lng: parseDegrees(lng) };
	return isOnEarth(point) ? point : { problem: `"${lat}" and "${lng}" are not a latitude and a longitude` };
};

/** Tells stops from rows of units, rules, totals and notes. */
const isStop = (row: TableRow): boolean => {
	const { name = "", time = "", kind } = row.cells;
	if (TOTAL.test(name) || NOTE.test(name)) return Boolean(kind) && !("problem" in readPlace(row));
	return foldName(name) !== "" || Boolean(parseClock(time)) || !("problem" in readPlace(row));
};

const readKind = (typed: string): StopKind | undefined => {
	const word = foldName(typed);
	const isPickup = /pick|(?<!de)board|^b?p$/.test(word);
	const isDrop = /drop|alight|deboard|^dp?$/.test(word);
	if (/^(both|pd)/.test(word) || (isPickup && isDrop)) return "both";
	if (isPickup) return "pickup";
	return isDrop ? "drop" : undefined;
};

const readStop = (row: TableRow, fallbackKind: StopKind, report: Report): Omit<ImportedStop, "offsetMin"> => {
	const { name = "", kind = "", place: location = "" } = row.cells;
	const landmark = row.cells.landmark || (isInWords(location) ? location : "");
	for (const [field, value] of [
		["name", name],
		["landmark", landmark],
	] as const) {
		const issue = stopInput.shape[field].safeParse(value).error?.issues[0];
		if (issue) report(row, field, value ? `The ${field}: ${issue.message.toLowerCase()}` : "No name");
	}
	const place = readPlace(row);
	if ("problem" in place) report(row, "place", place.problem);
	if (kind && !readKind(kind)) report(row, "kind", `"${kind}" is not pickup, drop or both`);
	return {
		row: row.row,
		name,
		...("problem" in place ? { lat: null, lng: null } : { lat: place.lat, lng: place.lng }),
		kind: readKind(kind) ?? fallbackKind,
		landmark,
	};
};

const readRoute = (rows: TableRow[]): Omit<StopTable, "routes"> => {
	const problems: TableProblem[] = [];
	const report: Report = ({ row }, field, message) =>
		void problems.push({ row, field, message: message.slice(0, MAX_MESSAGE) });
	const { offsets, departure } = readTimes(rows, (row, message) => report(row, "time", message));
	const stops = rows.map((row, index) => ({
		...readStop(row, usualKind(index, rows.length), report),
		offsetMin: offsets[index] ?? null,
	}));
	for (const { index, message } of placeWarnings(stops)) report(rows[index]!, "place", message);
	for (const { path, message } of stopOrderProblems({ stops, durationMin: Infinity }))
		report(rows[path[1] as number]!, "kind", message);
	return { stops, departure, problems: problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)) };
};

/** Reads a spreadsheet's stops. A row with a problem is kept and named. `routeKey` chooses among several routes. */
export const importStops = (text: string, routeKey?: string): StopTable => {
	if (/[\0\uFFFD]/.test(text))
		return refusal(
			'This is not UTF-8 text. Save the sheet as "CSV UTF-8", or copy its cells and paste them.',
		);
	if (text.trim() === "") return refusal("The table is empty.");
	if (text.split(/\r\n?|\n/, MAX_ROWS + 2).length > MAX_ROWS + 1)
		return refusal(`A table has at most ${formatCount(MAX_ROWS)} rows.`);
	const table = readRows(text);
	if ("problem" in table) return refusal(table.problem, table.row);
	const stopRows = table.filter(isStop);
	if (stopRows.length === 0) return refusal("There are no stops under the header.");

	const byKey = splitRoutes(stopRows);
	if (byKey.size > MAX_ROUTES) return refusal(`A table holds at most ${MAX_ROUTES} routes.`);
	const routes = [...byKey].map(([key, rows]) => {
		const ordered = inOrder(rows);
		const [first, last] = [ordered[0]?.cells, ordered.at(-1)?.cells];
		const name = rows[0]?.cells.routeName ?? "";
		return { key, name, firstStop: first?.name ?? "", lastStop: last?.name ?? "", stopCount: rows.length };
	});
	const rows = byKey.size === 1 ? stopRows : byKey.get(routeKey ?? "");
	if (!rows) return refusal(`This table holds ${routes.length} routes. Choose one.`, null, routes);
	if (rows.length > MAX_STOPS)
		return refusal(`A route has at most ${MAX_STOPS} stops, and this one has ${rows.length}.`, null, routes);
	return { ...readRoute(inOrder(rows)), routes };
};
