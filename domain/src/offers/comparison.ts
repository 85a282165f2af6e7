import { DAY, type Instant } from "../calendar";
import type { Comparison } from "../contract/offer-advice";
import { finalSeats, type Lead, soldAt } from "../pace/curve";
import { FEWEST_COMPARABLE, type FinishedTrip, likenessOf } from "../pace/history";
import { fitLines, groupOf, type Pickup } from "../pace/pickup";
import { ascending, groupBy, meanOf, quantile, sumOf, widened } from "../pace/statistics";

/** With fewer trips than this that had the offer, no range is given. */
export const FEWEST_COMPARED = 5;

const NEAREST = 5;
/** As a share of the bus. A much fuller one runs out of seats, and would mislead the regression. */
const WIDEST_GAP = 0.2;
const WEEK = 7 * DAY;
/** The normal quantile for a range that holds 95%. */
const RANGE_WIDTH = 1.96;

export interface TripWithOffer extends FinishedTrip {
	offerOnAt: Instant;
}

/** How much more a trip without the offer sold than its weekday and its earlier sales suggested. */
interface Surprise {
	week: number;
	seats: number;
}

/** One route's part of a comparison. Seats are those sold from the moment that the offer came on. */
export interface RouteComparison {
	tripsWithOffer: number;
	tripsCompared: number;
	tripsWithout: number;
	sold: number;
	expected: number;
	/** Of `sold` less `expected`, by chance from trip to trip. */
	variance: number;
	surprises: Surprise[];
}

type TripPickup = Pickup & { trip: FinishedTrip };

const pickupsAt = (
	trips: readonly FinishedTrip[],
	lead: Lead,
	isByWeekday: boolean,
): Map<number, TripPickup[]> =>
	groupBy(
		trips.map((trip) => {
			const sold = soldAt(trip.curve, lead);
			return { trip, sold, pickup: finalSeats(trip.curve) - sold };
		}),
		({ trip }) => (isByWeekday ? trip.weekday : 0),
	);

/**
 * A bus gets a Last Minute offer because it is empty. So it is set beside the trips that were most nearly as empty
 * at the same point, and regression allows for the difference that is left.
 */
const matchTrip = (trip: TripWithOffer, without: readonly FinishedTrip[]) => {
	const { comparable, isByWeekday, pool } = likenessOf(trip, without);
	if (comparable.length < FEWEST_COMPARABLE) return [];
	const lead = trip.departAt - trip.offerOnAt;
	const soldThen = soldAt(trip.curve, lead);
	const gapOf = ({ sold }: Pickup): number => Math.abs(sold - soldThen);
	const alike = pool.filter(
		({ curve }) => Math.abs(soldAt(curve, lead) - soldThen) <= WIDEST_GAP * trip.seats,
	);
	const groups = pickupsAt(alike, lead, isByWeekday);
	const own = groups.get(isByWeekday ? trip.weekday : 0);
	if (!own || alike.length - groups.size < FEWEST_COMPARABLE - 1) return [];
	const lines = fitLines([...groups.values()].map(groupOf));
	const furthest = ascending(own.map(gapOf))[NEAREST - 1] ?? Infinity;
	const nearest = own.filter((other) => gapOf(other) <= furthest);
	const centre = groupOf(nearest);
	const gap = soldThen - centre.sold;
	return {
		lead,
		nearest,
		sold: finalSeats(trip.curve) - soldThen,
		expected: Math.min(trip.seats - soldThen, centre.pickup + lines.slope * gap),
		variance: lines.variance,
		slopeError: gap * Math.sqrt(lines.slopeVariance),
	};
};

const surprisesAt = (without: readonly FinishedTrip[], lead: Lead): Surprise[] => {
	const ordinary = without.filter(({ isFestival }) => !isFestival);
	const groups = [...pickupsAt(ordinary, lead, true).values()].filter((group) => group.length > 1);
	const { slope } = fitLines(groups.map(groupOf));
	return groups.flatMap((group) => {
		const centre = groupOf(group);
		return group.map(({ trip, sold, pickup }) => ({
			week: Math.floor(trip.departAt / WEEK),
			seats: pickup - centre.pickup - slope * (sold - centre.sold),
		}));
	});
};

/** Sales are counted until departure, since an offer stops when they go well, and may only have brought them forward. */
export const compareRoute = (
	withOffer: readonly TripWithOffer[],
	without: readonly FinishedTrip[],
): RouteComparison => {
	const matches = withOffer.flatMap((trip) => matchTrip(trip, without));
	// A trip that stands in for many others carries its own luck into all of them.
	const uses = new Map<FinishedTrip, number>();
	for (const { nearest, variance } of matches)
		for (const { trip } of nearest)
			uses.set(trip, (uses.get(trip) ?? 0) + Math.sqrt(variance) / nearest.length);
	const leads = ascending(matches.map(({ lead }) => lead));
	return {
		tripsWithOffer: withOffer.length,
		tripsCompared: matches.length,
		tripsWithout: uses.size,
		sold: sumOf(matches, ({ sold }) => sold),
		expected: sumOf(matches, ({ expected }) => expected),
		variance:
			sumOf(matches, ({ variance }) => variance) +
			sumOf([...uses.values()], (spread) => spread ** 2) +
			sumOf(matches, ({ slopeError }) => slopeError) ** 2,
		surprises: matches.length > 0 ? surprisesAt(without, quantile(leads, 0.5)) : [],
	};
};

/** The variance from one week to the next of a trip's sales, beyond what chance gives a week's average. */
const weeklyVariance = (surprises: Surprise[]): number => {
	const weeks = [...groupBy(surprises, ({ week }) => week).values()];
	if (weeks.length < 2) return 0;
	const between =
		sumOf(weeks, (week) => sumOf(week, ({ seats }) => seats) ** 2 / week.length) / (weeks.length - 1);
	const within = meanOf(surprises, ({ seats }) => seats ** 2);
	return Math.max(0, between - within) / (surprises.length / weeks.length);
};

/** The range also allows for either period having been as good or as bad, throughout, as single weeks have been. */
export const comparisonOf = (routes: readonly RouteComparison[]): Comparison => {
	const total = (field: Exclude<keyof RouteComparison, "surprises">): number =>
		sumOf(routes, (route) => route[field]);
	const counts = {
		tripsWithOffer: total("tripsWithOffer"),
		tripsCompared: total("tripsCompared"),
		tripsWithout: total("tripsWithout"),
	};
	if (counts.tripsCompared < FEWEST_COMPARED) return { ...counts, verdict: "too_few_trips", seats: null };

	const periods =
		2 * weeklyVariance(routes.flatMap(({ surprises }) => surprises)) * counts.tripsCompared ** 2;
	const margin = widened(RANGE_WIDTH, counts.tripsWithout - 2) * Math.sqrt(total("variance") + periods);
	const [sold, soldWithout] = [total("sold"), Math.round(total("expected"))];
	const [extraLow, extraHigh] = [
		Math.floor(sold - soldWithout - margin),
		Math.ceil(sold - soldWithout + margin),
	];
	const verdict = extraLow > 0 ? "sold_more" : extraHigh < 0 ? "sold_fewer" : "cannot_tell";
	return { ...counts, verdict, seats: { sold, soldWithout, extraLow, extraHigh } };
};
