import type { DraftStop } from "@bus-console/domain/routes/draft";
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
	// The first and last stops of a new route are only its cities, which is no news.
	const rough = stops.filter((stop) => stop.approximate && !stop.standsFor);
	const [firstRough] = rough;
	const untimedCount = stops.filter((stop) => stop.offsetMin === null).length;
	const swappedCount = stops.filter((stop) => swappedBack(stop) !== stop).length;
	return (
		<>
			{firstRough && (
				<Notice
					message={`${countOf(rough.length, "stop is", "stops are")} approximate. You can save and sell now, and pin ${rough.length === 1 ? "it" : "them"} later.`}
					action={{ label: "Pin now", onPress: () => onStopPress(firstRough.id) }}
				/>
			)}
			{swappedCount > 0 && (
				<Notice
					tone="warning"
					message={`${countOf(swappedCount, "stop has", "stops have")} latitude and longitude swapped.`}
					action={{ label: "Swap back", onPress: onSwapBackPress }}
				/>
			)}
			{untimedCount > 0 && stops.length >= LONG_ROUTE && (
				<Notice
					tone={calculation.problem ? "warning" : "primary"}
					message={calculation.problem ?? `${countOf(untimedCount, "stop has", "stops have")} no time yet.`}
					action={{ label: "Propose times", edits: true, onPress: calculation.calculate }}
				/>
			)}
		</>
	);
};
