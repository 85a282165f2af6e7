import { DAY, dayOf, type Instant } from "@bus-console/domain/calendar";
import { budgetLeft, clickCharge } from "@bus-console/domain/campaigns";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { fillPath } from "@bus-console/domain/contract/endpoint";
import { photoEndpoints } from "@bus-console/domain/contract/photos";
import { formatPaise, toPaise } from "@bus-console/domain/money";
import { cityPairKey } from "@bus-console/domain/towns";
import { and, eq, gte, lt, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { prune } from "../../platform/database/prune";
import { created, touched } from "../../platform/database/records";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { route } from "../../platform/http/route";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { isOpenTo, type Marketplace } from "../../1-records/queries/marketplaces";
import { raiseNotices } from "../../1-records/queries/notices";
import { readOperator } from "../../1-records/queries/operators";
import { towns } from "../../1-records/queries/towns";
import {
	bannerEvents,
	type CampaignRow,
	campaigns,
	type CampaignTxnRow,
	campaignTxns,
} from "../../1-records/tables/campaigns";
import { readCampaign, selectCampaigns } from "./queries";

const EVENT_MEMORY = 90 * DAY;

const isTrading = async (db: Db, tenant: Tenant): Promise<boolean> =>
	(await readOperator(db, tenant)).deletionRequestedAt === null;

/** Adds to the day's transaction and to the campaign's totals, which so always agree. */
export const addToTotals = async (
	db: Db,
	{
		id,
		operatorId,
		headline,
		origin,
		destination,
	}: Pick<CampaignRow, "id" | "operatorId" | "headline" | "origin" | "destination">,
	added: Pick<CampaignTxnRow, "impressions" | "clicks" | "amount">,
	now: Instant,
): Promise<void> => {
	await db
		.update(campaigns)
		.set({
			impressions: sql`${campaigns.impressions} + ${added.impressions}`,
			clicks: sql`${campaigns.clicks} + ${added.clicks}`,
			spend: sql`${campaigns.spend} + ${added.amount}`,
			...touched(campaigns, now),
		})
		.where(eq(campaigns.id, id));
	await db
		.insert(campaignTxns)
		.values({
			...added,
			operatorId,
			campaignId: id,
			date: dayOf(now),
			headline,
			origin,
			destination,
			...created(now),
		})
		.onConflictDoUpdate({
			target: [campaignTxns.campaignId, campaignTxns.date],
			set: {
				impressions: sql`${campaignTxns.impressions} + ${added.impressions}`,
				clicks: sql`${campaignTxns.clicks} + ${added.clicks}`,
				amount: sql`${campaignTxns.amount} + ${added.amount}`,
				...touched(campaignTxns, now),
			},
		});
};

export const listBanners = route(campaignEndpoints.banners, async ({ db, actor, query, now, address }) => {
	if (!(await isTrading(db, actor))) return { items: [] };
	const today = dayOf(now);
	const routeKey = cityPairKey(towns().resolve(query.origin), towns().resolve(query.destination));
	const rows = await selectCampaigns(db, today)
		.where(and(ownedBy(campaigns, actor), eq(campaigns.routeKey, routeKey), gte(campaigns.to, today)))
		.orderBy(campaigns.id);
	return {
		items: rows
			.filter(({ campaign, spentToday }) => budgetLeft(campaign, spentToday, today) > 0)
			.map(({ campaign: { id, headline, imageId } }) => ({
				campaignId: id,
				headline,
				imageUrl: `${address}/api${fillPath(photoEndpoints.read.path, { photoId: imageId })}`,
			})),
	};
});

/** Remembers the event too. */
const isNewEvent = async (db: Db, sender: Marketplace, eventId: string, now: Instant): Promise<boolean> => {
	const { operatorId, marketplace, reachesUnownedRows } = sender;
	const isKnown = and(
		ownedBy(bannerEvents, sender),
		eq(bannerEvents.eventId, eventId),
		isOpenTo(bannerEvents, sender),
	);
	if (reachesUnownedRows && (await db.$count(bannerEvents, isKnown)) > 0) return false;
	const added = await db
		.insert(bannerEvents)
		.values({ operatorId, marketplace, eventId, createdAt: now })
		.onConflictDoNothing()
		.returning();
	return added.length > 0;
};

/** An event for a banner that is no longer served is counted, since a page may still show it, but is free. */
export const countBannerEvent = route(
	campaignEndpoints.bannerEvent,
	async ({ db, actor, body, now, services }) => {
		const { operatorId } = actor;
		const [campaign] = await db
			.select()
			.from(campaigns)
			.where(and(ownedBy(campaigns, actor), eq(campaigns.id, body.campaignId)))
			.for("no key update");
		if (!campaign) throw invalid({ campaignId: "This is not one of this operator's campaigns" });
		if (!(await isNewEvent(db, actor, body.eventId, now))) return;
		if (body.kind === "impression")
			return addToTotals(db, campaign, { impressions: 1, clicks: 0, amount: 0 }, now);

		// Read after the lock, in a statement of its own, so that it sees the click that held the lock before.
		const today = dayOf(now);
		const { spentToday } = await readCampaign(db, campaign.id, today);
		const left = (await isTrading(db, actor)) ? budgetLeft(campaign, spentToday, today) : 0;
		const amount = clickCharge(left, toPaise(services.config.COST_PER_CLICK));
		await addToTotals(db, campaign, { impressions: 0, clicks: 1, amount }, now);

		if (amount > 0 && amount === left) {
			const message = `"${campaign.headline}" has spent today's ${formatPaise(campaign.dailyBudget)}`;
			const key = `budget_spent:${campaign.id}:${today}:${campaign.dailyBudget}`;
			await raiseNotices(
				db,
				[{ operatorId, kind: "budget_spent", key, message, campaignId: campaign.id }],
				now,
			);
		}
	},
);

export const forgetBannerEvents: Job = {
	name: "forget-banner-events",
	cron: "40 3 * * *",
	run: async (services) =>
		prune(
			services.database.db,
			bannerEvents,
			lt(bannerEvents.createdAt, (await trustedTime(services)) - EVENT_MEMORY),
		),
};
