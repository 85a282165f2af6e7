import { HOUR, MINUTE, SECOND } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import { hasArrived } from "./arriving";
import type { PlannedTrip } from "./course";
import { type Fix, isFresh } from "./fix";
import { isOffRoute, type LearnedRoads } from "./known-roads";
import { lengthOf, type Progress, type Span } from "./visits";

export const DEFAULT_SPEED_LIMIT_KMH = 90;

/** What fixes are judged by as they are taken. */
export interface DrivingRules {
	speedLimitKmh?: number;
	roads?: LearnedRoads;
}

/** Each must last this long to count. */
const SHORTEST = { halt: 5 * MINUTE, speeding: 2 * MINUTE, off_route: 5 * MINUTE };
export type EpisodeKind = keyof typeof SHORTEST;

/** Something that the bus did for a while, and where it began. */
export interface Episode extends Span {
	kind: EpisodeKind;
	/** Null once the trail has been removed. */
	place: LatLng | null;
	/** The stop that it was heading for, and its share of the way there. */
	nextIndex: number;
	share: number;
	topKmh?: number;
}

export interface Log {
	/** Those that are over. It changes only when one ends. */
	ended: Episode[];
	/** Those that may go on, however short they are so far. */
	open: Partial<Record<EpisodeKind, Episode>>;
	lastKmh: number;
	/** The most that two fixes in a row have agreed on. */
	topKmh: number;
}

export const NEW_LOG: Log = { ended: [], open: {}, lastKmh: 0, topKmh: 0 };

/** Speeding or straying again within this time is the same episode. */
export const RESUMES_WITHIN = 5 * MINUTE;
/** Far more than a real trip has. It bounds the size of a track. */
const MOST_EPISODES = 300;

const withEnded = (ended: Episode[], episode: Episode | undefined): Episode[] => {
	if (!episode || lengthOf(episode) < SHORTEST[episode.kind]) return ended;
	const earlier = ended.findLast(({ kind }) => kind === episode.kind);
	if (!earlier || episode.kind === "halt" || episode.from - earlier.to > RESUMES_WITHIN)
		return [...ended, episode].slice(-MOST_EPISODES);
	const joined = { ...earlier, to: episode.to };
	if (episode.topKmh) joined.topKmh = Math.max(episode.topKmh, earlier.topKmh ?? 0);
	return ended.map((other) => (other === earlier ? joined : other));
};

/** All that have lasted long enough, with those that still go on. */
export const episodesOf = ({ ended, open }: Log): Episode[] => Object.values(open).reduce(withEnded, ended);

interface Step {
	before: Progress;
	after: Progress;
	fix: Fix;
}

/** A speed worked out from two places may rise by this much a fix. More is a stray fix. */
const MOST_GAIN_KMH = 35;
/** Over less time, the error of two fixes is a large part of the way between them. */
const WELL_TIMED_HOP = 30 * SECOND;

/** The receiver's own speed is the better one. Android gives 0 when it has none. */
const speedOf = ({ before: { seen }, fix }: Step, lastKmh: number): number => {
	if (!seen) return fix.speedKmh ?? 0;
	const hopKmh = (greatCircleKm(seen, fix) * HOUR) / (fix.at - seen.at);
	// A receiver that has lost its satellites may repeat its last speed while it stands.
	if (fix.speedKmh) return hopKmh < fix.speedKmh / 10 ? hopKmh : fix.speedKmh;
	return Math.min(hopKmh, lastKmh + MOST_GAIN_KMH * Math.min(1, (fix.at - seen.at) / WELL_TIMED_HOP));
};

/** The log once the bus has made one more step. */
export const logAfter = (rules: PlannedTrip & DrivingRules, log: Log, step: Step): Log => {
	const { course, departAt, speedLimitKmh = DEFAULT_SPEED_LIMIT_KMH, roads = [] } = rules;
	const { before, after, fix } = step;
	if (before.arrivedAt !== null) return log;
	const begin = (kind: EpisodeKind, from = fix.at, { lat, lng }: LatLng = fix): Episode => ({
		...{ kind, from, to: fix.at, place: { lat, lng } },
		...{ nextIndex: after.visits.length, share: after.share },
	});
	let { ended } = log;
	const open: Log["open"] = {};
	const isUnbroken = before.seen !== null && isFresh(before.seen.at, fix.at);

	const { halt } = after;
	const isSameHalt = log.open.halt?.from === halt?.from;
	if (!isSameHalt) ended = withEnded(ended, log.open.halt);
	if (halt) open.halt = { ...(isSameHalt ? log.open.halt! : begin("halt", halt.from, halt)), to: halt.to };

	const kmh = Math.round(speedOf(step, log.lastKmh));
	const steadyKmh = isUnbroken ? Math.min(kmh, log.lastKmh) : 0;
	const { speeding, off_route: straying } = log.open;
	if (kmh <= speedLimitKmh || !isUnbroken) ended = withEnded(ended, speeding);
	if (kmh > speedLimitKmh) {
		const going = (isUnbroken && speeding) || begin("speeding");
		open.speeding = { ...going, to: fix.at, topKmh: Math.max(going.topKmh ?? 0, steadyKmh) };
	}

	const isUnderWay = fix.at >= departAt && !hasArrived(course, after);
	if (isUnderWay && isOffRoute(course, roads, after.visits.length, fix))
		open.off_route = { ...(straying ?? begin("off_route")), to: fix.at };
	else ended = withEnded(ended, straying);

	return { ended, open, lastKmh: kmh, topKmh: Math.max(log.topKmh, steadyKmh) };
};

/** The halts between two stops, which is not those at either. */
export const haltsOnLeg = (episodes: Episode[], { from, to }: Span): Episode[] =>
	episodes.filter((episode) => episode.kind === "halt" && episode.from >= from && episode.to <= to);
