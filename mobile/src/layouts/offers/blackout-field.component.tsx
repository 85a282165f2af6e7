import { type Day, formatDay, monthOf } from "@bus-console/domain/calendar";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { MonthCalendar } from "@/components/calendar/month-calendar.component";
import { toggled } from "@/components/form/choice-field.component";
import { asField, type InputProps } from "@/components/form/field.component";
import { PickerBox } from "@/components/form/picker-box.component";
import { Sheet } from "@/components/sheet/sheet.component";

const MOST_NAMED = 4;

const describe = (days: Day[]): string | undefined =>
	days.length > MOST_NAMED
		? countOf(days.length, "date")
		: days.map((day) => formatDay(day, "d MMM")).join(", ") || undefined;

const BlackoutBox = ({
	value,
	onChange,
	opensAt,
	...frame
}: InputProps<Day[]> & { opensAt: Day }): ReactElement => {
	const days = value ?? [];
	const [month, setMonth] = useState<string>();
	const close = (): void => setMonth(undefined);
	return (
		<>
			<PickerBox
				{...frame}
				shown={describe(days)}
				placeholder="None"
				icon="calendar-outline"
				onPress={() => setMonth(monthOf(opensAt))}
			/>
			{month && (
				<Sheet
					title={frame.label}
					onClose={close}
					footer={
						<>
							<Button label="Done" onPress={close} />
							<Button
								label="Clear all"
								appearance="ghost"
								disabled={days.length === 0}
								onPress={() => onChange([])}
							/>
						</>
					}
				>
					<MonthCalendar
						month={month}
						onMonthChange={setMonth}
						selectedDays={days}
						onDayPress={(day) => onChange(toggled(days, day).sort())}
					/>
				</Sheet>
			)}
		</>
	);
};

export const BlackoutField = asField(BlackoutBox);
