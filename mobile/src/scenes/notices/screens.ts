import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Notices: undefined;
		NoticeSettings: undefined;
	}
}

export const noticeScreens: ScreenEntry[] = [
	screen("Notices", "notices", OFFICE, later("NoticeListScene")),
	screen("NoticeSettings", "notices/settings", OFFICE, later("NoticeSettingsScene")),
];
