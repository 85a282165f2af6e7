import { greatCircleKm, type LatLng } from "../geo";
import { SAME_SPOT_KM } from "./candidates";
import { type Candidate, priceOf } from "./gazetteer";
import { SURE_COST } from "./name-index";

/** A point of the way, with the minutes from the departure at which the bus is there. */
export interface Waypoint extends LatLng {
	offsetMin: number | null;
	isTown?: boolean;
}

/** One stop of a list: either its place, or the places that its name could mean. */
export interface Open {
	offsetMin: number | null;
	fixed?: LatLng;
	candidates: Candidate[];
}

export interface Choice {
	candidate: Candidate;
	isSure: boolean;
}

type Neighbours = [before: Waypoint | undefined, after: Waypoint | undefined];
type Step = Waypoint & { index: number; candidate?: Candidate };

const MOST_PER_STOP = 10;
/** A city stop farther than this from the way is a namesake in another city. */
const CITY_KM = 45;
const ABSURD_KM = 600;
const USUAL_DETOUR_KM = 20;
/** A rival place whose score is this close leaves the choice in doubt. */
const CLEAR_LEAD = 0.5;
const MOST_OFFERED_COST = 4.5;
/** More than one letter differs. */
const FAR_SPELLING_COST = 2.9;

/** Large towns, main boarding points and the company's own stops are believed even against the times. */
const isWellKnown = ({ item, cost }: Candidate): boolean => item.obscurity < 0 && cost < SURE_COST;

/** The typed name holds that of a large town, as "Jaipur Sindhi Camp" does. */
export const namesItsTown = ({ item, cost, isPartOfTyped, isMisspelt }: Candidate): boolean =>
	item.town !== undefined && item.obscurity < 0 && !isMisspelt && (isPartOfTyped || cost < SURE_COST);

/** 1 if no bus could cover this leg in its time, or would take nearly so long over it. */
const timeMisfit = (from: Waypoint | undefined, to: Waypoint | undefined): number => {
	if (from?.offsetMin == null || to?.offsetMin == null) return 0;
	const [km, minutes] = [greatCircleKm(from, to), Math.abs(to.offsetMin - from.offsetMin)];
	return Number(km > 12 + 1.4 * minutes || km < (minutes - 150) / 4);
};

/** City stops come in clusters, so a long leg tells against one. It tells less against a town, which often stands alone. */
const legCost = (from: Waypoint | undefined, to: Waypoint | undefined): number => {
	if (!from || !to) return 0;
	const km = greatCircleKm(from, to);
	const loneliness = ({ isTown }: Waypoint): number =>
		0.25 * Math.log1p(Math.min(km, isTown ? 10 : CITY_KM) / 4);
	return loneliness(from) + loneliness(to) + 1.2 * Math.log1p(km / 250) + 2 * timeMisfit(from, to);
};

const waypointOf = ({ item }: Candidate, offsetMin: number | null): Waypoint => ({
	lat: item.lat,
	lng: item.lng,
	offsetMin,
	isTown: item.town !== undefined,
});

const detourOf = ([before, after]: Neighbours, point: LatLng): { extraKm: number; legKm: number } => {
	if (!before || !after) return { extraKm: 0, legKm: 0 };
	const legKm = greatCircleKm(before, after);
	return { extraKm: greatCircleKm(before, point) + greatCircleKm(point, after) - legKm, legKm };
};

/** So far out that it is a namesake, however well known: Gandhinagar for a Gandhi Nagar in Madurai. */
const isAbsurd = (neighbours: Neighbours, point: Waypoint): boolean => {
	const { extraKm, legKm } = detourOf(neighbours, point);
	const isTooFar = (other: Waypoint | undefined): boolean =>
		other?.offsetMin != null &&
		point.offsetMin !== null &&
		greatCircleKm(other, point) > ABSURD_KM + 2 * Math.abs(other.offsetMin - point.offsetMin);
	return extraKm > Math.max(ABSURD_KM, legKm) || neighbours.some(isTooFar);
};

/** The number of ways in which a candidate at `point` disagrees with its neighbours. */
const misfits = (neighbours: Neighbours, point: Waypoint, candidate: Candidate): number => {
	if (isWellKnown(candidate) && !isAbsurd(neighbours, point)) return 0;
	const { extraKm, legKm } = detourOf(neighbours, point);
	const isOffWay = extraKm > Math.max(CITY_KM, legKm / 2);
	const legs = neighbours
		.filter((other) => other !== undefined)
		.map((other) => ({ km: greatCircleKm(other, point), misfit: timeMisfit(other, point) }));
	// Beside a stop that agrees with it, a mistyped time in a far town says nothing against a place.
	const isVouchedFor = legs.some(({ km, misfit }) => km < CITY_KM && misfit === 0);
	const weightOf = (km: number): number => (km < CITY_KM ? 1 : isVouchedFor ? 0 : 2);
	return legs.reduce((sum, { km, misfit }) => sum + misfit * weightOf(km), 2 * Number(isOffWay));
};

/**
 * Whether the way bears out a city stop. Beside other stops it must add little. Alone in its city, it must
 * carry the way onward, which a namesake in a city already passed would not.
 */
