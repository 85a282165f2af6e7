import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { CampaignDetailScene } from "./campaign-detail.component";
import { CampaignEditorScene } from "./campaign-editor.component";
import { CampaignListScene } from "./campaign-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Campaigns: undefined;
		CampaignDetail: { id: string };
		CampaignEditor: { id?: string } | undefined;
	}
}

export const campaignScreens: ScreenEntry[] = [
	screen("Campaigns", "campaigns", ADMIN, CampaignListScene),
	screen("CampaignDetail", "campaigns/:id", ADMIN, CampaignDetailScene),
	screen("CampaignEditor", "campaigns/edit/:id?", ADMIN, CampaignEditorScene),
];
