import type { Instant } from "@bus-console/domain/calendar";
import type { Terms } from "@bus-console/domain/offers/terms";
import { and, eq, or, sql } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn, inSlices } from "../../platform/slices";
import { isAmong } from "../../1-records/queries/trips";
import { offerRefreshes } from "../../1-records/tables/offers";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { hasWindowOpened, isCovered, readOfferedPage } from "../../2-pricing/offered-trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { tripsSteppedAtOnce } from "../../3-trip-changes/switches";

const TRIPS_PER_SLICE = 100;
/** However slow the machine. That is the 500 soonest trips, unless over ten self-switching offers share a route. */
const LEAST_SLICES = 5;

/** Commits with the save, so a crash loses nothing. Prices never wait for the refresh. */
export const queueRefresh = async (db: Db, { operatorId }: Tenant, terms: Terms[]): Promise<void> => {
	const fresh = { id: newId(), cursor: null };
	await db
		.insert(offerRefreshes)
		.values({ ...fresh, operatorId, terms })
		.onConflictDoUpdate({
			target: offerRefreshes.operatorId,
			set: {
				...fresh,
				terms: sql`(select jsonb_agg(distinct one) from jsonb_array_elements(${offerRefreshes.terms} || excluded.terms) one)`,
			},
		});
};

/** Answers whether there may be more to do. */
const refreshSlice = async (db: Db, tenant: Tenant, now: Instant): Promise<boolean> => {
	const [refresh] = await db.select().from(offerRefreshes).where(ownedBy(offerRefreshes, tenant));
	if (!refresh) return false;
	// A trip that has left the window is included, since the channel may not have been told yet.
	const isReached = refresh.terms.map((terms) => and(isCovered(terms), hasWindowOpened(terms, now)));
	const { items, nextCursor } = await readOfferedPage(db, and(ownedBy(trips, tenant), or(...isReached)), {
		cursor: refresh.cursor ?? undefined,
		limit: Math.min(TRIPS_PER_SLICE, tripsSteppedAtOnce(await loadCurrentOffers(db, tenant, now))),
	});
	await changeTrips(db, isAmong(items), { now }, toEach());

	// A save made meanwhile has changed the id, and starts again from the soonest trip.
	const isSame = and(ownedBy(offerRefreshes, tenant), eq(offerRefreshes.id, refresh.id));
	if (nextCursor) await db.update(offerRefreshes).set({ cursor: nextCursor }).where(isSame);
	else await db.delete(offerRefreshes).where(isSame);
	return true;
};

/** Steps the trips that saved offers reach and shows them to the channel again, soonest first, with sales in between. */
export const refreshTrips = (
	{ database, clock }: Services,
	tenant: Tenant,
	enough?: AbortSignal,
): Promise<void> => {
	let slices = 0;
	return inSlices(async () => {
		const hasMore = await database.transaction((db) => refreshSlice(db, tenant, clock()));
		return hasMore && (++slices < LEAST_SLICES || !enough?.aborted);
	});
};

export const finishRefreshes: Job = {
	name: "refresh-offer-trips",
	cron: "* * * * *",
	run: async (services) =>
		eachInTurn(
			await services.database.db.select({ operatorId: offerRefreshes.operatorId }).from(offerRefreshes),
			(tenant) => refreshTrips(services, tenant),
		),
};
