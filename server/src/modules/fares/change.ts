import { dayOf, type Instant } from "@bus-console/domain/calendar";
import { fareProblem, fareProblemOn } from "@bus-console/domain/fares/outlook";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { type SQL, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { conflict, invalid } from "../../platform/http/errors";
import type { RouteRow } from "../routes/tables";
import { trips } from "../trips/tables";
import { type Author, type Happening, recordFareEvents } from "./history";
import { keepStartedFares, keptSince } from "./kept-fares";
import { loadTariffs, tariffOf, type Tariffs } from "./tariffs";
import {
	earliestDay,
	fareBookOf,
	forgetKeptFares,
	isScheduled,
	type OpenTrip,
	type Repricing,
	repricingsOf,
	selectOpenTrips,
	writeRepricings,
} from "./trip-fares";

export interface Context {
	db: Db;
	actor: Author;
	now: Instant;
}

export type NamedRoute = Pick<RouteRow, "id" | "origin" | "destination" | "nickname">;

/** One change to whole-way fares. Its preview and its saving both start from this, so they cannot disagree. */
export interface TariffChange<Saved> {
	routes: NamedRoute[];
	/** The tariff that a route would have. It may refuse by throwing. */
	revise(tariff: Tariff, route: NamedRoute): Tariff;
	/** For a change that its caller has already written: the tariff that a route had. */
	restore?(tariff: Tariff): Tariff;
	/** The field to blame for a fare out of range. A removal has none, and answers 409. */
	field?: string;
	happenings: Happening[];
	write(): Promise<Saved>;
}

export interface Effect {
	before: Tariffs;
	after: Tariffs;
	scheduled: OpenTrip[];
	repricings: Repricing[];
}

export const isOnRoutes = (routeIds: string[]): SQL => sql`${trips.routeId} = any(${uuidArray(routeIds)})`;

const refuseOutOfRange = (
	change: TariffChange<unknown>,
	{ after, scheduled }: Effect,
	now: Instant,
): void => {
	const today = dayOf(now);
	// A trip that is late to start still takes fare changes, though its day has passed.
	const overdue = scheduled.filter((trip) => trip.travelDate < today && !trip.fareSetByHand);
	for (const route of change.routes) {
		const tariff = tariffOf(after, route.id);
		const pastDays = overdue.filter((trip) => trip.routeId === route.id).map((trip) => trip.travelDate);
		const problem = fareProblem(tariff, today) ?? fareProblemOn(tariff, pastDays);
		if (!problem) continue;
		const message = change.routes.length > 1 ? `${routeLabel(route)}: ${problem}` : problem;
		throw change.field ? invalid({ [change.field]: message }) : conflict("fare_out_of_range", message);
	}
};

/** Writes nothing, and refuses a change that would take any fare out of range. */
export const effectOf = async (
	{ db, actor, now }: Context,
	change: TariffChange<unknown>,
	{ lock }: { lock: boolean },
): Promise<Effect> => {
	const routeIds = change.routes.map(({ id }) => id);
	const scheduled = (await selectOpenTrips(db, actor, isOnRoutes(routeIds), { lock })).filter(isScheduled);
	const since = earliestDay(
		scheduled.map(({ travelDate }) => travelDate),
		keptSince(now),
	);
	const stored = await loadTariffs(db, actor, routeIds, since);
	const before: Tariffs = new Map(
		[...stored].map(([id, tariff]) => [id, change.restore?.(tariff) ?? tariff]),
	);
	const after: Tariffs = new Map(
		change.routes.map((route) => [route.id, change.revise(tariffOf(before, route.id), route)]),
	);
	const effect = { before, after, scheduled, repricings: repricingsOf(scheduled, fareBookOf(after)) };
	refuseOutOfRange(change, effect, now);
	return effect;
};

/** The operator must be locked. */
export const applyChange = async <Saved>(context: Context, change: TariffChange<Saved>): Promise<Saved> => {
	const { db, actor, now } = context;
	const { before, scheduled, repricings } = await effectOf(context, change, { lock: true });
	await forgetKeptFares(db, scheduled);
	await keepStartedFares(db, [...before.keys()], now, before);
	const saved = await change.write();
	await writeRepricings(db, repricings, now);

	const tripCounts = new Map<string, number>();
	for (const { trip } of repricings) tripCounts.set(trip.routeId, (tripCounts.get(trip.routeId) ?? 0) + 1);
	const events = change.routes.flatMap(({ id }) =>
		change.happenings.map((happening) => ({ ...happening, routeId: id, tripCount: tripCounts.get(id) ?? 0 })),
	);
	await recordFareEvents(db, actor, events, now);
	return saved;
};
