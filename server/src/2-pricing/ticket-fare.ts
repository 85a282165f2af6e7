import type { PriceStep } from "@bus-console/domain/contract/pricing";
import type { Stop } from "@bus-console/domain/contract/routes";
import { cityRideKey } from "@bus-console/domain/fares/cities";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { type PartFare, priceSeat, seatFare } from "@bus-console/domain/fares/ticket";
import type { Paise } from "@bus-console/domain/money";
import { type SQL, sql } from "drizzle-orm";

import { type Db, only, rowsOf } from "../platform/database/database";
import type { TripRow } from "../1-records/tables/trips";
import { busClassOf, tariffColumn } from "./tariffs";

export interface Ride {
	trip: TripRow;
	from: Stop;
	to: Stop;
}

/** A row for each ride, in order: its `routes` row, what its trip has `kept` if it has started, and its `part` fare. */
const sourcesOf = (rides: (Pick<Ride, "trip"> & Partial<Ride>)[]): SQL => {
	const asked = rides.map(({ trip, from, to }, place) => ({
		place,
		route_id: trip.routeId,
		started_id: trip.state === "scheduled" ? null : trip.id,
		from_id: from?.id,
		to_id: to?.id,
		ride_key: from && to && cityRideKey({ from: from.city, to: to.city }),
	}));
	const setId = sql`case when kept.trip_id is null then f.pair_set_id else kept.pair_set_id end`;
	return sql`coalesce(
			(select json_build_object('source', 'pair', 'fare', drops -> ride.to_id, 'statedAgainst', stated_against)
				from pair_fares where set_id = ${setId} and from_stop_id = ride.from_id and drops ? ride.to_id),
			(select json_build_object('source', 'city', 'fare', fare, 'statedAgainst', stated_against)
				from city_fares where set_id = ${setId} and ride_key = ride.ride_key)) as part
		from json_to_recordset(${JSON.stringify(asked)}::text::json)
			as ride (place int, route_id uuid, started_id uuid, from_id uuid, to_id text, ride_key text)
		cross join lateral (select * from routes where id = ride.route_id limit 1) routes
		left join lateral (select pair_set_id from route_fares where route_id = routes.id limit 1) f on true
		left join lateral (select * from kept_fares where trip_id = ride.started_id limit 1) kept on true
		order by place`;
};

/** One seat between two stops of a trip, or for its whole way, before offers. The last step's fare is `fare`. */
export const ticketFare = async (
	db: Db,
	trip: TripRow,
	stops?: Omit<Ride, "trip">,
): Promise<{ fare: Paise; steps: PriceStep[] }> => {
	// Every quote comes through here, so all that it needs is one statement of index look-ups.
	const { current, kept, part } = only(
		await rowsOf<{ current: Tariff; kept: Tariff | null; part: PartFare | null }>(
			db,
			sql`select kept.tariff as kept, ${tariffColumn(trip.travelDate, trip.travelDate)} as current,
				${sourcesOf([{ trip, ...stops }])}`,
		),
	);
	return priceSeat(kept ?? current, { ...trip, bus: busClassOf(trip) }, part);
};

/** The `fare` of `ticketFare` for many rides, in their order, by one statement. */
export const rideFares = async (db: Db, rides: Ride[]): Promise<Paise[]> => {
	const rows = await rowsOf<{ standard: Paise; part: PartFare | null }>(
		db,
		sql`select coalesce((kept.tariff ->> 'standard')::int, routes.fare::int) as standard, ${sourcesOf(rides)}`,
	);
	return rows.map(({ standard, part }, place) => seatFare(standard, (rides[place] as Ride).trip, part));
};
