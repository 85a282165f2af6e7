import type { Load } from "../occupancy";
import { clamp } from "../tracking/statistics";
import { finalSeats, type Lead, soldAt } from "./curve";
import type { Likeness, PastTrip } from "./history";
import { centreOf, fitLines, type Pickup } from "./pickup";
import { ascending, groupBy, meanOf, quantile, sumOf, widened } from "./statistics";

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
const steadiedCentre = (own: Pickup[], groups: Pickup[][]): Pickup => {
	const steadied = (valueOf: (trip: Pickup) => number): number => {
		const means = groups.map((group) => meanOf(group, valueOf));
		const overall = meanOf(means, (mean) => mean);
		const between = sumOf(means, (mean) => (mean - overall) ** 2) / Math.max(1, groups.length - 3);
		const within =
			sumOf(groups, (group, index) => sumOf(group, (trip) => (valueOf(trip) - means[index]!) ** 2)) /
			Math.max(
				1,
				sumOf(groups, (group) => group.length - 1),
			);
		return overall + (meanOf(own, valueOf) - overall) * trustIn(between, within / own.length);
	};
	const totalOf = ({ sold, pickup }: Pickup): number => sold + pickup;
	const overall = centreOf(groups.map(centreOf));
	const shareToCome = overall.pickup / Math.max(1, totalOf(overall));
	const total = steadied(totalOf);
	const pickup = shareToCome * total + steadied((trip) => trip.pickup - shareToCome * totalOf(trip));
	return { sold: total - pickup, pickup };
};

/** The seats still to come for a trip that has `sold`, as a mean and a spread. `own` is one of the `groups`. */
const expectPickup = (
	sold: number,
	own: Pickup[],
	groups: Pickup[][],
): { mean: number; spread: number; freedom: number } => {
	const { slope: fitted, variance, slopeVariance, freedom } = fitLines(groups);
	const [usual, overall] = [steadiedCentre(own, groups), centreOf(groups.map(centreOf))];
	// Between a fixed total, where every early seat is one fewer later, and pickup in proportion to seats sold.
	const slope = clamp(
		fitted * trustIn(fitted ** 2, slopeVariance),
		-1,
		Math.max(0, usual.pickup) / Math.max(1, usual.sold),
	);
	const mean = usual.pickup + slope * (sold - usual.sold);
	// The more seats are to come, the more their number varies.
	const size = (Math.max(0, mean) + 1) / (Math.max(0, overall.pickup) + 1);
	const spread = Math.sqrt(variance * (size + 1 / own.length) + slopeVariance * (sold - usual.sold) ** 2);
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
	const groups = groupBy(
		telling.map(({ curve, demand, weekday }) => {
			const sold = soldAt(curve, lead);
			return { sold, pickup: demand - sold, group: isByWeekday ? weekday : 0 };
		}),
		({ group }) => group,
	);
	const own = groups.get(isByWeekday ? comparable[0]!.weekday : 0)!;
	const { mean, spread, freedom } = expectPickup(seatsSold, own, [...groups.values()]);
	const demand = seatsSold + mean;

	// Late cancellations leave even a sold-out bus short, and take any bus below what it has sold.
	const shortfalls = ascending(
		pool.filter((trip) => trip.fullFrom !== undefined).map((trip) => trip.seats - finalSeats(trip.curve)),
	);
	const ceiling = (share: number): number =>
		seats - (shortfalls.length > 0 ? Math.round(quantile(shortfalls, share)) : 0);
	const floor = Math.max(0, seatsSold + Math.min(0, ...own.map(({ pickup }) => Math.floor(pickup))));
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
