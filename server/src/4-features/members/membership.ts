import type { Instant } from "@bus-console/domain/calendar";
import type { Account } from "@bus-console/domain/contract/auth";
import { LAST_ADMIN_MESSAGE } from "@bus-console/domain/members";
import { and, eq, gt, isNull, type SQL, sql } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import { type Db, lockNamed } from "../../platform/database/database";
import { edited, touched } from "../../platform/database/records";
import { conflict, invalid } from "../../platform/errors";
import { raiseNotices } from "../../1-records/queries/notices";
import { isScheduledTrip } from "../../1-records/queries/trips";
import { type MemberRow, members } from "../../1-records/tables/members";
import { operators } from "../../1-records/tables/operators";
import { users } from "../../1-records/tables/sign-ins";
import { trips } from "../../1-records/tables/trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { isAloneInEmptyCompany, isLastAdmin, readTripsOf } from "./duties";

export const lockUser = (db: Db, userId: string): Promise<void> => lockNamed(db, `user:${userId}`);

export const activeMembership = async (db: Db, userId: string): Promise<MemberRow | undefined> =>
	(
		await db
			.select()
			.from(members)
			.where(and(eq(members.userId, userId), eq(members.status, "active")))
	)[0];

export const requireNoCompany = async (db: Db, userId: string): Promise<void> => {
	await lockUser(db, userId);
	if (await activeMembership(db, userId))
		throw conflict("already_in_company", "You are already in a company. Leave it first.");
};

export const isOpenInvitation = (email: string | null, now: Instant): SQL | undefined =>
	email === null
		? sql`false`
		: and(eq(members.email, email), eq(members.status, "invited"), gt(members.invitationExpiresAt, now));

export const openInvitations = (db: Db, email: string, now: Instant): Promise<Account["invitations"]> =>
	db
		.select({ id: members.id, companyName: operators.name, role: members.role })
		.from(members)
		.innerJoin(operators, eq(operators.id, members.operatorId))
		.where(isOpenInvitation(email, now))
		.orderBy(members.id)
		.limit(50);

export const joinByInvitation = async (
	db: Db,
	{ userId, email }: { userId: string; email: string | null },
	invitationId: string,
	now: Instant,
): Promise<MemberRow> => {
	await requireNoCompany(db, userId);
	const [member] = await db
		.update(members)
		.set({ userId, status: "active", invitationExpiresAt: null, justJoined: true, ...touched(members, now) })
		.where(and(eq(members.id, invitationId), isOpenInvitation(email, now)))
		.returning();
	if (!member) throw invalid({ invitationId: "This invitation has expired or was withdrawn" });
	return member;
};

/** The operator must be locked. */
export const refuseLosingLastAdmin = async (db: Db, member: MemberRow): Promise<void> => {
	if (await isLastAdmin(db, member)) throw conflict("last_admin", LAST_ADMIN_MESSAGE);
};

/** Takes a member off the trips that have not started, and tells the office of those and of any on the road. */
export const unassignDriver = async (db: Db, member: MemberRow, now: Instant, by?: string): Promise<void> => {
	if (member.role !== "driver" || member.status === "removed") return;
	const {
		tripCount,
		trips: [first],
	} = await readTripsOf(db, member);
	if (!first) return;
	// It leaves out the person's name, which may be about to be erased.
	const message =
		tripCount === 1
			? `${first.label} has lost its driver.`
			: `${tripCount} trips have lost their driver, starting with ${first.label}.`;
	await raiseNotices(
		db,
		[
			{
				operatorId: member.operatorId,
				kind: "no_driver",
				key: `no_driver:${newId()}`,
				message,
				tripId: first.id,
			},
		],
		now,
	);
	const isTheirs = and(eq(trips.driverMemberId, member.id), isScheduledTrip);
	await changeTrips(db, isTheirs, { now, by }, toEach({ set: { driverMemberId: null } }));
};

/** The row stays, since past trips name their driver. */
export const markRemoved = async (db: Db, member: MemberRow, now: Instant): Promise<void> => {
	await db
		.update(members)
		.set({
			status: "removed",
			canSell: false,
			userId: null,
			invitationExpiresAt: null,
			...edited(members, now),
		})
		.where(eq(members.id, member.id));
	// Without an email, nothing leads to the account any more.
	if (member.email === null && member.userId) await db.delete(users).where(eq(users.id, member.userId));
};

/** The operator must be locked. */
export const endMembership = async (
	db: Db,
	member: MemberRow,
	now: Instant,
	by = member.id,
): Promise<void> => {
	await refuseLosingLastAdmin(db, member);
	await unassignDriver(db, member, now, by);
	await markRemoved(db, member, now);
};

/** For someone who is joining another company. An empty one that they leave to nobody is deleted. */
export const leaveForAnother = async (db: Db, member: MemberRow, now: Instant): Promise<void> => {
	if (!(await isAloneInEmptyCompany(db, member))) return endMembership(db, member, now);
	await markRemoved(db, member, now);
	await db
		.update(operators)
		.set({ deletionRequestedAt: now, ...touched(operators, now) })
		.where(and(eq(operators.id, member.operatorId), isNull(operators.deletionRequestedAt)));
};
