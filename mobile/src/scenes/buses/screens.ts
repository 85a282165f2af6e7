import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BusEditorScene } from "./bus-editor.component";
import { BusListScene } from "./bus-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Buses: undefined;
		BusEditor: { id?: string } | undefined;
	}
}

export const busScreens: ScreenEntry[] = [
	screen("Buses", "buses", OFFICE, BusListScene),
	screen("BusEditor", "buses/edit/:id?", OFFICE, BusEditorScene),
];
