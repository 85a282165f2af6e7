import { type Instant, toIso } from "@bus-console/domain/calendar";
import { type Placeholder, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { conflict } from "../errors";

interface Stamps {
	createdAt: Instant;
	updatedAt: Instant;
	editedAt: Instant;
}

export const created = (now: Instant): Stamps => ({ createdAt: now, updatedAt: now, editedAt: now });

const stampOf = (now: Instant | Placeholder): SQL =>
	sql`${typeof now === "number" ? toIso(now) : now}::timestamptz`;

/** For `.set()` when a person edits. Always later than the last stamp, so two edits in one millisecond differ. */
export const edited = (
	table: { updatedAt: PgColumn },
	now: Instant | Placeholder,
): { updatedAt: SQL; editedAt: SQL } => {
	const stamp = sql`greatest(${stampOf(now)}, ${table.updatedAt} + interval '1 millisecond')`;
	return { updatedAt: stamp, editedAt: stamp };
};

/** For `.set()` when something else changes the record: a sale, a position, a job. */
export const touched = (table: { updatedAt: PgColumn }, now: Instant | Placeholder): { updatedAt: SQL } => ({
	updatedAt: sql`greatest(${stampOf(now)}, ${table.updatedAt})`,
});

/** `record` must be locked. `seenAt` is the `updatedAt` that the PATCH carried, if any. */
export const refuseStaleEdit = (record: Pick<Stamps, "editedAt">, seenAt: string | undefined): void => {
	if (seenAt !== undefined && record.editedAt > Date.parse(seenAt)) {
		throw conflict("stale_edit", "Someone else changed this after you opened it.");
	}
};

export const recordView = (
	record: Omit<Stamps, "editedAt"> & { id: string },
): { id: string; createdAt: string; updatedAt: string } => ({
	id: record.id,
	createdAt: toIso(record.createdAt),
	updatedAt: toIso(record.updatedAt),
});
