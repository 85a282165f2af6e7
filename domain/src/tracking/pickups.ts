import { type Instant, MINUTE } from "../calendar";
import type { Stop } from "../contract/routes";
import { isFresh } from "./fix";
import type { Track } from "./track";

/** Sales at a pickup close when the bus has left it or, with no fresh position, at its scheduled time. */
export const hasPickupClosed = (
	departAt: Instant,
	stop: Pick<Stop, "order" | "offsetMin">,
	{ filter: { latest }, progress }: Track,
	now: Instant,
): boolean => {
	if (stop.order < progress.visits.length) return true;
	return !(latest && isFresh(latest.at, now)) && now >= departAt + stop.offsetMin * MINUTE;
};
