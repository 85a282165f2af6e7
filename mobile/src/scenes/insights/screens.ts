import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Insights: { tab?: string } | undefined;
	}
}

export const insightScreens: ScreenEntry[] = [screen("Insights", "insights", ADMIN, later("InsightsScene"))];
