import { HOUR, type Instant } from "../calendar";
import {
	AUTO_START_AFTER,
	automaticDeadline,
	isOpen,
	type RunChange,
	type TripRun,
} from "../trips/lifecycle";
import type { Track } from "./track";

/** Positions from earlier than this before the departure say nothing of whether the trip ran. */
const SETS_OUT_WITHIN = HOUR;

type Trip = Pick<TripRun, "state" | "departAt" | "arriveAt" | "startedAt" | "endedAt">;

/** Positions start a trip 15 minutes after its departure. A backlog also proves that an untracked trip ran. */
const startByPositions = (trip: Trip, track: Track, now: Instant): RunChange => {
	const dueAt = trip.departAt + AUTO_START_AFTER;
	const { firstFixAt, filter } = track;
	if (trip.startedAt !== null || trip.state === "cancelled" || now < dueAt) return {};
	if (!filter.latest || filter.latest.at < trip.departAt - SETS_OUT_WITHIN) return {};
	return {
		state: trip.state === "scheduled" ? "in_progress" : trip.state,
		startedAt: Math.min(Math.max(dueAt, firstFixAt), now, trip.endedAt ?? now),
		startedAutomatically: true,
		untracked: false,
	};
};

const endAtDeadline = (trip: Trip, now: Instant): RunChange => {
	const endedAt = automaticDeadline(trip);
	if (!isOpen(trip.state) || now < endedAt) return {};
	return { state: "completed", endedAt, endedAutomatically: true, untracked: trip.startedAt === null };
};

/** What time and positions do to a trip when nobody presses Start or End; null when nothing is due. */
export const automaticChange = (trip: Trip, track: Track, now: Instant): RunChange | null => {
	const start = startByPositions(trip, track, now);
	const change = { ...start, ...endAtDeadline({ ...trip, ...start }, now) };
	return change.state ? change : null;
};
