import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import type { Tenant } from "../platform/database/tenancy";
import { found } from "../platform/errors";
import { wholeTrip } from "../1-records/queries/trips";
import { type TripRow, trips } from "../1-records/tables/trips";

declare const LOCK: unique symbol;

/** A trip as it was read under its lock, which the transaction holds until it ends. */
export type LockedTrip = TripRow & { readonly [LOCK]: true };

const asLocked = ({ trip }: { trip: TripRow }): LockedTrip => trip as LockedTrip;

/** Locks in id order, so that two callers never wait for each other. */
const selectLocked = (db: Db, which: SQL | undefined) =>
	db.select({ trip: wholeTrip }).from(trips).where(which).orderBy(trips.id).for("no key update");

export const lockTrips = async (db: Db, which: SQL | undefined): Promise<LockedTrip[]> =>
	(await selectLocked(db, which)).map(asLocked);

const oneTripStatement = prepared((db) =>
	selectLocked(
		db,
		and(
			eq(trips.id, sql.placeholder("id")),
			sql`${trips.operatorId} = coalesce(${sql.placeholder("operatorId")}, ${trips.operatorId})`,
		),
	),
);

/** With an operator, for an id that no guard has checked: another operator's trip is a 404. */
export type TripKey = string | (Tenant & { id: string });

export const lockTrip = async (db: Db, key: TripKey): Promise<LockedTrip> =>
	asLocked(
		found(
			await oneTripStatement(db).execute(
				typeof key === "string" ? { id: key, operatorId: null } : { ...key },
			),
		),
	);
