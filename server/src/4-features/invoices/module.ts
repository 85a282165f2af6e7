import { invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { and, eq } from "drizzle-orm";

import { keyset } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { invoiceView } from "../../1-records/queries/invoices";
import { type InvoiceRow, invoices } from "../../1-records/tables/invoices";
import { issueInvoices } from "./issue";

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
