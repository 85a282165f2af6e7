import type { Module } from "../../platform/http/module";
import { bulkChangeRoutes } from "./bulk-changes";
import { explanationRoutes } from "./explanations";
import { listHistory } from "./history";
import { pairFareRoutes } from "./pair-fares";
import { ruleRoutes } from "./rules";
import { standardFareRoutes } from "./standard-fares";

export const faresModule: Module = {
	routes: [
		...standardFareRoutes,
		...pairFareRoutes,
		...ruleRoutes,
		...bulkChangeRoutes,
		...explanationRoutes,
		listHistory,
	],
};
