import type { StopKind } from "../contract/routes";
import type { Estimate, ImportedStop, Place } from "../contract/stops";
import type { LatLng } from "../geo";
import { proposeOffsets } from "./estimate";
import { recogniseStops } from "./identity";
import { usualKind } from "./stops";

export type RouteEnd = "origin" | "destination";

/** A stop in the editor, which may still lack its place or its time. */
export interface DraftStop {
	id: string;
	name: string;
	lat: number | null;
	lng: number | null;
	kind: StopKind;
	offsetMin: number | null;
	landmark: string;
	/** Its time came from Calculate, which may therefore change it again. */
	isProposed?: boolean;
	/** It was made from the choice of a city, and nobody has edited it. */
	standsFor?: RouteEnd;
}

/** The parts of a route that change together. */
export interface Draft {
	stops: DraftStop[];
	distanceKm: number | null;
	durationMin: number | null;
}

export const isPlaced = <Stop extends Pick<DraftStop, "lat" | "lng">>(stop: Stop): stop is Stop & LatLng =>
	stop.lat !== null && stop.lng !== null;

const timesOf = (stops: readonly DraftStop[]): number[] => stops.flatMap((stop) => stop.offsetMin ?? []);

/** The nearest times on either side of a stop at `index`, among the other stops. */
export const timesAround = (
	others: readonly DraftStop[],
	index: number,
): { before: number; after: number } => ({
	before: timesOf(others.slice(0, index)).at(-1) ?? 0,
	after: timesOf(others.slice(index))[0] ?? Infinity,
});

/** The duration follows the last stop, unless it was set longer by hand. */
export const withStops = (draft: Draft, stops: DraftStop[]): Draft => {
	const lastOffset = stops.at(-1)?.offsetMin;
	const follows = draft.durationMin === null || draft.durationMin === draft.stops.at(-1)?.offsetMin;
	const setByHand = follows ? null : draft.durationMin;
	const durationMin = lastOffset ? Math.max(lastOffset, setByHand ?? 0) : setByHand;
	return { ...draft, stops, durationMin };
};

export const blankStop = (id: string, index: number): DraftStop => ({
	id,
	name: "",
	lat: null,
	lng: null,
	kind: index === 0 ? "pickup" : "both",
	offsetMin: index === 0 ? 0 : null,
	landmark: "",
});

/** Where a new stop goes: at the end, but ahead of a final drop. */
export const nextStopIndex = (stops: readonly DraftStop[]): number =>
	stops.at(-1)?.kind === "drop" ? stops.length - 1 : stops.length;

/** Adds or replaces a stop, at `index` among the others. The stops after it move by `shiftMin`. */
export const putStop = (
	stops: readonly DraftStop[],
	stop: DraftStop,
	index: number,
	shiftMin = 0,
): DraftStop[] => {
	const others = stops.filter(({ id }) => id !== stop.id);
	const shifted = (later: DraftStop): DraftStop =>
		later.offsetMin === null ? later : { ...later, offsetMin: Math.max(0, later.offsetMin + shiftMin) };
	return [...others.slice(0, index), stop, ...others.slice(index).map(shifted)];
};

/** Exchanges a stop with the next. The times stay where they are, so the timetable keeps its order. */
export const swapWithNext = (stops: readonly DraftStop[], index: number): DraftStop[] =>
	stops.map((stop, at) => {
		const other = stops[at === index ? at + 1 : index];
		if (!other || (at !== index && at !== index + 1)) return stop;
		return { ...other, offsetMin: stop.offsetMin, isProposed: stop.isProposed };
	});

/** Starts a new route's stops from its cities, and follows a change of city until that stop is edited. */
export const withCityStop = (
	stops: readonly DraftStop[],
	end: RouteEnd,
	{ id, name, lat, lng }: LatLng & { id: string; name: string },
): DraftStop[] => {
	const standing = stops.find((stop) => stop.standsFor === end);
	if (standing) return stops.map((stop) => (stop === standing ? { ...stop, name, lat, lng } : stop));
	if (stops.some((stop) => !stop.standsFor)) return [...stops];
	const place = { name, lat, lng, standsFor: end };
	return end === "origin"
		? [{ ...blankStop(id, 0), ...place }, ...stops]
		: [...stops, { ...blankStop(id, 1), ...place, kind: "drop" }];
};

