import { DAY, type Instant, MINUTE, toIso } from "../calendar";
import type { Position } from "../contract/tracking";
import type { LatLng } from "../geo";
import { automaticDeadline, type TripLifecycle } from "../trips/lifecycle";

export interface Moment extends LatLng {
	at: Instant;
}

/** One reading of a bus's position, by the driver's phone or the bus's GPS box. */
export interface Fix extends Moment {
	speedKmh: number | null;
	fromBox?: boolean;
}

/** No bus is faster, even with the error of two fixes added. */
export const IMPOSSIBLE_KMH = 200;
export const SIGNAL_LOST_AFTER = 5 * MINUTE;
/** A week of fixes at one every 6 seconds. It bounds what a replay or a trail can cost. */
export const MAX_FIXES_PER_TRIP = 100_000;
const CLOCK_TOLERANCE = 2 * MINUTE;

export const isFresh = (at: Instant, now: Instant): boolean => now - at <= SIGNAL_LOST_AFTER;

/** A speed that cannot be true is unknown; the place may still be right. */
export const toFix = (sent: LatLng & { speedKmh?: number | null; recordedAt: string }): Fix => {
	const speedKmh = sent.speedKmh ?? -1;
	return {
		lat: sent.lat,
		lng: sent.lng,
		at: Date.parse(sent.recordedAt),
		speedKmh: speedKmh >= 0 && speedKmh <= IMPOSSIBLE_KMH ? speedKmh : null,
	};
};

export const toPosition = ({ lat, lng, speedKmh, at }: Fix): Position => ({
	lat,
	lng,
	speedKmh,
	recordedAt: toIso(at),
});

type Trip = Pick<TripLifecycle, "state" | "departAt" | "arriveAt" | "startedAt" | "endedAt">;

/** What a receiver reports before it has found any satellite. */
const isAtZero = ({ lat, lng }: Fix): boolean => Math.abs(lat) < 0.01 && Math.abs(lng) < 0.01;

const isInTheFuture = ({ at }: Fix, now: Instant): boolean => at > now + CLOCK_TOLERANCE;

const isLongBeforeTheTrip = ({ at }: Fix, trip: Trip, now: Instant): boolean =>
	at < Math.min(trip.departAt, trip.startedAt ?? now) - DAY;

const isAfterTheTrip = ({ at }: Fix, trip: Trip): boolean =>
	at > (trip.endedAt ?? (trip.state === "cancelled" ? 0 : automaticDeadline(trip)));

/** Whether a fix can belong to the trip, judged by itself. Jumps are judged later, against their neighbours. */
export const isAdmissible = (fix: Fix, trip: Trip, now: Instant): boolean =>
	!(
		isAtZero(fix) ||
		isInTheFuture(fix, now) ||
		isLongBeforeTheTrip(fix, trip, now) ||
		isAfterTheTrip(fix, trip)
	);
