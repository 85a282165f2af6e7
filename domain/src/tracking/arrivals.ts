import { DAY, HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm } from "../geo";
import { hasReached } from "./passing";
import type { Journey, Progress } from "./progress";
import { minutesAt, type Run, timetableRun } from "./runs";
import { clamp, mean, median, withoutExtremes } from "./statistics";

/** The timetable counts as one recent trip at the same hour. */
const TIMETABLE_WEIGHT = 1;
const HALF_LIFE = 30 * DAY;
const SAME_HOUR = 1.5 * HOUR;
/** The evidence, in square minutes, that it takes to believe that buses make up half of a delay. */
const RECOVERY_DOUBT = 25;
const DEPOT_RUN_KMH = 25;

/** Recent trips count for more, and so do those that left at the same time of day. None counts for nothing. */
const weightOf = (run: Run, departAt: Instant, newest: Instant): number => {
	const apart = Math.abs(departAt - run.departAt) % DAY;
	const likeness = Math.exp(-((Math.min(apart, DAY - apart) / SAME_HOUR) ** 2) / 2);
	return (0.1 + 0.9 * likeness) * (0.1 + 0.9 * 0.5 ** ((newest - run.departAt) / HALF_LIFE));
};

/** When this trip is at, or will leave, its present place; and when each run did. In minutes after departure. */
const presentPlace = (
	{ course, departAt }: Journey,
	progress: Progress,
	{ runs, weights, at }: { runs: Run[]; weights: number[]; at: Instant },
): { own: number; others: number[] } => {
	const index = progress.visits.length;
	const stop = course.stops[index]!;
	const { approach, anchor, share } = progress;
	const minutes = (at - departAt) / MINUTE;
	const isThere = hasReached(stop, approach);
	if (index > 0 && !isThere) return { own: minutes, others: runs.map((run) => minutesAt(run, index, share)) };

	const others = runs.map((run) => run.stops[index]!.left);
	if (index === 0) {
		const toGet = isThere || !anchor ? 0 : (greatCircleKm(anchor, stop) / DEPOT_RUN_KMH) * 60;
		return { own: Math.max(minutes + toGet, median(others, weights)), others };
	}
	const halts = runs.map(({ stops }) => stops[index]!.left - stops[index]!.reached);
	return { own: Math.max(minutes, (approach!.at - departAt) / MINUTE + median(halts, weights)), others };
};

/**
 * Gives the expected arrival at any stop ahead, as known at `at`. With no history that is the timetable plus the
 * present delay. Otherwise it is the time that finished trips took from this place, less the part of a delay that
 * they made up on the way, or plus the part of a lead that they waited out.
 */
export const arrivalForecast = (
	journey: Journey,
	progress: Progress,
	history: Run[],
	at: Instant,
): ((stopIndex: number) => Instant) => {
	const { course, departAt } = journey;
	const newest = Math.max(...history.map((run) => run.departAt));
	const runs = [timetableRun(course, departAt), ...history];
	const weights = [TIMETABLE_WEIGHT, ...history.map((run) => weightOf(run, departAt, newest))];
	const { own, others } = presentPlace(journey, progress, { runs, weights, at });

	const usualTimes = withoutExtremes(others, weights);
	const usual = mean(usualTimes, weights);
	const delays = usualTimes.map((time) => time - usual);
	// Trips have shown nothing about delays larger than their own.
	const delay = clamp(own - usual, Math.min(...delays), Math.max(...delays));
	const spread = delays.reduce((sum, other, run) => sum + weights[run]! * other ** 2, RECOVERY_DOUBT);

	return (stopIndex) => {
		const { visits, approach } = progress;
		if (stopIndex > 0 && stopIndex === visits.length && hasReached(course.stops[stopIndex]!, approach))
			return approach.at;
		const taken = withoutExtremes(
			runs.map(({ stops }, run) => Math.max(0, stops[stopIndex]!.reached - others[run]!)),
			weights,
		);
		const usuallyTaken = mean(taken, weights);
		const gained = delays.reduce(
			(sum, other, run) => sum + weights[run]! * other * (usuallyTaken - taken[run]!),
			0,
		);
		const toGo = usuallyTaken - clamp(gained / spread, 0, 1) * delay;
		return Math.round(departAt + (own + Math.max(0, toGo)) * MINUTE);
	};
};

/** The expected arrival at the next stop and each one after it, never out of order. */
export const arrivalsAhead = (
	journey: Journey,
	progress: Progress,
	history: Run[],
	at: Instant,
): Instant[] => {
	const forecast = arrivalForecast(journey, progress, history, at);
	const next = progress.visits.length;
	let earliest = 0;
	return journey.course.stops
		.slice(next)
		.map((_, ahead) => (earliest = Math.max(earliest, forecast(next + ahead))));
};
