import { addDays, dayOf, type Instant, MINUTE, startOfDay } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { toPaise } from "@bus-console/domain/money";
import { endByHand, isOpen, type RunChange, startByHand } from "@bus-console/domain/trips/lifecycle";
import { and, eq, gte, lt, ne } from "drizzle-orm";

import { lockOperator, ownedBy, referencedRows } from "../../platform/access/tenancy";
import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, touched } from "../../platform/database/records";
import { conflict, forbidden } from "../../platform/http/errors";
import { type Route, route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { cancelBookings } from "../bookings/cancel";
import { bookings } from "../bookings/tables";
import { buses } from "../buses/tables";
import { loadFareBook } from "../fares/trip-fares";
import { members } from "../members/tables";
import { readPlan } from "../routes/queries";
import { routes } from "../routes/tables";
import { isAmong } from "./assignments";
import { lockTrip, type NamedTrip, readTripDetail, selectTrips, tripView } from "./queries";
import { type TripRow, trips } from "./tables";

const byDeparture = keyset<NamedTrip>({
	by: [trips.departAt, trips.id],
	keyOf: ({ trip }) => [trip.departAt, trip.id],
	updatedAt: trips.updatedAt,
});

const list = route(tripEndpoints.list, async ({ db, actor, query }) => {
	const [from, to] = [query.date ?? query.from, query.date ?? query.to];
	const rows = await selectTrips(db)
		.where(
			and(
				ownedBy(trips, actor),
				actor.role === "driver" ? eq(trips.driverMemberId, actor.memberId) : undefined,
				from ? gte(trips.departAt, startOfDay(from)) : undefined,
				to ? lt(trips.departAt, startOfDay(addDays(to, 1))) : undefined,
				query.state ? eq(trips.state, query.state) : undefined,
				query.routeId ? eq(trips.routeId, query.routeId) : undefined,
				query.busId ? eq(trips.busId, query.busId) : undefined,
				byDeparture.where(query),
			),
		)
		.orderBy(...byDeparture.order)
		.limit(query.limit + 1);
	return byDeparture.page(rows, query, (row) => tripView(row, actor.role));
});

const create = route(tripEndpoints.create, async ({ db, actor, body, now }) => {
	await lockOperator(db, actor);
	const bus = only(
		await referencedRows(db, actor, {
			table: buses,
			ids: [body.busId],
			field: "busId",
			message: "Choose one of your buses",
			usable: eq(buses.active, true),
		}),
	);
	const way = only(
		await referencedRows(db, actor, {
			table: routes,
			ids: [body.routeId],
			field: "routeId",
			message: "Choose one of your routes",
			usable: eq(routes.archived, false),
		}),
	);
	await referencedRows(db, actor, {
		table: members,
		ids: body.driverMemberId ? [body.driverMemberId] : [],
		field: "driverMemberId",
		message: "Choose one of your drivers",
		usable: and(eq(members.role, "driver"), ne(members.status, "removed")),
	});
	const plan = await readPlan(db, way.planId);
	const departAt = Date.parse(body.departAt);
	const travelDate = dayOf(departAt);
	const routeFare = (await loadFareBook(db, actor, [way.id])).baseFare({ routeId: way.id, bus, travelDate });
	const fareSetByHand = body.baseFare != null;
	if (fareSetByHand && actor.role !== "admin") throw forbidden();
	const made = await db
		.insert(trips)
		.values({
			operatorId: actor.operatorId,
			routeId: way.id,
			planId: plan.id,
			busId: bus.id,
			driverMemberId: body.driverMemberId,
			departAt,
			arriveAt: departAt + plan.durationMin * MINUTE,
			travelDate,
			seats: bus.seats,
			baseFare: body.baseFare == null ? routeFare : toPaise(body.baseFare),
			fareSetByHand,
			...created(now),
		})
		.returning({ id: trips.id });
	return { items: (await selectTrips(db).where(isAmong(made))).map((row) => tripView(row, actor.role)) };
});

const read = route(tripEndpoints.read, ({ db, actor, params }) => readTripDetail(db, params.id, actor.role));

const press = (
	endpoint: typeof tripEndpoints.start | typeof tripEndpoints.end,
	rule: (trip: TripRow, pressedAt: Instant, now: Instant) => RunChange,
): Route =>
	route(endpoint, async ({ db, actor, params, body, now }) => {
		const change = rule(await lockTrip(db, params.id), body.at ? Date.parse(body.at) : now, now);
		await db
			.update(trips)
			.set({ ...change, ...touched(trips, now) })
			.where(eq(trips.id, params.id));
		return readTripDetail(db, params.id, actor.role);
	});

const cancel = route(tripEndpoints.cancel, async ({ db, actor, params, now }) => {
	const trip = await lockTrip(db, params.id);
	if (trip.state === "completed") throw conflict("trip_completed", "A completed trip cannot be cancelled.");
	if (isOpen(trip.state)) {
		await db
			.update(trips)
			.set({ state: "cancelled", ...touched(trips, now) })
			.where(eq(trips.id, trip.id));
		await cancelBookings(db, eq(bookings.tripId, trip.id), now);
	}
	return readTripDetail(db, trip.id, actor.role);
});

export const tripsModule: Module = {
	routes: [
		list,
		create,
		read,
		press(tripEndpoints.start, startByHand),
		press(tripEndpoints.end, endByHand),
		cancel,
	],
};
