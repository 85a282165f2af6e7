import type { Route, RouteDetail } from "@bus-console/domain/contract/routes";
import { toRupees } from "@bus-console/domain/money";
import { and, eq, getTableColumns, ne, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import { type PlanRow, routePlans, type RouteRow, routes } from "../tables/routes";

export interface RouteWithPlan {
	route: RouteRow;
	plan: PlanRow;
}

export const selectRoutes = (db: Db) =>
	db
		.select({ route: routes, plan: routePlans })
		.from(routes)
		.innerJoin(routePlans, eq(routePlans.id, routes.planId));

export interface ListedRoute {
	route: RouteRow;
	plan: Omit<PlanRow, "roadLine">;
}

const { roadLine, ...planWithoutRoad } = getTableColumns(routePlans);

/** For lists, which never draw the road line and so need not read it. */
export const selectListedRoutes = (db: Db) =>
	db
		.select({ route: routes, plan: planWithoutRoad })
		.from(routes)
		.innerJoin(routePlans, eq(routePlans.id, routes.planId));

export const readRoute = async (db: Db, id: string): Promise<RouteWithPlan> =>
	found(await selectRoutes(db).where(eq(routes.id, id)));

export const readPlan = async (db: Db, id: string): Promise<PlanRow> =>
	found(await db.select().from(routePlans).where(eq(routePlans.id, id)));

export const routeView = ({ route, plan }: ListedRoute): Route => ({
	...recordView(route),
	operatorId: route.operatorId,
	origin: route.origin,
	originState: route.originState,
	destination: route.destination,
	destinationState: route.destinationState,
	nickname: route.nickname,
	usualDeparture: route.usualDeparture,
	distanceKm: plan.distanceKm,
	durationMin: plan.durationMin,
	fare: toRupees(route.fare),
	stops: plan.stops,
	archived: route.archived,
});

const findReturn = async (db: Db, route: RouteRow): Promise<string | null> => {
	const [other] = await db
		.select({ id: routes.id })
		.from(routes)
		.where(
			and(
				ownedBy(routes, route),
				eq(routes.routeKey, route.routeKey.split(">").reverse().join(">")),
				eq(routes.nickname, route.nickname),
				eq(routes.archived, false),
				ne(routes.id, route.id),
			),
		)
		.orderBy(routes.id)
		.limit(1);
	return other?.id ?? null;
};

export const routeDetail = async (db: Db, stored: RouteWithPlan): Promise<RouteDetail> => ({
	...routeView(stored),
	roadLine: stored.plan.roadLine,
	returnRouteId: await findReturn(db, stored.route),
});

export type RouteNames = Map<string, { origin: string; destination: string; nickname: string }>;

export const readRouteNames = async (db: Db, routeIds: string[]): Promise<RouteNames> => {
	if (routeIds.length === 0) return new Map();
	const rows = await db
		.select({
			id: routes.id,
			origin: routes.origin,
			destination: routes.destination,
			nickname: routes.nickname,
		})
		.from(routes)
		.where(sql`${routes.id} = any(${uuidArray([...new Set(routeIds)])})`);
	return new Map(rows.map(({ id, ...names }) => [id, names]));
};
