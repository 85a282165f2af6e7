import type { Stop } from "../contract/routes";

type Kinded = Pick<Stop, "kind">;

export const allowsPickup = ({ kind }: Kinded): boolean => kind !== "drop";
export const allowsDrop = ({ kind }: Kinded): boolean => kind !== "pickup";

export interface Problem {
	path: (string | number)[];
	message: string;
}

export const stopOrderProblems = (route: {
	stops: Pick<Stop, "kind" | "offsetMin">[];
	durationMin: number;
}): Problem[] => {
	const problems: Problem[] = [];
	route.stops.forEach((stop, index) => {
		const report = (field: string, message: string): void =>
			void problems.push({ path: ["stops", index, field], message });
		if (stop.offsetMin < (route.stops[index - 1]?.offsetMin ?? 0))
			report("offsetMin", "A stop cannot be earlier than the one before it");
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
