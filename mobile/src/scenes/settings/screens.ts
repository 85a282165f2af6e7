import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Settings: undefined;
		CompanyEditor: undefined;
		AlertLimits: undefined;
	}
}

export const settingsScreens: ScreenEntry[] = [
	screen("Settings", "settings", OFFICE, later("SettingsScene")),
	screen("CompanyEditor", "settings/company", ADMIN, later("CompanyEditorScene")),
	screen("AlertLimits", "settings/alerts", ADMIN, later("AlertLimitsScene")),
];
