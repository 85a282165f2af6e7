import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		RouteFares: { routeId: string };
		StandardFares: { routeId: string };
		CityFares: { routeId: string };
		DemandSteps: { routeId: string };
		PairFares: { routeId: string };
		FareRuleEditor: { routeId: string; ruleId?: string };
		BulkFareChange: { routeId?: string } | undefined;
		BulkFareChanges: undefined;
		FareHistory: { routeId?: string } | undefined;
	}
}

export const fareScreens: ScreenEntry[] = [
	screen("RouteFares", "routes/:routeId/fares", OFFICE, later("RouteFaresScene")),
	screen("StandardFares", "routes/:routeId/fares/classes", ADMIN, later("StandardFaresScene")),
	screen("CityFares", "routes/:routeId/fares/cities", OFFICE, later("CityFaresScene")),
	screen("DemandSteps", "routes/:routeId/fares/demand", ADMIN, later("DemandStepsScene")),
	screen("PairFares", "routes/:routeId/fares/pairs", OFFICE, later("PairFaresScene")),
	screen("FareRuleEditor", "routes/:routeId/fares/rule", ADMIN, later("FareRuleEditorScene")),
	screen("BulkFareChange", "fares/bulk/new", ADMIN, later("BulkFareChangeScene")),
	screen("BulkFareChanges", "fares/bulk", OFFICE, later("BulkFareChangesScene")),
	screen("FareHistory", "fares/history", OFFICE, later("FareHistoryScene")),
];
