import { DAY, HOUR, type Instant } from "../calendar";
import type { CurvePoint, Pace, PaceMark } from "../contract/pace";
import type { Load } from "../occupancy";
import { type Curve, type Lead, soldAt } from "./curve";
import { forecastOf } from "./forecast";
import { type Departure, FEWEST_COMPARABLE, type Likeness, likenessOf, type PastTrip } from "./history";
import { ascending, quantile } from "./statistics";

/** One party more or less is no news. */
const FEWEST_SEATS_TO_MARK = 3;
const CURVE_STEPS = 42;
const CURVE_DAYS = [3, 7, 14, 21, 42, 84];

export const noPace = (basedOnTrips: number): Pace => ({
	usualSeatsByNow: null,
	forecastSeats: null,
	lowSeats: null,
	highSeats: null,
	mark: null,
	basedOnTrips,
});

type Band = Pick<CurvePoint, "usual" | "usualLow" | "usualHigh">;

const bandAt = (comparable: readonly PastTrip[], lead: Lead, seats: number): Band => {
	const sold = ascending(comparable.map(({ curve }) => Math.min(seats, soldAt(curve, lead))));
	const at = (share: number): number => Math.round(quantile(sold, share));
	return { usual: at(0.5), usualLow: at(0.1), usualHigh: at(0.9) };
};

const markOf = (seatsSold: number, { usual, usualLow, usualHigh }: Band): PaceMark => {
	if (Math.abs(seatsSold - usual) < FEWEST_SEATS_TO_MARK) return "usual";
	if (seatsSold < usualLow) return "behind";
	return seatsSold > usualHigh ? "ahead" : "usual";
};

/** How a trip's sales stand against its route's `history`, and where they are likely to finish. */
export const paceOf = (trip: Departure & Load, history: readonly PastTrip[], now: Instant): Pace => {
	const likeness = likenessOf(trip, history);
	const basedOnTrips = likeness.comparable.length;
	if (basedOnTrips < FEWEST_COMPARABLE) return noPace(basedOnTrips);
	const lead = trip.departAt - now;
	const band = bandAt(likeness.comparable, lead, trip.seats);
	return {
		usualSeatsByNow: band.usual,
		...forecastOf(trip, lead, likeness),
		mark: markOf(trip.seatsSold, band),
		basedOnTrips,
	};
};

/** A trip's own curve beside the usual band, from before now and before most sales, until departure. */
export const curveAgainstUsual = (
	{ departAt, seats, curve }: { departAt: Instant; seats: number; curve: Curve },
	{ comparable }: Likeness<PastTrip>,
	now: Instant,
): CurvePoint[] => {
	if (comparable.length < FEWEST_COMPARABLE) return [];
	const leadNow = Math.max(0, departAt - now);
	const isEarlyEnough = (lead: Lead): boolean =>
		lead > leadNow && bandAt(comparable, lead, seats).usual <= seats / 20;
	const span =
		CURVE_DAYS.map((days) => days * DAY).find(isEarlyEnough) ?? Math.max(leadNow, CURVE_DAYS.at(-1)! * DAY);
	const steps = Array.from({ length: CURVE_STEPS + 1 }, (_, step) => (span * step) / CURVE_STEPS);
	return ascending([...new Set([...steps, leadNow])])
		.reverse()
		.map((lead) => ({
			hoursBefore: lead / HOUR,
			sold: lead < leadNow ? null : soldAt(curve, lead === leadNow ? -Infinity : lead),
			...bandAt(comparable, lead, seats),
		}));
};
