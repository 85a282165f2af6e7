import { DAY, type Instant, toIso, toIsoOrNull } from "@bus-console/domain/calendar";
import { trackerEndpoints, UNKNOWN_TRACKER_DAYS } from "@bus-console/domain/contract/trackers";
import { and, eq, lt, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { type Db, oncePer } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { prune } from "../../platform/database/prune";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { buses } from "../../1-records/tables/buses";
import { heardTrackers } from "../../1-records/tables/trackers";

type Heard = typeof heardTrackers.$inferSelect;

/** Beyond this many boxes, a company's new ones are noted only if they are on a bus. */
const MOST_HEARD = 10_000;

export const hasRoomForUnknown = async (db: Db, tenant: Tenant): Promise<boolean> =>
	(await db.$count(heardTrackers, ownedBy(heardTrackers, tenant))) < MOST_HEARD;

/** Calls that arrive together share one commit. `db` must be the pool. */
export const heardWriter = oncePer((db: Db) =>
	batched(async (heard: (Tenant & { trackerId: string; now: Instant })[]) => {
		await db.execute(sql`
			insert into heard_trackers (operator_id, tracker_id, heard_at)
			select distinct on ("operatorId", lower("trackerId")) "operatorId", "trackerId", to_timestamp(now / 1000)
			from json_to_recordset(${JSON.stringify(heard)}::text::json) as sent ("operatorId" uuid, "trackerId" text, now float8)
			order by "operatorId", lower("trackerId")
			on conflict (operator_id, lower(tracker_id)) do update set heard_at = excluded.heard_at`);
		return [];
	}),
);

const isOnTheBus = sql`buses.operator_id = heard_trackers.operator_id
	and lower(buses.tracker_id) = lower(heard_trackers.tracker_id)`;
const isUnknown = sql`not exists (select from buses where ${isOnTheBus} and buses.active)`;

export const readHeard = route(trackerEndpoints.ofBus, async ({ db, params }) => {
	const [box] = await db
		.select({ heardAt: heardTrackers.heardAt })
		.from(heardTrackers)
		.innerJoin(buses, isOnTheBus)
		.where(eq(buses.id, params.id));
	return { heardAt: toIsoOrNull(box?.heardAt ?? null) };
});

const byId = keyset<Heard>({
	by: [heardTrackers.trackerId],
	keyOf: (row) => [row.trackerId],
	updatedAt: heardTrackers.heardAt,
});

export const listUnknown = route(trackerEndpoints.unknown, async ({ db, actor, query }) => {
	const rows = await db
		.select()
		.from(heardTrackers)
		.where(and(ownedBy(heardTrackers, actor), isUnknown, byId.where(query)))
		.orderBy(...byId.order)
		.limit(query.limit + 1);
	return byId.page(rows, query, ({ trackerId, heardAt }) => ({
		id: trackerId,
		heardAt: toIso(heardAt),
		updatedAt: toIso(heardAt),
	}));
});

export const forgetUnknownTrackers: Job = {
	name: "forget-unknown-trackers",
	cron: "41 3 * * *",
	run: async (services) => {
		const before = (await trustedTime(services)) - UNKNOWN_TRACKER_DAYS * DAY;
		await prune(services.database.db, heardTrackers, and(lt(heardTrackers.heardAt, before), isUnknown)!);
	},
};
