import { INVOICE_STATUSES } from "@bus-console/domain/contract/invoices";
import { boolean, doublePrecision, integer, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";

import { instant, paise } from "../../platform/database/columns";
import { tenantColumns } from "./operators";

/** Kept for tax after its company is purged, so it refers to no other table and holds its own copy of the names. */
export const invoices = pgTable(
	"invoices",
	{
		...tenantColumns(),
		/** YYYY-MM */
		period: text().notNull(),
		/** Counts from 1 in each period, across all operators. */
		serial: integer().notNull(),
		number: text().notNull(),
		billingName: text().notNull(),
		taxId: text(),
		campaignSpend: paise().notNull(),
		/** What the commission was charged on, `carriedSales` included. */
		marketplaceSales: paise().notNull(),
		/** How far the month before had moved since its own invoice. */
		carriedSales: paise().notNull(),
		commissionPct: doublePrecision().notNull(),
		commission: paise().notNull(),
		gstPct: doublePrecision().notNull(),
		gst: paise().notNull(),
		total: paise().notNull(),
		status: text({ enum: INVOICE_STATUSES }).notNull(),
		paidAt: instant(),
		/** Issued at the purge. Nothing is billed after it, even if the purge is cut short. */
		isFinal: boolean().notNull(),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.period),
		uniqueIndex().on(table.period, table.serial),
		uniqueIndex().on(table.number),
	],
);
export type InvoiceRow = typeof invoices.$inferSelect;
