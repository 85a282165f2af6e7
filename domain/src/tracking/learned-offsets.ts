import { type LearnedOffsets, TRIPS_TO_LEARN_OFFSETS } from "../contract/tracking";
import type { Course } from "./course";
import type { PastTrip } from "./past-trips";
import { median } from "./statistics";

/**
 * The first stop keeps its offset, and each later one gets the median time that trips took to it from there.
 * So a habit of leaving late is not written into the timetable.
 */
export const learnOffsets = ({ stops }: Course, history: PastTrip[]): LearnedOffsets => {
	if (history.length < TRIPS_TO_LEARN_OFFSETS) return { tripCount: history.length, stops: [] };
	const firstOffset = stops[0]!.offsetMin;
	let earliest = firstOffset;
	return {
		tripCount: history.length,
		stops: stops.map(({ id, name, offsetMin }, index) => {
			const seen = history.filter((past) => past.stops[index]!.wasSeen);
			const taken = (seen.length > 0 ? seen : history).map(
				(past) => past.stops[index]!.reached - past.stops[0]!.left,
			);
			earliest = Math.max(earliest, firstOffset + Math.round(median(taken)));
			return { stopId: id, name, offsetMin, learnedOffsetMin: earliest, tripCount: seen.length };
		}),
	};
};
