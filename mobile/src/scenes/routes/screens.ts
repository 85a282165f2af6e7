import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";
import { lazy } from "react";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { RouteDetailScene } from "./route-detail.component";
import { RouteListScene } from "./route-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Routes: undefined;
		RouteDetail: { id: string };
		RouteEditor: { id?: string } | undefined;
	}
}

const RouteEditorScene = lazy(() => import("./route-editor.component"));

export const routeScreens: ScreenEntry[] = [
	screen("Routes", "routes", OFFICE, RouteListScene),
	screen("RouteEditor", "routes/edit/:id?", ADMIN, RouteEditorScene),
	screen("RouteDetail", "routes/:id", OFFICE, RouteDetailScene),
];
