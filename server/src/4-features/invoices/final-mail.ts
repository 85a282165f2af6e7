import type { Invoice } from "@bus-console/domain/contract/invoices";
import { invoiceLines, NOT_A_TAX_INVOICE } from "@bus-console/domain/invoices/statement";
import { and, desc, eq, isNotNull, or } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import type { Services } from "../../platform/runtime/services";
import { invoiceView } from "../../1-records/queries/invoices";
import { officeEmail } from "../../1-records/queries/members";
import { invoices } from "../../1-records/tables/invoices";
import { members } from "../../1-records/tables/members";
import type { OperatorRow } from "../../1-records/tables/operators";

const inWords = (invoice: Invoice): string => {
	const { facts, charges } = invoiceLines(invoice);
	return [
		`Invoice ${invoice.number}`,
		...[...facts, ...charges].map(([label, value]) => `${label}: ${value}`),
	].join("\n");
};

/** A deleted company's admins can no longer sign in, so they are sent the final invoice and any other that is open. */
export const mailFinalInvoice = async (
	{ database: { db }, sendMail }: Services,
	operator: OperatorRow,
): Promise<void> => {
	const tenant = { operatorId: operator.id };
	const rows = await db
		.select()
		.from(invoices)
		.where(and(ownedBy(invoices, tenant), or(eq(invoices.isFinal, true), eq(invoices.status, "open"))))
		.orderBy(desc(invoices.period));
	const admins = await db
		.select({ id: members.id, email: officeEmail })
		.from(members)
		.where(and(ownedBy(members, tenant), eq(members.role, "admin"), isNotNull(members.userId)));
	const text = [
		`${operator.name} is being deleted from Bus Console, as it asked. Keep this message for your records.`,
		...rows.map(invoiceView).map(inWords),
		NOT_A_TAX_INVOICE,
	];
	for (const { id, email } of admins)
		await sendMail({
			id: `final-invoice-${id}`,
			to: email,
			subject: `${operator.name}: final Bus Console invoice`,
			text: `${text.join("\n\n")}\n`,
			terminalLine: `Final invoice for ${email}: ${rows.map(({ number }) => number).join(", ")}`,
		});
};
