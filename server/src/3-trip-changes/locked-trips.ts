import type { SQL } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { type TripRow, trips } from "../1-records/tables/trips";

declare const LOCK: unique symbol;

/** A trip as it was read under its lock, which the transaction holds until it ends. */
export type LockedTrip = TripRow & { readonly [LOCK]: true };

/** Locks in id order, so that two callers never wait for each other. */
export const lockTrips = async (db: Db, which: SQL | undefined): Promise<LockedTrip[]> =>
	(await db.select().from(trips).where(which).orderBy(trips.id).for("no key update")) as LockedTrip[];
