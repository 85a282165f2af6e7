import { type Instant, SECOND } from "@bus-console/domain/calendar";
import type { ADMIN } from "@bus-console/domain/contract/endpoint";
import { type Endpoint, type ReplyOf } from "@bus-console/domain/contract/endpoint";
import { type OfferDetail, offerEndpoints, type OfferStatus } from "@bus-console/domain/contract/offers";
import { and, eq, inArray, not, type SQL, sql } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Module } from "../../platform/http/module";
import { type Call, route, type Route } from "../../platform/http/route";
import { type OfferRow, offers } from "../../1-records/tables/offers";
import { isUnexpired } from "../../2-pricing/current-offers";
import { boardRoutes } from "./board";
import { historyRoutes, pruneHistory } from "./history";
import { stepOffers } from "./job";
import { offerDetailViews, offerIdsWithStatus, readOffer } from "./queries";
import { finishRefreshes, refreshTrips } from "./refresh";
import { offerResultsRoute } from "./results";
import { changeOffer, createOffer } from "./save";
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

/** After this long, a save answers and leaves the rest of its trips to the job. */
const REFRESH_WAIT = SECOND / 2;

/** A call that saves an offer, and then refreshes its trips outside the save's transaction. */
const saving = <E extends Endpoint & { access: typeof ADMIN }>(
	endpoint: E,
	save: (call: Call<E>) => Promise<ReplyOf<E>>,
): Route =>
	route(
		endpoint,
		async (call) => {
			const { services, actor, transact } = call;
			const reply = await transact((db) => save({ ...call, db }));
			await refreshTrips(services, actor as Tenant, AbortSignal.timeout(REFRESH_WAIT)).catch((err: unknown) =>
				services.log.error({ err }, "the offer is saved, and its trips are left to the job"),
			);
			return reply;
		},
		{ ownTransaction: true },
	);

const create = saving(offerEndpoints.create, async ({ db, actor, body, now }) =>
	detailOf(db, await createOffer(db, actor, body, now), now),
);

const read = route(offerEndpoints.read, async ({ db, params, now }) =>
	detailOf(db, await readOffer(db, params.id), now),
);

const update = saving(offerEndpoints.update, async ({ db, actor, params, body, now }) =>
	detailOf(db, await changeOffer(db, actor, params.id, body, now), now),
);

const archive = saving(offerEndpoints.archive, async ({ db, actor, params, now }) => {
	await changeOffer(db, actor, params.id, { archived: true }, now);
});

export const offersModule: Module = {
	routes: [
		list,
		create,
		read,
		update,
		archive,
		offerResultsRoute,
		...trialRoutes,
		...boardRoutes,
		...historyRoutes,
	],
	jobs: [stepOffers, finishRefreshes, pruneHistory],
};
