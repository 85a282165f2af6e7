import type { Day } from "../calendar";
import type { BusClass } from "../contract/buses";
import type { BulkChange, FareRule, RouteFares } from "../contract/fare-schemas";
import { MAX_FARE } from "../contract/fields";
import { ONE_RUPEE, type Paise, toPaise } from "../money";
import { type Adjustment, adjustmentOf } from "./adjustment";
import { type DemandStep, withStep } from "./demand";
import { isFestivalDay } from "./festival";
import { baseFareOf, type Modifier, type Tariff } from "./tariff";

const modifierOfView = (view: FareRule | BulkChange): Modifier => ({ ...view, ...adjustmentOf(view) });

/** Right from today on. */
export const tariffOfView = ({ fare, classFares, rules, bulkChanges, demandSteps }: RouteFares): Tariff => ({
	standard: toPaise(fare),
	classFares: classFares.map((classFare) => ({ ...classFare, fare: toPaise(classFare.fare) })),
	rules: rules.map(modifierOfView),
	bulkChanges: bulkChanges.map(modifierOfView),
	demandSteps,
});

/** The tariff once `day` has a rule to itself. Being the newest of the shortest, that rule wins. */
const withDayRule = (tariff: Tariff, day: Day, adjustment: Adjustment): Tariff => ({
	...tariff,
	rules: [...tariff.rules, { id: "", name: "", from: day, to: day, weekdays: [], ...adjustment }],
});

export const makesFestivalDay = (tariff: Tariff, day: Day, rule: Adjustment): boolean =>
	!isFestivalDay(tariff, day) && isFestivalDay(withDayRule(tariff, day, rule), day);

/** The least whole number from `low` to `high` that passes a test which, once passed, stays passed. */
const leastPassing = (low: number, high: number, passes: (value: number) => boolean): number => {
	if (low >= high) return low;
	const middle = Math.floor((low + high) / 2);
	return passes(middle) ? leastPassing(low, middle, passes) : leastPassing(middle + 1, high, passes);
};

/**
 * The one-day rule under which a bus sells at `wanted`, after its class, the bulk changes and its demand step.
 * A step can jump over a rupee, and then the rule gives the nearest fare below.
 */
export const ruleForDayFare = (
	tariff: Tariff,
	{ day, bus, step }: { day: Day; bus: BusClass | null; step: DemandStep | undefined },
	wanted: Paise,
): { rule: Adjustment; fare: Paise } => {
	const fareUnder = (rule: Adjustment): Paise =>
		withStep(baseFareOf(withDayRule(tariff, day, rule), bus, day), step);
	const plain: Adjustment = { adjustment: "set", hundredths: wanted };
	if (fareUnder(plain) === wanted) return { rule: plain, fare: wanted };

	const ruleAdding = (amount: Paise): Adjustment => {
		if (amount === 0) return { adjustment: "set", hundredths: tariff.standard };
		return { adjustment: amount > 0 ? "add_rupees" : "less_rupees", hundredths: Math.abs(amount) };
	};
	// Whole rupees read best in the list of rules, so paise are used only where they come closer.
	const [inRupees, inPaise] = [ONE_RUPEE, 1].map((unit) => {
		const most = toPaise(MAX_FARE) / unit;
		const tooMuch = leastPassing(1 - most, most, (count) => fareUnder(ruleAdding(count * unit)) > wanted);
		return ruleAdding((tooMuch - 1) * unit);
	}) as [Adjustment, Adjustment];
	const fare = fareUnder(inPaise);
	return { rule: fareUnder(inRupees) === fare ? inRupees : inPaise, fare };
};
