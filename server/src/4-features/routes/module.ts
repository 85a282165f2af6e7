import { removalEndpoints } from "@bus-console/domain/contract/removals";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { cityKey } from "@bus-console/domain/towns";
import { and, eq, ilike, or, type SQL, sql } from "drizzle-orm";

import { containing } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import {
	type ListedRoute,
	readRoute,
	routeDetail,
	routeView,
	selectListedRoutes,
} from "../../1-records/queries/routes";
import { towns } from "../../1-records/queries/towns";
import { routePlans, routes } from "../../1-records/tables/routes";
import { copyRoute, createRoute } from "./create";
import { editRoute, previewEdit } from "./edit";
import { removalOfRoute, removeRoute } from "./remove";
import { estimateRoute } from "./routing";

const byCities = keyset<ListedRoute>({
	by: [routes.origin, routes.destination, routes.id],
	keyOf: ({ route: row }) => [row.origin, row.destination, row.id],
	updatedAt: routes.updatedAt,
});

/** "Bangalore" also finds Bengaluru. */
const mentions = (word: string): SQL | undefined => {
	const [pattern, town] = [containing(word), towns().find(word)];
	return or(
		...[routes.origin, routes.destination, routes.nickname].map((column) => ilike(column, pattern)),
		town && sql`${cityKey(town)} = any(string_to_array(${routes.routeKey}, '>'))`,
		sql`exists (select from jsonb_array_elements(${routePlans.stops}) stop where stop->>'name' ilike ${pattern})`,
	);
};

const list = route(routeEndpoints.list, async ({ db, actor, query }) => {
	const words = (query.q ?? "").split(/[\s,()–-]+/).filter((word) => word && word.toLowerCase() !== "to");
	const rows = await selectListedRoutes(db)
		.where(
			and(
				ownedBy(routes, actor),
				eq(routes.archived, query.archived),
				...words.map(mentions),
				byCities.where(query),
			),
		)
		.orderBy(...byCities.order)
		.limit(query.limit + 1);
	return byCities.page(rows, query, routeView);
});

const create = route(routeEndpoints.create, async ({ db, actor, body, now }) =>
	routeDetail(db, await createRoute(db, actor, body, now)),
);

const read = route(routeEndpoints.read, async ({ db, params }) =>
	routeDetail(db, await readRoute(db, params.id)),
);

const update = route(routeEndpoints.update, async ({ db, actor, params: { id }, body, now }) => {
	const { clashes, ...stored } = await editRoute(db, actor, { id, changes: body }, now);
	return { ...(await routeDetail(db, stored)), clashes };
});

const preview = route(routeEndpoints.preview, ({ db, actor, params: { id }, body, now }) =>
	previewEdit(db, actor, { id, changes: body }, now),
);

const duplicate = route(routeEndpoints.duplicate, async ({ db, actor, params: { id }, now }) =>
	routeDetail(db, await copyRoute(db, actor, { id, isReturn: false }, now)),
);

const makeReturn = route(routeEndpoints.makeReturn, async ({ db, actor, params: { id }, now }) =>
	routeDetail(db, await copyRoute(db, actor, { id, isReturn: true }, now)),
);

const removal = route(removalEndpoints.route, ({ db, actor, params }) =>
	removalOfRoute(db, actor, params.id),
);

const remove = route(routeEndpoints.remove, ({ db, actor, params, now }) =>
	removeRoute(db, actor, params.id, now),
);

const estimate = route(
	stopEndpoints.estimate,
	({ services, body }) => estimateRoute(services.config.ROUTING_URL, body.stops),
	{ ownTransaction: true },
);

export const routesModule: Module = {
	routes: [list, create, read, update, preview, duplicate, makeReturn, removal, remove, estimate],
};
