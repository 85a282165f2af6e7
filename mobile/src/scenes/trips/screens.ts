import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { TripListScene } from "./trip-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Trips:
			| {
					date?: string;
					from?: string;
					state?: string;
					routeId?: string;
					busId?: string;
					driverMemberId?: string;
			  }
			| undefined;
		TripDetail: { id: string };
		TripEditor:
			| { id?: string; routeId?: string; date?: string; time?: string; busId?: string; driverId?: string }
			| undefined;
	}
}

export const tripScreens: ScreenEntry[] = [
	screen("Trips", "trips", OFFICE, TripListScene),
	screen("TripEditor", "trips/edit/:id?", OFFICE, later("TripEditorScene")),
	screen("TripDetail", "trips/:id", OFFICE, later("TripDetailScene")),
];
