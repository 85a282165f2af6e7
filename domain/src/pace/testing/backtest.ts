import { DAY } from "../../calendar";
import { finalSeats, soldAt } from "../curve";
import { type FinishedTrip, likenessOf, RECENT_DAYS, RECENT_FESTIVAL_DAYS, withDemand } from "../history";
import { paceOf } from "../pace";
import { meanOf } from "../statistics";

const RUNNING_TIME = DAY / 2;
const WARM_UP_DAYS = 42;

/** One forecast's errors in seats, by each method. */
export interface Trial {
	ours: number;
	weekdayAverage: number;
	additivePickup: number;
	isInRange: boolean;
}

/** Forecasts each trip `leadDays` before it left, from the trips that had finished by then. */
export const backtest = (trips: FinishedTrip[], leadDays: number): Trial[] =>
	trips.slice(WARM_UP_DAYS).flatMap((trip) => {
		const lead = leadDays * DAY;
		const now = trip.departAt - lead;
		const history = withDemand(
			trips.filter(
				({ departAt, isFestival }) =>
					departAt + RUNNING_TIME <= now &&
					isFestival === trip.isFestival &&
					departAt >= now - (isFestival ? RECENT_FESTIVAL_DAYS : RECENT_DAYS) * DAY,
			),
		);
		const seatsSold = soldAt(trip.curve, lead);
		const { departAt, weekday, isFestival, seats } = trip;
		const pace = paceOf({ departAt, weekday, isFestival, seats, seatsSold }, history, now);
		if (pace.forecastSeats === null) return [];

		// The baselines get the same comparable trips, and are held to the size of the bus.
		const { comparable } = likenessOf(trip, history);
		const outcome = finalSeats(trip.curve);
		const errorOf = (forecast: number): number => Math.abs(Math.min(seats, Math.round(forecast)) - outcome);
		const pickup = meanOf(comparable, ({ curve }) => finalSeats(curve) - soldAt(curve, lead));
		return {
			ours: errorOf(pace.forecastSeats),
			weekdayAverage: errorOf(meanOf(comparable, ({ curve }) => finalSeats(curve))),
			additivePickup: errorOf(seatsSold + pickup),
			isInRange: pace.lowSeats! <= outcome && outcome <= pace.highSeats!,
		};
	});

export const scoreOf = (trials: Trial[]) => {
	const error = meanOf(trials, ({ ours }) => ours);
	return {
		error,
		againstWeekday: error / meanOf(trials, ({ weekdayAverage }) => weekdayAverage),
		againstAdditive: error / meanOf(trials, ({ additivePickup }) => additivePickup),
		inRange: meanOf(trials, ({ isInRange }) => Number(isInRange)),
	};
};
