import { HOUR } from "../calendar";
import { greatCircleKm } from "../geo";
import { type Fix, IMPOSSIBLE_KMH } from "./fix";

const FIX_ERROR_KM = 0.3;
/** This many fixes that agree with each other are believed, whatever came before. */
const QUORUM = 3;

export interface JumpFilter {
	/** The last fix that was believed. */
	latest: Fix | null;
	/** The first fixes, while they are too few to be sure of. Null afterwards. */
	opening: Fix[] | null;
	/** The jumps since `latest` that agree with each other. */
	doubted: Fix[];
}

export const NEW_FILTER: JumpFilter = { latest: null, opening: [], doubted: [] };

export interface Verdict {
	filter: JumpFilter;
	/** Oldest first. May hold earlier fixes that had been doubted. */
	believed: Fix[];
	/** Opening fixes that have turned out to be wrong. */
	disproved: Fix[];
}

const canFollow = (before: Fix, fix: Fix): boolean =>
	greatCircleKm(before, fix) <= FIX_ERROR_KM + (IMPOSSIBLE_KMH * (fix.at - before.at)) / HOUR;

const believe = (believed: Fix[], opening: Fix[] | null, disproved: Fix[] = []): Verdict => ({
	believed,
	disproved,
	filter: {
		latest: believed.at(-1) ?? null,
		opening: opening && opening.length + believed.length < QUORUM ? [...opening, ...believed] : null,
		doubted: [],
	},
});

/** Judges the next fix in time order. The majority wins, so a wrong first fix cannot shut out the right ones. */
export const judge = (filter: JumpFilter, fix: Fix): Verdict => {
	const { latest, opening } = filter;
	if (!latest || canFollow(latest, fix)) return believe([fix], opening);
	const lastDoubted = filter.doubted.at(-1);
	const doubted = lastDoubted && canFollow(lastDoubted, fix) ? [...filter.doubted, fix] : [fix];
	if (opening && doubted.length > opening.length) return believe(doubted, [], opening);
	if (doubted.length >= QUORUM) return believe(doubted, null);
	return { filter: { ...filter, doubted }, believed: [], disproved: [] };
};
