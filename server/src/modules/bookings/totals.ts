import { dayOf, type Instant } from "@bus-console/domain/calendar";
import { sql } from "drizzle-orm";

import { THIS_CHANGE } from "../../platform/database/change-column";
import { type Db, uuidArray } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { trips } from "../trips/tables";
import type { BookingRow } from "./tables";

/** Adds bookings to the totals of their trips, offers and days, or takes them out. The trips must be locked. */
export const countBookings = async (
	db: Db,
	rows: BookingRow[],
	sign: 1 | -1,
	now: Instant,
): Promise<void> => {
	const moves = rows.map((row) => ({
		operator_id: row.operatorId,
		trip_id: row.tripId,
		offer_id: row.offerId,
		day: dayOf(row.bookedAt),
		seats: sign * row.seats,
		revenue: sign * row.farePaid,
		discount: sign * row.discount,
	}));
	await db.execute(sql`
		with moves as (
			select * from json_to_recordset(${JSON.stringify(moves)}::text::json)
				as move (operator_id uuid, trip_id uuid, offer_id uuid, day date, seats int, revenue bigint, discount bigint)
		), of_trips as (
			update trips set seats_sold = trips.seats_sold + sums.seats, revenue = trips.revenue + sums.revenue,
				updated_at = ${touched(trips, now).updatedAt}, change_id = ${THIS_CHANGE}
			from (select trip_id, sum(seats) as seats, sum(revenue) as revenue from moves group by 1) sums
			where trips.id = any(${uuidArray(rows.map((row) => row.tripId))}) and trips.id = sums.trip_id
		), of_offers as (
			insert into offer_results (offer_id, operator_id, seats, revenue, discount)
			select offer_id, operator_id, sum(seats), sum(revenue), sum(discount) from moves
			where offer_id is not null group by 1, 2 order by 1
			on conflict (offer_id) do update set seats = offer_results.seats + excluded.seats,
				revenue = offer_results.revenue + excluded.revenue, discount = offer_results.discount + excluded.discount
		)
		insert into daily_sales (operator_id, day, seats, revenue)
		select operator_id, day, sum(seats), sum(revenue) from moves group by 1, 2 order by 2
		on conflict (operator_id, day) do update
			set seats = daily_sales.seats + excluded.seats, revenue = daily_sales.revenue + excluded.revenue`);
};