/** Every stop is placed, and only figures that an estimate gives are missing. */
export const lacksOnlyFigures = ({ stops, distanceKm, durationMin }: Draft): boolean =>
	stops.length >= 2 &&
	stops.every(isPlaced) &&
	[distanceKm, durationMin, ...stops.map((stop) => stop.offsetMin)].includes(null);

/** Fills what is empty or was calculated before. What a person entered stays. */
export const withEstimate = (draft: Draft, estimate: Estimate, previous?: Estimate): Draft => {
	const fixed = draft.stops.map((stop) => (stop.isProposed ? null : stop.offsetMin));
	const offsets = proposeOffsets(
		fixed,
		estimate.legs.map((leg) => leg.durationMin),
	);
	const stops = draft.stops.map((stop, index) =>
		fixed[index] === null ? { ...stop, offsetMin: offsets[index] ?? 0, isProposed: true } : stop,
	);
	const isDistanceByHand = draft.distanceKm && draft.distanceKm !== previous?.distanceKm;
	return {
		stops,
		distanceKm: isDistanceByHand ? draft.distanceKm : estimate.distanceKm,
		durationMin: withStops(draft, stops).durationMin || estimate.durationMin,
	};
};

/** The estimate in place of everything that was entered by hand. */
export const withOnlyEstimate = ({ stops }: Draft, estimate: Estimate): Draft =>
	withEstimate(
		{ stops: stops.map((stop) => ({ ...stop, offsetMin: null })), distanceKm: null, durationMin: null },
		estimate,
	);

/** Stops may differ by the minute that rounding from the other end gives a return. */
export const hasSameFigures = (one: Draft, other: Draft): boolean =>
	one.distanceKm === other.distanceKm &&
	one.durationMin === other.durationMin &&
	one.stops.every(
		(stop, index) => Math.abs((stop.offsetMin ?? 0) - (other.stops[index]?.offsetMin ?? 0)) <= 1,
	);

/** How many of the draft's stops would lose their own kind to a table that gives only the usual ones. */
export const kindsLeftOut = (current: readonly DraftStop[], rows: readonly ImportedStop[]): number => {
	if (rows.some((row, index) => row.kind !== usualKind(index, rows.length))) return 0;
	return recogniseStops(current, rows).filter(
		(known, index) => rows[index]?.kind === "both" && known && !known.standsFor && known.kind !== "both",
	).length;
};

/** A table's stops in place of the draft's. One that the draft already has keeps its id, and whatever its row leaves out. */
export const withImportedStops = (
	current: readonly DraftStop[],
	rows: readonly ImportedStop[],
	{ newId, usesSuggestions, keepsKinds }: { newId(): string; usesSuggestions: boolean; keepsKinds: boolean },
): DraftStop[] => {
	const matches = recogniseStops(current, rows);
	const hasTimes = rows.some((row) => row.offsetMin !== null);
	const hasKinds = !keepsKinds || kindsLeftOut(current, rows) === 0;
	return rows.map((row, index) => {
		const known = matches[index];
		const sources: (DraftStop | ImportedStop | Place | undefined)[] = [
			row,
			known,
			usesSuggestions ? row.suggestion : undefined,
		];
		const place = sources.find((source) => source && isPlaced(source));
		return {
			id: known?.id ?? newId(),
			name: row.name,
			lat: place?.lat ?? null,
			lng: place?.lng ?? null,
			kind: hasKinds || row.kind !== "both" || !known || known.standsFor ? row.kind : known.kind,
			offsetMin: hasTimes ? row.offsetMin : (known?.offsetMin ?? null),
			isProposed: !hasTimes && known?.isProposed,
			landmark: row.landmark || known?.landmark || place?.landmark || "",
		};
	});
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
