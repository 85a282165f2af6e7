import { routeLabel } from "@bus-console/domain/contract/routes";
import type { DayRange } from "@bus-console/domain/insights/periods";
import { toRupees } from "@bus-console/domain/money";
import type { GroupingOf } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, between, count, eq, gt, max, min, type SQL, sum } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { campaignTxns } from "../../1-records/tables/campaigns";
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
	// A campaign has a row for each headline that it ran under.
	const rows = await db
		.select({ id: campaignTxns.campaignId, campaign: campaignTxns.headline })
		.from(campaignTxns)
		.where(ownIn(request))
		.groupBy(campaignTxns.campaignId, campaignTxns.headline)
		.orderBy(campaignTxns.campaignId, min(campaignTxns.date));
	return rows.map(({ id, campaign }) => {
		const isGroup = and(eq(campaignTxns.campaignId, id), eq(campaignTxns.headline, campaign), ownIn(request));
		return { key: `${id} ${campaign}`, read: () => named({ campaign }, readSums(db, isGroup)) };
	});
};

export const campaignRows = async (request: ReportRequest): Promise<Rows> => {
	const rows = await request.db
		.select({
			id: campaignTxns.id,
			date: campaignTxns.date,
			impressions: campaignTxns.impressions,
			clicks: campaignTxns.clicks,
			amount: campaignTxns.amount,
			campaign: campaignTxns.headline,
			origin: campaignTxns.origin,
			destination: campaignTxns.destination,
		})
		.from(campaignTxns)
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
