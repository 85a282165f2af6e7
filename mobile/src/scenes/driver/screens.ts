import { lazy } from "react";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Driver: undefined;
	}
}

const DriverScene = lazy(async () => ({ default: (await import("./driver.component")).DriverScene }));

export const driverScreens: ScreenEntry[] = [screen("Driver", "", ["driver"], DriverScene)];
