import { type Instant, MINUTE } from "../calendar";
import { TRIPS_TO_LEARN_ROAD } from "../contract/tracking";
import { greatCircleKm, type LatLng } from "../geo";
import { finalVisits } from "./arriving";
import type { Course } from "./course";
import type { Fix } from "./fix";
import { type MovedStop, realStopsOf, type UsualPlace, usualPlaces } from "./learned-places";
import { learnRoads, type Stretch, stretchOf } from "./learned-roads";
import type { LearnedRoads } from "./known-roads";
import { advance } from "./progress";
import { type Halt, lengthOf, NO_PROGRESS } from "./visits";

/** The number of a route's latest trails that its roads and halting places are learned from. */
export const TRAILS_REMEMBERED = 20;
/** A denser trail teaches no more. */
const MOST_FIXES = 4000;
const SAME_YARD_KM = 0.3;
const SAME_DEAD_ZONE_KM = 3;
const SHORTEST_USUAL_HALT = 5 * MINUTE;
/** Longer than this, it was the phone that failed. */
const LONGEST_DEAD_ZONE = 60 * MINUTE;

/** What a route's finished trips have agreed on. */
export interface Learned {
	/** The trips that agree on the least known leg, counted up to the number that is needed. */
	tripCount: number;
	roads: LearnedRoads;
	stops: MovedStop[];
	halts: UsualPlace[];
	/** Where the signal is usually lost, and for how long. */
	deadZones: UsualPlace[];
}

export const NOTHING_LEARNED: Learned = { tripCount: 0, roads: [], stops: [], halts: [], deadZones: [] };

export interface FinishedTrail {
	departAt: Instant;
	/** In time order, without jumps. */
	fixes: Fix[];
	/** Where the office last saw the bus before each loss of signal, and until when. */
	silences: Halt[];
}

/** What one trail says. Its times are counted from its departure. */
export interface Lesson {
	/** Null for a leg that the trip was not seen to drive. */
	legs: (Stretch | null)[];
	halts: Halt[];
	silences: Halt[];
}

/** The trail is followed again on this course, so what it teaches outlives an edit of the stops. */
export const lessonOf = (course: Course, { departAt, fixes: all, silences }: FinishedTrail): Lesson => {
	const fixes = all.filter((_, index) => index % Math.ceil(all.length / MOST_FIXES) === 0);
	const halts = new Map<Instant, Halt>();
	let progress = NO_PROGRESS;
	for (const fix of fixes) {
		const hadArrived = progress.arrivedAt !== null;
		progress = advance({ course, departAt }, progress, fix);
		if (progress.halt && !hadArrived) halts.set(progress.halt.from, progress.halt);
	}
	const visits = finalVisits(course, progress);
	const end = fixes.at(-1);
	// A driver who presses End on pulling in leaves no halt there.
	if (end && progress.arrivedAt === null && progress.halt?.to !== end.at)
		halts.set(end.at, { lat: end.lat, lng: end.lng, from: end.at, to: end.at });
	return {
		legs: course.legs.map((_, index) => {
			const [from, to] = [visits[index], visits[index + 1]];
			return from && to && !from.isUnseen ? stretchOf(fixes, { from: from.leftAt, to: to.at }) : null;
		}),
		halts: [...halts.values()].map((halt) => ({
			...halt,
			from: halt.from - departAt,
			to: halt.to - departAt,
		})),
		silences: silences.filter((silence) => lengthOf(silence) <= LONGEST_DEAD_ZONE),
	};
};

export const learn = (course: Course, lessons: Lesson[]): Learned => {
	const { roads, agreeing } = learnRoads(
		lessons.map(({ legs }) => legs),
		course.legs.length,
	);
	const longHalts = lessons.map(({ halts }) =>
		halts
			.map((halt) => ({ ...halt, from: Math.max(0, halt.from) }))
			.filter((halt) => lengthOf(halt) >= SHORTEST_USUAL_HALT),
	);
	const haltingPlaces = usualPlaces(
		lessons.map(({ halts }) => halts),
		SAME_YARD_KM,
	);
	return {
		tripCount: Math.min(agreeing, TRIPS_TO_LEARN_ROAD),
		roads,
		stops: realStopsOf(course, haltingPlaces),
		halts: usualPlaces(longHalts, 2 * SAME_YARD_KM),
		deadZones: usualPlaces(
			lessons.map(({ silences }) => silences),
			SAME_DEAD_ZONE_KM,
		),
	};
};

const minutesNear = (places: UsualPlace[], point: LatLng, km: number): number =>
	Math.max(0, ...places.filter((place) => greatCircleKm(place, point) <= km).map(({ minutes }) => minutes));

/** How long buses usually stand here; 0 where they do not. */
export const usualHaltMin = ({ halts }: Learned, point: LatLng): number => minutesNear(halts, point, 1);

/** How long buses that fall silent here usually stay so; 0 where they do not. */
export const usualSilenceMin = ({ deadZones }: Learned, point: LatLng): number =>
	minutesNear(deadZones, point, SAME_DEAD_ZONE_KM);
