import { type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { type PlannedTrip, scheduledAt } from "./course";
import { type Episode, episodesOf } from "./episodes";
import { type Learned, usualHaltMin } from "./learning";
import type { Track } from "./track";
import { isEarly, LEFT_EARLY_BY, lengthOf, type Progress } from "./visits";

export const DEFAULT_LONG_HALT_MIN = 30;

/** The confirmed seats that board and get off at each stop, by its id. */
export type SeatsByStop = Record<string, { boarding: number; alighting: number } | undefined>;

export interface MissedStop {
	problem: "skipped_stop" | "left_early";
	index: number;
	at: Instant;
}

/** A bus that sets out sooner than this before its departure is on an errand, until it fails to come back. */
export const ERRAND = 30 * MINUTE;
/** A standing phone reports every 2 minutes, and one stray fix must not count as leaving. */
const STRAY_FIX_WITHIN = 2.5 * MINUTE;

/** A bus from its depot may drive this far the other way, to turn or to fuel, and still come to its first stop. */
const TURNS_WITHIN_KM = 5;

/** It is too far on to be only finding somewhere to stand. */
const hasGoneOn = (
	{ course, departAt }: PlannedTrip,
	{ visits, seen, halt }: Progress,
	index: number,
): boolean => {
	const [stop, visit] = [course.stops[index]!, visits[index]!];
	if (visit.turnedAway)
		return seen!.at >= departAt && greatCircleKm(stop, seen!) > visit.turnedAway.nearestKm + TURNS_WITHIN_KM;
	const mayStillStand =
		halt && seen!.at - halt.to <= STRAY_FIX_WITHIN && greatCircleKm(stop, halt) <= stop.haltKm;
	if (mayStillStand) return false;
	const hasStood = !visit.isOffPin && visit.leftAt - visit.at >= MINUTE;
	return index < visits.length - 1 || greatCircleKm(stop, seen!) > (hasStood ? stop.passKm : stop.haltKm);
};

const hasLeftEarly = (planned: PlannedTrip, { visits, seen }: Progress, index: number): boolean => {
	const [stop, { leftAt, isEstimated }] = [planned.course.stops[index]!, visits[index]!];
	// The time at an approximate stop is itself a few minutes out, and at a town's shared pin it says nothing.
	const doubt = stop.approximate ? LEFT_EARLY_BY : 0;
	if (stop.kind === "drop" || isEstimated || !isEarly(planned, index, leftAt + doubt)) return false;
	return leftAt >= planned.departAt - ERRAND || seen!.at >= planned.departAt;
};

/** The stops that the bus has gone past or left early, whether or not anyone was booked there. */
export const missedStopsOf = (planned: PlannedTrip, { progress }: Track): MissedStop[] =>
	progress.visits.flatMap((visit, index): MissedStop[] => {
		if ((visit.isUnseen && !visit.isSkipped) || !progress.seen) return [];
		const isMissed = visit.isSkipped || hasLeftEarly(planned, progress, index);
		if (!isMissed || !hasGoneOn(planned, progress, index)) return [];
		const at = visit.turnedAway ? Math.max(visit.turnedAway.at, planned.departAt) : visit.leftAt;
		return [{ problem: visit.isSkipped ? "skipped_stop" : "left_early", index, at }];
	});

export const seatsAffected = (
	{ course }: PlannedTrip,
	seats: SeatsByStop,
	{ problem, index }: MissedStop,
): number => {
	const { boarding = 0, alighting = 0 } = seats[course.stops[index]!.id] ?? {};
	return problem === "left_early" ? boarding : boarding + alighting;
};

/** The minutes of a halt beyond what is planned or usual there. Waiting for a stop's time is planned. */
const excessMin = (planned: PlannedTrip, learned: Learned, halt: Episode): number => {
	const { place, nextIndex } = halt;
	const from = Math.max(halt.from, planned.departAt);
	let allowedUntil = from + (place ? usualHaltMin(learned, place) : 0) * MINUTE;
	for (const index of [nextIndex - 1, nextIndex]) {
		const stop = planned.course.stops[index];
		if (!stop || !place || greatCircleKm(stop, place) > stop.haltKm) continue;
		const haltEnd = Math.max(from, scheduledAt(planned, index)) + (stop.haltMin ?? 0) * MINUTE;
		allowedUntil = Math.max(allowedUntil, haltEnd);
	}
	return (halt.to - allowedUntil) / MINUTE;
};

export type Incident = Episode & { problem: "speeding" | "off_route" | "long_halt" };

/** The episodes that are problems, oldest first within each kind. */
export const incidentsOf = (
	planned: PlannedTrip,
	{ log }: Track,
	learned: Learned,
	longHaltMin: number,
): Incident[] =>
	episodesOf(log).flatMap((episode): Incident[] => {
		if (episode.kind !== "halt") return [{ ...episode, problem: episode.kind }];
		const isLong =
			lengthOf(episode) >= longHaltMin * MINUTE && excessMin(planned, learned, episode) >= longHaltMin;
		return isLong ? [{ ...episode, problem: "long_halt" }] : [];
	});
