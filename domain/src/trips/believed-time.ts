import { DAY, type Instant } from "../calendar";

/** A phone lists only today's trips and those leaving within 12 hours, so no true Start or End is earlier than this. */
const LONGEST_LEAD = DAY;

/** After this a trip's times stand, so that it cannot move between two months that have both been billed. */
const OPEN_TO_CORRECTION = 14 * DAY;

/**
 * The time to give a Start or End. One from a clock that is plainly behind still counts, since refusing it would
 * lose what was queued, but takes the time that the trip has `recorded` by itself, or else the server's.
 */
export const believedTime = (
	sentAt: Instant,
	{ departAt, recorded }: { departAt: Instant; recorded: Instant | null },
	now: Instant,
): Instant => {
	if (recorded !== null && now - recorded > OPEN_TO_CORRECTION) return recorded;
	return sentAt >= Math.min(departAt, now) - LONGEST_LEAD ? sentAt : (recorded ?? now);
};
