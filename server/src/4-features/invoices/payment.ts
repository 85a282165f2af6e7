import type { Instant } from "@bus-console/domain/calendar";
import { and, eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { type InvoiceRow, invoices } from "../../1-records/tables/invoices";

/** Undefined if no invoice has this number. One that is already paid keeps its first date. */
export const recordPayment = async (
	db: Db,
	number: string,
	now: Instant,
): Promise<{ invoice: InvoiceRow; wasOpen: boolean } | undefined> => {
	const hasNumber = eq(invoices.number, number.trim().toUpperCase());
	const [paid] = await db
		.update(invoices)
		.set({ status: "paid", paidAt: now, ...edited(invoices, now) })
		.where(and(hasNumber, eq(invoices.status, "open")))
		.returning();
	const [invoice] = paid ? [paid] : await db.select().from(invoices).where(hasNumber);
	return invoice && { invoice, wasOpen: paid !== undefined };
};
