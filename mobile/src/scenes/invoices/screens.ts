import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { InvoiceDetailScene } from "./invoice-detail.component";
import { InvoiceListScene } from "./invoice-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Invoices: undefined;
		InvoiceDetail: { id: string };
	}
}

export const invoiceScreens: ScreenEntry[] = [
	screen("Invoices", "invoices", ADMIN, InvoiceListScene),
	screen("InvoiceDetail", "invoices/:id", ADMIN, InvoiceDetailScene),
];
