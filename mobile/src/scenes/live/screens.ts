import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Live: undefined;
		LiveTrip: { id: string };
	}
}

export const liveScreens: ScreenEntry[] = [];
