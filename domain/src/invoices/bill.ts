import { type Paise, percentOf } from "../money";

export interface Usage {
	campaignSpend: Paise;
	marketplaceSales: Paise;
}

export interface Rates {
	commissionPct: number;
	gstPct: number;
}

export interface Bill {
	campaignSpend: Paise;
	commission: Paise;
	gst: Paise;
	total: Paise;
}

export const billFor = (
	{ campaignSpend, marketplaceSales }: Usage,
	{ commissionPct, gstPct }: Rates,
): Bill => {
	const commission = percentOf(marketplaceSales, commissionPct);
	const gst = percentOf(campaignSpend + commission, gstPct);
	return { campaignSpend, commission, gst, total: campaignSpend + commission + gst };
};

/** "INV-202703-0012". GST allows 16 characters. */
export const invoiceNumber = (period: string, serial: number): string =>
	`INV-${period.replace("-", "")}-${String(serial).padStart(4, "0")}`;
