import { formatDay, WEEKDAY_NAMES } from "../calendar";
import type { Days } from "./days";

const [SUNDAY, FRIDAY] = [0, 5];

/** What a rule is called until someone names it. Passengers may read it, so it says no more than when it applies. */
export const usualRuleName = ({
	kind,
	weekdays = [],
	from,
	to,
}: Partial<Days> & { kind: string }): string => {
	if (kind === "dated") return from && from === to ? `${formatDay(from, "d MMM")} fare` : "Season fare";
	const [only, second] = weekdays;
	if (only !== undefined && second === undefined) return `${WEEKDAY_NAMES[only]} fare`;
	const isWeekend = weekdays.map((day) => day === SUNDAY || day >= FRIDAY);
	if (!isWeekend.includes(true)) return "Weekday fare";
	return isWeekend.includes(false) ? "Day-of-week fare" : "Weekend fare";
};

export const usualBulkName = ({ adjustment }: { adjustment: string }): string =>
	adjustment.startsWith("add") ? "Fare increase" : "Fare cut";
