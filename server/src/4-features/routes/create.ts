import type { Instant } from "@bus-console/domain/calendar";
import type { RouteInput, Stop } from "@bus-console/domain/contract/routes";
import type { CityFareEdit } from "@bus-console/domain/fares/cities";
import { toPaise } from "@bus-console/domain/money";
import { storedStops } from "@bus-console/domain/places/stored-stops";
import { returnOf } from "@bus-console/domain/routes/mirror";
import { cityPairOf } from "@bus-console/domain/towns";

import type { MemberActor } from "../../platform/access/actors";
import { newId } from "../../platform/database/columns";
import { type Db, only } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { readRoute, routeView, type RouteWithPlan } from "../../1-records/queries/routes";
import { towns } from "../../1-records/queries/towns";
import { type PlanRow, routePlans, type RouteRow, routes } from "../../1-records/tables/routes";
import { setCityFares } from "../fares/city-fares";
import { copyRouteFares, onStandardFareSet } from "../fares/route-fares";

export type RouteColumns = Omit<RouteRow, "id" | "operatorId" | "planId" | "archived" | `${string}At`>;
export type PlanColumns = Omit<PlanRow, "id" | "operatorId" | "routeId">;

export const routeColumns = (input: RouteInput): RouteColumns => {
	const origin = towns().resolve(input.origin, input.originState);
	const destination = towns().resolve(input.destination, input.destinationState);
	return {
		...cityPairOf(origin, destination),
		nickname: input.nickname ?? "",
		usualDeparture: input.usualDeparture ?? null,
		fare: toPaise(input.fare),
	};
};

const stopsOf = (input: RouteInput, known: Stop[]): Stop[] => {
	const ends = [
		towns().find(input.origin, input.originState),
		towns().find(input.destination, input.destinationState),
	];
	return storedStops(input.stops, {
		known,
		newId,
		towns: towns(),
		ends: ends.filter((town) => town !== undefined),
	});
};

export const planColumns = (
	input: RouteInput,
	route: RouteColumns,
	knownStops: Stop[] = [],
): PlanColumns => ({
	origin: route.origin,
	destination: route.destination,
	nickname: route.nickname,
	routeKey: route.routeKey,
	distanceKm: input.distanceKm,
	durationMin: input.durationMin,
	stops: stopsOf(input, knownStops),
	roadLine: input.roadLine ?? null,
});

export const insertPlan = async (
	db: Db,
	{ id, operatorId }: Pick<RouteRow, "id" | "operatorId">,
	columns: PlanColumns,
): Promise<PlanRow> =>
	only(
		await db
			.insert(routePlans)
			.values({ ...columns, operatorId, routeId: id })
			.returning(),
	);

export const createRoute = async (
	db: Db,
	actor: MemberActor,
	input: RouteInput & { cityFares?: CityFareEdit[] },
	now: Instant,
): Promise<RouteWithPlan> => {
	await lockOperator(db, actor);
	const ids = { id: newId(), operatorId: actor.operatorId };
	const columns = routeColumns(input);
	const plan = await insertPlan(db, ids, planColumns(input, columns));
	const values = { ...ids, ...columns, planId: plan.id, ...created(now) };
	const route = only(await db.insert(routes).values(values).returning());
	await onStandardFareSet(db, actor, { routeId: route.id, before: null, after: route.fare }, now);
	if (input.cityFares?.length)
		await setCityFares({ db, actor, now }, route.id, { fares: input.cityFares, field: "cityFares" });
	return { route, plan };
};

/** A duplicate of a route, or its return. Either is independent of the original from then on. */
export const copyRoute = async (
	db: Db,
	actor: MemberActor,
	{ id, isReturn }: { id: string; isReturn: boolean },
	now: Instant,
): Promise<RouteWithPlan> => {
	await lockOperator(db, actor);
	const stored = await readRoute(db, id);
	const original = { ...routeView(stored), roadLine: stored.plan.roadLine };
	const input = isReturn
		? returnOf(original)
		: { ...original, nickname: `${original.nickname.slice(0, 50)} copy`.trim() };
	const copy = await createRoute(db, actor, input, now);
	const copiedStops = isReturn ? copy.plan.stops.toReversed() : copy.plan.stops;
	const stopIds = new Map(original.stops.map((stop, index) => [stop.id, copiedStops[index]!.id]));
	await copyRouteFares(db, actor, id, copy.route.id, { stopIds, isReturn }, now);
	return copy;
};
