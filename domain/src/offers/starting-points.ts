import { addDays, type Day } from "../calendar";
import type { OfferInput } from "../contract/offers";

export interface StartingPoint {
	detail: string;
	offer: OfferInput;
}

/** Common offers, to be adjusted before they are saved. */
export const startingPoints = (today: Day): StartingPoint[] => {
	const season = (days: number): { validFrom: Day; validTo: Day } => ({
		validFrom: today,
		validTo: addDays(today, days),
	});
	return [
		{
			detail: "Fills a bus that is still mostly empty in its last 12 hours",
			offer: {
				name: "Empty seats tonight",
				type: "last_minute",
				value: 20,
				windowHours: 12,
				startOccPct: 40,
				stopOccPct: 70,
				...season(90),
			},
		},
		{
			detail: "Rewards the first passengers to book a week ahead",
			offer: {
				name: "Early bird",
				type: "advance_booking",
				value: 10,
				windowHours: 168,
				stopOccPct: 30,
				...season(90),
			},
		},
		{
			detail: "A standing concession, with a cap on each seat",
			offer: {
				name: "Senior citizens",
				type: "percent",
				value: 15,
				maxDiscount: 200,
				segment: "senior",
				...season(365),
			},
		},
		{
			detail: "Rupees off for a few days of travel, on sale from today",
			offer: {
				name: "Festival",
				type: "flat",
				value: 100,
				validFrom: addDays(today, 14),
				validTo: addDays(today, 20),
			},
		},
	];
};
