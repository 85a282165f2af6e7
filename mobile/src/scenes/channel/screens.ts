import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { ChannelKeysScene } from "./channel-keys.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		ChannelKeys: undefined;
	}
}

export const channelScreens: ScreenEntry[] = [screen("ChannelKeys", "channel-keys", ADMIN, ChannelKeysScene)];
