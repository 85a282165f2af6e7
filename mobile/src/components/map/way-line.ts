import type { LatLng, RoadLine } from "@bus-console/domain/geo";

import type { MapLine } from "./map-props";

const roadAs = (id: string, road: RoadLine): MapLine => ({
	id,
	kind: "route",
	points: road.map(([lng, lat]) => ({ lat, lng })),
});

/** A route's road, or without one the stops joined directly. */
export const wayLine = (stops: readonly LatLng[], roadLine?: RoadLine | null): MapLine =>
	roadLine ? roadAs("route", roadLine) : { id: "route", kind: "direct", points: stops };

/** The stretches where a route's buses usually take another road. */
export const otherRoadLines = (roads: readonly RoadLine[]): MapLine[] =>
	roads.map((road, index) => roadAs(`other road ${index}`, road));
