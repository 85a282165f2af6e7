import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { id, instant, recordFields } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const INVOICE_STATUSES = ["open", "paid"] as const;

export const invoiceSchema = z.object({
	...recordFields,
	operatorId: id,
	number: z.string(),
	/** YYYY-MM */
	period: z.string(),
	billingName: z.string(),
	taxId: z.string().nullable(),
	/** What the commission was charged on. */
	marketplaceSales: z.number(),
	commissionPct: z.number(),
	gstPct: z.number(),
	lines: z.array(z.object({ kind: z.enum(["campaign_spend", "commission", "gst"]), amount: z.number() })),
	total: z.number(),
	status: z.enum(INVOICE_STATUSES),
	paidAt: instant.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/invoices",
		summary: "List the platform's monthly invoices, newest first",
		access: ADMIN,
		query: pageQuery.extend({ status: z.enum(INVOICE_STATUSES).optional() }),
		reply: pageOf(invoiceSchema),
	}),
	read: endpoint({
		method: "GET",
		path: "/invoices/:id",
		summary: "Read an invoice",
		access: ADMIN,
		reply: invoiceSchema,
	}),
};
