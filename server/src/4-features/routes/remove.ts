import type { Instant } from "@bus-console/domain/calendar";
import type { Removal } from "@bus-console/domain/contract/removals";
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

/** A route that nothing refers to is erased, and any other is archived. */
export const removalOfRoute = async (db: Db, actor: MemberActor, id: string): Promise<Removal> => {
	const runsOnRoute = eq(trips.routeId, id);
	await refuseIfTripsAhead(db, runsOnRoute, "route");
	const offerCount = await db.$count(
		offers,
		and(ownedBy(offers, actor), arrayContains(offers.routeIds, [id])),
	);
	return { outcome: offerCount > 0 || (await hasTrips(db, runsOnRoute)) ? "archived" : "deleted" };
};

export const removeRoute = async (db: Db, actor: MemberActor, id: string, now: Instant): Promise<void> => {
	await lockOperator(db, actor);
	if ((await removalOfRoute(db, actor, id)).outcome === "archived") {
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
