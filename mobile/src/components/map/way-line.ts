import type { LatLng, RoadLine } from "@bus-console/domain/geo";

import type { MapLine } from "./map-props";

/** A route's road, or without one the stops joined directly. */
export const wayLine = (stops: readonly LatLng[], roadLine?: RoadLine | null): MapLine =>
	roadLine
		? { id: "route", kind: "route", points: roadLine.map(([lng, lat]) => ({ lat, lng })) }
		: { id: "route", kind: "direct", points: stops };
