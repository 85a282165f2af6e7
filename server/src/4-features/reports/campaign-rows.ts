import { routeLabel } from "@bus-console/domain/contract/routes";
import type { DayRange } from "@bus-console/domain/insights/periods";
import { toRupees } from "@bus-console/domain/money";
import type { GroupingOf } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, between, count, eq, gt, max, min, type SQL, sum } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { campaigns, campaignTxns } from "../../1-records/tables/campaigns";
import { type Group, named, periodGroups, type ReportRequest, type Rows, withProgress } from "./rows";

const byDate = keyset<{ date: string; id: string }>({
	by: [campaignTxns.date, campaignTxns.id],
	keyOf: (row) => [row.date, row.id],
	updatedAt: campaignTxns.updatedAt,
});

const ownIn = (request: ReportRequest, { from, to }: DayRange = request): SQL | undefined =>
	and(ownedBy(campaignTxns, request), between(campaignTxns.date, from, to));

const spanOf = async (request: ReportRequest): Promise<DayRange | undefined> => {
	const [span] = await request.db
		.select({ from: min(campaignTxns.date), to: max(campaignTxns.date) })
		.from(campaignTxns)
		.where(ownIn(request));
	return span?.from && span.to ? { from: span.from, to: span.to } : undefined;
};

const readSums = async (db: Db, which: SQL | undefined): Promise<ReportRow | undefined> => {
	const [sums] = await db
		.select({
			impressions: sum(campaignTxns.impressions).mapWith(Number),
			clicks: sum(campaignTxns.clicks).mapWith(Number),
			amount: sum(campaignTxns.amount).mapWith(Number),
		})
		.from(campaignTxns)
		.where(which)
		.having(gt(count(), 0));
	return sums && { ...sums, amount: toRupees(sums.amount) };
};

export const campaignGroups = async (
	request: ReportRequest,
	groupBy: GroupingOf<"campaign_transactions">,
): Promise<Group[]> => {
	const { db } = request;
	if (groupBy !== "campaign")
		return periodGroups(await spanOf(request), groupBy, (dates) => readSums(db, ownIn(request, dates)));
	const rows = await db
		.select({ id: campaigns.id, campaign: campaigns.headline })
		.from(campaigns)
		.where(ownedBy(campaigns, request))
		.orderBy(campaigns.createdAt, campaigns.id);
	return rows.map(({ id, campaign }) => ({
		key: id,
		read: () => named({ campaign }, readSums(db, and(eq(campaignTxns.campaignId, id), ownIn(request)))),
	}));
};

export const campaignRows = async (request: ReportRequest): Promise<Rows> => {
	const rows = await request.db
		.select({
			id: campaignTxns.id,
			date: campaignTxns.date,
			impressions: campaignTxns.impressions,
			clicks: campaignTxns.clicks,
			amount: campaignTxns.amount,
			campaign: campaigns.headline,
			origin: campaigns.origin,
			destination: campaigns.destination,
		})
		.from(campaignTxns)
		.innerJoin(campaigns, eq(campaigns.id, campaignTxns.campaignId))
		.where(and(ownIn(request), byDate.where(request)))
		.orderBy(...byDate.order)
		.limit(request.limit + 1);
	const page = byDate.page(rows, request, (row) => ({
		...row,
		route: routeLabel(row),
		amount: toRupees(row.amount),
	}));
	return withProgress(page, await spanOf(request));
};
