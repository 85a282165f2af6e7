import { greatCircleKm, type LatLng } from "../geo";

const KM_PER_DEGREE = 111.195;

/** A corner of a road, `km` from its start. */
export interface Corner extends LatLng {
	km: number;
}

export const measureRoad = (points: LatLng[]): Corner[] => {
	let km = 0;
	return points.map((point, index) => {
		km += greatCircleKm(points[index - 1] ?? point, point);
		return { lat: point.lat, lng: point.lng, km };
	});
};

/** Calls `visit` with the nearest place to `point` on each stretch between two corners. */
const eachStretch = (
	road: Corner[],
	point: LatLng,
	visit: (awayKm: number, alongKm: number, stretch: number) => void,
): void => {
	const kmPerLng = KM_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
	for (let stretch = 0; stretch < road.length - 1; stretch++) {
		const from = road[stretch]!;
		const to = road[stretch + 1]!;
		const x = (point.lng - from.lng) * kmPerLng;
		const y = (point.lat - from.lat) * KM_PER_DEGREE;
		const dx = (to.lng - from.lng) * kmPerLng;
		const dy = (to.lat - from.lat) * KM_PER_DEGREE;
		const share = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
		const awayKm = Math.sqrt((x - share * dx) ** 2 + (y - share * dy) ** 2);
		visit(awayKm, from.km + share * (to.km - from.km), stretch);
	}
};

/** A place 1 km further from where the bus was expected must be this much nearer to win. */
const SURPRISE_COST = 0.05;

/** The nearest place on the road. Where the road comes by twice, `expectedKm` tells which time is meant. */
export const matchToRoad = (
	road: Corner[],
	point: LatLng,
	expectedKm?: number,
): { awayKm: number; alongKm: number } => {
	let best = { awayKm: Infinity, alongKm: 0, cost: Infinity };
	eachStretch(road, point, (awayKm, alongKm) => {
		const cost = awayKm + SURPRISE_COST * Math.abs(alongKm - (expectedKm ?? alongKm));
		if (cost < best.cost) best = { awayKm, alongKm, cost };
	});
	return best;
};

interface Cut {
	alongKm: number;
	stretch: number;
	/** How far this stop and those before it lie from their cuts, in all. */
	awayKm: number;
	before?: Cut;
}

const cornerAt = (road: Corner[], { alongKm, stretch }: Cut): LatLng => {
	const [from, to] = [road[stretch]!, road[stretch + 1]!];
	const share = (alongKm - from.km) / (to.km - from.km) || 0;
	return { lat: from.lat + share * (to.lat - from.lat), lng: from.lng + share * (to.lng - from.lng) };
};

/** The road of each leg. The cuts keep the stops' order, so a stop is not put on a part that only passes near it. */
export const cutAtStops = (road: Corner[], stops: LatLng[]): Corner[][] => {
	// The best way to place the stops so far, for each stretch that the latest of them may not lie beyond.
	let bestUpTo = Array<Cut>(road.length - 1).fill({ alongKm: 0, stretch: 0, awayKm: 0 });
	for (const stop of stops.slice(1, -1)) {
		const placed: Cut[] = [];
		eachStretch(road, stop, (awayKm, alongKm, stretch) => {
			const before = bestUpTo[stretch]!;
			const cut = { alongKm, stretch, awayKm: before.awayKm + awayKm, before };
			const earlier = placed.at(-1);
			placed.push(earlier && earlier.awayKm <= cut.awayKm ? earlier : cut);
		});
		bestUpTo = placed;
	}

	const legs: Corner[][] = [];
	let end: Cut = { alongKm: road.at(-1)!.km, stretch: road.length - 2, awayKm: 0, before: bestUpTo.at(-1) };
	for (; end.before; end = end.before) {
		const between = road.slice(end.before.stretch + 1, end.stretch + 1);
		legs.unshift(measureRoad([cornerAt(road, end.before), ...between, cornerAt(road, end)]));
	}
	return legs;
};
