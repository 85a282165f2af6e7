import { OFFICE } from "@bus-console/domain/contract/endpoint";
import { lazy } from "react";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Planner: undefined;
	}
}

const PlannerScene = lazy(() => import("./planner.component"));

export const paceScreens: ScreenEntry[] = [screen("Planner", "planner", OFFICE, PlannerScene)];
