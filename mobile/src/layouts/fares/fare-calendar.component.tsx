import type { FareDay } from "@bus-console/domain/contract/fare-schemas";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";

import { type DayNote, MonthCalendar } from "@/components/calendar/month-calendar.component";
import { Text } from "@/components/text.component";

const noteOf = ({ fare, occupancyPct, classes, trips }: FareDay): DayNote | undefined => {
	if (fare === null) return undefined;
	const isChanged =
		classes.some(({ steps }) => steps.some(({ kind }) => kind === "rule" || kind === "bulk")) ||
		trips.some((trip) => trip.fareSetByHand);
	const sold = occupancyPct === null ? undefined : `${Math.round(occupancyPct)}%`;
	return {
		// A seventh of a phone's width holds five figures only without the rupee sign.
		text: fare < 10_000 ? formatRupees(Math.round(fare)) : String(Math.round(fare)),
		detail: sold,
		tone: isChanged ? "primary" : undefined,
		spoken: [formatRupees(fare), sold ? `${sold} sold` : "no trips", isChanged && "changed fare"]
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

export const FareCalendar = ({ days, ...calendar }: FareCalendarProps): ReactElement => {
	const notes = new Map(days?.map((day) => [day.day, noteOf(day)]));
	return (
		<>
			<MonthCalendar {...calendar} noteFor={(day) => notes.get(day)} />
			<Text variant="caption" tone="hint">
				Each day shows its lowest whole-way fare and the share of seats sold. A shaded day has a rule, a bulk
				change or a fare set by hand. Tap a day to see why.
			</Text>
		</>
	);
};
