import { greatCircleKm, type LatLng } from "../geo";
import { type DraftStop, isPlaced } from "./draft";
import { MIN_DETOUR_KM } from "./place-warnings";

type Spot = Pick<DraftStop, "lat" | "lng">;

/** The gap between two placed stops that a point lengthens least. Undefined until two are placed. */
export const nearestGap = (
	stops: readonly Spot[],
	point: LatLng,
): { index: number; extraKm: number; legKm: number } | undefined => {
	const placed = stops.filter(isPlaced);
	return placed
		.slice(1)
		.map((to, at) => {
			const from = placed[at] ?? to;
			const legKm = greatCircleKm(from, to);
			const extraKm = greatCircleKm(from, point) + greatCircleKm(point, to) - legKm;
			return { index: stops.indexOf(to), extraKm, legKm };
		})
		.sort((a, b) => a.extraKm - b.extraKm)[0];
};

export const isOnTheWay = (stops: readonly Spot[], point: LatLng): boolean => {
	const gap = nearestGap(stops, point);
	return !gap || gap.extraKm <= Math.max(MIN_DETOUR_KM, gap.legKm / 2);
};

/** The nearest placed stops on either side of a stop at `index`, among the other stops. */
export const placedAround = (others: readonly Spot[], index: number): LatLng[] =>
	[others.slice(0, index).filter(isPlaced).at(-1), others.slice(index).find(isPlaced)].filter(
		(stop) => stop !== undefined,
	);
