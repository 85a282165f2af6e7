import { type Day, daysBetween } from "../calendar";
import { type BusClass, busClassLabel } from "../contract/buses";
import type { PriceStep } from "../contract/pricing";
import { ONE_RUPEE, type Paise } from "../money";
import { adjust, type Adjustment, describeAdjustment } from "./adjustment";
import { covers, type Days } from "./days";
import type { DemandStep } from "./demand";

export interface ClassFare extends BusClass {
	fare: Paise;
}

/** A rule or a bulk change. A weekday rule is one without dates. */
export interface Modifier extends Days, Adjustment {
	id: string;
	name: string;
}

/** Everything that decides the whole-way fares of one route. Both lists are oldest first. */
export interface Tariff {
	standard: Paise;
	classFares: ClassFare[];
	rules: Modifier[];
	bulkChanges: Modifier[];
	/** Lowest first. They come after `baseFare`, and each trip carries its own copy. */
	demandSteps: DemandStep[];
}

export const isSameClass = (one: BusClass, other: BusClass): boolean =>
	one.type === other.type && one.ac === other.ac;

const lengthOf = ({ from, to }: Days): number => (from && to ? daysBetween(from, to) : Infinity);

/** The shortest rule that covers the day, and of those the newest. A weekday rule is longer than any dated one. */
export const ruleOn = (rules: Modifier[], day: Day): Modifier | undefined =>
	rules
		.filter((rule) => covers(rule, day))
		.reduce<Modifier | undefined>(
			(best, rule) => (best && lengthOf(best) < lengthOf(rule) ? best : rule),
			undefined,
		);

/** The tariff with only the rule and the bulk changes that apply on `day`. */
export const tariffOn = (tariff: Tariff, day: Day): Tariff => {
	const rule = ruleOn(tariff.rules, day);
	return {
		...tariff,
		rules: rule ? [rule] : [],
		bulkChanges: tariff.bulkChanges.filter((change) => covers(change, day)),
	};
};

const classFareOf = ({ classFares }: Tariff, bus: BusClass | null): ClassFare | undefined =>
	bus ? classFares.find((classFare) => isSameClass(classFare, bus)) : undefined;

export interface Working {
	/** The fare after each rule and bulk change, to the paisa and without a floor. */
	exact: Paise[];
	fare: Paise;
}

/** The arithmetic of one day's tariff (see `tariffOn`). A null `bus` is one without a class fare. */
export const workOut = (daily: Tariff, bus: BusClass | null): Working => {
	const start = classFareOf(daily, bus)?.fare ?? daily.standard;
	const modifiers = [...daily.rules, ...daily.bulkChanges];
	const exact: Paise[] = [];
	for (const modifier of modifiers) exact.push(adjust(exact.at(-1) ?? start, modifier, daily.standard));
	const last = modifiers.at(-1);
	// The last adjustment goes straight to rupees, since rounding twice would turn ₹10.496 into ₹11.
	const fare = last ? adjust(exact.at(-2) ?? start, last, daily.standard, ONE_RUPEE) : start;
	return { exact, fare: Math.max(ONE_RUPEE, fare) };
};

/** The fare of a trip that has none set by hand. */
export const baseFareOf = (tariff: Tariff, bus: BusClass | null, day: Day): Paise =>
	workOut(tariffOn(tariff, day), bus).fare;

/** How `baseFareOf` comes about. The last step's fare is its result. */
export const baseFareSteps = (tariff: Tariff, bus: BusClass | null, day: Day): PriceStep[] => {
	const daily = tariffOn(tariff, day);
	const { exact, fare } = workOut(daily, bus);
	const classFare = classFareOf(daily, bus);
	const steps: PriceStep[] = [{ kind: "standard", label: "Standard fare", fare: daily.standard }];
	if (classFare)
		steps.push({ kind: "class", label: `${busClassLabel(classFare)} fare`, fare: classFare.fare });
	[...daily.rules, ...daily.bulkChanges].forEach((modifier, index) => {
		const shown = index === exact.length - 1 ? fare : (exact[index] as Paise);
		const notes = [
			describeAdjustment(modifier),
			modifier.adjustment === "set" && classFare && "class fare in proportion",
			shown !== exact[index] && "rounded to the rupee",
		];
		steps.push({
			kind: index < daily.rules.length ? "rule" : "bulk",
			label: `${modifier.name} (${notes.filter(Boolean).join(", ")})`,
			fare: shown,
		});
	});
	return steps;
};
