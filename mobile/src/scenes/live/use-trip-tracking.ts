import type { Instant } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import type { Trip } from "@bus-console/domain/contract/trips";
import { trailUntil } from "@bus-console/domain/live/replay";
import { useMemo, useState } from "react";

import type { MapViewProps } from "@/components/map/map.component";
import { otherRoadLines, wayLine } from "@/components/map/way-line";
import { markersOfLog, markersOfTrip } from "@/layouts/live/trip-drawing";
import type { TripProgressViewProps } from "@/layouts/live/trip-progress.component";
import { useEndTrip } from "@/scenes/shared/use-end-trip";
import { useQuery } from "@/store/use-query";

export const LIVE_POLL_MS = 15_000;

interface TripTracking extends TripProgressViewProps {
	map: MapViewProps;
}

/** One trip's progress, trail and log, and the map of them. A finished trip is polled too: its last positions may come late. */
export const useTripTracking = (trip: Trip): TripTracking => {
	const { id, regNo } = trip;
	const progress = useQuery(trackingEndpoints.progress, { id }, { pollMs: LIVE_POLL_MS });
	const trail = useQuery(trackingEndpoints.trail, { id }, { pollMs: LIVE_POLL_MS, isFleeting: true });
	const log = useQuery(trackingEndpoints.drivingLog, trip.startedAt ? { id } : null, {
		pollMs: LIVE_POLL_MS,
		isFleeting: true,
	}).data;
	const onEndPress = useEndTrip(trip);
	const [at, setAt] = useState<Instant | null>(null);
	const [status, points] = [progress.data, trail.data?.points];
	const replayAt = status?.motion === "finished" ? at : null;

	const travelled = useMemo(() => trailUntil(points ?? [], replayAt ?? Infinity), [points, replayAt]);
	const roads = useMemo(
		() => status && [wayLine(status.stops, status.roadLine), ...otherRoadLines(status.otherRoads)],
		[status],
	);
	const map = useMemo(
		(): MapViewProps => ({
			markers: status
				? [...markersOfLog(log?.entries ?? []), ...markersOfTrip(status, travelled, regNo)]
				: [],
			lines: roads && [...roads, { id: "trail", kind: "trail", points: travelled }],
			fitKey: id,
		}),
		[id, regNo, status, roads, log, travelled],
	);
	const replay = { at: replayAt, position: travelled.at(-1), onChange: setAt };
	return { trip, progress, trail, log, map, replay, onEndPress };
};
