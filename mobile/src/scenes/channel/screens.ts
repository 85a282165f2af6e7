import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		ChannelKeys: undefined;
	}
}

export const channelScreens: ScreenEntry[] = [
	screen("ChannelKeys", "channel-keys", ADMIN, later("ChannelKeysScene")),
];
