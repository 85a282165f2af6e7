import CheapRuler from "cheap-ruler";

import type { Instant } from "../calendar";
import type { Position } from "../contract/tracking";

/** Less than this between two positions is the drift of a standing bus, and says nothing of its direction. */
const MIN_HEADING_KM = 0.05;

/** The trail as it stood at `at`. It always holds the first position. */
export const trailUntil = (points: readonly Position[], at: Instant): Position[] => {
	const later = points.findIndex((point) => Date.parse(point.recordedAt) > at);
	return points.slice(0, later === -1 ? undefined : Math.max(1, later));
};

/** Degrees clockwise from north of the trail's last step, or null if the bus was standing. */
export const headingOf = (points: readonly Position[]): number | null => {
	const [from, to] = points.slice(-2);
	if (!from || !to) return null;
	const ruler = new CheapRuler(to.lat);
	const step: Parameters<CheapRuler["bearing"]> = [
		[from.lng, from.lat],
		[to.lng, to.lat],
	];
	return ruler.distance(...step) < MIN_HEADING_KM ? null : (ruler.bearing(...step) + 360) % 360;
};
