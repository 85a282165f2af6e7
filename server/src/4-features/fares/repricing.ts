import type { Instant } from "@bus-console/domain/calendar";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { insertMany } from "../../platform/database/many-rows";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn, inSlices } from "../../platform/slices";
import { idsOf } from "../../1-records/queries/trips";
import { repricings } from "../../1-records/tables/fares";
import { earliestDay, loadTariffs } from "../../2-pricing/tariffs";
import { changeTrips } from "../../3-trip-changes/change-trips";
import { isOpenOn, isScheduled, type NamedRoute, repricingsUnder } from "./change";
import { keptSince } from "./kept-fares";

/** Commits with the save, so a crash loses nothing. */
export const queueRepricing = (db: Db, { operatorId }: Tenant, slices: NamedRoute[][]): Promise<void> =>
	insertMany(
		db,
		repricings,
		slices.map((routes) => ({ operatorId, routeIds: idsOf(routes) })),
	);

/** Answers whether there may be more to do. */
const repriceSlice = async (db: Db, tenant: Tenant, now: Instant): Promise<boolean> => {
	await lockOperator(db, tenant);
	const [slice] = await db.select().from(repricings).where(ownedBy(repricings, tenant)).limit(1);
	if (!slice) return false;
	const routes = slice.routeIds.map((id) => ({ id }));
	await changeTrips(db, isOpenOn(tenant, routes), { now }, async (open) => {
		const scheduled = open.filter(isScheduled);
		const tariffs = await loadTariffs(db, tenant, slice.routeIds, earliestDay(scheduled, keptSince(now)));
		return repricingsUnder(tariffs, scheduled).map(({ trip, next }) => ({ trip, set: next }));
	});
	await db.delete(repricings).where(eq(repricings.id, slice.id));
	return true;
};

/** Gives the trips of the queued routes their new fares, a few routes at a time, with sales in between. */
export const repriceTrips = ({ database, clock }: Services, tenant: Tenant): Promise<void> =>
	inSlices(() => database.transaction((db) => repriceSlice(db, tenant, clock())));

export const finishRepricings: Job = {
	name: "reprice-trips",
	cron: "* * * * *",
	run: async (services) =>
		eachInTurn(
			await services.database.db.selectDistinct({ operatorId: repricings.operatorId }).from(repricings),
			(tenant) => repriceTrips(services, tenant),
		),
};
