import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { ReportsScene } from "./reports.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reports: undefined;
	}
}

export const reportScreens: ScreenEntry[] = [screen("Reports", "reports", ADMIN, ReportsScene)];
