import type { Position, StopProgress, TripProgress } from "@bus-console/domain/contract/tracking";
import { headingOf } from "@bus-console/domain/live/replay";

import type { MapMarker } from "@/components/map/map.component";
import type { Tone } from "@/components/theme";

import { isBehind } from "./stop-times.component";
import { toneOfTrip } from "./trip-status.component";

const toneOfStop = (stop: StopProgress, index: number, { stops, motion }: TripProgress): Tone => {
	if (index === 0) return "success";
	if (index === stops.length - 1) return "danger";
	return isBehind(stop) && motion !== "finished" ? "basic" : "primary";
};

/** The stops, and the bus: at its last position or, once the trip has ended, at the end of `trail`. */
export const markersOfTrip = (
	progress: TripProgress,
	trail: readonly Position[],
	regNo: string,
): MapMarker[] => {
	const hasEnded = progress.motion === "finished";
	const bus = hasEnded ? trail.at(-1) : progress.position;
	const stops = progress.stops.map((stop, index): MapMarker => ({
		id: stop.stopId,
		kind: "stop",
		lat: stop.lat,
		lng: stop.lng,
		label: stop.name,
		tone: toneOfStop(stop, index, progress),
	}));
	if (!bus) return stops;
	return [
		...stops,
		{
			id: "bus",
			kind: "bus",
			lat: bus.lat,
			lng: bus.lng,
			label: regNo,
			tone: hasEnded ? "primary" : toneOfTrip(progress),
			heading: hasEnded || progress.motion === "moving" ? headingOf(trail) : null,
			isSelected: true,
		},
	];
};
