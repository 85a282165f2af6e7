import type { Stop } from "../contract/routes";

type Kinded = Pick<Stop, "kind">;

export const allowsPickup = ({ kind }: Kinded): boolean => kind !== "drop";
export const allowsDrop = ({ kind }: Kinded): boolean => kind !== "pickup";

/** What a stop is when nobody has said: the ends are one-way, and the rest serve both. */
export const usualKind = (index: number, stopCount: number): Stop["kind"] => {
	if (index === 0) return "pickup";
	return index === stopCount - 1 ? "drop" : "both";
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
	stops: { id?: string; kind: Stop["kind"]; offsetMin: number | null }[];
	durationMin: number;
}): Problem[] => {
	const problems: Problem[] = [];
	const ids = new Set<string>();
	let previousOffset = 0;
	route.stops.forEach((stop, index) => {
		const report = (field: string, message: string): void =>
			void problems.push({ path: ["stops", index, field], message });
		if (stop.id && ids.has(stop.id)) report("id", "Two stops cannot have the same id");
		if (stop.id) ids.add(stop.id);
		if (stop.offsetMin !== null && stop.offsetMin < previousOffset)
			report("offsetMin", "A stop cannot be earlier than the one before it");
		previousOffset = stop.offsetMin ?? previousOffset;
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
