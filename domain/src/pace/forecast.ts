import type { Load } from "../occupancy";
import { clamp } from "../tracking/statistics";
import { finalSeats, type Lead, soldAt } from "./curve";
import type { Likeness, PastTrip } from "./history";
import {
	addToGroup,
	emptyGroup,
	fitLines,
	groupOf,
	type Pickup,
	type PickupGroup,
	varianceWithin,
} from "./pickup";
import { ascending, meanOf, quantile, sumOf, widened } from "./statistics";

/** Normal quantiles that leave 10% and 20% of outcomes on one side. */
const [TENTH_BEYOND, FIFTH_BEYOND] = [1.2816, 0.8416];
/** Parties make a few large pickups, which lift the mean about this far above the middle outcome. */
const SKEW_SEATS = 0.45;

export interface Forecast {
	forecastSeats: number;
	lowSeats: number;
	highSeats: number;
}

/** How far to trust an estimate: 1 when it stands well clear of its own noise, and 0 when noise explains it. */
const trustIn = (square: number, noise: number): number => (square > noise ? 1 - noise / square : 0);

/**
 * A weekday rests on few trips, so the part of its difference from the other weekdays that chance explains is
 * dropped: first in its total, and then in the share of that total that is still to come (James–Stein).
 */
const steadiedCentre = (own: PickupGroup, groups: PickupGroup[]): Pickup => {
	const freedom = Math.max(
		1,
		sumOf(groups, ({ count }) => count - 1),
	);
	const steadied = (ofSold: number, ofPickup: number): number => {
		const meanIn = ({ sold, pickup }: Pickup): number => ofSold * sold + ofPickup * pickup;
		const overall = meanOf(groups, meanIn);
		const between = sumOf(groups, (group) => (meanIn(group) - overall) ** 2) / Math.max(1, groups.length - 3);
		const noise = varianceWithin(groups, ofSold, ofPickup, freedom) / own.count;
		return overall + (meanIn(own) - overall) * trustIn(between, noise);
	};
	const overall = groupOf(groups);
	const shareToCome = overall.pickup / Math.max(1, overall.sold + overall.pickup);
	const total = steadied(1, 1);
	const pickup = shareToCome * total + steadied(-shareToCome, 1 - shareToCome);
	return { sold: total - pickup, pickup };
};

/** The seats still to come for a trip that has `sold`, as a mean and a spread. `own` is one of the `groups`. */
const expectPickup = (
	sold: number,
	own: PickupGroup,
	groups: PickupGroup[],
): { mean: number; spread: number; freedom: number } => {
	const { slope: fitted, variance, slopeVariance, freedom } = fitLines(groups);
	const [usual, overall] = [steadiedCentre(own, groups), groupOf(groups)];
	// Between a fixed total, where every early seat is one fewer later, and pickup in proportion to seats sold.
	const slope = clamp(
		fitted * trustIn(fitted ** 2, slopeVariance),
		-1,
		Math.max(0, usual.pickup) / Math.max(1, usual.sold),
	);
	const mean = usual.pickup + slope * (sold - usual.sold);
	// The more seats are to come, the more their number varies.
	const size = (Math.max(0, mean) + 1) / (Math.max(0, overall.pickup) + 1);
	const spread = Math.sqrt(variance * (size + 1 / own.count) + slopeVariance * (sold - usual.sold) ** 2);
	return { mean, spread, freedom };
};

/**
 * Pickup forecasting: the seats sold, plus what comparable trips went on to sell from the same point, adjusted by
 * regression for how far this trip is ahead of them or behind. Low to high is meant to hold 80% of outcomes.
 */
export const forecastOf = (
	{ seats, seatsSold }: Load,
	lead: Lead,
	{ comparable, isByWeekday, pool }: Likeness<PastTrip>,
): Forecast => {
	// A bus that was full already says nothing about what was still to come, unless every bus was.
	const hadRoom = ({ fullFrom }: PastTrip): boolean => fullFrom === undefined || fullFrom < lead;
	const telling = comparable.filter(hadRoom).length > 1 ? pool.filter(hadRoom) : pool;
	const groups: PickupGroup[] = [];
	const own = (groups[isByWeekday ? comparable[0]!.weekday : 0] = emptyGroup());
	let mostGivenBack = 0;
	for (const { curve, demand, weekday } of telling) {
		const group = (groups[isByWeekday ? weekday : 0] ??= emptyGroup());
		const sold = soldAt(curve, lead);
		addToGroup(group, sold, demand - sold);
		if (group === own) mostGivenBack = Math.max(mostGivenBack, Math.ceil(sold - demand));
	}
	const { mean, spread, freedom } = expectPickup(seatsSold, own, groups.filter(Boolean));
	const demand = seatsSold + mean;

	// Late cancellations leave even a sold-out bus short, and take any bus below what it has sold.
	const shortfalls = ascending(
		pool.filter((trip) => trip.fullFrom !== undefined).map((trip) => trip.seats - finalSeats(trip.curve)),
	);
	const ceiling = (share: number): number =>
		seats - (shortfalls.length > 0 ? Math.round(quantile(shortfalls, share)) : 0);
	const floor = Math.max(0, seatsSold - mostGivenBack);
	const within = (count: number, most: number): number =>
		Math.min(seats, Math.max(floor, Math.min(most, count)));

	const forecastSeats = within(Math.round(demand - Math.min(SKEW_SEATS, spread / 6)), ceiling(0.5));
	const high = within(Math.floor(demand + widened(TENTH_BEYOND, freedom) * spread), seats);
	// Nothing can finish above a full bus, so then all the misses lie below.
	const below = widened(high === seats ? FIFTH_BEYOND : TENTH_BEYOND, freedom);
	const low = within(Math.ceil(demand - below * spread), ceiling(0.7));
	return {
		forecastSeats,
		lowSeats: Math.min(low, forecastSeats),
		highSeats: Math.max(high, forecastSeats),
	};
};
