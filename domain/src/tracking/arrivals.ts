import { DAY, HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { leavesAt } from "../routes/stops";
import type { PlannedTrip } from "./course";
import { latestTimetableAt } from "./delay";
import { episodesOf, haltsOnLeg } from "./episodes";
import { cameToNextAt, isAtNextStop } from "./halts";
import { drivingLeft, type PastTrip, SAME_PLACE_KM, timetableTrip, totalMinutes } from "./past-trips";
import { clamp, mean, median, withoutExtremes } from "./statistics";
import type { Track } from "./track";
import { LEFT_EARLY_BY, lengthOf } from "./visits";

/** The timetable counts as two recent trips at the same hour. */
const TIMETABLE_WEIGHT = 2;
const HALF_LIFE = 30 * DAY;
const SAME_HOUR = 1.5 * HOUR;
/** A trip within this time has met the same day's traffic and weather, and counts this many times over. */
const SAME_DAY = { within: 12 * HOUR, weight: 3 };
/** The evidence, in square minutes, that it takes to believe that buses make up half of a delay. */
const RECOVERY_DOUBT = 8;
/** On some routes a late bus falls further behind, by at most this part of its delay. */
const MOST_GROWTH = 0.3;
/** In a straight line, so it is the soonest that a bus can come from its depot. */
const DEPOT_RUN_KMH = 60;
/** One or two late departures are no habit. */
const TRIPS_TO_A_HABIT = 3;

/** Recent trips count for more, and so do those that left at the same time of day. None counts for nothing. */
const weightOf = (past: PastTrip, departAt: Instant, newest: Instant): number => {
	const apart = Math.abs(departAt - past.departAt);
	const likeness = Math.exp(-((Math.min(apart % DAY, DAY - (apart % DAY)) / SAME_HOUR) ** 2) / 2);
	const recency = 0.1 + 0.9 * 0.5 ** ((newest - past.departAt) / HALF_LIFE);
	return (0.1 + 0.9 * likeness) * recency * (apart < SAME_DAY.within ? SAME_DAY.weight : 1);
};

/** The timetable and the finished trips, with how much each counts. */
interface Evidence {
	trips: PastTrip[];
	weights: number[];
}

/** When this trip is at, or will leave, its present place; and when each other did. In minutes after departure. */
interface Comparison {
	own: number;
	others: number[];
}

/** A usual halt, such as for a meal, is still to come until the bus has made it or has passed its place. */
const betweenStops = ({ course }: PlannedTrip, { progress, log }: Track, { trips }: Evidence): number[] => {
	const { visits, share } = progress;
	const index = visits.length;
	const near = SAME_PLACE_KM / course.legs[index - 1]!.km;
	const isUsual = (halt: { share: number }): boolean =>
		trips.some(({ stops }) =>
			stops[index]!.halts.some((other) => Math.abs(other.share - halt.share) <= near),
		);
	const stood = haltsOnLeg(episodesOf(log), { from: visits.at(-1)!.at, to: Infinity })
		.filter(isUsual)
		.reduce((sum, halt) => sum + lengthOf(halt) / MINUTE, 0);
	return trips.map((past) => {
		const { reached, halts } = past.stops[index]!;
		const ahead = totalMinutes(halts.filter((halt) => halt.share >= share - near));
		return reached - drivingLeft(past, index, share) - clamp(totalMinutes(halts) - stood, 0, ahead);
	});
};

const compare = (planned: PlannedTrip, track: Track, evidence: Evidence, at: Instant): Comparison => {
	const { course, departAt } = planned;
	const { trips, weights } = evidence;
	const { progress } = track;
	const index = progress.visits.length;
	const minutes = (at - departAt) / MINUTE;
	const cameAt = cameToNextAt(course, progress);
	const others = trips.map(({ stops }) => stops[index]!.left);
	if (index === 0) {
		const { anchor } = progress;
		const awayKm = cameAt !== null || !anchor ? 0 : greatCircleKm(anchor, course.stops[0]!);
		// It may be on its way already, never having been seen at the stop.
		const onwardMin =
			anchor && minutes > 0 && !isAtNextStop(course, progress)
				? latestTimetableAt(course, progress, anchor) - others[0]!
				: 0;
		if (onwardMin > 0) return { own: Math.max(minutes - onwardMin, others[0]!), others };
		const usual = trips.length > TRIPS_TO_A_HABIT ? median(others, weights) : others[0]!;
		return { own: Math.max(minutes + (awayKm / DEPOT_RUN_KMH) * 60, usual, others[0]!), others };
	}
	if (cameAt === null) {
		if (!course.legs[index - 1]!.isBlind)
			return { own: minutes, others: betweenStops(planned, track, evidence) };
		const leftMin = (progress.visits.at(-1)!.leftAt - departAt) / MINUTE;
		const own = Math.max(leftMin, minutes - course.legs[index - 1]!.minutes);
		return { own, others: trips.map(({ stops }) => stops[index - 1]!.left) };
	}
	if (!isAtNextStop(course, progress)) return { own: minutes, others };
	const halts = trips.map(({ stops }) => stops[index]!.left - stops[index]!.reached);
	return { own: Math.max(minutes, (cameAt - departAt) / MINUTE + median(halts, weights)), others };
};

const usualLegsOf = new WeakMap<PastTrip[], { halt: number; leg: number }[]>();

/** The usual minutes at each stop and from there to the next. A history is shared by many forecasts, and never changed. */
const usualLegs = (history: PastTrip[], trips: PastTrip[]): { halt: number; leg: number }[] => {
	const legs =
		(history.length > 0 && usualLegsOf.get(history)) ||
		trips[0]!.stops.slice(1).map((_, index) => ({
			halt: median(trips.map(({ stops }) => stops[index]!.left - stops[index]!.reached)),
			leg: median(trips.map(({ stops }) => stops[index + 1]!.reached - stops[index]!.left)),
		}));
	usualLegsOf.set(history, legs);
	return legs;
};

/**
 * The soonest that a bus which waits at each pickup for its time can reach each stop, in minutes after departure.
 * Once trips have shown what is usual, the bound is only that it does not leave the pickup before early.
 */
const soonestArrivals = (
	{ course }: PlannedTrip,
	history: PastTrip[],
	trips: PastTrip[],
	next: number,
): number[] => {
	const usual = usualLegs(history, trips);
	const soonest = Array<number>(next + 1).fill(-Infinity);
	for (let index = next; index < course.legs.length; index++) {
		const stop = course.stops[index]!;
		const { halt, leg } = usual[index]!;
		const readyAt = soonest[index]! + halt;
		const waitsUntil =
			history.length >= TRIPS_TO_A_HABIT
				? stop.offsetMin - LEFT_EARLY_BY / MINUTE
				: Math.max(readyAt, leavesAt(stop));
		soonest.push((stop.kind === "drop" ? readyAt : waitsUntil) + leg);
	}
	return soonest;
};

/**
 * Gives the expected arrival at any stop ahead, as known at `at`. With no history that is the timetable plus the
 * present delay. Otherwise it is the time that finished trips took from this place, less the part of a delay that
 * they made up on the way, or plus the part of a lead that they waited out.
 */
export const arrivalForecast = (
	planned: PlannedTrip,
	track: Track,
	history: PastTrip[],
	at: Instant,
): ((stopIndex: number) => Instant) => {
	const { course, departAt } = planned;
	const next = track.progress.visits.length;
	const newest = Math.max(...history.map((past) => past.departAt));
	const trips = [timetableTrip(planned), ...history];
	const weights = [TIMETABLE_WEIGHT, ...history.map((past) => weightOf(past, departAt, newest))];
	const { own, others } = compare(planned, track, { trips, weights }, at);
	const cameAt = next > 0 ? cameToNextAt(course, track.progress) : null;
	const soonest = soonestArrivals(planned, history, trips, next);

	const usualTimes = withoutExtremes(others, weights);
	const usual = mean(usualTimes, weights);
	const delays = usualTimes.map((time) => time - usual);
	// Trips have shown nothing about delays much larger than their own.
	const delay = clamp(own - usual, 2 * Math.min(...delays), 2 * Math.max(...delays));
	const spread = delays.reduce((sum, other, trip) => sum + weights[trip]! * other ** 2, RECOVERY_DOUBT);

	return (stopIndex) => {
		if (stopIndex === next && cameAt !== null) return cameAt;
		const taken = withoutExtremes(
			trips.map(({ stops }, trip) => Math.max(0, stops[stopIndex]!.reached - others[trip]!)),
			weights,
		);
		const usuallyTaken = mean(taken, weights);
		const gained = delays.reduce(
			(sum, other, trip) => sum + weights[trip]! * other * (usuallyTaken - taken[trip]!),
			0,
		);
		// A link between delay and time taken that chance could explain is hardly believed.
		const noise = mean(
			taken.map((time) => (time - usuallyTaken) ** 2),
			weights,
		);
		const trust = gained ** 2 / (gained ** 2 + noise * spread) || 0;
		const toGo = usuallyTaken - clamp((trust * gained) / spread, -MOST_GROWTH, 1) * delay;
		return Math.round(departAt + Math.max(own + Math.max(0, toGo), soonest[stopIndex]!) * MINUTE);
	};
};

/** The expected arrival at the next stop and each one after it, never out of order. */
export const arrivalsAhead = (
	planned: PlannedTrip,
	track: Track,
	history: PastTrip[],
	at: Instant,
): Instant[] => {
	const forecast = arrivalForecast(planned, track, history, at);
	const next = track.progress.visits.length;
	let earliest = track.progress.visits.at(-1)?.leftAt ?? 0;
	return planned.course.stops
		.slice(next)
		.map((_, ahead) => (earliest = Math.max(earliest, forecast(next + ahead))));
};
