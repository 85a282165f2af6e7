import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Notices: undefined;
		NoticeSettings: undefined;
	}
}

export const noticeScreens: ScreenEntry[] = [];
