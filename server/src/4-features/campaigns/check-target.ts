import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { ridesBetween } from "@bus-console/domain/routes/rides-between";
import { and, eq } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { towns } from "../../1-records/queries/towns";
import { routePlans, routes } from "../../1-records/tables/routes";
import { gazetteer } from "../cities/gazetteer";

const suggestionFor = async (typed: string): Promise<string | null> => {
	const [town] = towns().find(typed) ? [] : (await gazetteer()).searchTowns(typed, 1);
	return town ? `${town.name}, ${town.state}` : null;
};

export const checkTarget = route(campaignEndpoints.checkTarget, async ({ db, actor, query }) => {
	const { origin, destination, stops } = routePlans;
	const plans = await db
		.select({ origin, destination, stops })
		.from(routes)
		.innerJoin(routePlans, eq(routePlans.id, routes.planId))
		.where(and(ownedBy(routes, actor), eq(routes.archived, false)));
	const [from, to] = [towns().resolve(query.origin).name, towns().resolve(query.destination).name];
	const hasRoute = plans.some((plan) => ridesBetween(plan, from, to).length > 0);
	// A place that the company's own route names is meant as typed.
	return {
		originSuggestion: hasRoute ? null : await suggestionFor(query.origin),
		destinationSuggestion: hasRoute ? null : await suggestionFor(query.destination),
		hasRoute,
	};
});
