import type { PriceStep } from "@bus-console/domain/contract/pricing";
import type { Stop } from "@bus-console/domain/contract/routes";
import { cityRideKey } from "@bus-console/domain/fares/cities";
import { fareOnSale, type SteppedTrip } from "@bus-console/domain/fares/demand";
import { isPartRide } from "@bus-console/domain/fares/pairs";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { type PartFare, priceSeat, seatFare } from "@bus-console/domain/fares/ticket";
import type { Paise } from "@bus-console/domain/money";
import { sql } from "drizzle-orm";

import { type Db, only } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import { type TripRow, trips } from "../1-records/tables/trips";
import { busClassOf, tariffColumn } from "./tariffs";

export interface Ride {
	trip: SteppedTrip & Pick<TripRow, "id" | "routeId" | "state">;
	from: Stop;
	to: Stop;
}

/** The whole way never has a fare of its own, so none need be looked up. `stops` are the trip's. */
export const mayHaveOwnFare = (stops: Stop[], { from, to }: Omit<Ride, "trip">): boolean =>
	isPartRide(stops, stops.indexOf(from), stops.indexOf(to));

const askedFor = (rides: Ride[]): string =>
	JSON.stringify(
		rides.map(({ trip, from, to }, place) => ({
			place,
			route_id: trip.routeId,
			started_id: trip.state === "scheduled" ? null : trip.id,
			from_id: from.id,
			to_id: to.id,
			ride_key: cityRideKey({ from: from.city, to: to.city }),
		})),
	);

/** A row for each ride that is asked for: its `routes` row, and what its trip has `kept` if it has started. */
const SOURCES = sql`json_to_recordset(${sql.placeholder("rides")}::text::json)
		as ride (place int, route_id uuid, started_id uuid, from_id uuid, to_id text, ride_key text)
	cross join lateral (select * from routes where id = ride.route_id limit 1) routes
	left join lateral (select pair_set_id from route_fares where route_id = routes.id limit 1) f on true
	left join lateral (select * from kept_fares where trip_id = ride.started_id limit 1) kept on true`;

const SET_ID = sql`case when kept.trip_id is null then f.pair_set_id else kept.pair_set_id end`;
const PART_FARE = sql<PartFare | null>`coalesce(
	(select json_build_object('source', 'pair', 'fare', drops -> ride.to_id, 'statedAgainst', stated_against)
		from pair_fares where set_id = ${SET_ID} and from_stop_id = ride.from_id and drops ? ride.to_id),
	(select json_build_object('source', 'city', 'fare', fare, 'statedAgainst', stated_against)
		from city_fares where set_id = ${SET_ID} and ride_key = ride.ride_key))`;

// One statement, so that the tariff and the ride's own fare are of the same moment.
const ticketStatement = prepared((db) => {
	const day = sql.placeholder("day");
	return db
		.select({ kept: sql<Tariff | null>`kept.tariff`, current: tariffColumn(day, day), part: PART_FARE })
		.from(SOURCES);
});

const ridesStatement = prepared((db) =>
	db
		.select({
			standard: sql<Paise>`coalesce((kept.tariff ->> 'standard')::int, routes.fare::int)`,
			part: PART_FARE,
		})
		.from(SOURCES)
		.orderBy(sql`place`),
);

/** The tariff that the query's `trips` row sells by: its route's, unless it kept another when it started. */
export const tariffOfTrip = sql<Tariff>`coalesce(
	(select tariff::json from kept_fares where trip_id = trips.id and trips.state <> 'scheduled'),
	(select ${tariffColumn(trips.travelDate, trips.travelDate)} from routes where routes.id = trips.route_id))`;

/** One seat before offers. The last step's fare is `fare`. */
interface SeatPrice {
	fare: Paise;
	steps: PriceStep[];
}

export const wholeWayFare = (tariff: Tariff, trip: TripRow): SeatPrice =>
	priceSeat(tariff, { ...trip, bus: busClassOf(trip) }, null);

export const ticketFare = async (db: Db, trip: TripRow, stops: Omit<Ride, "trip">): Promise<SeatPrice> => {
	const { current, kept, part } = only(
		await ticketStatement(db).execute({ day: trip.travelDate, rides: askedFor([{ trip, ...stops }]) }),
	);
	return priceSeat(kept ?? current, { ...trip, bus: busClassOf(trip) }, part);
};

/** The `fare` of `ticketFare` for many rides, in their order, by at most one statement. `stops` are those of a ride's trip. */
export const rideFares = async (db: Db, rides: (Ride & { stops: Stop[] })[]): Promise<Paise[]> => {
	const parts = rides.filter((ride) => mayHaveOwnFare(ride.stops, ride));
	const rows = parts.length > 0 ? await ridesStatement(db).execute({ rides: askedFor(parts) }) : [];
	const rowOf = new Map(parts.map((ride, place) => [ride, rows[place]]));
	return rides.map((ride) => {
		const row = rowOf.get(ride);
		return row ? seatFare(row.standard, ride.trip, row.part) : fareOnSale(ride.trip);
	});
};
