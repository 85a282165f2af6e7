import type { Paise } from "../money";
import { allowsDrop, allowsPickup } from "../routes/stops";
import { countOf, foldName } from "../words";
import {
	type CityFare,
	cityFaresToSave,
	cityRideKey,
	type CityStop,
	faresByRide,
	wholeWayOf,
} from "./cities";
import { listPairs, type PairTable, partRideCheck, tabulatePairs } from "./pairs";

export interface RideStop extends CityStop {
	id: string;
	name: string;
}

/** What a route's part rides cost. The pairs and cities are stated against `standard`. */
export interface RideFares {
	standard: Paise;
	pairs: PairTable;
	cities: CityFare[];
}

/** A pickup and a later drop, with the fare that it has: its own, or else its cities', or else the whole way's. */
export interface PricedRide {
	pickup: RideStop;
	drop: RideStop;
	/** Its `cityRideKey`. */
	cities: string;
	source: "pair" | "city" | "standard";
	fare: Paise;
}

export const pricedRides = (
	stops: readonly RideStop[],
	{ standard, pairs, cities }: RideFares,
): PricedRide[] => {
	const byCities = faresByRide(cities);
	const folded = new Map(stops.map(({ city }) => [city, foldName(city)]));
	return stops.flatMap((pickup, from) =>
		(allowsPickup(pickup) ? stops.slice(from + 1).filter(allowsDrop) : []).map((drop): PricedRide => {
			const ride = { pickup, drop, cities: `${folded.get(pickup.city)}>${folded.get(drop.city)}` };
			const [own, shared] = [pairs[pickup.id]?.[drop.id], byCities.get(ride.cities)];
			if (own !== undefined) return { ...ride, source: "pair", fare: own };
			return shared === undefined
				? { ...ride, source: "standard", fare: standard }
				: { ...ride, source: "city", fare: shared };
		}),
	);
};

/** The rides that are short of the first city to the last, and have no fare of their own. */
export const ridesAtWholeFare = (stops: readonly RideStop[], fares: RideFares): PricedRide[] => {
	const wholeWay = cityRideKey(wholeWayOf(stops));
	return pricedRides(stops, fares).filter(
		({ source, cities }) => source === "standard" && cities !== wholeWay,
	);
};

export const describeWholeFareRides = (count: number): string =>
	`${countOf(count, "part ride still costs", "part rides still cost")} the whole way`;

/** Without the fares of rides that these stops lack, or that have become the whole way. */
export const faresFor = <Fares extends Omit<RideFares, "standard">>(
	stops: RideStop[],
	fares: Fares,
): Fares => ({
	...fares,
	pairs: tabulatePairs(listPairs(fares.pairs).filter(partRideCheck(stops))),
	cities: cityFaresToSave(stops, fares.cities),
});

export interface RideMove {
	from: string;
	to: string;
	before: Paise;
	/** Null when the ride no longer exists. */
	after: Paise | null;
}

const stopsKey = ({ pickup, drop }: PricedRide): string => `${pickup.id} ${drop.id}`;
const sourceKey = ({ source, cities }: PricedRide): string => (source === "city" ? cities : source);

/**
 * What an edit of the stops does to fares: each fare that is lost, and each ride that comes under another fare.
 * `after.fares` are the same fares, stated against the standard fare that the edit leaves.
 */
export const movesOfStopEdit = (
	before: { stops: RideStop[]; fares: RideFares },
	after: { stops: RideStop[]; fares: RideFares },
): RideMove[] => {
	const kept = faresFor(after.stops, after.fares);
	const keptCities = faresByRide(kept.cities);
	const wholeWay = cityRideKey(wholeWayOf(after.stops));
	const lostCities = before.fares.cities
		.filter((one) => !keptCities.has(cityRideKey(one)))
		.map(({ fare, ...ride }) => ({
			...ride,
			before: fare,
			after: cityRideKey(ride) === wholeWay ? kept.standard : null,
		}));

	const now = new Map(pricedRides(after.stops, kept).map((ride) => [stopsKey(ride), ride]));
	const rides = pricedRides(before.stops, before.fares).flatMap((old) => {
		const next = now.get(stopsKey(old));
		// A ride that stays between the same cities, with no fare of its own, is told by their line.
		const isTold =
			old.source === "pair"
				? next?.source === "pair"
				: !next || next.cities === old.cities || sourceKey(next) === sourceKey(old) || next.fare === old.fare;
		return isTold
			? []
			: { from: old.pickup.name, to: old.drop.name, before: old.fare, after: next?.fare ?? null };
	});
	return [...lostCities, ...rides];
};
