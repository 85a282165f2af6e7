import { toIso } from "@bus-console/domain/calendar";
import { memberEndpoints, memberLabel } from "@bus-console/domain/contract/members";
import type { PageQuery } from "@bus-console/domain/contract/paging";
import { and, eq, ne, type SQL } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator, ownedBy } from "../../platform/access/tenancy";
import { type Db, only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { edited, refuseStaleEdit } from "../../platform/database/records";
import { found } from "../../platform/http/errors";
import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { sessions } from "../auth/tables";
import { readOperator } from "../operators/queries";
import { unassignDriver } from "../trips/assignments";
import { invitationMail, invite } from "./invitations";
import { endMembership, joinByInvitation, refuseLosingLastAdmin } from "./membership";
import { type MemberRow, members } from "./tables";
import { memberView } from "./view";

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

const readMember = async (db: Db, id: string): Promise<MemberRow> =>
	found(await db.select().from(members).where(eq(members.id, id)));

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
	async ({ db, actor, body, now, services, transact }) => {
		const { name } = await readOperator(db, actor);
		let isRepeat = true;
		const member = await transact(async (tx) => {
			isRepeat = false;
			return memberView(await invite(tx, actor, body, now));
		});
		// The invitation works without its mail, so a mail failure must not undo it.
		if (!isRepeat) {
			await services
				.sendMail(invitationMail(member, name, services.config.PUBLIC_URL))
				.catch((err: unknown) => services.log.error({ err }, "invitation mail failed"));
		}
		return member;
	},
	{ ownTransaction: true },
);

const read = route(memberEndpoints.read, async ({ db, params }) =>
	memberView(await readMember(db, params.id)),
);

const update = route(
	memberEndpoints.update,
	async ({ db, actor, params, body: { updatedAt, ...changes }, now }) => {
		await lockOperator(db, actor);
		const member = await readMember(db, params.id);
		refuseStaleEdit(member, updatedAt);
		if (changes.role && changes.role !== member.role) {
			await refuseLosingLastAdmin(db, member);
			await unassignDriver(db, member, now);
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
	await lockOperator(db, actor);
	const member = await readMember(db, params.id);
	await endMembership(db, member, now);
	if (member.userId) await db.delete(sessions).where(eq(sessions.userId, member.userId));
});

const leave = route(memberEndpoints.leave, async ({ db, actor, now }) => {
	await lockOperator(db, actor);
	await endMembership(db, await readMember(db, actor.memberId), now);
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
