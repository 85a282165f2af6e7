import { formatDay } from "@bus-console/domain/calendar";
import type { FareDay } from "@bus-console/domain/contract/fare-schemas";
import { formatRupees } from "@bus-console/domain/money";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { type DayNote, MonthCalendar } from "@/components/calendar/month-calendar.component";
import { ListRow } from "@/components/list-row.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

/** Among days with trips, a day without shows no fare: it would be another class's, and read as a drop. */
const noteOf = (
	{ fare, occupancyPct, classes, trips }: FareDay,
	hasMonthTrips: boolean,
): DayNote | undefined => {
	if (fare === null) return undefined;
	const isChanged =
		classes.some(({ steps }) => steps.some(({ kind }) => kind === "rule" || kind === "bulk")) ||
		trips.some((trip) => trip.fareSetByHand || trip.demandStep);
	const sold = occupancyPct === null ? undefined : `${Math.round(occupancyPct)}%`;
	const isShown = Boolean(sold) || !hasMonthTrips;
	// A seventh of a phone's width holds five figures only without the rupee sign.
	const short = fare < 10_000 ? formatRupees(Math.round(fare)) : String(Math.round(fare));
	return {
		text: isShown ? short : "–",
		detail: sold,
		tone: isChanged ? "primary" : undefined,
		spoken: [isShown && formatRupees(fare), sold ? `${sold} sold` : "no trips", isChanged && "changed fare"]
			.filter(Boolean)
			.join(", "),
	};
};

interface FareCalendarProps {
	month: string;
	/** Undefined while the month loads. */
	days: FareDay[] | undefined;
	onMonthChange(month: string): void;
	onDayPress(day: string): void;
}

/** Where a day's cell is too narrow for its fare, as with large text, the fares are listed below the month. */
export const FareCalendar = ({ days = [], ...calendar }: FareCalendarProps): ReactElement => {
	const [width, setWidth] = useState(Infinity);
	const [fareWidth, setFareWidth] = useState(0);
	const hasTrips = days.some(({ trips }) => trips.length > 0);
	const notes = new Map(days.map((day) => [day.day, noteOf(day, hasTrips)]));
	const texts = [...notes.values()].map((note) => note?.text ?? "");
	const isCramped = fareWidth > width / 7 - 2;
	const noteFor = (day: string): DayNote | undefined => {
		const note = notes.get(day);
		return note && isCramped ? { ...note, text: "", detail: undefined } : note;
	};

	return (
		<Stack onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
			<Text
				aria-hidden
				variant="label"
				style={styles.widestFare}
				onLayout={({ nativeEvent }) => setFareWidth(nativeEvent.layout.width)}
			>
				{texts.reduce((widest, text) => (text.length > widest.length ? text : widest), "")}
			</Text>
			<MonthCalendar {...calendar} noteFor={noteFor} />
			<Text variant="caption" tone="hint">
				{hasTrips
					? "Each day shows its lowest whole-way fare on sale, before offers, and the share of seats sold. A dash is a day with no trip. "
					: "This month has no trip, so coming days show what a bus without a class fare would cost. "}
				A shaded day has a changed fare. Tap a day to see why.
			</Text>
			{isCramped &&
				days.map(({ day, fare, occupancyPct }) =>
					fare === null || (hasTrips && occupancyPct === null) ? null : (
						<ListRow
							key={day}
							label={formatDay(day, "EEE d MMM")}
							detail={occupancyPct === null ? "No trip" : `${Math.round(occupancyPct)}% sold`}
							accessory={<Text variant="strong">{formatRupees(fare)}</Text>}
							onPress={() => calendar.onDayPress(day)}
						/>
					),
				)}
		</Stack>
	);
};

const styles = StyleSheet.create({ widestFare: { position: "absolute", opacity: 0, fontSize: 11 } });
