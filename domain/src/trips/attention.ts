import { HOUR, type Instant } from "../calendar";
import { isNearlyFull } from "../fares/demand";
import type { Load } from "../occupancy";

export const CONCERNS = ["no_driver", "behind_pace", "nearly_full"] as const;
export type Concern = (typeof CONCERNS)[number];

/** Far enough ahead for a fare or an offer still to make a difference. */
export const ATTENTION_AHEAD = 48 * HOUR;
const DRIVER_NEEDED_WITHIN = 24 * HOUR;

/** What the office should look at on a trip that is soon to leave. A full bus leaves nothing to decide. */
export const concernsOf = (
	trip: Load & { departAt: Instant; driverMemberId: string | null; isBehind: boolean },
	now: Instant,
): Concern[] => {
	const has = {
		no_driver: trip.driverMemberId === null && trip.departAt <= now + DRIVER_NEEDED_WITHIN,
		behind_pace: trip.isBehind,
		nearly_full: isNearlyFull(trip) && trip.seatsSold < trip.seats,
	};
	return CONCERNS.filter((concern) => has[concern]);
};
