import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { DashboardScene } from "./dashboard.component";
import { MoreScene } from "./more.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Dashboard: undefined;
		More: undefined;
	}
}

export const homeScreens: ScreenEntry[] = [
	screen("Dashboard", "", OFFICE, DashboardScene),
	screen("More", "more", OFFICE, MoreScene),
];
