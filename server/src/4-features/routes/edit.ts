import { isDeepStrictEqual } from "node:util";

import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import {
	type RouteChanges,
	type RouteImpact,
	routeInput,
	routeLabel,
} from "@bus-console/domain/contract/routes";
import type { Clash } from "@bus-console/domain/contract/trips";
import { type SoldPair, soldStopRefusals } from "@bus-console/domain/routes/sold-stops";
import { wayOf } from "@bus-console/domain/routes/stops";
import { tripsToMove } from "@bus-console/domain/routes/trip-move";
import { countOf } from "@bus-console/domain/words";
import { and, eq, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only, readIds } from "../../platform/database/database";
import { edited, refuseStaleEdit } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { conflict, validated } from "../../platform/errors";
import { readRoute, routeView, type RouteWithPlan } from "../../1-records/queries/routes";
import { isAmong, planOnTrip, refuseIfTripsAhead } from "../../1-records/queries/trips";
import { bookings } from "../../1-records/tables/bookings";
import { routePlans, type RouteRow, routes } from "../../1-records/tables/routes";
import { isOpenTrip, type TripRow, trips } from "../../1-records/tables/trips";
import { changeTrips } from "../../3-trip-changes/change-trips";
import { type LockedTrip, lockTrips } from "../../3-trip-changes/locked-trips";
import { isScheduled } from "../fares/change";
import { onStandardFareSet, onStopsChanged, previewStopsChange } from "../fares/route-fares";
import { clashesWithDuration } from "../trips/clashes";
import { readAffectedBookings } from "./affected-bookings";
import { insertPlan, planColumns, type PlanColumns, routeColumns, type RouteColumns } from "./create";

const REFUSALS_SHOWN = 3;

/** A change that has passed every check and is not yet written. */
interface CheckedEdit {
	before: RouteWithPlan;
	route: RouteColumns;
	/** Undefined while the names, stops, distance, duration and road line stay as they are. */
	plan: PlanColumns | undefined;
	changesFare: boolean;
	scheduled: LockedTrip[];
	move: RouteImpact["move"];
	/** The minutes by which trips move with the departure, by id. Empty unless that was asked for. */
	shifts: Map<string, number>;
}

const readSoldPairs = (db: Db, scheduled: TripRow[]): Promise<SoldPair[]> =>
	db
		.select({
			fromStopId: bookings.fromStopId,
			toStopId: bookings.toStopId,
			seats: sql<number>`sum(${bookings.seats})::int`,
		})
		.from(bookings)
		.innerJoin(trips, eq(trips.id, bookings.tripId))
		.where(and(isAmong(scheduled), eq(bookings.status, "confirmed")))
		.groupBy(bookings.fromStopId, bookings.toStopId)
		.orderBy(bookings.fromStopId, bookings.toStopId);

const withChanges = (before: RouteWithPlan, changes: RouteChanges): Pick<CheckedEdit, "route" | "plan"> => {
	const { route, plan } = before;
	const isSameWay = wayOf(changes.stops ?? plan.stops) === wayOf(plan.stops);
	const input = validated(routeInput, {
		...routeView(before),
		// A state belongs to its city, and a road line to the places of the stops.
		originState: (changes.origin ?? route.origin) === route.origin ? route.originState : null,
		destinationState:
			(changes.destination ?? route.destination) === route.destination ? route.destinationState : null,
		roadLine: isSameWay ? plan.roadLine : null,
		...changes,
	});
	const columns = routeColumns(input);
	const next = planColumns(input, columns, plan.stops);
	return {
		route: columns,
		plan: isDeepStrictEqual({ ...plan, ...next }, plan) ? undefined : next,
	};
};

const refuseIfSold = (scheduled: LockedTrip[], route: RouteRow): void => {
	const sold = scheduled.filter((trip) => trip.seatsSold > 0);
	if (sold.length === 0) return;
	const seats = sold.reduce((sum, trip) => sum + trip.seatsSold, 0);
	throw conflict(
		"cities_in_use",
		`${routeLabel(route)} has ${countOf(seats, "seat")} sold on ${countOf(sold.length, "scheduled trip")}, so its cities cannot change. Make a new route, or cancel those bookings first.`,
	);
};

