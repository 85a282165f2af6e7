import type { Day } from "../calendar";
import type { Paise } from "../money";
import { adjust } from "./adjustment";
import { type Modifier, ruleOn, type Tariff } from "./tariff";

const isDated = ({ from }: Modifier): boolean => from !== null;

/**
 * A day that a dated rule makes dearer: than the standard fare or than its weekday's rule would, and cheaper
 * than neither. So a festival at +20% still counts on a +20% Friday, and an off-season discount never does.
 */
export const isFestivalDay = ({ standard, rules }: Pick<Tariff, "standard" | "rules">, day: Day): boolean => {
	const rule = ruleOn(rules, day);
	if (!rule || !isDated(rule)) return false;
	const fareUnder = (one: Modifier | undefined): Paise => (one ? adjust(standard, one, standard) : standard);
	const weekdayRules = rules.filter((other) => !isDated(other));
	const [dated, usual] = [fareUnder(rule), fareUnder(ruleOn(weekdayRules, day))];
	return dated >= Math.max(standard, usual) && dated > Math.min(standard, usual);
};
