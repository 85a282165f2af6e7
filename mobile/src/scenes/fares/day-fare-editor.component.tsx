import { type Day, formatDay, monthOf } from "@bus-console/domain/calendar";
import type { FareDay } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";

import { Sheet } from "@/components/sheet/sheet.component";
import { Loading, ReadFailure } from "@/components/states.component";
import { useQuery } from "@/store/use-query";

import { DayFareSheet } from "./day-fare-sheet.component";
import { HandFareSheet } from "./hand-fare-sheet.component";

export interface FareDayChoice {
	routeId: string;
	day: Day;
	/** The trip that is to cost what is typed. The day's cheapest, unless given. */
	tripId?: string;
}

const tripToPrice = ({ trips }: FareDay, tripId?: string): FareDay["trips"][number] | undefined => {
	const scheduled = trips.filter(({ state }) => state === "scheduled");
	return (
		scheduled.find(({ id }) => id === tripId) ??
		scheduled.sort((one, other) => one.fareOnSale - other.fareOnSale)[0]
	);
};

/** The sheet behind "Change this day's fare". */
export const DayFareEditor = ({
	routeId,
	day,
	tripId,
	onClose,
}: FareDayChoice & { onClose(): void }): ReactElement => {
	const fares = useQuery(fareEndpoints.read, { id: routeId }, { fresh: true });
	const calendar = useQuery(
		fareEndpoints.calendar,
		{ id: routeId, query: { month: monthOf(day) } },
		{ fresh: true },
	);
	const fareDay = calendar.data?.days.find((other) => other.day === day);
	const trip = fareDay && tripToPrice(fareDay, tripId);
	// No rule reaches a fare set by hand, so that one is changed on its trip.
	const handSet = trip?.fareSetByHand ? { id: trip.id } : null;
	const handTrip = useQuery(tripEndpoints.read, handSet, { isFleeting: true });
	const explained = useQuery(fareEndpoints.explainTrip, handSet, { isFleeting: true });

	if (handTrip.data && explained.data)
		return <HandFareSheet trip={handTrip.data} routeFare={explained.data.routeFare} onClose={onClose} />;
	if (fares.data && fareDay && !handSet)
		return <DayFareSheet fares={fares.data} day={fareDay} trip={trip} onClose={onClose} />;
	const failed = [fares, calendar, handTrip, explained].find(({ failure }) => failure);
	return (
		<Sheet title={formatDay(day, "EEEE d MMMM")} onClose={onClose}>
			{failed ? <ReadFailure query={failed} /> : <Loading />}
		</Sheet>
	);
};
