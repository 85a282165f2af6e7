import type { Instant } from "@bus-console/domain/calendar";
import type { TripFigures } from "@bus-console/domain/contract/tracking";
import type { JudgedFix, Track } from "@bus-console/domain/tracking/track";
import { type SQL, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { databaseErrorOf, type Db, oncePer } from "../../platform/database/database";
import { tracks } from "../../1-records/tables/tracking";
import { columnsOf, type TrackRow } from "./queries";

export interface TrackWrite extends Pick<TrackRow, "trip" | "stored"> {
	track: Track;
	figures: TripFigures;
	/** New fixes, and stored ones whose verdict or checkpoint has changed. */
	fixes: JudgedFix[];
	/** The whole trail, in place of `fixes`, if it had been packed. */
	packed?: Buffer;
	discardedUpTo: Instant | null;
	now: Instant;
}

const rowOf = ({ trip, stored, track, figures, packed, discardedUpTo, now }: TrackWrite): object => {
	const { state, visits, episodes } = columnsOf(track);
	return {
		trip_id: trip.id,
		operator_id: trip.operatorId,
		route_id: trip.routeId,
		plan_id: trip.planId,
		depart_at: trip.departAt,
		started_at: trip.startedAt,
		started_by_hand: trip.startedAt !== null && !trip.startedAutomatically,
		discarded_up_to: discardedUpTo,
		version: (stored?.version ?? 0) + 1,
		state,
		visits: visits === stored?.visits ? undefined : visits,
		episodes: episodes === stored?.episodes ? undefined : episodes,
		...figures,
		packed: packed?.toString("base64"),
		now,
	};
};

const time = (column: string): SQL => sql`to_timestamp(${sql.identifier(column)} / 1000)`;

/** One statement, so one commit. Fixes are stored only for the tracks that still had the version that was read. */
const prepareSave = (db: Db) => {
	const saved = db.$with("saved", { tripId: tracks.tripId }).as(sql`
		insert into tracks (trip_id, operator_id, route_id, plan_id, depart_at, started_at, started_by_hand,
			discarded_up_to, version, state, visits, episodes, has_log, departure_delay_min, arrival_delay_min,
			top_speed_kmh, halts, halt_min, packed, created_at, updated_at)
		select trip_id, operator_id, route_id, plan_id, ${time("depart_at")}, ${time("started_at")}, started_by_hand,
			${time("discarded_up_to")}, version, state, visits, episodes, true, "departureDelayMin", "arrivalDelayMin",
			"topSpeedKmh", halts, "haltMin", decode(packed, 'base64'), ${time("now")}, ${time("now")}
		from json_to_recordset(${sql.placeholder("tracks")}::text::json) as sent (trip_id uuid, operator_id uuid,
			route_id uuid, plan_id uuid, depart_at float8, started_at float8, started_by_hand boolean,
			discarded_up_to float8, version int, state json, visits json, episodes json, "departureDelayMin" int,
			"arrivalDelayMin" int, "topSpeedKmh" int, halts int, "haltMin" int, packed text, now float8)
		order by trip_id
		on conflict (trip_id) do update set route_id = excluded.route_id, plan_id = excluded.plan_id,
			depart_at = excluded.depart_at, started_at = excluded.started_at, started_by_hand = excluded.started_by_hand,
			discarded_up_to = excluded.discarded_up_to, version = excluded.version, state = excluded.state,
			visits = coalesce(excluded.visits, tracks.visits), episodes = coalesce(excluded.episodes, tracks.episodes),
			has_log = true, departure_delay_min = excluded.departure_delay_min,
			arrival_delay_min = excluded.arrival_delay_min, top_speed_kmh = excluded.top_speed_kmh,
			halts = excluded.halts, halt_min = excluded.halt_min, packed = excluded.packed, updated_at = excluded.updated_at
		where tracks.version = excluded.version - 1
		returning trip_id, operator_id, updated_at`);
	const stored = db.$with("stored", {}).as(sql`
		insert into positions (trip_id, at, operator_id, lat, lng, speed_kmh, from_box, is_jump, checkpoint, updated_at)
		select trip_id, ${time("at")}, operator_id, lat, lng, "speedKmh", "fromBox" is true, "isJump", checkpoint,
			updated_at
		from json_to_recordset(${sql.placeholder("fixes")}::text::json) as sent (trip_id uuid, at float8, lat float8,
			lng float8, "speedKmh" float8, "fromBox" boolean, "isJump" boolean, checkpoint json)
		join saved using (trip_id)
		on conflict (trip_id, at) do update set lat = excluded.lat, lng = excluded.lng, speed_kmh = excluded.speed_kmh,
			from_box = excluded.from_box, is_jump = excluded.is_jump, checkpoint = excluded.checkpoint,
			updated_at = excluded.updated_at`);
	return db
		.with(saved, stored)
		.select({ tripId: sql<string>`trip_id` })
		.from(saved)
		.prepare("save_tracks");
};

/** The database refused a value or a row, as opposed to being out of reach. */
const isAboutTheData = (error: unknown): boolean => /^(2[123]|40|54)/.test(databaseErrorOf(error).code ?? "");

/**
 * Answers, once it is committed, whether the write was taken; false means that another came first.
 * Writes that arrive together share a commit, and must be for different trips. `db` must be the pool.
 */
export const trackSaver = oncePer((db: Db) => {
	const statement = prepareSave(db);
	const saveAll = async (writes: TrackWrite[]): Promise<boolean[]> => {
		const rows = await statement.execute({
			tracks: JSON.stringify(writes.map(rowOf)),
			fixes: JSON.stringify(
				writes.flatMap(({ trip, fixes }) => fixes.map((fix) => ({ trip_id: trip.id, ...fix }))),
			),
		});
		const saved = new Set(rows.map((row) => row.tripId));
		return writes.map(({ trip }) => saved.has(trip.id));
	};
	const saveTogether = batched(saveAll, { maxSize: 200 });

	return (write: TrackWrite): Promise<boolean> =>
		saveTogether(write).catch(async (error: unknown) => {
			if (!isAboutTheData(error)) throw error;
			// The fault may have been another trip's.
			return (await saveAll([write]))[0]!;
		});
});
