import { CAMPAIGN_STATUSES } from "@bus-console/domain/contract/campaigns";
import {
	bigint,
	date,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";

import { instant, paise } from "../../platform/database/columns";
import { marketplaceColumn } from "./keys";
import { operatorId, tenantColumns } from "./operators";

export const campaigns = pgTable(
	"campaigns",
	{
		...tenantColumns(),
		imageId: uuid().notNull(),
		headline: text().notNull(),
		origin: text().notNull(),
		originState: text(),
		destination: text().notNull(),
		destinationState: text(),
		/** `cityPairKey` of the two cities. */
		routeKey: text().notNull(),
		from: date("from_day").notNull(),
		to: date("to_day").notNull(),
		dailyBudget: paise().notNull(),
		/** As an admin set it. `statusOn` gives what it is today. */
		status: text({ enum: CAMPAIGN_STATUSES }).notNull(),
		/** Totals of the campaign's transactions. */
		impressions: bigint({ mode: "number" }).notNull().default(0),
		clicks: integer().notNull().default(0),
		spend: paise().notNull().default(0),
	},
	(table) => [
		index().on(table.operatorId, table.createdAt, table.id),
		index().on(table.operatorId, table.routeKey, table.to),
	],
);
export type CampaignRow = typeof campaigns.$inferSelect;

/** One row for each campaign and day in IST. */
export const campaignTxns = pgTable(
	"campaign_txns",
	{
		...tenantColumns(),
		campaignId: uuid()
			.notNull()
			.references(() => campaigns.id),
		date: date().notNull(),
		/** The campaign as it was at the day's first event. */
		headline: text().notNull(),
		origin: text().notNull(),
		destination: text().notNull(),
		impressions: integer().notNull(),
		clicks: integer().notNull(),
		amount: paise().notNull(),
	},
	(table) => [
		uniqueIndex().on(table.campaignId, table.date),
		index().on(table.operatorId, table.date, table.id),
	],
);
export type CampaignTxnRow = typeof campaignTxns.$inferSelect;

/** The events already counted. */
export const bannerEvents = pgTable(
	"banner_events",
	{
		operatorId: operatorId(),
		marketplace: marketplaceColumn(),
		eventId: text().notNull(),
		createdAt: instant().notNull(),
	},
	(table) => [
		primaryKey({ name: "banner_events_once", columns: [table.operatorId, table.eventId, table.marketplace] }),
		index().on(table.createdAt),
	],
);
