import { formatClock, formatDuration, MINUTE, SECOND } from "../calendar";
import { type Motion, TRIPS_TO_LEARN_ROAD, type TripStatus } from "../contract/tracking";
import { countOf } from "../words";

/** A timetable is not kept more finely than this. */
const ON_TIME_MIN = 2;

export const minutesBetween = (from: string, to: string): number =>
	Math.max(0, Math.floor((Date.parse(to) - Date.parse(from)) / MINUTE));

/** "40 s ago", "12 min ago" */
export const formatAge = (at: string, now: string): string => {
	const seconds = Math.floor((Date.parse(now) - Date.parse(at)) / SECOND);
	if (seconds < 5) return "just now";
	return `${seconds < 60 ? `${seconds} s` : formatDuration(minutesBetween(at, now))} ago`;
};

export const isOnTime = (delayMin: number): boolean => Math.abs(Math.round(delayMin)) <= ON_TIME_MIN;

/** "On time", "22 min late", "5 min early" */
export const formatDelay = (delayMin: number): string =>
	isOnTime(delayMin) ? "On time" : `${formatDuration(Math.abs(delayMin))} ${delayMin > 0 ? "late" : "early"}`;

const MOTION_LABELS: Record<Motion, string> = {
	not_started: "Not started",
	no_position: "No position yet",
	moving: "Moving",
	stopped: "Stopped",
	signal_lost: "Signal lost",
	arrived: "Arrived",
	finished: "Finished",
};

interface Movement {
	motion: Motion;
	stoppedSince?: string | null;
	speedKmh?: number | null;
	arrivedAt?: string | null;
	inUsualDeadZone?: boolean;
}

/** "Moving · 62 km/h", "Stopped 18 min", "Signal lost", "Arrived 06:12" */
export const formatMotion = (
	{ motion, stoppedSince, speedKmh, arrivedAt, inUsualDeadZone }: Movement,
	now: string,
): string => {
	const label = MOTION_LABELS[motion];
	if (motion === "moving" && speedKmh && speedKmh >= 1) return `${label} · ${Math.round(speedKmh)} km/h`;
	if (motion === "arrived" && arrivedAt) return `${label} ${formatClock(arrivedAt)}`;
	if (motion === "signal_lost" && inUsualDeadZone) return "No signal, as usual here";
	const minutes = motion === "stopped" && stoppedSince ? minutesBetween(stoppedSince, now) : 0;
	return minutes > 0 ? `${label} ${formatDuration(minutes)}` : label;
};

/** "Skipped Hosur: 5 seats", "Left Hosur early: 5 seats" */
export const formatMissedStop = ({
	problem,
	name,
	seats,
}: Omit<TripStatus["missedStops"][number], "stopId">): string =>
	`${problem === "skipped_stop" ? `Skipped ${name}` : `Left ${name} early`}: ${countOf(seats, "seat")}`;

/** "Learning this road: 1 of 3 trips" */
export const formatRoadLearning = (tripCount: number): string =>
	`Learning this road: ${tripCount} of ${TRIPS_TO_LEARN_ROAD} trips`;
