import {
	HAND_ACTIONS,
	OFFER_SETTINGS,
	OFFER_STATUSES,
	OFFER_TYPES,
	SWITCH_CAUSES,
} from "@bus-console/domain/contract/offers";
import { SEGMENTS } from "@bus-console/domain/contract/pricing";
import type { Discount, Terms } from "@bus-console/domain/offers/terms";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { changeColumn } from "../../platform/database/change-column";
import { instant, lane, newId, paise } from "../../platform/database/columns";
import { operatorId, tenantColumns } from "./operators";
import { trips } from "./trips";

/** Written out, not as a parameter, so that the planner can use the partial index. */
export const mayStillChange = sql`offers.announced_status is distinct from 'expired'`;

export const offers = pgTable(
	"offers",
	{
		...tenantColumns(),
		name: text().notNull(),
		type: text({ enum: OFFER_TYPES }).notNull(),
		discount: jsonb().$type<Discount>().notNull(),
		routeIds: uuid().array().notNull(),
		segment: text({ enum: SEGMENTS }).notNull(),
		validFrom: date().notNull(),
		validTo: date().notNull(),
		weekdays: integer().array().notNull(),
		blackoutDates: text().array().notNull(),
		skipFestivalDays: boolean().notNull().default(false),
		windowHours: integer(),
		startOccPct: integer(),
		stopOccPct: integer(),
		setting: text({ enum: OFFER_SETTINGS }).notNull(),
		archived: boolean().notNull().default(false),
		resets: integer().notNull().default(0),
		/** Status is worked out when it is read. This is only what the job last saw, and null after any other change. */
		statusInFeed: text("announced_status", { enum: OFFER_STATUSES }),
		changeId: changeColumn(),
	},
	(table) => [
		index().on(table.operatorId, table.createdAt, table.id),
		index().on(table.operatorId, table.validTo),
		index().on(table.operatorId, table.changeId, table.id),
		index("offers_unsettled").on(table.operatorId).where(mayStillChange),
	],
);
export type OfferRow = typeof offers.$inferSelect;

/** Renewed by every save of an operator's offers, which tells each process that its copy of them is old. */
export const offerVersions = pgTable("offer_versions", {
	operatorId: operatorId().primaryKey(),
	version: uuid().notNull(),
});

const offerId = () =>
	uuid()
		.notNull()
		.references(() => offers.id, { onDelete: "cascade" });

export const offerSwitches = pgTable(
	"offer_switches",
	{
		id: uuid().primaryKey().$defaultFn(newId),
		operatorId: operatorId(),
		offerId: offerId(),
		/** Null for a pause or resume of the whole offer, which has no seats either. */
		tripId: uuid().references(() => trips.id, { onDelete: "cascade" }),
		isOn: boolean().notNull(),
		cause: text({ enum: SWITCH_CAUSES }).notNull(),
		action: text({ enum: HAND_ACTIONS }),
		seats: integer().notNull(),
		seatsSold: integer().notNull(),
		at: instant().notNull(),
	},
	(table) => [
		index().on(table.offerId, table.at, table.id),
		index().on(table.tripId, table.offerId),
		index().on(table.isOn, table.at),
	],
);

/** The terms that an edit replaced, so that it changes no result of earlier days. */
export const earlierOfferTerms = pgTable(
	"earlier_offer_terms",
	{
		id: uuid().primaryKey().$defaultFn(newId),
		operatorId: operatorId(),
		offerId: offerId(),
		terms: jsonb().$type<Terms>().notNull(),
		until: instant().notNull(),
	},
	(table) => [index().on(table.offerId)],
);

/** An operator's saved offers whose trips the channel has not all been shown again. Each save replaces the `id`. */
export const offerRefreshes = pgTable("offer_refreshes", {
	operatorId: operatorId().primaryKey(),
	id: uuid().notNull(),
	/** The offers as they were before and after each save. */
	terms: jsonb().$type<Terms[]>().notNull(),
	/** The trips are done in order of departure, up to here. */
	cursor: text(),
});

/** Totals of the confirmed bookings that an offer priced. */
export const offerResults = pgTable(
	"offer_results",
	{
		offerId: offerId(),
		operatorId: operatorId(),
		seats: integer().notNull(),
		revenue: paise().notNull(),
		discount: paise().notNull(),
		lane: lane(),
	},
	(table) => [primaryKey({ columns: [table.offerId, table.lane] })],
);
