import { compareRoute, comparisonOf, type TripWithOffer } from "../../offers/comparison";
import { finalSeats, soldAt } from "../curve";
import { RECENT_DAYS } from "../history";
import { meanOf } from "../statistics";
import { type Market, type Random, simulateRoute, simulateSeason } from "./simulated-route";

const THRESHOLDS = { windowHours: 24, startOccPct: 45, stopOccPct: 70 };

/** A fleet runs for twelve weeks without a Last Minute offer, and then for `days` with it. One season moves every route. */
export const tryOffer = (
	random: Random,
	market: Market,
	{ routes, days, lift }: { routes: number; days: number; lift: number },
) => {
	const season = simulateSeason(random, market, RECENT_DAYS + days);
	const offer = { ...THRESHOLDS, fromDay: RECENT_DAYS, lift };
	const fleet = Array.from({ length: routes }, () => {
		const trips = simulateRoute(random, market, season, offer);
		return {
			withOffer: trips.filter((trip): trip is TripWithOffer => trip.offerOnAt !== undefined),
			without: trips.filter((trip) => trip.offerOnAt === undefined),
		};
	});
	const lastDay = ({ curve }: TripWithOffer | (typeof fleet)[0]["without"][0]) =>
		finalSeats(curve) - soldAt(curve, THRESHOLDS.windowHours * 3_600_000);
	return {
		...comparisonOf(fleet.map(({ withOffer, without }) => compareRoute(withOffer, without))),
		/** Seats a trip, if the trips with the offer were simply set beside all the others. */
		naiveGain:
			meanOf(
				fleet.flatMap(({ withOffer }) => withOffer),
				lastDay,
			) -
			meanOf(
				fleet.flatMap(({ without }) => without),
				lastDay,
			),
	};
};
