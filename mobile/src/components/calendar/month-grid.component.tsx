import { dayOf, formatDay } from "@bus-console/domain/calendar";
import { createContext, type ReactElement, useContext } from "react";
import { Calendar, type DateData } from "react-native-calendars";

import { Text } from "../text.component";
import { createStyles, tintColor, TOUCH_SIZE, useColors, useStyles } from "../theme";
import { Touchable } from "../touchable.component";
import type { MonthCalendarProps } from "./month-calendar-props";

// The library memoises its days and reads its theme once, so the cells take what changes from a context.
const GridContext = createContext<MonthCalendarProps | undefined>(undefined);
const BARE_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };
const NoHeader = (): null => null;

const DayCell = ({ date }: { date?: DateData }): ReactElement | null => {
	const styles = useStyles(themedStyles);
	const color = useColors();
	const grid = useContext(GridContext);
	if (!grid || !date) return null;

	const day = date.dateString;
	const { selectedDays, noteFor, onDayPress, minDay = day, maxDay = day } = grid;
	const given = noteFor?.(day);
	const note = typeof given === "string" ? { text: given } : given;
	const isSelected = selectedDays?.includes(day) ?? false;
	const spoken = note?.spoken ?? [note?.text, note?.detail].filter(Boolean).join(", ");
	const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, style: styles.note };
	return (
		<Touchable
			accessibilityLabel={[formatDay(day, "EEEE d MMMM"), spoken, isSelected && "selected"]
				.filter(Boolean)
				.join(", ")}
			disabled={day < minDay || day > maxDay}
			onPress={() => onDayPress(day)}
			style={[
				styles.cell,
				note?.tone && { backgroundColor: color(tintColor(note.tone)) },
				day === dayOf(Date.now()) && styles.today,
				isSelected && styles.selected,
			]}
		>
			<Text variant={isSelected ? "strong" : "body"} tone={isSelected ? "control" : "basic"}>
				{date.day}
			</Text>
			{note ? (
				<Text {...line} variant="label" tone={isSelected ? "control" : note.tone}>
					{note.text}
				</Text>
			) : null}
			{note?.detail ? (
				<Text {...line} tone={isSelected ? "control" : "hint"}>
					{note.detail}
				</Text>
			) : null}
		</Touchable>
	);
};

const MonthGrid = (props: MonthCalendarProps): ReactElement => (
	<GridContext value={props}>
		<Calendar
			key={props.month}
			current={`${props.month}-15`}
			firstDay={1}
			hideExtraDays
			customHeader={NoHeader}
			dayComponent={DayCell}
			theme={BARE_THEME}
			style={edgeToEdge}
		/>
	</GridContext>
);
export default MonthGrid;

const edgeToEdge = { paddingLeft: 0, paddingRight: 0 };

const themedStyles = createStyles({
	cell: {
		flexGrow: 1,
		alignSelf: "stretch",
		alignItems: "center",
		minHeight: TOUCH_SIZE,
		marginHorizontal: 1,
		paddingTop: 9,
		paddingBottom: 4,
		borderRadius: 8,
		borderWidth: 1,
		borderColor: "transparent",
	},
	today: { borderColor: "text-primary-color" },
	selected: { backgroundColor: "color-primary-500" },
	note: { fontSize: 11, lineHeight: 15 },
});
