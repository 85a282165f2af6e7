import { addDays, addMonths, type Day, formatDay, monthOf, monthRange, weekdayOf } from "../calendar";

export const PERIOD_UNITS = ["day", "week", "month"] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends included. */
export interface DayRange {
	from: Day;
	to: Day;
}

/** The day, the week from Monday, or the month that holds `day`, moved by `shift` of them. */
export const periodOf = (day: Day, unit: PeriodUnit, shift = 0): DayRange => {
	if (unit === "month") return monthRange(addMonths(monthOf(day), shift));
	if (unit === "day") return { from: addDays(day, shift), to: addDays(day, shift) };
	const monday = addDays(day, 7 * shift - ((weekdayOf(day) + 6) % 7));
	return { from: monday, to: addDays(monday, 6) };
};

/** The periods of a range in order, the first and last cut to fit it. */
export function* periodsIn(range: DayRange, unit: PeriodUnit): Generator<DayRange> {
	for (let from = range.from; from <= range.to;) {
		const { to } = periodOf(from, unit);
		yield { from, to: to < range.to ? to : range.to };
		from = addDays(to, 1);
	}
}

export const lastDays = (days: number, today: Day): DayRange => ({
	from: addDays(today, 1 - days),
	to: today,
});

/** India's runs from April to March. */
export const financialYearOf = (day: Day): DayRange => {
	const april = `${addMonths(monthOf(day), -3).slice(0, 4)}-04`;
	return { from: `${april}-01`, to: monthRange(addMonths(april, 11)).to };
};

const CHART_PERIODS: Record<PeriodUnit, number> = { day: 30, week: 12, month: 12 };

/** What a chart shows, in whole periods: step 0 ends with today's, −1 is the stretch before, and 1 the one after. */
export const chartRange = (unit: PeriodUnit, today: Day, step: number): DayRange => {
	const last = step * CHART_PERIODS[unit];
	return {
		from: periodOf(today, unit, last - CHART_PERIODS[unit] + 1).from,
		to: periodOf(today, unit, last).to,
	};
};

/** "3 Mar – 9 Mar 2027" */
export const formatRange = ({ from, to }: DayRange): string => {
	if (from === to) return formatDay(from);
	const isOneYear = from.slice(0, 4) === to.slice(0, 4);
	return `${formatDay(from, isOneYear ? "d MMM" : "d MMM yyyy")} – ${formatDay(to, "d MMM yyyy")}`;
};
