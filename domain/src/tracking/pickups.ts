import { type Instant, MINUTE } from "../calendar";
import type { Stop } from "../contract/routes";
import { isFresh } from "./fix";
import type { Track } from "./track";

/**
 * Sales at a pickup close when the bus has left it or, with no fresh position, at its scheduled time. Passing an
 * approximate pin does not prove that the bus has left, so it closes nothing early.
 */
export const hasPickupClosed = (
	departAt: Instant,
	stop: Pick<Stop, "order" | "offsetMin" | "approximate">,
	{ filter: { latest }, progress }: Track,
	now: Instant,
): boolean => {
	const isDue = now >= departAt + stop.offsetMin * MINUTE;
	if (stop.order < progress.visits.length) return isDue || !stop.approximate;
	return isDue && !(latest && isFresh(latest.at, now));
};
