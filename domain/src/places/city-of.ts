import { greatCircleKm, type LatLng } from "../geo";
import { foldName } from "../words";

interface Sized extends LatLng {
	name: string;
	state: string;
	population: number;
}

const LEAST_REACH_KM = 5;
/** A town this large keeps its name across a state's border from a larger one, as Gurugram does. */
const OWN_RIGHT_POPULATION = 100_000;
const MOST_REACH_KM = 33;
const REACH_DEGREES = 0.35;
/** A smaller town this many reaches from a metro is one of its suburbs, as Guduvancheri is of Chennai. */
const SUBURB_POPULATION = 60_000;
const SUBURB_REACH = 1.5;

export const isMetro = ({ population }: Sized): boolean => population >= 2_500_000;

/** How far from its centre a stop still counts as in the town. */
const reachKm = ({ population }: Sized): number =>
	Math.min(MOST_REACH_KM, Math.max(LEAST_REACH_KM, 0.016 * Math.sqrt(population ?? 0)));

/** The town that a point belongs to: one of `preferred` that reaches it, or the largest that does, or the nearest. */
export type CityOf<Town> = (
	point: LatLng & { name?: string },
	preferred?: readonly Town[],
) => Town | undefined;

export const indexReaches = <Town extends Sized>(towns: readonly Town[]): CityOf<Town> => {
	const byDegree = new Map<string, Town[]>();
	for (const town of towns) {
		const cell = `${Math.floor(town.lat)},${Math.floor(town.lng)}`;
		if (!byDegree.has(cell)) byDegree.set(cell, []);
		byDegree.get(cell)?.push(town);
	}
	const around = ({ lat, lng }: LatLng, degrees: number): Town[] => {
		const span = (middle: number): number[] => [
			...new Set([-1, 0, 1].map((side) => Math.floor(middle + side * degrees))),
		];
		return span(lat).flatMap((row) => span(lng).flatMap((column) => byDegree.get(`${row},${column}`) ?? []));
	};
	const metros = towns.filter(isMetro);

	return (point, preferred = []) => {
		const kmTo = (town: Town): number => greatCircleKm(point, town);
		const nearestFirst = (some: readonly Town[]): Town[] =>
			some
				.map((town) => ({ town, km: kmTo(town) }))
				.sort((a, b) => a.km - b.km)
				.map(({ town }) => town);
		const reachingOf = (some: readonly Town[]): Town[] =>
			nearestFirst(some.filter((town) => kmTo(town) <= reachKm(town)));
		const [chosen] = reachingOf(preferred);
		if (chosen) return chosen;

		const reaching = reachingOf(around(point, REACH_DEGREES));
		const state = reaching.find(({ population }) => population >= OWN_RIGHT_POPULATION)?.state;
		const [town = nearestFirst(around(point, 1))[0]] = reaching
			.filter((one) => one.state === (state ?? one.state))
			.sort((a, b) => b.population - a.population);
		if (!town || town.population >= SUBURB_POPULATION) return town;
		// Of small towns that run into each other, a stop is in the one that it is named after.
		const named = reaching.find(({ name }) => foldName(point.name ?? "").includes(foldName(name)));
		return (
			metros.find((metro) => metro.state === town.state && kmTo(metro) <= SUBURB_REACH * reachKm(metro)) ??
			named ??
			town
		);
	};
};
