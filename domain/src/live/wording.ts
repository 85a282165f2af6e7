import { formatDuration, MINUTE, SECOND } from "../calendar";
import type { Motion } from "../contract/tracking";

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

/** "On time", "22 min late", "5 min early" */
export const formatDelay = (delayMin: number): string =>
	Math.abs(Math.round(delayMin)) <= ON_TIME_MIN
		? "On time"
		: `${formatDuration(Math.abs(delayMin))} ${delayMin > 0 ? "late" : "early"}`;

const MOTION_LABELS: Record<Motion, string> = {
	not_started: "Not started",
	no_position: "No position yet",
	moving: "Moving",
	stopped: "Stopped",
	signal_lost: "Signal lost",
	arrived: "Arrived",
	finished: "Finished",
};

/** "Moving", "Stopped 18 min", "Signal lost" */
export const formatMotion = (
	{ motion, stoppedSince }: { motion: Motion; stoppedSince: string | null },
	now: string,
): string => {
	const minutes = motion === "stopped" && stoppedSince ? minutesBetween(stoppedSince, now) : 0;
	return minutes > 0 ? `Stopped ${formatDuration(minutes)}` : MOTION_LABELS[motion];
};
