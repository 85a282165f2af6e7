import Papa from "papaparse";

import { parseClock } from "../typed-time";
import { type Column, findColumns, kindHeadedBy } from "./headers";
import { readPlainList } from "./plain-list";

export interface TableRow {
	/** Its row in the spreadsheet, from 1. */
	row: number;
	cells: Partial<Record<Column, string>>;
}

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_TITLE_ROWS = 30;
const MAX_COLUMNS = 200;
/** What timetables put where there is nothing to say. */
const NO_VALUE = /^([-–—]+|n\/?a|#n\/a|nil|null|none|nan|source|destination|starts?|ends?)$/i;
/** Headers that, further down a plain list, are the name of a stop. */
const COMMON_STOP = /^\s*(bus stop|station|town|city|halt)\s*$/i;
const TEXT_COLUMNS: Column[] = ["name", "landmark", "route", "routeName"];
/** The ten digits of each Indian script begin at the same place in its block. */
const INDIAN_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;

const cleaned = (column: Column, cell = ""): string => {
	const text = cell
		.replace(/[\u200b\ufeff]/g, "")
		.replace(/\s+/g, " ")
		.trim()
		// An export's apostrophe, which keeps text from running as a formula.
		.replace(/^'(?=[=+\-@])/, "")
		.normalize("NFC");
	if (TEXT_COLUMNS.includes(column)) return text;
	return text.replace(NO_VALUE, "").replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6));
};

/** Each line, the header first, by the columns that the header names. */
const rowsOf = (lines: string[][], firstRow: number): TableRow[] => {
	const columns = [...findColumns(lines[0] ?? [])];
	return lines.map((line, index) => ({
		row: firstRow + index,
		cells: Object.fromEntries(columns.map(([column, at]) => [column, cleaned(column, line[at])])),
	}));
};

/** Dropping points that are listed beside the boarding points are moved under them. */
const stacked = (lines: string[][], firstRow: number): TableRow[] => {
	const kinds = lines[0]?.map(kindHeadedBy) ?? [];
	const [pickupsAt, dropsAt] = [kinds.indexOf("pickup"), kinds.indexOf("drop")];
	const rows = rowsOf(lines, firstRow);
	if (dropsAt <= pickupsAt || kindHeadedBy(rows[0]?.cells.name) !== "pickup") return rows;
	const halves = [lines.map((line) => line.slice(0, dropsAt)), lines.map((line) => line.slice(dropsAt))];
	return halves.flatMap((half) => rowsOf(half, firstRow));
};

const headingOf = ({ cells }: TableRow): string | undefined =>
	parseClock(cells.time ?? "") || /\d/.test(cells.lat ?? "") ? undefined : kindHeadedBy(cells.name);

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
	const headerText = JSON.stringify(header?.cells);
	const repeats = new Set(
		rows.filter(({ cells }) => JSON.stringify(cells) === headerText).map(({ row }) => row),
	);
	return withKindsFromHeadings(rows).filter(({ row }) => !repeats.has(row));
};

/** The rows of a table, whose header may follow a title and use any usual separator, or of a plain list. */
export const readRows = (text: string): TableRow[] | { row: number | null; problem: string } => {
	const lines = text.replace(/\r\n?/g, "\n");
	const parse = (delimiter: string, preview = 0): Papa.ParseResult<string[]> => {
		const result = Papa.parse<string[]>(lines, { delimiter, preview });
		return { ...result, data: result.data.map((cells) => cells.slice(0, MAX_COLUMNS)) };
	};
	const [header] = SEPARATORS.flatMap((delimiter) =>
		parse(delimiter, MAX_TITLE_ROWS).data.map((cells, at) => ({
			delimiter,
			at,
			found: findColumns(cells),
			cellCount: cells.length,
			isStop:
				cells.some((cell) => parseClock(cell) || /\d\.\d{3}/.test(cell)) ||
				(at > 0 && COMMON_STOP.test(cells.join(""))),
		})),
	)
		.filter(({ found, isStop }) => found.has("name") && !isStop)
		.sort((a, b) => b.found.size - a.found.size);

	// A lone "Boarding points" or "Stops" may just as well head a plain list.
	const list = (header?.cellCount ?? 1) === 1 && readPlainList(lines.split("\n"), header?.at);
	if (list) return underHeader(list, header && list[0]);
	if (!header) {
		const problem =
			'No column is headed "name" or "stop". Put a row of headers above the stops, such as: name, lat, lng, time.';
		return { row: null, problem };
	}

	const { data, errors } = parse(header.delimiter);
	const unclosed = errors.find((error) => error.type === "Quotes");
	if (unclosed) {
		return {
			row: (unclosed.row ?? 0) + 1,
			problem: 'A quotation mark (") is not closed where its cell ends.',
		};
	}
	const rows = stacked(data.slice(header.at), header.at + 1);
	return underHeader(rows, rows[0]);
};
