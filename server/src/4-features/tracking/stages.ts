import type { Instant } from "@bus-console/domain/calendar";
import { type Fix, isAdmissible } from "@bus-console/domain/tracking/fix";
import { follow, type JudgedFix, NEW_TRACK, type Track } from "@bus-console/domain/tracking/track";

import type { Db } from "../../platform/database/database";
import { readCourse } from "./courses";
import { isOutdated, type TrackedTrip, trackOf, wasReplanned, wasStartUndone } from "./queries";
import type { TrackWrite } from "./save";
import { readCheckpoint, readFixes, type TrailFix } from "./trails";

/** A week of fixes at one every 6 seconds. It bounds what a replay or a trail can cost. */
export const MAX_FIXES_PER_TRIP = 100_000;

export interface Outcome {
	accepted: number;
	repeated: number;
	track: Track;
	/** The Start was undone, and the phone has not heard yet. */
	isHeldBack: boolean;
	/** Null when nothing has changed. */
	write: TrackWrite | null;
}

interface Basis {
	track: Track;
	/** The stored fixes that come after `track`. */
	since: TrailFix[];
}

/** The track to go on from: the present one for fixes that are in order, or else one from before the earliest. */
const basisFor = async (db: Db, tracked: TrackedTrip, earliest: Instant, after: Instant): Promise<Basis> => {
	const { trip, stored } = tracked;
	if (!stored || wasStartUndone(tracked)) return { track: NEW_TRACK, since: [] };
	const isFromScratch = wasReplanned(tracked) || stored.trail === "packed";
	if (!isFromScratch && earliest > stored.state.lastFixAt) return { track: trackOf(stored), since: [] };
	const track = isFromScratch ? NEW_TRACK : await readCheckpoint(db, trip.id, after, earliest);
	return {
		track,
		since: await readFixes(db, trip.id, { after: Math.max(after, track.lastFixAt), withJumps: true }),
	};
};

const withoutRepeats = (fixes: Fix[], known: Map<Instant, TrailFix>): Fix[] => {
	const seen = new Set<Instant>();
	return fixes.filter(({ at }) => !known.has(at) && !seen.has(at) && seen.add(at));
};

const isAsStored = (fix: JudgedFix, stored: TrailFix | undefined): boolean =>
	stored?.isJump === fix.isJump && !stored.hasCheckpoint && !fix.checkpoint;

/** Takes fixes through every stage short of storing them: validate, drop repeats, filter, advance. */
export const runStages = async (
	db: Db,
	tracked: TrackedTrip,
	sent: Fix[],
	now: Instant,
): Promise<Outcome> => {
	const { trip, stored } = tracked;
	const discardedUpTo =
		stored && wasStartUndone(tracked)
			? Math.max(stored.state.lastFixAt, stored.discardedUpTo ?? 0)
			: (stored?.discardedUpTo ?? null);
	const isHeldBack = discardedUpTo !== null && trip.startedAt === null;
	const isClosed =
		isHeldBack || stored?.trail === "removed" || (stored?.state.fixCount ?? 0) >= MAX_FIXES_PER_TRIP;
	const notBefore = discardedUpTo === null ? 0 : Math.max(discardedUpTo + 1, trip.startedAt ?? 0);
	const valid = isClosed ? [] : sent.filter((fix) => fix.at >= notBefore && isAdmissible(fix, trip, now));

	const unchanged = { accepted: 0, repeated: valid.length, track: trackOf(stored), isHeldBack, write: null };
	if (valid.length === 0 && !isOutdated(tracked)) return unchanged;
	const basis = await basisFor(db, tracked, Math.min(...valid.map(({ at }) => at)), discardedUpTo ?? 0);
	const known = new Map(basis.since.map((fix) => [fix.at, fix]));
	const fresh = withoutRepeats(valid, known);
	if (fresh.length === 0 && !isOutdated(tracked)) return unchanged;

	const journey = { course: await readCourse(db, trip.planId), departAt: trip.departAt };
	const { track, judged } = follow(
		journey,
		basis.track,
		[...basis.since, ...fresh].sort((a, b) => a.at - b.at),
	);
	const jumps = new Set(judged.flatMap((fix) => (fix.isJump ? [fix.at] : [])));
	// Writing to a packed trail makes it loose again.
	const fixes =
		stored?.trail === "packed" ? judged : judged.filter((fix) => !isAsStored(fix, known.get(fix.at)));
	return {
		accepted: fresh.filter(({ at }) => !jumps.has(at)).length,
		repeated: valid.length - fresh.length,
		track,
		isHeldBack,
		write: { trip, stored, track, fixes, discardedUpTo, now },
	};
};
