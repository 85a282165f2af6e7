import { z } from "zod";

import { foldName } from "../words";
import { ADMIN, endpoint } from "./endpoint";
import { day, editFields, id, recordFields, rupees, text } from "./fields";
import { listOf, pageOf, pageQuery } from "./paging";

export const CAMPAIGN_STATUSES = ["draft", "live", "paused", "ended"] as const;
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];
export const BANNER_EVENT_KINDS = ["impression", "click"] as const;
export const MAX_HEADLINE = 60;

export const campaignFields = z.object({
	imageId: id,
	headline: text(MAX_HEADLINE),
	origin: text(100),
	destination: text(100),
	from: day,
	to: day,
	dailyBudget: rupees(),
});

type Target = Pick<z.infer<typeof campaignFields>, "origin" | "destination" | "from" | "to">;

export const checkCampaignTarget = (target: Target, context: z.RefinementCtx): void => {
	const refuse = (field: keyof Target, message: string): void =>
		context.addIssue({ code: "custom", path: [field], message });
	if (target.to < target.from) refuse("to", "The last day cannot be before the first");
	if (foldName(target.origin) === foldName(target.destination))
		refuse("destination", "Choose two different cities");
};

export const campaignInput = campaignFields
	.extend({ status: z.enum(["draft", "live", "paused"]).default("live") })
	.superRefine(checkCampaignTarget);

export const campaignSchema = campaignFields.extend({
	...recordFields,
	operatorId: id,
	originState: z.string().nullable(),
	destinationState: z.string().nullable(),
	status: z.enum(CAMPAIGN_STATUSES),
	impressions: z.number(),
	clicks: z.number(),
	spend: z.number(),
	spendToday: z.number(),
});
export type Campaign = z.infer<typeof campaignSchema>;

export const campaignTxnSchema = z.object({
	...recordFields,
	campaignId: id,
	date: day,
	headline: z.string().describe("With the cities, as it was at the day's first event"),
	origin: z.string(),
	destination: z.string(),
	impressions: z.number(),
	clicks: z.number(),
	amount: z.number(),
});
export type CampaignTxn = z.infer<typeof campaignTxnSchema>;

const searchedCities = z.object({ origin: text(100), destination: text(100) });

const suggestion = z.string().nullable().describe("The town that may be meant, if what was typed is none");

const targetCheckSchema = z.object({
	originSuggestion: suggestion,
	destinationSuggestion: suggestion,
	hasRoute: z.boolean().describe("A route in use carries passengers from the one city to the other"),
});
export type TargetCheck = z.infer<typeof targetCheckSchema>;

export const campaignEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/campaigns",
		summary: "List campaigns, newest first",
		access: ADMIN,
		query: pageQuery,
		reply: pageOf(campaignSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/campaigns",
		summary: "Create a sponsored banner",
		access: ADMIN,
		body: campaignInput,
		reply: campaignSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/campaigns/:id",
		summary: "Read a campaign",
		access: ADMIN,
		reply: campaignSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/campaigns/:id",
		summary: "Change, pause or resume a campaign",
		access: ADMIN,
		body: campaignFields
			.extend({ status: z.enum(CAMPAIGN_STATUSES) })
			.partial()
			.extend(editFields),
		reply: campaignSchema,
	}),
	remove: endpoint({
		method: "DELETE",
		path: "/campaigns/:id",
		summary: "Delete a campaign, or end it if it has transactions",
		access: ADMIN,
	}),
	transactions: endpoint({
		method: "GET",
		path: "/campaigns/:id/transactions",
		summary: "List a campaign's totals by day, newest first",
		access: ADMIN,
		query: pageQuery,
		reply: pageOf(campaignTxnSchema),
	}),
	checkTarget: endpoint({
		method: "GET",
		path: "/campaign-target",
		summary: "Check a campaign's cities for a misspelling, and against the company's routes",
		access: ADMIN,
		query: searchedCities,
		reply: targetCheckSchema,
	}),
	banners: endpoint({
		method: "GET",
		path: "/channel/banners",
		summary: "List the banners for a search that still have budget today",
		access: "channel",
		query: searchedCities,
		reply: listOf(z.object({ campaignId: id, headline: z.string(), imageUrl: z.string() })),
	}),
	bannerEvent: endpoint({
		method: "POST",
		path: "/channel/banner-events",
		summary: "Report an impression or a click; each eventId counts once",
		access: "channel",
		body: z.object({ eventId: text(100), campaignId: id, kind: z.enum(BANNER_EVENT_KINDS) }),
	}),
};
