import type { Day } from "@bus-console/domain/calendar";
import { statusOn } from "@bus-console/domain/campaigns";
import type { Campaign, CampaignTxn } from "@bus-console/domain/contract/campaigns";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { and, eq, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/errors";
import {
	type CampaignRow,
	campaigns,
	type CampaignTxnRow,
	campaignTxns,
} from "../../1-records/tables/campaigns";

export const selectCampaigns = (db: Db, today: Day) =>
	db
		.select({ campaign: campaigns, spentToday: sql<Paise>`coalesce(${campaignTxns.amount}, 0)::float8` })
		.from(campaigns)
		.leftJoin(campaignTxns, and(eq(campaignTxns.campaignId, campaigns.id), eq(campaignTxns.date, today)));
export type CampaignToday = Awaited<ReturnType<typeof selectCampaigns>>[number];

export const readCampaign = async (db: Db, id: string, today: Day): Promise<CampaignToday> =>
	found(await selectCampaigns(db, today).where(eq(campaigns.id, id)));

export const lockCampaign = async (db: Db, id: string): Promise<CampaignRow> =>
	found(await db.select().from(campaigns).where(eq(campaigns.id, id)).for("no key update"));

export const campaignView = (
	{ campaign: { editedAt, routeKey, ...row }, spentToday }: CampaignToday,
	today: Day,
): Campaign => ({
	...row,
	...recordView(row),
	status: statusOn(row, today),
	dailyBudget: toRupees(row.dailyBudget),
	spend: toRupees(row.spend),
	spendToday: toRupees(spentToday),
});

export const txnView = ({ editedAt, operatorId, ...row }: CampaignTxnRow): CampaignTxn => ({
	...row,
	...recordView(row),
	amount: toRupees(row.amount),
});
