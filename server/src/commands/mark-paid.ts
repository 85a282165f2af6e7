import { formatPaise } from "@bus-console/domain/money";

import { systemClock } from "../platform/clock";
import type { Db } from "../platform/database/database";
import { askServer } from "../platform/inbox";
import { FolderInUse, StartError } from "../platform/start-error";
import { recordPayment } from "../4-features/invoices/payment";
import { type Command, withDatabase } from "./command";

/** Gives the line to print. */
export const settleInvoice = async (db: Db, number: string): Promise<string> => {
	const payment = await recordPayment(db, number, systemClock());
	if (!payment)
		throw new StartError(`No invoice has the number ${number}. Numbers look like INV-202703-0012.`);
	const { invoice, wasOpen } = payment;
	const named = `${invoice.number} (${invoice.billingName}, ${formatPaise(invoice.total)})`;
	return `${named} ${wasOpen ? "is now paid" : "was already paid"}.`;
};

export const markPaid: Command = {
	takes: ["INVOICE_NUMBER"],
	summary: "Record that an invoice has been paid",
	run: (config, [number = ""]) =>
		withDatabase(config, async ({ db }) => console.log(await settleInvoice(db, number))).catch(
			async (error) => {
				if (!(error instanceof FolderInUse)) throw error;
				console.log(await askServer(config.DATA_DIR, number));
			},
		),
};
