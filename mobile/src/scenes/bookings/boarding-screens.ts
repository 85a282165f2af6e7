import { EVERY_ROLE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BoardingListScene } from "./boarding-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		BoardingList: { tripId: string };
	}
}

/** Apart from the office's screens, which a driver's browser does not load. */
export const boardingScreens: ScreenEntry[] = [
	screen("BoardingList", "trips/:tripId/boarding", EVERY_ROLE, BoardingListScene),
];
