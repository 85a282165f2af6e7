import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reports: undefined;
	}
}

export const reportScreens: ScreenEntry[] = [screen("Reports", "reports", ADMIN, later("ReportsScene"))];
