import { dayOf, eachDay } from "@bus-console/domain/calendar";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { periodsIn } from "@bus-console/domain/insights/periods";

import { ownedBy } from "../../platform/database/tenancy";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import {
	addTakings,
	figuresView,
	isNotCancelled,
	sumTrips,
	TAKINGS,
} from "../../1-records/queries/trip-sums";
import { trips } from "../../1-records/tables/trips";
import { listBenchmarks } from "./benchmark";
import { listBestRoutes } from "./best-routes";
import { listMarketStats } from "./market";
import { computeMarketStats } from "./market-job";

const trends = route(insightEndpoints.trends, async ({ db, actor, query }) => {
	const days = await sumTrips(db, {
		scope: ownedBy(trips, actor),
		dates: query,
		counted: isNotCancelled,
		by: [trips.travelDate],
		measures: TAKINGS,
	});
	const byDay = new Map(days.map((sums) => [sums.keys[0], sums]));
	return {
		totals: figuresView(addTakings(days)),
		items: [...periodsIn(query, query.by)].map(({ from, to }) => ({
			from,
			to,
			...figuresView(addTakings(eachDay(from, to).flatMap((day) => byDay.get(day) ?? []))),
		})),
	};
});

export const insightsModule: Module = {
	routes: [
		trends,
		route(insightEndpoints.benchmark, ({ db, actor, query, now }) =>
			listBenchmarks(db, actor, query, dayOf(now)),
		),
		route(insightEndpoints.bestRoutes, ({ db, actor, query, now }) =>
			listBestRoutes(db, actor, query, dayOf(now)),
		),
		route(insightEndpoints.marketStats, ({ db, actor, query }) => listMarketStats(db, actor, query)),
	],
	jobs: [computeMarketStats],
};
