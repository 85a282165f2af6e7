import type { Module } from "../../platform/http/module";
import { bulkChangeRoutes } from "./bulk-changes";
import { cityFareRoutes } from "./city-fares";
import { explanationRoutes } from "./explanations";
import { historyRoutes } from "./history";
import { pairFareRoutes } from "./pair-fares";
import { finishRepricings } from "./repricing";
import { ruleRoutes } from "./rules";
import { standardFareRoutes } from "./standard-fares";

export const faresModule: Module = {
	routes: [
		...standardFareRoutes,
		...cityFareRoutes,
		...pairFareRoutes,
		...ruleRoutes,
		...bulkChangeRoutes,
		...explanationRoutes,
		...historyRoutes,
	],
	jobs: [finishRepricings],
};
