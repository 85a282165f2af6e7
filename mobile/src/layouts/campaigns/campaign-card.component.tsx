import { type Day, formatDay } from "@bus-console/domain/calendar";
import type { Campaign } from "@bus-console/domain/contract/campaigns";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import { type ReactElement, useContext } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Meter } from "@/components/meter.component";
import { SALES_STOPPED, SalesStoppedContext } from "@/components/sales-stopped.context";
import { Columns, Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

import { BannerPreview } from "./banner-preview.component";

interface CampaignCardProps {
	campaign: Campaign;
	today: Day;
	/** In a list. Without it the card shows the banner itself. */
	onPress?(): void;
}

const tagOf = (
	{ status, from, spendToday, dailyBudget }: Campaign,
	today: Day,
): { label: string; tone: Tone } => {
	if (status === "draft") return { label: "Draft", tone: "basic" };
	if (status === "ended") return { label: "Ended", tone: "basic" };
	if (status === "paused") return { label: "Paused", tone: "warning" };
	if (from > today) return { label: `Starts ${formatDay(from, "d MMM")}`, tone: "primary" };
	return spendToday >= dailyBudget
		? { label: "Budget spent", tone: "warning" }
		: { label: "Live", tone: "success" };
};

const Total = ({ label, value }: { label: string; value: string }): ReactElement => (
	<Stack gap={0}>
		<Text variant="title">{value}</Text>
		<Text variant="caption" tone="hint">
			{label}
		</Text>
	</Stack>
);

export const CampaignCard = ({ campaign, today, onPress }: CampaignCardProps): ReactElement => {
	const { status, from, to, spendToday, dailyBudget } = campaign;
	const isSpent = spendToday >= dailyBudget;
	const isStopped = useContext(SalesStoppedContext) && status === "live";
	return (
		<Card onPress={onPress}>
			{!onPress && <BannerPreview imageId={campaign.imageId} headline={campaign.headline} />}
			<Row>
				<Stack grow>
					<Text variant="strong">{onPress ? campaign.headline : routeLabel(campaign)}</Text>
				</Stack>
				<Tag {...(isStopped ? SALES_STOPPED : tagOf(campaign, today))} />
			</Row>
			<Text variant="caption" tone="hint">
				{onPress ? `${routeLabel(campaign)}\n` : ""}
				{formatDay(from, "d MMM yyyy")} to {formatDay(to, "d MMM yyyy")} · {formatRupees(dailyBudget)} a day
			</Text>
			<Columns minWidth={76} gap={8}>
				<Total label="Impressions" value={formatCount(campaign.impressions)} />
				<Total label="Clicks" value={formatCount(campaign.clicks)} />
				<Total label="Spend" value={formatRupees(campaign.spend)} />
			</Columns>
			{status === "live" && from <= today && !isStopped && (
				<Stack gap={4}>
					<Meter percent={(spendToday / dailyBudget) * 100} tone={isSpent ? "warning" : "primary"} />
					<Text variant="caption" tone="hint">
						{formatRupees(spendToday)} of {formatRupees(dailyBudget)} spent today
						{isSpent ? (to > today ? ". The banner is back at midnight." : ", its last day.") : ""}
					</Text>
				</Stack>
			)}
		</Card>
	);
};
