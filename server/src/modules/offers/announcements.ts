import { and, inArray } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import type { Job } from "../../platform/jobs";
import type { Services } from "../../platform/services";
import { eachInTurn } from "../../platform/slices";
import { idsOf } from "../trips/queries";
import { readOpenTrips } from "./open-trips";
import { stepAndTouchInSlices } from "./switches";
import { tripAnnouncements } from "./tables";

/** A save rewrites this many trips itself, the soonest first. More would hold up sales. */
export const TRIPS_ANNOUNCED_AT_ONCE = 500;

/** Commits with the save, so a crash loses none. */
export const announceLater = async (db: Db, { operatorId }: Tenant, tripIds: string[]): Promise<void> => {
	if (tripIds.length > 0) await db.insert(tripAnnouncements).values({ operatorId, tripIds });
};

const announceWaiting = async (services: Services, tenant: Tenant): Promise<void> => {
	const { db } = services.database;
	const isOurs = ownedBy(tripAnnouncements, tenant);
	const waiting = await db.select().from(tripAnnouncements).where(isOurs).orderBy(tripAnnouncements.id);
	await stepAndTouchInSlices(services, tenant, [...new Set(waiting.flatMap(({ tripIds }) => tripIds))]);
	await db.delete(tripAnnouncements).where(and(isOurs, inArray(tripAnnouncements.id, idsOf(waiting))));
	// Otherwise the next save would read them all again, inside its transaction.
	await readOpenTrips(db, tenant);
};

export const announceTrips: Job = {
	name: "announce-trips",
	cron: "* * * * *",
	run: async (services) => {
		const tenants = await services.database.db
			.selectDistinct({ operatorId: tripAnnouncements.operatorId })
			.from(tripAnnouncements);
		await eachInTurn(tenants, (tenant) => announceWaiting(services, tenant));
	},
};