const isBorneOut = ([before, after]: Neighbours, point: LatLng, way: readonly Waypoint[]): boolean => {
	if ([before, after].some((other) => other && greatCircleKm(other, point) < CITY_KM))
		return detourOf([before, after], point).extraKm < USUAL_DETOUR_KM;
	const at = { ...point, offsetMin: null };
	const neighbour = before ?? after;
	const farEnd = before ? way[0] : way.at(-1);
	if (!neighbour || (!(before && after) && farEnd === neighbour)) return false;
	const { extraKm, legKm } =
		before && after ? detourOf([before, after], point) : detourOf([farEnd, at], neighbour);
	return extraKm < legKm / 4;
};

/** One place for each stop whose name is known, chosen so that names and legs together cost least (Viterbi). */
const likeliestWay = (stops: readonly Open[]): Step[] => {
	let paths: { total: number; steps: Step[] }[] = [{ total: 0, steps: [] }];
	stops.forEach(({ fixed, candidates, offsetMin }, index) => {
		const named = candidates
			.filter((one) => one.cost < SURE_COST || namesItsTown(one))
			.sort((a, b) => priceOf(a) - priceOf(b));
		const options: Step[] = fixed
			? [{ lat: fixed.lat, lng: fixed.lng, offsetMin, index }]
			: named
					.slice(0, MOST_PER_STOP)
					.map((candidate) => ({ ...waypointOf(candidate, offsetMin), index, candidate }));
		if (options.length === 0) return;
		paths = options.map((step) => {
			const totals = paths.map(({ total, steps }) => total + legCost(steps.at(-1), step));
			const least = Math.min(...totals);
			const total = least + (step.candidate ? priceOf(step.candidate) : 0);
			return { total, steps: [...paths[totals.indexOf(least)]!.steps, step] };
		});
	});
	return paths.sort((a, b) => a.total - b.total)[0]!.steps;
};

/** One stray makes its neighbours look stray too, so the worst is dropped before looking again. */
const withoutStrays = (way: Step[]): Step[] => {
	const faults = way.map((step, at) => {
		const { candidate } = step;
		if (!candidate) return 0;
		const neighbours: Neighbours = [way[at - 1], way[at + 1]];
		const { extraKm } = detourOf(neighbours, step);
		const count =
			misfits(neighbours, step, candidate) +
			Number(!candidate.item.town && !isWellKnown(candidate) && extraKm > USUAL_DETOUR_KM);
		const fault = count && count + extraKm / USUAL_DETOUR_KM + priceOf(candidate) / 10;
		// If its neighbours disagree without it, one of them is the likelier stray.
		return timeMisfit(...neighbours) ? Math.min(fault, 1) : fault;
	});
	const worst = Math.max(0, ...faults);
	return worst > 0 ? withoutStrays(way.filter((_, at) => at !== faults.indexOf(worst))) : way;
};

const chooseBetween = (
	neighbours: Neighbours,
	{ candidates, offsetMin }: Open,
	way: readonly Waypoint[],
): Choice | undefined => {
	const [best, ...others] = candidates
		.flatMap((candidate) => {
			const point = waypointOf(candidate, offsetMin);
			// Timetables are loose, so the very name is still offered against one time.
			const mostFaults = candidate.item.town && candidate.cost === 0 ? 2 : Number(candidate.cost < SURE_COST);
			const faults = misfits(neighbours, point, candidate);
			if (candidate.cost > MOST_OFFERED_COST || faults > mostFaults) return [];
			// A name that is only alike needs the way to speak for it.
			const isLoose = candidate.cost >= SURE_COST && !namesItsTown(candidate);
			const { item, cost, isMisspelt, isPartOfTyped } = candidate;
			if (isLoose && item.town && isMisspelt && isPartOfTyped) return [];
			const needsWay = !item.town || (isMisspelt && cost >= FAR_SPELLING_COST);
			if (isLoose && needsWay && !isBorneOut(neighbours, point, way)) return [];
			const score = priceOf(candidate) + legCost(neighbours[0], point) + legCost(point, neighbours[1]);
			return { candidate, score, faults };
		})
		.sort((a, b) => a.score - b.score);
	if (!best) return undefined;
	const { candidate, score, faults } = best;
	const { item } = candidate;
	const hasRival = others.some(
		(other) =>
			other.score < score + CLEAR_LEAD &&
			greatCircleKm(other.candidate.item, item) > (item.town ? USUAL_DETOUR_KM : 2 * SAME_SPOT_KM),
	);
	const isBelieved = isWellKnown(candidate) || item.town !== undefined || isBorneOut(neighbours, item, way);
	return { candidate, isSure: candidate.cost < SURE_COST && faults === 0 && !hasRival && isBelieved };
};

/** For each stop without a place, the one that its name, its time and its neighbours point to. */
export const choosePlaces = (stops: readonly Open[]): (Choice | undefined)[] => {
	const way = withoutStrays(likeliestWay(stops));
	return stops.map((stop, index) =>
		stop.fixed
			? undefined
			: chooseBetween(
					[way.findLast((step) => step.index < index), way.find((step) => step.index > index)],
					stop,
					way,
				),
	);
};
