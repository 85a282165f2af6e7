import type { Instant } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import type { Trip } from "@bus-console/domain/contract/trips";
import { trailUntil } from "@bus-console/domain/live/replay";
import { useMemo, useState } from "react";

import type { MapViewProps } from "@/components/map/map.component";
import { wayLine } from "@/components/map/way-line";
import { markersOfTrip } from "@/layouts/live/trip-drawing";
import type { TripProgressViewProps } from "@/layouts/live/trip-progress.component";
import { useQuery } from "@/store/use-query";

export const LIVE_POLL_MS = 15_000;

export type TrackedTrip = Pick<Trip, "id" | "regNo" | "departAt">;

interface TripTracking extends TripProgressViewProps {
	map: MapViewProps;
}

/** One trip's progress and trail, and the map of them. A finished trip is polled too: its last positions may come late. */
export const useTripTracking = ({ id, regNo, departAt }: TrackedTrip): TripTracking => {
	const progress = useQuery(trackingEndpoints.progress, { id }, { pollMs: LIVE_POLL_MS });
	const trail = useQuery(trackingEndpoints.trail, { id }, { pollMs: LIVE_POLL_MS, isFleeting: true });
	const [at, setAt] = useState<Instant | null>(null);
	const [status, points] = [progress.data, trail.data?.points];
	const replayAt = status?.motion === "finished" ? at : null;

	const travelled = useMemo(() => trailUntil(points ?? [], replayAt ?? Infinity), [points, replayAt]);
	const routeLine = useMemo(() => status && wayLine(status.stops, status.roadLine), [status]);
	const map = useMemo(
		(): MapViewProps => ({
			markers: status ? markersOfTrip(status, travelled, regNo) : [],
			lines: routeLine && [routeLine, { id: "trail", kind: "trail", points: travelled }],
			fitKey: id,
		}),
		[id, regNo, status, routeLine, travelled],
	);
	return {
		progress,
		trail,
		map,
		departAt,
		replay: { at: replayAt, position: travelled.at(-1), onChange: setAt },
	};
};
