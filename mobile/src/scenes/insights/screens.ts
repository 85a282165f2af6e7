import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { InsightsScene } from "./insights.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Insights: { tab?: string } | undefined;
	}
}

export const insightScreens: ScreenEntry[] = [screen("Insights", "insights", ADMIN, InsightsScene)];
