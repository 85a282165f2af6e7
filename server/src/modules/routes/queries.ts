import type { Route } from "@bus-console/domain/contract/routes";
import { toRupees } from "@bus-console/domain/money";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/http/errors";
import { type PlanRow, routePlans, type RouteRow, routes } from "./tables";

export interface RouteWithPlan {
	route: RouteRow;
	plan: PlanRow;
}

export const selectRoutes = (db: Db) =>
	db
		.select({ route: routes, plan: routePlans })
		.from(routes)
		.innerJoin(routePlans, eq(routePlans.id, routes.planId));

export const readRoute = async (db: Db, id: string): Promise<RouteWithPlan> =>
	found(await selectRoutes(db).where(eq(routes.id, id)));

export const readPlan = async (db: Db, id: string): Promise<PlanRow> =>
	found(await db.select().from(routePlans).where(eq(routePlans.id, id)));

export const routeView = ({ route, plan }: RouteWithPlan): Route => ({
	...recordView(route),
	operatorId: route.operatorId,
	origin: route.origin,
	originState: route.originState,
	destination: route.destination,
	destinationState: route.destinationState,
	distanceKm: plan.distanceKm,
	durationMin: plan.durationMin,
	fare: toRupees(route.fare),
	stops: plan.stops,
	archived: route.archived,
});
