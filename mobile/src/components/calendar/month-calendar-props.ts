import type { Day } from "@bus-console/domain/calendar";

import type { Tone } from "../theme";

/** Up to two short lines under a day's number. */
export interface DayNote {
	text: string;
	detail?: string;
	tone?: Tone;
	/** What a screen reader says after the date, where the lines are too terse. */
	spoken?: string;
}

export interface MonthCalendarProps {
	/** YYYY-MM */
	month: string;
	onMonthChange(month: string): void;
	selectedDays?: readonly Day[];
	onDayPress(day: Day): void;
	noteFor?(day: Day): DayNote | string | undefined;
	/** Days outside these cannot be pressed. */
	minDay?: Day;
	maxDay?: Day;
}
