import type { Stop } from "../contract/routes";
import { greatCircleKm, type LatLng } from "../geo";
import { formatPaise, ONE_RUPEE, type Paise, scale } from "../money";
import { allowsDrop, allowsPickup } from "../routes/stops";

/** By the pickup's id, then the drop's. */
export type PairTable<Value = Paise> = Record<string, Record<string, Value>>;

export interface Pair<Value = Paise> {
	fromStopId: string;
	toStopId: string;
	fare: Value;
}

type PairStop = Pick<Stop, "id" | "kind">;

export const listPairs = <Value>(table: PairTable<Value>): Pair<Value>[] =>
	Object.entries(table).flatMap(([fromStopId, drops]) =>
		Object.entries(drops).map(([toStopId, fare]) => ({ fromStopId, toStopId, fare })),
	);

export const tabulatePairs = <Value>(pairs: Pair<Value>[]): PairTable<Value> => {
	const table: PairTable<Value> = {};
	for (const { fromStopId, toStopId, fare } of pairs) (table[fromStopId] ??= {})[toStopId] = fare;
	return table;
};

export const mapPairs = <Value, Mapped>(
	table: PairTable<Value>,
	map: (fare: Value) => Mapped,
): PairTable<Mapped> => tabulatePairs(listPairs(table).map((pair) => ({ ...pair, fare: map(pair.fare) })));

/** `table` with `edits` laid over it. A null takes a pair's fare away. */
export const editPairs = (table: PairTable, edits: PairTable<Paise | null>): PairTable =>
	tabulatePairs(
		listPairs(tabulatePairs([...listPairs(table), ...listPairs(edits)])).filter(
			(pair): pair is Pair => pair.fare !== null,
		),
	);

/** Whether the ride between two positions may have its own fare. The whole way has the standard fare instead. */
export const isPartRide = (stops: PairStop[], from: number, to: number): boolean => {
	const [pickup, drop] = [stops[from], stops[to]];
	if (!pickup || !drop || from >= to) return false;
	return allowsPickup(pickup) && allowsDrop(drop) && to - from < stops.length - 1;
};

export const partRideCheck = (stops: PairStop[]): ((pair: Omit<Pair, "fare">) => boolean) => {
	const positions = new Map(stops.map((stop, index) => [stop.id, index]));
	return ({ fromStopId, toStopId }) =>
		isPartRide(stops, positions.get(fromStopId) ?? -1, positions.get(toStopId) ?? -1);
};

export const pairFareProblem = (fare: Paise, standard: Paise): string | undefined => {
	if (!(fare >= ONE_RUPEE && fare % ONE_RUPEE === 0)) return "Enter whole rupees, from ₹1";
	return fare > standard ? `At most the standard fare, ${formatPaise(standard)}` : undefined;
};

const between = (fare: Paise, highest: Paise): Paise => Math.min(Math.max(fare, ONE_RUPEE), highest);
const wholeRupeesIn = (amount: Paise): Paise => amount - (amount % ONE_RUPEE);

/** A pair's fare once the standard fare has moved from `statedAgainst`. */
export const rescalePair = (fare: Paise, statedAgainst: Paise, standard: Paise): Paise =>
	between(scale(fare, standard, statedAgainst, ONE_RUPEE), wholeRupeesIn(standard));

/** What a pair costs on a trip: whole rupees, at least ₹1 and never more than the whole way. */
export const pairFareOnTrip = (fare: Paise, standard: Paise, baseFare: Paise): Paise =>
	between(scale(fare, baseFare, standard, ONE_RUPEE), baseFare);

/** Each stop's share of the way, from 0 to 1, measured from stop to stop. */
export const sharesOfWay = (stops: LatLng[]): number[] => {
	let km = 0;
	const marks = stops.map((stop, index) => (km += greatCircleKm(stops[index - 1] ?? stop, stop)));
	return marks.map((mark, index) => (km > 0 ? mark / km : index / (stops.length - 1)));
};

export interface Rounding {
	standard: Paise;
	lowest: Paise;
	roundTo: Paise;
}

/** A share of the standard fare, to the nearest `roundTo`, and at least `lowest`. */
export const roundedShare = (share: number, { standard, lowest, roundTo }: Rounding): Paise =>
	between(Math.max(lowest, Math.round((standard * share) / roundTo) * roundTo), wholeRupeesIn(standard));

/** For one pickup's fares in stop order: the position of the cheapest later drop that costs less, if any does. */
export const cheaperFurtherOn = (fares: number[]): (number | undefined)[] => {
	const found: (number | undefined)[] = [];
	let cheapest = { index: -1, fare: Infinity };
	for (let index = fares.length - 1; index >= 0; index--) {
		const fare = fares[index] as number;
		found[index] = cheapest.fare < fare ? cheapest.index : undefined;
		if (fare <= cheapest.fare) cheapest = { index, fare };
	}
	return found;
};
