import { addDays, dayOf } from "@bus-console/domain/calendar";
import {
	type Campaign,
	campaignEndpoints,
	campaignFields,
	checkCampaignTarget,
} from "@bus-console/domain/contract/campaigns";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import type { ReactElement } from "react";
import type { z } from "zod";

import { cityText } from "@/components/form/city-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { CampaignForm } from "@/layouts/campaigns/campaign-form.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { settleCities } from "./settle-cities";

const USUAL_DAYS = 14;
const schema = campaignFields.superRefine(checkCampaignTarget);
type Values = z.infer<typeof schema>;

const valuesOf = (campaign: Campaign | undefined): Partial<Values> => {
	const today = dayOf(Date.now());
	const to = addDays(today, USUAL_DAYS - 1);
	if (!campaign)
		return {
			imageId: "",
			headline: "",
			origin: "",
			destination: "",
			from: today,
			to,
			dailyBudget: undefined,
		};
	return {
		...campaign,
		origin: cityText(campaign.origin, campaign.originState),
		destination: cityText(campaign.destination, campaign.destinationState),
	};
};

const CampaignEditor = ({ campaign }: { campaign?: Campaign }): ReactElement => {
	const [create, update] = [useMutation(campaignEndpoints.create), useMutation(campaignEndpoints.update)];
	const settings = useQuery(systemEndpoints.settings, {}).data;
	const editor = useEditor<Values, Values, Campaign>({
		schema,
		defaultValues: valuesOf(campaign),
		updatedAt: campaign?.updatedAt,
		tiedFields: [["origin", "destination"]],
		savedMessage: "Campaign saved",
		save: async (body, version, changes) => {
			if (!campaign) return create({ body: { ...body, ...(await settleCities(body)) } });
			const cities = (changes.origin ?? changes.destination) && (await settleCities(body));
			// A later last day reopens an ended campaign, but nothing is spent until it is resumed.
			const runsAgain = campaign.status === "ended" && body.to > campaign.to;
			return update({
				id: campaign.id,
				body: { ...changes, ...cities, ...version, ...(runsAgain && { status: "paused" }) },
			});
		},
	});
	return (
		<Screen
			title={campaign ? "Edit campaign" : "New campaign"}
			footer={<SaveBar editor={editor} label="Save campaign" />}
		>
			<CampaignForm control={editor.control} costPerClick={settings?.costPerClick} />
		</Screen>
	);
};

export const CampaignEditorScene = ({ route }: SceneProps<"CampaignEditor">): ReactElement => {
	const id = route.params?.id;
	const query = useQuery(campaignEndpoints.read, id ? { id } : null, { fresh: true });
	if (!id) return <CampaignEditor />;
	return (
		<LoadedScreen title="Edit campaign" query={query}>
			{(campaign) => <CampaignEditor key={campaign.id} campaign={campaign} />}
		</LoadedScreen>
	);
};
