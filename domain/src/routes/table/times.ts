import { MAX_DURATION_MIN } from "../../contract/routes";
import { clockAfter, MINUTES_A_DAY, parseClock, parseDuration } from "../typed-time";
import type { TableRow } from "./columns";

/** A clock that falls back by less than this is a slip, not a wait until the next day. */
const SLIP_MINUTES = 6 * 60;
const NOON = 12 * 60;

export interface TableTimes {
	offsets: (number | null)[];
	/** The first clock time, if the table has clock times. */
	departure: string | null;
}

type Report = (row: TableRow, message: string) => void;
type Reader = (typed: string) => number | string;

const timeCell = ({ cells }: TableRow): string => cells.time || cells.arrival || "";

const readOffset: Reader = (typed) => {
	const minutes = parseDuration(typed);
	return Number.isNaN(minutes) ? "is not a time. Write 90, 1:30 or 1h 30m" : minutes;
};

/** Reads clock times in order, moving to the next day whenever the clock passes midnight. */
const clockReader = (start: number): Reader => {
	let previous = { at: start, isAmbiguous: false };
	return (typed) => {
		const clock = parseClock(typed);
		if (!clock) return "is not a clock time. Write 21:30 or 9:30 pm";
		let at = clock.minutes + (clock.days ?? Math.floor(previous.at / MINUTES_A_DAY)) * MINUTES_A_DAY;
		if (clock.minutes >= MINUTES_A_DAY) at = clock.minutes;
		else if (clock.days === undefined && previous.at - at >= SLIP_MINUTES) {
			if (clock.isAmbiguous && previous.isAmbiguous && previous.at % MINUTES_A_DAY < NOON + 60)
				return "could be am or pm. Add one, or use the 24-hour clock";
			at += MINUTES_A_DAY;
		}
		if (at >= previous.at) previous = { at, isAmbiguous: clock.isAmbiguous };
		return at - start;
	};
};

/** Each row's offset, from a column of offsets or else of clock times. A time that cannot be used is reported and left empty. */
export const readTimes = (rows: readonly TableRow[], report: Report): TableTimes => {
	const hasOffsets = rows.some(({ cells }) => cells.offset);
	const cellOf = hasOffsets ? ({ cells }: TableRow): string => cells.offset ?? "" : timeCell;
	const typed = rows.map(cellOf).filter(Boolean);
	// A column headed "time" may hold offsets too. Those begin at 0, or have units.
	const isClock =
		!hasOffsets && !/^0\s*(m|$)/i.test(typed[0] ?? "") && !typed.some((cell) => /\d\s*m(in)?s?$/i.test(cell));
	const start = isClock ? typed.map(parseClock).find(Boolean)?.minutes : undefined;
	const read = isClock ? clockReader(start ?? 0) : readOffset;

	let latest = 0;
	const offsets = rows.map((row) => {
		const cell = cellOf(row);
		if (!cell) return null;
		const offset = read(cell);
		if (typeof offset === "string") report(row, `"${cell}" ${offset}`);
		else if (offset < latest) report(row, `"${cell}" is earlier than the stop before`);
		else if (offset > MAX_DURATION_MIN) report(row, `"${cell}" is more than a week after the start`);
		else return (latest = offset);
		return null;
	});
	return { offsets, departure: start === undefined ? null : clockAfter("00:00", start % MINUTES_A_DAY) };
};
