import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Campaigns: undefined;
		CampaignDetail: { id: string };
		CampaignEditor: { id?: string } | undefined;
	}
}

export const campaignScreens: ScreenEntry[] = [
	screen("Campaigns", "campaigns", ADMIN, later("CampaignListScene")),
	screen("CampaignDetail", "campaigns/:id", ADMIN, later("CampaignDetailScene")),
	screen("CampaignEditor", "campaigns/edit/:id?", ADMIN, later("CampaignEditorScene")),
];
