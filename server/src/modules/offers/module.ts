import type { Instant } from "@bus-console/domain/calendar";
import { type OfferDetail, offerEndpoints, type OfferStatus } from "@bus-console/domain/contract/offers";
import { and, eq, inArray, not, type SQL, sql } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { type Db, only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { announceTrips } from "./announcements";
import { boardRoutes } from "./board";
import { isUnexpired } from "./book";
import { stepOffers } from "./job";
import { offerDetailViews, offerIdsWithStatus, readOffer } from "./queries";
import { changeOffer, createOffer } from "./save";
import { type OfferRow, offers } from "./tables";
import { trialRoutes } from "./trials";

const newestFirst = keyset<OfferRow>({
	by: [offers.createdAt, offers.id],
	keyOf: (row) => [row.createdAt, row.id],
	updatedAt: offers.updatedAt,
	descending: true,
});

const detailOf = async (db: Db, row: OfferRow, now: Instant): Promise<OfferDetail> =>
	only(await offerDetailViews(db, row, [row], now));

const hasStatus = async (
	db: Db,
	tenant: Tenant,
	status: OfferStatus,
	now: Instant,
): Promise<SQL | undefined> => {
	if (status === "expired") return not(isUnexpired(now));
	if (status === "draft" || status === "paused") return and(isUnexpired(now), eq(offers.setting, status));
	return inArray(offers.id, await offerIdsWithStatus(db, tenant, status, now));
};

const list = route(offerEndpoints.list, async ({ db, actor, query, now }) => {
	const rows = await db
		.select()
		.from(offers)
		.where(
			and(
				ownedBy(offers, actor),
				eq(offers.archived, query.archived),
				query.status && (await hasStatus(db, actor, query.status, now)),
				query.type && eq(offers.type, query.type),
				query.routeId
					? sql`(${offers.routeIds} = '{}' or ${query.routeId} = any(${offers.routeIds}))`
					: undefined,
				newestFirst.where(query),
			),
		)
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	const page = newestFirst.page(rows, query, (row) => row);
	return { ...page, items: await offerDetailViews(db, actor, page.items, now) };
});

const create = route(offerEndpoints.create, async ({ db, actor, body, now }) =>
	detailOf(db, await createOffer(db, actor, body, now), now),
);

const read = route(offerEndpoints.read, async ({ db, params, now }) =>
	detailOf(db, await readOffer(db, params.id), now),
);

const update = route(offerEndpoints.update, async ({ db, actor, params, body, now }) =>
	detailOf(db, await changeOffer(db, actor, params.id, body, now), now),
);

const archive = route(offerEndpoints.archive, async ({ db, actor, params, now }) => {
	await changeOffer(db, actor, params.id, { archived: true }, now);
});

export const offersModule: Module = {
	routes: [list, create, read, update, archive, ...trialRoutes, ...boardRoutes],
	jobs: [stepOffers, announceTrips],
};
