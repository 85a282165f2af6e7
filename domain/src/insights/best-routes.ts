import { WEEKDAY_NAMES } from "../calendar";
import type { Load } from "../occupancy";

export const MIN_BEST_ROUTE_TRIPS = 5;
export const BEST_ROUTE_DAYS = 90;

export interface PricingHint {
	/** The change of fare worth trying; 0 means keep it. */
	changePct: number;
	text: string;
}

/** Rules of thumb, fullest first. */
const BANDS = [
	{ fromPct: 90, changePct: 10, state: "Nearly full" },
	{ fromPct: 80, changePct: 5, state: "Selling well" },
	{ fromPct: 60, changePct: 0, state: "Steady" },
	{ fromPct: 45, changePct: -5, state: "About half full" },
];
const EMPTIEST = { changePct: -10, state: "Mostly empty" };

export const pricingHint = ({ seats, seatsSold }: Load, weekday: number): PricingHint => {
	const { changePct, state } = BANDS.find(({ fromPct }) => seatsSold * 100 >= fromPct * seats) ?? EMPTIEST;
	const advice =
		changePct === 0 ? "keep the fare" : `try ${Math.abs(changePct)}% ${changePct > 0 ? "more" : "less"}`;
	return { changePct, text: `${state}: ${advice} on ${WEEKDAY_NAMES[weekday]}s` };
};
