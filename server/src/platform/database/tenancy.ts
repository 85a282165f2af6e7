import { and, eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { invalid } from "../errors";
import { type Db, lockNamed } from "./database";

export type Tenant = { operatorId: string };
type TenantTable = PgTable & { id: PgColumn; operatorId: PgColumn };

/** Every query on a tenant's table starts from this, or from an `:id` that the guard has checked. */
export const ownedBy = (table: { operatorId: PgColumn }, { operatorId }: Tenant): SQL =>
	eq(table.operatorId, operatorId);

/** The records that a body names. Any that is not this operator's, or fails `usable`, is a 422 at `field`. */
export const referencedRows = async <Table extends TenantTable>(
	db: Db,
	tenant: Tenant,
	{
		table,
		ids,
		field,
		message,
		usable,
	}: { table: Table; ids: readonly string[]; field: string; message: string; usable?: SQL },
): Promise<Table["$inferSelect"][]> => {
	const wanted = [...new Set(ids)];
	if (wanted.length === 0) return [];
	const rows = await db
		.select()
		.from(table as PgTable)
		.where(and(ownedBy(table, tenant), sql`${table.id} = any(${sql.param(wanted)}::uuid[])`, usable));
	if (rows.length < wanted.length) throw invalid({ [field]: message });
	return rows as Table["$inferSelect"][];
};

/**
 * Makes one operator's edits of its fleet, people, routes, fares, offers and timetable take turns.
 * Locks are always taken in this order: the operator, trips by id, then anything else.
 */
export const lockOperator = (db: Db, { operatorId }: Tenant): Promise<void> =>
	lockNamed(db, `operator:${operatorId}`);
