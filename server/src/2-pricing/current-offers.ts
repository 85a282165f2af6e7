import { type Day, dayOf, type Instant } from "@bus-console/domain/calendar";
import { and, eq, gte, ne, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { newId } from "../platform/database/columns";
import { type Db, oncePer } from "../platform/database/database";
import { ownedBy, type Tenant } from "../platform/database/tenancy";
import { type OfferRow, offers, offerVersions } from "../1-records/tables/offers";

/** An operator's running and paused offers, oldest first. */
export type CurrentOffers = readonly OfferRow[];

/** Counted in offers. */
const kept = new LRUCache<string, { version: string; day: Day; current: CurrentOffers }>({
	maxSize: 20_000,
	sizeCalculation: ({ current }) => 1 + current.length,
});

export const isUnexpired = (now: Instant): SQL => gte(offers.validTo, dayOf(now));

/** `version` must have just been read from the database, so a kept copy is never stale, in any process. */
export const offersAtVersion = async (
	db: Db,
	tenant: Tenant,
	version: string | null | undefined,
	now: Instant,
): Promise<CurrentOffers> => {
	if (!version) return [];
	const day = dayOf(now);
	const copy = kept.get(tenant.operatorId);
	if (copy?.version === version && copy.day === day) return copy.current;

	const current = await db
		.select()
		.from(offers)
		.where(
			and(ownedBy(offers, tenant), isUnexpired(now), eq(offers.archived, false), ne(offers.setting, "draft")),
		)
		.orderBy(offers.createdAt, offers.id);
	kept.set(tenant.operatorId, { version, day, current });
	return current;
};

/** For a query that reads the version along with something else. */
export const offersVersionOf = (operatorId: SQLWrapper): SQL<string | null> =>
	sql`(select version from offer_versions where operator_id = ${operatorId})`;

const versionStatement = oncePer((db: Db) =>
	db
		.select()
		.from(offerVersions)
		.where(eq(offerVersions.operatorId, sql.placeholder("operatorId")))
		.prepare("offers_version"),
);

export const loadCurrentOffers = async (db: Db, tenant: Tenant, now: Instant): Promise<CurrentOffers> => {
	const [row] = await versionStatement(db).execute({ operatorId: tenant.operatorId });
	return offersAtVersion(db, tenant, row?.version, now);
};

/** Call after writing an offer. A version is never reused, so one that is rolled back does no harm. */
export const renewOffersVersion = async (db: Db, { operatorId }: Tenant): Promise<void> => {
	const version = newId();
	await db
		.insert(offerVersions)
		.values({ operatorId, version })
		.onConflictDoUpdate({ target: offerVersions.operatorId, set: { version } });
};
