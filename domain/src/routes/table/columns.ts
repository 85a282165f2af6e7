import type { Column } from "../../contract/stops";
import { parseDegrees, parsePlace, PLUS_CODE } from "../typed-place";
import { parseClock, parseDuration } from "../typed-time";
import { cleaned, readKind } from "./cells";
import { columnsHintedBy, findColumns } from "./headers";

export type ColumnMap = Map<Column, number>;

const SAMPLED_ROWS = 60;
const MOST = 0.6;

const isDegrees =
	(least: number, most: number) =>
	(cell: string): boolean =>
		/[.,°]\d{2}/.test(cell) &&
		!/^\d\d?\.[0-5]\d$/.test(cell) &&
		parseDegrees(cell) >= least &&
		parseDegrees(cell) <= most;
const isClock = (cell: string): boolean => parseClock(cell) !== undefined;
const isPlace = (cell: string): boolean => PLUS_CODE.test(cell) || !("problem" in parsePlace(cell));
const isKind = (cell: string): boolean =>
	cell.length <= 16 && /^(pick|board|drop|alight|both|[pd]$)/i.test(cell) && readKind(cell) !== undefined;
const isWords = (cell: string): boolean =>
	/\p{L}/u.test(cell) && !isClock(cell) && !isPlace(cell) && Number.isNaN(parseDuration(cell));

/** A clock time, a coordinate or a place: what a row of stops has and a row of headers has not. */
export const isValue = (cell: string): boolean =>
	isClock(cleaned("time", cell)) || /\d\.\d{3}/.test(cell) || PLUS_CODE.test(cell);

/** Which column is which: by its header, then by a word in its header, then by what its cells hold. */
export const guessColumns = (headers: readonly string[], body: readonly string[][]): ColumnMap => {
	const sample = body.slice(0, SAMPLED_ROWS);
	const width = Math.max(headers.length, ...sample.map((line) => line.length));
	const cells = Array.from({ length: width }, (_, at) =>
		sample.map((line) => cleaned("time", line[at]).slice(0, 500)).filter(Boolean),
	);
	const mostly = (at: number, holds: (cell: string) => boolean): boolean =>
		(cells[at] ?? []).filter(holds).length > (cells[at]?.length ?? 0) * MOST;
	const isText = (at: number): boolean => mostly(at, isWords);

	// "Halt" heads the names in one table and the minutes in another.
	const found = findColumns(headers, (column, at) => {
		if (column === "name") return isText(at) || !cells[at]?.length || !/halt/i.test(headers[at] ?? "");
		return column !== "halt" || !isText(at);
	});
	const free = (): number[] =>
		cells.flatMap((filled, at) => (filled.length > 0 && ![...found.values()].includes(at) ? at : []));
	const take = (column: Column, holds: (at: number) => boolean): void => {
		const at = found.has(column) ? undefined : free().find(holds);
		if (at !== undefined) found.set(column, at);
	};

	const isHinted = (column: Column, at: number): boolean => columnsHintedBy(headers[at] ?? "")[0] === column;
	const isUnknown = (at: number): boolean => findColumns([headers[at] ?? ""]).size === 0;
	take("landmark", (at) => isHinted("landmark", at));
	take("halt", (at) => isHinted("halt", at) && !isText(at));
	take("arrival", (at) => isHinted("arrival", at) && mostly(at, isClock));
	take(
		"time",
		(at) =>
			isHinted("time", at) && isUnknown(at) && !isText(at) && !/travel|run|total/i.test(headers[at] ?? ""),
	);
	take("kind", (at) => mostly(at, isKind));
	take("name", (at) => isHinted("name", at) && isText(at));
	take(
		"lat",
		(at) => mostly(at, isDegrees(5, 38)) && free().some((other) => mostly(other, isDegrees(66, 99))),
	);
	if (found.has("lat")) take("lng", (at) => mostly(at, isDegrees(66, 99)));
	if (!found.has("lat")) take("place", (at) => mostly(at, isPlace));
	if (!found.has("arrival") && !found.has("offset")) {
		// Kilometres and fares can look like 21.30, but never like 21:30 or 9.30 pm.
		const clocks = free().filter((at) =>
			mostly(at, (cell) => isClock(cell) && (headers.length === 0 || /[:m]/i.test(cell))),
		);
		if (!found.has("time") && clocks.length === 2) found.set("arrival", clocks.shift()!);
		take("time", (at) => clocks.includes(at));
	}
	const variety = (at: number): number => new Set(cells[at]).size / sample.length;
	// Short capitals beside longer names are the stops' codes.
	const isCodes = (at: number): boolean => mostly(at, (cell) => /^[A-Z\d]{1,5}$/.test(cell));
	take("name", (at) => isText(at) && variety(at) > 0.4 && !isCodes(at));
	take("name", isText);
	if (headers.length === 0)
		take("landmark", (at) => at > (found.get("name") ?? 0) && isText(at) && !isCodes(at));
	return found;
};
