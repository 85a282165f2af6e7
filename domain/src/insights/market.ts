import { ONE_RUPEE, type Paise } from "../money";
import { averageFare, type Takings } from "./takings";

/** With fewer, a median would point at one competitor. */
export const MIN_MARKET_OPERATORS = 3;
/** On how many different days an operator must have completed trips between two cities to count there. */
export const MIN_MARKET_DAYS = 5;
export const BENCHMARK_DAYS = 30;

export interface MarketMedians {
	medianOccPct: number;
	/** Null when too few of the operators sold a seat. */
	medianFare: Paise | null;
	operatorCount: number;
}

const toNearest = (value: number, step: number): number => Math.round(value / step) * step;

const roundOccupancy = (percent: number): number => toNearest(percent, 10);

const roundFare = (fare: Paise): Paise => toNearest(fare, (fare < 500 * ONE_RUPEE ? 50 : 100) * ONE_RUPEE);

/**
 * Each figure is rounded before the median too. Otherwise an operator in the middle two could move its own
 * figure until the median tipped over, and work out the other's exactly.
 */
const roundedMedian = (values: number[], round: (value: number) => number): number | null => {
	if (values.length < MIN_MARKET_OPERATORS) return null;
	const sorted = values.map(round).sort((a, b) => a - b);
	const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
	return round(middle.reduce((sum, value) => sum + value) / middle.length);
};

/** All that may be told of a market, from one entry per operator. Each operator counts once, whatever its size. */
export const marketMedians = (operators: readonly Takings[]): MarketMedians | null => {
	const occupancies = operators.map(({ seats, seatsSold }) => (seatsSold * 100) / seats);
	const fares = operators.flatMap((takings) => averageFare(takings) ?? []);
	const medianOccPct = roundedMedian(occupancies, roundOccupancy);
	return medianOccPct === null
		? null
		: { medianOccPct, medianFare: roundedMedian(fares, roundFare), operatorCount: operators.length };
};
