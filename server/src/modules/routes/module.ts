import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { toPaise } from "@bus-console/domain/money";
import { cityPairKey } from "@bus-console/domain/towns";
import { and, eq } from "drizzle-orm";

import { ownedBy } from "../../platform/access/tenancy";
import { newId } from "../../platform/database/columns";
import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created } from "../../platform/database/records";
import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { towns } from "../cities/towns";
import { readRoute, routeView, type RouteWithPlan, selectRoutes } from "./queries";
import { routePlans, routes } from "./tables";

const byCities = keyset<RouteWithPlan>({
	by: [routes.origin, routes.destination, routes.id],
	keyOf: ({ route: row }) => [row.origin, row.destination, row.id],
	updatedAt: routes.updatedAt,
});

const list = route(routeEndpoints.list, async ({ db, actor, query }) => {
	const rows = await selectRoutes(db)
		.where(and(ownedBy(routes, actor), eq(routes.archived, query.archived), byCities.where(query)))
		.orderBy(...byCities.order)
		.limit(query.limit + 1);
	return byCities.page(rows, query, routeView);
});

const create = route(routeEndpoints.create, async ({ db, actor: { operatorId }, body, now }) => {
	const id = newId();
	const origin = towns().resolve(body.origin, body.originState);
	const destination = towns().resolve(body.destination, body.destinationState);
	const stops = body.stops.map((stop, order) => ({
		...stop,
		id: stop.id ?? newId(),
		landmark: stop.landmark ?? "",
		order,
	}));
	const plan = only(
		await db
			.insert(routePlans)
			.values({ operatorId, routeId: id, distanceKm: body.distanceKm, durationMin: body.durationMin, stops })
			.returning(),
	);
	const row = only(
		await db
			.insert(routes)
			.values({
				id,
				operatorId,
				origin: origin.name,
				originState: origin.state,
				destination: destination.name,
				destinationState: destination.state,
				routeKey: cityPairKey(origin, destination),
				planId: plan.id,
				fare: toPaise(body.fare),
				...created(now),
			})
			.returning(),
	);
	return routeView({ route: row, plan });
});

const read = route(routeEndpoints.read, async ({ db, params }) => routeView(await readRoute(db, params.id)));

export const routesModule: Module = { routes: [list, create, read] };
