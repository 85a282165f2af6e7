import type { Instant } from "@bus-console/domain/calendar";
import { and, arrayContains, eq } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator, ownedBy } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { deleteRouteFares } from "../fares/route-fares";
import { offers } from "../offers/tables";
import { hasTrips, refuseIfTripsAhead } from "../trips/assignments";
import { trips } from "../trips/tables";
import { routePlans, routes } from "./tables";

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
