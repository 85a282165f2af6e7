import { dayOf, monthOf } from "@bus-console/domain/calendar";
import { financialYearOf } from "@bus-console/domain/insights/periods";
import { toRupees } from "@bus-console/domain/money";
import type { GroupingOf } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, between } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { type InvoiceRow, invoices } from "../../1-records/tables/invoices";
import type { Group, ReportRequest } from "./rows";

const AMOUNTS = ["total", "campaignSpend", "marketplaceSales", "commission", "gst"] as const;

const factsOf = (invoice: InvoiceRow): ReportRow => {
	const year = financialYearOf(`${invoice.period}-01`);
	return {
		period: invoice.period,
		financialYear: `FY ${year.from.slice(0, 4)}-${year.to.slice(2, 4)}`,
		number: invoice.number,
		status: invoice.status,
		issuedOn: dayOf(invoice.createdAt),
		paidOn: invoice.paidAt === null ? null : dayOf(invoice.paidAt),
		billingName: invoice.billingName,
		taxId: invoice.taxId,
	};
};

const sumsOf = (group: InvoiceRow[]): ReportRow => ({
	invoices: group.length,
	...Object.fromEntries(
		AMOUNTS.map((name) => [name, toRupees(group.reduce((sum, invoice) => sum + invoice[name], 0))]),
	),
});

/** The invoices of every month that the dates touch. With twelve a year, they are grouped in memory. */
export const invoiceGroups = async (
	request: ReportRequest,
	groupBy: GroupingOf<"invoices"> | "period",
): Promise<Group[]> => {
	const rows = await request.db
		.select()
		.from(invoices)
		.where(
			and(ownedBy(invoices, request), between(invoices.period, monthOf(request.from), monthOf(request.to))),
		)
		.orderBy(invoices.period);
	const keyOf = (invoice: InvoiceRow): string => String(factsOf(invoice)[groupBy]);
	return [...new Map(rows.map((invoice) => [keyOf(invoice), factsOf(invoice)]))].map(([key, facts]) => ({
		key,
		read: async () => ({ ...facts, ...sumsOf(rows.filter((invoice) => keyOf(invoice) === key)) }),
	}));
};
