import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Members: undefined;
	}
}

export const memberScreens: ScreenEntry[] = [];
