import { eq, type SQL, sql } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import { found } from "../platform/errors";
import { type TripRow, trips } from "../1-records/tables/trips";

declare const LOCK: unique symbol;

/** A trip as it was read under its lock, which the transaction holds until it ends. */
export type LockedTrip = TripRow & { readonly [LOCK]: true };

/** Locks in id order, so that two callers never wait for each other. */
const selectLocked = (db: Db, which: SQL | undefined) =>
	db.select().from(trips).where(which).orderBy(trips.id).for("no key update");

export const lockTrips = async (db: Db, which: SQL | undefined): Promise<LockedTrip[]> =>
	(await selectLocked(db, which)) as LockedTrip[];

const oneTripStatement = prepared((db) => selectLocked(db, eq(trips.id, sql.placeholder("id"))));

export const lockTrip = async (db: Db, id: string): Promise<LockedTrip> =>
	found(await oneTripStatement(db).execute({ id })) as LockedTrip;
