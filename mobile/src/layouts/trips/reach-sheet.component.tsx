import { formatInstant } from "@bus-console/domain/calendar";
import type { ApplyTo, Following, Trip } from "@bus-console/domain/contract/trips";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row.component";
import { SheetFrame } from "@/components/sheet/sheet-frame.component";
import { Text } from "@/components/text.component";

export interface ReachQuestion {
	title: string;
	message: string;
	trip: Trip;
	following: Following;
	/** Undefined when the sheet is closed without a choice. */
	onAnswer(applyTo: ApplyTo | undefined): void;
}

const soldSeats = (count: number): string => (count === 0 ? "no sold seats" : countOf(count, "sold seat"));

const dayLabel = (at: string): string => formatInstant(at, "EEE d MMM");

/** Asks how far along a repeat a change goes, and says what each answer touches. */
export const ReachSheet = ({ title, message, trip, following, onAnswer }: ReachQuestion): ReactElement => (
	// A bare frame, because the question that follows an answer must not be hosted by this closing sheet.
	<SheetFrame title={title} onClose={() => onAnswer(undefined)}>
		<Text>{message}</Text>
		<ListRow
			icon="today-outline"
			label="This trip"
			detail={`${dayLabel(trip.departAt)} · ${soldSeats(trip.seatsSold)}`}
			onPress={() => onAnswer("this")}
		/>
		<ListRow
			icon="repeat"
			label="This and following"
			detail={`${countOf(following.trips, "trip")} until ${dayLabel(following.lastDepartAt)} · ${soldSeats(following.seatsSold)}`}
			onPress={() => onAnswer("following")}
		/>
	</SheetFrame>
);
