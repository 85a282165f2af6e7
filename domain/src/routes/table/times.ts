import { MAX_DURATION_MIN } from "../../contract/routes";
import { clockAfter, MINUTES_A_DAY, parseClock, parseDuration } from "../typed-time";
import { readClocks, respelt } from "./clock-column";
import type { TableRow } from "./rows";

interface TableTimes {
	offsets: (number | null)[];
	/** The first clock time, if the table has clock times. */
	departure: string | null;
}

interface TimeColumn {
	cells: string[];
	/** Minutes, or why the cell cannot be read. */
	readings: (number | string | null)[];
	/** The first clock time. Undefined for offsets. */
	start?: number;
}

const offsetColumn = (cells: string[]): TimeColumn => ({
	cells,
	readings: cells.map((cell) => {
		const minutes = cell ? parseDuration(cell) : null;
		return Number.isNaN(minutes) ? "is not a time. Write 90, 1:30 or 1h 30m" : minutes;
	}),
});

/** 1.5 hours is clear, but 1.30 is not, and is left to be refused. */
const inHours = (cell = ""): string => (/^\d+(\.(0|25|5|75))?$/.test(cell) ? `${cell} h` : cell);

const clockColumn = (rows: readonly TableRow[]): TimeColumn => {
	const cells = rows.map(({ cells: { time, arrival } }) => time || arrival || "");
	const typed = cells.filter(Boolean);
	// A column headed "time" may hold offsets too. Those begin at 0, or have units.
	if (/^0\s*(m|$)/i.test(typed[0] ?? "") || typed.some((cell) => /\d\s*m(in)?s?$/i.test(cell)))
		return offsetColumn(cells);

	const dayOf = (row?: TableRow): number => Number(/^(?:day ?)?(\d)$/i.exec(row?.cells.day ?? "")?.[1]);
	const readings = readClocks(
		respelt(cells).map((cell, index) => {
			const days = dayOf(rows[index]) - dayOf(rows[0]);
			return days > 0 && parseClock(`${cell} +${days}`) ? `${cell} +${days}` : cell;
		}),
	);
	return { cells, readings, start: readings.find((reading) => typeof reading === "number") };
};

const filledIn = ({ cells }: TimeColumn): number => cells.filter(Boolean).length;

/** Each row's offset. A time that cannot be used is reported and left empty. */
export const readTimes = (
	rows: readonly TableRow[],
	report: (row: TableRow, message: string) => void,
): TableTimes => {
	const byClock = clockColumn(rows);
	const byOffset = offsetColumn(rows.map(({ cells }) => cells.offset || inHours(cells.hours)));
	// Beside clock times, a "Duration" is as likely to be the halt or the leg.
	const { cells, readings, start } = filledIn(byOffset) > filledIn(byClock) ? byOffset : byClock;

	let latest = 0;
	const offsets = rows.map((row, index) => {
		const reading = readings[index] ?? null;
		if (reading === null) return null;
		const offset = typeof reading === "string" ? reading : reading - (start ?? 0);
		const cell = `"${cells[index]}"`;
		if (typeof offset === "string") report(row, `${cell} ${offset}`);
		else if (offset < latest) report(row, `${cell} is earlier than the stop before`);
		else if (offset > MAX_DURATION_MIN) report(row, `${cell} is more than a week after the start`);
		else return (latest = offset);
		return null;
	});
	return { offsets, departure: start === undefined ? null : clockAfter("00:00", start % MINUTES_A_DAY) };
};
