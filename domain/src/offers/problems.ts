import type { FieldErrors } from "../contract/errors";
import { MAX_FARE } from "../contract/fields";
import type { TermsInput } from "../contract/offer-terms";
import { formatRupees } from "../money";
import { switchesItself, valueKindOf } from "./terms";

export const thresholdOrderProblem = (start: unknown, stop: unknown): string | undefined =>
	typeof start === "number" && typeof stop === "number" && start >= stop
		? "Start must be below stop"
		: undefined;

/** Mistakes between fields. Any field may itself still be missing or of the wrong type. */
export const termProblems = (terms: TermsInput): FieldErrors => {
	const problems: FieldErrors = {};
	const { value, validFrom, validTo } = terms;
	if (typeof value === "number") {
		if (valueKindOf(terms) === "percent" && value > 100) problems.value = "A percentage cannot be above 100";
		else if (value > MAX_FARE) problems.value = `Must be at most ${formatRupees(MAX_FARE)}`;
	}
	if (typeof validFrom === "string" && typeof validTo === "string" && validTo < validFrom)
		problems.validTo = "The season cannot end before it starts";
	if (!switchesItself(terms)) return problems;

	const misordered = thresholdOrderProblem(terms.startOccPct, terms.stopOccPct);
	if (misordered) problems.startOccPct = misordered;
	if (terms.windowHours == null) problems.windowHours = "Enter the hours before departure";
	if (terms.startOccPct == null && terms.type === "last_minute")
		problems.startOccPct = "Enter the occupancy at which the offer starts";
	if (terms.stopOccPct == null) problems.stopOccPct = "Enter the occupancy at which the offer stops";
	return problems;
};
