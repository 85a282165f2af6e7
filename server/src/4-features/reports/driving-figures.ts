import { splitColumns } from "@bus-console/domain/contract/reports";
import { DRIVING_COLUMNS, reportColumns } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, sql } from "drizzle-orm";

import { isNotCancelled, sumTrips, type TripSumming } from "../../1-records/queries/trip-sums";
import type { ReportRequest } from "./rows";

/** Fewer than usual, since each trip looks up its track. */
const SLICE_TRIPS = 2000;

// `offset 0` keeps this a look-up for each trip, so that a slice never scans every track.
const WITH_TRACK = sql`left join lateral (
	select departure_delay_min, arrival_delay_min, top_speed_kmh, halts, halt_min
	from tracks where trip_id = trips.id offset 0) driven on true`;

const MEASURES = {
	departures: sql`(departure_delay_min is not null)::int`,
	departureDelay: sql`departure_delay_min`,
	arrivals: sql`(arrival_delay_min is not null)::int`,
	arrivalDelay: sql`arrival_delay_min`,
	tracked: sql`(halts is not null)::int`,
	halts: sql`halts`,
	haltMin: sql`halt_min`,
};

/** A group's delays, top speed and halts, if the report asks for any. A trip with no positions counts in none. */
export const drivingFigures = async (
	request: ReportRequest,
	{ counted, ...trips }: Pick<TripSumming<never>, "scope" | "dates" | "counted">,
): Promise<ReportRow> => {
	const columns = reportColumns(request, splitColumns(request.columns));
	if (!DRIVING_COLUMNS.some((column) => columns.includes(column))) return {};
	// A highest value cannot be added up across slices, so the trips are grouped by theirs.
	const bySpeed = await sumTrips(request.db, {
		...trips,
		counted: and(counted, isNotCancelled),
		join: WITH_TRACK,
		by: [sql`top_speed_kmh`],
		measures: MEASURES,
		sliceTrips: SLICE_TRIPS,
	});
	const total = (name: keyof typeof MEASURES): number => bySpeed.reduce((sum, sums) => sum + sums[name], 0);
	const average = (sum: number, count: number): number | null =>
		count === 0 ? null : Math.round(sum / count) + 0;
	return {
		departureDelayMin: average(total("departureDelay"), total("departures")),
		arrivalDelayMin: average(total("arrivalDelay"), total("arrivals")),
		topSpeedKmh: Math.max(0, ...bySpeed.map(({ keys }) => Number(keys[0]))) || null,
		...(total("tracked") > 0 && { halts: total("halts"), haltMin: total("haltMin") }),
	};
};
