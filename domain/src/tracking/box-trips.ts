import { HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { automaticDeadline, type TripTimes } from "../trips/lifecycle";
import { arrivalOf } from "./arriving";
import { arrivalKmOf, type Course } from "./course";
import type { Fix } from "./fix";
import { hasReached } from "./passing";
import type { Track } from "./track";

/** A box reports all day, so its positions count only from this long before a departure. */
export const SETS_OUT_WITHIN = HOUR;
export const ENDS_AFTER_ARRIVAL = 15 * MINUTE;
const TURNED_BACK_KM = 10;

/** One of a bus's trips. */
export interface BusDuty extends TripTimes {
	endedAt: Instant | null;
	/** The trip's changes of bus on the road, oldest first. */
	handovers: { at: Instant; fromBusId: string; toBusId: string }[];
}

const wasOnTrip = (busId: string, { handovers }: BusDuty, at: Instant): boolean =>
	(handovers.find((handover) => at < handover.at)?.fromBusId ?? handovers.at(-1)?.toBusId ?? busId) === busId;

/** From when the bus may have gone on to `next` without finishing `duty`. */
export const nextTripDueAt = (duty: BusDuty, next: BusDuty | undefined): Instant =>
	Math.max(duty.arriveAt, next?.departAt ?? Infinity);

/**
 * The fixes of a bus's box that its trip has first call on. A late bus stays on its trip into the time of the next,
 * so `ifStarted` are its too, unless the trip shows no sign of having run.
 */
export const fixesOfDuty = (
	busId: string,
	duty: BusDuty,
	next: BusDuty | undefined,
	fixes: Fix[],
): { sure: Fix[]; ifStarted: Fix[] } => {
	const [from, to] = [duty.departAt - SETS_OUT_WITHIN, duty.endedAt ?? automaticDeadline(duty)];
	const own = fixes.filter(({ at }) => at >= from && at <= to && wasOnTrip(busId, duty, at));
	if (duty.startedAt !== null) return { sure: own, ifStarted: [] };
	const sharedFrom = Math.max(duty.arriveAt, (next?.departAt ?? Infinity) - SETS_OUT_WITHIN);
	return {
		sure: own.filter(({ at }) => at < sharedFrom),
		ifStarted: own.filter(({ at }) => at >= sharedFrom),
	};
};

/**
 * Whether a fix shows that a bus with a box has left its trip behind: it arrived a while ago, has driven off from
 * its last stop, or has turned back short of that stop when its next trip is due.
 */
export const isPastTheTrip = (
	course: Course,
	{ box, progress }: Track,
	fix: Fix,
	nextDueAt: Instant,
): boolean => {
	if (!box) return false;
	const last = course.stops.at(-1)!;
	const [arrivedAt, awayKm] = [arrivalOf(course, progress), greatCircleKm(last, fix)];
	if (arrivedAt === null)
		return fix.at >= nextDueAt && awayKm > TURNED_BACK_KM + 1.25 * (course.lengthKm - progress.doneKm);
	const isPinSure = !last.approximate && hasReached(last, progress.approach);
	return fix.at > arrivedAt + ENDS_AFTER_ARRIVAL || awayKm > (isPinSure ? last.passKm : arrivalKmOf(course));
};
