import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";
import { lazy } from "react";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { CompanyEditorScene } from "./company-editor.component";
import { SettingsScene } from "./settings.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Settings: undefined;
		CompanyEditor: undefined;
		AlertLimits: undefined;
	}
}

const AlertLimitsScene = lazy(() => import("./alert-limits.component"));

export const settingsScreens: ScreenEntry[] = [
	screen("Settings", "settings", OFFICE, SettingsScene),
	screen("CompanyEditor", "settings/company", ADMIN, CompanyEditorScene),
	screen("AlertLimits", "settings/alerts", ADMIN, AlertLimitsScene),
];
