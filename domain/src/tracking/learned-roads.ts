import { TRIPS_TO_LEARN_ROAD } from "../contract/tracking";
import { greatCircleKm, type LatLng } from "../geo";
import { thinRoadLine } from "../routes/road-line";
import type { Moment } from "./fix";
import type { LearnedRoads, LearnedWay } from "./known-roads";
import { measureRoad } from "./road";
import { mean, median } from "./statistics";
import type { Span } from "./visits";

/** One trip's way along one leg. */
export interface Stretch {
	points: LatLng[];
	gaps: [LatLng, LatLng][];
	/** The squares of a grid that it was seen to cross. */
	cells: Set<number>;
	seenShare: number;
}

/** About 550 m. Two trips agree where they cross the same square or neighbouring ones. */
const CELL_DEGREES = 0.005;
const CELLS_PER_ROW = 100_000;
const NEIGHBOURS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column));
const SAMPLE_KM = 0.4;
/** A hop is a gap if it is longer than this, and much longer than the trail's usual one. */
const GAP_KM = 3;
const DRAWN_TO_METRES = 40;
const MOST_WAYS = 4;
/** A stray fix or a turn into a yard does not make a way unusual, or a new one. */
const ODD_CELLS = 3;

const cellOf = ({ lat, lng }: LatLng): number =>
	Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

const between = (from: LatLng, to: LatLng, share: number): LatLng => ({
	lat: from.lat + (to.lat - from.lat) * share,
	lng: from.lng + (to.lng - from.lng) * share,
});

/** The part of a trail within a span, with the fixes on either side. Null if most of it was not seen. */
export const stretchOf = (fixes: Moment[], span: Span): Stretch | null => {
	const first = Math.max(
		0,
		fixes.findLastIndex(({ at }) => at <= span.from),
	);
	const last = fixes.findIndex(({ at }) => at >= span.to);
	const cut = fixes.slice(first, last < 0 ? undefined : last + 1);
	if (cut.length === 0) return null;
	const placeAt = (at: number, [from, to = from]: Moment[]): LatLng =>
		between(from!, to!, Math.min(1, Math.max(0, (at - from!.at) / (to!.at - from!.at) || 0)));
	const points = [placeAt(span.from, cut), ...cut.slice(1, -1), placeAt(span.to, cut.slice(-2))];

	const hops = points.slice(1).map((to, index) => greatCircleKm(points[index]!, to));
	const usualKm = median(
		fixes
			.slice(1, 200)
			.map((to, index) => greatCircleKm(fixes[index]!, to))
			.concat(0),
	);
	const stretch: Stretch = { points, gaps: [], cells: new Set(), seenShare: 1 };
	const km = hops.reduce((sum, hop) => sum + hop, 0);
	hops.forEach((hop, index) => {
		const [from, to] = [points[index]!, points[index + 1]!];
		if (hop > Math.max(GAP_KM, 3 * usualKm)) {
			stretch.gaps.push([between(from, to, 0), between(from, to, 1)]);
			stretch.seenShare -= hop / km;
			return;
		}
		for (let along = 0; along <= hop; along += SAMPLE_KM)
			stretch.cells.add(cellOf(between(from, to, along / hop || 0)));
	});
	return stretch.seenShare >= 0.5 ? stretch : null;
};

const widened = (stretches: (Stretch | null)[]): Set<number> => {
	const cells = new Set<number>();
	for (const stretch of stretches)
		for (const cell of stretch?.cells ?? []) for (const step of NEIGHBOURS) cells.add(cell + step);
	return cells;
};

const wayOf = ({ points, gaps }: Stretch): LearnedWay => {
	const round = (value: number): number => Number(value.toFixed(5));
	const line = thinRoadLine(
		points.map(({ lat, lng }) => [round(lng), round(lat)]),
		DRAWN_TO_METRES,
	);
	const corners = measureRoad(line.map(([lng, lat]) => ({ lat, lng })));
	return { corners: corners.map((corner) => ({ ...corner, km: Number(corner.km.toFixed(3)) })), gaps };
};

/**
 * A trip's way along a leg is usual if enough trips have crossed every part of it, so a stray trip teaches nothing.
 * `trips` holds each trip's legs. `agreeing` is the number of trips behind the best way of the least known leg.
 */
export const learnRoads = (
	trips: (Stretch | null)[][],
	legCount: number,
): { roads: LearnedRoads; agreeing: number } => {
	const crossings = new Map<number, number>();
	for (const legs of trips)
		for (const cell of widened(legs)) crossings.set(cell, (crossings.get(cell) ?? 0) + 1);

	let agreeing = Infinity;
	const roads = Array.from({ length: legCount }, (_, leg) => {
		const candidates = trips
			.flatMap((legs) => legs[leg] ?? [])
			.map((stretch) => {
				const counts = [...stretch.cells].map((cell) => crossings.get(cell)!).sort((a, b) => a - b);
				const support = counts[Math.min(ODD_CELLS, counts.length >> 2)] ?? 0;
				return { stretch, support, score: mean([0, ...counts]) * stretch.seenShare };
			});
		agreeing = Math.min(agreeing, Math.max(0, ...candidates.map(({ support }) => support)));
		const usual = candidates.filter(({ support }) => support >= TRIPS_TO_LEARN_ROAD);
		const chosen: Stretch[] = [];
		let covered = new Set<number>();
		for (const { stretch } of usual.sort((a, b) => b.score - a.score)) {
			const added = [...stretch.cells].filter((cell) => !covered.has(cell)).length;
			if (chosen.length === MOST_WAYS || (chosen.length > 0 && added <= ODD_CELLS)) continue;
			chosen.push(stretch);
			covered = widened(chosen);
		}
		return chosen.map(wayOf);
	});
	return { roads, agreeing };
};
