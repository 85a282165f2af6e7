import { ADMIN } from "@bus-console/domain/contract/endpoint";
import { lazy } from "react";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		GpsBoxes: undefined;
	}
}

const GpsBoxesScene = lazy(() => import("./gps-boxes.component"));

export const trackerScreens: ScreenEntry[] = [screen("GpsBoxes", "settings/gps-boxes", ADMIN, GpsBoxesScene)];
