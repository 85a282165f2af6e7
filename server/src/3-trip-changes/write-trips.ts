import { type Instant, toIso } from "@bus-console/domain/calendar";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { nameOf, rowsAsJson } from "../platform/database/many-rows";
import { prepared } from "../platform/database/prepared";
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

interface Shape {
	fields: (keyof TripRow)[];
	isEdit: boolean | undefined;
}

const update = (db: Db, { fields, isEdit }: Shape, which: SQL) => {
	const values = fields.map((field) => [field, sql`changed.${sql.identifier(nameOf(COLUMNS[field]))}`]);
	return db
		.update(trips)
		.set({ ...Object.fromEntries(values), ...(isEdit ? edited : touched)(trips, sql.placeholder("now")) })
		.from(sql`json_populate_recordset(null::trips, ${sql.placeholder("rows")}::text::json) changed`)
		.where(and(which, sql`${trips.id} = changed.id`));
};

const oneTripStatement = prepared((db, shape: Shape) =>
	update(db, shape, eq(trips.id, sql.placeholder("id"))),
);

/** One statement, however many trips. */
export const writeTrips = async (
	db: Db,
	rewrites: Rewrite[],
	{ now, isEdit }: { now: Instant; isEdit?: boolean },
): Promise<void> => {
	const fields = FIELDS.filter((field) => rewrites.some(({ trip, after }) => trip[field] !== after[field]));
	const rows = rowsAsJson(
		trips,
		rewrites.map(({ after }) => after),
		["id", ...fields],
	);
	const shape = { fields, isEdit };
	// Which plan suits many trips depends on how many, so only the statement for one is kept.
	const statement =
		rewrites.length === 1
			? oneTripStatement(db, shape)
			: update(db, shape, isAmong(rewrites.map(({ trip }) => trip)));
	await statement.execute({ id: rewrites[0]?.trip.id, rows, now: toIso(now) });
};
