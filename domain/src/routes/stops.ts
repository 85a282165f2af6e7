export const STOP_KINDS = ["pickup", "drop", "both"] as const;
export type StopKind = (typeof STOP_KINDS)[number];

/** A stop that moves farther than this may be in another city. */
export const CITY_MOVE_KM = 5;

type Kinded = { kind: StopKind };

export const allowsPickup = ({ kind }: Kinded): boolean => kind !== "drop";
export const allowsDrop = ({ kind }: Kinded): boolean => kind !== "pickup";

/** Minutes from the departure until the bus leaves the stop. */
export const leavesAt = ({ offsetMin, haltMin = 0 }: { offsetMin: number; haltMin?: number }): number =>
	offsetMin + haltMin;

/** What a stop is when nobody has said: the ends are one-way, and the rest serve both. */
export const usualKind = (index: number, stopCount: number): StopKind => {
	if (index === 0) return "pickup";
	return index === stopCount - 1 ? "drop" : "both";
};

/** A new stop picks up in the route's first city and drops in its last. */
export const kindInCity = (cities: readonly string[], index: number): StopKind => {
	const [city, first, last] = [cities[index], cities[0], cities.at(-1)];
	const usual = usualKind(index, cities.length);
	if (usual !== "both" || !city || first === last) return usual;
	if (city === first) return "pickup";
	return city === last ? "drop" : "both";
};

/** Equal for two lists of stops that one road line fits. */
export const wayOf = (stops: readonly { lat: number | null; lng: number | null }[]): string =>
	stops.map(({ lat, lng }) => `${lat},${lng}`).join(";");

export interface Problem {
	path: (string | number)[];
	message: string;
}

/** A stop with no time yet, as in the editor, is passed over. */
export const stopOrderProblems = (route: {
	stops: { id?: string; kind: StopKind; offsetMin: number | null; haltMin?: number }[];
	durationMin: number;
}): Problem[] => {
	const problems: Problem[] = [];
	const ids = new Set<string>();
	let [previousOffset, previousHalt] = [0, 0];
	route.stops.forEach((stop, index) => {
		const report = (field: string, message: string): void =>
			void problems.push({ path: ["stops", index, field], message });
		if (stop.id && ids.has(stop.id)) report("id", "Two stops cannot have the same id");
		if (stop.id) ids.add(stop.id);
		if (stop.offsetMin !== null && stop.offsetMin < previousOffset)
			report("offsetMin", "A stop cannot be earlier than the one before it");
		else if (stop.offsetMin !== null && stop.offsetMin < previousOffset + previousHalt)
			report("offsetMin", "The bus cannot arrive before its halt at the stop before is over");
		if (stop.offsetMin !== null) [previousOffset, previousHalt] = [stop.offsetMin, stop.haltMin ?? 0];
		if (index === 0 && !allowsPickup(stop)) report("kind", "The first stop must allow pickup");
		if (index === route.stops.length - 1 && !allowsDrop(stop))
			report("kind", "The last stop must allow drop");
	});
	if (route.durationMin < (route.stops.at(-1)?.offsetMin ?? 0)) {
		problems.push({
			path: ["durationMin"],
			message: "The duration cannot be shorter than the time to the last stop",
		});
	}
	return problems;
};
