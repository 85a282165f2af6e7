import type { Instant } from "../calendar";
import type { Fix } from "./fix";
import { judge, type JumpFilter, NEW_FILTER } from "./jump-filter";
import { advance, type Journey, NO_PROGRESS, type Progress } from "./progress";

/** All that must be remembered of a trip's fixes to take the next one. Its size does not follow their number. */
export interface Track {
	filter: JumpFilter;
	progress: Progress;
	/** Jumps count too. */
	fixCount: number;
	firstFixAt: Instant;
	lastFixAt: Instant;
}

export const NEW_TRACK: Track = {
	filter: NEW_FILTER,
	progress: NO_PROGRESS,
	fixCount: 0,
	firstFixAt: 0,
	lastFixAt: 0,
};

const FIXES_PER_CHECKPOINT = 100;

export interface JudgedFix extends Fix {
	isJump: boolean;
	/** Now and then, the track as it was after this fix. A late fix replays from the one before it. */
	checkpoint: Track | null;
}

/**
 * Filters fixes and advances the progress. They must be in time order, and later than `before.lastFixAt`.
 * `judged` has each of them, and any earlier fix whose verdict they overturned.
 */
export const follow = (
	journey: Journey,
	before: Track,
	fixes: Fix[],
): { track: Track; judged: JudgedFix[] } => {
	const judged = new Map<Instant, JudgedFix>();
	const rule = ({ lat, lng, speedKmh, at }: Fix, isJump: boolean): void =>
		void judged.set(at, { lat, lng, speedKmh, at, isJump, checkpoint: judged.get(at)?.checkpoint ?? null });

	let track = before;
	for (const fix of fixes) {
		const { filter, believed, disproved } = judge(track.filter, fix);
		let progress = disproved.length > 0 ? NO_PROGRESS : track.progress;
		for (const wrong of [fix, ...disproved]) rule(wrong, true);
		for (const right of believed) {
			rule(right, false);
			progress = advance(journey, progress, right);
		}
		track = {
			filter,
			progress,
			fixCount: track.fixCount + 1,
			firstFixAt: track.firstFixAt || fix.at,
			lastFixAt: fix.at,
		};
		// A checkpoint amid doubted fixes would miss the verdict that a replay must give them again.
		const isSettled = filter.doubted.length === 0 && filter.opening === null;
		if (isSettled && track.fixCount % FIXES_PER_CHECKPOINT === 0) judged.get(fix.at)!.checkpoint = track;
	}
	return { track, judged: [...judged.values()] };
};
