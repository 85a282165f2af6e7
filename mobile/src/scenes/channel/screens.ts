import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		ChannelKeys: undefined;
	}
}

export const channelScreens: ScreenEntry[] = [];
