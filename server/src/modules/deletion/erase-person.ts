import type { Instant } from "@bus-console/domain/calendar";
import { and, eq, inArray, ne, sql } from "drizzle-orm";

import { lockOperator } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { signInCodes, users } from "../auth/tables";
import { endMembership } from "../members/membership";
import { members } from "../members/tables";

/** Sign-ins go with their account. */
export const deleteAccounts = async (db: Db, emails: string[]): Promise<void> => {
	await db.delete(users).where(inArray(users.email, emails));
	await db.delete(signInCodes).where(inArray(signInCodes.email, emails));
};

/** Past trips and fare changes keep their member, who no longer has a name or an address. */
export const erasePerson = async (db: Db, email: string, now: Instant): Promise<void> => {
	const isTheirs = eq(members.email, email);
	for (const member of await db
		.select()
		.from(members)
		.where(and(isTheirs, ne(members.status, "removed")))
		.orderBy(members.operatorId)) {
		await lockOperator(db, member);
		await endMembership(db, member, now);
	}
	await db
		.update(members)
		.set({ name: "Former member", email: sql`${members.id} || '@erased.invalid'`, ...edited(members, now) })
		.where(isTheirs);
	await deleteAccounts(db, [email]);
};
