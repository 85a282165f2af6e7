import { addDays, dayOf, type Instant, MINUTE, startOfDay, toIso } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { CounterRide, RideQuery } from "@bus-console/domain/contract/rides";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { bestOffer } from "@bus-console/domain/offers/price";
import { ridesBetween } from "@bus-console/domain/routes/rides-between";
import { and, eq, exists, getTableColumns, inArray, isNull, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { prepared, uuidsAt } from "../../platform/database/prepared";
import type { Tenant } from "../../platform/database/tenancy";
import { towns } from "../../1-records/queries/towns";
import { hasTrack, idsOf } from "../../1-records/queries/trips";
import { operators } from "../../1-records/tables/operators";
import { routePlans, routes } from "../../1-records/tables/routes";
import { isOpenTrip, isRunningTrip, trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { busClassOf } from "../../2-pricing/tariffs";
import { type Ride, rideFares } from "../../2-pricing/ticket-fare";
import { closedPickupCheck } from "../tracking/pickups";

const param = sql.placeholder;
const ENDS = { from: routePlans.origin, to: routePlans.destination };
type End = keyof typeof ENDS;

const mayPass = (end: End): SQL =>
	sql`(${ENDS[end]} = ${param(end)} or ${routePlans.stops} @> jsonb_build_array(jsonb_build_object('city', ${param(end)}::text)))`;

/** A listed town is stored under one spelling, so it narrows what is read. For any other, `ridesBetween` alone decides. */
const plansStatement = prepared((db, listedEnds: End[]) => {
	const present = db
		.select({ id: routes.planId })
		.from(routes)
		.where(eq(routes.operatorId, param("operatorId")));
	const running = db
		.select({ id: trips.planId })
		.from(trips)
		.where(and(eq(trips.operatorId, param("operatorId")), isRunningTrip));
	const selling = db
		.select({ id: operators.id })
		.from(operators)
		.where(and(eq(operators.id, param("operatorId")), isNull(operators.deletionRequestedAt)));
	const { id, routeId, origin, destination, stops } = routePlans;
	return db
		.select({ id, routeId, origin, destination, stops })
		.from(routePlans)
		.where(and(exists(selling), inArray(id, present.union(running)), ...listedEnds.map(mayPass)));
});

const leavingStatement = prepared((db) =>
	db
		.select({ ...getTableColumns(trips), hasTrack })
		.from(trips)
		.where(
			and(
				sql`${trips.routeId} = any(${uuidsAt("routeIds")})`,
				isOpenTrip,
				sql`${trips.departAt} >= ${param("from")} and ${trips.departAt} < ${param("before")}`,
			),
		),
);

/** The plans that trips on sale may have, with their rides between the two cities. */
const plansBetween = async (db: Db, { operatorId }: Tenant, typed: Record<End, string>) => {
	const listedEnds = (["from", "to"] as const).filter((end) => towns().find(typed[end]));
	const [from, to] = [towns().resolve(typed.from).name, towns().resolve(typed.to).name];
	const plans = await plansStatement(db, listedEnds).execute({ operatorId, from, to });
	return plans
		.map((plan) => ({ ...plan, rides: ridesBetween(plan, from, to) }))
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
	const plans = await plansBetween(db, actor, query);
	if (plans.length === 0) return [];

	const offsets = plans.flatMap(({ rides }) => rides.map(({ from }) => from.offsetMin * MINUTE));
	const longest = offsets.reduce((most, offset) => Math.max(most, offset));
	const shortest = offsets.reduce((least, offset) => Math.min(least, offset));
	const leaving = await leavingStatement(db).execute({
		routeIds: plans.map(({ routeId }) => routeId),
		from: toIso(startOfDay(query.date) - longest),
		before: toIso(startOfDay(addDays(query.date, 1)) - shortest),
	});

	const ridesOfPlan = new Map(plans.map(({ id, rides }) => [id, rides]));
	const isClosed = await closedPickupCheck(db, idsOf(leaving.filter((trip) => trip.hasTrack)), now);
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
