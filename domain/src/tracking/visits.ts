import { type Instant, MINUTE } from "../calendar";
import type { LatLng } from "../geo";
import { type PlannedTrip, scheduledAt } from "./course";
import type { Moment } from "./fix";
import type { Approach, Passing } from "./passing";

export interface Span {
	from: Instant;
	to: Instant;
}

/** The bus stood here. */
export type Halt = Span & LatLng;

/** What happened at a stop that the bus has left behind. */
export interface Visit extends Passing {
	/** The bus was already past it when it was first seen, so the times are guesses. */
	isUnseen: boolean;
	/** The pin is approximate or was not reached, so a halt near it tells the times better. */
	isOffPin?: boolean;
	/** For a skipped first stop: when the bus turned away, and the nearest that it had come. */
	turnedAway?: { at: Instant; nearestKm: number };
	/** When the bus passed evenly spaced places on the leg to this stop. They show where on a long leg time goes. */
	marks: Instant[];
}

export interface Progress {
	/** One for each stop left behind, so its length is the index of the next stop. The last stop is never left. */
	visits: Visit[];
	/** Where the bus last was after a real move, and when it came there. */
	anchor: Moment | null;
	seen: Moment | null;
	approach: Approach | null;
	/** The latest that it can have been at its first stop unseen: before its first fix, or in a gap. */
	mayHaveCalledAt?: Instant;
	/** The latest halt, which may still last. */
	halt: Halt | null;
	/** The halt that looks most like the call at the next stop. */
	stood: Span | null;
	/** When it came to stand near its last stop. */
	arrivedAt: Instant | null;
	/** Of the leg to the next stop. It never falls. */
	share: number;
	marks: Instant[];
	/** Along the course. It never falls once the bus has really set out. */
	doneKm: number;
	drivenKm: number;
	/** The most that the bus can have driven since it last called at a stop. */
	rangeKm: number;
	/** Since when it has been away from its leg's road line. */
	offRoadSince: Instant | null;
}

export const NO_PROGRESS: Progress = {
	visits: [],
	anchor: null,
	seen: null,
	approach: null,
	halt: null,
	stood: null,
	arrivedAt: null,
	share: 0,
	marks: [],
	doneKm: 0,
	drivenKm: 0,
	rangeKm: 0,
	offRoadSince: null,
};

export const LEFT_EARLY_BY = 5 * MINUTE;

/** Whether leaving stop `index` at that time is leaving it early. */
export const isEarly = (planned: PlannedTrip, index: number, leftAt: Instant): boolean =>
	leftAt < scheduledAt(planned, index) - LEFT_EARLY_BY;

/** A timetable gives the departure from the first stop, and the arrival at the others. */
export const timeOfVisit = (visit: Pick<Visit, "at" | "leftAt">, index: number): Instant =>
	index === 0 ? visit.leftAt : visit.at;

export const lengthOf = ({ from, to }: Span): number => to - from;

/** The halt that the bus was still making at its latest fix. */
export const presentHalt = ({ halt, seen }: Progress): Halt | null =>
	halt && halt.to === seen?.at ? halt : null;
