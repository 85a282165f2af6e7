import { toIsoOrNull } from "@bus-console/domain/calendar";
import type { Member } from "@bus-console/domain/contract/members";
import { eq, sql } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { type MemberRow, members } from "../tables/members";

/** `memberLabel` in SQL, for joins. */
export const memberName = sql<string | null>`coalesce(nullif(${members.name}, ''), ${members.email})`;

/** Of an admin or a staff member, who always has one. */
export const officeEmail = sql<string>`${members.email}`;

/** Written out, so that it can go in a prepared statement. */
export const mayDrive = sql`members.role = 'driver' and members.status <> 'removed'`;

export const readMemberName = async (db: Db, id: string): Promise<string | null> =>
	only(await db.select({ name: memberName }).from(members).where(eq(members.id, id))).name;

export const memberView = (row: MemberRow): Member => ({
	...recordView(row),
	operatorId: row.operatorId,
	userId: row.userId,
	email: row.email ?? "",
	name: row.name,
	phone: row.phone,
	role: row.role,
	canSell: row.canSell,
	status: row.status,
	invitationExpiresAt: toIsoOrNull(row.invitationExpiresAt),
});
