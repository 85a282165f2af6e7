import { DAY, HOUR, type Instant, MINUTE } from "../calendar";
import type { Trip, TripState } from "../contract/trips";

export const AUTO_START_AFTER = 15 * MINUTE;
export const AUTO_END_GRACE = 6 * HOUR;

export interface TripTimes {
	departAt: Instant;
	arriveAt: Instant;
	startedAt: Instant | null;
}

export interface TripLifecycle extends TripTimes {
	state: TripState;
	endedAt: Instant | null;
	startedAutomatically: boolean;
	endedAutomatically: boolean;
	untracked: boolean;
}

/** The fields that an event changes; empty when it changes nothing. */
export type LifecycleChange = Partial<
	Omit<TripLifecycle, "departAt" | "arriveAt"> & { endReceivedAt: Instant | null }
>;

export const isOpen = (state: TripState): boolean => state === "scheduled" || state === "in_progress";

/** When a trip completes by itself: its duration plus 6 h after the later of its departure and its real start. */
export const automaticDeadline = ({ departAt, arriveAt, startedAt }: TripTimes): Instant =>
	Math.max(departAt, startedAt ?? departAt) + (arriveAt - departAt) + AUTO_END_GRACE;

/** A Start that arrives late corrects an automatic or missing time, and never undoes a cancellation. */
export const startByHand = (trip: TripLifecycle, pressedAt: Instant, now: Instant): LifecycleChange => {
	if (trip.state === "cancelled" || (trip.startedAt !== null && !trip.startedAutomatically)) return {};
	return {
		state: trip.state === "scheduled" ? "in_progress" : trip.state,
		startedAt: Math.min(pressedAt, now, trip.endedAt ?? now),
		startedAutomatically: false,
		untracked: false,
	};
};

export const endByHand = (trip: TripLifecycle, pressedAt: Instant, now: Instant): LifecycleChange => {
	if (trip.state === "cancelled" || (trip.state === "completed" && !trip.endedAutomatically)) return {};
	return {
		state: "completed",
		endedAt: Math.max(Math.min(pressedAt, now), trip.startedAt ?? 0),
		endReceivedAt: now,
		endedAutomatically: false,
		untracked: trip.startedAt === null,
	};
};

export const UNDO_START: LifecycleChange = {
	state: "scheduled",
	startedAt: null,
	startedAutomatically: false,
};

export const CANCELLED: LifecycleChange = {
	state: "cancelled",
	endedAt: null,
	endReceivedAt: null,
	endedAutomatically: false,
	untracked: false,
};

export const canReopen = (trip: TripTimes & { state: TripState }, now: Instant): boolean =>
	trip.state === "completed" && now < automaticDeadline(trip);

export const DAYS_TO_MEND_A_MISSED_TRIP = 14;

/** The clock closed it, and nothing says that it ran. For some days it can still be moved or cancelled. */
export const isMissed = (
	trip: Pick<TripLifecycle, "state" | "startedAt" | "endedAt" | "endedAutomatically">,
	now: Instant,
): boolean =>
	trip.state === "completed" &&
	trip.endedAutomatically &&
	trip.startedAt === null &&
	now < (trip.endedAt ?? 0) + DAYS_TO_MEND_A_MISSED_TRIP * DAY;

/** The same of a trip as the API sends it. */
export const isMissedTrip = (trip: Trip, now: Instant): boolean =>
	isMissed(
		{
			...trip,
			...timesOf(trip),
			endedAt: trip.endedAt === null ? null : Date.parse(trip.endedAt),
		},
		now,
	);

/** Takes back an End. A trip that was ended without a Start is scheduled again. */
export const reopened = ({ startedAt }: TripTimes): LifecycleChange => ({
	state: startedAt === null ? "scheduled" : "in_progress",
	endedAt: null,
	endReceivedAt: null,
	endedAutomatically: false,
	untracked: false,
});

/** Takes back an automatic end, and an automatic start, that a clock which ran ahead brought on before `now`. */
export const lifecycleAsOf = (trip: TripLifecycle, now: Instant): LifecycleChange => {
	const endedEarly = trip.state === "completed" && trip.endedAutomatically && (trip.endedAt ?? 0) > now;
	if (!endedEarly && trip.state !== "in_progress") return {};
	const startedEarly = trip.startedAutomatically && (trip.startedAt ?? 0) > now;
	return { ...(endedEarly && reopened(trip)), ...(startedEarly && UNDO_START) };
};

/** The times of a trip as the API sends it. */
export const timesOf = (trip: Pick<Trip, "departAt" | "arriveAt" | "startedAt">): TripTimes => ({
	departAt: Date.parse(trip.departAt),
	arriveAt: Date.parse(trip.arriveAt),
	startedAt: trip.startedAt === null ? null : Date.parse(trip.startedAt),
});
