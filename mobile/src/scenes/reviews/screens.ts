import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { ReviewDetailScene } from "./review-detail.component";
import { ReviewListScene } from "./review-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Reviews: undefined;
		ReviewDetail: { id: string };
	}
}

export const reviewScreens: ScreenEntry[] = [
	screen("Reviews", "reviews", OFFICE, ReviewListScene),
	screen("ReviewDetail", "reviews/:id", OFFICE, ReviewDetailScene),
];
