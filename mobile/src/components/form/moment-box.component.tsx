import { dayOf, formatClock, formatDay, instantOn, TIME_ZONE } from "@bus-console/domain/calendar";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { Button } from "../button.component";
import { Sheet } from "../sheet/sheet.component";
import type { InputProps } from "./field.component";
import { PickerBox } from "./picker-box.component";

/** The value is a day (YYYY-MM-DD) or a clock time (HH:mm), always in IST. */
export interface MomentBoxProps extends InputProps<string, string | null> {
	mode: "date" | "time";
	/** The earliest day that the picker offers. */
	from?: string;
}

export const MomentBox = ({ mode, from, value, onChange, ...frame }: MomentBoxProps): ReactElement => {
	const [draft, setDraft] = useState<Date>();
	const isDate = mode === "date";
	const today = dayOf(Date.now());
	const start = new Date(
		isDate ? instantOn(value ?? from ?? today, "12:00") : instantOn(today, value ?? "12:00"),
	);
	const options = {
		mode,
		timeZoneName: TIME_ZONE,
		minimumDate: from ? new Date(instantOn(from, "00:00")) : undefined,
	};
	const choose = (date: Date): void => {
		setDraft(undefined);
		onChange((isDate ? dayOf : formatClock)(date.getTime()));
	};
	const onBoxPress = (): void => {
		if (Platform.OS === "android")
			DateTimePickerAndroid.open({
				...options,
				value: start,
				is24Hour: true,
				onValueChange: (_event, date) => choose(date),
			});
		else setDraft(start);
	};
	return (
		<>
			<PickerBox
				{...frame}
				shown={value && isDate ? formatDay(value) : (value ?? undefined)}
				icon={isDate ? "calendar-outline" : "time-outline"}
				onPress={onBoxPress}
			/>
			{draft && (
				<Sheet
					title={frame.label}
					onClose={() => setDraft(undefined)}
					footer={<Button label="Done" onPress={() => choose(draft)} />}
				>
					<DateTimePicker
						{...options}
						value={draft}
						display={isDate ? "inline" : "spinner"}
						onValueChange={(_event, date) => setDraft(date)}
					/>
				</Sheet>
			)}
		</>
	);
};
