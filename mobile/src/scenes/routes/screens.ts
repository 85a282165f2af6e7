import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { RouteListScene } from "./route-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Routes: undefined;
		RouteDetail: { id: string };
		RouteEditor: { id?: string } | undefined;
	}
}

export const routeScreens: ScreenEntry[] = [
	screen("Routes", "routes", OFFICE, RouteListScene),
	screen("RouteEditor", "routes/edit/:id?", ADMIN, later("RouteEditorScene")),
	screen("RouteDetail", "routes/:id", OFFICE, later("RouteDetailScene")),
];
