import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BusListScene } from "./bus-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Buses: undefined;
		BusEditor: { id?: string } | undefined;
	}
}

export const busScreens: ScreenEntry[] = [
	screen("Buses", "buses", OFFICE, BusListScene),
	screen("BusEditor", "buses/edit/:id?", OFFICE, later("BusEditorScene")),
];
