import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		GpsBoxes: undefined;
	}
}

export const trackerScreens: ScreenEntry[] = [
	screen("GpsBoxes", "settings/gps-boxes", ADMIN, later("GpsBoxesScene")),
];
