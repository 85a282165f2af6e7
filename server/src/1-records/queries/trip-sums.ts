import { addDays, dayOf, type Instant, startOfDay } from "@bus-console/domain/calendar";
import type { Figures } from "@bus-console/domain/contract/insights";
import type { DayRange } from "@bus-console/domain/insights/periods";
import { averageFare, revenuePerSeat, type Takings } from "@bus-console/domain/insights/takings";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { and, gte, lt, max, min, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { type Db, rowsOf } from "../../platform/database/database";
import { inSlices } from "../../platform/slices";
import { trips } from "../tables/trips";

const SLICE_TRIPS = 8000;

/** With no `to`, every later day too. */
export type TravelDates = Pick<DayRange, "from"> & Partial<DayRange>;

export interface TripSumming<Measure extends string> {
	/** An operator, route, bus or driver: each has an index in order of departure. */
	scope: SQL | undefined;
	dates: TravelDates;
	/** The trips that count. Apart from `scope`, so that a slice reads a bounded number of rows whatever it finds. */
	counted?: SQL;
	/** A join that gives each trip at most one row. */
	join?: SQL;
	by?: SQLWrapper[];
	measures: Record<Measure, SQLWrapper>;
	sliceTrips?: number;
}

/** `keys` holds the values of `by`, as text. */
export type TripSums<Measure extends string> = Record<Measure, number> & { keys: string[] };

export const departsIn = ({ from, to }: TravelDates): SQL | undefined =>
	and(gte(trips.departAt, startOfDay(from)), to ? lt(trips.departAt, startOfDay(addDays(to, 1))) : undefined);

/** Adds up trips a few thousand at a time, so that other requests get their turn at the database. */
export const sumTrips = async <Measure extends string>(
	db: Db,
	{
		scope,
		dates,
		counted = sql`true`,
		join,
		by = [],
		measures,
		sliceTrips = SLICE_TRIPS,
	}: TripSumming<Measure>,
): Promise<TripSums<Measure>[]> => {
	const names = Object.keys(measures) as Measure[];
	const keys = by.map((key) => sql`(${key})::text`);
	const sums = names.map((name) => sql`coalesce(sum(${measures[name]}) filter (where ${counted}), 0)`);
	const groups = new Map<string, TripSums<Measure>>();
	let readUntil: Instant | undefined;

	await inSlices(async () => {
		// "With ties" never parts trips that leave together, so the next slice can begin just after the last.
		const rows = await rowsOf<{
			keys: string[];
			sums: number[];
			isCounted: boolean;
			read: number;
			last: number;
		}>(
			db,
			sql`select to_json(array[${sql.join(keys, sql`, `)}]::text[]) as keys,
					json_build_array(${sql.join(sums, sql`, `)}) as sums, bool_or(${counted}) as "isCounted",
					count(*)::int as read, (extract(epoch from max(depart_at)) * 1000)::float8 as last
				from (
					select * from trips
					where ${and(scope, departsIn(dates), readUntil ? gte(trips.departAt, readUntil + 1) : undefined)}
					order by depart_at fetch first ${sql.raw(String(sliceTrips))} rows with ties
				) trips ${join}
				${by.length > 0 ? sql`group by ${sql.join([...by], sql`, `)}` : sql`having count(*) > 0`}`,
		);
		for (const row of rows.filter(({ isCounted }) => isCounted)) {
			const earlier = groups.get(row.keys.join());
			const added = names.map((name, index) => [name, (earlier?.[name] ?? 0) + (row.sums[index] ?? 0)]);
			groups.set(row.keys.join(), { keys: row.keys, ...Object.fromEntries(added) });
		}
		readUntil = Math.max(...rows.map(({ last }) => Math.floor(last)));
		return rows.reduce((count, { read }) => count + read, 0) >= sliceTrips;
	});
	return [...groups.values()];
};

/** The first and last travel dates that `which` has trips on. */
export const travelSpan = async (db: Db, which: SQL | undefined): Promise<DayRange | undefined> => {
	const [span] = await db
		.select({ first: min(trips.departAt), last: max(trips.departAt) })
		.from(trips)
		.where(which);
	return span?.first && span.last ? { from: dayOf(span.first), to: dayOf(span.last) } : undefined;
};

export const isCompleted = sql`trips.state = 'completed'`;
export const isNotCancelled = sql`trips.state <> 'cancelled'`;

export type TripTakings = Takings & { trips: number };

export const TAKINGS: Record<keyof TripTakings, SQLWrapper> = {
	trips: sql`1`,
	seats: trips.seats,
	seatsSold: trips.seatsSold,
	revenue: trips.revenue,
};

export const addTakings = (parts: readonly TripTakings[]): TripTakings =>
	parts.reduce(
		(sum, part) => ({
			trips: sum.trips + part.trips,
			seats: sum.seats + part.seats,
			seatsSold: sum.seatsSold + part.seatsSold,
			revenue: sum.revenue + part.revenue,
		}),
		{ trips: 0, seats: 0, seatsSold: 0, revenue: 0 },
	);

export const rupeesOrNull = (amount: Paise | null): number | null =>
	amount === null ? null : toRupees(amount);

export const figuresView = (takings: TripTakings): Figures => ({
	trips: takings.trips,
	seats: takings.seats,
	seatsSold: takings.seatsSold,
	occupancyPct: occupancyPct(takings),
	revenue: toRupees(takings.revenue),
	averageFare: rupeesOrNull(averageFare(takings)),
	revenuePerSeat: rupeesOrNull(revenuePerSeat(takings)),
});
