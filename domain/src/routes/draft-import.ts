import type { ImportedStop } from "../contract/stops";
import { type DraftStop, isPlaced } from "./draft";
import { recogniseStops } from "./identity";

/** A table's stops in place of the draft's. One that the draft already has keeps its id, and whatever its row leaves out. */
export const withImportedStops = (
	current: readonly DraftStop[],
	rows: readonly ImportedStop[],
	newId: () => string,
): DraftStop[] => {
	const matches = recogniseStops(current, rows);
	const hasTimes = rows.some((row) => row.offsetMin !== null);
	return rows.map(({ row: _row, leftOut, suggestion, ...row }, index) => {
		const known = matches[index];
		// A stop that was only made from the choice of a city has nothing of its own to keep.
		const kept = (part: ImportedStop["leftOut"][number]): DraftStop | undefined =>
			leftOut.includes(part) && !known?.standsFor ? known : undefined;
		const keepsPlace =
			known && kept("place") && isPlaced(known) && !known.isGuess && (!known.approximate || row.approximate);
		const { lat, lng, approximate } = keepsPlace ? known : row;
		const isEnd = index === 0 || index === rows.length - 1;
		const kind = kept("kind")?.kind;
		return {
			...row,
			id: known?.id ?? newId(),
			lat,
			lng,
			approximate,
			suggestion: lat === null ? suggestion : undefined,
			city: (keepsPlace && kept("city")?.city) || row.city,
			hasOwnCity: !leftOut.includes("city") || undefined,
			kind: kind && (!isEnd || kind === "both") ? kind : row.kind,
			hasUsualKind: (leftOut.includes("kind") && !kind) || undefined,
			offsetMin: hasTimes ? row.offsetMin : (known?.offsetMin ?? null),
			haltMin: kept("halt")?.haltMin ?? row.haltMin,
			isProposed: (!hasTimes && known?.isProposed) || undefined,
			landmark: row.landmark || known?.landmark || (lat !== null && suggestion?.landmark) || "",
		};
	});
};
