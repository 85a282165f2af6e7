import { MAX_STOPS } from "@bus-console/domain/contract/routes";
import type { LatLng } from "@bus-console/domain/geo";
import { atPlace, movedTo, nextStopIndex, swapWithNext } from "@bus-console/domain/routes/draft";
import { roundedPlace } from "@bus-console/domain/routes/typed-place";
import { nearestGap } from "@bus-console/domain/routes/way";
import { useMemo } from "react";

import { showActions } from "@/components/sheet/prompts.component";

import { newStopAt, type OpenStop } from "./stop-sheet.component";
import type { DraftChanges } from "./use-draft";

interface StopMenu {
	onStopPress(id: string): void;
	onStopMenuPress(id: string): void;
	onSuggestionPress(id: string): void;
	onPointPress(point: LatLng): void;
}

/** What the rows of the timeline and the map do. `open` shows a stop in its sheet. */
export const useStopMenu = ({ read, changeStops }: DraftChanges, open: (stop: OpenStop) => void): StopMenu =>
	useMemo(() => {
		const find = (id: string): OpenStop & { count: number } => {
			const { stops } = read();
			const index = stops.findIndex((stop) => stop.id === id);
			return { stop: stops[index]!, index, count: stops.length };
		};
		return {
			onStopPress: (id) => open(find(id)),
			onSuggestionPress: (id) =>
				changeStops((stops) =>
					stops.map((stop) => (stop.id === id && stop.suggestion ? atPlace(stop, stop.suggestion) : stop)),
				),
			onPointPress: (point) => {
				const { stops } = read();
				const { stop, index } = newStopAt(nearestGap(stops, point)?.index ?? nextStopIndex(stops));
				if (stops.length < MAX_STOPS)
					open({ stop: movedTo(stop, roundedPlace(point)), index, isFromMap: true });
			},
			onStopMenuPress: (id) => {
				const { stop, index, count } = find(id);
				const name = stop.name || `stop ${index + 1}`;
				const disabled = count >= MAX_STOPS;
				const swapAt = (at: number) => (): void => changeStops((stops) => swapWithNext(stops, at));
				showActions(name, [
					{ label: "Edit", icon: "create-outline", onPress: () => open({ stop, index }) },
					{ label: "Insert a stop before", icon: "add", disabled, onPress: () => open(newStopAt(index)) },
					{ label: "Insert a stop after", icon: "add", disabled, onPress: () => open(newStopAt(index + 1)) },
					index > 0 && { label: "Move up", icon: "arrow-up", onPress: swapAt(index - 1) },
					index < count - 1 && { label: "Move down", icon: "arrow-down", onPress: swapAt(index) },
					{
						label: "Delete stop",
						icon: "trash-outline",
						tone: "danger",
						onPress: () =>
							changeStops((stops) => stops.filter((other) => other.id !== id), `Deleted ${name}`),
					},
				]);
			},
		};
	}, [read, changeStops, open]);
