import { addDays, type Day } from "../calendar";
import type { OfferInput } from "../contract/offers";

/** Common offers, to be adjusted before they are saved. */
export const startingPoints = (today: Day): OfferInput[] => {
	const season = (first: number, last: number): { validFrom: Day; validTo: Day } => ({
		validFrom: addDays(today, first),
		validTo: addDays(today, last),
	});
	return [
		{
			name: "Empty seats tonight",
			type: "last_minute",
			value: 20,
			windowHours: 12,
			startOccPct: 40,
			stopOccPct: 70,
			...season(0, 90),
		},
		{
			name: "Early bird",
			type: "advance_booking",
			value: 10,
			windowHours: 168,
			stopOccPct: 30,
			...season(0, 90),
		},
		{
			name: "Senior citizens",
			type: "percent",
			value: 15,
			maxDiscount: 200,
			segment: "senior",
			...season(0, 365),
		},
		{ name: "Festival", type: "flat", value: 100, ...season(14, 20) },
	];
};
