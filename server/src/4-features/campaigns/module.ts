import { type Day, dayOf } from "@bus-console/domain/calendar";
import {
	campaignEndpoints,
	campaignFields,
	checkCampaignTarget,
} from "@bus-console/domain/contract/campaigns";
import { type Removal, removalEndpoints } from "@bus-console/domain/contract/removals";
import { toPaise } from "@bus-console/domain/money";
import { type City, type CityPair, cityPairOf } from "@bus-console/domain/towns";
import { and, eq } from "drizzle-orm";

import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, edited, refuseStaleEdit } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { invalid, validated } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { requireOwnPhotos } from "../../1-records/queries/photos";
import { towns } from "../../1-records/queries/towns";
import { campaigns, type CampaignTxnRow, campaignTxns } from "../../1-records/tables/campaigns";
import { countBannerEvent, forgetBannerEvents, listBanners } from "./banners";
import { checkTarget } from "./check-target";
import {
	type CampaignToday,
	campaignView,
	lockCampaign,
	readCampaign,
	selectCampaigns,
	txnView,
} from "./queries";

const newestFirst = keyset<CampaignToday>({
	by: [campaigns.createdAt, campaigns.id],
	keyOf: ({ campaign }) => [campaign.createdAt, campaign.id],
	updatedAt: campaigns.updatedAt,
	descending: true,
});

const latestDayFirst = keyset<CampaignTxnRow>({
	by: [campaignTxns.date],
	keyOf: (row) => [row.date],
	updatedAt: campaignTxns.updatedAt,
	descending: true,
});

const targetSchema = campaignFields
	.pick({ origin: true, destination: true, from: true, to: true })
	.superRefine(checkCampaignTarget);

/** Checked once the cities are canonical, since Bangalore and Bengaluru are one city. */
const targetOf = (origin: City, destination: City, from: Day, to: Day): CityPair & { from: Day; to: Day } => {
	const spelt = ({ name, state }: City): string => `${name} ${state ?? ""}`.slice(0, 100);
	validated(targetSchema, { origin: spelt(origin), destination: spelt(destination), from, to });
	return { ...cityPairOf(origin, destination), from, to };
};

const refusePastEnd = (to: Day, today: Day): void => {
	if (to < today) throw invalid({ to: "The last day has already passed" });
};

const list = route(campaignEndpoints.list, async ({ db, actor, query, now }) => {
	const rows = await selectCampaigns(db, dayOf(now))
		.where(and(ownedBy(campaigns, actor), newestFirst.where(query)))
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, (row) => campaignView(row, dayOf(now)));
});

const create = route(campaignEndpoints.create, async ({ db, actor, body, now }) => {
	const target = targetOf(
		towns().resolve(body.origin),
		towns().resolve(body.destination),
		body.from,
		body.to,
	);
	refusePastEnd(body.to, dayOf(now));
	await requireOwnPhotos(db, actor, [body.imageId], "imageId");
	const campaign = only(
		await db
			.insert(campaigns)
			.values({
				...body,
				...target,
				operatorId: actor.operatorId,
				dailyBudget: toPaise(body.dailyBudget),
				...created(now),
			})
			.returning(),
	);
	return campaignView({ campaign, spentToday: 0 }, dayOf(now));
});

const read = route(campaignEndpoints.read, async ({ db, params, now }) =>
	campaignView(await readCampaign(db, params.id, dayOf(now)), dayOf(now)),
);

const update = route(campaignEndpoints.update, async ({ db, actor, params, body, now }) => {
	const { updatedAt, dailyBudget, ...changes } = body;
	const today = dayOf(now);
	const before = await lockCampaign(db, params.id);
	refuseStaleEdit(before, updatedAt);
	const cityOf = (end: "origin" | "destination"): City => {
		const typed = body[end] ?? before[end];
		return typed === before[end] ? { name: typed, state: before[`${end}State`] } : towns().resolve(typed);
	};
	const target = targetOf(
		cityOf("origin"),
		cityOf("destination"),
		body.from ?? before.from,
		body.to ?? before.to,
	);
	if (target.to !== before.to || body.status === "live") refusePastEnd(target.to, today);
	if (body.imageId) await requireOwnPhotos(db, actor, [body.imageId], "imageId");
	await db
		.update(campaigns)
		.set({
			...changes,
			...target,
			dailyBudget: dailyBudget && toPaise(dailyBudget),
			...edited(campaigns, now),
		})
		.where(eq(campaigns.id, before.id));
	return campaignView(await readCampaign(db, before.id, today), today);
});

const removalOf = ({ impressions, clicks }: { impressions: number; clicks: number }): Removal => ({
	outcome: impressions + clicks > 0 ? "ended" : "deleted",
});

const removal = route(removalEndpoints.campaign, async ({ db, params, now }) =>
	removalOf((await readCampaign(db, params.id, dayOf(now))).campaign),
);

const remove = route(campaignEndpoints.remove, async ({ db, params, now }) => {
	const { id, ...campaign } = await lockCampaign(db, params.id);
	if (removalOf(campaign).outcome === "deleted") await db.delete(campaigns).where(eq(campaigns.id, id));
	else
		await db
			.update(campaigns)
			.set({ status: "ended", ...edited(campaigns, now) })
			.where(eq(campaigns.id, id));
});

const transactions = route(campaignEndpoints.transactions, async ({ db, params, query }) => {
	const rows = await db
		.select()
		.from(campaignTxns)
		.where(and(eq(campaignTxns.campaignId, params.id), latestDayFirst.where(query)))
		.orderBy(...latestDayFirst.order)
		.limit(query.limit + 1);
	return latestDayFirst.page(rows, query, txnView);
});

export const campaignsModule: Module = {
	routes: [
		list,
		create,
		read,
		update,
		removal,
		remove,
		transactions,
		checkTarget,
		listBanners,
		countBannerEvent,
	],
	jobs: [forgetBannerEvents],
};
