import { MAX_DURATION_MIN, MAX_HALT_MIN } from "../../contract/routes";
import { clockAfter, MINUTES_A_DAY, parseClock, parseDuration } from "../typed-time";
import type { TableRow } from "./cells";
import { readClocks, respelt } from "./clock-column";

interface TableTimes {
	offsets: (number | null)[];
	/** Undefined where the row says nothing of a halt. */
	halts: (number | undefined)[];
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

/** "23:00 / 23:05" in one cell is an arrival and a departure. */
const bothTimes = (cell = ""): [string, string] | undefined => {
	const [arrival = "", departure = "", ...more] = cell.split(/\s*[/–-]+\s*/);
	return more.length === 0 && (parseClock(arrival) || parseClock(departure)) && cell !== arrival
		? [arrival, departure]
		: undefined;
};

/** A stop's offset is its arrival, but the route begins when the bus leaves the first. */
const arrivalIn = (cell: string, index: number): string => {
	const [arrival, departure] = bothTimes(cell) ?? [cell, cell];
	return index === 0 ? departure || arrival : arrival || departure;
};

/** From the halt's own column, or else from the arrival to the departure. NaN if it cannot be read. */
const haltOf = ({ cells }: TableRow, arrival = "", departure = ""): number | undefined => {
	if (cells.halt) return parseDuration(cells.halt);
	const [from, to] = (bothTimes(cells.time || cells.arrival) ?? [arrival, departure]).map(parseClock);
	if (!from || !to) return cells.halt === undefined ? undefined : 0;
	const span =
		from.hasHalf === to.hasHalf && (from.hasHalf || from.minutes >= 13 * 60)
			? MINUTES_A_DAY
			: MINUTES_A_DAY / 2;
	return (((to.minutes - from.minutes) % span) + span) % span;
};

const clockColumn = (rows: readonly TableRow[]): TimeColumn => {
	const cells = rows.map(({ cells: { time, arrival } }, index) =>
		arrivalIn((index === 0 ? time || arrival : arrival || time) ?? "", index),
	);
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

	const zero = start ?? (typeof readings[0] === "number" ? readings[0] : 0);

	// An export has both, and someone may have edited only one of them.
	const isExport = byOffset.readings[0] === 0 && rows[0]?.cells.approximate !== undefined;
	let hasDisagreed = false;
	let latest = 0;
	const offsets = rows.map((row, index) => {
		const reading = readings[index] ?? null;
		if (reading === null) return null;
		const offset = typeof reading === "string" ? reading : reading - zero;
		const cell = `"${cells[index]}"`;
		if (typeof offset === "string") report(row, `${cell} ${offset}`);
		else if (offset < latest) report(row, `${cell} is earlier than the stop before`);
		else if (offset > MAX_DURATION_MIN) report(row, `${cell} is more than a week after the start`);
		else {
			const other = start !== undefined && isExport ? byOffset.readings[index] : offset;
			if (typeof other === "number" && other !== offset && !hasDisagreed) {
				hasDisagreed = true;
				report(row, `${cell} and the minutes from the start disagree. The clock times were used`);
			}
			return (latest = offset);
		}
		return null;
	});

	const [arrivals, departures] = (["arrival", "time"] as const).map((column) =>
		respelt(rows.map((row) => row.cells[column] ?? "")),
	);
	const halts = rows.map((row, index) => {
		const halt = haltOf(row, arrivals?.[index], departures?.[index]);
		// Standing before the departure or after the last arrival is no part of the run.
		if (halt === undefined || index === 0 || index === rows.length - 1) return halt === undefined ? halt : 0;
		const room =
			(offsets.slice(index + 1).find((next) => next !== null) ?? Infinity) - (offsets[index] ?? -Infinity);
		if (halt <= Math.min(room, MAX_HALT_MIN)) return halt;
		report(
			row,
			Number.isNaN(halt)
				? `The halt "${row.cells.halt}" is not a number of minutes`
				: "The halt lasts beyond the next stop's time",
		);
		return 0;
	});
	return {
		offsets,
		halts,
		departure: start === undefined ? null : clockAfter("00:00", start % MINUTES_A_DAY),
	};
};
