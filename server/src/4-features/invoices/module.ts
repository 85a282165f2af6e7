import { toIsoOrNull } from "@bus-console/domain/calendar";
import { type Invoice, invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { toRupees } from "@bus-console/domain/money";
import { and, eq } from "drizzle-orm";

import { keyset } from "../../platform/database/keyset";
import { recordView } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { type InvoiceRow, invoices } from "../../1-records/tables/invoices";
import { issueInvoices } from "./issue";

const invoiceView = (row: InvoiceRow): Invoice => ({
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

const newestFirst = keyset<InvoiceRow>({
	by: [invoices.period],
	keyOf: (row) => [row.period],
	updatedAt: invoices.updatedAt,
	descending: true,
});

const list = route(invoiceEndpoints.list, async ({ db, actor, query }) => {
	const rows = await db
		.select()
		.from(invoices)
		.where(
			and(
				ownedBy(invoices, actor),
				query.status ? eq(invoices.status, query.status) : undefined,
				newestFirst.where(query),
			),
		)
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, invoiceView);
});

const read = route(invoiceEndpoints.read, async ({ db, params }) =>
	invoiceView(found(await db.select().from(invoices).where(eq(invoices.id, params.id)))),
);

export const invoicesModule: Module = { routes: [list, read], jobs: [issueInvoices] };
