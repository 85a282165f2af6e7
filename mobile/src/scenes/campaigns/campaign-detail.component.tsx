import { dayOf, formatDay } from "@bus-console/domain/calendar";
import { type Campaign, campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { removalEndpoints } from "@bus-console/domain/contract/removals";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { cityText } from "@/components/form/city-field.component";
import { Notice } from "@/components/notice.component";
import { PagedList } from "@/components/paged-list.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import { CampaignCard } from "@/layouts/campaigns/campaign-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useRemoval } from "@/scenes/shared/use-removal";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

import { noRouteMessage } from "./settle-cities";

const SWITCHES = {
	live: { label: "Pause", icon: "pause", status: "paused", done: "Campaign paused" },
	paused: { label: "Resume", icon: "play", status: "live", done: "Campaign resumed" },
	draft: { label: "Go live", icon: "play", status: "live", done: "Campaign is live" },
	ended: { label: "Resume", icon: "play", status: "live", done: "Campaign resumed" },
} as const;

const CampaignDetail = ({ campaign }: { campaign: Campaign }): ReactElement => {
	const { id } = campaign;
	const navigation = useNavigation();
	const update = useMutation(campaignEndpoints.update);
	const days = usePagedQuery(campaignEndpoints.transactions, { id });
	const query = {
		origin: cityText(campaign.origin, campaign.originState),
		destination: cityText(campaign.destination, campaign.destinationState),
	};
	const target = useQuery(campaignEndpoints.checkTarget, { query }, { pollMs: 0 }).data;
	const today = dayOf(Date.now());
	const toggle = SWITCHES[campaign.status];
	const edit = (): void => navigation.navigate("CampaignEditor", { id });
	const hasRun = campaign.impressions + campaign.clicks > 0;
	const verb = hasRun ? "End" : "Delete";

	const remove = useRemoval({
		noun: "Campaign",
		preview: removalEndpoints.campaign,
		remove: campaignEndpoints.remove,
		ifDeleted: "It has never been shown, so it goes for good.",
		ifKept:
			"It has been shown, so it is ended: the banner stops now, and its transactions stay in your reports.",
		onRemoved: navigation.goBack,
	});

	return (
		<Screen
			title="Campaign"
			body="fill"
			actions={[
				!(hasRun && campaign.status === "ended") && {
					label: `${verb} campaign`,
					icon: hasRun ? "stop-circle-outline" : "trash-outline",
					tone: "danger",
					edits: true,
					onPress: () => remove(id, `“${campaign.headline}”`),
				},
				{
					label: "Edit",
					icon: "create-outline",
					edits: true,
					onPress: edit,
				},
			]}
			footer={
				campaign.to < today ? (
					<Button label="Choose new dates" icon="calendar-outline" edits onPress={edit} />
				) : (
					<Button
						label={toggle.label}
						icon={toggle.icon}
						edits
						onPress={() => attempt(() => update({ id, body: { status: toggle.status } }), toggle.done)}
					/>
				)
			}
		>
			<PagedList
				query={days}
				header={
					<>
						<CampaignCard campaign={campaign} today={today} />
						{target?.hasRoute === false && <Notice tone="warning" message={noRouteMessage(campaign)} />}
						<Text accessibilityRole="header" variant="strong">
							Day by day
						</Text>
					</>
				}
				renderItem={({ date, headline, impressions, clicks, amount }) => (
					<Card title={formatDay(date)} accessory={<Text variant="strong">{formatRupees(amount)}</Text>}>
						<Text variant="caption" tone="hint">
							{countOf(impressions, "impression")} · {countOf(clicks, "click")}
							{headline === campaign.headline ? "" : `\nShown as “${headline}”`}
						</Text>
					</Card>
				)}
				empty={{
					icon: "stats-chart-outline",
					title: "Not shown yet",
					message: "Each day's figures appear once the marketplace shows the banner.",
				}}
			/>
		</Screen>
	);
};

export const CampaignDetailScene = ({ route }: SceneProps<"CampaignDetail">): ReactElement => (
	<LoadedScreen title="Campaign" query={useQuery(campaignEndpoints.read, { id: route.params.id })}>
		{(campaign) => <CampaignDetail campaign={campaign} />}
	</LoadedScreen>
);
