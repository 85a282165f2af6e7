import { formatDuration } from "../calendar";
import type { RouteImpact, TripMove } from "../contract/routes";
import { countOf } from "../words";
import { clockAt } from "./typed-time";

const CLASHES_SHOWN = 5;

/** "Move 12 scheduled trips from 21:00 to 20:00" */
export const describeMove = ({ trips, shiftMin, from }: TripMove): string => {
	const how = from
		? `from ${from} to ${clockAt(from, shiftMin)}`
		: `${formatDuration(Math.abs(shiftMin))} ${shiftMin > 0 ? "later" : "earlier"}`;
	return `Move ${countOf(trips, "scheduled trip")} ${how}`;
};

/** What to tell an admin before a route's change is saved, one paragraph each. */
export const describeImpact = (impact: RouteImpact): string[] => {
	const { trips, seatsSold, seatsWithChangedPickup, seatsWithChangedDrop, changesFare, clashes } = impact;
	return [
		trips > 0 && `This changes ${countOf(trips, "scheduled trip")}, with ${countOf(seatsSold, "seat")} sold.`,
		seatsWithChangedPickup > 0 &&
			`The pickup time or place changes for ${countOf(seatsWithChangedPickup, "sold seat")}. Let those passengers know.`,
		seatsWithChangedDrop > 0 &&
			`The drop time or place changes for ${countOf(seatsWithChangedDrop, "sold seat")}.`,
		changesFare &&
			trips > 0 &&
			"The new fare applies to seats sold from now on. Sold tickets keep their price.",
		clashes.length > 0 && `It causes ${countOf(clashes.length, "clash", "clashes")}:`,
		...clashes.slice(0, CLASHES_SHOWN).map((clash) => `• ${clash.message}`),
		clashes.length > CLASHES_SHOWN && `• and ${clashes.length - CLASHES_SHOWN} more`,
	].filter((line) => line !== false);
};
