import { BOOKING_CHANNELS, BOOKING_STATUSES, PAYMENTS } from "@bus-console/domain/contract/bookings";
import { type PriceStep, SEGMENTS } from "@bus-console/domain/contract/pricing";
import { sql } from "drizzle-orm";
import {
	date,
	index,
	integer,
	jsonb,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";

import { changeColumn } from "../../platform/database/change-column";
import { instant, lane, paise } from "../../platform/database/columns";
import { marketplaceColumn } from "./keys";
import { operatorId, tenantColumns } from "./operators";
import { trips } from "./trips";

export const bookings = pgTable(
	"bookings",
	{
		...tenantColumns(),
		tripId: uuid()
			.notNull()
			.references(() => trips.id),
		ticketNo: text().notNull(),
		trackingToken: uuid().notNull().defaultRandom(),
		externalRef: text(),
		seats: integer().notNull(),
		seatNumbers: text().array().notNull().default([]),
		payment: text({ enum: PAYMENTS }),
		segment: text({ enum: SEGMENTS }).notNull(),
		channel: text({ enum: BOOKING_CHANNELS }).notNull(),
		marketplace: marketplaceColumn(),
		/** As the key that sold it spelt it. */
		marketplaceName: text(),
		/** Their name is looked up on reading, so that erasing a person erases it here too. */
		soldByMemberId: uuid(),
		status: text({ enum: BOOKING_STATUSES }).notNull().default("confirmed"),
		fromStopId: uuid().notNull(),
		fromStopName: text().notNull(),
		toStopId: uuid().notNull(),
		toStopName: text().notNull(),
		farePaid: paise().notNull(),
		quotedTotal: paise().notNull(),
		offerId: uuid(),
		/** What the offer took off the whole booking. */
		discount: paise().notNull().default(0),
		/** What the next best offer would have taken off instead. */
		nextBestDiscount: paise().notNull().default(0),
		steps: jsonb().$type<PriceStep[]>().notNull(),
		bookedAt: instant().notNull(),
		cancelledAt: instant(),
		changeId: changeColumn(),
	},
	(table) => [
		index().on(table.operatorId, table.bookedAt, table.id),
		index().on(table.operatorId, table.updatedAt),
		index().on(table.tripId),
		uniqueIndex().on(table.trackingToken),
		uniqueIndex().on(table.operatorId, table.ticketNo),
		index()
			.on(table.soldByMemberId, table.bookedAt, table.id)
			.where(sql`sold_by_member_id is not null`),
		index("bookings_by_marketplace")
			.on(table.operatorId, table.marketplace, table.bookedAt, table.id)
			.where(sql`marketplace <> ''`),
		index().on(table.operatorId, table.changeId, table.id),
		index()
			.on(table.offerId, table.bookedAt, table.id)
			.where(sql`offer_id is not null`),
		index("bookings_cancelled")
			.on(table.operatorId, table.bookedAt, table.id)
			.where(sql`status = 'cancelled'`),
		uniqueIndex()
			.on(table.operatorId, table.externalRef, table.marketplace)
			.where(sql`external_ref is not null`),
	],
);
export type BookingRow = typeof bookings.$inferSelect;

/** Totals of the confirmed bookings by the day they were made, so the Dashboard reads no booking. */
export const dailySales = pgTable(
	"daily_sales",
	{
		operatorId: operatorId(),
		day: date().notNull(),
		seats: integer().notNull(),
		revenue: paise().notNull(),
		lane: lane(),
	},
	(table) => [primaryKey({ columns: [table.operatorId, table.day, table.lane] })],
);
