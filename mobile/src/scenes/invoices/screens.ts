import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Invoices: undefined;
		InvoiceDetail: { id: string };
	}
}

export const invoiceScreens: ScreenEntry[] = [
	screen("Invoices", "invoices", ADMIN, later("InvoiceListScene")),
	screen("InvoiceDetail", "invoices/:id", ADMIN, later("InvoiceDetailScene")),
];
