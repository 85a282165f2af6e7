import { type Instant, toIsoOrNull } from "@bus-console/domain/calendar";
import { and, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Db } from "../platform/database/database";
import { edited, touched } from "../platform/database/records";
import { isAmong } from "../1-records/queries/trips";
import { type TripRow, trips } from "../1-records/tables/trips";
import type { LockedTrip } from "./locked-trips";

export interface Rewrite {
	trip: LockedTrip;
	after: TripRow;
}

const COLUMNS = getTableColumns(trips);
const FIELDS = Object.keys(COLUMNS) as (keyof TripRow)[];

const jsonOf = (trip: TripRow, field: keyof TripRow): unknown =>
	COLUMNS[field].getSQLType().startsWith("timestamp")
		? toIsoOrNull(trip[field] as Instant | null)
		: trip[field];

/** One statement, however many trips. */
export const writeTrips = async (
	db: Db,
	rewrites: Rewrite[],
	{ now, isEdit }: { now: Instant; isEdit?: boolean },
): Promise<void> => {
	const fields = FIELDS.filter((field) => rewrites.some(({ trip, after }) => trip[field] !== after[field]));
	const sent: typeof fields = ["id", ...fields];
	const rows = rewrites.map(({ after }) =>
		Object.fromEntries(sent.map((field) => [toSnakeCase(field), jsonOf(after, field)])),
	);
	const values = fields.map((field) => [field, sql`changed.${sql.identifier(toSnakeCase(field))}`]);
	await db
		.update(trips)
		.set({ ...Object.fromEntries(values), ...(isEdit ? edited : touched)(trips, now) })
		.from(sql`json_populate_recordset(null::trips, ${JSON.stringify(rows)}::text::json) changed`)
		.where(and(isAmong(rewrites.map(({ trip }) => trip)), sql`${trips.id} = changed.id`));
};
