import { formatPaise, type Paise, scale } from "../money";

export const BULK_ADJUSTMENTS = ["add_percent", "add_rupees", "less_percent", "less_rupees"] as const;
export const RULE_ADJUSTMENTS = [...BULK_ADJUSTMENTS, "set"] as const;
export type AdjustmentKind = (typeof RULE_ADJUSTMENTS)[number];

export interface Adjustment {
	adjustment: AdjustmentKind;
	/** Paise, or hundredths of a percent. Always above zero. */
	hundredths: number;
}

/** From the API's terms, where `value` is rupees or a percentage. */
export const adjustmentOf = ({
	adjustment,
	value,
}: {
	adjustment: AdjustmentKind;
	value: number;
}): Adjustment => ({
	adjustment,
	hundredths: Math.round(value * 100),
});

const WHOLE = 100 * 100;

export const isPercent = (kind: AdjustmentKind): boolean => kind === "add_percent" || kind === "less_percent";

/** `fare` after the adjustment, rounded half up to `unit`. */
export const adjust = (
	fare: Paise,
	{ adjustment, hundredths }: Adjustment,
	standard: Paise,
	unit: Paise = 1,
): Paise => {
	switch (adjustment) {
		case "add_percent":
			return scale(fare, WHOLE + hundredths, WHOLE, unit);
		case "less_percent":
			return scale(fare, WHOLE - hundredths, WHOLE, unit);
		case "add_rupees":
			return scale(fare + hundredths, 1, 1, unit);
		case "less_rupees":
			return scale(fare - hundredths, 1, 1, unit);
		case "set":
			// It names the day's standard fare, and a class fare keeps its proportion to that.
			return scale(fare, hundredths, standard, unit);
	}
};

/** "+20%", "−₹150" or "standard fare ₹1,800" */
export const describeAdjustment = ({ adjustment, hundredths }: Adjustment): string => {
	if (adjustment === "set") return `standard fare ${formatPaise(hundredths)}`;
	const size = isPercent(adjustment) ? `${hundredths / 100}%` : formatPaise(hundredths);
	return `${adjustment.startsWith("add") ? "+" : "−"}${size}`;
};
