import { type Instant, MINUTE } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import { leavesAt } from "../routes/stops";
import { isAtTheEnd } from "./arriving";
import { type Course, type Leg, placeOnLeg, type PlannedTrip, straightShare } from "./course";
import { episodesOf, haltsOnLeg } from "./episodes";
import { cameToNextAt, isAtNextStop } from "./halts";
import { type PastTrip, SAME_PLACE_KM, totalMinutes } from "./past-trips";
import { clamp, median } from "./statistics";
import type { Track } from "./track";
import { lengthOf, presentHalt, type Progress, timeOfVisit } from "./visits";

// All times here are minutes after the departure.

/** Up to this length, a leg is driven at an even enough pace to judge a bus anywhere on it. */
const EVEN_LEG_MIN = 60;
const UNEVENNESS = 0.25;
/** The longest meal that a timetable may hold without naming it. */
const MEAL_MIN = 45;
const MOST_FOR_A_PIN_MIN = 10;

const timetableAt = (leg: Leg, share: number): number => leavesAt(leg.from) + share * leg.minutes;

/** The latest that the timetable can have the bus here, in case it is past stops that it was not seen at. */
export const latestTimetableAt = (
	{ legs, stops }: Course,
	{ visits, share }: Progress,
	here: LatLng,
): number => {
	const legIn = legs[visits.length - 1];
	const straight = legIn ? straightShare(legIn, here) : 1;
	let latest = legIn ? timetableAt(legIn, clamp(legIn.road ? 0 : straight, share, 1)) : leavesAt(stops[0]!);
	for (const leg of legs.slice(visits.length)) {
		const isInTown = leg.from.approximate && greatCircleKm(leg.from, here) <= leg.from.passKm;
		const onward = leg.isBlind ? 1 : straightShare(leg, here);
		const isOnIt = legIn
			? straight > 0.9
			: placeOnLeg(leg, here).strayKm < greatCircleKm(stops[0]!, here) / 4;
		if (onward <= 0 || !(isOnIt || isInTown)) break;
		latest = timetableAt(leg, Math.min(1, onward));
		if (onward < 1) break;
	}
	return latest;
};

/** How many minutes of a leg's driving cannot be judged: its pace may be uneven, and its pins misplaced. */
const doubtOn = ({ minutes, km, from, to }: Leg, share: number): number => {
	const pinKm = (from.approximate ? from.passKm * (1 - share) : 0) + (to.approximate ? to.passKm * share : 0);
	const uneven = UNEVENNESS * Math.max(0, minutes - EVEN_LEG_MIN) * share * (1 - share);
	return uneven + Math.min(MOST_FOR_A_PIN_MIN, (minutes * pinKm) / km || 0);
};

const behindOnLeg = ({ course, departAt }: PlannedTrip, { progress, log }: Track, now: number): number => {
	const { visits, share, seen } = progress;
	const [leg, last] = [course.legs[visits.length - 1]!, visits.at(-1)!];
	const leftLate = (last.leftAt - departAt) / MINUTE - leavesAt(leg.from);
	if (leg.isBlind) return Math.max(leftLate, now - leg.to.offsetMin);
	if (now <= timetableAt(leg, share)) return now - timetableAt(leg, share);

	const behind = now - latestTimetableAt(course, progress, seen!);
	const halts = haltsOnLeg(episodesOf(log), { from: last.leftAt, to: Infinity });
	const stood = halts.reduce((sum, halt) => sum + lengthOf(halt) / MINUTE, 0);
	const lostDriving = behind - stood - (last.isUnseen ? 0 : leftLate);
	// A bus that drives faster than its timetable shows that the timetable leaves room for a halt.
	const room = share > 0.1 ? (-lostDriving * (1 - share)) / share : 0;
	return Math.max(
		0,
		behind - clamp(lostDriving, 0, doubtOn(leg, share)) - clamp(room, 0, Math.min(stood, MEAL_MIN)),
	);
};

/** How far behind its timetable the bus is, with no benefit of any doubt. */
export const plainDelay = (
	{ course, departAt }: PlannedTrip,
	{ visits, share, seen }: Progress,
	history: PastTrip[],
): number => {
	const [leg, last] = [course.legs[visits.length - 1], visits.at(-1)];
	if (!leg || !last || !seen) return 0;
	// The timetable spreads a meal over its leg, so a bus that has yet to stop for it seems further on than it is.
	const haltsAhead = history.map(({ stops }) =>
		totalMinutes(stops[visits.length]!.halts.filter((halt) => halt.share >= share - SAME_PLACE_KM / leg.km)),
	);
	const mealMin = history.length > 0 ? median(haltsAhead) : 0;
	const behind = (seen.at - departAt) / MINUTE - timetableAt(leg, share) + mealMin * share;
	// Just past a pin, the stop's planned halt may be still to come.
	if (greatCircleKm(leg.from, seen) > leg.from.haltKm) return behind;
	return Math.max(behind, (timeOfVisit(last, visits.length - 1) - departAt) / MINUTE - leg.from.offsetMin);
};

/** What both say: finished trips may excuse a delay or deny a lead, and never make one. */
const agreed = (own: number, forecast: number): number =>
	own > 0 ? clamp(forecast, 0, own) : clamp(forecast, own, 0);

/** The minutes that a running bus is behind its timetable, by its own positions. Negative when it is ahead. */
export const ownDelay = (
	planned: PlannedTrip,
	track: Track,
	forecast: (index: number) => Instant,
): number => {
	const { course, departAt } = planned;
	const { progress } = track;
	if (!progress.seen) return 0;
	const minutes = (at: Instant): number => (at - departAt) / MINUTE;
	const index = progress.visits.length;
	const stop = course.stops[index]!;
	const halt = presentHalt(progress);
	const expected = (at: number): number => minutes(forecast(at)) - course.stops[at]!.offsetMin;
	// The minutes that it takes to be sure of an arrival are no delay.
	if (halt && isAtTheEnd(course, progress, halt, halt.to))
		return Math.max(0, minutes(halt.from) - course.stops.at(-1)!.offsetMin);

	const now = minutes(progress.seen.at);
	const isThere = isAtNextStop(course, progress);
	if (index === 0) {
		const behind = now - (isThere ? leavesAt(stop) : latestTimetableAt(course, progress, progress.seen));
		// From its real first stop, a bus may have some way to drive to an approximate pin.
		const sinceLeaving = stop.approximate && progress.stood ? now - minutes(progress.stood.to) : 0;
		return Math.max(0, behind - Math.min(sinceLeaving, MOST_FOR_A_PIN_MIN));
	}
	if (!isThere || course.legs[index]?.isBlind || course.legs[index - 1]!.isBlind) {
		const hasCome = cameToNextAt(course, progress) !== null && index < course.legs.length;
		return agreed(behindOnLeg(planned, track, now), expected(hasCome ? index + 1 : index));
	}
	const came = minutes(cameToNextAt(course, progress) ?? halt!.from) - stop.offsetMin;
	const standing = now - leavesAt(stop);
	return Math.max(
		came,
		index < course.legs.length && standing > 0 ? agreed(standing, expected(index + 1)) : standing,
	);
};
