import { type Day, dayOf, type Instant } from "@bus-console/domain/calendar";
import { and, eq, gte, ne, type SQL } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { boundedCache } from "../../platform/bounded-cache";
import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { type OfferRow, offers, offerVersions } from "./tables";

/** An operator's running and paused offers, oldest first. */
export type OfferBook = readonly OfferRow[];

/** Counted in offers. */
const kept = boundedCache<{ version: string; day: Day; book: OfferBook }>(
	20_000,
	({ book }) => 1 + book.length,
);

export const isUnexpired = (now: Instant): SQL => gte(offers.validTo, dayOf(now));

/** `version` must have just been read from the database, so a kept book is never stale, in any process. */
export const bookAtVersion = async (
	db: Db,
	tenant: Tenant,
	version: string | null | undefined,
	now: Instant,
): Promise<OfferBook> => {
	if (!version) return [];
	const day = dayOf(now);
	const copy = kept.get(tenant.operatorId);
	if (copy?.version === version && copy.day === day) return copy.book;

	const book = await db
		.select()
		.from(offers)
		.where(
			and(ownedBy(offers, tenant), isUnexpired(now), eq(offers.archived, false), ne(offers.setting, "draft")),
		)
		.orderBy(offers.createdAt, offers.id);
	return kept.set(tenant.operatorId, { version, day, book }).book;
};

export const loadOfferBook = async (db: Db, tenant: Tenant, now: Instant): Promise<OfferBook> => {
	const [row] = await db.select().from(offerVersions).where(ownedBy(offerVersions, tenant));
	return bookAtVersion(db, tenant, row?.version, now);
};

/** Call after writing an offer. A version is never reused, so one that is rolled back does no harm. */
export const renewOfferBook = async (db: Db, { operatorId }: Tenant): Promise<void> => {
	const version = newId();
	await db
		.insert(offerVersions)
		.values({ operatorId, version })
		.onConflictDoUpdate({ target: offerVersions.operatorId, set: { version } });
};
