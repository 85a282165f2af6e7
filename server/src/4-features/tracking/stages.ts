import type { Instant } from "@bus-console/domain/calendar";
import { isPastTheTrip } from "@bus-console/domain/tracking/box-trips";
import type { PlannedTrip } from "@bus-console/domain/tracking/course";
import { figuresOf } from "@bus-console/domain/tracking/driving-log";
import type { DrivingRules } from "@bus-console/domain/tracking/episodes";
import { type Fix, isAdmissible, MAX_FIXES_PER_TRIP } from "@bus-console/domain/tracking/fix";
import { follow, type JudgedFix, NEW_TRACK, type Track } from "@bus-console/domain/tracking/track";

import type { Db } from "../../platform/database/database";
import { eachSlice } from "../../platform/slices";
import { readCourse } from "./courses";
import { readLearned } from "./learned";
import { packTrail } from "./packing";
import { discardedUpToOf, isOutdated, type TrackRow, trackOf, wasReplanned, wasStartUndone } from "./queries";
import type { TrackWrite } from "./save";
import { FIXES_PER_SLICE, readCheckpoint, readFixes, type TrailFix } from "./trails";

export interface Outcome {
	accepted: Fix[];
	repeated: Fix[];
	/** Stored fixes that a backlog has shown to be from after the trip. */
	givenUp: Fix[];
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
const basisFor = async (db: Db, row: TrackRow, earliest: Instant, after: Instant): Promise<Basis> => {
	const { trip, stored } = row;
	if (!stored || wasStartUndone(row)) return { track: NEW_TRACK, since: [] };
	const isFromScratch = wasReplanned(row) || stored.isPacked || !stored.state.log;
	if (!isFromScratch && earliest > stored.state.lastFixAt) return { track: trackOf(stored), since: [] };
	const track = isFromScratch ? NEW_TRACK : await readCheckpoint(db, trip.id, after, earliest);
	return {
		track,
		since: await readFixes(db, trip.id, { after: Math.max(after, track.lastFixAt), withJumps: true }),
	};
};

/** A box's fix takes the place of the phone's of the same instant. */
const withoutRepeats = (fixes: Fix[], known: Map<Instant, TrailFix>): Fix[] => {
	const seen = new Set<Instant>();
	const isNew = ({ at, fromBox }: Fix): boolean =>
		!known.has(at) || (fromBox === true && !known.get(at)!.fromBox);
	return fixes.filter((fix) => isNew(fix) && !seen.has(fix.at) && seen.add(fix.at));
};

const isAsStored = (fix: JudgedFix, stored: TrailFix | undefined): boolean =>
	stored?.isJump === fix.isJump && !stored.hasCheckpoint && !fix.checkpoint;

/** `follow`, letting other requests in while a long trail is replayed. */
const followInSlices = async (
	rules: PlannedTrip & DrivingRules,
	before: Track,
	fixes: Fix[],
	isPastTheEnd: (track: Track, fix: Fix) => boolean,
): Promise<{ track: Track; judged: JudgedFix[] }> => {
	if (fixes.length <= FIXES_PER_SLICE) return follow(rules, before, fixes, isPastTheEnd);
	const verdicts = new Map<Instant, JudgedFix>();
	let [track, isOver] = [before, false];
	await eachSlice(fixes, FIXES_PER_SLICE, async (slice) => {
		if (isOver) return;
		const step = follow(rules, track, slice, isPastTheEnd);
		track = step.track;
		isOver = track.lastFixAt < slice.at(-1)!.at;
		for (const fix of step.judged) verdicts.set(fix.at, fix);
	});
	return { track, judged: [...verdicts.values()] };
};

/**
 * From when positions count. After a Start is undone that is the next Start, or the departure if it was undone
 * before then; null while neither has come.
 */
const countsFrom = ({ trip }: TrackRow, discardedUpTo: Instant | null, now: Instant): Instant | null => {
	if (discardedUpTo === null) return 0;
	const isDue = discardedUpTo < trip.departAt && now >= trip.departAt;
	const from = Math.min(trip.startedAt ?? Infinity, isDue ? trip.departAt : Infinity);
	return from === Infinity ? null : Math.max(discardedUpTo + 1, from);
};

/** Takes fixes through every stage short of storing them: validate, drop repeats, filter, advance. */
export const runStages = async (
	db: Db,
	row: TrackRow,
	sent: Fix[],
	now: Instant,
	nextDueAt = Infinity,
): Promise<Outcome> => {
	const { trip, stored, speedLimitKmh } = row;
	const discardedUpTo = discardedUpToOf(row);
	const from = countsFrom(row, discardedUpTo, now);
	const isHeldBack = from === null;
	const isClosed =
		isHeldBack || stored?.trail === "removed" || (stored?.state.fixCount ?? 0) >= MAX_FIXES_PER_TRIP;
	const valid = isClosed ? [] : sent.filter((fix) => fix.at >= from && isAdmissible(fix, trip, now));

	const unchanged = (): Outcome => ({
		accepted: [],
		repeated: valid,
		givenUp: [],
		track: trackOf(stored),
		isHeldBack,
		write: null,
	});
	if (valid.length === 0 && !isOutdated(row)) return unchanged();
	const basis = await basisFor(db, row, Math.min(...valid.map(({ at }) => at)), discardedUpTo ?? 0);
	const known = new Map(basis.since.map((fix) => [fix.at, fix]));
	const fresh = withoutRepeats(valid, known);
	if (fresh.length === 0 && !isOutdated(row)) return unchanged();

	const planned = { course: await readCourse(db, trip.planId), departAt: trip.departAt };
	const { roads } = await readLearned(db, row);
	for (const { at } of fresh) known.delete(at);
	const { track, judged } = await followInSlices(
		{ ...planned, speedLimitKmh, roads },
		basis.track,
		[...known.values(), ...fresh].sort((a, b) => a.at - b.at),
		(soFar, fix) => !trip.endsOnlyByHand && isPastTheTrip(planned.course, soFar, fix, nextDueAt),
	);
	const sound = new Set(judged.filter((fix) => !fix.isJump || fix.isSpare).map((fix) => fix.at));
	const givenUp = basis.since.filter((fix) => fix.at > track.lastFixAt && !fix.isJump);
	const changed = [
		...judged.filter((fix) => !isAsStored(fix, known.get(fix.at))),
		...givenUp.map((fix) => ({ ...fix, isJump: true, checkpoint: null })),
	];
	const isFresh = new Set(fresh);
	const trail = stored?.isPacked ? { fixes: [], packed: await packTrail(judged) } : { fixes: changed };
	return {
		accepted: fresh.filter(({ at }) => sound.has(at)),
		repeated: valid.filter((fix) => !isFresh.has(fix)),
		givenUp,
		track,
		isHeldBack,
		write: { trip, stored, track, figures: figuresOf(planned, track), ...trail, discardedUpTo, now },
	};
};
