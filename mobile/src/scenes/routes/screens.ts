import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Routes: undefined;
		RouteDetail: { id: string };
		RouteEditor: { id?: string } | undefined;
	}
}

export const routeScreens: ScreenEntry[] = [];
