import type { Instant } from "../calendar";
import type { TripTimes } from "./lifecycle";

/** How much of a running trip's route is behind it: by its positions, or else by the time since it started. */
export const kmAtHandover = (
	{ departAt, arriveAt, startedAt }: TripTimes,
	{ distanceKm, trackedShare }: { distanceKm: number; trackedShare: number | null },
	now: Instant,
): number => {
	const share = trackedShare ?? (now - Math.max(departAt, startedAt ?? departAt)) / (arriveAt - departAt);
	return Math.round(distanceKm * Math.min(1, Math.max(0, share)) * 10) / 10;
};
