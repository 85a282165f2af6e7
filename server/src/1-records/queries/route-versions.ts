import type { SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { type PlanRow, routePlans } from "../tables/routes";

/** The plans of one route that have the same cities, under the newest of their names. */
export interface RouteVersion extends Pick<PlanRow, "routeId" | "origin" | "destination" | "nickname"> {
	/** The route's id for its first version. */
	key: string;
	planIds: string[];
}

/** By cities. With `byNickname`, a route that was only renamed has a version for each name too. */
export const readRouteVersions = async (
	db: Db,
	which: SQL,
	{ byNickname }: { byNickname: boolean },
): Promise<RouteVersion[]> => {
	const { id, routeId, routeKey, origin, destination, nickname } = routePlans;
	const plans = await db
		.select({ id, routeId, routeKey, origin, destination, nickname })
		.from(routePlans)
		.where(which)
		.orderBy(id);
	const versions = new Map<string, RouteVersion>();
	const seenRoutes = new Set<string>();
	for (const { id: planId, routeKey: cities, ...names } of plans) {
		const identity = JSON.stringify([names.routeId, cities, byNickname && names.nickname]);
		const { key = seenRoutes.has(names.routeId) ? planId : names.routeId, planIds = [] } =
			versions.get(identity) ?? {};
		versions.set(identity, { ...names, key, planIds: [...planIds, planId] });
		seenRoutes.add(names.routeId);
	}
	return [...versions.values()].sort(
		(a, b) => a.origin.localeCompare(b.origin) || a.destination.localeCompare(b.destination),
	);
};
