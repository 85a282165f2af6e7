import type { Instant } from "../calendar";
import type { TripProgress } from "../contract/tracking";
import type { TripDetail } from "../contract/trips";
import { statusOf, type TrackedTrip } from "../tracking/status";
import { timelineOf } from "../tracking/timeline";
import { NEW_TRACK } from "../tracking/track";
import { timesOf } from "../trips/lifecycle";
import { courseOf, followedOn, lastFixAt } from "./following";
import { MOVING_INTERVAL, STANDING_INTERVAL } from "./readings";
import type { Shift } from "./shift";

export interface DriverProgress extends Pick<TripProgress, "motion" | "delayMin" | "stops"> {
	missedStops: Omit<TripProgress["missedStops"][number], "stopId">[];
}

const progressOnPhone = (shift: Shift, trip: TripDetail, now: Instant): DriverProgress => {
	const { departAt, startedAt } = timesOf(trip);
	const tracked: TrackedTrip = {
		trip: { state: "in_progress", departAt, startedAt: startedAt ?? departAt },
		course: courseOf(trip),
		track: followedOn(shift, trip)?.track ?? NEW_TRACK,
		history: [],
		seats: Object.fromEntries(
			trip.stops.map(({ id, seatsBoarding, seatsLeaving }) => [
				id,
				{ boarding: seatsBoarding, alighting: seatsLeaving },
			]),
		),
		nextDepartAt: null,
		now,
	};
	const status = statusOf(tracked);
	return {
		motion: status.motion,
		delayMin: status.delayMin,
		stops: timelineOf(tracked, status),
		missedStops: status.missedStops
			.filter(({ isRecent }) => isRecent)
			.map(({ problem, index, seats }) => ({ problem, name: trip.stops[index]!.name, seats })),
	};
};

/** The server's answer may be one position behind the phone. */
const MOST_BEHIND = STANDING_INTERVAL + MOVING_INTERVAL;

/**
 * What the office sees, since the server knows the road, past trips and the positions from before a handover.
 * While the server is behind, as in a dead zone, the same rules run on the phone's own positions.
 */
export const driverProgress = (
	shift: Shift,
	trip: TripDetail,
	fromServer: TripProgress | undefined,
	now: Instant,
): DriverProgress => {
	const isCurrent =
		fromServer?.state === "in_progress" &&
		fromServer.stops.map(({ stopId }) => stopId).join() === trip.stops.map(({ id }) => id).join() &&
		fromServer.position !== null &&
		Date.parse(fromServer.position.recordedAt) >= (lastFixAt(shift, trip) ?? 0) - MOST_BEHIND;
	return isCurrent ? fromServer : progressOnPhone(shift, trip, now);
};
