import type { RouteInput, StopKind } from "../contract/routes";

const MIRRORED_KINDS: Record<StopKind, StopKind> = { pickup: "drop", drop: "pickup", both: "both" };

/** The way back: stops reversed, pickups and drops exchanged, and every leg as long as on the way out. */
export const returnOf = (route: RouteInput): RouteInput => {
	// Mirroring between the first and last offsets, not the duration, keeps any spare time at the end.
	const span = (route.stops[0]?.offsetMin ?? 0) + (route.stops.at(-1)?.offsetMin ?? 0);
	return {
		...route,
		origin: route.destination,
		originState: route.destinationState,
		destination: route.origin,
		destinationState: route.originState,
		stops: route.stops
			.map((stop) => ({ ...stop, kind: MIRRORED_KINDS[stop.kind], offsetMin: span - stop.offsetMin }))
			.reverse(),
		roadLine: route.roadLine && [...route.roadLine].reverse(),
	};
};
