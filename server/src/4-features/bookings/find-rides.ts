import { addDays, dayOf, type Instant, MINUTE, startOfDay, toIso } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { CounterRide, RideQuery } from "@bus-console/domain/contract/rides";
import type { Stop } from "@bus-console/domain/contract/routes";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { bestOffer } from "@bus-console/domain/offers/price";
import { ridesBetween } from "@bus-console/domain/routes/rides-between";
import { and, eq, exists, inArray, isNull, type SQL, sql } from "drizzle-orm";

import { asJson } from "../../platform/database/as-json";
import type { Db } from "../../platform/database/database";
import { prepared } from "../../platform/database/prepared";
import type { Tenant } from "../../platform/database/tenancy";
import { towns } from "../../1-records/queries/towns";
import { hasTrack, idsOf } from "../../1-records/queries/trips";
import { operators } from "../../1-records/tables/operators";
import { routePlans, routes } from "../../1-records/tables/routes";
import { isOpenTrip, isRunningTrip, type TripRow, trips } from "../../1-records/tables/trips";
import { offersAtVersion, offersVersionOf } from "../../2-pricing/current-offers";
import { busClassOf } from "../../2-pricing/tariffs";
import { rideFares } from "../../2-pricing/ticket-fare";
import { closedPickupCheck } from "../tracking/pickups";

const param = sql.placeholder;
const ENDS = { from: routePlans.origin, to: routePlans.destination };
type End = keyof typeof ENDS;

const mayPass = (end: End): SQL =>
	sql`(${ENDS[end]} = ${param(end)} or ${routePlans.stops} @> (select jsonb_build_array(jsonb_build_object('city', ${param(end)}::text))))`;

const FIELDS = [
	"id",
	"routeId",
	"state",
	"departAt",
	"travelDate",
	"busName",
	"busType",
	"ac",
	"seats",
	"seatsSold",
	"baseFare",
	"fareSetByHand",
	"demandSteps",
	"isFestival",
	"switches",
	"pausedOfferIds",
] as const;
type LeavingTrip = Pick<TripRow, (typeof FIELDS)[number]> & { hasTrack: boolean };

/** A plan's trips that may be at one of its stops between the two instants. */
const tripsUnderWay = sql<LeavingTrip[]>`array(
	select ${asJson({ ...Object.fromEntries(FIELDS.map((field) => [field, trips[field]])), hasTrack })} from trips
	where trips.route_id = route_plans.route_id and trips.plan_id = route_plans.id and ${isOpenTrip}
		and trips.depart_at >= ${param("since")}::timestamptz - route_plans.duration_min * interval '1 minute'
		and trips.depart_at < ${param("before")})`;

/**
 * The plans that trips on sale may have. A listed town is stored under one spelling, so it narrows what is read.
 * For any other, `ridesBetween` alone decides.
 */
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
	const { id, origin, destination, stops } = routePlans;
	const offersVersion = offersVersionOf(param("operatorId"));
	return db
		.select({ plan: asJson({ origin, destination, stops, leaving: tripsUnderWay, offersVersion }) })
		.from(routePlans)
		.where(and(exists(selling), inArray(id, present.union(running)), ...listedEnds.map(mayPass)));
});

const plansBetween = async (db: Db, { operatorId }: Tenant, query: RideQuery) => {
	const listedEnds = (["from", "to"] as const).filter((end) => towns().find(query[end]));
	const [from, to] = [towns().resolve(query.from).name, towns().resolve(query.to).name];
	const [since, before] = [query.date, addDays(query.date, 1)].map((day) => toIso(startOfDay(day)));
	const rows = await plansStatement(db, listedEnds).execute({ operatorId, from, to, since, before });
	return rows.map(({ plan }) => ({ ...plan, rides: ridesBetween(plan, from, to) }));
};

const boardingOf = ({ trip, from }: { trip: LeavingTrip; from: Stop }): Instant =>
	trip.departAt + from.offsetMin * MINUTE;

/** The trips with a ride between two cities that boards on a day, in order of boarding. For the counter and the channel alike. */
export const findRides = async (
	db: Db,
	actor: Tenant,
	query: RideQuery,
	now: Instant,
): Promise<CounterRide[]> => {
	const plans = await plansBetween(db, actor, query);
	const tracked = plans.flatMap(({ leaving, rides }) => leaving.filter((trip) => trip.hasTrack && rides[0]));
	const isClosed = await closedPickupCheck(db, idsOf(tracked), now);
	const found = plans
		.flatMap(({ leaving, rides, stops }) =>
			leaving.flatMap(
				(trip) =>
					rides
						.map((ride) => ({ ...ride, trip, stops }))
						.find((ride) => dayOf(boardingOf(ride)) === query.date && !isClosed(trip, ride.from)) ?? [],
			),
		)
		.sort((one, other) => boardingOf(one) - boardingOf(other) || (one.trip.id < other.trip.id ? -1 : 1));

	const fares = await rideFares(db, found);
	const offers = await offersAtVersion(db, actor, plans[0]?.offersVersion, now);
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
