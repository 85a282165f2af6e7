import { toIso, toIsoOrNull } from "@bus-console/domain/calendar";
import type { Role } from "@bus-console/domain/contract/endpoint";
import {
	type LearnedRoadView,
	type TripProgress,
	TRIPS_TO_LEARN_ROAD,
	type TripStatus,
} from "@bus-console/domain/contract/tracking";
import { greatCircleKm, type LatLng } from "@bus-console/domain/geo";
import { presentPlace } from "@bus-console/domain/tracking/alert-texts";
import type { Course } from "@bus-console/domain/tracking/course";
import { isFresh, toPosition } from "@bus-console/domain/tracking/fix";
import type { Learned } from "@bus-console/domain/tracking/learning";
import type { LiveTrip } from "@bus-console/domain/tracking/live-list";
import { timelineOf } from "@bus-console/domain/tracking/timeline";
import { NO_PROGRESS } from "@bus-console/domain/tracking/visits";
import {
	describePlace,
	distancesOf,
	drawRoads,
	whereaboutsOf,
} from "@bus-console/domain/tracking/whereabouts";

import type { WatchedTrip } from "./watch";

const toTenths = (km: number): number => Math.round(km * 10) / 10;

const statusView = ({ trip, tracked, status }: WatchedTrip): TripStatus => {
	const {
		ahead,
		overrun: _overrun,
		incidents: _incidents,
		missedStops,
		stoppedSince,
		arrivedAt,
		...figures
	} = status;
	const place = presentPlace(tracked, status);
	const stop = ahead && tracked.course.stops[ahead.nextIndex]!;
	return {
		...figures,
		tripId: trip.id,
		state: trip.state,
		stoppedSince: toIsoOrNull(stoppedSince),
		arrivedAt: toIsoOrNull(arrivedAt),
		place: place && place[0]!.toUpperCase() + place.slice(1),
		missedStops: missedStops
			.filter(({ isRecent }) => isRecent)
			.map(({ problem, index, seats }) => {
				const { id, name } = tracked.course.stops[index]!;
				return { problem, stopId: id, name, seats };
			}),
		nextStop: ahead && stop && { stopId: stop.id, name: stop.name, etaAt: toIso(ahead.nextAt) },
		etaAt: ahead && toIso(ahead.lastAt),
	};
};

export const liveView = (watched: WatchedTrip): LiveTrip => {
	const { trip, origin, destination, nickname, busId, busName, regNo, driverName } = watched;
	const { latest } = watched.tracked.track.filter;
	return {
		...statusView(watched),
		...(latest && toPosition(latest)),
		routeId: trip.routeId,
		origin,
		destination,
		nickname,
		busId,
		busName,
		regNo,
		driverName,
		departAt: toIso(trip.departAt),
		arriveAt: toIso(trip.arriveAt),
		startedAt: toIsoOrNull(trip.startedAt),
	};
};

export const progressView = (watched: WatchedTrip, learned: Learned, role?: Role): TripProgress => {
	const { trip, tracked, status } = watched;
	const { track, course, now } = tracked;
	const { latest } = track.filter;
	const { roadLine, otherRoads } = drawRoads(learned.roads);
	const isUnderWay = status.ahead !== null && (trip.startedAt !== null || now > trip.departAt);
	return {
		...statusView(watched),
		stale: isUnderWay && !(latest && isFresh(latest.at, now)),
		position: latest && toPosition(latest),
		stops: timelineOf(tracked, status),
		roadLine: role === "driver" ? null : (course.roadLine ?? roadLine),
		otherRoads: role === "driver" ? [] : otherRoads,
		roadLearnedFrom:
			(course.roadLine ?? roadLine) ? null : Math.min(learned.tripCount, TRIPS_TO_LEARN_ROAD - 1),
		positionCount: track.fixCount,
		drivenKm: toTenths(track.progress.drivenKm),
		now: toIso(now),
	};
};

export const learnedRoadView = (
	course: Course,
	{ tripCount, roads, stops, halts }: Learned,
): LearnedRoadView => {
	const drawn = drawRoads(roads);
	const isAtAStop = (halt: LatLng): boolean =>
		course.stops.some((stop) => greatCircleKm(stop, halt) <= stop.radiusKm) ||
		stops.some((moved) => greatCircleKm(moved, halt) <= 0.5);
	return {
		...drawn,
		tripCount,
		distanceKm: drawn.roadLine && toTenths(distancesOf(course, roads, NO_PROGRESS).totalKm),
		stops: stops.map((moved) => {
			const stop = course.stops.find(({ id }) => id === moved.stopId)!;
			return { ...moved, name: stop.name, awayKm: toTenths(greatCircleKm(stop, moved)) };
		}),
		halts: halts
			.filter((halt) => !isAtAStop(halt))
			.sort((a, b) => a.offsetMin - b.offsetMin)
			.map(({ offsetMin: _offsetMin, ...halt }) => ({
				...halt,
				place: describePlace(course, roads, whereaboutsOf(course, halt)),
			})),
	};
};
