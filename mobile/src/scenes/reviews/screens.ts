import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { ReviewListScene } from "./review-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reviews: undefined;
	}
}

export const reviewScreens: ScreenEntry[] = [screen("Reviews", "reviews", OFFICE, ReviewListScene)];
