import { toIso } from "@bus-console/domain/calendar";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import type { CityFares } from "@bus-console/domain/contract/ride-fare-schemas";
import type { Stop } from "@bus-console/domain/contract/routes";
import {
	type CityFare,
	type CityFareEdit,
	cityFaresToSave,
	cityRideKey,
	cityRidesOf,
	faresByRide,
	wholeWayOf,
} from "@bus-console/domain/fares/cities";
import { pairFareProblem } from "@bus-console/domain/fares/pairs";
import { type Paise, toPaise, toRupees } from "@bus-console/domain/money";
import { foldName } from "@bus-console/domain/words";

import type { Db } from "../../platform/database/database";
import { refuseStaleEdit } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { readPlan } from "../../1-records/queries/routes";
import { towns } from "../../1-records/queries/towns";
import type { Context } from "./change";
import { movesHappening } from "./history";
import { applyPartChange, type PartChange, previewPartChange } from "./part-change";
import { readRideFares, readStatedFares, restated } from "./part-fares";
import { MOST_LISTED } from "./preview";
import { readSheet } from "./sheet";

interface CityEdits {
	fares: CityFareEdit[];
	updatedAt?: string;
	/** Where the request holds `fares`. */
	field?: string;
}

/** In paise and under the route's own names for its cities, so that Bangalore is its Bengaluru. */
const checkedEdits = (
	stops: Stop[],
	standard: Paise,
	{ fares, field = "fares" }: CityEdits,
): CityFare<Paise | null>[] => {
	const known = new Set(stops.map(({ city }) => foldName(city)));
	const nameOf = (typed: string): string =>
		known.has(foldName(typed)) ? typed : towns().resolve(typed).name;
	const rides = new Set(cityRidesOf(stops).map(cityRideKey));
	const problemOf = ({ fare, ...ride }: CityFare): [string, string] | undefined => {
		const stranger = (["from", "to"] as const).find((end) => !known.has(foldName(ride[end])));
		if (stranger) return [stranger, `No stop of this route is in ${ride[stranger]}`];
		if (cityRideKey(ride) === cityRideKey(wholeWayOf(stops)))
			return ["to", `${ride.from} to ${ride.to} is the whole way, which has the standard fare`];
		if (!rides.has(cityRideKey(ride)))
			return ["to", `This route has no pickup in ${ride.from} with a later drop in ${ride.to}`];
		const problem = pairFareProblem(fare, standard);
		return problem ? ["fare", problem] : undefined;
	};

	const edits = fares.map(({ from, to, fare }) => ({
		from: nameOf(from),
		to: nameOf(to),
		fare: fare === null ? null : toPaise(fare),
	}));
	const problems = edits.flatMap(({ fare, ...ride }, index) => {
		const problem = fare !== null && problemOf({ ...ride, fare });
		return problem ? [[`${field}.${index}.${problem[0]}`, problem[1]] as const] : [];
	});
	if (problems.length > 0) throw invalid(Object.fromEntries(problems.slice(0, MOST_LISTED)));
	return edits;
};

const proposeCities = async (db: Db, routeId: string, edits: CityEdits): Promise<PartChange> => {
	const sheet = await readSheet(db, routeId);
	const { standard } = sheet;
	refuseStaleEdit(sheet, edits.updatedAt);
	const { stops } = await readPlan(db, sheet.planId);
	const stated = await readStatedFares(db, sheet);
	const current = restated(stated, standard).cities;
	const cities = cityFaresToSave(stops, [...current, ...checkedEdits(stops, standard, edits)]);
	const [old, next] = [faresByRide(current), faresByRide(cities)];
	const moves = cityRidesOf(stops)
		.map((ride) => ({
			...ride,
			before: old.get(cityRideKey(ride)) ?? standard,
			after: next.get(cityRideKey(ride)) ?? standard,
		}))
		.filter(({ before, after }) => before !== after);
	return { sheet, stated: { ...stated, cities, citiesAgainst: standard }, moves };
};

/** The operator must be locked. */
export const setCityFares = async (context: Context, routeId: string, edits: CityEdits): Promise<void> => {
	const change = await proposeCities(context.db, routeId, edits);
	await applyPartChange(context, change, movesHappening("city", change.moves));
};

const readCityFares = async (db: Db, routeId: string): Promise<CityFares> => {
	const sheet = await readSheet(db, routeId);
	const { stops } = await readPlan(db, sheet.planId);
	const { cities } = await readRideFares(db, sheet);
	return {
		updatedAt: toIso(sheet.editedAt),
		standardFare: toRupees(sheet.standard),
		fares: cityFaresToSave(stops, cities).map((one) => ({ ...one, fare: toRupees(one.fare) })),
	};
};

export const cityFareRoutes: Route[] = [
	route(fareEndpoints.readCities, ({ db, params }) => readCityFares(db, params.id)),
	route(fareEndpoints.updateCities, async (call) => {
		await lockOperator(call.db, call.actor);
		await setCityFares(call, call.params.id, call.body);
		return readCityFares(call.db, call.params.id);
	}),
	route(
		fareEndpoints.previewCities,
		async (call) => previewPartChange(call, await proposeCities(call.db, call.params.id, call.body)),
		{ ownTransaction: true },
	),
];
