import type { LatLng } from "@bus-console/domain/geo";
import type { StyleProp, ViewStyle } from "react-native";

import type { Tone } from "../theme";

export interface MapMarker extends LatLng {
	id: string;
	/** Always drawn as text. */
	label: string;
	/** A pin is the point that is being placed, and the only kind that can be dragged. An event is square. */
	kind: "bus" | "stop" | "event" | "pin";
	/** Primary unless given. By custom the first stop is success, the last danger, and a passed one basic. */
	tone?: Tone;
	isSelected?: boolean;
	/** For a moving bus: degrees clockwise from north. */
	heading?: number | null;
}

export interface MapLine {
	id: string;
	points: readonly LatLng[];
	/** A route follows the road, a direct line only joins the stops, and a trail is where the bus has been. */
	kind: "route" | "direct" | "trail";
}

export interface MapViewProps {
	markers: readonly MapMarker[];
	lines?: readonly MapLine[];
	/** The view is fitted once there is something to show, and again whenever this changes. */
	fitKey?: string | number;
	/** What to fit, in place of every marker and line. */
	fitTo?: readonly LatLng[];
	/** A bus to keep in the middle, at first with `radiusKm` around it in view. */
	follow?: LatLng & { radiusKm: number };
	onMarkerPress?(id: string): void;
	onMapPress?(point: LatLng): void;
	/** Called when a pin is dropped. */
	onMarkerDrag?(id: string, point: LatLng): void;
	/** Nothing scrolls around the map, so the mouse wheel may zoom it without a click first. */
	fillsScreen?: boolean;
	/** On the web, names the city bus stops once zoomed in. Only for office members. */
	namesCityStops?: boolean;
	/** The height of a sheet that covers the foot of the map. */
	coveredHeight?: number;
	/** Must give the map a height, or `flex`. */
	style?: StyleProp<ViewStyle>;
}
