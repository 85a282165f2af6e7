import { DAY, type Instant, MINUTE } from "./calendar";

/** A stretch in which the server watched its clock advance. Between two, it was off or the clock jumped. */
export interface ClockRun {
	from: Instant;
	to: Instant;
}

/** Two machines' clocks may differ by this much, and one may miss its look at the clock for this long. */
export const CLOCK_SLACK = 10 * MINUTE;
/** A reading after a gap is trusted once the clock has kept to it for this long. */
const TRUSTED_AFTER = DAY;
/** How long the server may have run on a wrong clock, for a step back still to count as its correction. */
const LONGEST_WRONG_RUN = 7 * DAY;

/** `runs`, oldest first, with the reading `now` added. What they held beyond it is dropped. */
export const withReading = (runs: readonly ClockRun[], now: Instant): ClockRun[] => {
	const earlier = runs.filter(({ from }) => from <= now + CLOCK_SLACK);
	const last = earlier.at(-1);
	return last && now <= last.to + CLOCK_SLACK
		? [...earlier.slice(0, -1), { from: last.from, to: now }]
		: [...earlier, { from: now, to: now }];
};

/** The latest time that has surely come. For a day after a gap, it is the last reading before that gap. */
export const trustedReading = (runs: readonly ClockRun[], now: Instant): Instant => {
	const seen = withReading(runs, now);
	return (seen.findLast(({ from }) => from <= now - TRUSTED_AFTER) ?? seen[0]!).to;
};

export type ClockVerdict = "steady" | "corrected" | "behind";

/**
 * A step back is a correction if recent gaps explain it: `now` is no earlier than the reading before them plus the
 * time that the server has run since. Otherwise it is the new reading that is wrong, and nothing may be undone.
 */
export const judgeReading = (runs: readonly ClockRun[], now: Instant): ClockVerdict => {
	if (now + CLOCK_SLACK >= (runs.at(-1)?.to ?? now)) return "steady";
	let ranSince = 0;
	for (const { from, to } of [...runs].reverse()) {
		if (now + CLOCK_SLACK >= to + ranSince) return "corrected";
		ranSince += to - from;
		if (ranSince > LONGEST_WRONG_RUN) return "behind";
	}
	// A new server's very first reading may have been the wrong one.
	return runs.length === 1 ? "corrected" : "behind";
};
