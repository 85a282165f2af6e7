import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { LiveScene } from "./live.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Live: undefined;
		LiveTrip: { id: string };
	}
}

export const liveScreens: ScreenEntry[] = [
	screen("Live", "live", OFFICE, LiveScene),
	screen("LiveTrip", "live/:id", OFFICE, later("LiveTripScene")),
];
