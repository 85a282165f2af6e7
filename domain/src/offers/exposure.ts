import type { Instant } from "../calendar";
import { soldAt } from "../pace/curve";
import type { FinishedTrip } from "../pace/history";
import { stepSwitch } from "./switches";
import { covers, type NamedTerms, type TripFacts, windowEdge } from "./terms";

/** A stretch of time in which the offer was neither paused nor a draft. */
export interface Run {
	from: Instant;
	to: Instant;
}

/** `changes` are the whole offer's pauses and resumes, oldest first. */
export const runsOf = (
	{ createdAt, setting }: Pick<NamedTerms, "setting"> & { createdAt: Instant },
	changes: readonly { isOn: boolean; at: Instant }[],
): Run[] => {
	const beganOn = changes[0] ? !changes[0].isOn : setting === "active";
	return [{ isOn: beganOn, at: createdAt }, ...changes].flatMap(({ isOn, at }, index) =>
		isOn ? { from: at, to: changes[index]?.at ?? Infinity } : [],
	);
};

export interface TripRecord extends Pick<TripFacts, "routeId" | "travelDate" | "isFestival" | "departAt"> {
	createdAt: Instant;
	isPausedForTrip: boolean;
	/** The first time, from the history of its switch. */
	switchedOnAt: Instant | null;
}

/** When the offer's window first held the trip while the offer ran, going by its present terms. */
export const firstChanceAt = (
	offer: NamedTerms,
	runs: readonly Run[],
	trip: TripRecord,
): Instant | undefined => {
	if (trip.isPausedForTrip || !covers(offer, trip)) return undefined;
	const edge = windowEdge(offer, trip.departAt);
	const [opens, closes] =
		offer.type === "last_minute" ? [Math.max(edge, trip.createdAt), trip.departAt] : [trip.createdAt, edge];
	const run = runs.find(({ from, to }) => from < closes && to > opens);
	return run && Math.max(run.from, opens);
};

/**
 * When a finished trip first had the offer, if it did. The history alone would mislead: while the job is down, a
 * switch is written only by a sale, so the trips that sold nothing would seem not to have had it.
 */
export const firstOnAt = (
	offer: NamedTerms & { editedAt: Instant },
	runs: readonly Run[],
	trip: TripRecord & Pick<FinishedTrip, "seats" | "curve">,
): Instant | undefined => {
	const chance = firstChanceAt(offer, runs, trip);
	const written = offer.type === "last_minute" ? (trip.switchedOnAt ?? undefined) : undefined;
	if (chance === undefined) return written;
	// Just before, since a sale at that very instant was priced with the offer.
	const seatsSold = soldAt(trip.curve, trip.departAt - chance + 1);
	if (!stepSwitch(offer, { seats: trip.seats, seatsSold })) return written;
	const mayHaveHadOtherTerms = offer.type === "last_minute" && offer.resets > 0 && offer.editedAt > chance;
	return mayHaveHadOtherTerms ? written : chance - 1;
};
