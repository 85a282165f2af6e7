import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Campaigns: undefined;
	}
}

export const campaignScreens: ScreenEntry[] = [];
