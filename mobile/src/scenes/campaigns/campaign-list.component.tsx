import { dayOf } from "@bus-console/domain/calendar";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import type { ReactElement } from "react";

import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { CampaignCard } from "@/layouts/campaigns/campaign-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { usePagedQuery } from "@/store/use-paged-query";

export const CampaignListScene = ({ navigation }: SceneProps<"Campaigns">): ReactElement => {
	const add = {
		label: "Add campaign",
		icon: "add",
		edits: true,
		onPress: () => navigation.navigate("CampaignEditor"),
	} as const;
	return (
		<Screen title="Campaigns" body="fill" actions={[add]}>
			<PagedList
				query={usePagedQuery(campaignEndpoints.list, {})}
				renderItem={(campaign) => (
					<CampaignCard
						campaign={campaign}
						today={dayOf(Date.now())}
						onPress={() => navigation.navigate("CampaignDetail", { id: campaign.id })}
					/>
				)}
				empty={{
					icon: "megaphone-outline",
					title: "No campaigns yet",
					message:
						"A campaign shows your banner to passengers who search for a pair of cities. You pay only for clicks.",
					action: { ...add, label: "Create a campaign" },
				}}
			/>
		</Screen>
	);
};
