import type { PriceStep } from "@bus-console/domain/contract/pricing";
import type { Stop } from "@bus-console/domain/contract/routes";
import { cityRideKey } from "@bus-console/domain/fares/cities";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { type PartFare, priceSeat, seatFare } from "@bus-console/domain/fares/ticket";
import type { Paise } from "@bus-console/domain/money";
import { sql } from "drizzle-orm";

import { type Db, only } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import type { TripRow } from "../1-records/tables/trips";
import { busClassOf, tariffColumn } from "./tariffs";

export interface Ride {
	trip: TripRow;
	from: Stop;
	to: Stop;
}

const askedFor = (rides: (Pick<Ride, "trip"> & Partial<Ride>)[]): string =>
	JSON.stringify(
		rides.map(({ trip, from, to }, place) => ({
			place,
			route_id: trip.routeId,
			started_id: trip.state === "scheduled" ? null : trip.id,
			from_id: from?.id,
			to_id: to?.id,
			ride_key: from && to && cityRideKey({ from: from.city, to: to.city }),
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

// Every quote comes through here, so all that it needs is one statement of index look-ups.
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

/** One seat between two stops of a trip, or for its whole way, before offers. The last step's fare is `fare`. */
export const ticketFare = async (
	db: Db,
	trip: TripRow,
	stops?: Omit<Ride, "trip">,
): Promise<{ fare: Paise; steps: PriceStep[] }> => {
	const { current, kept, part } = only(
		await ticketStatement(db).execute({ day: trip.travelDate, rides: askedFor([{ trip, ...stops }]) }),
	);
	return priceSeat(kept ?? current, { ...trip, bus: busClassOf(trip) }, part);
};

/** The `fare` of `ticketFare` for many rides, in their order, by one statement. */
export const rideFares = async (db: Db, rides: Ride[]): Promise<Paise[]> => {
	const rows = await ridesStatement(db).execute({ rides: askedFor(rides) });
	return rows.map(({ standard, part }, place) => seatFare(standard, (rides[place] as Ride).trip, part));
};
