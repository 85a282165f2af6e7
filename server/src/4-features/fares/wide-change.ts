import { count, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { lockOperator } from "../../platform/database/tenancy";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn } from "../../platform/slices";
import { idsOf } from "../../1-records/queries/trips";
import { fareEvents } from "../../1-records/tables/fares";
import { trips } from "../../1-records/tables/trips";
import { loadTariffs } from "../../2-pricing/tariffs";
import { changeTrips } from "../../3-trip-changes/change-trips";
import {
	type Context,
	countMoved,
	effectOf,
	isOpenOn,
	type NamedRoute,
	recordChange,
	type TariffChange,
	type TripCounts,
} from "./change";
import { keepStartedFares, keptSince } from "./kept-fares";
import { queueRepricing } from "./repricing";

const TRIPS_PER_SLICE = 200;
/** A route's tariff and its started trips cost about as much as this many trips. */
const TRIPS_IN_A_ROUTE = 10;

/** What checking a change found. It holds for a route while that route's fare history has not grown. */
export interface Checked {
	slices: NamedRoute[][];
	eventCounts: Map<string, number>;
	moved: TripCounts;
}

const slicesByWork = async ({ db, actor }: Context, routes: NamedRoute[]): Promise<NamedRoute[][]> => {
	const rows = await db
		.select({ id: trips.routeId, open: count() })
		.from(trips)
		.where(isOpenOn(actor, routes))
		.groupBy(trips.routeId);
	const openOn = new Map(rows.map(({ id, open }) => [id, open]));
	const slices: NamedRoute[][] = [];
	let room = 0;
	for (const route of routes) {
		const work = TRIPS_IN_A_ROUTE + (openOn.get(route.id) ?? 0);
		if (work > room) {
			slices.push([]);
			room = TRIPS_PER_SLICE;
		}
		slices.at(-1)?.push(route);
		room -= work;
	}
	return slices;
};

const countEvents = async (db: Db, routes: NamedRoute[]): Promise<Checked["eventCounts"]> => {
	const rows = await db
		.select({ id: fareEvents.routeId, events: count() })
		.from(fareEvents)
		.where(sql`${fareEvents.routeId} = any(${uuidArray(idsOf(routes))})`)
		.groupBy(fareEvents.routeId);
	return new Map(rows.map(({ id, events }) => [id, events]));
};

/** Keeping a started trip's fares ahead of the change does no harm if the change is then refused. */
const checkRoutes = async (
	context: Context,
	change: TariffChange<unknown>,
	some: NamedRoute[],
	moved: TripCounts,
): Promise<void> => {
	const { db, actor, now } = context;
	await changeTrips(db, isOpenOn(actor, some), { now }, async (open) => {
		const effect = await effectOf(context, change, open, some);
		await keepStartedFares(db, idsOf(some), now, async () => effect.before);
		for (const [routeId, tripCount] of countMoved(effect)) moved.set(routeId, tripCount);
		return [];
	});
};

/** The long part of a change to many routes, in short transactions. It changes no fare, and may refuse. */
export const checkWideChange = async (
	{ database }: Services,
	context: Context,
	change: TariffChange<unknown>,
): Promise<Checked> => {
	const eventCounts = await countEvents(context.db, change.routes);
	const slices = await slicesByWork(context, change.routes);
	const moved: TripCounts = new Map();
	await eachInTurn(slices, (some) =>
		database.transaction(async (db) => {
			await lockOperator(db, context.actor);
			await checkRoutes({ ...context, db }, change, some, moved);
		}),
	);
	return { slices, eventCounts, moved };
};

/** Saves the whole change or none of it, and queues its trips for `repriceTrips`. The operator must be locked. */
export const saveWideChange = async <Saved>(
	context: Context,
	change: TariffChange<Saved>,
	{ slices, eventCounts, moved }: Checked,
): Promise<Saved> => {
	const { db, actor, now } = context;
	const latest = await countEvents(db, change.routes);
	const changedSince = change.routes.filter(({ id }) => latest.get(id) !== eventCounts.get(id));
	if (changedSince.length > 0) await checkRoutes(context, change, changedSince, moved);
	// For the few trips that have started since the check. A wide change moves no fare of a started trip, so they need no lock.
	await keepStartedFares(db, idsOf(change.routes), now, (ids) => loadTariffs(db, actor, ids, keptSince(now)));
	const saved = await change.write();
	await recordChange(context, change, moved);
	await queueRepricing(db, actor, slices);
	return saved;
};
