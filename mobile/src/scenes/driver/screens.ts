import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Driver: undefined;
	}
}

export const driverScreens: ScreenEntry[] = [];
