import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Settings: undefined;
		DataDeletion: undefined;
	}
}

export const settingsScreens: ScreenEntry[] = [];
