import type { Instant } from "../calendar";
import type { PlannedTrip } from "./course";
import { type DrivingRules, episodesOf, logAfter, type Log, NEW_LOG } from "./episodes";
import type { Fix } from "./fix";
import { judge, type JumpFilter, NEW_FILTER } from "./jump-filter";
import { advance } from "./progress";
import { boxAfter, type BoxState, isSpare } from "./sources";
import { NO_PROGRESS, type Progress } from "./visits";

/** All that must be remembered of a trip's fixes to take the next one. Its size does not follow their number. */
export interface Track {
	filter: JumpFilter;
	progress: Progress;
	log: Log;
	box?: BoxState;
	/** Jumps count too. */
	fixCount: number;
	firstFixAt: Instant;
	lastFixAt: Instant;
}

export const NEW_TRACK: Track = {
	filter: NEW_FILTER,
	progress: NO_PROGRESS,
	log: NEW_LOG,
	fixCount: 0,
	firstFixAt: 0,
	lastFixAt: 0,
};

/** A track that was stored before tracks had a log lacks what came with it. */
export const withAllFields = (track: Omit<Track, "log"> & { log?: Log }): Track =>
	track.log ? (track as Track) : { ...track, log: NEW_LOG, progress: { ...NO_PROGRESS, ...track.progress } };

/** What stays when a trail is removed: the times, and none of the places. */
export const withoutPlaces = ({ progress, log, ...track }: Track): Track => ({
	...track,
	filter: NEW_FILTER,
	progress: { ...progress, anchor: null, seen: null, halt: null },
	log: { ...log, open: {}, ended: episodesOf(log).map((episode) => ({ ...episode, place: null })) },
});

/** They thin out on a very long trail, since a replay writes every later one again. */
const isCheckpoint = (fixCount: number): boolean => fixCount % (fixCount <= 5000 ? 100 : 1000) === 0;

export interface JudgedFix extends Fix {
	/** Kept out of the trail. */
	isJump: boolean;
	/** It is kept out only because the box was preferred. */
	isSpare?: boolean;
	/** Now and then, the track as it was after this fix. A late fix replays from the one before it. */
	checkpoint: Track | null;
}

/**
 * Filters fixes and advances the progress. They must be in time order, and later than `before.lastFixAt`.
 * `judged` has each of them up to the first that `isPastTheEnd`, and any earlier fix whose verdict they overturned.
 */
export const follow = (
	planned: PlannedTrip & DrivingRules,
	before: Track,
	fixes: Fix[],
	isPastTheEnd?: (track: Track, fix: Fix) => boolean,
): { track: Track; judged: JudgedFix[] } => {
	const judged = new Map<Instant, JudgedFix>();
	const rule = ({ lat, lng, speedKmh, at, fromBox }: Fix, isJump: boolean): void =>
		void judged.set(at, {
			lat,
			lng,
			speedKmh,
			at,
			fromBox,
			isJump,
			checkpoint: judged.get(at)?.checkpoint ?? null,
		});

	let track = withAllFields(before);
	for (const fix of fixes) {
		if (track.box && isPastTheEnd?.(track, fix)) {
			track = { ...track, box: { ...track.box, overAt: fix.at - 1 } };
			break;
		}
		const box = boxAfter(track.box, track.filter.latest, fix, planned.course.stops.at(-1)!);
		const spare = isSpare(box, fix);
		const { filter, believed, disproved } = spare
			? { filter: track.filter, believed: [], disproved: [] }
			: judge(track.filter, fix);
		let { progress, log } = disproved.length > 0 ? NEW_TRACK : track;
		for (const wrong of [fix, ...disproved]) rule(wrong, true);
		if (spare) judged.get(fix.at)!.isSpare = true;
		for (const right of believed) {
			rule(right, false);
			const after = advance(planned, progress, right);
			log = logAfter(planned, log, { before: progress, after, fix: right });
			// The bus did not drive a jump that later fixes bore out, as when another bus takes over.
			const wasJump = believed.length > 1 && right === believed[0];
			progress = wasJump ? { ...after, drivenKm: progress.drivenKm } : after;
		}
		track = {
			filter,
			progress,
			log,
			...(box && { box }),
			fixCount: track.fixCount + 1,
			firstFixAt: track.firstFixAt || fix.at,
			lastFixAt: fix.at,
		};
		// A checkpoint amid doubted fixes would miss the verdict that a replay must give them again.
		const isSettled = filter.doubted.length === 0 && filter.opening === null;
		if (isSettled && isCheckpoint(track.fixCount)) judged.get(fix.at)!.checkpoint = track;
	}
	return { track, judged: [...judged.values()] };
};
