import { routeLabel } from "@bus-console/domain/contract/routes";
import { and, eq, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { routes } from "../../1-records/tables/routes";

/** The labels, by id, of the archived routes that these offers name. */
export const readArchivedRoutes = async (
	db: Db,
	offers: readonly { routeIds: string[] }[],
): Promise<Map<string, string>> => {
	const named = [...new Set(offers.flatMap(({ routeIds }) => routeIds))];
	if (named.length === 0) return new Map();
	const rows = await db
		.select()
		.from(routes)
		.where(and(sql`${routes.id} = any(${uuidArray(named)})`, eq(routes.archived, true)));
	return new Map(rows.map((route) => [route.id, routeLabel(route)]));
};
