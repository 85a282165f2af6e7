import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { OfferListScene } from "./offer-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Offers: undefined;
		OfferDetail: { id: string };
		OfferResults: { id: string };
		/** With `routeId` and `day`, a new offer for just those. */
		OfferEditor: { id?: string; copyOf?: string; routeId?: string; day?: string } | undefined;
	}
}

export const offerScreens: ScreenEntry[] = [
	screen("Offers", "offers", OFFICE, OfferListScene),
	screen("OfferEditor", "offers/edit/:id?", ADMIN, later("OfferEditorScene")),
	screen("OfferDetail", "offers/:id", OFFICE, later("OfferDetailScene")),
	screen("OfferResults", "offers/:id/results", OFFICE, later("OfferResultsScene")),
];
