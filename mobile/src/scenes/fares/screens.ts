import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		RouteFares: { routeId: string };
		BulkFareChange: { routeId?: string } | undefined;
	}
}

export const fareScreens: ScreenEntry[] = [];
