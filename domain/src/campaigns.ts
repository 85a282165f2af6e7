import type { Day } from "./calendar";
import type { CampaignStatus } from "./contract/campaigns";
import type { Paise } from "./money";

export interface CampaignRun {
	status: CampaignStatus;
	from: Day;
	to: Day;
	dailyBudget: Paise;
}

/** A campaign ends by itself after its last day, so no job has to be on time for it. */
export const statusOn = ({ status, to }: Pick<CampaignRun, "status" | "to">, today: Day): CampaignStatus =>
	to < today ? "ended" : status;

/** What may still be charged today. The banner is served only while this is above zero. */
export const budgetLeft = (campaign: CampaignRun, spentToday: Paise, today: Day): Paise =>
	statusOn(campaign, today) === "live" && campaign.from <= today
		? Math.max(0, campaign.dailyBudget - spentToday)
		: 0;

/** The day's last charge is clipped to the budget. */
export const clickCharge = (left: Paise, costPerClick: Paise): Paise => Math.min(left, costPerClick);
