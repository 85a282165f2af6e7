import { eq, inArray } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { tripAlerts } from "../../1-records/tables/tracking";

export type AlertRow = typeof tripAlerts.$inferSelect;

export const readAlerts = (db: Db, tripIds: string[]): Promise<AlertRow[]> =>
	db.select().from(tripAlerts).where(inArray(tripAlerts.tripId, tripIds));

export const forgetAlerts = async (db: Db, tripId: string): Promise<void> => {
	await db.delete(tripAlerts).where(eq(tripAlerts.tripId, tripId));
};
