import { ONE_RUPEE, type Paise } from "../money";
import { averageFare, type Takings } from "./takings";

/** With fewer, a median would point at one competitor. */
export const MIN_MARKET_OPERATORS = 3;
export const BENCHMARK_DAYS = 30;

const OCCUPANCY_STEP_PCT = 5;
const FARE_STEP: Paise = 10 * ONE_RUPEE;

export interface MarketMedians {
	medianOccPct: number;
	/** Null when too few of the operators sold a seat. */
	medianFare: Paise | null;
	operatorCount: number;
}

/** Rounded, because the median of an odd number of operators is one operator's own figure. */
const roundedMedian = (values: number[], step: number): number | null => {
	if (values.length < MIN_MARKET_OPERATORS) return null;
	const sorted = [...values].sort((a, b) => a - b);
	const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
	return Math.round(middle.reduce((sum, value) => sum + value) / middle.length / step) * step;
};

/** All that may be told of a market, from one entry per operator. Each operator counts once, whatever its size. */
export const marketMedians = (operators: readonly Takings[]): MarketMedians | null => {
	const occupancies = operators.map(({ seats, seatsSold }) => (seatsSold * 100) / seats);
	const fares = operators.flatMap((takings) => averageFare(takings) ?? []);
	const medianOccPct = roundedMedian(occupancies, OCCUPANCY_STEP_PCT);
	return medianOccPct === null
		? null
		: { medianOccPct, medianFare: roundedMedian(fares, FARE_STEP), operatorCount: operators.length };
};
