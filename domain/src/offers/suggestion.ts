import { HOUR } from "../calendar";
import type { Suggestion } from "../contract/offer-advice";
import { type Load, occupancyPct } from "../occupancy";
import { finalSeats, soldAt } from "../pace/curve";
import type { FinishedTrip } from "../pace/history";
import { sumOf } from "../pace/statistics";
import { countOf } from "../words";
import { describeHours } from "./describe";

const FEWEST_TRIPS = 20;
const FEWEST_ON_A_SIDE = 5;
const STEP_PCT = 5;
const LAST_MINUTE_HOURS = [6, 12, 24, 48, 72];
const ADVANCE_HOURS = [72, 120, 168, 240, 336];
/** A Last Minute window must hold this share of sales, or few people are left to tempt. */
const LATE_SHARE = 0.2;
/** An Advance Booking offer pays those who book early anyway, so it closes before more than this share have. */
const EARLY_SHARE = 0.2;
/** Buses that finish this full need no help. */
const FULL_ENOUGH_PCT = 85;

/** The trips at or below `pct` sold at some point, and those above: how full each side finished. */
interface Split {
	pct: number;
	belowFinishPct: number;
	aboveFinishPct: number;
	clarity: number;
}

const finishOf = (trips: readonly FinishedTrip[]): Load => ({
	seats: sumOf(trips, ({ seats }) => seats),
	seatsSold: sumOf(trips, ({ curve }) => finalSeats(curve)),
});

const finishPct = (trips: readonly FinishedTrip[]): number => Math.round(occupancyPct(finishOf(trips)));

const shareSoldBy = (trips: readonly FinishedTrip[], hours: number): number =>
	sumOf(trips, ({ curve }) => soldAt(curve, hours * HOUR)) / finishOf(trips).seatsSold;

/** The threshold that best parts the buses that stayed empty from those that filled. */
const clearestSplit = (trips: readonly FinishedTrip[], hours: number): Split | undefined => {
	const soldPct = trips.map(({ curve, seats }) => (100 * soldAt(curve, hours * HOUR)) / seats);
	let best: Split | undefined;
	for (let pct = 0; pct < FULL_ENOUGH_PCT; pct += STEP_PCT) {
		const below = trips.filter((_, index) => soldPct[index]! <= pct);
		const above = trips.filter((_, index) => soldPct[index]! > pct);
		if (Math.min(below.length, above.length) < FEWEST_ON_A_SIDE) continue;
		const [belowFinishPct, aboveFinishPct] = [finishPct(below), finishPct(above)];
		if (belowFinishPct >= FULL_ENOUGH_PCT || aboveFinishPct - belowFinishPct < STEP_PCT) continue;
		const clarity = below.length * above.length * (aboveFinishPct - belowFinishPct) ** 2;
		if (clarity > (best?.clarity ?? 0)) best = { pct, belowFinishPct, aboveFinishPct, clarity };
	}
	return best;
};

const describeSplit = ({ pct, belowFinishPct, aboveFinishPct }: Split, hours: number): string =>
	`Buses ${pct === 0 ? "with nothing sold" : `at or below ${pct}%`} ${hours === 24 ? "a day" : describeHours(hours)} before leaving finished ${belowFinishPct}% full; above that, ${aboveFinishPct}%.`;

/** A window and thresholds for these finished trips' routes. Festival days are left out. */
export const suggestThresholds = (
	type: "last_minute" | "advance_booking",
	history: readonly FinishedTrip[],
): Suggestion => {
	const trips = history.filter(({ isFestival }) => !isFestival);
	const none = (reason: string): Suggestion => ({ thresholds: null, reason, basedOnTrips: trips.length });
	if (trips.length < FEWEST_TRIPS)
		return none(
			`Too little history to suggest thresholds: ${countOf(trips.length, "recent trip")} finished, and it takes ${FEWEST_TRIPS}.`,
		);

	const isLastMinute = type === "last_minute";
	const windowHours = isLastMinute
		? (LAST_MINUTE_HOURS.find((hours) => 1 - shareSoldBy(trips, hours) >= LATE_SHARE) ??
			LAST_MINUTE_HOURS.at(-1)!)
		: (ADVANCE_HOURS.find((hours) => shareSoldBy(trips, hours) <= EARLY_SHARE) ?? ADVANCE_HOURS.at(-1)!);
	const split = clearestSplit(trips, windowHours);
	if (!split)
		return none(
			finishPct(trips) >= FULL_ENOUGH_PCT
				? `These buses finished ${finishPct(trips)}% full without help, so an offer would mostly give money away.`
				: `These buses finished ${finishPct(trips)}% full, and their sales ${describeHours(windowHours)} before leaving did not tell the emptier ones apart.`,
		);

	const midway = STEP_PCT * Math.round((split.belowFinishPct + split.aboveFinishPct) / 2 / STEP_PCT);
	return {
		thresholds: isLastMinute
			? { windowHours, startOccPct: split.pct, stopOccPct: Math.max(midway, split.pct + 2 * STEP_PCT) }
			: { windowHours, startOccPct: null, stopOccPct: split.pct + STEP_PCT },
		reason: describeSplit(split, windowHours),
		basedOnTrips: trips.length,
	};
};
