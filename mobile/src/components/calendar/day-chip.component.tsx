import { type Day, dayOf, formatDay, monthOf } from "@bus-console/domain/calendar";
import { type ReactElement, useState } from "react";

import { Button } from "../button.component";
import { Chip } from "../chip.component";
import { Sheet } from "../sheet/sheet.component";
import { MonthCalendar } from "./month-calendar.component";

interface DayChipProps {
	name: string;
	value: Day | undefined;
	/** Before the day, such as "From". */
	prefix?: string;
	onChange(day: Day | undefined): void;
}

/** A list's filter by one day, chosen on a calendar. */
export const DayChip = ({ name, value, prefix = "", onChange }: DayChipProps): ReactElement => {
	const [month, setMonth] = useState<string>();
	const choose = (day: Day | undefined): void => {
		setMonth(undefined);
		onChange(day);
	};
	return (
		<>
			<Chip
				icon="calendar-outline"
				label={value ? prefix + formatDay(value, "d MMM") : "Date"}
				accessibilityLabel={value ? `Choose a date: ${prefix}${formatDay(value)}` : "Choose a date"}
				isSelected={value !== undefined}
				onPress={() => setMonth(monthOf(value ?? dayOf(Date.now())))}
			/>
			{month && (
				<Sheet
					title={name}
					onClose={() => setMonth(undefined)}
					footer={
						value && <Button label="Clear the date" appearance="ghost" onPress={() => choose(undefined)} />
					}
				>
					<MonthCalendar
						month={month}
						onMonthChange={setMonth}
						selectedDays={value ? [value] : []}
						onDayPress={choose}
					/>
				</Sheet>
			)}
		</>
	);
};
