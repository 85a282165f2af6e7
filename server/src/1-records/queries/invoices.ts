import { toIsoOrNull } from "@bus-console/domain/calendar";
import type { Invoice } from "@bus-console/domain/contract/invoices";
import { toRupees } from "@bus-console/domain/money";

import { recordView } from "../../platform/database/records";
import type { InvoiceRow } from "../tables/invoices";

export const invoiceView = (row: InvoiceRow): Invoice => ({
	...recordView(row),
	operatorId: row.operatorId,
	number: row.number,
	period: row.period,
	billingName: row.billingName,
	taxId: row.taxId,
	marketplaceSales: toRupees(row.marketplaceSales),
	commissionPct: row.commissionPct,
	gstPct: row.gstPct,
	lines: [
		{ kind: "campaign_spend", amount: toRupees(row.campaignSpend) },
		{ kind: "commission", amount: toRupees(row.commission) },
		{ kind: "gst", amount: toRupees(row.gst) },
	],
	total: toRupees(row.total),
	status: row.status,
	paidAt: toIsoOrNull(row.paidAt),
});
