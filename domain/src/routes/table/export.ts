import type { Stop } from "../../contract/routes";
import type { CsvCell } from "../../csv";

const COLUMNS = ["name", "kind", "offsetMin", "lat", "lng", "landmark"] as const;

/** A header and a row for each stop, which `importStops` reads back unchanged. */
export const stopRows = (stops: readonly Pick<Stop, (typeof COLUMNS)[number]>[]): CsvCell[][] => [
	[...COLUMNS],
	...stops.map((stop) => COLUMNS.map((column) => stop[column])),
];
