import type { Place } from "../contract/stops";
import { greatCircleKm, type LatLng } from "../geo";
import { CITY_MOVE_KM, kindInCity, leavesAt, type StopKind } from "./stops";
import { clockAt, EXAMPLE_DEPARTURE } from "./typed-time";

export type RouteEnd = "origin" | "destination";

/** A stop in the editor, which may still lack its place or its time. */
export interface DraftStop {
	id: string;
	name: string;
	lat: number | null;
	lng: number | null;
	kind: StopKind;
	offsetMin: number | null;
	haltMin: number;
	landmark: string;
	/** Empty until it has been worked out. */
	city: string;
	approximate: boolean;
	/** Its place was only guessed from its neighbours, and is guessed again when they change. */
	isGuess?: boolean;
	/** Its city was given, so a guess stays within it. */
	hasOwnCity?: boolean;
	/** A doubtful match of its name. */
	suggestion?: Place;
	/** Nobody has chosen its kind, which follows its city. */
	hasUsualKind?: boolean;
	/** Its time came from Calculate, which may therefore change it again. */
	isProposed?: boolean;
	/** It was made from the choice of a city, and nobody has edited it. */
	standsFor?: RouteEnd;
}

/** The parts of a route that change together. */
export interface Draft {
	origin: string;
	destination: string;
	/** HH:mm at the first stop. */
	usualDeparture?: string | null;
	stops: DraftStop[];
	distanceKm: number | null;
	durationMin: number | null;
}

export const isPlaced = <Stop extends Pick<DraftStop, "lat" | "lng">>(stop: Stop): stop is Stop & LatLng =>
	stop.lat !== null && stop.lng !== null;

/** The nearest stops with a time on either side of a stop at `index`, among the other stops. */
export const timedAround = (
	others: readonly DraftStop[],
	index: number,
): Record<"before" | "after", (DraftStop & { offsetMin: number }) | undefined> => {
	const isTimed = (stop: DraftStop): stop is DraftStop & { offsetMin: number } => stop.offsetMin !== null;
	return { before: others.slice(0, index).filter(isTimed).at(-1), after: others.slice(index).find(isTimed) };
};

/** The first stop's time is the departure. A new first time moves the departure, and no other stop's clock time. */
const fromFirstStop = (draft: Draft, stops: DraftStop[]): Draft & { startMin: number } => {
	const [first, was] = [stops[0], draft.stops[0]];
	const isAsBefore = first?.id === was?.id && first?.offsetMin === was?.offsetMin;
	if (!first || first.offsetMin === null || isAsBefore) return { ...draft, stops, startMin: 0 };
	const startMin = leavesAt({ ...first, offsetMin: first.offsetMin });
	return {
		...draft,
		startMin,
		usualDeparture:
			startMin === 0 ? draft.usualDeparture : clockAt(draft.usualDeparture ?? EXAMPLE_DEPARTURE, startMin),
		stops: stops.map((stop, index) =>
			index === 0
				? { ...stop, offsetMin: 0, haltMin: 0 }
				: { ...stop, offsetMin: stop.offsetMin === null ? null : stop.offsetMin - startMin },
		),
	};
};

/** The duration follows the last stop, unless it was set longer by hand. */
export const withStops = (draft: Draft, stops: DraftStop[]): Draft => {
	const { startMin, ...next } = fromFirstStop(draft, stops);
	const lastOffset = next.stops.at(-1)?.offsetMin;
	const follows = draft.durationMin === draft.stops.at(-1)?.offsetMin;
	const setByHand = follows || draft.durationMin === null ? null : draft.durationMin - startMin;
	return { ...next, durationMin: lastOffset ? Math.max(lastOffset, setByHand ?? 0) : setByHand };
};

export const blankStop = (id: string, index: number): DraftStop => ({
	id,
	name: "",
	lat: null,
	lng: null,
	kind: index === 0 ? "pickup" : "both",
	offsetMin: index === 0 ? 0 : null,
	haltMin: 0,
	landmark: "",
	city: "",
	approximate: true,
	hasUsualKind: true,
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
		later.offsetMin === null ? later : { ...later, offsetMin: later.offsetMin + shiftMin };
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
	{ id, name, lat, lng }: Pick<DraftStop, "id" | "name" | "lat" | "lng">,
): DraftStop[] => {
	const place = { name, lat, lng, city: name, isGuess: undefined, standsFor: end };
	const standing = stops.find((stop) => stop.standsFor === end);
	if (standing) return stops.map((stop) => (stop === standing ? { ...stop, ...place } : stop));
	if (stops.some((stop) => !stop.standsFor)) return [...stops];
	return end === "origin"
		? [{ ...blankStop(id, 0), ...place }, ...stops]
		: [...stops, { ...blankStop(id, 1), ...place, kind: "drop" }];
};

/** A stop at a place that a person chose. Its city is worked out again unless it only moved a little. */
export const movedTo = (
	stop: DraftStop,
	place: LatLng & Partial<Pick<DraftStop, "city" | "approximate">>,
): DraftStop => {
	const isNear = isPlaced(stop) && !stop.isGuess && greatCircleKm(stop, place) <= CITY_MOVE_KM;
	return {
		...stop,
		lat: place.lat,
		lng: place.lng,
		city: isNear && stop.city ? stop.city : (place.city ?? ""),
		approximate: place.approximate ?? false,
		isGuess: undefined,
		suggestion: undefined,
	};
};

export const atPlace = (stop: DraftStop, place: Place): DraftStop => ({
	...movedTo(stop, { ...place, approximate: place.source === "town" }),
	landmark: stop.landmark || place.landmark,
});

/** Gives the kind of its city to each stop whose kind nobody has chosen. */
export const withUsualKinds = (stops: readonly DraftStop[]): DraftStop[] => {
	const cities = stops.map(({ city }) => city);
	return stops.map((stop, index) =>
		stop.hasUsualKind ? { ...stop, kind: kindInCity(cities, index) } : stop,
	);
};
