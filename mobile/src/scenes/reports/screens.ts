import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reports: undefined;
	}
}

export const reportScreens: ScreenEntry[] = [];
