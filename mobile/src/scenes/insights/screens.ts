import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Insights: undefined;
	}
}

export const insightScreens: ScreenEntry[] = [];
