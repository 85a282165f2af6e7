import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { DriverScene } from "./driver.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Driver: undefined;
	}
}

export const driverScreens: ScreenEntry[] = [screen("Driver", "", ["driver"], DriverScene)];
