import { EVERY_ROLE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { DataDeletionScene } from "./data-deletion.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		DataDeletion: undefined;
	}
}

/** Apart from the office's screens, which a driver's browser does not load. */
export const deletionScreens: ScreenEntry[] = [
	screen("DataDeletion", "settings/deletion", EVERY_ROLE, DataDeletionScene),
];
