import type { RouteInput, StopKind } from "../contract/routes";
import { leavesAt } from "./stops";

const MIRRORED_KINDS: Record<StopKind, StopKind> = { pickup: "drop", drop: "pickup", both: "both" };

/** The way back: stops reversed, pickups and drops exchanged, and every leg and halt as long as on the way out. */
export const returnOf = (route: RouteInput): RouteInput => {
	// Mirroring between the first and last offsets, not the duration, keeps any spare time at the end.
	const span = (route.stops[0]?.offsetMin ?? 0) + leavesAt(route.stops.at(-1)!);
	const stops = route.stops
		.map((stop) => ({ ...stop, kind: MIRRORED_KINDS[stop.kind], offsetMin: span - leavesAt(stop) }))
		.reverse();
	return {
		...route,
		origin: route.destination,
		originState: route.destinationState,
		destination: route.origin,
		destinationState: route.originState,
		stops,
		durationMin: Math.max(route.durationMin, stops.at(-1)!.offsetMin),
		roadLine: route.roadLine && [...route.roadLine].reverse(),
	};
};
