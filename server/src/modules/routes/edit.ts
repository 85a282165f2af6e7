import { isDeepStrictEqual } from "node:util";

import type { Instant } from "@bus-console/domain/calendar";
import { type RouteChanges, type RouteImpact, routeInput } from "@bus-console/domain/contract/routes";
import type { Clash } from "@bus-console/domain/contract/trips";
import {
	seatsWithChangedPickup,
	type SoldPair,
	soldStopRefusals,
} from "@bus-console/domain/routes/sold-stops";
import { wayOf } from "@bus-console/domain/routes/stops";
import { and, eq, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator } from "../../platform/access/tenancy";
import { type Db, only } from "../../platform/database/database";
import { edited, refuseStaleEdit } from "../../platform/database/records";
import { conflict, validated } from "../../platform/http/errors";
import { bookings } from "../bookings/tables";
import { onStandardFareSet, onStopsChanged } from "../fares/route-fares";
import { applyPlanToTrips, lockScheduledTrips, refuseIfTripsAhead } from "../trips/assignments";
import { clashesWithDuration } from "../trips/clashes";
import { isAmong, touchTrips } from "../trips/queries";
import { type TripRow, trips } from "../trips/tables";
import { insertPlan, planColumns, type PlanColumns, routeColumns, type RouteColumns } from "./create";
import { readRoute, routeView, type RouteWithPlan } from "./queries";
import { routes } from "./tables";

const REFUSALS_SHOWN = 3;

/** A change that has passed every check and is not yet written. */
interface CheckedEdit {
	before: RouteWithPlan;
	route: RouteColumns;
	/** Undefined while the stops, distance, duration and road line stay as they are. */
	plan: PlanColumns | undefined;
	changesCities: boolean;
	changesFare: boolean;
	scheduled: TripRow[];
	sold: SoldPair[];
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
	const next = planColumns(input, plan.stops);
	return {
		route: routeColumns(input),
		plan: isDeepStrictEqual({ ...plan, ...next }, plan) ? undefined : next,
	};
};

const checkEdit = async (
	db: Db,
	actor: MemberActor,
	id: string,
	changes: RouteChanges,
): Promise<CheckedEdit> => {
	await lockOperator(db, actor);
	const before = await readRoute(db, id);
	refuseStaleEdit(before.route, changes.updatedAt);
	if (changes.archived) await refuseIfTripsAhead(db, eq(trips.routeId, id), "route");
	const { route, plan } = withChanges(before, changes);
	// A sale locks its trip, so none can slip in between this check and the write.
	const scheduled = await lockScheduledTrips(db, eq(trips.routeId, id));
	const sold = plan ? await readSoldPairs(db, scheduled) : [];
	const refusals = plan ? soldStopRefusals(before.plan.stops, plan.stops, sold) : [];
	if (refusals.length > 0) {
		const reasons = refusals.slice(0, REFUSALS_SHOWN).join(" ");
		throw conflict("stop_in_use", `${reasons} Undo that change, or cancel those bookings first.`);
	}
	const changesCities = route.routeKey !== before.route.routeKey;
	return {
		before,
		route,
		plan,
		changesCities,
		changesFare: route.fare !== before.route.fare,
		scheduled,
		sold,
	};
};

export const previewEdit = async (
	db: Db,
	actor: MemberActor,
	{ id, changes }: { id: string; changes: RouteChanges },
): Promise<RouteImpact> => {
	const { before, plan, changesCities, changesFare, scheduled, sold } = await checkEdit(
		db,
		actor,
		id,
		changes,
	);
	const reached = scheduled.filter((trip) => plan || changesCities || (changesFare && !trip.fareSetByHand));
	return {
		trips: reached.length,
		seatsSold: reached.reduce((sum, trip) => sum + trip.seatsSold, 0),
		seatsWithChangedPickup: plan ? seatsWithChangedPickup(before.plan.stops, plan.stops, sold) : 0,
		changesFare,
		clashes: plan ? await clashesWithDuration(db, id, plan.durationMin) : [],
	};
};

export const editRoute = async (
	db: Db,
	actor: MemberActor,
	{ id, changes }: { id: string; changes: RouteChanges },
	now: Instant,
): Promise<RouteWithPlan & { clashes: Clash[] }> => {
	const edit = await checkEdit(db, actor, id, changes);
	const { before } = edit;
	const plan = edit.plan ? await insertPlan(db, before.route, edit.plan) : before.plan;
	const route = only(
		await db
			.update(routes)
			.set({ ...edit.route, planId: plan.id, archived: changes.archived, ...edited(routes, now) })
			.where(eq(routes.id, id))
			.returning(),
	);
	const clashes = edit.plan ? await applyPlanToTrips(db, plan, now) : [];
	// Trips show their route's cities, so the booking channel must hear of them again.
	if (edit.changesCities) await touchTrips(db, edit.scheduled, now);
	await onStandardFareSet(db, actor, { routeId: id, before: before.route.fare, after: route.fare }, now);
	if (edit.plan) await onStopsChanged(db, actor, id, plan.stops, now);
	return { route, plan, clashes };
};
