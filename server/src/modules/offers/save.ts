import { DAY, type Instant, MINUTE } from "@bus-console/domain/calendar";
import {
	MAX_OPEN_OFFERS,
	OFFER_SETTINGS,
	type OfferInput,
	offerInput,
	type OfferSetting,
	type OfferStatus,
} from "@bus-console/domain/contract/offers";
import { MAX_DURATION_MIN } from "@bus-console/domain/contract/routes";
import { formatCount } from "@bus-console/domain/money";
import {
	priceAlike,
	resetsSwitches,
	stepSwitches,
	type Switches,
	withoutSwitch,
} from "@bus-console/domain/offers/switches";
import {
	covers,
	placeInWindow,
	switchesItself,
	type Terms,
	termsOf,
	termsView,
} from "@bus-console/domain/offers/terms";
import { and, eq } from "drizzle-orm";

import { lockOperator, ownedBy, referencedRows, type Tenant } from "../../platform/access/tenancy";
import { type Db, only } from "../../platform/database/database";
import { created, edited, refuseStaleEdit } from "../../platform/database/records";
import { conflict, invalid, validated } from "../../platform/http/errors";
import { routes } from "../routes/tables";
import { holdTrips, idsOf, touchTrips } from "../trips/queries";
import { announceLater, TRIPS_ANNOUNCED_AT_ONCE } from "./announcements";
import { isUnexpired, loadOfferBook, type OfferBook, renewOfferBook } from "./book";
import type { TripWithOffers } from "./offered-trips";
import { readOpenTrips } from "./open-trips";
import { readOffer } from "./queries";
import { leftAsTheyWere, storeSwitches } from "./switches";
import { type OfferRow, offers } from "./tables";

/** No trip that left longer ago than this is still selling. */
export const LONGEST_RUN = MAX_DURATION_MIN * MINUTE + DAY;

/** Routes that the offer already has are not checked again, since one may have been deleted since. */
export const requireOwnRoutes = async (
	db: Db,
	tenant: Tenant,
	terms: Terms,
	before?: Terms,
): Promise<void> => {
	await referencedRows(db, tenant, {
		table: routes,
		ids: terms.routeIds.filter((id) => !before?.routeIds.includes(id)),
		field: "routeIds",
		message: "Choose only your own routes",
	});
};

const refuseTooMany = async (db: Db, tenant: Tenant, now: Instant): Promise<void> => {
	const open = await db.$count(
		offers,
		and(ownedBy(offers, tenant), isUnexpired(now), eq(offers.archived, false)),
	);
	if (open > MAX_OPEN_OFFERS)
		throw conflict(
			"too_many_offers",
			`A company can have ${formatCount(MAX_OPEN_OFFERS)} offers that have not expired. Archive some first.`,
		);
};

/** `paused_auto` and `expired` are never chosen, so a client that sends one back changes nothing. */
const settingOf = (status: OfferStatus | undefined): OfferSetting | undefined =>
	OFFER_SETTINGS.find((setting) => setting === status);

/** Covers any save, so that a Last Minute window cannot open unseen while one runs. */
const SAVING_TIME = 5 * MINUTE;

/**
 * Locks the soonest trips, and all of them for an offer with switches, so that no booking steps one halfway through
 * the save. A window that has yet to open needs nothing.
 */
const lockCoveredTrips = async (
	db: Db,
	tenant: Tenant,
	versions: Terms[],
	now: Instant,
): Promise<{ locked: TripWithOffers[]; laterIds: Set<string> }> => {
	const isReached = (trip: TripWithOffers): boolean =>
		versions.some(
			(terms) => covers(terms, trip) && placeInWindow(terms, trip.departAt, now + SAVING_TIME) !== "early",
		);
	const reached = idsOf((await readOpenTrips(db, tenant)).filter(isReached));
	const ids = new Set(versions.some(switchesItself) ? reached : reached.slice(0, TRIPS_ANNOUNCED_AT_ONCE));
	await holdTrips(db, [...ids]);
	return {
		locked: (await readOpenTrips(db, tenant)).filter(({ id }) => ids.has(id)),
		laterIds: new Set(reached.slice(TRIPS_ANNOUNCED_AT_ONCE)),
	};
};

