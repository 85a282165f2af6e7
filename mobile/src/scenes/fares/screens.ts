import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BulkFareChangeScene } from "./bulk-fare-change.component";
import { BulkFareChangesScene } from "./bulk-fare-changes.component";
import { CityFaresScene } from "./city-fares.component";
import { DemandStepsScene } from "./demand-steps.component";
import { FareHistoryScene } from "./fare-history.component";
import { FareRuleEditorScene } from "./fare-rule-editor.component";
import { PairFaresScene } from "./pair-fares.component";
import { RouteFaresScene } from "./route-fares.component";
import { StandardFaresScene } from "./standard-fares.component";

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
	screen("RouteFares", "routes/:routeId/fares", OFFICE, RouteFaresScene),
	screen("StandardFares", "routes/:routeId/fares/classes", ADMIN, StandardFaresScene),
	screen("CityFares", "routes/:routeId/fares/cities", OFFICE, CityFaresScene),
	screen("DemandSteps", "routes/:routeId/fares/demand", ADMIN, DemandStepsScene),
	screen("PairFares", "routes/:routeId/fares/pairs", OFFICE, PairFaresScene),
	screen("FareRuleEditor", "routes/:routeId/fares/rule", ADMIN, FareRuleEditorScene),
	screen("BulkFareChange", "fares/bulk/new", ADMIN, BulkFareChangeScene),
	screen("BulkFareChanges", "fares/bulk", OFFICE, BulkFareChangesScene),
	screen("FareHistory", "fares/history", OFFICE, FareHistoryScene),
];
