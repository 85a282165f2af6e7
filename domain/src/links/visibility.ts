import { DAY, HOUR, type Instant } from "../calendar";
import type { StopProgress, TripProgress } from "../contract/tracking";
import type { LinkedStop, LinkedTrip } from "../contract/tracking-links";
import { isFresh } from "../tracking/fix";

export const LINK_SHOWS_BUS_BEFORE = HOUR;
const LINK_LASTS_AFTER = DAY;

export const trackingUrlOf = (address: string, token: string): string => `${address}/t/${token}`;

/** What a link was made for: a whole trip, one stop (`toStopId` alone), or a ticket's ride. */
export interface LinkScope {
	fromStopId: string | null;
	toStopId: string | null;
	ticketCancelledAt: Instant | null;
}

export type SharedProgress = Pick<TripProgress, "state" | "position" | "place"> & {
	stops: (StopProgress & { landmark: string })[];
	departAt: Instant;
	arriveAt: Instant;
	endedAt: Instant | null;
};

type Visible = Pick<LinkedTrip, "phase" | "position" | "stale" | "place" | "stops">;

/** The stop where the ride has ended. The first stop, or one that is only a pickup, ends no ride. */
const reachedEndOf = ({ stops }: SharedProgress, { toStopId }: LinkScope): number =>
	stops.findIndex(
		({ stopId, kind, state }, index) =>
			index > 0 && stopId === toStopId && kind !== "pickup" && (state === "passed" || state === "skipped"),
	);

const phaseOf = (
	trip: SharedProgress,
	scope: LinkScope,
	now: Instant,
): [LinkedTrip["phase"], overAt?: Instant] => {
	// Its passengers must be able to read this on the day of travel.
	if (trip.state === "cancelled") return ["trip_cancelled", trip.arriveAt];
	if (scope.ticketCancelledAt !== null) return ["ticket_cancelled", scope.ticketCancelledAt];
	const end = trip.stops[reachedEndOf(trip, scope)];
	if (end) return ["over", Date.parse(end.leftAt ?? end.actualAt ?? end.scheduledAt)];
	if (trip.state === "completed") return ["over", trip.endedAt ?? trip.arriveAt];
	return [now < trip.departAt - LINK_SHOWS_BUS_BEFORE ? "too_early" : "live"];
};

/** All that a link's holder may see of a trip. Undefined once the link has expired. */
export const visibleThrough = (scope: LinkScope, trip: SharedProgress, now: Instant): Visible | undefined => {
	const [phase, overAt = Infinity] = phaseOf(trip, scope, now);
	if (now >= overAt + LINK_LASTS_AFTER) return undefined;

	const seenAt = trip.position ? Date.parse(trip.position.recordedAt) : -Infinity;
	const position = phase === "live" && seenAt >= trip.departAt - LINK_SHOWS_BUS_BEFORE ? trip.position : null;
	// The stops' times would tell where the bus is too.
	const rideEnd = reachedEndOf(trip, scope);
	const lastTold = phase === "live" || phase === "over" ? (rideEnd < 0 ? Infinity : rideEnd) : -1;
	const marks: Record<string, LinkedStop["yours"]> = {
		[scope.fromStopId ?? ""]: "pickup",
		[scope.toStopId ?? ""]: scope.fromStopId ? "drop" : "stop",
	};
	return {
		phase,
		position: position && { lat: position.lat, lng: position.lng, recordedAt: position.recordedAt },
		stale: position !== null && !isFresh(seenAt, now),
		place: position && trip.place,
		stops: trip.stops.map(
			({ stopId, name, landmark, lat, lng, scheduledAt, state, actualAt, etaAt }, index) => ({
				name,
				landmark,
				lat,
				lng,
				scheduledAt,
				yours: marks[stopId] ?? null,
				...(index <= lastTold ? { state, actualAt, etaAt } : { state: "ahead", actualAt: null, etaAt: null }),
			}),
		),
	};
};
