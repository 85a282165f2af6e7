import { addDays, type Day } from "../calendar";
import type { OfferInput } from "../contract/offers";
import { switchesItself, termsOf, termsView, valueKindOf } from "./terms";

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
			skipFestivalDays: true,
			...season(0, 90),
		},
		{
			name: "Early bird",
			type: "advance_booking",
			value: 10,
			windowHours: 168,
			stopOccPct: 30,
			skipFestivalDays: true,
			...season(0, 90),
		},
		{
			name: "Senior citizens",
			type: "percent",
			value: 15,
			maxDiscount: 200,
			segment: "senior",
			skipFestivalDays: true,
			...season(0, 365),
		},
		// Skipping festival days would leave this one nothing to do.
		{ name: "Festival", type: "flat", value: 100, ...season(14, 20) },
	];
};

type Field = keyof OfferInput;

const DISCOUNT_FIELDS: Field[] = ["value", "maxDiscount"];
const SWITCH_FIELDS: Field[] = ["windowHours", "startOccPct", "stopOccPct"];

/**
 * What a starting point fills into a form. Fields that were `typed` stay as they are, except those in `lost`, which
 * would change their meaning or go out of view.
 */
export const fillFrom = (
	point: OfferInput,
	form: OfferInput,
	typed: Field[],
): { filled: Partial<OfferInput>; lost: Field[] } => {
	const hasTypedDiscount = typed.some((field) => DISCOUNT_FIELDS.includes(field));
	const valueKind = hasTypedDiscount
		? valueKindOf({ type: point.type, valueKind: valueKindOf(form) })
		: valueKindOf(point);
	const lost = typed.filter(
		(field) =>
			(DISCOUNT_FIELDS.includes(field) && valueKind !== valueKindOf(form)) ||
			(SWITCH_FIELDS.includes(field) && !switchesItself(point)),
	);
	const own = termsView(termsOf(point));
	const filled: Partial<OfferInput> = { name: point.name, ...own };
	for (const field of typed) if (!lost.includes(field)) delete filled[field];
	return { filled: { ...filled, type: point.type, valueKind }, lost };
};
