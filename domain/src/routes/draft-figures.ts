import type { Estimate } from "../contract/stops";
import { type Draft, type DraftStop, withStops } from "./draft";
import { proposeOffsets } from "./estimate";

/** A figure that an estimate gives is missing. */
export const lacksFigures = ({ stops, distanceKm, durationMin }: Draft): boolean =>
	[distanceKm, durationMin, ...stops.map((stop) => stop.offsetMin)].includes(null);

const offsetsFrom = (stops: readonly DraftStop[], fixed: (number | null)[], { legs }: Estimate): number[] =>
	proposeOffsets(
		fixed,
		legs.map((leg, index) => leg.durationMin + (stops[index]?.haltMin ?? 0)),
	);

/** Fills what is empty or was calculated before. What a person entered stays. */
export const withEstimate = (draft: Draft, estimate: Estimate, previous?: Estimate): Draft => {
	const fixed = draft.stops.map((stop) => (stop.isProposed ? null : stop.offsetMin));
	const offsets = offsetsFrom(draft.stops, fixed, estimate);
	const stops = draft.stops.map((stop, index) =>
		fixed[index] === null ? { ...stop, offsetMin: offsets[index] ?? 0, isProposed: true } : stop,
	);
	const isDistanceByHand = draft.distanceKm && draft.distanceKm !== previous?.distanceKm;
	return {
		...draft,
		stops,
		distanceKm: isDistanceByHand ? draft.distanceKm : estimate.distanceKm,
		durationMin: withStops(draft, stops).durationMin || estimate.durationMin,
	};
};

/**
 * A saved route does not say which times were typed. If all of them are what its estimate gives, none was, so
 * those that are still as saved may be proposed again. A return's times differ by a minute of rounding.
 */
export const withSavedProposals = (draft: Draft, saved: readonly DraftStop[], estimate: Estimate): Draft => {
	const estimated = offsetsFrom(
		saved,
		saved.map(() => null),
		estimate,
	);
	if (saved.some((stop, index) => Math.abs((stop.offsetMin ?? 0) - (estimated[index] ?? 0)) > 1))
		return draft;
	const isAsSaved = (stop: DraftStop): boolean =>
		saved.some(({ id, offsetMin }) => id === stop.id && offsetMin === stop.offsetMin);
	return {
		...draft,
		stops: draft.stops.map((stop) => (isAsSaved(stop) ? { ...stop, isProposed: true } : stop)),
	};
};

/** Takes the offsets that finished trips really ran. A stop that is new since then keeps its share of its leg. */
export const withLearnedOffsets = (
	stops: readonly DraftStop[],
	learned: readonly { stopId: string; learnedOffsetMin: number }[],
): DraftStop[] => {
	const byId = new Map(learned.map((stop) => [stop.stopId, stop.learnedOffsetMin]));
	let reached = 0;
	const planned = stops.map((stop) => (reached = Math.max(reached, stop.offsetMin ?? 0)));
	const offsets = proposeOffsets(
		stops.map((stop) => byId.get(stop.id) ?? null),
		planned.slice(1).map((offset, index) => offset - (planned[index] ?? 0)),
	);
	return stops.map((stop, index) =>
		byId.has(stop.id) || stop.offsetMin !== null
			? { ...stop, offsetMin: offsets[index] ?? null, isProposed: false }
			: stop,
	);
};