const checkEdit = async (
	db: Db,
	actor: MemberActor,
	id: string,
	changes: RouteChanges,
	now: Instant,
): Promise<CheckedEdit> => {
	await lockOperator(db, actor);
	const before = await readRoute(db, id);
	refuseStaleEdit(before.route, changes.updatedAt);
	if (changes.archived) await refuseIfTripsAhead(db, eq(trips.routeId, id), "route");
	const { route, plan } = withChanges(before, changes);
	// A sale locks its trip, so none can slip in between this check and the write.
	// Running trips are locked in the same pass, since a new fare goes on to lock them.
	const open = await lockTrips(db, and(eq(trips.routeId, id), isOpenTrip));
	// A sold trip whose Start was undone may have kept other cities, and stays out of the route's edits.
	const samePlans = await readIds(
		db,
		routePlans.id,
		and(eq(routePlans.routeId, id), eq(routePlans.routeKey, before.plan.routeKey)),
	);
	const scheduled = open.filter(
		(trip) => isScheduled(trip) && (trip.seatsSold === 0 || samePlans.includes(trip.planId)),
	);
	if (route.routeKey !== before.route.routeKey) refuseIfSold(scheduled, before.route);
	const sold = plan ? await readSoldPairs(db, scheduled) : [];
	const refusals = plan ? soldStopRefusals(before.plan.stops, plan.stops, sold) : [];
	if (refusals.length > 0) {
		const reasons = refusals.slice(0, REFUSALS_SHOWN).join(" ");
		throw conflict("stop_in_use", `${reasons} Undo that change, or cancel those bookings first.`);
	}
	const timetable = { usualDeparture: route.usualDeparture, stops: (plan ?? before.plan).stops };
	const following = tripsToMove(routeView(before), timetable, scheduled, now);
	const moved = changes.moveTrips ? following : undefined;
	return {
		before,
		route,
		plan,
		changesFare: route.fare !== before.route.fare,
		scheduled,
		move: following?.move ?? null,
		shifts: new Map(moved?.trips.map((trip) => [trip.id, moved.move.shiftMin])),
	};
};

export const previewEdit = async (
	db: Db,
	actor: MemberActor,
	{ id, changes }: { id: string; changes: RouteChanges },
	now: Instant,
): Promise<RouteImpact> => {
	const { before, route, plan, changesFare, scheduled, move, shifts } = await checkEdit(
		db,
		actor,
		id,
		changes,
		now,
	);
	const { stops, durationMin } = plan ?? before.plan;
	const { nickname } = before.plan;
	const isMoreThanRenamed = plan && !isDeepStrictEqual({ ...before.plan, ...plan, nickname }, before.plan);
	const reached = scheduled.filter(
		(trip) => isMoreThanRenamed || shifts.has(trip.id) || (changesFare && !trip.fareSetByHand),
	);
	return {
		trips: reached.length,
		seatsSold: reached.reduce((sum, trip) => sum + trip.seatsSold, 0),
		...(await readAffectedBookings(db, reached, { before: before.plan.stops, after: stops, shifts })),
		move,
		changesFare,
		fareChanges: plan
			? await previewStopsChange(
					db,
					id,
					{ stops: before.plan.stops, standard: before.route.fare },
					{ stops: plan.stops, standard: route.fare },
				)
			: [],
		clashes: plan || shifts.size > 0 ? await clashesWithDuration(db, id, durationMin, shifts) : [],
	};
};

export const editRoute = async (
	db: Db,
	actor: MemberActor,
	{ id, changes }: { id: string; changes: RouteChanges },
	now: Instant,
): Promise<RouteWithPlan & { clashes: Clash[] }> => {
	const edit = await checkEdit(db, actor, id, changes, now);
	const { before, shifts } = edit;
	const plan = edit.plan ? await insertPlan(db, before.route, edit.plan) : before.plan;
	const route = only(
		await db
			.update(routes)
			.set({ ...edit.route, planId: plan.id, archived: changes.archived, ...edited(routes, now) })
			.where(eq(routes.id, id))
			.returning(),
	);
	const reached = edit.scheduled.filter((trip) => edit.plan || shifts.has(trip.id));
	const clashes = reached.length > 0 ? await clashesWithDuration(db, id, plan.durationMin, shifts) : [];
	// A move is in each trip's log, and makes a form that still shows the old time stale.
	const context =
		shifts.size > 0 ? ({ now, cause: "time_change", by: actor.memberId, isEdit: true } as const) : { now };
	if (reached.length > 0)
		await changeTrips(db, isAmong(reached), context, (scheduled) =>
			scheduled.map((trip) => {
				const departAt = trip.departAt + (shifts.get(trip.id) ?? 0) * MINUTE;
				return { trip, set: { departAt, ...planOnTrip(plan, departAt) } };
			}),
		);
	await onStandardFareSet(db, actor, { routeId: id, before: before.route.fare, after: route.fare }, now);
	if (edit.plan)
		await onStopsChanged(
			db,
			actor,
			{
				routeId: id,
				before: { stops: before.plan.stops, standard: before.route.fare },
				after: { stops: plan.stops, standard: route.fare },
			},
			now,
		);
	return { route, plan, clashes };
};