/** Writes an offer with `write`, and brings the trips that it covered or now covers in line. */
const saveOffer = async (
	db: Db,
	tenant: Tenant,
	{ before, terms, now }: { before?: OfferRow; terms: Terms; now: Instant },
	write: () => Promise<OfferRow[]>,
): Promise<OfferRow> => {
	await requireOwnRoutes(db, tenant, terms, before);
	const { locked, laterIds } = await lockCoveredTrips(db, tenant, before ? [before, terms] : [terms], now);
	// A later trip is written now only if its fares depend on it.
	const dueNow = (book: OfferBook, trip: TripWithOffers, next: Switches): Switches =>
		laterIds.has(trip.id) && priceAlike(book, trip.switches, next) ? trip.switches : next;

	// Windows that opened since the job last ran are caught up first, so that history gives their true cause.
	const oldBook = await loadOfferBook(db, tenant, now);
	const offered = await storeSwitches(
		db,
		tenant,
		{ book: oldBook, offered: locked, cause: "clock", now },
		(trip) => dueNow(oldBook, trip, stepSwitches(oldBook, trip, now)),
	);

	const offer = only(await write());
	await refuseTooMany(db, tenant, now);
	await renewOfferBook(db, tenant);
	const book = await loadOfferBook(db, tenant, now);
	const isReset = before !== undefined && resetsSwitches(before, terms);
	// The offer may have left the book, and must not find its old switches if it comes back.
	const compared = [offer, ...book];
	const stepped = await storeSwitches(db, tenant, { book, offered, cause: "offer_saved", now }, (trip) =>
		dueNow(compared, trip, stepSwitches(book, isReset ? withoutSwitch(trip, offer.id) : trip, now)),
	);
	const untouched = leftAsTheyWere(offered, stepped).filter(({ id }) => !laterIds.has(id));
	await touchTrips(db, untouched, now);
	await announceLater(db, tenant, [...laterIds]);
	return offer;
};

export const createOffer = async (
	db: Db,
	tenant: Tenant,
	input: OfferInput,
	now: Instant,
): Promise<OfferRow> => {
	await lockOperator(db, tenant);
	const terms = termsOf(input);
	const setting = settingOf(input.status) ?? "active";
	return saveOffer(db, tenant, { terms, now }, () =>
		db
			.insert(offers)
			.values({ ...terms, ...created(now), operatorId: tenant.operatorId, name: input.name, setting })
			.returning(),
	);
};

export const changeOffer = async (
	db: Db,
	tenant: Tenant,
	id: string,
	{ updatedAt, archived, ...changes }: Partial<OfferInput> & { updatedAt?: string; archived?: boolean },
	now: Instant,
): Promise<OfferRow> => {
	await lockOperator(db, tenant);
	const before = await readOffer(db, id);
	refuseStaleEdit(before, updatedAt);
	const input = validated(offerInput, { name: before.name, ...termsView(before), ...changes });
	const terms = termsOf(input);

	const isArchived = archived ?? before.archived;
	if (isArchived && input.status === "active")
		throw invalid({ status: "Restore this offer before you run it" });
	const wanted = settingOf(input.status) ?? before.setting;
	// Archiving pauses, so that restoring never starts a discount by surprise.
	const setting = isArchived && wanted === "active" ? "paused" : wanted;
	return saveOffer(db, tenant, { before, terms, now }, () =>
		db
			.update(offers)
			.set({
				...terms,
				name: input.name,
				setting,
				archived: isArchived,
				announcedStatus: null,
				...edited(offers, now),
			})
			.where(eq(offers.id, id))
			.returning(),
	);
};
