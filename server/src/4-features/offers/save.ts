import { isDeepStrictEqual } from "node:util";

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
import { resetsSwitches } from "@bus-console/domain/offers/switches";
import { type Terms, termsOf, termsView } from "@bus-console/domain/offers/terms";
import { and, eq } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { created, edited, refuseStaleEdit } from "../../platform/database/records";
import { lockOperator, ownedBy, referencedRows, type Tenant } from "../../platform/database/tenancy";
import { conflict, invalid, validated } from "../../platform/errors";
import { earlierOfferTerms, type OfferRow, offers } from "../../1-records/tables/offers";
import { routes } from "../../1-records/tables/routes";
import { isUnexpired, renewOffersVersion } from "../../2-pricing/current-offers";
import { recordPause } from "./history";
import { readOffer } from "./queries";
import { queueRefresh } from "./refresh";

/** No trip that left longer ago than this is still selling. */
export const LONGEST_RUN = MAX_DURATION_MIN * MINUTE + DAY;

/** Routes that the offer already has are not checked again, since one may have been deleted since. */
export const requireOwnRoutes = async (
	db: Db,
	tenant: Tenant,
	terms: Pick<Terms, "routeIds">,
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

/** Writes an offer with `write`. It touches no trip, since a quote steps the switches for itself. */
const saveOffer = async (
	db: Db,
	tenant: Tenant,
	{ before, terms, now }: { before?: Terms; terms: Terms; now: Instant },
	write: () => Promise<OfferRow[]>,
): Promise<OfferRow> => {
	await requireOwnRoutes(db, tenant, terms, before);
	const offer = only(await write());
	await refuseTooMany(db, tenant, now);
	await renewOffersVersion(db, tenant);
	await queueRefresh(db, tenant, before ? [before, terms] : [terms]);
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
	// A draft or an archived offer is not stepped, so it must not find its old switches when it comes back.
	const isReset = resetsSwitches(before, terms) || isArchived || setting === "draft";
	const earlier = termsOf(termsView(before));
	if (!isDeepStrictEqual(earlier, terms))
		await db
			.insert(earlierOfferTerms)
			.values({ operatorId: tenant.operatorId, offerId: id, terms: earlier, until: now });
	const offer = await saveOffer(db, tenant, { before: earlier, terms, now }, () =>
		db
			.update(offers)
			.set({
				...terms,
				name: input.name,
				setting,
				archived: isArchived,
				resets: before.resets + Number(isReset),
				statusInFeed: null,
				...edited(offers, now),
			})
			.where(eq(offers.id, id))
			.returning(),
	);
	if ((setting === "active") !== (before.setting === "active")) await recordPause(db, offer, now);
	return offer;
};
