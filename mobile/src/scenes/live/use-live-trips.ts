import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import type { Trip } from "@bus-console/domain/contract/trips";
import { liveList, type LiveTrip } from "@bus-console/domain/tracking/live-list";
import { useMemo } from "react";

import { useQuery } from "@/store/use-query";

import { LIVE_POLL_MS } from "./use-trip-tracking";

const isDueOnTheRoad = ({ state, departAt }: Trip): boolean =>
	state === "in_progress" || (state === "scheduled" && Date.parse(departAt) <= Date.now());

/** How those of `trips` that have a problem, or have arrived and wait for End, are doing, by id. Empty while that cannot be read. */
export const useLiveTrips = (
	trips: readonly Trip[] | undefined,
): Map<string, { status: LiveTrip; now: string }> => {
	const request = trips?.some(isDueOnTheRoad) ? {} : null;
	const { data, failure } = useQuery(trackingEndpoints.latest, request, { pollMs: LIVE_POLL_MS });
	return useMemo(() => {
		if (!data || failure) return new Map();
		const shown = liveList(data).filter(
			({ motion, problems }) => motion === "arrived" || problems.length > 0,
		);
		return new Map(shown.map((status) => [status.tripId, { status, now: data.now }]));
	}, [data, failure]);
};
