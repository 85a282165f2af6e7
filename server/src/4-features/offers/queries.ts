import type { Instant } from "@bus-console/domain/calendar";
import type { Offer, OfferDetail, OfferStatus } from "@bus-console/domain/contract/offers";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { toRupees } from "@bus-console/domain/money";
import { describeOffer } from "@bus-console/domain/offers/describe";
import { isInForce, statusOf } from "@bus-console/domain/offers/switches";
import { termsView } from "@bus-console/domain/offers/terms";
import { eq, inArray, sum } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import type { Tenant } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import { readRouteNames } from "../../1-records/queries/routes";
import { isAmong } from "../../1-records/queries/trips";
import { offerResults, type OfferRow, offers } from "../../1-records/tables/offers";
import { type CurrentOffers, loadCurrentOffers } from "../../2-pricing/current-offers";
import { readOfferedTrips } from "../../2-pricing/offered-trips";
import { readArchivedRoutes } from "./archived-routes";
import { readStatusCounts, readSwitchCounts, type SwitchCounts } from "./switch-counts";

export const readOffer = async (db: Db, id: string): Promise<OfferRow> =>
	found(await db.select().from(offers).where(eq(offers.id, id)));

const viewsWith = async (
	db: Db,
	rows: readonly OfferRow[],
	counts: SwitchCounts,
	now: Instant,
): Promise<Offer[]> => {
	const names = await readRouteNames(
		db,
		rows.flatMap((row) => row.routeIds),
	);
	return rows.map((row) => ({
		...recordView(row),
		...termsView(row),
		operatorId: row.operatorId,
		name: row.name,
		status: statusOf(row, counts.get(row.id), now),
		archived: row.archived,
		summary: describeOffer(row, (routeId) =>
			names.has(routeId) ? routeLabel(names.get(routeId)!) : undefined,
		),
	}));
};

/** The offers' terms and their status as of `now`, in the order given. An archived offer is never `active`. */
export const offerViews = async (
	db: Db,
	tenant: Tenant,
	rows: readonly OfferRow[],
	now: Instant,
): Promise<Offer[]> => viewsWith(db, rows, await readStatusCounts(db, tenant, rows, now), now);

/** With the figures that only the operator's office sees. */
export const offerDetailViews = async (
	db: Db,
	tenant: Tenant,
	rows: readonly OfferRow[],
	now: Instant,
): Promise<OfferDetail[]> => {
	const counts = await readSwitchCounts(db, tenant, rows, now);
	const archived = await readArchivedRoutes(db, rows);
	const totals = await db
		.select({
			offerId: offerResults.offerId,
			seats: sum(offerResults.seats).mapWith(Number),
			revenue: sum(offerResults.revenue).mapWith(Number),
			discount: sum(offerResults.discount).mapWith(Number),
		})
		.from(offerResults)
		.where(
			inArray(
				offerResults.offerId,
				rows.map(({ id }) => id),
			),
		)
		.groupBy(offerResults.offerId);
	return (await viewsWith(db, rows, counts, now)).map((view) => {
		const { seats = 0, revenue = 0, discount = 0 } = totals.find(({ offerId }) => offerId === view.id) ?? {};
		const count = counts.get(view.id);
		return {
			...view,
			archivedRoutes: view.routeIds.flatMap((id) =>
				archived.has(id) ? { id, label: archived.get(id)! } : [],
			),
			switches: typeof count === "object" ? count : null,
			results: { seats, revenue: toRupees(revenue), discount: toRupees(discount) },
		};
	});
};

export const offersWithStatus = async (
	db: Db,
	tenant: Tenant,
	current: CurrentOffers,
	status: OfferStatus,
	now: Instant,
): Promise<CurrentOffers> => {
	const counts = await readStatusCounts(db, tenant, current, now);
	return current.filter((row) => statusOf(row, counts.get(row.id), now) === status);
};

/** Tells `active` from `paused_auto`, which no column holds. */
export const offerIdsWithStatus = async (
	db: Db,
	tenant: Tenant,
	status: "active" | "paused_auto",
	now: Instant,
): Promise<string[]> => {
	const current = await loadCurrentOffers(db, tenant, now);
	return (await offersWithStatus(db, tenant, current, status, now)).map(({ id }) => id);
};

/** For each trip's id, the ids of the offers that are on for it, for any segment, oldest first. */
export const offersOnForTrips = async (
	db: Db,
	tenant: Tenant,
	wanted: readonly { id: string }[],
	now: Instant,
): Promise<Map<string, string[]>> => {
	const current = await loadCurrentOffers(db, tenant, now);
	const offered = await readOfferedTrips(db, isAmong(wanted));
	return new Map(
		offered.map((trip) => [trip.id, current.filter((row) => isInForce(row, trip, now)).map(({ id }) => id)]),
	);
};
