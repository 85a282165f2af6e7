import { type Invoice, invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { invoiceLines, NOT_A_TAX_INVOICE } from "@bus-console/domain/invoices/statement";
import { printedPage } from "@bus-console/domain/printing/page";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { Fact } from "@/components/list-row.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { printPage } from "@/services/print.service";
import { useQuery } from "@/store/use-query";

const InvoiceScreen = ({ invoice }: { invoice: Invoice }): ReactElement => {
	const { facts, charges } = invoiceLines(invoice);
	const print = (): Promise<void> =>
		printPage(
			printedPage(`Bus Console invoice ${invoice.number}`, [
				{ facts },
				{
					columns: [{ label: "Charge" }, { label: "Amount", width: "40mm", isNumeric: true }],
					rows: charges,
				},
				{ text: NOT_A_TAX_INVOICE },
			]),
		);
	return (
		<Screen
			title="Invoice"
			footer={<Button label="Print" icon="print-outline" onPress={() => attempt(print)} />}
		>
			<Card title={invoice.number}>
				{facts.map(([label, value]) => (
					<Fact key={label} label={label} value={value} />
				))}
			</Card>
			<Card title="Charges">
				{charges.map(([label, value], index) => (
					<Fact key={label} label={label} value={value} isTotal={index === charges.length - 1} />
				))}
			</Card>
			<Text variant="caption" tone="hint">
				{NOT_A_TAX_INVOICE}
			</Text>
		</Screen>
	);
};

export const InvoiceDetailScene = ({ route }: SceneProps<"InvoiceDetail">): ReactElement => (
	<LoadedScreen title="Invoice" query={useQuery(invoiceEndpoints.read, { id: route.params.id })}>
		{(invoice) => <InvoiceScreen invoice={invoice} />}
	</LoadedScreen>
);
