import type { Instant } from "@bus-console/domain/calendar";
import { and, eq, inArray, ne, sql } from "drizzle-orm";

import type { PersonActor } from "../../platform/access/actors";
import { type Db, readIds } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { forgetRepliesNaming } from "../../platform/http/idempotency";
import { members } from "../../1-records/tables/members";
import { signInCodes, users } from "../../1-records/tables/sign-ins";
import { endMembership } from "../members/membership";

/** Sign-ins go with their account. */
export const deleteAccounts = async (db: Db, userIds: string[]): Promise<void> => {
	const deleted = await db.delete(users).where(inArray(users.id, userIds)).returning();
	const emails = deleted.flatMap(({ email }) => email ?? []);
	await db.delete(signInCodes).where(inArray(signInCodes.email, emails));
};

/** Past trips and fare changes keep their member, who no longer has a name, a phone or an address. */
export const erasePerson = async (db: Db, { userId, email }: PersonActor, now: Instant): Promise<void> => {
	// By id, since leaving clears a member's `userId`.
	const isTheirs = email
		? eq(members.email, email)
		: inArray(members.id, await readIds(db, members.id, eq(members.userId, userId)));
	const isCurrent = and(isTheirs, ne(members.status, "removed"));
	for (const tenant of await db.select().from(members).where(isCurrent).orderBy(members.operatorId)) {
		await lockOperator(db, tenant);
		// Read again, since the role decides whether they may leave.
		const [member] = await db
			.select()
			.from(members)
			.where(and(isCurrent, ownedBy(members, tenant)))
			.for("no key update");
		if (member) await endMembership(db, member, now);
	}
	const erased = await db
		.update(members)
		.set({
			name: "Former member",
			phone: "",
			email: sql`${members.id} || '@erased.invalid'`,
			...edited(members, now),
		})
		.where(isTheirs)
		.returning({ id: members.id });
	await deleteAccounts(db, [userId]);
	await forgetRepliesNaming(db, [email ?? userId, ...erased.map(({ id }) => id)]);
};
