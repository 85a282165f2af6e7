import type { RouteImpact } from "../contract/routes";
import { countOf } from "../words";

const CLASHES_SHOWN = 5;

/** What to tell an admin before a route's change is saved, one paragraph each. */
export const describeImpact = (impact: RouteImpact): string[] => {
	const { trips, seatsSold, seatsWithChangedPickup, changesFare, clashes } = impact;
	return [
		`This changes ${countOf(trips, "scheduled trip")}, with ${countOf(seatsSold, "seat")} sold.`,
		seatsWithChangedPickup > 0 &&
			`The pickup time or place changes for ${countOf(seatsWithChangedPickup, "sold seat")}. Let those passengers know.`,
		changesFare && "The new fare applies to seats sold from now on. Sold tickets keep their price.",
		clashes.length > 0 && `It causes ${countOf(clashes.length, "clash", "clashes")}:`,
		...clashes.slice(0, CLASHES_SHOWN).map((clash) => `• ${clash.message}`),
		clashes.length > CLASHES_SHOWN && `• and ${clashes.length - CLASHES_SHOWN} more`,
	].filter((line) => line !== false);
};
