import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { OfferDetailScene } from "./offer-detail.component";
import { OfferEditorScene } from "./offer-editor.component";
import { OfferListScene } from "./offer-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Offers: undefined;
		OfferDetail: { id: string };
		OfferEditor: { id?: string; copyOf?: string } | undefined;
	}
}

export const offerScreens: ScreenEntry[] = [
	screen("Offers", "offers", OFFICE, OfferListScene),
	screen("OfferEditor", "offers/edit/:id?", ADMIN, OfferEditorScene),
	screen("OfferDetail", "offers/:id", OFFICE, OfferDetailScene),
];
