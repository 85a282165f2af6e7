import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Trips: { date?: string; state?: string } | undefined;
		TripDetail: { id: string };
		TripEditor: { id?: string; routeId?: string } | undefined;
	}
}

export const tripScreens: ScreenEntry[] = [];
