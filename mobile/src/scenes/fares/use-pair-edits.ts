import { listPairs, mapPairs, tabulatePairs, type PairTable } from "@bus-console/domain/fares/pairs";
import { useCallback, useMemo, useState } from "react";

/** In rupees. Null is a fare taken away, and NaN one that cannot be read. */
export type PairEdits = PairTable<number | null>;

export interface PairEditing {
	/** Only what differs from the saved fares. */
	edits: PairEdits;
	count: number;
	/** From the pickup in view, by drop, with the edits laid over the saved ones. */
	shownFares: Record<string, number | null>;
	setFare(fromStopId: string, toStopId: string, fare: number | null): void;
	setFares(fares: PairEdits): void;
	/** Makes the edits whatever turns the saved fares into `table`. */
	replaceAll(table: PairTable<number>): void;
}

/** Keeps edits by pickup, so a keystroke copies one pickup's fares and not all 19,900 of a 200-stop route. */
export const usePairEdits = (saved: PairTable<number>, pickupId = ""): PairEditing => {
	const [edits, setEdits] = useState<PairEdits>({});
	const setFares = useCallback(
		(fares: PairEdits) =>
			setEdits((earlier) => {
				const next = { ...earlier };
				for (const fromStopId of Object.keys(fares)) next[fromStopId] = { ...earlier[fromStopId] };
				for (const { fromStopId, toStopId, fare } of listPairs(fares)) {
					const drops = next[fromStopId] as PairEdits[string];
					if (fare === (saved[fromStopId]?.[toStopId] ?? null)) delete drops[toStopId];
					else drops[toStopId] = fare;
				}
				return next;
			}),
		[saved],
	);
	return {
		edits,
		count: Object.values(edits).reduce((sum, drops) => sum + Object.keys(drops).length, 0),
		shownFares: useMemo(() => ({ ...saved[pickupId], ...edits[pickupId] }), [saved, edits, pickupId]),
		setFare: useCallback((from, to, fare) => setFares({ [from]: { [to]: fare } }), [setFares]),
		setFares,
		replaceAll: (table) => {
			setEdits({});
			setFares(
				tabulatePairs<number | null>([...listPairs(mapPairs(saved, () => null)), ...listPairs(table)]),
			);
		},
	};
};
