import Papa from "papaparse";

import { MAX_STOPS } from "../../contract/routes";
import type { Column, TableColumn } from "../../contract/stops";
import { formatCount } from "../../money";
import { parseClock } from "../typed-time";
import { cleaned, type TableRow } from "./cells";
import { type ColumnMap, guessColumns, isValue } from "./columns";
import { columnsHintedBy, findColumns, kindHeadedBy } from "./headers";
import { readPlainList } from "./plain-list";

const SEPARATORS = ["\t", ",", ";", "|"];
const MAX_TITLE_ROWS = 30;
const MAX_COLUMNS = 200;
const MAX_SHOWN = 60;
/** A plain list is one route, and gives a stop up to three lines. */
const MAX_LIST_LINES = 5 * MAX_STOPS;
/** Headers that, further down a plain list, are the name of a stop. */
const COMMON_STOP = /^\s*(bus stop|station|town|city|halt)\s*$/i;

const rowsOf = (lines: string[][], columns: ColumnMap, firstRow: number): TableRow[] =>
	lines.map((line, index) => {
		const cells: TableRow["cells"] = {};
		columns.forEach((at, column) => (cells[column] = cleaned(column, line[at])));
		return { row: firstRow + index, cells };
	});

/** The position at which dropping points begin, if they are listed beside the boarding points. */
const dropsBeside = (headers: readonly string[]): number | undefined => {
	const kinds = headers.map(kindHeadedBy);
	const [pickupsAt, dropsAt] = [kinds.indexOf("pickup"), kinds.indexOf("drop")];
	return pickupsAt >= 0 && dropsAt > pickupsAt && findColumns(headers).get("name") === pickupsAt
		? dropsAt
		: undefined;
};

const headingOf = ({ cells }: TableRow): string | undefined =>
	/\d/.test(cells.lat ?? "") || (cells.time && parseClock(cells.time)) ? undefined : kindHeadedBy(cells.name);

/** "Boarding points" and "Dropping points" give their kind to the rows below. One heading alone says nothing. */
const withKindsFromHeadings = (rows: TableRow[]): TableRow[] => {
	const headings = rows.map(headingOf);
	const hasSections = headings.includes("pickup") && headings.includes("drop");
	let kind: string | undefined;
	return rows.flatMap((row, index) => {
		kind = headings[index] ?? kind;
		if (headings[index]) return [];
		// Each section is numbered from 1, so the numbers neither sort the rows nor start another route.
		return hasSections ? { ...row, cells: { ...row.cells, kind: row.cells.kind || kind, order: "" } } : row;
	});
};

/** A header comes again where two lists were pasted together. */
const underHeader = (rows: TableRow[], header: TableRow | undefined): TableRow[] => {
	const isHeader = ({ cells }: TableRow): boolean =>
		cells.name === header?.cells.name && JSON.stringify(cells) === JSON.stringify(header?.cells);
	const repeats = new Set(rows.filter(isHeader).map(({ row }) => row));
	return withKindsFromHeadings(rows).filter(({ row }) => !repeats.has(row));
};

interface Layout {
	delimiter: string;
	/** The line of the header, or of the first stop in a table that has none. */
	at: number;
	hasHeader: boolean;
	cellCount: number;
}

const filledIn = (cells: readonly string[] = []): number => cells.filter((cell) => cell.trim()).length;

/** The line that names the most columns. */
const findHeader = (tops: { delimiter: string; lines: string[][] }[]): Layout | undefined =>
	tops
		.flatMap(({ delimiter, lines }) =>
			lines.flatMap((cells, at) => {
				const found = findColumns(cells);
				if (cells.some(isValue) || (at > 0 && COMMON_STOP.test(cells.join("")))) return [];
				if (!found.has("name") && (found.size === 0 || filledIn(cells) < 2)) return [];
				const hinted =
					filledIn(cells) > 1 ? cells.filter((cell) => columnsHintedBy(cell).length > 0).length : 0;
				return {
					delimiter,
					at,
					hasHeader: true,
					cellCount: cells.length,
					score: Math.max(found.size, hinted) + found.size / 100,
				};
			}),
		)
		.sort((a, b) => b.score - a.score)[0];

