import { foldName } from "../words";

interface Recognisable {
	id?: string;
	name: string;
	lat: number | null;
	lng: number | null;
	approximate?: boolean;
}

type Likeness = (known: Recognisable, given: Recognisable) => boolean;

const sameId: Likeness = (known, given) => given.id !== undefined && known.id === given.id;
const sameName: Likeness = (known, given) => known.name === given.name;
const samePlace: Likeness = (known, given) =>
	// Several approximate stops may share their city's centre.
	given.lat !== null &&
	!(given.approximate && known.approximate) &&
	known.lat === given.lat &&
	known.lng === given.lng;

/** Strongest first, so that a weak likeness never takes a stop that a strong one would claim. */
const LIKENESSES: Likeness[] = [
	sameId,
	(known, given) => sameName(known, given) && samePlace(known, given),
	sameName,
	samePlace,
];

const folded = (stop: Recognisable): Recognisable => ({ ...stop, name: foldName(stop.name) || stop.name });

/**
 * For each given stop, the known stop that it is, if any. Bookings and pair fares point at stop ids,
 * so a stop must be recognised even when it arrives without one, as from a spreadsheet.
 */
export const recogniseStops = <Known extends Recognisable>(
	known: readonly Known[],
	given: readonly Recognisable[],
): (Known | undefined)[] => {
	const unclaimed = known.map((stop) => ({ stop, key: folded(stop) }));
	const keys = given.map(folded);
	const matches: (Known | undefined)[] = given.map(() => undefined);
	for (const isLike of LIKENESSES) {
		keys.forEach((key, index) => {
			const at = matches[index] ? -1 : unclaimed.findIndex((entry) => isLike(entry.key, key));
			if (at >= 0) matches[index] = unclaimed.splice(at, 1)[0]?.stop;
		});
	}
	return matches;
};
