import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Planner: undefined;
	}
}

export const paceScreens: ScreenEntry[] = [screen("Planner", "planner", OFFICE, later("PlannerScene"))];