/** For headers that are all unknown, or missing: the separator that splits most lines, and the line above the first stop. */
const findBody = (tops: { delimiter: string; lines: string[][] }[]): Layout | undefined => {
	const splitCount = (lines: string[][]): number => lines.filter((cells) => filledIn(cells) > 1).length;
	const [best] = tops
		.filter(({ lines }) => splitCount(lines) > 1)
		.sort((a, b) => splitCount(b.lines) - splitCount(a.lines));
	if (!best) return undefined;
	const { delimiter, lines } = best;
	const top = lines.findIndex((cells) => filledIn(cells) > 1);
	const [first = [], ...rest] = lines.slice(top);
	const hasHeader =
		!first.some(isValue) &&
		(rest.some((cells) => filledIn(cells) > 1 && cells.some(isValue)) ||
			first.every((cell) => columnsHintedBy(cell).length > 0));
	return { delimiter, at: top, hasHeader, cellCount: first.length };
};

export interface Table {
	rows: TableRow[];
	columns: TableColumn[];
}

/** `chosen` says what each column holds, in place of the guess. */
const readTable = (lines: string[][], { at, hasHeader }: Layout, chosen?: (Column | "")[]): Table => {
	const [headers, body] = hasHeader ? [lines[at] ?? [], lines.slice(at + 1)] : [[], lines.slice(at)];
	const width = Math.max(headers.length, ...body.slice(0, MAX_TITLE_ROWS).map((line) => line.length));
	// Dropping points that are listed beside the boarding points are read as a second table, under them.
	const cut = dropsBeside(headers);
	const spans =
		cut === undefined
			? [[0, width]]
			: [
					[0, cut],
					[cut, width],
				];
	const readAs: (Column | null)[] = Array(width).fill(null);
	const rows = spans.flatMap(([from = 0, to]) => {
		const part = (line: string[]): string[] => line.slice(from, to);
		const columns: ColumnMap = chosen
			? new Map(chosen.slice(from, to).flatMap((column, index) => (column ? [[column, index] as const] : [])))
			: guessColumns(part(headers), body.slice(0, 2 * MAX_TITLE_ROWS).map(part));
		for (const [column, index] of columns) readAs[from + index] = column;
		return rowsOf(lines.slice(at).map(part), columns, at + 1);
	});
	const columns = readAs.map((column, index) => ({
		header: cleaned("name", headers[index]).slice(0, MAX_SHOWN),
		example: cleaned("name", body.find((line) => cleaned("time", line[index]))?.[index]).slice(0, MAX_SHOWN),
		readAs: column,
	}));
	return { rows: underHeader(rows, hasHeader ? rows[0] : undefined), columns };
};

/** The rows of a table, whose header may follow a title and use any usual separator, or of a plain list. */
export const readRows = (
	text: string,
	chosen?: (Column | "")[],
): Table | { row: number | null; problem: string } => {
	const lines = text.replace(/\r\n?/g, "\n");
	const parse = (delimiter: string, preview = 0): Papa.ParseResult<string[]> => {
		const result = Papa.parse<string[]>(lines, { delimiter, newline: "\n", preview });
		return { ...result, data: result.data.map((cells) => cells.slice(0, MAX_COLUMNS)) };
	};
	const tops = SEPARATORS.map((delimiter) => ({ delimiter, lines: parse(delimiter, MAX_TITLE_ROWS).data }));
	const header = findHeader(tops);

	// A lone "Boarding points" or "Stops" may just as well head a plain list.
	const isLone = (header?.cellCount ?? 1) === 1;
	const body = isLone ? findBody(tops) : undefined;
	const listed = isLone && !body?.hasHeader ? lines.split("\n") : [];
	const filledAt = listed.flatMap((line, at) => (line.trim() ? at : []));
	const list = readPlainList(listed.slice(0, filledAt[MAX_LIST_LINES]), header?.at);
	if (list && filledAt.length > MAX_LIST_LINES)
		return {
			row: null,
			problem: `A route has at most ${MAX_STOPS} stops, and this list has ${formatCount(filledAt.length)} lines.`,
		};
	if (list) return { rows: underHeader(list, header && list[0]), columns: [] };
	const layout = body ?? header;
	if (!layout)
		return { row: null, problem: "No stops were found. Put one stop on each line, such as: Majestic 21:30" };

	const { data, errors } = parse(layout.delimiter);
	const unclosed = errors.find((error) => error.type === "Quotes");
	if (unclosed) {
		return {
			row: (unclosed.row ?? 0) + 1,
			problem: 'A quotation mark (") is not closed where its cell ends.',
		};
	}
	return readTable(data, layout, chosen);
};
