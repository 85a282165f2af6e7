import type { StopKind } from "../contract/routes";
import type { LatLng } from "../geo";
import { type Paise, toPaise } from "../money";
import { allowsDrop, allowsPickup } from "../routes/stops";
import { foldName } from "../words";
import { pairFareProblem, roundedShare, type Rounding, sharesOfWay } from "./pairs";

export interface CityStop {
	city: string;
	kind: StopKind;
}

export interface CityRide {
	from: string;
	to: string;
}

export interface CityFare<Value = Paise> extends CityRide {
	fare: Value;
}

/** As typed, in rupees. Null is an empty box, and NaN one that cannot be read. */
export type CityFareEdit = CityFare<number | null>;

/** Equal for two rides between the same cities, however their names are capitalised or spaced. */
export const cityRideKey = ({ from, to }: CityRide): string => `${foldName(from)}>${foldName(to)}`;

/** "Chennai – Vellore", or "Within Chennai" */
export const cityRideLabel = ({ from, to }: CityRide): string =>
	foldName(from) === foldName(to) ? `Within ${from}` : `${from} – ${to}`;

export const faresByRide = <Value>(fares: readonly CityFare<Value>[]): Map<string, Value> =>
	new Map(fares.map((one) => [cityRideKey(one), one.fare]));

/** The ride from the first city to the last. It has the standard fare, and never a city fare. */
export const wholeWayOf = (stops: readonly CityStop[]): CityRide => ({
	from: stops[0]?.city ?? "",
	to: stops.at(-1)?.city ?? "",
});

/** By `cityRideKey`, in the order of the stops: each ride between cities, with the positions of its pickups and drops. */
const stopPairsByRide = (
	stops: readonly CityStop[],
): Map<string, { ride: CityRide; pairs: [number, number][] }> => {
	const keys = stops.map(({ city }) => foldName(city));
	const names = keys.map((key) => (stops[keys.indexOf(key)] as CityStop).city);
	const rides: ReturnType<typeof stopPairsByRide> = new Map();
	stops.forEach((pickup, from) =>
		stops.forEach((drop, to) => {
			if (from >= to || !allowsPickup(pickup) || !allowsDrop(drop) || !keys[from] || !keys[to]) return;
			const key = `${keys[from]}>${keys[to]}`;
			if (!rides.has(key))
				rides.set(key, { ride: { from: names[from] as string, to: names[to] as string }, pairs: [] });
			rides.get(key)?.pairs.push([from, to]);
		}),
	);
	return rides;
};

/** The rides that may have a city fare: all but the whole way. */
export const cityRidesOf = (stops: readonly CityStop[]): CityRide[] => {
	const rides = stopPairsByRide(stops);
	rides.delete(cityRideKey(wholeWayOf(stops)));
	return [...rides.values()].map(({ ride }) => ride);
};

/** Those of `fares` that these stops have a ride for, in their order and spelling. A later fare replaces an earlier, and null removes it. */
export const cityFaresToSave = (
	stops: readonly CityStop[],
	fares: readonly CityFare<number | null>[],
): CityFare<number>[] => {
	const byRide = faresByRide(fares);
	return cityRidesOf(stops).flatMap((ride) => {
		const fare = byRide.get(cityRideKey(ride)) ?? null;
		return fare === null ? [] : { ...ride, fare };
	});
};

/** A sentence for each typed fare that cannot be saved. All amounts are rupees. */
export const cityFareProblems = (
	stops: readonly CityStop[],
	fares: readonly CityFareEdit[],
	standardFare: number,
): string[] =>
	cityFaresToSave(stops, fares).flatMap((one) => {
		const problem = pairFareProblem(toPaise(one.fare), toPaise(standardFare));
		return problem ? `${cityRideLabel(one)}: ${problem}` : [];
	});

/** A fare for every ride between cities, by the mean distance of its stops against that of the whole way's. */
export const fillCitiesByDistance = (stops: (CityStop & LatLng)[], terms: Rounding): CityFare[] => {
	const marks = sharesOfWay(stops);
	const rides = stopPairsByRide(stops);
	const lengthOf = (ride: CityRide): number => {
		const pairs = rides.get(cityRideKey(ride))?.pairs ?? [];
		const total = pairs.reduce((sum, [from, to]) => sum + (marks[to] as number) - (marks[from] as number), 0);
		return total / pairs.length;
	};
	const wholeWay = lengthOf(wholeWayOf(stops)) || 1;
	return cityRidesOf(stops).map((ride) => ({
		...ride,
		fare: roundedShare(lengthOf(ride) / wholeWay, terms),
	}));
};
