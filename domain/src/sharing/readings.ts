import { type Instant, MINUTE, SECOND } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import type { Fix } from "../tracking/fix";

/** What a device reports. Speed is in metres a second. Unknown is negative or null, and on Android 0. */
export interface Reading extends LatLng {
	at: Instant;
	speed: number | null;
	accuracyM: number | null;
}

export const MOVING_INTERVAL = 30 * SECOND;
export const STANDING_INTERVAL = 2 * MINUTE;
// Without it, a reading that comes a moment early would put the next position off by a whole reading.
const SLACK = SECOND;
const MOVING_KMH = 5;
const MOVED_KM = 0.05;
/** Worse than this is a guess from a mobile mast, which would make the bus jump. */
const WORST_ACCURACY_M = 500;

export const isAccurate = ({ accuracyM }: Reading): boolean =>
	accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M);

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

/** Five decimals are about a metre, and keep the queue small. */
export const fixOf = ({ lat, lng, at, speed }: Reading): Fix => ({
	lat: rounded(lat, 5),
	lng: rounded(lng, 5),
	at: Math.round(at),
	speedKmh: speed !== null && speed >= 0 ? rounded(speed * 3.6, 1) : null,
});

/** Android reports an unknown speed as 0, so a 0 is believed only of a bus that has hardly moved. */
export const withCredibleSpeed = (last: Fix | undefined, fix: Fix): Fix =>
	fix.speedKmh === 0 && last && greatCircleKm(last, fix) >= MOVED_KM ? { ...fix, speedKmh: null } : fix;

/** A standing bus still reports, so that a meal stop never reads as a lost signal. */
export const isDue = (last: Fix | undefined, fix: Fix): boolean => {
	if (!last) return true;
	const gap = fix.at - last.at;
	// A clock that was set back must not silence the phone until it has caught up.
	if (Math.abs(gap) + SLACK >= STANDING_INTERVAL) return true;
	const isMoving = (fix.speedKmh ?? 0) >= MOVING_KMH || greatCircleKm(last, fix) >= MOVED_KM;
	return isMoving && gap + SLACK >= MOVING_INTERVAL;
};
