import { formatDuration } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import { formatCount } from "../money";

export interface PlaceWarning {
	index: number;
	kind: "swapped" | "abroad" | "off_way" | "too_fast" | "too_slow";
	message: string;
}

type Placed = LatLng & { index: number; offsetMin: number | null; approximate?: boolean };

/** A smaller detour is an ordinary call at a town beside the highway. */
export const MIN_DETOUR_KM = 40;
const MIN_FAST_LEG_KM = 20;
const IMPOSSIBLE_KMH = 110;
/** Typing am for pm makes some leg this much longer. */
const HALF_A_DAY_MIN = 12 * 60;
const CRAWLING_KMH = 27;
/** How far an approximate stop may be from its true place in a large city. */
const APPROXIMATE_KM = 30;
const LOOP_ENDS_KM = 5;

/** India and the neighbours that its buses reach. */
const isInRegion = ({ lat, lng }: LatLng): boolean => lat >= 5 && lat <= 38 && lng >= 66 && lng <= 99;

/** The stop with its latitude and longitude exchanged if that brings it to India, and otherwise the very same stop. */
export const swappedBack = <Stop extends { lat: number | null; lng: number | null }>(stop: Stop): Stop => {
	const { lat, lng } = stop;
	return lat !== null && lng !== null && isInRegion({ lat: lng, lng: lat })
		? { ...stop, lat: lng, lng: lat }
		: stop;
};

const km = (distance: number): string => `${formatCount(distance)} km`;

const worstDetour = (way: readonly Placed[]): { stop: Placed; extraKm: number } | undefined => {
	const legs = way.slice(1).map((stop, at) => greatCircleKm(way[at]!, stop));
	const length = legs.reduce((sum, leg) => sum + leg, 0);
	const isLoop = way.length > 2 && greatCircleKm(way[0]!, way.at(-1)!) < LOOP_ENDS_KM;
	// Out to one or two places and back has no "way" to be off.
	if (isLoop && way.length < 5) return undefined;
	let worst: { stop: Placed; extraKm: number } | undefined;
	for (let at = 1; at < way.length - 1; at++) {
		const direct = greatCircleKm(way[at - 1]!, way[at + 1]!);
		const extraKm = legs[at - 1]! + legs[at]! - direct;
		const allowed = isLoop ? 2 * (length - extraKm) : direct / 2;
		if (extraKm > Math.max(MIN_DETOUR_KM, allowed, worst?.extraKm ?? 0)) worst = { stop: way[at]!, extraKm };
	}
	return worst;
};

/** The stops that look misplaced or mistimed, in order. These are warnings: an odd route can still be saved. */
export const placeWarnings = (
	stops: readonly {
		lat: number | null;
		lng: number | null;
		offsetMin: number | null;
		approximate?: boolean;
	}[],
): PlaceWarning[] => {
	const warnings: PlaceWarning[] = [];
	let way: Placed[] = [];
	stops.forEach(({ lat, lng, offsetMin, approximate }, index) => {
		if (lat === null || lng === null) return;
		if (isInRegion({ lat, lng })) way.push({ lat, lng, offsetMin, approximate, index });
		else if (isInRegion({ lat: lng, lng: lat }))
			warnings.push({ index, kind: "swapped", message: "Latitude and longitude look swapped" });
		else warnings.push({ index, kind: "abroad", message: "This place is far outside India" });
	});

	// One stray stop makes its neighbours look stray too, so the worst is set aside before looking again.
	for (let detour = worstDetour(way); detour; detour = worstDetour(way)) {
		const { stop, extraKm } = detour;
		warnings.push({ index: stop.index, kind: "off_way", message: `Far off the way: it adds ${km(extraKm)}` });
		way = way.filter((other) => other !== stop);
	}

	// The first and last stops cannot be a detour, but their times can give them away.
	way.forEach((stop, at) => {
		const previous = way[at - 1];
		if (!previous || previous.offsetMin === null || stop.offsetMin === null) return;
		const [distance, minutes] = [greatCircleKm(previous, stop), stop.offsetMin - previous.offsetMin];
		if (minutes >= HALF_A_DAY_MIN && distance < (CRAWLING_KMH * minutes) / 60) {
			const message = `${formatDuration(minutes)} after the stop before. Check am and pm on both`;
			warnings.push({ index: stop.index, kind: "too_slow", message });
		}
		const slack = stop.approximate || previous.approximate ? APPROXIMATE_KM : 0;
		if (minutes < 0 || distance - slack < Math.max(MIN_FAST_LEG_KM, (IMPOSSIBLE_KMH * minutes) / 60)) return;
		const message = `${km(distance)} from the stop before, in only ${formatDuration(minutes)}`;
		warnings.push({ index: stop.index, kind: "too_fast", message });
	});
	return warnings.sort((a, b) => a.index - b.index);
};
