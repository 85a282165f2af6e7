import type { Instant } from "@bus-console/domain/calendar";
import type { DemandStep } from "@bus-console/domain/fares/demand";
import type { ClassFare } from "@bus-console/domain/fares/tariff";
import type { Paise } from "@bus-console/domain/money";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { found } from "../../platform/errors";
import { routeFares } from "../../1-records/tables/fares";
import { routes } from "../../1-records/tables/routes";
import type { NamedRoute } from "./change";

/** A route with its standard and class fares and its demand steps, and where the fares of its part rides are. */
export interface Sheet extends NamedRoute {
	operatorId: string;
	planId: string;
	standard: Paise;
	classFares: ClassFare[];
	demandSteps: DemandStep[];
	pairSetId: string | null;
	pairCount: number;
	editedAt: Instant;
}

export const readSheet = async (db: Db, routeId: string): Promise<Sheet> => {
	const { route, fares } = found(
		await db
			.select({ route: routes, fares: routeFares })
			.from(routes)
			.leftJoin(routeFares, eq(routeFares.routeId, routes.id))
			.where(eq(routes.id, routeId)),
	);
	const { id, operatorId, origin, destination, nickname, planId, fare: standard } = route;
	const {
		classFares = [],
		demandSteps = [],
		pairSetId = null,
		pairCount = 0,
		editedAt = route.createdAt,
	} = fares ?? {};
	return {
		id,
		operatorId,
		origin,
		destination,
		nickname,
		planId,
		standard,
		classFares,
		demandSteps,
		pairSetId,
		pairCount,
		editedAt,
	};
};

/** Also marks the sheet as edited, so that an editor opened before this is told. */
export const writeSheet = async (
	db: Db,
	sheet: Sheet,
	changes: Partial<Pick<Sheet, "classFares" | "demandSteps" | "pairSetId" | "pairCount">>,
	now: Instant,
): Promise<void> => {
	const stamp = Math.max(now, sheet.editedAt + 1);
	await db
		.insert(routeFares)
		.values({
			...changes,
			routeId: sheet.id,
			operatorId: sheet.operatorId,
			updatedAt: stamp,
			editedAt: stamp,
		})
		.onConflictDoUpdate({ target: routeFares.routeId, set: { ...changes, ...edited(routeFares, now) } });
};
