import type { LogEntry, Position, StopProgress, TripProgress } from "@bus-console/domain/contract/tracking";
import { greatCircleKm } from "@bus-console/domain/geo";
import { headingOf } from "@bus-console/domain/live/replay";

import type { MapMarker, MapViewProps } from "@/components/map/map.component";
import type { Tone } from "@/components/theme";

import { lookOfEntry } from "./driving-log.component";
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

export const markersOfLog = (entries: readonly LogEntry[]): MapMarker[] =>
	entries.flatMap((entry, index): MapMarker[] => {
		const { lat, lng } = entry;
		const { title, tone } = lookOfEntry(entry);
		return lat === null || lng === null
			? []
			: [{ id: `log ${index}`, kind: "event", lat, lng, label: title, tone }];
	});

const FOLLOW_KM = { least: 2, most: 15 };

/** A running bus, with room for its next stop if that is near: streets in a city, and towns on a highway. */
export const busToFollow = ({ state, position, stops, nextStop }: TripProgress): MapViewProps["follow"] => {
	if (state !== "in_progress" || !position) return undefined;
	const next = stops.findIndex(({ stopId }) => stopId === nextStop?.stopId);
	const leg = next < 0 ? stops.slice(-2) : stops.slice(Math.max(0, next - 1), Math.max(2, next + 1));
	const farthestKm = Math.max(...leg.map((stop) => greatCircleKm(position, stop)));
	return {
		lat: position.lat,
		lng: position.lng,
		radiusKm: Math.min(FOLLOW_KM.most, Math.max(FOLLOW_KM.least, farthestKm)),
	};
};
