import { dayOf, type Instant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { fareOnSale } from "@bus-console/domain/fares/demand";
import { fareProblem, fareProblemOn } from "@bus-console/domain/fares/outlook";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import type { Paise } from "@bus-console/domain/money";
import { and, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { conflict, invalid } from "../../platform/errors";
import { idsOf, isOnRoutes } from "../../1-records/queries/trips";
import type { RouteRow } from "../../1-records/tables/routes";
import { isOpenTrip, type TripRow, trips } from "../../1-records/tables/trips";
import {
	earliestDay,
	loadTariffs,
	type Pricing,
	pricingOf,
	tariffOf,
	type Tariffs,
} from "../../2-pricing/tariffs";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { type Author, type Happening, recordFareEvents } from "./history";
import { keepStartedFares, keptSince } from "./kept-fares";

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

interface Repricing<Trip = TripRow> {
	trip: Trip;
	next: Pricing;
}

export interface Effect {
	before: Tariffs;
	after: Tariffs;
	scheduled: TripRow[];
	repricings: Repricing[];
}

const refuseOutOfRange = (
	change: TariffChange<unknown>,
	{ after, scheduled }: Effect,
	now: Instant,
): void => {
	const today = dayOf(now);
	// A trip that is late to start still takes fare changes, though its day has passed.
	const overdue = scheduled.filter((trip) => trip.travelDate < today && !trip.fareSetByHand);
	for (const route of change.routes.filter(({ id }) => after.has(id))) {
		const tariff = tariffOf(after, route.id);
		const pastDays = overdue.filter((trip) => trip.routeId === route.id).map((trip) => trip.travelDate);
		const problem = fareProblem(tariff, today) ?? fareProblemOn(tariff, pastDays);
		if (!problem) continue;
		const message = change.routes.length > 1 ? `${routeLabel(route)}: ${problem}` : problem;
		throw change.field ? invalid({ [change.field]: message }) : conflict("fare_out_of_range", message);
	}
};

export const isScheduled = (trip: TripRow): boolean => trip.state === "scheduled";

export const isOpenOn = (tenant: Tenant, routes: { id: string }[]): SQL | undefined =>
	and(ownedBy(trips, tenant), isOnRoutes(idsOf(routes)), isOpenTrip);

/** The scheduled trips whose pricing is not that of these tariffs. */
export const repricingsUnder = <Trip extends TripRow>(
	tariffs: Tariffs,
	scheduled: Trip[],
): Repricing<Trip>[] =>
	scheduled
		.map((trip) => ({ trip, next: pricingOf(tariffs, trip) }))
		.filter(({ trip, next }) =>
			(Object.keys(next) as (keyof Pricing)[]).some((field) => next[field] !== trip[field]),
		);

/** On `some` of the change's routes. It writes nothing, and refuses a change that would take a fare out of range. */
export const effectOf = async (
	{ db, actor, now }: Context,
	change: TariffChange<unknown>,
	open: TripRow[],
	some: NamedRoute[],
): Promise<Effect> => {
	const scheduled = open.filter(isScheduled);
	const stored = await loadTariffs(db, actor, idsOf(some), earliestDay(scheduled, keptSince(now)));
	const before: Tariffs = new Map(
		[...stored].map(([id, tariff]) => [id, change.restore?.(tariff) ?? tariff]),
	);
	// A route may have been deleted since the change began to be worked out.
	const after: Tariffs = new Map(
		some
			.filter(({ id }) => before.has(id))
			.map((route) => [route.id, change.revise(tariffOf(before, route.id), route)]),
	);
	const effect = { before, after, scheduled, repricings: repricingsUnder(after, scheduled) };
	refuseOutOfRange(change, effect, now);
	return effect;
};

/** The trips that would sell at another fare, with that fare. */
export const movedBy = ({ repricings }: Effect): { trip: TripRow; fare: Paise }[] =>
	repricings
		.map(({ trip, next }) => ({ trip, fare: fareOnSale({ ...trip, ...next }) }))
		.filter(({ trip, fare }) => fare !== fareOnSale(trip));

/** By route id. */
export type TripCounts = Map<string, number>;

/** `movedBy`, counted for each of the effect's routes. */
export const countMoved = (effect: Effect): TripCounts => {
	const counts: TripCounts = new Map([...effect.after.keys()].map((routeId) => [routeId, 0]));
	for (const { trip } of movedBy(effect)) counts.set(trip.routeId, (counts.get(trip.routeId) ?? 0) + 1);
	return counts;
};

export const recordChange = (
	{ db, actor, now }: Context,
	change: TariffChange<unknown>,
	moved: TripCounts,
): Promise<void> =>
	recordFareEvents(
		db,
		actor,
		change.routes.flatMap(({ id }) =>
			change.happenings.map((happening) => ({ ...happening, routeId: id, tripCount: moved.get(id) ?? 0 })),
		),
		now,
	);

/** For a change to one route, which reaches its trips in the same transaction. The operator must be locked. */
export const applyChange = async <Saved>(context: Context, change: TariffChange<Saved>): Promise<Saved> => {
	const { db, actor, now } = context;
	let saved!: Saved;
	let effect!: Effect;
	// Running trips are locked too, so that a sale sees either the old fares or the kept ones.
	await changeTrips(db, isOpenOn(actor, change.routes), { now }, async (open) => {
		effect = await effectOf(context, change, open, change.routes);
		await keepStartedFares(db, idsOf(change.routes), now, async () => effect.before);
		saved = await change.write();
		const repriced = new Set(effect.repricings.map(({ trip }) => trip.id));
		return toEach({ reprice: true })(open.filter(({ id }) => repriced.has(id)));
	});
	await recordChange(context, change, countMoved(effect));
	return saved;
};
