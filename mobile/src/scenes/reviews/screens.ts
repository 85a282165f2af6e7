import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reviews: undefined;
		ReviewDetail: { id: string };
	}
}

export const reviewScreens: ScreenEntry[] = [
	screen("Reviews", "reviews", OFFICE, later("ReviewListScene")),
	screen("ReviewDetail", "reviews/:id", OFFICE, later("ReviewDetailScene")),
];
