import type { Instant } from "../calendar";
import { soldAt } from "../pace/curve";
import type { FinishedTrip } from "../pace/history";
import { stepSwitch } from "./switches";
import { covers, type NamedTerms, type Terms, type TripFacts, windowEdge } from "./terms";

/** A stretch of time in which the offer was neither paused nor a draft, and kept its terms. */
export interface Run {
	from: Instant;
	to: Instant;
	terms: Terms;
}

/** `changes` are the whole offer's pauses and resumes, and `earlier` the terms that edits replaced. Both are oldest first. */
export const runsOf = (
	offer: NamedTerms & { createdAt: Instant },
	changes: readonly { isOn: boolean; at: Instant }[],
	earlier: readonly { terms: Terms; until: Instant }[],
): Run[] => {
	const beganOn = changes[0] ? !changes[0].isOn : offer.setting === "active";
	const versions = [...earlier, { terms: offer, until: Infinity }];
	return [{ isOn: beganOn, at: offer.createdAt }, ...changes]
		.flatMap(({ isOn, at }, index) =>
			(isOn ? versions : []).map(({ terms, until }, version) => ({
				from: Math.max(at, earlier[version - 1]?.until ?? at),
				to: Math.min(until, changes[index]?.at ?? Infinity),
				terms,
			})),
		)
		.filter(({ from, to }) => from < to);
};

export interface TripRecord extends Pick<TripFacts, "routeId" | "travelDate" | "isFestival" | "departAt"> {
	createdAt: Instant;
	isPausedForTrip: boolean;
	/** The first time, from the history of its switch. */
	switchedOnAt: Instant | null;
}

/** The runs in which the offer's window held the trip, each from the moment that it first did. */
export const chancesOf = (runs: readonly Run[], trip: TripRecord): Run[] =>
	runs.flatMap(({ from, to, terms }) => {
		if (trip.isPausedForTrip || !covers(terms, trip)) return [];
		const edge = windowEdge(terms, trip.departAt);
		const [opens, closes] =
			terms.type === "last_minute" ? [Math.max(edge, trip.createdAt), trip.departAt] : [trip.createdAt, edge];
		return from < closes && to > opens && opens < closes ? { from: Math.max(from, opens), to, terms } : [];
	});

/**
 * When a finished trip first had the offer, if it did. The history alone would mislead: while the job is down, a
 * switch is written only by a sale, so the trips that sold nothing would seem not to have had it.
 */
export const firstOnAt = (
	runs: readonly Run[],
	trip: TripRecord & Pick<FinishedTrip, "seats" | "curve">,
): Instant | undefined => {
	// Just before, since a sale at that very instant was priced with the offer.
	const chance = chancesOf(runs, trip).find(({ from, terms }) =>
		stepSwitch(terms, { seats: trip.seats, seatsSold: soldAt(trip.curve, trip.departAt - from + 1) }),
	);
	return chance ? Math.min(chance.from - 1, trip.switchedOnAt ?? Infinity) : (trip.switchedOnAt ?? undefined);
};
