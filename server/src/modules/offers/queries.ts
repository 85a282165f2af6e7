import type { Instant } from "@bus-console/domain/calendar";
import type { Offer, OfferDetail, OfferStatus } from "@bus-console/domain/contract/offers";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { toRupees } from "@bus-console/domain/money";
import { describeOffer } from "@bus-console/domain/offers/describe";
import { countSwitches, isInForce, statusOf, type SwitchCount } from "@bus-console/domain/offers/switches";
import { expiresAt, switchesItself, termsView } from "@bus-console/domain/offers/terms";
import { eq, inArray } from "drizzle-orm";

import type { Tenant } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/http/errors";
import { isAmong } from "../trips/queries";
import { loadOfferBook, type OfferBook } from "./book";
import { readOfferedTrips, readRouteNames } from "./offered-trips";
import { readOpenTrips } from "./open-trips";
import { offerResults, type OfferRow, offers } from "./tables";

export type SwitchCounts = Map<string, SwitchCount>;

/** One trip that an offer is on for proves it active. */
export const ENOUGH_FOR_A_STATUS = 1;

export const readOffer = async (db: Db, id: string): Promise<OfferRow> =>
	found(await db.select().from(offers).where(eq(offers.id, id)));

/** For the running, self-switching offers among `rows`. */
export const readSwitchCounts = async (
	db: Db,
	tenant: Tenant,
	rows: readonly OfferRow[],
	now: Instant,
	mostOn?: number,
): Promise<SwitchCounts> => {
	const automatic = rows.filter(
		(row) => switchesItself(row) && row.setting === "active" && now < expiresAt(row),
	);
	const open = automatic.length > 0 ? await readOpenTrips(db, tenant) : [];
	return new Map(automatic.map((row) => [row.id, countSwitches(row, open, now, mostOn)]));
};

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
): Promise<Offer[]> =>
	viewsWith(db, rows, await readSwitchCounts(db, tenant, rows, now, ENOUGH_FOR_A_STATUS), now);

/** With the figures that only the operator's office sees. */
export const offerDetailViews = async (
	db: Db,
	tenant: Tenant,
	rows: readonly OfferRow[],
	now: Instant,
): Promise<OfferDetail[]> => {
	const counts = await readSwitchCounts(db, tenant, rows, now);
	const totals = await db
		.select()
		.from(offerResults)
		.where(
			inArray(
				offerResults.offerId,
				rows.map(({ id }) => id),
			),
		);
	return (await viewsWith(db, rows, counts, now)).map((view) => {
		const { seats = 0, revenue = 0, discount = 0 } = totals.find(({ offerId }) => offerId === view.id) ?? {};
		return {
			...view,
			switches: counts.get(view.id) ?? null,
			results: { seats, revenue: toRupees(revenue), discount: toRupees(discount) },
		};
	});
};

export const offersWithStatus = async (
	db: Db,
	tenant: Tenant,
	book: OfferBook,
	status: OfferStatus,
	now: Instant,
): Promise<OfferBook> => {
	const counts = await readSwitchCounts(db, tenant, book, now, ENOUGH_FOR_A_STATUS);
	return book.filter((row) => statusOf(row, counts.get(row.id), now) === status);
};

/** Tells `active` from `paused_auto`, which no column holds. */
export const offerIdsWithStatus = async (
	db: Db,
	tenant: Tenant,
	status: "active" | "paused_auto",
	now: Instant,
): Promise<string[]> => {
	const book = await loadOfferBook(db, tenant, now);
	return (await offersWithStatus(db, tenant, book, status, now)).map(({ id }) => id);
};

/** For each trip's id, the ids of the offers that are on for it, for any segment, oldest first. */
export const offersOnForTrips = async (
	db: Db,
	tenant: Tenant,
	wanted: readonly { id: string }[],
	now: Instant,
): Promise<Map<string, string[]>> => {
	const book = await loadOfferBook(db, tenant, now);
	const offered = await readOfferedTrips(db, isAmong(wanted));
	return new Map(
		offered.map((trip) => [trip.id, book.filter((row) => isInForce(row, trip, now)).map(({ id }) => id)]),
	);
};
