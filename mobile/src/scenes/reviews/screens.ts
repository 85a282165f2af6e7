import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reviews: undefined;
	}
}

export const reviewScreens: ScreenEntry[] = [];
