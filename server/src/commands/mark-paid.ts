import { formatPaise } from "@bus-console/domain/money";

import { systemClock } from "../platform/clock";
import { StartError } from "../platform/start-error";
import { recordPayment } from "../4-features/invoices/payment";
import { type Command, withDatabase } from "./command";

export const markPaid: Command = {
	takes: ["INVOICE_NUMBER"],
	summary: "Record that an invoice has been paid",
	run: (config, [number = ""]) =>
		withDatabase(config, async ({ db }) => {
			const payment = await recordPayment(db, number, systemClock());
			if (!payment)
				throw new StartError(`No invoice has the number ${number}. Numbers look like INV-202703-0012.`);
			const { invoice, wasOpen } = payment;
			const named = `${invoice.number} (${invoice.billingName}, ${formatPaise(invoice.total)})`;
			console.log(`${named} ${wasOpen ? "is now paid" : "was already paid"}.`);
		}),
};
