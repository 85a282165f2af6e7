import { type Day, formatDay, WEEKDAY_NAMES, weekdayOf } from "../calendar";

/** Some weekdays between two dates, both included. No weekdays means all seven, and a null date means no limit. */
export interface Days {
	from: Day | null;
	to: Day | null;
	weekdays: number[];
}

export const covers = ({ from, to, weekdays }: Days, day: Day): boolean =>
	(from === null || from <= day) &&
	(to === null || day <= to) &&
	(weekdays.length === 0 || weekdays.includes(weekdayOf(day)));

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

const describeDates = ({ from, to }: Days): string => {
	if (from === null) return "";
	if (to === null) return `from ${formatDay(from, "d MMM yyyy")}`;
	if (from === to) return formatDay(from);
	const isOneYear = from.slice(0, 4) === to.slice(0, 4);
	return `${formatDay(from, isOneYear ? "d MMM" : "d MMM yyyy")} – ${formatDay(to, "d MMM yyyy")}`;
};

/** "Every Fri, Sun", "27 Oct – 2 Nov 2027" or "Every Sat, 1 May – 31 May 2027" */
export const describeDays = (days: Days): string => {
	const dates = describeDates(days);
	if (days.weekdays.length % 7 === 0) return days.to === null ? `Every day ${dates}`.trim() : dates;
	const names = MONDAY_FIRST.filter((weekday) => days.weekdays.includes(weekday))
		.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3))
		.join(", ");
	return `Every ${names}${days.to === null ? " " : ", "}${dates}`.trim();
};
