import type { Instant } from "@bus-console/domain/calendar";
import { and, arrayContains, eq } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import type { Db } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { hasTrips, refuseIfTripsAhead } from "../../1-records/queries/trips";
import { offers } from "../../1-records/tables/offers";
import { routePlans, routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { deleteRouteFares } from "../fares/route-fares";

/** Erases a route that nothing refers to, and archives any other. */
export const removeRoute = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	const runsOnRoute = eq(trips.routeId, id);
	await lockOperator(db, actor);
	await refuseIfTripsAhead(db, runsOnRoute, "route");
	const offerCount = await db.$count(
		offers,
		and(ownedBy(offers, actor), arrayContains(offers.routeIds, [id])),
	);
	if (offerCount > 0 || (await hasTrips(db, runsOnRoute))) {
		await db
			.update(routes)
			.set({ archived: true, ...edited(routes, now) })
			.where(eq(routes.id, id));
		return;
	}
	await deleteRouteFares(db, id);
	await db.delete(routes).where(eq(routes.id, id));
	await db.delete(routePlans).where(eq(routePlans.routeId, id));
};
