import type { Instant } from "@bus-console/domain/calendar";
import { purgeTime } from "@bus-console/domain/deletion";
import { and, eq, gt, inArray, isNotNull, notInArray, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import { readOperator } from "../../1-records/queries/operators";
import { isLiveKey, KEY_TABLES } from "../../1-records/tables/keys";
import { members } from "../../1-records/tables/members";
import { type OperatorRow, operators } from "../../1-records/tables/operators";
import { sessions } from "../../1-records/tables/sign-ins";

const isDue = ({ deletionRequestedAt }: OperatorRow, now: Instant): boolean =>
	deletionRequestedAt !== null && now >= purgeTime(deletionRequestedAt);

/** Of a closed company, those who were in it at the end and have not joined another since. */
export const isShutOut = (db: Db, tenant: Tenant): SQL | undefined =>
	and(
		ownedBy(members, tenant),
		isNotNull(members.userId),
		notInArray(
			members.userId,
			db
				.select({ userId: members.userId })
				.from(members)
				.where(and(eq(members.status, "active"), isNotNull(members.userId))),
		),
	);

/**
 * Shuts everyone out, unless the request has been withdrawn since the job began. Nothing is deleted, and members
 * keep their `userId` and invitations their expiry, so `reopenCompany` can take it all back.
 */
export const closeCompany = async (
	db: Db,
	tenant: Tenant,
	now: Instant,
): Promise<OperatorRow | undefined> => {
	await lockOperator(db, tenant);
	const operator = await readOperator(db, tenant);
	if (!isDue(operator, now)) return undefined;
	if (operator.closedAt !== null) return operator;
	const people = db.select({ userId: members.userId }).from(members).where(ownedBy(members, tenant));
	await db
		.update(sessions)
		.set({ expiresAt: now })
		.where(and(inArray(sessions.userId, people), gt(sessions.expiresAt, now)));
	await db.update(members).set({ status: "removed" }).where(ownedBy(members, tenant));
	for (const keys of KEY_TABLES)
		await db
			.update(keys)
			.set({ revokedAt: now })
			.where(and(ownedBy(keys, tenant), isLiveKey(keys)));
	await db.update(operators).set({ closedAt: now }).where(eq(operators.id, operator.id));
	return operator;
};

/** For a company that a clock which ran ahead closed before its day. Its request stays pending. */
export const reopenCompany = async (db: Db, tenant: Tenant, now: Instant): Promise<void> => {
	await lockOperator(db, tenant);
	const operator = await readOperator(db, tenant);
	if (operator.closedAt === null || isDue(operator, now)) return;
	await db.update(members).set({ status: "active" }).where(isShutOut(db, tenant));
	await db
		.update(members)
		.set({ userId: null })
		.where(and(ownedBy(members, tenant), eq(members.status, "removed")));
	await db
		.update(members)
		.set({ status: "invited" })
		.where(and(ownedBy(members, tenant), isNotNull(members.invitationExpiresAt)));
	for (const keys of KEY_TABLES)
		await db
			.update(keys)
			.set({ revokedAt: null })
			.where(and(ownedBy(keys, tenant), eq(keys.revokedAt, operator.closedAt)));
	await db.update(operators).set({ closedAt: null }).where(eq(operators.id, operator.id));
};
