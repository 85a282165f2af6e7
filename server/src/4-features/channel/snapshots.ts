import { getTableName, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { z } from "zod";

import { type Db, only, rowsOf } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";

export type FeedTable = PgTable & Record<"id" | "operatorId" | "changeId" | "updatedAt", PgColumn>;

const FIRST_TRANSACTION = 3;
export const transactionId = z.int().min(0);

/** The transactions that had ended at one moment: all those below `next`, except those still `running`. */
export const snapshotShape = z.object({ next: transactionId, running: z.array(transactionId) });
export type Snapshot = z.infer<typeof snapshotShape>;

/** How far the database has got. */
export interface FeedHead {
	snapshot: Snapshot;
	/** The first transaction id that the database has not finished with. A cursor beyond it was made before a restore to an earlier time. */
	horizon: number;
	/** Differs wherever transaction ids mean something else: another server, database, timeline or copy of the table. */
	lineage: string;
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
export const canResumeFrom = (head: FeedHead, lineage: string, snapshot: Snapshot | undefined): boolean =>
	lineage === head.lineage && (snapshot?.next ?? 0) <= head.horizon;

export const readFeedHead = async (db: Db, table: FeedTable, tenant: Tenant): Promise<FeedHead> => {
	const { current, lastChange, lineage } = only(
		await rowsOf<{ current: string; lastChange: string | null; lineage: string }>(
			db,
			sql`select pg_current_snapshot()::text as current,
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
	};
};
