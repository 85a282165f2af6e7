import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";
import { swappedBack } from "@bus-console/domain/routes/place-warnings";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";

import type { Calculation } from "./route-form-cards.component";

/** With fewer stops, the Calculate button is still in view. */
const LONG_ROUTE = 6;

interface StopNoticesProps {
	stops: readonly DraftStop[];
	calculation: Calculation;
	onStopPress(id: string): void;
	onSwapBackPress(): void;
}

/** What the stops as a whole still need, each with the one press that starts on it. */
export const StopNotices = ({
	stops,
	calculation,
	onStopPress,
	onSwapBackPress,
}: StopNoticesProps): ReactElement => {
	const unplaced = stops.filter((stop) => !isPlaced(stop));
	const [firstUnplaced] = unplaced;
	const untimedCount = stops.filter((stop) => stop.offsetMin === null).length;
	const swappedCount = stops.filter((stop) => swappedBack(stop) !== stop).length;
	return (
		<>
			{firstUnplaced && (
				<Notice
					tone="warning"
					message={`${countOf(unplaced.length, "stop needs", "stops need")} a place.`}
					action={{ label: "Place them", onPress: () => onStopPress(firstUnplaced.id) }}
				/>
			)}
			{swappedCount > 0 && (
				<Notice
					tone="warning"
					message={`${countOf(swappedCount, "stop has", "stops have")} latitude and longitude swapped.`}
					action={{ label: "Swap back", onPress: onSwapBackPress }}
				/>
			)}
			{untimedCount > 0 && !firstUnplaced && stops.length >= LONG_ROUTE && (
				<Notice
					tone={calculation.problem ? "warning" : "primary"}
					message={calculation.problem ?? `${countOf(untimedCount, "stop has", "stops have")} no time yet.`}
					action={{ label: "Propose times", edits: true, onPress: calculation.calculate }}
				/>
			)}
		</>
	);
};
