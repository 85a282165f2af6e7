import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Offers: undefined;
		OfferDetail: { id: string };
	}
}

export const offerScreens: ScreenEntry[] = [];
