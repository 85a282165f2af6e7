import type { Route } from "../../contract/routes";
import type { CsvCell } from "../../csv";
import { clockAfter } from "../typed-time";

/** A header and a row for each stop, which `importStops` reads back unchanged. */
export const stopRows = ({ stops, usualDeparture }: Pick<Route, "stops" | "usualDeparture">): CsvCell[][] => [
	["name", "kind", "offsetMin", "lat", "lng", "landmark", "time", "haltMin", "city", "approximate"],
	...stops.map(({ name, kind, offsetMin, lat, lng, landmark, haltMin, city, approximate }) => {
		const time = usualDeparture && clockAfter(usualDeparture, offsetMin);
		return [name, kind, offsetMin, lat, lng, landmark, time, haltMin, city, approximate ? "yes" : ""];
	}),
];
