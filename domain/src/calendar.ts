import { UTCDateMini } from "@date-fns/utc/date/mini";
import { format } from "date-fns/format";

import { countOf } from "./words";

/** Milliseconds since 1970. */
export type Instant = number;
/** A day in Indian Standard Time, as YYYY-MM-DD. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const TIME_ZONE = "Asia/Kolkata";
// India has no daylight saving, so one fixed offset is exact.
const IST_OFFSET = 330 * MINUTE;

/** Indexed by `weekdayOf`: 0 is Sunday. */
export const WEEKDAY_NAMES = [
	"Sunday",
	"Monday",
	"Tuesday",
	"Wednesday",
	"Thursday",
	"Friday",
	"Saturday",
] as const;

export const toIso = (at: Instant): string => new Date(at).toISOString();

export const toIsoOrNull = (at: Instant | null): string | null => (at === null ? null : toIso(at));

export const dayOf = (at: Instant): Day => toIso(at + IST_OFFSET).slice(0, 10);

export const startOfDay = (day: Day): Instant => Date.parse(day) - IST_OFFSET;

export const addDays = (day: Day, days: number): Day => dayOf(startOfDay(day) + days * DAY);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

/** Both ends included. */
export const eachDay = (from: Day, to: Day): Day[] =>
	Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

/** YYYY-MM */
export const monthOf = (day: Day): string => day.slice(0, 7);

export const addMonths = (month: string, months: number): string => {
	const date = new Date(`${month}-01`);
	date.setUTCMonth(date.getUTCMonth() + months);
	return date.toISOString().slice(0, 7);
};

export const monthRange = (month: string): { from: Day; to: Day } => ({
	from: `${month}-01`,
	to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** The instant of `clock` (HH:mm) on `day`. */
export const instantOn = (day: Day, clock: string): Instant => Date.parse(`${day}T${clock}:00Z`) - IST_OFFSET;

const instantOf = (at: Instant | string): Instant => (typeof at === "string" ? Date.parse(at) : at);

/** Formats in IST with a date-fns pattern, whatever the device's zone. */
export const formatInstant = (at: Instant | string, pattern = "EEE d MMM, HH:mm"): string =>
	format(new UTCDateMini(instantOf(at) + IST_OFFSET), pattern);

export const formatClock = (at: Instant | string): string => toIso(instantOf(at) + IST_OFFSET).slice(11, 16);

/** "05:40 +1" for a time on the day after the departure. */
export const formatClockFrom = (departAt: Instant | string, at: Instant | string): string => {
	const days = daysBetween(dayOf(instantOf(departAt)), dayOf(instantOf(at)));
	return days > 0 ? `${formatClock(at)} +${days}` : formatClock(at);
};

export const formatDay = (day: Day, pattern = "EEE d MMM yyyy"): string =>
	formatInstant(startOfDay(day), pattern);

/** "9 h 30 min" */
export const formatDuration = (minutes: number): string => {
	const whole = Math.round(minutes);
	const [hours, rest] = [Math.floor(whole / 60), whole % 60];
	if (hours === 0) return `${rest} min`;
	return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
};

/** From two hours on, whole hours. */
export const minutesToWait = (wait: number): number =>
	wait >= 2 * HOUR ? Math.round(wait / HOUR) * 60 : Math.ceil(wait / MINUTE);

/** Roughly, as people say it: "25 min", "6 h", "47 days". */
export const formatWait = (wait: number): string => {
	if (wait >= 2 * DAY) return countOf(Math.round(wait / DAY), "day");
	return formatDuration(minutesToWait(wait));
};
