import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import { MAX_DURATION_MIN } from "@bus-console/domain/contract/routes";
import { type BusDuty, SETS_OUT_WITHIN } from "@bus-console/domain/tracking/box-trips";
import { AUTO_END_GRACE, automaticDeadline } from "@bus-console/domain/trips/lifecycle";
import { type SQL, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { type Db, oncePer } from "../../platform/database/database";

interface Question {
	operatorId: string;
	trackerId: string;
	/** The times of the box's first and last fix. */
	from: Instant;
	to: Instant;
}

export interface Box {
	/** Null for a box that is on no bus. */
	busId: string | null;
	heardAt: Instant | null;
	/** The bus's trips around those times, in order. */
	duties: (BusDuty & { tripId: string })[] | null;
}

const LONGEST_TRIP = automaticDeadline({ departAt: 0, arriveAt: MAX_DURATION_MIN * MINUTE, startedAt: null });

const ms = (column: string): SQL => sql.raw(`round(date_part('epoch', ${column}) * 1000)`);

/** A trip that has ended is still the next one to an earlier trip that is open. */
const isAround = sql`trips.state <> 'cancelled' and trips.depart_at between asked.earliest and asked.latest
	and (trips.ended_at is null or trips.ended_at >= asked.ended_since)`;

const tripColumns = sql`trips.id, depart_at, arrive_at, started_at, ended_at`;

const duties = sql<Box["duties"]>`(
	select json_agg(json_build_object('tripId', held.id, 'departAt', ${ms("depart_at")}, 'arriveAt', ${ms("arrive_at")},
		'startedAt', ${ms("started_at")}, 'endedAt', ${ms("ended_at")}, 'handovers', array(
			select json_build_object('at', ${ms("at")}, 'fromBusId', relieved_bus_id, 'toBusId', after ->> 'busId')
			from trip_log where trip_id = held.id and relieved_bus_id is not null order by at, id)) order by depart_at)
	from (
		select ${tripColumns} from trips where bus_id = buses.id and ${isAround}
		union
		select ${tripColumns} from trip_log join trips on trips.id = trip_id
		where relieved_bus_id = buses.id and ${isAround}) held)`;

/** Calls that arrive together share one query. `db` must be the pool. */
export const boxReader = oncePer((db: Db) => {
	const isTheBox = sql`operator_id = asked.operator_id and lower(tracker_id) = lower(asked.tracker_id)`;
	const statement = db
		.select({
			busId: sql<Box["busId"]>`buses.id`,
			heardAt: sql<Box["heardAt"]>`(select ${ms("heard_at")} from heard_trackers where ${isTheBox})`,
			duties,
		})
		.from(
			sql`json_to_recordset(${sql.placeholder("asked")}::text::json) as asked (place int, operator_id uuid,
				tracker_id text, earliest timestamptz, latest timestamptz, ended_since timestamptz)
			left join lateral (select id from buses where ${isTheBox} and active limit 1) buses on true`,
		)
		.orderBy(sql`asked.place`)
		.prepare("boxes_with_duties");
	return batched((questions: Question[]): Promise<Box[]> => {
		const asked = questions.map(({ operatorId, trackerId, from, to }, place) => ({
			place,
			operator_id: operatorId,
			tracker_id: trackerId,
			earliest: new Date(from - LONGEST_TRIP),
			latest: new Date(to + SETS_OUT_WITHIN),
			ended_since: new Date(from - AUTO_END_GRACE),
		}));
		return statement.execute({ asked: JSON.stringify(asked) });
	});
});
