import { toIso } from "@bus-console/domain/calendar";
import { joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import { memberEndpoints, memberLabel } from "@bus-console/domain/contract/members";
import type { PageQuery } from "@bus-console/domain/contract/paging";
import { and, eq, ne, type SQL, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { edited, refuseStaleEdit } from "../../platform/database/records";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import { found, invalid } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { memberView } from "../../1-records/queries/members";
import { readOperator } from "../../1-records/queries/operators";
import { KEY_TABLES } from "../../1-records/tables/keys";
import { type MemberRow, members } from "../../1-records/tables/members";
import { sessions } from "../../1-records/tables/sign-ins";
import { isLiveKeyOf, readDuties } from "./duties";
import { mailInvitation } from "./invitation-mail";
import { addDriverWithoutEmail, invite } from "./invitations";
import {
	endMembership,
	isOpenInvitation,
	joinByInvitation,
	leaveForAnother,
	refuseLosingLastAdmin,
	unassignDriver,
} from "./membership";

const byEmail = keyset<MemberRow>({
	by: [sql<string>`coalesce(${members.email}, ${members.name})`, members.id],
	keyOf: (row) => [row.email ?? row.name, row.id],
	updatedAt: members.updatedAt,
});
const isCurrent = ne(members.status, "removed");

const findMembers = (
	db: Db,
	actor: MemberActor,
	query: PageQuery,
	filter: SQL | undefined,
): Promise<MemberRow[]> =>
	db
		.select()
		.from(members)
		.where(and(ownedBy(members, actor), filter, byEmail.where(query)))
		.orderBy(...byEmail.order)
		.limit(query.limit + 1);

/** The row is locked as well as the operator, since accepting an invitation locks only the row. */
const lockMember = async (db: Db, tenant: Tenant, id: string): Promise<MemberRow> => {
	await lockOperator(db, tenant);
	return found(await db.select().from(members).where(eq(members.id, id)).for("no key update"));
};

const list = route(memberEndpoints.list, async ({ db, actor, query }) =>
	byEmail.page(
		await findMembers(db, actor, query, query.status ? eq(members.status, query.status) : isCurrent),
		query,
		memberView,
	),
);

const drivers = route(memberEndpoints.drivers, async ({ db, actor, query }) =>
	byEmail.page(
		await findMembers(db, actor, query, and(isCurrent, eq(members.role, "driver"))),
		query,
		(row) => ({
			id: row.id,
			name: memberLabel(memberView(row)),
			status: row.status,
			updatedAt: toIso(row.updatedAt),
		}),
	),
);

const create = route(
	memberEndpoints.invite,
	async ({ db, actor, body, now, services, request, transact }) => {
		const { name } = await readOperator(db, actor);
		let isRepeat = true;
		const member = await transact(async (tx) => {
			isRepeat = false;
			return memberView(await invite(tx, actor, body, now));
		});
		return isRepeat
			? member
			: { ...member, mailProblem: await mailInvitation(services, request, member, name) };
	},
	{ ownTransaction: true },
);

const addDriver = route(joinCodeEndpoints.addDriver, async ({ db, actor, body, now }) =>
	memberView(await addDriverWithoutEmail(db, actor, body, now)),
);

const readMember = async (db: Db, id: string): Promise<MemberRow> =>
	found(await db.select().from(members).where(eq(members.id, id)));

const read = route(memberEndpoints.read, async ({ db, params }) =>
	memberView(await readMember(db, params.id)),
);

const duties = route(memberEndpoints.duties, async ({ db, params }) =>
	readDuties(db, await readMember(db, params.id)),
);

const ownDuties = route(memberEndpoints.ownDuties, async ({ db, actor }) =>
	readDuties(db, await readMember(db, actor.memberId)),
);

const update = route(
	memberEndpoints.update,
	async ({ db, actor, params, body: { updatedAt, ...changes }, now }) => {
		const member = await lockMember(db, actor, params.id);
		refuseStaleEdit(member, updatedAt);
		if (member.email === null && changes.name === "")
			throw invalid({ name: "A driver with no email needs a name" });
		if (changes.role && changes.role !== member.role) {
			if (member.email === null) throw invalid({ role: "Someone with no email can only be a driver" });
			await refuseLosingLastAdmin(db, member);
			await unassignDriver(db, member, now, actor.memberId);
		}
		return memberView(
			only(
				await db
					.update(members)
					.set({ ...changes, ...edited(members, now) })
					.where(eq(members.id, member.id))
					.returning(),
			),
		);
	},
);

const remove = route(memberEndpoints.remove, async ({ db, actor, params, query, now }) => {
	const member = await lockMember(db, actor, params.id);
	await endMembership(db, member, now, actor.memberId);
	for (const keys of query.revokeKeys ? KEY_TABLES : [])
		await db
			.update(keys)
			.set({ revokedAt: now, ...edited(keys, now) })
			.where(isLiveKeyOf(keys, member));
	if (member.userId) await db.delete(sessions).where(eq(sessions.userId, member.userId));
});

const leave = route(memberEndpoints.leave, async ({ db, actor, now }) => {
	await endMembership(db, await lockMember(db, actor, actor.memberId), now);
});

const acknowledge = route(memberEndpoints.acknowledge, async ({ db, actor }) => {
	await db.update(members).set({ justJoined: false }).where(eq(members.id, actor.memberId));
});

const join = route(memberEndpoints.join, async ({ db, actor, body, now }) => {
	if (body.leaveCompany && actor.kind === "member")
		await leaveForAnother(db, await lockMember(db, actor, actor.memberId), now);
	return memberView(await joinByInvitation(db, actor, body.invitationId, now));
});

/** Declining one that has gone already changes nothing. */
const decline = route(memberEndpoints.decline, async ({ db, actor, body, now }) => {
	const isInvitation = and(eq(members.id, body.invitationId), isOpenInvitation(actor.email, now));
	const [invitation] = await db.select().from(members).where(isInvitation);
	const member = invitation && (await lockMember(db, invitation, invitation.id));
	if (member?.status === "invited") await endMembership(db, member, now);
});

export const membersModule: Module = {
	routes: [
		list,
		drivers,
		create,
		addDriver,
		read,
		duties,
		ownDuties,
		update,
		remove,
		leave,
		acknowledge,
		join,
		decline,
	],
};
