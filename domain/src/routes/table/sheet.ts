import Papa from "papaparse";

import { MINUTE } from "../../calendar";

export type SheetCell = string | number | boolean | Date | null;

/** The day on which a spreadsheet keeps a time that has no date. */
const DAY_ZERO = Date.UTC(1899, 11, 30);
const MOST_MINUTES = 8 * 24 * 60;

/** A time is a fraction of a day, so it may fall a millisecond short of its minute. Past 24 hours it reads "25:10". */
const timeText = (date: Date): string => {
	const sinceZero = Math.round((date.getTime() - DAY_ZERO) / MINUTE);
	const minutes = sinceZero < MOST_MINUTES ? sinceZero : sinceZero % (24 * 60);
	return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
};

/** A workbook's sheet as the CSV that `importStops` reads. A column of whole dates is kept as dates, not as midnights. */
export const sheetText = (rows: readonly SheetCell[][]): string => {
	const isTime = (cell?: SheetCell): boolean =>
		cell instanceof Date && (cell.getTime() - DAY_ZERO < MOST_MINUTES * MINUTE || timeText(cell) !== "00:00");
	const holdsTimes = (rows[0] ?? []).map((_, at) => rows.some((row) => isTime(row[at])));
	const textOf = (cell: SheetCell, at: number): SheetCell => {
		if (!(cell instanceof Date)) return cell;
		return holdsTimes[at] ? timeText(cell) : (cell.toJSON()?.slice(0, 10) ?? "");
	};
	return Papa.unparse(rows.map((row) => row.map(textOf)));
};
