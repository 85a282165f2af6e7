import { formatDay, formatInstant } from "../calendar";
import type { Invoice } from "../contract/invoices";
import { formatRupees } from "../money";

type Line = [label: string, value: string];

const DATE = "d MMM yyyy";

export const NOT_A_TAX_INVOICE =
	"This is a statement of charges. It is not a GST tax invoice, and cannot be used to claim input tax credit.";

/** An invoice in words, for its screen, its printed page and its mail alike. */
export const invoiceLines = (invoice: Invoice): { facts: Line[]; charges: Line[] } => {
	const labels = {
		campaign_spend: "Campaign spend",
		commission: `Commission, ${invoice.commissionPct}% of ${formatRupees(invoice.marketplaceSales)}`,
		gst: `GST, ${invoice.gstPct}%`,
	};
	return {
		facts: [
			["Billed to", invoice.billingName],
			...(invoice.taxId ? [["GSTIN", invoice.taxId] as Line] : []),
			["Period", formatDay(`${invoice.period}-01`, "MMMM yyyy")],
			["Issued", formatInstant(invoice.createdAt, DATE)],
			[
				"Status",
				invoice.status === "open"
					? "Open"
					: invoice.paidAt
						? `Paid on ${formatInstant(invoice.paidAt, DATE)}`
						: "Nothing to pay",
			],
		],
		charges: [
			...invoice.lines.map(({ kind, amount }): Line => [labels[kind], formatRupees(amount)]),
			["Total", formatRupees(invoice.total)],
		],
	};
};
