import { toIso, toIsoOrNull } from "@bus-console/domain/calendar";
import type { Role } from "@bus-console/domain/contract/endpoint";
import type { TripProgress, TripStatus } from "@bus-console/domain/contract/tracking";
import { isFresh, toPosition } from "@bus-console/domain/tracking/fix";
import type { LiveTrip } from "@bus-console/domain/tracking/live-list";
import { timelineOf } from "@bus-console/domain/tracking/timeline";

import type { WatchedTrip } from "./watch";

const statusView = ({ trip, situation, status }: WatchedTrip): TripStatus => {
	const { ahead, overrun: _overrun, stoppedSince, ...figures } = status;
	const stop = ahead && situation.course.stops[ahead.nextIndex]!;
	return {
		...figures,
		tripId: trip.id,
		state: trip.state,
		stoppedSince: toIsoOrNull(stoppedSince),
		nextStop: ahead && stop && { stopId: stop.id, name: stop.name, etaAt: toIso(ahead.nextAt) },
		etaAt: ahead && toIso(ahead.lastAt),
	};
};

export const liveView = (watched: WatchedTrip): LiveTrip => {
	const { trip, origin, destination, busId, busName, regNo, driverName } = watched;
	const { latest } = watched.situation.track.filter;
	return {
		...statusView(watched),
		...(latest && toPosition(latest)),
		routeId: trip.routeId,
		origin,
		destination,
		busId,
		busName,
		regNo,
		driverName,
		departAt: toIso(trip.departAt),
		arriveAt: toIso(trip.arriveAt),
		startedAt: toIsoOrNull(trip.startedAt),
	};
};

export const progressView = (watched: WatchedTrip, role: Role): TripProgress => {
	const { trip, situation, status } = watched;
	const { track, course, now } = situation;
	const { latest } = track.filter;
	const isUnderWay = status.ahead !== null && (trip.startedAt !== null || now > trip.departAt);
	return {
		...statusView(watched),
		stale: isUnderWay && !(latest && isFresh(latest.at, now)),
		position: latest && toPosition(latest),
		stops: timelineOf(situation, status),
		roadLine: role === "driver" ? null : course.roadLine,
		now: toIso(now),
	};
};
