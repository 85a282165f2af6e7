import { getTableName, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { z } from "zod";

import { ownedBy, type Tenant } from "../access/tenancy";
import { type Db, only, rowsOf } from "./database";

export type FeedTable = PgTable & Record<"id" | "operatorId" | "changeId" | "updatedAt", PgColumn>;

const FIRST_TRANSACTION = 3;
export const transactionId = z.int().min(0);

/** The transactions that had ended at one moment: all those below `next`, except those still `running`. */
export const snapshotShape = z.object({ next: transactionId, running: z.array(transactionId) });
export type Snapshot = z.infer<typeof snapshotShape>;

export interface Present {
	snapshot: Snapshot;
	/** The first transaction id that the database has not finished with. A cursor beyond it is from a lost future. */
	horizon: number;
	/** Differs wherever transaction ids mean something else: another server, database, timeline or copy of the table. */
	lineage: string;
	/** The reader's own transaction, if it has written anything. */
	ownChange: number | null;
}

export const asChangeId = (id: number): SQL => sql`${String(id)}::xid8`;

export const isVisibleIn = ({ changeId }: FeedTable, { next, running }: Snapshot): SQL =>
	sql`${changeId} < ${asChangeId(next)}
		and pg_visible_in_snapshot(${changeId}, ${`${running[0] ?? next}:${next}:${running.join()}`}::pg_snapshot)`;

/** Index ranges that together hold what `since` lacks. An old open transaction adds one probe, not a longer scan. */
export const missingFrom = ({ changeId }: FeedTable, since: Snapshot): SQL[] => [
	sql`${changeId} = any(${sql.param(since.running.map(String))}::text[]::xid8[])`,
	sql`${changeId} >= ${asChangeId(since.next)}`,
];

/** False after a restore or a failover, when the snapshot's transaction ids say nothing of the present. */
export const leadsTo = (present: Present, lineage: string, snapshot: Snapshot | undefined): boolean =>
	lineage === present.lineage && (snapshot?.next ?? 0) <= present.horizon;

export const readPresent = async (db: Db, table: FeedTable, tenant: Tenant): Promise<Present> => {
	const { current, own, lastChange, lineage } = only(
		await rowsOf<{ current: string; own: string | null; lastChange: string | null; lineage: string }>(
			db,
			sql`select pg_current_snapshot()::text as current, pg_current_xact_id_if_assigned()::text as own,
				(select ${table.changeId}::text from ${table}
					where ${ownedBy(table, tenant)} and ${table.changeId} < (select pg_snapshot_xmax(pg_current_snapshot()))
					order by ${table}.change_id desc limit 1) as "lastChange",
				concat_ws('.', (pg_control_system()).system_identifier, (pg_control_checkpoint()).timeline_id,
					(select oid from pg_database where datname = current_database()),
					${getTableName(table)}::text::regclass::oid) as lineage`,
		),
	);
	const [, horizon, running = ""] = current.split(":");
	// The snapshot stops at the last committed change, since a crash may hand out later ids a second time.
	const next = lastChange === null ? FIRST_TRANSACTION : Number(lastChange) + 1;
	return {
		snapshot: { next, running: (running.match(/\d+/g) ?? []).map(Number).filter((id) => id < next) },
		horizon: Number(horizon),
		lineage,
		ownChange: own === null ? null : Number(own),
	};
};
