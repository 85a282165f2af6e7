import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { NoticeListScene } from "./notice-list.component";
import { NoticeSettingsScene } from "./notice-settings.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Notices: undefined;
		NoticeSettings: undefined;
	}
}

export const noticeScreens: ScreenEntry[] = [
	screen("Notices", "notices", OFFICE, NoticeListScene),
	screen("NoticeSettings", "notices/settings", OFFICE, NoticeSettingsScene),
];
