import { addMonths, formatDay, monthOf, WEEKDAY_NAMES } from "@bus-console/domain/calendar";
import { lazy, type ReactElement, Suspense } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../button.component";
import { Row, Stack } from "../stack.component";
import { Loading } from "../states.component";
import { Text } from "../text.component";
import type { MonthCalendarProps } from "./month-calendar-props";

export type { DayNote } from "./month-calendar-props";

const MonthGrid = lazy(() => import("./month-grid.component"));

const FROM_MONDAY = [...WEEKDAY_NAMES.slice(1), WEEKDAY_NAMES[0]];

export const MonthCalendar = (props: MonthCalendarProps): ReactElement => {
	const { month, onMonthChange, minDay, maxDay } = props;
	return (
		<Stack gap={0} style={styles.calendar}>
			<Row spread>
				<IconButton
					icon="chevron-back"
					label="Previous month"
					disabled={minDay !== undefined && month <= monthOf(minDay)}
					onPress={() => onMonthChange(addMonths(month, -1))}
				/>
				<Text variant="strong" aria-live="polite">
					{formatDay(`${month}-01`, "MMMM yyyy")}
				</Text>
				<IconButton
					icon="chevron-forward"
					label="Next month"
					disabled={maxDay !== undefined && month >= monthOf(maxDay)}
					onPress={() => onMonthChange(addMonths(month, 1))}
				/>
			</Row>
			<Row gap={0} aria-hidden>
				{FROM_MONDAY.map((name) => (
					<Text key={name} variant="caption" tone="hint" numberOfLines={1} style={styles.weekday}>
						{name.slice(0, 3)}
					</Text>
				))}
			</Row>
			<View style={styles.grid}>
				<Suspense fallback={<Loading />}>
					<MonthGrid {...props} />
				</Suspense>
			</View>
		</Stack>
	);
};

const styles = StyleSheet.create({
	// Reaches into the padding of its card, so that seven days are each a thumb wide on a small phone.
	calendar: { marginHorizontal: -10 },
	weekday: { flex: 1, textAlign: "center", paddingBottom: 4 },
	grid: { minHeight: 230 },
});
