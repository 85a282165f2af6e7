import { toIso } from "@bus-console/domain/calendar";
import { memberEndpoints, memberLabel } from "@bus-console/domain/contract/members";
import type { PageQuery } from "@bus-console/domain/contract/paging";
import { and, eq, ne, type SQL } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { edited, refuseStaleEdit } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { memberView } from "../../1-records/queries/members";
import { readOperator } from "../../1-records/queries/operators";
import { type MemberRow, members } from "../../1-records/tables/members";
import { sessions } from "../../1-records/tables/sign-ins";
import { mailInvitation } from "./invitation-mail";
import { invite } from "./invitations";
import { endMembership, joinByInvitation, refuseLosingLastAdmin, unassignDriver } from "./membership";

const byEmail = keyset<MemberRow>({
	by: [members.email],
	keyOf: (row) => [row.email],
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
const lockMember = async (db: Db, actor: MemberActor, id: string): Promise<MemberRow> => {
	await lockOperator(db, actor);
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
			name: memberLabel(row),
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
		if (!isRepeat) await mailInvitation(services, request, member, name);
		return member;
	},
	{ ownTransaction: true },
);

const read = route(memberEndpoints.read, async ({ db, params }) =>
	memberView(found(await db.select().from(members).where(eq(members.id, params.id)))),
);

const update = route(
	memberEndpoints.update,
	async ({ db, actor, params, body: { updatedAt, ...changes }, now }) => {
		const member = await lockMember(db, actor, params.id);
		refuseStaleEdit(member, updatedAt);
		if (changes.role && changes.role !== member.role) {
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

const remove = route(memberEndpoints.remove, async ({ db, actor, params, now }) => {
	const member = await lockMember(db, actor, params.id);
	await endMembership(db, member, now, actor.memberId);
	if (member.userId) await db.delete(sessions).where(eq(sessions.userId, member.userId));
});

const leave = route(memberEndpoints.leave, async ({ db, actor, now }) => {
	await endMembership(db, await lockMember(db, actor, actor.memberId), now);
});

const acknowledge = route(memberEndpoints.acknowledge, async ({ db, actor }) => {
	await db.update(members).set({ justJoined: false }).where(eq(members.id, actor.memberId));
});

const join = route(memberEndpoints.join, async ({ db, actor, body, now }) =>
	memberView(await joinByInvitation(db, actor, body.invitationId, now)),
);

export const membersModule: Module = {
	routes: [list, drivers, create, read, update, remove, leave, acknowledge, join],
};
