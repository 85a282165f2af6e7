import { addDays, type Day, daysBetween, formatDay, monthOf, weekdayOf } from "@bus-console/domain/calendar";
import { lastRepeatDay, MAX_REPEAT_DAYS, repeatDays } from "@bus-console/domain/trips/schedule";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { MonthCalendar } from "@/components/calendar/month-calendar.component";
import { Card } from "@/components/card.component";
import { ChoiceChips, toggled, WeekdaysField } from "@/components/form/choice-field.component";
import { FieldFrame } from "@/components/form/field.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { Notice } from "@/components/notice.component";

import type { TripFormValues } from "./trip-form-values";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const SPANS = [7, 30, 60, MAX_REPEAT_DAYS];
const USUAL_SPAN = 30;

const summaryOf = ([first, ...later]: Day[]): string => {
	if (!first) return "No day is chosen";
	const ends = [first, ...later.slice(-1)].map((end) => formatDay(end, "EEE d MMM"));
	return `${countOf(later.length + 1, "trip")}: ${ends.join(" to ")}`;
};

export const RepeatCard = ({
	control,
	firstDay,
}: {
	control: Control<TripFormValues>;
	firstDay: Day;
}): ReactElement => {
	const { field: until, fieldState: untilState } = useController({ control, name: "repeatUntil" });
	const { field: weekdays } = useController({ control, name: "repeatWeekdays" });
	const { field: skipped } = useController({ control, name: "skipDays" });
	const [turnedTo, setTurnedTo] = useState<string>();
	const days = repeatDays(firstDay, {
		repeatUntil: until.value,
		repeatWeekdays: weekdays.value,
		skipDays: skipped.value,
	});
	const endAfter = (span: number): Day => addDays(firstDay, span - 1);

	// "For 30 days" stays 30 days when the first day moves. A last day chosen on the calendar stays put.
	const earlierFirstDay = useRef(firstDay);
	const onFirstDayMoved = useEffectEvent(() => {
		const span = until.value ? daysBetween(earlierFirstDay.current, until.value) + 1 : 0;
		if (SPANS.includes(span)) until.onChange(endAfter(span));
		earlierFirstDay.current = firstDay;
		setTurnedTo(undefined);
	});
	useEffect(() => onFirstDayMoved(), [firstDay]);

	const onRepeatChange = (isOn: boolean): void => {
		until.onChange(isOn ? endAfter(USUAL_SPAN) : null);
		weekdays.onChange(isOn ? EVERY_DAY : null);
		skipped.onChange(null);
	};
	const onDayPress = (day: Day): void => {
		if (!until.value || day > until.value) return until.onChange(day);
		if (weekdays.value?.includes(weekdayOf(day))) return skipped.onChange(toggled(skipped.value ?? [], day));
		weekdays.onChange([...(weekdays.value ?? []), weekdayOf(day)]);
	};

	return (
		<Card>
			<SwitchRow
				label="Repeat"
				hint="Daily or on chosen weekdays"
				value={Boolean(until.value)}
				onChange={onRepeatChange}
			/>
			{until.value ? (
				<>
					<WeekdaysField control={control} name="repeatWeekdays" label="Runs on" />
					<ChoiceChips
						label="For"
						options={SPANS.map((span) => ({ value: endAfter(span), label: `${span} days` }))}
						value={until.value}
						onChange={until.onChange}
					/>
					<FieldFrame
						label="Days"
						hideLabel
						hint="Tap a marked day to leave it out, or a day after the last to run until then."
						error={untilState.error?.message}
					>
						<MonthCalendar
							month={turnedTo ?? monthOf(firstDay)}
							onMonthChange={setTurnedTo}
							selectedDays={days}
							minDay={firstDay}
							maxDay={lastRepeatDay(firstDay)}
							onDayPress={onDayPress}
						/>
					</FieldFrame>
					<Notice icon="repeat" message={summaryOf(days)} />
				</>
			) : null}
		</Card>
	);
};
