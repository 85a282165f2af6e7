import { formatClock, formatClockFrom, instantOn, MINUTE } from "../calendar";

export const MINUTES_A_DAY = 24 * 60;
/** A clock that falls back by less than this is a slip, not a wait until the next day. */
export const SLIP_MINUTES = 6 * 60;
/** For clock times, until a route has a departure of its own. */
export const EXAMPLE_DEPARTURE = "21:00";

const UNITS = /^(?:(\d+)d(?:ays?)?)?(?:(\d+(?:\.\d+)?)h(?:rs?|ours?)?)?(?:(\d+)(?:m(?:ins?|inutes?)?)?)?$/;

/** Minutes, from "90", "1:30", "1h 30m" or "1.5 h". NaN for the rest, such as "1.30", which has two readings. */
export const parseDuration = (typed: string): number => {
	const text = typed.trim().toLowerCase().replace(/^\+/, "");
	const colon = /^(\d+):([0-5]\d)(?::[0-5]\d)?$/.exec(text);
	if (colon) return Number(colon[1]) * 60 + Number(colon[2]);
	if (/^(\d+|\d{1,2},\d{3})([.,]0{1,2})?$/.test(text)) return Number(text.replace(/[.,]0{1,2}$|,/g, ""));
	const units = /\d\s+\d/.test(text) ? null : UNITS.exec(text.replace(/\s/g, ""));
	if (!units || !/\d/.test(text)) return NaN;
	const [, days = 0, hours = 0, minutes = 0] = units;
	return Number(days) * MINUTES_A_DAY + Math.round(Number(hours) * 60) + Number(minutes);
};

export interface TypedClock {
	/** From midnight. A timetable's "25:10" is more than a day. */
	minutes: number;
	/** The days after the departure, when it says so: "05:40 +1". */
	days: number | undefined;
	/** It says am or pm. */
	hasHalf: boolean;
}

const CLOCK =
	/^(?:\d{1,4}[-/]\w{1,3}[-/]\d{1,4}[ t])?(\d{1,2})(?:[:.]([0-5]\d)(?::[0-5]\d)?)? ?(?:([ap])\.?m\.?|hrs?\.?)? ?(?:\(?\+(\d)\)?|\(.*\))?$/;

/** A time of day: "21:30", "9.30 pm", "05:40 +1". A date before it or a note in brackets after it is passed over. */
export const parseClock = (typed: string): TypedClock | undefined => {
	const match = CLOCK.exec(
		typed
			.trim()
			.toLowerCase()
			.replace(/\s+/g, " ")
			.replace("midnight", "am")
			.replace("noon", "pm")
			.replace("next day", "+1")
			.replace(/day ?([1-8])/, (_, day: string) => `+${Number(day) - 1}`),
	);
	if (!match) return undefined;
	const [, hourText = "", minutes, half, days] = match;
	const hours = Number(hourText);
	if (half ? hours > 12 : minutes === undefined) return undefined;
	return {
		minutes: (half ? (hours % 12) + (half === "p" ? 12 : 0) : hours) * 60 + Number(minutes ?? 0),
		days: days === undefined ? undefined : Number(days),
		hasHalf: half !== undefined,
	};
};

/** "05:40 +1" for a stop of a trip. */
export const clockAtStop = (departAt: string, { offsetMin }: { offsetMin: number }): string =>
	formatClockFrom(departAt, Date.parse(departAt) + offsetMin * MINUTE);

// India has no daylight saving, so any day gives the same clock times.
const ANY_DAY = "2000-01-01";

/** "05:40 +1" for a stop `offsetMin` after a departure at `departure` (HH:mm). */
export const clockAfter = (departure: string, offsetMin: number): string => {
	const departAt = instantOn(ANY_DAY, departure);
	return formatClockFrom(departAt, departAt + offsetMin * MINUTE);
};

/** HH:mm at `offsetMin` from a departure, before or after it, on whichever day. */
export const clockAt = (departure: string, offsetMin: number): string =>
	formatClock(instantOn(ANY_DAY, departure) + offsetMin * MINUTE);

/** Minutes from one time of day to another, the shorter way round the clock. Both are HH:mm. */
export const minutesBetweenClocks = (from: string, to: string): number => {
	const sameDay = (instantOn(ANY_DAY, to) - instantOn(ANY_DAY, from)) / MINUTE;
	return sameDay - Math.round(sameDay / MINUTES_A_DAY) * MINUTES_A_DAY;
};

/**
 * The offset at which the clock shows `clock`, after the stop before at `earliest`. A time a little before that
 * stays before it, to be pointed out. On a route that runs for days, it keeps to the day of `current`.
 */
export const offsetAtClock = (
	departure: string,
	clock: string,
	earliest: number,
	current = earliest,
): number => {
	const apart = minutesBetweenClocks(departure, clock);
	const firstDay = Math.ceil((earliest - SLIP_MINUTES - apart) / MINUTES_A_DAY);
	return apart + Math.max(firstDay, Math.round((current - apart) / MINUTES_A_DAY)) * MINUTES_A_DAY;
};
