import { DAY, HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { leavesAt } from "../routes/stops";
import type { PlannedTrip } from "./course";
import { episodesOf, haltsOnLeg } from "./episodes";
import { cameToNextAt, isAtNextStop } from "./halts";
import { drivingLeft, type PastTrip, timetableTrip, totalMinutes } from "./past-trips";
import { clamp, mean, median, withoutExtremes } from "./statistics";
import type { Track } from "./track";
import { LEFT_EARLY_BY, lengthOf } from "./visits";

/** The timetable counts as one recent trip at the same hour. */
const TIMETABLE_WEIGHT = 1;
const HALF_LIFE = 30 * DAY;
const SAME_HOUR = 1.5 * HOUR;
/** The evidence, in square minutes, that it takes to believe that buses make up half of a delay. */
const RECOVERY_DOUBT = 25;
const DEPOT_RUN_KMH = 25;
/** One or two late departures are no habit. */
const TRIPS_TO_A_HABIT = 3;
/** Halts this near each other are at the same place. */
const SAME_PLACE_KM = 2;

/** Recent trips count for more, and so do those that left at the same time of day. None counts for nothing. */
const weightOf = (past: PastTrip, departAt: Instant, newest: Instant): number => {
	const apart = Math.abs(departAt - past.departAt) % DAY;
	const likeness = Math.exp(-((Math.min(apart, DAY - apart) / SAME_HOUR) ** 2) / 2);
	return (0.1 + 0.9 * likeness) * (0.1 + 0.9 * 0.5 ** ((newest - past.departAt) / HALF_LIFE));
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
	const stood = haltsOnLeg(episodesOf(log), { from: visits.at(-1)!.leftAt, to: Infinity })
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

/**
 * The soonest that a bus which waits at each pickup for its time can reach each stop, in minutes after departure.
 * Once trips have shown what is usual, the bound is only that it does not leave early.
 */
const soonestArrivals = ({ course }: PlannedTrip, { trips, weights }: Evidence, next: number): number[] => {
	const usual = (timeOf: (past: PastTrip) => number): number => median(trips.map(timeOf), weights);
	const soonest = Array<number>(next + 1).fill(-Infinity);
	course.legs.slice(next).forEach(({ from }, ahead) => {
		const index = next + ahead;
		const waitsUntil =
			trips.length > TRIPS_TO_A_HABIT ? from.offsetMin - LEFT_EARLY_BY / MINUTE : leavesAt(from);
		const halt = usual(({ stops }) => stops[index]!.left - stops[index]!.reached);
		const left = Math.max(soonest[index]! + halt, from.kind === "drop" ? -Infinity : waitsUntil);
		soonest.push(left + usual(({ stops }) => stops[index + 1]!.reached - stops[index]!.left));
	});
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
	const soonest = soonestArrivals(planned, { trips, weights }, next);

	const usualTimes = withoutExtremes(others, weights);
	const usual = mean(usualTimes, weights);
	const delays = usualTimes.map((time) => time - usual);
	// Trips have shown nothing about delays larger than their own.
	const delay = clamp(own - usual, Math.min(...delays), Math.max(...delays));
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
		const toGo = usuallyTaken - clamp(gained / spread, 0, 1) * delay;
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
