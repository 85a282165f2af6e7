import { DAY, HOUR, type Instant, SECOND } from "../calendar";
import { type Curve, finalSeats, fullFrom, type Lead, soldAt } from "./curve";
import { sumOf } from "./statistics";

/** With fewer comparable trips than this, nothing is said. */
export const FEWEST_COMPARABLE = 5;
export const RECENT_DAYS = 12 * 7;
/** Festival days are few, so they reach back to last year's. */
export const RECENT_FESTIVAL_DAYS = 400;

const SAME_SERVICE_WITHIN = 2 * HOUR + SECOND;

/** What makes two trips of a route alike. */
export interface Departure {
	departAt: Instant;
	weekday: number;
	isFestival: boolean;
}

export interface FinishedTrip extends Departure {
	seats: number;
	curve: Curve;
}

export interface PastTrip extends FinishedTrip {
	fullFrom: Lead | undefined;
	/** The seats that it would have sold with no limit. */
	demand: number;
}

/**
 * A bus that sold out hides part of its demand. It is scaled up by what the buses that still had room went on to
 * sell from the moment that it filled.
 */
export const withDemand = (finished: readonly FinishedTrip[]): PastTrip[] => {
	const past = finished.map((trip) => ({
		...trip,
		fullFrom: fullFrom(trip.curve, trip.seats),
		demand: finalSeats(trip.curve),
	}));
	const known = past.filter((trip) => trip.fullFrom === undefined);
	const soldOut = past.filter((trip) => trip.fullFrom !== undefined);
	// The last to fill come first, so that each estimate can use those before it.
	for (const trip of soldOut.sort((a, b) => a.fullFrom! - b.fullFrom!)) {
		const soldThen = sumOf(known, ({ curve }) => soldAt(curve, trip.fullFrom!));
		const growth = (sumOf(known, ({ demand }) => demand) + trip.seats) / (soldThen + trip.seats);
		trip.demand = Math.max(trip.demand, trip.seats * growth);
		known.push(trip);
	}
	return past;
};

const leavesAtSameTime = (one: Departure, other: Departure): boolean => {
	const daysApart = (one.departAt - other.departAt) / DAY;
	return Math.abs(daysApart - Math.round(daysApart)) * DAY <= SAME_SERVICE_WITHIN;
};

export interface Likeness<Trip> {
	/** The trips that it is measured against. */
	comparable: Trip[];
	isByWeekday: boolean;
	/** Those, and their like on the other weekdays. */
	pool: Trip[];
}

/** Festival days are always kept apart. The time of day and the weekday count where they leave enough trips. */
export const likenessOf = <Trip extends Departure>(
	trip: Departure,
	history: readonly Trip[],
): Likeness<Trip> => {
	const sameKind = history.filter(({ isFestival }) => isFestival === trip.isFestival);
	const sameTime = sameKind.filter((other) => leavesAtSameTime(trip, other));
	const pool = sameTime.length >= FEWEST_COMPARABLE ? sameTime : sameKind;
	const sameWeekday = pool.filter(({ weekday }) => weekday === trip.weekday);
	const isByWeekday = sameWeekday.length >= FEWEST_COMPARABLE;
	return { comparable: isByWeekday ? sameWeekday : pool, isByWeekday, pool };
};
