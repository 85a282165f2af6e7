import { addDays, dayOf, type Instant, MINUTE, startOfDay, toIso } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { CounterRide, RideQuery } from "@bus-console/domain/contract/rides";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { bestOffer } from "@bus-console/domain/offers/price";
import { ridesBetween } from "@bus-console/domain/routes/rides-between";
import { and, gte, inArray, lt, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { readOperator } from "../../1-records/queries/operators";
import { towns } from "../../1-records/queries/towns";
import { isOnRoutes } from "../../1-records/queries/trips";
import { routePlans, routes } from "../../1-records/tables/routes";
import { isOpenTrip, isRunningTrip, trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { busClassOf } from "../../2-pricing/tariffs";
import { type Ride, rideFares } from "../../2-pricing/ticket-fare";
import { closedPickupCheck } from "../tracking/pickups";

/** Narrows what is read. A listed town is stored under one spelling; for any other, `ridesBetween` alone decides. */
const mayPass = (
	typed: string,
	end: typeof routePlans.origin | typeof routePlans.destination,
): SQL | undefined => {
	const city = towns().find(typed)?.name;
	return city
		? sql`(${end} = ${city} or ${routePlans.stops} @> ${JSON.stringify([{ city }])}::text::jsonb)`
		: undefined;
};

/** The plans that open trips may have, with their rides between the two cities. */
const plansBetween = async (db: Db, tenant: Tenant, from: string, to: string) => {
	const present = db.select({ id: routes.planId }).from(routes).where(ownedBy(routes, tenant));
	const running = db
		.select({ id: trips.planId })
		.from(trips)
		.where(and(ownedBy(trips, tenant), isRunningTrip));
	const { id, routeId, origin, destination, stops } = routePlans;
	const plans = await db
		.select({ id, routeId, origin, destination, stops })
		.from(routePlans)
		.where(and(inArray(id, present.union(running)), mayPass(from, origin), mayPass(to, destination)));
	const cities = [towns().resolve(from).name, towns().resolve(to).name] as const;
	return plans
		.map((plan) => ({ ...plan, rides: ridesBetween(plan, ...cities) }))
		.filter(({ rides }) => rides.length > 0);
};

const boardingOf = ({ trip, from }: Ride): Instant => trip.departAt + from.offsetMin * MINUTE;

/** The trips with a ride between two cities that boards on a day, in order of boarding. For the counter and the channel alike. */
export const findRides = async (
	db: Db,
	actor: Tenant,
	query: RideQuery,
	now: Instant,
): Promise<CounterRide[]> => {
	const plans = await plansBetween(db, actor, query.from, query.to);
	if (plans.length === 0 || (await readOperator(db, actor)).deletionRequestedAt !== null) return [];

	const offsets = plans.flatMap(({ rides }) => rides.map(({ from }) => from.offsetMin * MINUTE));
	const longest = offsets.reduce((most, offset) => Math.max(most, offset));
	const shortest = offsets.reduce((least, offset) => Math.min(least, offset));
	const leaving = await db
		.select()
		.from(trips)
		.where(
			and(
				isOnRoutes(plans.map(({ routeId }) => routeId)),
				isOpenTrip,
				gte(trips.departAt, startOfDay(query.date) - longest),
				lt(trips.departAt, startOfDay(addDays(query.date, 1)) - shortest),
			),
		);

	const ridesOfPlan = new Map(plans.map(({ id, rides }) => [id, rides]));
	const isClosed = await closedPickupCheck(
		db,
		leaving.map(({ id }) => id),
		now,
	);
	const found = leaving
		.flatMap(
			(trip) =>
				(ridesOfPlan.get(trip.planId) ?? [])
					.map((ride) => ({ ...ride, trip }))
					.find((ride) => dayOf(boardingOf(ride)) === query.date && !isClosed(trip, ride.from)) ?? [],
		)
		.sort((one, other) => boardingOf(one) - boardingOf(other) || (one.trip.id < other.trip.id ? -1 : 1));

	const fares = await rideFares(db, found);
	const offers = await loadCurrentOffers(db, actor, now);
	return found.map((ride, index) => {
		const full = fares[index] as Paise;
		const { fare = full } = bestOffer(offers, ride.trip, { segment: query.segment, fare: full }, now) ?? {};
		return {
			tripId: ride.trip.id,
			fromStopId: ride.from.id,
			toStopId: ride.to.id,
			boardsAt: toIso(boardingOf(ride)),
			arrivesAt: toIso(ride.trip.departAt + ride.to.offsetMin * MINUTE),
			fare: toRupees(fare),
			fareBeforeOffer: toRupees(full),
			seatsLeft: seatsLeft(ride.trip),
			fromStopName: ride.from.name,
			toStopName: ride.to.name,
			busName: ride.trip.busName,
			busClass: busClassLabel(busClassOf(ride.trip)),
		};
	});
};
